import type { StoreEvent } from '../../contract/api';
import type { Repository } from '../repository';
import type { PurchaseRow } from './purchase-store';

export const STORE_PURCHASE_PREFIX = 'store:';

type ReportedState = Pick<PurchaseRow, 'endsAt' | 'hasEnded' | 'stateChangedAt'>;

function getReportedState(event: StoreEvent): ReportedState {
  // A restore only adds a customer, so its state ranks below that of every other event.
  const stateChangedAt = event.type === 'restored' ? 0 : event.occurredAt;
  if (event.product === 'proLocal') {
    const hasEnded = event.type === 'refunded';
    const changesState = hasEnded || event.type === 'purchased';
    return { endsAt: 0, hasEnded, stateChangedAt: changesState ? stateChangedAt : 0 };
  }
  return {
    endsAt: event.type === 'grace' ? Math.min(event.renewsAt, event.occurredAt) : event.renewsAt,
    hasEnded: event.type === 'expired' || event.type === 'refunded',
    stateChangedAt,
  };
}

/** A total order. Keeping its maximum makes the result independent of repeats and arrival order. */
function compareStates(left: ReportedState, right: ReportedState): number {
  return (
    left.stateChangedAt - right.stateChangedAt ||
    +left.hasEnded - +right.hasEnded ||
    left.endsAt - right.endsAt
  );
}

export async function applyStoreEvent(repository: Repository, event: StoreEvent): Promise<void> {
  const id = STORE_PURCHASE_PREFIX + event.purchaseId;
  const state = getReportedState(event);

  const userId = await repository.runTransaction(async ({ purchases, sessions }) => {
    await purchases.insert({ id, product: event.product, userId: null, ...state });
    const [purchase] = (await purchases.lock([id])) as [PurchaseRow];
    const isNewCustomer = await purchases.addCustomer(id, event.customerId);
    const isNewState = compareStates(state, purchase) > 0;
    if (isNewState) await purchases.update(id, state);

    const isUnlinkedSubscription = purchase.product === 'proEverywhere' && !purchase.userId;
    if (isUnlinkedSubscription && (isNewCustomer || isNewState)) {
      const session = await sessions.findByCustomer(event.customerId);
      if (session) await purchases.update(id, { userId: session.userId });
    }
    return purchase.userId;
  });
  if (userId) repository.events.publish({ type: 'accessChanged', userId });
}
