import type { Product } from '../../contract/api';
import type { Timestamp } from '../../contract/records';

export interface PurchaseState {
  product: Product | 'trial';
  /** The end of a trial or the renewal date of a subscription; 0 for Pro Local. */
  endsAt: Timestamp;
  /** The store reported an expiry or a refund. */
  hasEnded: boolean;
}

export interface PurchaseRow extends PurchaseState {
  /** `trial:<customerId>` or `store:<purchaseId>`. */
  id: string;
  /** The one account that the trial or subscription serves. Always null for Pro Local. */
  userId: string | null;
  /** `occurredAt` of the event that set the state. */
  stateChangedAt: Timestamp;
}

export interface PurchaseStore {
  listByUser(userId: string): Promise<PurchaseRow[]>;
  listByCustomer(customerId: string): Promise<PurchaseRow[]>;
  /** Locks the rows until the transaction ends. */
  lock(ids: string[]): Promise<PurchaseRow[]>;
  /** Returns false, and changes nothing, when the id exists. */
  insert(purchase: PurchaseRow): Promise<boolean>;
  update(id: string, fields: Partial<Omit<PurchaseRow, 'id'>>): Promise<void>;
  /** Returns false when the customer already holds the purchase. */
  addCustomer(purchaseId: string, customerId: string): Promise<boolean>;
}
