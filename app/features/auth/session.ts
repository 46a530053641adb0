import type { RefreshRequest, SessionResponse } from '../../../contract/api';
import { NO_PURCHASES } from '../../../contract/entitlement';
import { readSecret, writeSecret } from '../../platform/secrets';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { ApiError, hasErrorCode, sendRequest, type ApiRequest } from '../api/apiClient';
import { getPurchases, setPurchases } from '../billing/entitlementStore';
import { endProEverywhere } from '../billing/purchases';
import { getSessionStore, type SignOutReason } from './sessionStore';

/** Each session has its own object, so a late response cannot affect a later session. */
interface SessionTokens {
  accessToken?: string;
  runningRefresh?: Promise<string>;
}

const getSessionMemory = createRuntimeSingleton(
  (): { tokens: SessionTokens; lastExchange: Promise<unknown> } => ({
    tokens: {},
    lastExchange: Promise.resolve(),
  }),
);

/** Sign-in, refresh and sign-out each replace the refresh token, so they run one at a time. */
function enqueueTokenExchange<T>(runtime: AppRuntime, runExchange: () => Promise<T>): Promise<T> {
  const memory = getSessionMemory(runtime);
  const result = memory.lastExchange.then(runExchange);
  memory.lastExchange = result.catch(() => undefined);
  return result;
}

function isCurrentSession(runtime: AppRuntime, tokens: SessionTokens): boolean {
  const { user } = getSessionStore(runtime).getState();
  return user !== null && tokens === getSessionMemory(runtime).tokens;
}

function assertCurrentSession(runtime: AppRuntime, tokens: SessionTokens): void {
  if (!isCurrentSession(runtime, tokens)) {
    throw new ApiError(401, 'unauthorized', 'The session has ended');
  }
}

async function buildRefreshRequest({ services }: AppRuntime): Promise<RefreshRequest> {
  return { refreshToken: (await readSecret(services.storageName, 'refreshToken')) ?? undefined };
}

/** The refresh token is kept until the server confirms, since nothing else names the session. */
async function sendPendingRevocation(runtime: AppRuntime): Promise<void> {
  const store = getSessionStore(runtime);
  if (!store.getState().isRevocationPending) return;
  const body = await buildRefreshRequest(runtime);
  await sendRequest(runtime, { method: 'POST', path: '/auth/signout', body });
  await writeSecret(runtime.services.storageName, 'refreshToken', null);
  store.setState({ isRevocationPending: false });
}

/** Sends a sign-in request and stores the session that it returns. */
export function startSession(runtime: AppRuntime, request: ApiRequest): Promise<void> {
  return enqueueTokenExchange(runtime, async () => {
    // The new refresh token replaces the one that a pending revocation needs.
    await sendPendingRevocation(runtime);
    const { user, accessToken, refreshToken, entitlement } = await sendRequest<SessionResponse>(
      runtime,
      request,
    );
    await writeSecret(runtime.services.storageName, 'refreshToken', refreshToken ?? null);
    getSessionMemory(runtime).tokens = { accessToken };
    setPurchases(runtime, 'account', entitlement.purchases);
    getSessionStore(runtime).setState({ user, signOutReason: null, isRevocationPending: false });
  });
}

/** Reports a sign-out to the server, unless it has been confirmed already. Never rejects. */
export function revokeEndedSession(runtime: AppRuntime): Promise<void> {
  return enqueueTokenExchange(runtime, () => sendPendingRevocation(runtime)).catch(() => undefined);
}

/** Takes effect at once, also offline. Notes and unsent changes stay on the device. */
export function signOut(runtime: AppRuntime, reason: SignOutReason): void {
  const store = getSessionStore(runtime);
  if (!store.getState().user) return;
  getSessionMemory(runtime).tokens = {};
  store.setState({ user: null, signOutReason: reason, isRevocationPending: true });
  setPurchases(
    runtime,
    'account',
    reason === 'planEnded'
      ? endProEverywhere(getPurchases(runtime, 'account'), runtime.services.getCurrentTime())
      : NO_PURCHASES,
  );
  void revokeEndedSession(runtime);
}

async function refreshSession(runtime: AppRuntime, tokens: SessionTokens): Promise<string> {
  assertCurrentSession(runtime, tokens);
  const { user, accessToken, refreshToken, entitlement } = await sendRequest<SessionResponse>(
    runtime,
    { method: 'POST', path: '/auth/refresh', body: await buildRefreshRequest(runtime) },
  );
  await writeSecret(runtime.services.storageName, 'refreshToken', refreshToken ?? null);
  assertCurrentSession(runtime, tokens);
  const store = getSessionStore(runtime);
  if (user.id !== store.getState().user?.id) {
    throw new ApiError(401, 'unauthorized', 'The refresh token belongs to another user');
  }
  tokens.accessToken = accessToken;
  setPurchases(runtime, 'account', entitlement.purchases);
  store.setState({ user });
  return accessToken;
}

/** Returns an access token other than `refusedToken`. Concurrent callers share one refresh. */
async function getAccessToken(
  runtime: AppRuntime,
  tokens: SessionTokens,
  refusedToken?: string,
): Promise<string> {
  assertCurrentSession(runtime, tokens);
  if (tokens.accessToken === refusedToken) tokens.accessToken = undefined;
  if (tokens.accessToken !== undefined) return tokens.accessToken;
  tokens.runningRefresh ??= enqueueTokenExchange(runtime, () =>
    refreshSession(runtime, tokens),
  ).finally(() => (tokens.runningRefresh = undefined));
  return tokens.runningRefresh;
}

/**
 * Calls `run` with an access token, and once more with a fresh one if it rejects with the `code`
 * `unauthorized`. A second refusal, a refused refresh or the code `plan_required` signs out. No
 * other failure does.
 */
export async function withAccessToken<T>(
  runtime: AppRuntime,
  run: (accessToken: string) => Promise<T>,
): Promise<T> {
  const { tokens } = getSessionMemory(runtime);
  try {
    const accessToken = await getAccessToken(runtime, tokens);
    return await run(accessToken).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return run(await getAccessToken(runtime, tokens, accessToken));
    });
  } catch (error) {
    if (isCurrentSession(runtime, tokens)) {
      if (hasErrorCode(error, 'unauthorized')) signOut(runtime, 'revoked');
      if (hasErrorCode(error, 'plan_required')) signOut(runtime, 'planEnded');
    }
    throw error;
  }
}

export function sendAuthenticatedRequest<T = void>(
  runtime: AppRuntime,
  request: Omit<ApiRequest, 'bearerToken'>,
): Promise<T> {
  return withAccessToken(runtime, (bearerToken) =>
    sendRequest<T>(runtime, { ...request, bearerToken }),
  );
}
