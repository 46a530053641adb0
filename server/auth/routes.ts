import { randomUUID } from 'node:crypto';

import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply } from 'fastify';

import {
  emailLinkRequestSchema,
  emailLinkResponseSchema,
  passwordSignInRequestSchema,
  refreshRequestSchema,
  sessionResponseSchema,
  verifyMagicLinkRequestSchema,
  type SessionResponse,
  type SignInOptions,
} from '../../contract/api';
import { SIGN_IN_PATH } from '../../contract/api-constants';
import { ApiError } from '../api-error';
import type { ServerPlugin } from '../context';
import { hashText } from '../hashing';
import { createSignInEmail } from '../mail/messages';
import { consumeEmailLink, sendEmailLink, verifyLinkCode, verifyLinkToken } from './email-links';
import { verifyPassword } from './passwords';
import {
  endSession,
  refreshSession,
  SESSION_IDLE_TIMEOUT_MS,
  startSession,
  type IssuedSession,
} from './sessions';

const REFRESH_COOKIE_NAME = 'softreturn_refresh';
const SESSION_RESPONSE = { 200: sessionResponseSchema };

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email and password do not match an account');
}

export const authRoutes: ServerPlugin = async (server, context) => {
  const { repository, rateLimiter, clock, configuration } = context;
  const cookieOptions: CookieSerializeOptions = {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    // Safari drops a Secure cookie from http://localhost, the only origin without TLS.
    secure: configuration.publicUrl.startsWith('https:'),
  };

  function deliverSession(
    reply: FastifyReply,
    { refreshToken, ...response }: IssuedSession,
    transport: SignInOptions['refreshTransport'],
  ): SessionResponse {
    if (transport === 'body') return { ...response, refreshToken };
    const maxAge = SESSION_IDLE_TIMEOUT_MS / 1000;
    reply.setCookie(REFRESH_COOKIE_NAME, refreshToken, { ...cookieOptions, maxAge });
    return response;
  }

  server.post(
    '/auth/magic-link',
    { schema: { body: emailLinkRequestSchema, response: { 202: emailLinkResponseSchema } } },
    async (request, reply) => {
      const response = await sendEmailLink(context, request, {
        purpose: 'signIn',
        path: SIGN_IN_PATH,
        createEmail: createSignInEmail,
      });
      return reply.status(202).send(response);
    },
  );

  server.post(
    '/auth/magic-link/verify',
    { schema: { body: verifyMagicLinkRequestSchema, response: SESSION_RESPONSE } },
    async ({ body, ip }, reply) => {
      await rateLimiter.consume('verificationsPerIp', ip);
      const link = await ('token' in body
        ? verifyLinkToken(context, 'signIn', body.token)
        : verifyLinkCode(context, 'signIn', body));
      if (link.challenge !== hashText(body.verifier)) {
        throw new ApiError('wrong_device', 'verifier does not match the challenge of the link');
      }
      const session = await startSession(context, body, async (stores) => {
        await consumeEmailLink(stores, link);
        return stores.users.findOrCreate({
          id: randomUUID(),
          email: link.email,
          passwordHash: null,
          trialId: null,
          createdAt: clock.now(),
        });
      });
      return deliverSession(reply, session, body.refreshTransport);
    },
  );

  server.post(
    '/auth/password',
    { schema: { body: passwordSignInRequestSchema, response: SESSION_RESPONSE } },
    async ({ body, ip }, reply) => {
      await rateLimiter.consume('passwordAttemptsPerIp', ip);
      await rateLimiter.consume('passwordAttemptsPerAddress', body.email);
      const user = await repository.users.findByEmail(body.email);
      const isCorrect = await verifyPassword(user?.passwordHash, body.password);
      if (!user || !isCorrect) throw createCredentialsError();
      await rateLimiter.refund('passwordAttemptsPerAddress', body.email);
      const session = await startSession(context, body, async ({ users }) => {
        const lockedUser = await users.lock(user.id);
        if (lockedUser?.passwordHash !== user.passwordHash) throw createCredentialsError();
        return lockedUser;
      });
      return deliverSession(reply, session, body.refreshTransport);
    },
  );

  server.post(
    '/auth/refresh',
    { schema: { body: refreshRequestSchema, response: SESSION_RESPONSE } },
    async ({ body, cookies }, reply) => {
      const refreshToken = body.refreshToken ?? cookies[REFRESH_COOKIE_NAME];
      if (!refreshToken) throw new ApiError('unauthorized', 'The request has no refresh token');
      const session = await refreshSession(context, refreshToken);
      return deliverSession(reply, session, body.refreshToken ? 'body' : 'cookie');
    },
  );

  server.post(
    '/auth/signout',
    { schema: { body: refreshRequestSchema } },
    async ({ body, cookies }, reply) => {
      const refreshToken = body.refreshToken ?? cookies[REFRESH_COOKIE_NAME];
      if (refreshToken) await endSession(context, refreshToken);
      return reply.clearCookie(REFRESH_COOKIE_NAME, cookieOptions).status(204).send();
    },
  );
};
