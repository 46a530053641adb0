import { navigateTo } from '../../navigation/navigationRef';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';

/** `PlanRequired` is the Paywall above Sign-in, which can itself be above `Paywall`. */
export type PaywallRoute = 'Paywall' | 'PlanRequired';

export const getBlockedActions = createRuntimeSingleton(
  () => new Map<PaywallRoute, (() => void) | undefined>(),
);

/** Once the plan allows it, the Paywall closes and `blockedAction` runs exactly once. */
export function openPaywall(
  runtime: AppRuntime,
  blockedAction?: () => void,
  route: PaywallRoute = 'Paywall',
): void {
  getBlockedActions(runtime).set(route, blockedAction);
  navigateTo(route);
}
