import type { View } from 'react-native';

export function focusView(view: View | null | undefined): void {
  (view as unknown as HTMLElement | null | undefined)?.focus({ preventScroll: true });
}
