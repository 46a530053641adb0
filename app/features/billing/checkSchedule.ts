import { canSync, deriveEntitlement, type Purchases } from '../../../contract/entitlement';
import { DAY_MS } from '../../../contract/limits';
import type { Timestamp } from '../../../contract/records';

const HOUR_MS = DAY_MS / 24;
/** How long a payment may take to clear after the visit to the store. */
const PAYMENT_DELAY_MS = 3 * DAY_MS;
const CHECK_INTERVALS_MS = { free: Infinity, proLocal: DAY_MS, proEverywhere: HOUR_MS };

export interface CheckHistory {
  /** The latest successful check. */
  checkedAt: Timestamp;
  storeOpenedAt: Timestamp | null;
}

/** The Free plan is never checked, unless a renewal or a payment may have gone unnoticed. */
export function isCheckDue(
  { checkedAt, storeOpenedAt }: CheckHistory,
  purchases: Purchases,
  isSignedIn: boolean,
  now: Timestamp,
): boolean {
  const current = deriveEntitlement(purchases, now);
  const previous = deriveEntitlement(purchases, checkedAt);
  const hasPassedDeadline = current.plan !== previous.plan || current.state !== previous.state;
  if (hasPassedDeadline && purchases.subscription?.hasEnded === false) return true;
  if (isSignedIn && !canSync(current)) return true;

  // Absolute values, since the clock can be set back.
  const checkAgeMs = Math.abs(now - checkedAt);
  if (storeOpenedAt !== null && checkedAt < storeOpenedAt + PAYMENT_DELAY_MS) {
    return Math.abs(now - storeOpenedAt) < HOUR_MS || checkAgeMs >= HOUR_MS;
  }
  return checkAgeMs >= CHECK_INTERVALS_MS[current.plan];
}
