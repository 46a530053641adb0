import { startAttachmentCleanup } from '../features/attachments/attachmentFiles';
import { watchEmailLinks } from '../features/auth/openedEmailLinks';
import { watchEntitlement } from '../features/billing/entitlementChecks';
import { startDesktopApp } from '../features/desktop/startDesktopApp';
import { startSync } from '../features/sync/startSync';
import { t } from '../i18n';
import { ROUTES } from '../navigation/routes';
import type { AppRuntime } from '../runtime/runtime';
import { waitForIdle } from '../runtime/waitForIdle';

async function preloadScreens({ signal }: AppRuntime): Promise<void> {
  for (const [, { component }] of ROUTES) {
    await waitForIdle();
    if (signal.aborted) return;
    await component.preload?.();
  }
}

/** The first `Intl.NumberFormat` takes about 20 ms to create, which would delay the first note. */
function preloadNumberFormat(): void {
  t('common.characterCount', { count: 0 });
}

const BACKGROUND_TASKS: ((runtime: AppRuntime) => unknown)[] = [
  preloadNumberFormat,
  startSync,
  watchEntitlement,
  watchEmailLinks,
  startAttachmentCleanup,
  startDesktopApp,
  preloadScreens,
];

/** Starts the work that the first frame does not need. One task's failure stops no other. */
export function startBackgroundTasks(runtime: AppRuntime): void {
  for (const startTask of BACKGROUND_TASKS) {
    waitForIdle()
      .then(() => runtime.signal.aborted || startTask(runtime))
      .catch((error: unknown) => console.error(`Background task ${startTask.name} failed`, error));
  }
}
