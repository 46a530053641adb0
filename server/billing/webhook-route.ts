import type { FastifyRequest } from 'fastify';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

import { storeEventSchema } from '../../contract/api';
import { ApiError } from '../api-error';
import type { ServerPlugin } from '../context';
import { applyStoreEvent } from './store-events';

/** A plugin of its own, because the signature covers the raw body and is checked by its parser. */
export const webhookRoute: ServerPlugin = async (server, { repository, configuration }) => {
  if (!configuration.storeWebhookSecret) return;
  const webhook = new Webhook(configuration.storeWebhookSecret);

  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async ({ headers }: FastifyRequest, body: Buffer) => {
      try {
        return webhook.verify(body, headers as Record<string, string>);
      } catch (error) {
        throw error instanceof WebhookVerificationError
          ? new ApiError('invalid_signature', error.message)
          : new ApiError('invalid_request', 'The body is not valid JSON');
      }
    },
  );

  server.post('/billing/events', { schema: { body: storeEventSchema } }, async (request, reply) => {
    await applyStoreEvent(repository, request.body);
    return reply.status(204).send();
  });
};
