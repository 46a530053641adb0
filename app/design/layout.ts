import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from './tokens';

export function isWideLayout(): boolean {
  return Dimensions.get('window').width >= WIDE_LAYOUT_MIN_WIDTH;
}

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsWideLayout(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isWideLayout);
}
