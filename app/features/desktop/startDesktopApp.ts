import type { Database } from '../../data/database';
import type { DesktopShell } from '../../platform/desktop/types';
import type { AppRuntime } from '../../runtime/runtime';
import { getSettingsStore } from '../settings/settingsStore';
import { offerUpdateWhenReady } from './appUpdates';

/** Firefox asks the user, so the request waits until there is a note to protect. */
function persistStorageAfterFirstNote(database: Database, shell: DesktopShell): void {
  const unsubscribe = database.subscribe(checkForNotes);
  function checkForNotes(): void {
    if (![...database.getState().noteIndexes.values()].some(({ live }) => live.length > 0)) return;
    unsubscribe();
    void shell.requestPersistentStorage();
  }
  checkForNotes();
}

/** A background task. It does nothing on phones and in development builds, which have no shell. */
export async function startDesktopApp(runtime: AppRuntime): Promise<void> {
  const shell = runtime.services.desktopShell;
  if (!shell) return;
  const settingsStore = getSettingsStore(runtime);
  shell.storeStartupTheme(settingsStore.getState().theme);
  settingsStore.subscribe(({ theme }) => shell.storeStartupTheme(theme));
  persistStorageAfterFirstNote(runtime.database, shell);
  offerUpdateWhenReady(runtime);
  await shell.registerServiceWorker(runtime.signal);
}
