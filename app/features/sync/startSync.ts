import { canSync } from '../../../contract/entitlement';
import type { AppRuntime } from '../../runtime/runtime';
import { getSessionStore } from '../auth/sessionStore';
import { getCurrentEntitlement, getEntitlementStore } from '../billing/entitlementStore';

const LOAD_RETRY_DELAY_MS = 5_000;

/** Runs the sync engine whenever a user is signed in on a plan that syncs, and at no other time. */
export function startSync(runtime: AppRuntime): void {
  let syncingUserId: string | undefined;
  let controller = new AbortController();

  function loadEngine(userId: string, signal: AbortSignal): void {
    if (signal.aborted) return;
    import('./runSync').then(
      ({ runSync }) => signal.aborted || runSync(runtime, userId, signal),
      () => setTimeout(() => loadEngine(userId, signal), LOAD_RETRY_DELAY_MS),
    );
  }

  function updateEngine(): void {
    const isAllowed = !runtime.signal.aborted && canSync(getCurrentEntitlement(runtime));
    const userId = isAllowed ? getSessionStore(runtime).getState().user?.id : undefined;
    if (userId === syncingUserId) return;
    syncingUserId = userId;
    controller.abort();
    controller = new AbortController();
    if (userId) loadEngine(userId, controller.signal);
  }

  getSessionStore(runtime).subscribe(updateEngine);
  getEntitlementStore(runtime).subscribe(updateEngine);
  runtime.signal.addEventListener('abort', updateEngine);
  updateEngine();
}
