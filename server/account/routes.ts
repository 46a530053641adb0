import {
  accountResponseSchema,
  deletionGrantResponseSchema,
  emailLinkRequestSchema,
  emailLinkResponseSchema,
  setPasswordRequestSchema,
  verifyDeletionLinkRequestSchema,
} from '../../contract/api';
import { DELETE_ACCOUNT_PATH } from '../../contract/api-constants';
import { authenticateSession, getBearerToken } from '../auth/authentication';
import {
  consumeEmailLink,
  createEmailLink,
  verifyLinkCode,
  verifyLinkToken,
  findValidLink,
  sendEmailLink,
} from '../auth/email-links';
import { hashPassword } from '../auth/passwords';
import { serializeUser } from '../auth/sessions';
import type { ServerPlugin } from '../context';
import { createDeletionEmail, createNoAccountEmail } from '../mail/messages';
import { deleteAccount } from './delete-account';
import { getQuotaBytes } from './quota';

export const accountRoutes: ServerPlugin = async (server, context) => {
  const { repository, rateLimiter, clock, configuration } = context;

  server.get(
    '/account/summary',
    { schema: { response: { 200: accountResponseSchema } } },
    async (request) => {
      const { user, entitlement, usedBytes } = await authenticateSession(
        context,
        getBearerToken(request),
      );
      return {
        user: serializeUser(user),
        storage: { usedBytes, quotaBytes: getQuotaBytes(configuration, entitlement) },
      };
    },
  );

  server.put(
    '/account/password',
    { schema: { body: setPasswordRequestSchema } },
    async (request, reply) => {
      const { user, session } = await authenticateSession(context, getBearerToken(request));
      await rateLimiter.consume('passwordChangesPerUser', user.id);
      const passwordHash = await hashPassword(request.body.password);
      await repository.runTransaction(async ({ users, sessions }) => {
        await users.update(user.id, { passwordHash });
        if (user.passwordHash) await sessions.deleteOthers(session);
      });
      repository.events.publish({ type: 'accessChanged', userId: user.id });
      return reply.status(204).send();
    },
  );

  server.post(
    '/account/deletion-link',
    { schema: { body: emailLinkRequestSchema, response: { 202: emailLinkResponseSchema } } },
    async (request, reply) => {
      const hasAccount = Boolean(await repository.users.findByEmail(request.body.email));
      const response = await sendEmailLink(context, request, {
        purpose: 'deletion',
        path: DELETE_ACCOUNT_PATH,
        createEmail: hasAccount ? createDeletionEmail : createNoAccountEmail,
      });
      return reply.status(202).send(response);
    },
  );

  server.post(
    '/account/deletion-link/verify',
    {
      schema: {
        body: verifyDeletionLinkRequestSchema,
        response: { 200: deletionGrantResponseSchema },
      },
    },
    async ({ body, ip }) => {
      await rateLimiter.consume('verificationsPerIp', ip);
      const link = await ('token' in body
        ? verifyLinkToken(context, 'deletion', body.token)
        : verifyLinkCode(context, 'deletion', body));
      const grant = createEmailLink('deletionGrant', link, clock.now());
      await repository.runTransaction(async (stores) => {
        await consumeEmailLink(stores, link);
        await stores.emailLinks.insert(grant.link);
      });
      return { deletionToken: grant.token, email: link.email, expiresAt: grant.link.expiresAt };
    },
  );

  server.delete('/account', async (request, reply) => {
    const token = getBearerToken(request);
    const grant = await findValidLink(context, 'deletionGrant', token);
    const email = grant?.email ?? (await authenticateSession(context, token)).user.email;
    await deleteAccount(repository, email, request.log);
    return reply.status(204).send();
  });
};
