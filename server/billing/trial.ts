import { TRIAL_DURATION_MS } from '../../contract/entitlement';
import type { Timestamp } from '../../contract/records';
import { ApiError } from '../api-error';
import type { Repository } from '../repository';

export async function startTrial(
  repository: Repository,
  customerId: string,
  now: Timestamp,
  latestEndsAt: Timestamp = Infinity,
): Promise<void> {
  const id = `trial:${customerId}`;
  await repository.runTransaction(async ({ purchases }) => {
    const isFirstTrial = await purchases.insert({
      id,
      product: 'trial',
      userId: null,
      endsAt: Math.min(now + TRIAL_DURATION_MS, latestEndsAt),
      hasEnded: false,
      stateChangedAt: now,
    });
    if (!isFirstTrial) throw new ApiError('trial_used', 'The customer has already had a trial');
    await purchases.addCustomer(id, customerId);
  });
}
