import type { ProductsResponse } from '../../../contract/api';
import type { Entitlement } from '../../../contract/entitlement';
import { createRuntimeSingleton } from '../../runtime/runtime';

export interface Products {
  prices: ProductsResponse['prices'];
  isTrialAvailable: boolean;
  canPurchase: boolean;
  canRestore: boolean;
  manageUrl: string | null;
}

/**
 * The purchases of this device's customer; an account's purchases arrive with its session.
 * A purchase rejects with `PurchaseCancelledError` when the user cancels it or `signal` aborts, and
 * with any other error when it fails. No method writes the cached entitlement.
 */
export interface Billing {
  getProducts(): Promise<Products>;
  getEntitlement(): Promise<Entitlement>;
  startTrial(signal: AbortSignal): Promise<Entitlement>;
  buyProLocal(signal: AbortSignal): Promise<Entitlement>;
  subscribeEverywhere(signal: AbortSignal): Promise<Entitlement>;
  restore(signal: AbortSignal): Promise<Entitlement>;
}

export type PurchaseAction = Exclude<keyof Billing, 'getProducts' | 'getEntitlement'>;

export class PurchaseCancelledError extends Error {
  constructor() {
    super('The purchase was cancelled');
  }
}

export const getBilling = createRuntimeSingleton((runtime) =>
  runtime.services.createBilling(runtime),
);
