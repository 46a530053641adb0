import { DAY_MS } from './limits';
import type { Timestamp } from './records';

export const TRIAL_DURATION_MS = 14 * DAY_MS;
export const GRACE_DURATION_MS = 16 * DAY_MS;

export interface Entitlement {
  plan: 'free' | 'proLocal' | 'proEverywhere';
  state: 'none' | 'trial' | 'active' | 'grace' | 'expired';
  trialEndsAt: Timestamp | null;
  renewsAt: Timestamp | null;
  source: 'store';
  checkedAt: Timestamp;
  /** The inputs of `deriveEntitlement`, so that an offline device can derive it again later. */
  purchases: Purchases;
}

export interface Purchases {
  ownsProLocal: boolean;
  /** Null until a trial has been started. */
  trialEndsAt: Timestamp | null;
  /** `hasEnded` is true once the store reported an expiry or a refund; no grace period follows. */
  subscription: { renewsAt: Timestamp; hasEnded: boolean } | null;
}

export const NO_PURCHASES: Purchases = {
  ownsProLocal: false,
  trialEndsAt: null,
  subscription: null,
};

/** Returns the purchase that lasts longest, preferring one that has not ended. */
export function pickLongestPurchase<T extends { hasEnded: boolean }>(
  purchases: T[],
  getEndTime: (purchase: T) => Timestamp,
): T | undefined {
  return [...purchases].sort(
    (left, right) => +left.hasEnded - +right.hasEnded || getEndTime(right) - getEndTime(left),
  )[0];
}

function derivePlanState(
  { ownsProLocal, trialEndsAt, subscription }: Purchases,
  now: Timestamp,
): Pick<Entitlement, 'plan' | 'state'> {
  if (subscription && !subscription.hasEnded && now < subscription.renewsAt + GRACE_DURATION_MS) {
    return { plan: 'proEverywhere', state: now < subscription.renewsAt ? 'active' : 'grace' };
  }
  if (trialEndsAt !== null && now < trialEndsAt) return { plan: 'proEverywhere', state: 'trial' };
  if (ownsProLocal) return { plan: 'proLocal', state: 'active' };
  return { plan: 'free', state: subscription || trialEndsAt !== null ? 'expired' : 'none' };
}

export function deriveEntitlement(purchases: Purchases, now: Timestamp): Entitlement {
  return {
    ...derivePlanState(purchases, now),
    trialEndsAt: purchases.trialEndsAt,
    renewsAt: purchases.subscription?.renewsAt ?? null,
    source: 'store',
    checkedAt: now,
    purchases,
  };
}

/** `deriveEntitlement` yields `proEverywhere` only in the states trial, active and grace. */
export function canSync(entitlement: Entitlement): boolean {
  return entitlement.plan === 'proEverywhere';
}
