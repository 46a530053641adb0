import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, hasErrorCode, sendRequest } from '../app/features/api/apiClient';
import { getSecretDigest } from '../app/features/auth/randomSecrets';
import { PurchaseCancelledError, type Billing } from '../app/features/billing/billing';
import { createServerBilling } from '../app/features/billing/createServerBilling';
import { getPurchases } from '../app/features/billing/entitlementStore';
import {
  applyServerAnswer,
  endProEverywhere,
  type ServerAnswer,
} from '../app/features/billing/purchases';
import type { AppRuntime } from '../app/runtime/runtime';
import {
  deriveEntitlement,
  TRIAL_DURATION_MS,
  type Entitlement,
  type Purchases,
} from '../contract/entitlement';
import { DAY_MS } from '../contract/limits';
import type { Timestamp } from '../contract/records';
import type { StoreAction } from './server/store-actions';

/** `wait` keeps a purchase pending until the user cancels it. */
export const PURCHASE_OUTCOMES = ['succeed', 'cancel', 'fail', 'wait', 'offline'] as const;

type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  outcome: StoreApi<PurchaseOutcome>;
  /** Acts as the store, whatever `outcome` is. */
  runStoreAction(action: StoreAction): Promise<Entitlement>;
}

const SUBSCRIPTION_PERIOD_MS = 365 * DAY_MS;
const PRICES = {
  proLocal: { amount: 9.99, currency: 'USD' },
  proEverywhere: { amount: 19.99, currency: 'USD' },
};

function applyStoreAction(purchases: Purchases, action: StoreAction, now: Timestamp): Purchases {
  switch (action) {
    case 'startTrial':
      if (purchases.trialEndsAt !== null) {
        throw new ApiError(409, 'trial_used', 'The customer has already had a trial');
      }
      return { ...purchases, trialEndsAt: now + TRIAL_DURATION_MS };
    case 'buyProLocal':
      return { ...purchases, ownsProLocal: true };
    case 'subscribe':
    case 'renew':
      return {
        ...purchases,
        subscription: { renewsAt: now + SUBSCRIPTION_PERIOD_MS, hasEnded: false },
      };
    case 'enterGrace':
      return { ...purchases, subscription: { renewsAt: now, hasEnded: false } };
    case 'expire':
      return endProEverywhere(purchases, now);
    case 'refund':
      return {
        ...purchases,
        ownsProLocal: false,
        subscription: endProEverywhere(purchases, now).subscription,
      };
    case 'restore':
      return purchases;
  }
}

/** The answer is empty when no development server runs. */
async function reportStoreAction(runtime: AppRuntime, action: StoreAction): Promise<ServerAnswer> {
  const body = { action, customerId: await getSecretDigest(runtime, 'customerSecret') };
  return sendRequest<ServerAnswer>(runtime, {
    method: 'POST',
    path: '/dev/store/actions',
    body,
  }).catch((error: unknown) => (hasErrorCode(error, 'trial_used') ? Promise.reject(error) : {}));
}

/**
 * A store whose purchases are the app's cached ones, so a reload keeps the plan. It works without a
 * server; when the development server runs, each action also reaches its event handler.
 */
export function createFakeBilling(runtime: AppRuntime): FakeBilling {
  const { getCurrentTime } = runtime.services;
  const serverBilling = createServerBilling(runtime);

  function assertOnline(): void {
    if (billing.outcome.getState() === 'offline')
      throw new ApiError(0, 'unreachable', 'outcome is "offline"');
  }

  async function runPurchase(action: StoreAction, signal: AbortSignal): Promise<Entitlement> {
    const outcome = billing.outcome.getState();
    assertOnline();
    if (outcome === 'succeed') return billing.runStoreAction(action);
    if (outcome === 'fail') throw new Error('outcome is "fail"');
    if (outcome === 'wait')
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    throw new PurchaseCancelledError();
  }

  const billing: FakeBilling = {
    outcome: createStore<PurchaseOutcome>(() => 'succeed'),
    async runStoreAction(action) {
      const purchases = applyStoreAction(getPurchases(runtime, 'device'), action, getCurrentTime());
      const answer = await reportStoreAction(runtime, action);
      const now = getCurrentTime();
      return deriveEntitlement(applyServerAnswer(purchases, answer, now), now);
    },
    async getProducts() {
      assertOnline();
      const serverProducts = await serverBilling.getProducts().catch(() => undefined);
      return {
        prices: PRICES,
        isTrialAvailable: getPurchases(runtime, 'device').trialEndsAt === null,
        canPurchase: true,
        canRestore: true,
        manageUrl: serverProducts?.manageUrl ?? null,
      };
    },
    async getEntitlement() {
      assertOnline();
      return serverBilling
        .getEntitlement()
        .catch(() => deriveEntitlement(getPurchases(runtime, 'device'), getCurrentTime()));
    },
    startTrial: (signal) => runPurchase('startTrial', signal),
    buyProLocal: (signal) => runPurchase('buyProLocal', signal),
    subscribeEverywhere: (signal) => runPurchase('subscribe', signal),
    restore: (signal) => runPurchase('restore', signal),
  };
  return billing;
}
