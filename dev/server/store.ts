import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { Webhook } from 'standardwebhooks';

import type { Product, StoreEvent } from '../../contract/api';
import type { Entitlement } from '../../contract/entitlement';
import { DAY_MS } from '../../contract/limits';
import type { PurchaseRow } from '../../server/billing/purchase-store';
import { computeEntitlement } from '../../server/billing/purchases';
import { STORE_PURCHASE_PREFIX } from '../../server/billing/store-events';
import { startTrial } from '../../server/billing/trial';
import type { ServerDependencies } from '../../server/context';
import type { StoreAction } from './store-actions';

const SUBSCRIPTION_PERIOD_MS = 365 * DAY_MS;

type StorePurchase = Pick<PurchaseRow, 'id' | 'product' | 'endsAt'>;

export interface StandInStore {
  runAction(action: StoreAction, customerId: string): Promise<Entitlement>;
  /** Gives `customerId` the purchases of `buyerId`, as for two devices with one store account. */
  restorePurchases(customerId: string, buyerId: string): Promise<number>;
}

/** Reports every change through `POST /billing/events`, signed like a real store's. */
export function createStandInStore(
  server: Pick<FastifyInstance, 'inject'>,
  { repository, clock, configuration }: ServerDependencies,
): StandInStore {
  const webhook = new Webhook(configuration.storeWebhookSecret as string);
  let occurredAt = 0;

  async function sendEvent(
    type: StoreEvent['type'],
    customerId: string,
    { id, product, endsAt }: StorePurchase,
  ): Promise<void> {
    occurredAt = Math.max(clock.now(), occurredAt + 1);
    const purchaseId = id.replace(STORE_PURCHASE_PREFIX, '');
    const payload = JSON.stringify({
      type,
      purchaseId,
      customerId,
      product,
      occurredAt,
      renewsAt: endsAt,
    });
    const messageId = randomUUID();
    const sentAt = new Date();
    const response = await server.inject({
      method: 'POST',
      url: '/billing/events',
      payload,
      headers: {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': webhook.sign(messageId, sentAt, payload),
      },
    });
    if (response.statusCode !== 204) throw new Error(`The ${type} event failed: ${response.body}`);
  }

  async function listPurchases(
    customerId: string,
    products: PurchaseRow['product'][],
  ): Promise<PurchaseRow[]> {
    const purchases = await repository.purchases.listByCustomer(customerId);
    return purchases.filter(({ product }) => products.includes(product));
  }

  /** Sends an event for the customer's purchase of `product`, which is created if necessary. */
  async function reportProduct(
    type: StoreEvent['type'],
    customerId: string,
    product: Product,
    durationMs = 0,
  ): Promise<void> {
    const id = (await listPurchases(customerId, [product]))[0]?.id ?? randomUUID();
    await sendEvent(type, customerId, { id, product, endsAt: clock.now() + durationMs });
  }

  async function endPurchases(
    type: 'expired' | 'refunded',
    customerId: string,
    products: Product[],
  ): Promise<void> {
    for (const purchase of await listPurchases(customerId, products)) {
      await sendEvent(type, customerId, { ...purchase, endsAt: clock.now() });
    }
  }

  /** No store event ends the server's own trial, so this one action writes to the repository. */
  async function endTrial(customerId: string): Promise<void> {
    for (const { id, userId } of await listPurchases(customerId, ['trial'])) {
      await repository.purchases.update(id, { endsAt: clock.now() });
      if (userId) repository.events.publish({ type: 'accessChanged', userId });
    }
  }

  async function restorePurchases(customerId: string, buyerId: string): Promise<number> {
    const purchases = await listPurchases(buyerId, ['proLocal', 'proEverywhere']);
    const validPurchases = purchases.filter(({ hasEnded }) => !hasEnded);
    for (const purchase of validPurchases) await sendEvent('restored', customerId, purchase);
    return validPurchases.length;
  }

  const actionHandlers: Record<StoreAction, (customerId: string) => Promise<unknown>> = {
    startTrial: (id) => startTrial(repository, id, clock.now()),
    buyProLocal: (id) => reportProduct('purchased', id, 'proLocal'),
    subscribe: (id) => reportProduct('purchased', id, 'proEverywhere', SUBSCRIPTION_PERIOD_MS),
    renew: (id) => reportProduct('renewed', id, 'proEverywhere', SUBSCRIPTION_PERIOD_MS),
    enterGrace: (id) => reportProduct('grace', id, 'proEverywhere'),
    expire: (id) => Promise.all([endTrial(id), endPurchases('expired', id, ['proEverywhere'])]),
    refund: (id) => endPurchases('refunded', id, ['proLocal', 'proEverywhere']),
    restore: (id) => restorePurchases(id, id),
  };

  return {
    restorePurchases,
    async runAction(action, customerId) {
      await actionHandlers[action](customerId);
      return computeEntitlement(await repository.purchases.listByCustomer(customerId), clock.now());
    },
  };
}
