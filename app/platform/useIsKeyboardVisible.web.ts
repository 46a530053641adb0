import { useWindowDimensions } from 'react-native';

const MIN_KEYBOARD_HEIGHT = 120;

/** An on-screen keyboard shrinks the visual viewport and leaves the layout viewport unchanged. */
export function useIsKeyboardVisible(): boolean {
  return window.innerHeight - useWindowDimensions().height > MIN_KEYBOARD_HEIGHT;
}
