import { Keyboard } from 'react-native';

const TYPING_DELAY_MS = 250;
const IDLE_TIMEOUT_MS = 300;

/**
 * Returns a function that bulk work awaits between its steps, so that input does not wait for it.
 * React Native has no global input event, so an open keyboard stands for typing.
 */
export function createInputPauseWaiter(_signal: AbortSignal): () => Promise<void> {
  return () =>
    new Promise((resolve) => {
      if (Keyboard.isVisible()) setTimeout(resolve, TYPING_DELAY_MS);
      else requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
    });
}
