import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand/vanilla';
import { DELETE_ACCOUNT_PATH, SIGN_IN_PATH } from '../../../contract/api-constants';
import { navigateTo } from '../../navigation/navigationRef';
import { subscribeToOpenedLinks } from '../../platform/openedLinks';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Also the name of the screen that handles the link. */
export type LinkPurpose = 'SignIn' | 'DeleteAccount';

const PURPOSE_BY_PATH: Record<string, LinkPurpose> = {
  [SIGN_IN_PATH]: 'SignIn',
  [DELETE_ACCOUNT_PATH]: 'DeleteAccount',
};
const EMAIL_LINK = /(\/[\w-]+)\/?(?:\?[^#]*)?#token=([\w-]{1,256})/;
const REDEEMED_TOKEN = 'redeemedLinkToken';

/** Accepts the HTTPS link, with any query that a mail service appends, and the app's own scheme. */
export function parseEmailLink(url: string): { purpose: LinkPurpose; token: string } | null {
  const [, path = '', token = ''] = EMAIL_LINK.exec(url) ?? [];
  const purpose = PURPOSE_BY_PATH[path];
  return purpose ? { purpose, token } : null;
}

/** Tokens wait here for their screen; as a route parameter one would return to the address bar. */
const getOpenedLinkStore = createRuntimeSingleton(({ database, signal }) => {
  const store = createStore<Partial<Record<LinkPurpose, string>>>(() => ({}));
  subscribeToOpenedLinks((url, mayBeRepeated) => {
    const link = parseEmailLink(url);
    if (!link || (mayBeRepeated && link.token === database.getDeviceValue(REDEEMED_TOKEN))) return;
    store.setState({ [link.purpose]: link.token });
    navigateTo(link.purpose);
  }, signal);
  return store;
});

/** Opens the screen of each emailed link that reaches the app. */
export function watchEmailLinks(runtime: AppRuntime): void {
  getOpenedLinkStore(runtime);
}

/** Keeps the link from opening its screen again at the next launch. */
export function markLinkRedeemed({ database }: AppRuntime, token: string): void {
  void database.commitChanges({ deviceValues: { [REDEEMED_TOKEN]: token } });
}

/** Calls `onToken` once for each opened link, including one opened before the screen mounted. */
export function useOpenedEmailLink(purpose: LinkPurpose, onToken: (token: string) => void): void {
  const runtime = useRuntime();
  const handleToken = useEffectEvent(onToken);
  useEffect(() => {
    const store = getOpenedLinkStore(runtime);
    function takeToken(): void {
      const token = store.getState()[purpose];
      if (token === undefined) return;
      store.setState({ [purpose]: undefined });
      handleToken(token);
    }
    takeToken();
    return store.subscribe(takeToken);
  }, [runtime, purpose]);
}
