import type { EntitlementResponse } from '../../../contract/api';
import {
  canSync,
  deriveEntitlement,
  GRACE_DURATION_MS,
  pickLongestPurchase,
  type Entitlement,
  type Purchases,
} from '../../../contract/entitlement';
import type { Timestamp } from '../../../contract/records';

export type ServerAnswer = Partial<EntitlementResponse>;

/** Takes the longer trial and subscription. Pro Local belongs to the device alone. */
export function combinePurchases(device: Purchases, account: Purchases): Purchases {
  const [trialEndsAt = null] = [device.trialEndsAt, account.trialEndsAt]
    .filter((time) => time !== null)
    .sort((left, right) => right - left);
  const subscriptions = [device.subscription, account.subscription].filter(
    (candidate) => candidate !== null,
  );
  const subscription = pickLongestPurchase(subscriptions, ({ renewsAt }) => renewsAt) ?? null;
  return { ownsProLocal: device.ownsProLocal, trialEndsAt, subscription };
}

/** Ends the trial and the subscription no later than `now`. */
export function endProEverywhere(purchases: Purchases, now: Timestamp): Purchases {
  const { trialEndsAt, subscription } = purchases;
  return {
    ...purchases,
    trialEndsAt: trialEndsAt === null ? null : Math.min(trialEndsAt, now),
    subscription: subscription && {
      renewsAt: Math.min(subscription.renewsAt, now),
      hasEnded: true,
    },
  };
}

/**
 * Keeps each cached purchase that the server does not know, as after a backup is restored without
 * the customer's secret. Only a refund revokes Pro Local.
 */
export function applyServerAnswer(
  cached: Purchases,
  { entitlement, isProLocalRefunded = false }: ServerAnswer,
  now: Timestamp,
): Purchases {
  if (!entitlement) return cached;
  // The server's clock decides an expiry, also when the device's is behind.
  const answer = canSync(entitlement)
    ? entitlement.purchases
    : endProEverywhere(entitlement.purchases, now);
  return {
    ownsProLocal: answer.ownsProLocal || (cached.ownsProLocal && !isProLocalRefunded),
    trialEndsAt: answer.trialEndsAt ?? cached.trialEndsAt,
    subscription: answer.subscription ?? cached.subscription,
  };
}

export function hasPaidPlan(purchases: Purchases, now: Timestamp): boolean {
  return deriveEntitlement({ ...purchases, trialEndsAt: null }, now).plan !== 'free';
}

/** The end of the trial or grace period that `entitlement` is in; otherwise null. */
export function getExpiryTime({ state, trialEndsAt, renewsAt }: Entitlement): Timestamp | null {
  if (state === 'trial') return trialEndsAt;
  return state === 'grace' && renewsAt !== null ? renewsAt + GRACE_DURATION_MS : null;
}

/** What the user last had Pro Everywhere through, once it has ended; otherwise null. */
export function getEndedProduct(entitlement: Entitlement): 'trial' | 'subscription' | null {
  if (canSync(entitlement)) return null;
  if (entitlement.renewsAt !== null) return 'subscription';
  return entitlement.trialEndsAt === null ? null : 'trial';
}
