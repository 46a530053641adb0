import type {
  AccountResponse,
  DeletionGrantResponse,
  VerifyDeletionLinkRequest,
} from '../../../contract/api';
import type { AppRuntime } from '../../runtime/runtime';
import { sendRequest } from '../api/apiClient';
import { removeSyncQueue } from '../sync/syncStores';
import { stopAwaitingCode } from './emailRequests';
import { markLinkRedeemed } from './openedEmailLinks';
import { getRandomSecret } from './randomSecrets';
import { sendAuthenticatedRequest, signOut } from './session';
import { getSessionStore } from './sessionStore';
import type { EmailProof } from './signIn';

export async function fetchAccount(runtime: AppRuntime): Promise<AccountResponse> {
  const account = await sendAuthenticatedRequest<AccountResponse>(runtime, {
    method: 'GET',
    path: '/account/summary',
  });
  getSessionStore(runtime).setState(({ user }) => ({
    user: user?.id === account.user.id ? account.user : user,
  }));
  return account;
}

export async function setPassword(runtime: AppRuntime, password: string): Promise<void> {
  await sendAuthenticatedRequest(runtime, {
    method: 'PUT',
    path: '/account/password',
    body: { password },
  });
  getSessionStore(runtime).setState(({ user }) => ({
    user: user && { ...user, hasPassword: true },
  }));
}

/** Exchanges the link or code of a deletion email for a token that permits only `deleteAccount`. */
export async function fetchDeletionGrant(
  runtime: AppRuntime,
  proof: EmailProof,
): Promise<DeletionGrantResponse> {
  const body: VerifyDeletionLinkRequest =
    'token' in proof
      ? proof
      : { ...proof, verifier: await getRandomSecret(runtime, 'emailVerifier') };
  const grant = await sendRequest<DeletionGrantResponse>(runtime, {
    method: 'POST',
    path: '/account/deletion-link/verify',
    body,
  });
  stopAwaitingCode(runtime);
  if ('token' in proof) markLinkRedeemed(runtime, proof.token);
  return grant;
}

/** Deletes the account of `grant`, or else the signed-in one. A failure signs nobody out. */
export async function deleteAccount(
  runtime: AppRuntime,
  grant?: DeletionGrantResponse,
): Promise<void> {
  const store = getSessionStore(runtime);
  const { user } = store.getState();
  const request = { method: 'DELETE', path: '/account' } as const;
  await (grant
    ? sendRequest(runtime, { ...request, bearerToken: grant.deletionToken })
    : sendAuthenticatedRequest(runtime, request));
  if (!user || (grant && grant.email !== user.email)) return;
  signOut(runtime, 'requested');
  // A sync request may have got 401, and signed out as `revoked`, before this response arrived.
  store.setState({ signOutReason: 'requested' });
  removeSyncQueue(runtime, user.id).catch((error: unknown) =>
    console.error('removeSyncQueue failed', error),
  );
}
