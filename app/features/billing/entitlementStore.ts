import { useStore } from 'zustand';
import {
  deriveEntitlement,
  NO_PURCHASES,
  type Entitlement,
  type Purchases,
} from '../../../contract/entitlement';
import { createDeviceStore } from '../../data/deviceStore';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';
import { combinePurchases } from './purchases';

/** `device` purchases come from `Billing`; `account` purchases come with the session. */
type PurchaseSource = 'device' | 'account';

/** The cached entitlement, derived from the purchases of both sources. */
export const getEntitlementStore = createRuntimeSingleton(({ database }) =>
  createDeviceStore(database, 'entitlement', deriveEntitlement(NO_PURCHASES, 0)),
);

const getPurchaseStore = createRuntimeSingleton((runtime) =>
  createDeviceStore<Record<PurchaseSource, Purchases>>(runtime.database, 'purchases', {
    device: getEntitlementStore(runtime).getState().purchases,
    account: NO_PURCHASES,
  }),
);

export function getPurchases(runtime: AppRuntime, source: PurchaseSource): Purchases {
  return getPurchaseStore(runtime).getState()[source];
}

export function setPurchases(
  runtime: AppRuntime,
  source: PurchaseSource,
  purchases: Purchases,
): void {
  const purchaseStore = getPurchaseStore(runtime);
  purchaseStore.setState({ [source]: purchases });
  const { device, account } = purchaseStore.getState();
  getEntitlementStore(runtime).setState(
    deriveEntitlement(combinePurchases(device, account), runtime.services.getCurrentTime()),
  );
}

/** Returns the cached entitlement, after applying any expiry that has passed since it was stored. */
export function getCurrentEntitlement(runtime: AppRuntime): Entitlement {
  const store = getEntitlementStore(runtime);
  const cached = store.getState();
  const { plan, state } = deriveEntitlement(cached.purchases, runtime.services.getCurrentTime());
  if (plan !== cached.plan || state !== cached.state) store.setState({ plan, state });
  return store.getState();
}

export function useEntitlement(): Entitlement {
  return useStore(getEntitlementStore(useRuntime()));
}
