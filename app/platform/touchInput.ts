import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export const HAS_TOUCH_SCREEN: boolean = true;

/** Android's view haptics need no VIBRATE permission. A device without haptics stays silent. */
export function playHaptic(kind: 'longPress' | 'tick'): void {
  const isTick = kind === 'tick';
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(isTick ? AndroidHaptics.Clock_Tick : AndroidHaptics.Long_Press)
      : isTick
        ? selectionAsync()
        : impactAsync(ImpactFeedbackStyle.Medium);
  feedback.catch(() => undefined);
}
