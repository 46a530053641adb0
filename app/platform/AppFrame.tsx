import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Shrinks the whole app above the keyboard; an edge-to-edge Android window does not resize. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  // Each screen already pads its content by this inset.
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          {children}
        </KeyboardAvoidingView>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
