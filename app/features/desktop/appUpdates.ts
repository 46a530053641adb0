import { dialogStore, isDialogOpen } from '../../components/dialog/dialogStore';
import { showToast, toastStore } from '../../components/toast/toastStore';
import { waitForWriteAttempt } from '../../data/waitForWriteAttempt';
import { t } from '../../i18n';
import type { AppRuntime } from '../../runtime/runtime';
import { getDesktopStatus } from './desktopStatus';

/** Resolves with false when a write fails. Typing can continue while one is under way. */
async function saveAllInput({ database }: AppRuntime): Promise<boolean> {
  database.flushInput();
  while (database.status.getState().hasUnwrittenChanges) {
    if (await waitForWriteAttempt(database)) {
      showToast({
        message: t('desktop.updatePostponed'),
        detail: t('desktop.updatePostponedDetail'),
      });
      return false;
    }
    database.flushInput();
  }
  return true;
}

/** Restarts into the waiting build, unless some input cannot be stored. */
export async function applyUpdate(runtime: AppRuntime): Promise<void> {
  const shell = runtime.services.desktopShell;
  if (!shell || !(await saveAllInput(runtime))) return;
  await shell.activateUpdate();
  if (await saveAllInput(runtime)) shell.reloadPage();
}

/** Offers a downloaded update once, when that replaces no toast and interrupts no dialog. */
export function offerUpdateWhenReady(runtime: AppRuntime): void {
  const status = getDesktopStatus(runtime);
  const unsubscribers = [status, toastStore, dialogStore].map((store) =>
    store.subscribe(offerUpdate),
  );
  const stopWatching = (): void => unsubscribers.forEach((unsubscribe) => unsubscribe());
  runtime.signal.addEventListener('abort', stopWatching);

  function offerUpdate(): void {
    if (!status.getState().isUpdateReady || toastStore.getState().toast || isDialogOpen()) return;
    stopWatching();
    showToast({
      message: t('desktop.updateReady'),
      action: { label: t('desktop.restart'), onPress: () => applyUpdate(runtime) },
    });
  }
}
