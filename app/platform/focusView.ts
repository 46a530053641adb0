import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader's focus, or on desktop the keyboard's, without scrolling. */
export function focusView(view: View | null | undefined): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
