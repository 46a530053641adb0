import { useEffect, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import { focusView } from './focusView';

/** Moves focus into the modal view of `containerRef`; desktop also traps and later restores it. */
export function useModalFocus(containerRef: RefObject<View | null>, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled) return;
    Keyboard.dismiss();
    focusView(containerRef.current);
  }, [containerRef, isEnabled]);
}
