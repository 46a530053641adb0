import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { DEVICE_KIND } from '../../platform/deviceKind';
import { focusView } from '../../platform/focusView';

/** On a computer, focuses the referenced control once it is mounted and `isEnabled` is true. */
export function useAutoFocus(isEnabled = true): RefObject<View | null> {
  const controlRef = useRef<View>(null);
  useEffect(() => {
    if (isEnabled && DEVICE_KIND === 'computer') focusView(controlRef.current);
  }, [isEnabled]);
  return controlRef;
}
