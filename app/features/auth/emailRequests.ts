import { useStore } from 'zustand';
import type { EmailLinkRequest } from '../../../contract/api';
import { EMAIL_LINK_LIFETIME_MS } from '../../../contract/api-constants';
import type { Timestamp } from '../../../contract/records';
import { createDeviceStore } from '../../data/deviceStore';
import { writeSecret } from '../../platform/secrets';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useCurrentTime } from '../../runtime/useCurrentTime';
import { sendRequest } from '../api/apiClient';
import type { LinkPurpose } from './openedEmailLinks';
import { getSecretDigest } from './randomSecrets';

const REQUEST_PATHS: Record<LinkPurpose, string> = {
  SignIn: '/auth/magic-link',
  DeleteAccount: '/account/deletion-link',
};

interface EmailRequestState {
  email: string;
  /** Null when no code is awaited. */
  purpose: LinkPurpose | null;
  sentAt: Timestamp;
}

/** Persisted, because a phone may end the app while the user reads the email. */
const getEmailRequestStore = createRuntimeSingleton(({ database }) =>
  createDeviceStore<EmailRequestState>(database, 'emailRequest', {
    email: '',
    purpose: null,
    sentAt: 0,
  }),
);

/** Earlier emails to the same address stay valid; those to another address stop working here. */
export async function requestEmail(
  runtime: AppRuntime,
  purpose: LinkPurpose,
  email: string,
): Promise<void> {
  const store = getEmailRequestStore(runtime);
  if (email !== store.getState().email) {
    await writeSecret(runtime.services.storageName, 'emailVerifier', null);
    store.setState({ email, purpose: null });
  }
  const body: EmailLinkRequest = {
    email,
    challenge: await getSecretDigest(runtime, 'emailVerifier'),
  };
  await sendRequest(runtime, { method: 'POST', path: REQUEST_PATHS[purpose], body });
  store.setState({ purpose, sentAt: runtime.services.getCurrentTime() });
}

export function stopAwaitingCode(runtime: AppRuntime): void {
  getEmailRequestStore(runtime).setState({ purpose: null });
}

/** `email` is the address of the latest request for any purpose. */
export function useEmailRequest(purpose: LinkPurpose): { email: string; isAwaitingCode: boolean } {
  const request = useStore(getEmailRequestStore(useRuntime()));
  const isValid = useCurrentTime((now) => now - request.sentAt < EMAIL_LINK_LIFETIME_MS);
  return { email: request.email, isAwaitingCode: isValid && request.purpose === purpose };
}
