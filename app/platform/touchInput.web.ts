export const HAS_TOUCH_SCREEN = navigator.maxTouchPoints > 0;

export function playHaptic(kind: 'longPress' | 'tick'): void {
  // Safari has no Vibration API, and Chrome logs an error for a call before the first tap.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive)
    navigator.vibrate(kind === 'tick' ? 4 : 12);
}
