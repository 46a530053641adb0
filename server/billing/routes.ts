import {
  entitlementRequestSchema,
  entitlementResponseSchema,
  productsResponseSchema,
  trialRequestSchema,
  trialResponseSchema,
} from '../../contract/api';
import { authenticateSession, getBearerToken } from '../auth/authentication';
import type { ServerPlugin } from '../context';
import { hashText } from '../hashing';
import { computeEntitlement, isProLocalRefunded } from './purchases';
import { startTrial } from './trial';
import { webhookRoute } from './webhook-route';

export const billingRoutes: ServerPlugin = async (server, context) => {
  const { repository, rateLimiter, clock, configuration } = context;

  server.get(
    '/billing/products',
    { schema: { response: { 200: productsResponseSchema } } },
    async () => configuration.products,
  );

  server.post(
    '/billing/trial',
    { schema: { body: trialRequestSchema, response: { 200: trialResponseSchema } } },
    async ({ body, ip }) => {
      await rateLimiter.consume('trialsPerIp', ip);
      const customerId = hashText(body.customerSecret);
      const now = clock.now();
      await startTrial(repository, customerId, now, body.endsAt);
      const purchases = await repository.purchases.listByCustomer(customerId);
      return { entitlement: computeEntitlement(purchases, now) };
    },
  );

  server.post(
    '/billing/entitlement',
    { schema: { body: entitlementRequestSchema, response: { 200: entitlementResponseSchema } } },
    async (request) => {
      const { customerSecret } = request.body;
      const purchases = customerSecret
        ? await repository.purchases.listByCustomer(hashText(customerSecret))
        : [];
      const principal =
        request.headers.authorization || !customerSecret
          ? await authenticateSession(context, getBearerToken(request))
          : undefined;
      if (!principal && purchases.length === 0)
        return { entitlement: null, isProLocalRefunded: false };
      const allPurchases = [...purchases, ...(principal?.purchases ?? [])];
      return {
        entitlement: computeEntitlement(allPurchases, clock.now()),
        isProLocalRefunded: isProLocalRefunded(purchases),
      };
    },
  );

  await server.register(webhookRoute, context);
};
