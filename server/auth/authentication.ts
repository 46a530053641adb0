import type { FastifyInstance, FastifyRequest } from 'fastify';

import { canSync, type Entitlement } from '../../contract/entitlement';
import { ApiError } from '../api-error';
import { computeEntitlement } from '../billing/purchases';
import type { ServerContext } from '../context';
import { hashText } from '../hashing';
import type { RateLimitName } from '../http/rate-limiter';
import type { SessionDetails } from './session-store';

export interface Principal extends SessionDetails {
  /** Derived from the account's purchases alone. */
  entitlement: Entitlement;
}

export function getBearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  return token;
}

export function assertSyncPlan(entitlement: Entitlement): void {
  if (!canSync(entitlement)) {
    throw new ApiError('plan_required', 'The account has no Pro Everywhere subscription or trial');
  }
}

export async function authenticateSession(
  { repository, clock }: ServerContext,
  accessToken: string,
): Promise<Principal> {
  const details = await repository.sessions.findDetailsByAccessToken(hashText(accessToken));
  const now = clock.now();
  if (!details || details.session.accessTokenExpiresAt <= now) {
    throw new ApiError('unauthorized', 'The access token is unknown, expired or revoked');
  }
  return { ...details, entitlement: computeEntitlement(details.purchases, now) };
}

/** Checks `accessToken`, the plan and the rate limit, as every sync and file request must. */
export async function authorizeSync(
  context: ServerContext,
  accessToken: string,
  rateLimitName: RateLimitName,
): Promise<Principal> {
  const principal = await authenticateSession(context, accessToken);
  assertSyncPlan(principal.entitlement);
  await context.rateLimiter.consume(rateLimitName, principal.user.id);
  return principal;
}

/** Authorizes every request of the plugin `server` before its body is read. */
export function requireSyncAccess(
  server: FastifyInstance,
  context: ServerContext,
  rateLimitName: RateLimitName,
): void {
  server.decorateRequest('principal', null);
  server.addHook('preParsing', async (request) => {
    const principal = await authorizeSync(context, getBearerToken(request), rateLimitName);
    request.setDecorator('principal', principal);
  });
}

/** Available in plugins that call `requireSyncAccess`. */
export function getPrincipal(request: Pick<FastifyRequest, 'getDecorator'>): Principal {
  return request.getDecorator<Principal>('principal');
}
