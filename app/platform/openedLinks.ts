import { Linking } from 'react-native';

/** `mayBeRepeated` marks the launch URL, which a phone reports again after a relaunch. */
export type LinkListener = (url: string, mayBeRepeated?: boolean) => void;

/** Calls `listener` with the URL that launched the app and with each one that opens it later. */
export function subscribeToOpenedLinks(listener: LinkListener, signal: AbortSignal): void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  signal.addEventListener('abort', () => subscription.remove());
  void Promise.resolve(Linking.getInitialURL()).then((url) => url && listener(url, true));
}
