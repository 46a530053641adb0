import type { Product, ProductsResponse } from '../../../contract/api';
import {
  canSync,
  deriveEntitlement,
  type Entitlement,
  type Purchases,
} from '../../../contract/entitlement';
import type { Timestamp } from '../../../contract/records';
import type { AppRuntime } from '../../runtime/runtime';
import { hasErrorCode, sendRequest } from '../api/apiClient';
import { getRandomSecret, getSecretDigest } from '../auth/randomSecrets';
import { PurchaseCancelledError, type Billing } from './billing';
import { openStorePage } from './entitlementChecks';
import { getPurchases } from './entitlementStore';
import { applyServerAnswer, hasPaidPlan, type ServerAnswer } from './purchases';

const POLL_INTERVAL_MS = 1500;
const PURCHASE_TIMEOUT_MS = 30 * 60 * 1000;

type Store = ProductsResponse & { customerId: string };

function addQuery(url: string, parameters: Record<string, string>): string {
  const result = new URL(url);
  Object.entries(parameters).forEach(([name, value]) => result.searchParams.set(name, value));
  return result.href;
}

/** Calls `readValue` until it resolves with a value. A failed call is repeated like an empty one. */
function pollUntilDefined<T>(
  readValue: () => Promise<T | undefined>,
  signal: AbortSignal,
): Promise<T> {
  let isPolling = true;
  let timeoutTimer: ReturnType<typeof setTimeout>;
  return new Promise<T>((resolve, reject) => {
    const cancelPolling = (): void => reject(new PurchaseCancelledError());
    async function pollOnce(): Promise<void> {
      if (!isPolling) return;
      const value = await readValue().catch(() => undefined);
      if (value === undefined) setTimeout(pollOnce, POLL_INTERVAL_MS);
      else resolve(value);
    }
    timeoutTimer = setTimeout(cancelPolling, PURCHASE_TIMEOUT_MS);
    signal.addEventListener('abort', cancelPolling);
    void pollOnce();
  }).finally(() => {
    isPolling = false;
    clearTimeout(timeoutTimer);
  });
}

/** The trial needs only the server. Purchases happen on the store's pages, which it reports. */
export function createServerBilling(runtime: AppRuntime): Billing {
  const { getCurrentTime } = runtime.services;
  let latestStore: Store | undefined;
  let latestAnswer: Purchases | undefined;

  async function fetchStore(): Promise<Store> {
    const [products, customerId] = await Promise.all([
      sendRequest<ProductsResponse>(runtime, { method: 'GET', path: '/billing/products' }),
      getSecretDigest(runtime, 'customerSecret'),
    ]);
    return (latestStore = { ...products, customerId });
  }

  async function sendCustomerRequest(
    path: string,
    fields: { endsAt?: Timestamp } = {},
  ): Promise<Entitlement> {
    const body = { ...fields, customerSecret: await getRandomSecret(runtime, 'customerSecret') };
    const response = await sendRequest<ServerAnswer>(runtime, { method: 'POST', path, body });
    latestAnswer = response.entitlement?.purchases;
    const now = getCurrentTime();
    return deriveEntitlement(
      applyServerAnswer(getPurchases(runtime, 'device'), response, now),
      now,
    );
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = await sendCustomerRequest('/billing/entitlement');
    const { state, trialEndsAt: endsAt } = entitlement;
    if (state !== 'trial' || endsAt === null || latestAnswer?.trialEndsAt) return entitlement;
    // A backup restored the cached trial without `customerSecret`; the new customer gets the rest.
    return sendCustomerRequest('/billing/trial', { endsAt }).catch(() => entitlement);
  }

  /** Opens the page for `product`, or the restore page, and waits for the store to report. */
  async function visitStore(
    product: Product | null,
    isComplete: (answer: Purchases) => boolean,
    signal: AbortSignal,
  ): Promise<Entitlement> {
    // A browser opens a window only within the user's gesture, which a request would outlast.
    const { purchaseUrl, restoreUrl, customerId } = latestStore ?? (await fetchStore());
    const url = product ? purchaseUrl : restoreUrl;
    if (url === null) throw new Error('The server has no URL for this page of the store');
    await openStorePage(runtime, addQuery(url, { customerId, ...(product && { product }) }));
    if (signal.aborted) throw new PurchaseCancelledError();
    return pollUntilDefined(async () => {
      const entitlement = await getEntitlement();
      return latestAnswer && isComplete(latestAnswer) ? entitlement : undefined;
    }, signal);
  }

  return {
    getEntitlement,
    async getProducts() {
      const { prices, purchaseUrl, restoreUrl, manageUrl, customerId } = await fetchStore();
      return {
        prices,
        isTrialAvailable: getPurchases(runtime, 'device').trialEndsAt === null,
        canPurchase: purchaseUrl !== null,
        canRestore: restoreUrl !== null,
        manageUrl: manageUrl && addQuery(manageUrl, { customerId }),
      };
    },
    async startTrial() {
      try {
        return await sendCustomerRequest('/billing/trial');
      } catch (error) {
        // The trial may be running already, if the response to an earlier request was lost.
        const entitlement = hasErrorCode(error, 'trial_used') && (await getEntitlement());
        if (entitlement && canSync(entitlement)) return entitlement;
        throw error;
      }
    },
    buyProLocal: (signal) => visitStore('proLocal', (answer) => answer.ownsProLocal, signal),
    subscribeEverywhere: (signal) =>
      visitStore(
        'proEverywhere',
        (answer) => hasPaidPlan({ ...answer, ownsProLocal: false }, getCurrentTime()),
        signal,
      ),
    restore(signal) {
      const previousAnswer = JSON.stringify(latestAnswer);
      return visitStore(
        null,
        (answer) =>
          hasPaidPlan(answer, getCurrentTime()) && JSON.stringify(answer) !== previousAnswer,
        signal,
      );
    },
  };
}
