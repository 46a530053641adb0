import type { PasswordSignInRequest, VerifyMagicLinkRequest } from '../../../contract/api';
import { REFRESH_TRANSPORT } from '../../platform/secrets';
import type { AppRuntime } from '../../runtime/runtime';
import { stopAwaitingCode } from './emailRequests';
import { markLinkRedeemed } from './openedEmailLinks';
import { getRandomSecret } from './randomSecrets';
import { startSession } from './session';

export type EmailProof = { token: string } | { code: string };

export type SignInAttempt = (EmailProof | { email: string; password: string }) & {
  moveSubscription?: boolean;
};

export async function signIn(runtime: AppRuntime, attempt: SignInAttempt): Promise<void> {
  const options = {
    customerSecret: await getRandomSecret(runtime, 'customerSecret'),
    refreshTransport: REFRESH_TRANSPORT,
  };
  const hasPassword = 'password' in attempt;
  const body: PasswordSignInRequest | VerifyMagicLinkRequest = hasPassword
    ? { ...attempt, ...options }
    : { ...attempt, ...options, verifier: await getRandomSecret(runtime, 'emailVerifier') };
  const path = hasPassword ? '/auth/password' : '/auth/magic-link/verify';
  await startSession(runtime, { method: 'POST', path, body });
  stopAwaitingCode(runtime);
  if ('token' in attempt) markLinkRedeemed(runtime, attempt.token);
}
