import type { SessionResponse, SignInOptions, User } from '../../contract/api';
import { DAY_MS } from '../../contract/limits';
import type { Timestamp } from '../../contract/records';
import type { UserRow } from '../account/user-store';
import { ApiError } from '../api-error';
import { linkPurchases } from '../billing/link-purchases';
import { computeEntitlement } from '../billing/purchases';
import type { ServerContext } from '../context';
import { hashText } from '../hashing';
import type { Stores } from '../repository';
import { assertSyncPlan } from './authentication';
import type { SessionRow } from './session-store';
import {
  deriveNextTokenPair,
  generateToken,
  generateTokenPair,
  getSessionId,
  type TokenPair,
} from './tokens';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;
/** A session ends when it has not been refreshed for this long. */
export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

export type IssuedSession = Required<SessionResponse>;

export function serializeUser({ id, email, passwordHash }: UserRow): User {
  return { id, email, hasPassword: passwordHash !== null };
}

/** Stores the hashes of `tokens`. Throws `plan_required` unless the account may sync. */
async function issueTokens(
  { sessions, purchases }: Stores,
  user: UserRow,
  session: Pick<SessionRow, 'customerId' | 'rotationKey' | 'previousRefreshTokenHash'>,
  tokens: TokenPair,
  now: Timestamp,
): Promise<IssuedSession> {
  const accountPurchases = await purchases.listByUser(user.id);
  assertSyncPlan(computeEntitlement(accountPurchases, now));
  const accessTokenExpiresAt = now + ACCESS_TOKEN_LIFETIME_MS;
  await sessions.save({
    ...session,
    id: getSessionId(tokens.refreshToken),
    userId: user.id,
    accessTokenHash: hashText(tokens.accessToken),
    accessTokenExpiresAt,
    refreshTokenHash: hashText(tokens.refreshToken),
    expiresAt: now + SESSION_IDLE_TIMEOUT_MS,
  });
  const customerPurchases = await purchases.listByCustomer(session.customerId);
  return {
    ...tokens,
    user: serializeUser(user),
    accessTokenExpiresAt,
    entitlement: computeEntitlement([...accountPurchases, ...customerPurchases], now),
  };
}

/**
 * Starts a session for the account that `lockUser` returns. A refusal rolls back whatever
 * `lockUser` wrote, so it consumes no link and creates no account.
 */
export async function startSession(
  { repository, clock }: Pick<ServerContext, 'repository' | 'clock'>,
  { customerSecret, moveSubscription = false }: Omit<SignInOptions, 'refreshTransport'>,
  lockUser: (stores: Stores) => Promise<UserRow>,
): Promise<IssuedSession> {
  const now = clock.now();
  const customerId = hashText(customerSecret);
  const { issuedSession, previousUserIds } = await repository.runTransaction(async (stores) => {
    const user = await lockUser(stores);
    const session = { customerId, rotationKey: generateToken(), previousRefreshTokenHash: null };
    return {
      previousUserIds: await linkPurchases(stores, { user, customerId, moveSubscription, now }),
      issuedSession: await issueTokens(stores, user, session, generateTokenPair(), now),
    };
  });
  for (const userId of previousUserIds)
    repository.events.publish({ type: 'accessChanged', userId });
  return issuedSession;
}

export async function endSession(
  { repository }: ServerContext,
  refreshToken: string,
): Promise<void> {
  const session = await repository.sessions.delete(getSessionId(refreshToken));
  if (session) repository.events.publish({ type: 'accessChanged', userId: session.userId });
}

/**
 * Accepts the current refresh token and its predecessor. An older token shows that two parties hold
 * the session, which is then revoked.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<IssuedSession> {
  const { repository, clock } = context;
  const now = clock.now();
  const sessionId = getSessionId(refreshToken);
  const tokenHash = hashText(refreshToken);

  const issuedSession = await repository.runTransaction(async (stores) => {
    const session = await stores.sessions.lock(sessionId);
    const [details] = await stores.sessions.listDetails([sessionId]);
    if (!session || !details || session.expiresAt <= now) return undefined;
    if (![session.refreshTokenHash, session.previousRefreshTokenHash].includes(tokenHash)) {
      return undefined;
    }
    const tokens = deriveNextTokenPair(refreshToken, session.rotationKey);
    const rotatedSession = { ...session, previousRefreshTokenHash: tokenHash };
    return issueTokens(stores, details.user, rotatedSession, tokens, now);
  });
  if (issuedSession) return issuedSession;
  await endSession(context, refreshToken);
  throw new ApiError('unauthorized', 'The refresh token is unknown, expired or revoked');
}
