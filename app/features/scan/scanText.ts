import { Keyboard } from 'react-native';
import { navigateTo, navigationRef } from '../../navigation/navigationRef';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';

export interface ScanRequest {
  noteId: string;
  /** Sets the text that `scanText` resolves with once the screen has closed. */
  acceptText(text: string): void;
}

/** A callback cannot be a route parameter, so the Scan Text screen reads its request from here. */
export const getScanRequestRef = createRuntimeSingleton((): { current: ScanRequest | null } => ({
  current: null,
}));

/** Opens Scan Text. Resolves with the text to insert, or with null when the user closes it. */
export function scanText(runtime: AppRuntime, noteId: string): Promise<string | null> {
  const requestRef = getScanRequestRef(runtime);
  if (requestRef.current) return Promise.resolve(null);
  let acceptedText: string | null = null;
  requestRef.current = { noteId, acceptText: (text) => (acceptedText = text) };
  Keyboard.dismiss();
  navigateTo('Scan');
  return new Promise((resolve) => {
    const removeListener = navigationRef.addListener('state', () => {
      if (navigationRef.getRootState()?.routes.some((route) => route.name === 'Scan')) return;
      removeListener();
      requestRef.current = null;
      resolve(acceptedText);
    });
  });
}
