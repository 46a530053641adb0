import {
  deriveEntitlement,
  pickLongestPurchase,
  type Entitlement,
} from '../../contract/entitlement';
import type { Timestamp } from '../../contract/records';
import type { PurchaseState } from './purchase-store';

function findLongestPurchase(
  purchases: PurchaseState[],
  product: PurchaseState['product'],
): PurchaseState | undefined {
  return pickLongestPurchase(
    purchases.filter((purchase) => purchase.product === product),
    ({ endsAt }) => endsAt,
  );
}

export function isProLocalRefunded(purchases: PurchaseState[]): boolean {
  return findLongestPurchase(purchases, 'proLocal')?.hasEnded === true;
}

export function computeEntitlement(purchases: PurchaseState[], now: Timestamp): Entitlement {
  const subscription = findLongestPurchase(purchases, 'proEverywhere');
  return deriveEntitlement(
    {
      ownsProLocal: findLongestPurchase(purchases, 'proLocal')?.hasEnded === false,
      trialEndsAt: findLongestPurchase(purchases, 'trial')?.endsAt ?? null,
      subscription: subscription
        ? { renewsAt: subscription.endsAt, hasEnded: subscription.hasEnded }
        : null,
    },
    now,
  );
}
