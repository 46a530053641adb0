import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { productSchema, type ProductsResponse } from '../../contract/api';
import type { StandInStore } from './store';
import { STORE_ACTIONS } from './store-actions';

const PRODUCT_NAMES = { proLocal: 'Pro Local', proEverywhere: 'Pro Everywhere' };
const RETURN_NOTICE = 'You can go back to Softreturn.';

const customerSchema = z.object({ customerId: z.hash('sha256') });
const checkoutSchema = customerSchema.extend({ product: productSchema });
const actionSchema = z.object({ action: z.enum(STORE_ACTIONS) });

/** `buttons` maps each submitted `action` to its label. No argument contains request data. */
function sendPage(
  reply: FastifyReply,
  heading: string,
  text: string,
  buttons: Record<string, string> = {},
): FastifyReply {
  const buttonsHtml = Object.entries(buttons)
    .map(([action, label]) => `<button name="action" value="${action}">${label}</button>`)
    .join('');
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Stand-in store</title>
<link rel="icon" href="data:,">
<style>
  body { margin: 0; padding: 48px 16px; background: #F2F3F5; color: #1F2024; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 340px; margin: auto; padding: 24px; border-radius: 14px; background: #FFF; }
  small { color: #62656D; }
  h1 { margin: 8px 0 0; font-size: 22px; }
  button { width: 100%; height: 48px; margin-top: 8px; border: 0; border-radius: 10px; background: #E8F1FD; color: #0066DB; font: inherit; font-weight: 600; }
  button:first-child { background: #0066DB; color: #FFF; }
</style>
<main>
  <small>Stand-in store. Nothing is charged.</small>
  <h1>${heading}</h1>
  <p>${text}</p>
  <form method="post">${buttonsHtml}</form>
</main>`);
}

/** The pages have one store account: Restore offers the purchases of their latest buyer. */
export const storeRoutes: FastifyPluginAsyncZod<{
  store: StandInStore;
  prices: ProductsResponse['prices'];
}> = async (server, { store, prices }) => {
  const customerPage = { schema: { querystring: customerSchema } };
  let latestBuyerId: string | undefined;

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body: string, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  server.post(
    '/dev/store/actions',
    { schema: { body: customerSchema.extend(actionSchema.shape) } },
    async ({ body }) => ({ entitlement: await store.runAction(body.action, body.customerId) }),
  );

  server.get(
    '/dev/store/checkout',
    { schema: { querystring: checkoutSchema } },
    ({ query }, reply) => {
      const price = prices[query.product];
      const period = query.product === 'proLocal' ? 'once' : 'a year';
      return sendPage(
        reply,
        PRODUCT_NAMES[query.product],
        `${price?.amount} ${price?.currency} ${period}`,
        {
          pay: 'Pay',
          cancel: 'Cancel',
        },
      );
    },
  );

  server.post(
    '/dev/store/checkout',
    {
      schema: {
        querystring: checkoutSchema,
        body: z.object({ action: z.enum(['pay', 'cancel']) }),
      },
    },
    async ({ query: { product, customerId }, body }, reply) => {
      if (body.action === 'cancel') return sendPage(reply, 'Purchase cancelled', RETURN_NOTICE);
      await store.runAction(product === 'proLocal' ? 'buyProLocal' : 'subscribe', customerId);
      latestBuyerId = customerId;
      return sendPage(reply, 'Purchase complete', RETURN_NOTICE);
    },
  );

  server.get('/dev/store/restore', customerPage, (_request, reply) =>
    sendPage(reply, 'Restore', 'Use your earlier purchases on this device.', {
      restore: 'Restore purchases',
    }),
  );

  server.post('/dev/store/restore', customerPage, async ({ query: { customerId } }, reply) => {
    const restoredCount = await store.restorePurchases(customerId, latestBuyerId ?? customerId);
    return sendPage(
      reply,
      restoredCount > 0 ? 'Purchases restored' : 'Nothing to restore',
      RETURN_NOTICE,
    );
  });

  server.get('/dev/store/manage', customerPage, (_request, reply) =>
    sendPage(reply, 'Manage subscription', 'Each choice takes effect at once.', {
      renew: 'Renew now',
      enterGrace: 'Fail the next payment',
      expire: 'Cancel subscription',
      refund: 'Refund',
    }),
  );

  server.post(
    '/dev/store/manage',
    { schema: { querystring: customerSchema, body: actionSchema } },
    async ({ query, body }, reply) => {
      await store.runAction(body.action, query.customerId);
      return sendPage(reply, 'Subscription updated', RETURN_NOTICE);
    },
  );
};
