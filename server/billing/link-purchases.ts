import { canSync } from '../../contract/entitlement';
import type { Timestamp } from '../../contract/records';
import type { UserRow } from '../account/user-store';
import { ApiError } from '../api-error';
import type { Stores } from '../repository';
import { computeEntitlement } from './purchases';

interface LinkRequest {
  /** Locked by the caller. */
  user: UserRow;
  customerId: string;
  moveSubscription: boolean;
  now: Timestamp;
}

/**
 * Makes the customer's current trial and subscriptions serve `user`. One that serves another
 * account moves only with `moveSubscription`, and only if `user` could not sync without it.
 * Returns the ids of the accounts that lost a purchase.
 */
export async function linkPurchases(
  { purchases, users }: Stores,
  { user, customerId, moveSubscription, now }: LinkRequest,
): Promise<string[]> {
  const purchaseIds = (await purchases.listByCustomer(customerId)).map(({ id }) => id);
  const candidates = (await purchases.lock(purchaseIds)).filter((purchase) => {
    const isSecondTrial =
      purchase.product === 'trial' && (user.trialId ?? purchase.id) !== purchase.id;
    return (
      purchase.userId !== user.id && !isSecondTrial && canSync(computeEntitlement([purchase], now))
    );
  });
  const unlinked = candidates.filter((purchase) => purchase.userId === null);
  const accountPurchases = await purchases.listByUser(user.id);
  const needsMove =
    candidates.length > 0 && !canSync(computeEntitlement([...accountPurchases, ...unlinked], now));
  if (needsMove && !moveSubscription) {
    throw new ApiError('subscription_in_use', "The customer's plan serves another account");
  }

  const selected = needsMove ? candidates : unlinked;
  for (const { id, product } of selected) {
    await purchases.update(id, { userId: user.id });
    if (product === 'trial') await users.update(user.id, { trialId: id });
  }
  return selected.flatMap((purchase) => purchase.userId ?? []);
}
