import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { loadIconFont } from '../components/Icon';
import { openDatabase } from '../data/openDatabase';
import { loadFirstFrames } from '../features/notes/preloadNotes';
import { getSyncQueues } from '../features/sync/syncStores';
import { enforceTabInvariants } from '../features/tabs/tabInvariants';
import { trackTabCountAtLapse } from '../features/tabs/tabLimit';
import { getActiveTabId } from '../features/view-state/viewState';
import { t } from '../i18n';
import { acquireWindowSession } from '../platform/windowSession';
import type { AppRuntime, AppServices } from '../runtime/runtime';

/**
 * Opens the database and loads what the first frame shows. Aborting `controller` ends the runtime.
 * `onOtherWindow` is called when another window holds the storage or takes it over.
 */
export async function startRuntime(
  services: AppServices,
  controller: AbortController,
  onOtherWindow: () => void,
): Promise<AppRuntime> {
  const sessionAcquired = acquireWindowSession(services.storageName, onOtherWindow);
  const iconFontLoaded = loadIconFont().catch((error: unknown) =>
    console.error('loadIconFont failed', error),
  );
  const session = await sessionAcquired;
  const database = await openDatabase({
    storage: services.storage,
    journal: session.journal,
    getCurrentTime: services.getCurrentTime,
    createId: randomUUID,
    recoveredTabName: t('storage.recoveredTabName'),
  }).catch((error: unknown) => {
    session.releaseStorage?.();
    throw error;
  });
  const detachDatabase = session.attachDatabase(database, () => {
    controller.abort();
    onOtherWindow();
  });
  controller.signal.addEventListener('abort', () => {
    detachDatabase();
    database.flushInput();
    void database.waitForWrites().then(database.close);
  });

  const runtime: AppRuntime = { services, database, signal: controller.signal };
  // Registers the interceptor that queues edits for sync; it must precede the first commit.
  getSyncQueues(runtime);
  enforceTabInvariants(runtime);
  trackTabCountAtLapse(runtime);
  await loadFirstFrames(runtime, [getActiveTabId(runtime)]);
  // A browser repaints text when its font arrives; a phone does not.
  if (Platform.OS !== 'web') await iconFontLoaded;
  return runtime;
}
