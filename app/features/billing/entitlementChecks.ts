import { AppState, Linking } from 'react-native';
import type { EntitlementResponse } from '../../../contract/api';
import { canSync } from '../../../contract/entitlement';
import { createDeviceStore } from '../../data/deviceStore';
import { createRuntimeSingleton, setRuntimeInterval, type AppRuntime } from '../../runtime/runtime';
import { revokeEndedSession, sendAuthenticatedRequest, signOut } from '../auth/session';
import { getSessionStore } from '../auth/sessionStore';
import { getBilling } from './billing';
import { isCheckDue, type CheckHistory } from './checkSchedule';
import { getCurrentEntitlement, getEntitlementStore, setPurchases } from './entitlementStore';

const TICK_INTERVAL_MS = 5000;
const MIN_ATTEMPT_INTERVAL_MS = 60_000;

const getCheckHistoryStore = createRuntimeSingleton((runtime) =>
  createDeviceStore<CheckHistory>(runtime.database, 'entitlementChecks', {
    checkedAt: getEntitlementStore(runtime).getState().checkedAt,
    storeOpenedAt: null,
  }),
);

/** Whatever the user does on the page is picked up later, also after a restart. */
export async function openStorePage(runtime: AppRuntime, url: string): Promise<void> {
  getCheckHistoryStore(runtime).setState({ storeOpenedAt: runtime.services.getCurrentTime() });
  await Linking.openURL(url);
}

async function refreshDevicePurchases(runtime: AppRuntime): Promise<void> {
  setPurchases(runtime, 'device', (await getBilling(runtime).getEntitlement()).purchases);
}

/** An expiry signs out only here, with the server's answer: another device may have renewed. */
async function refreshAccountPurchases(runtime: AppRuntime): Promise<void> {
  const getUserId = (): string | undefined => getSessionStore(runtime).getState().user?.id;
  const userId = getUserId();
  if (userId === undefined) return;
  const { entitlement } = await sendAuthenticatedRequest<EntitlementResponse>(runtime, {
    method: 'POST',
    path: '/billing/entitlement',
    body: {},
  });
  if (!entitlement || getUserId() !== userId) return;
  setPurchases(runtime, 'account', entitlement.purchases);
  if (![entitlement, getCurrentEntitlement(runtime)].every(canSync)) signOut(runtime, 'planEnded');
}

/** Updates the cached entitlement. A failed check changes nothing. */
export async function refreshEntitlement(runtime: AppRuntime): Promise<void> {
  const historyStore = getCheckHistoryStore(runtime);
  const results = await Promise.allSettled([
    refreshDevicePurchases(runtime),
    refreshAccountPurchases(runtime),
  ]);
  if (results.every(({ status }) => status === 'fulfilled')) {
    historyStore.setState({ checkedAt: runtime.services.getCurrentTime() });
  }
}

/** Applies an expiry while the app runs, and checks the entitlement whenever that is due. */
export function watchEntitlement(runtime: AppRuntime): void {
  const sessionStore = getSessionStore(runtime);
  let attemptedAt = -Infinity;

  function runDueChecks(minIntervalMs = 0): void {
    const now = runtime.services.getCurrentTime();
    const { purchases } = getCurrentEntitlement(runtime);
    const { user, isRevocationPending } = sessionStore.getState();
    const history = getCheckHistoryStore(runtime).getState();
    const isDue = isCheckDue(history, purchases, user !== null, now);
    if (!(isDue || isRevocationPending) || Math.abs(now - attemptedAt) < minIntervalMs) return;
    attemptedAt = now;
    void revokeEndedSession(runtime);
    if (isDue) void refreshEntitlement(runtime);
  }

  runDueChecks();
  setRuntimeInterval(runtime, () => runDueChecks(MIN_ATTEMPT_INTERVAL_MS), TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') runDueChecks();
  });
  runtime.signal.addEventListener('abort', () => subscription.remove());
  sessionStore.subscribe(({ signOutReason }, previous) => {
    // The plan that the server refused may be this device's own.
    if (previous.user && signOutReason === 'planEnded') void refreshEntitlement(runtime);
  });
}
