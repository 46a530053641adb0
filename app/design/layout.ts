import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { PANEL_LAYOUT_MIN_SIZE, WIDE_LAYOUT_MIN_WIDTH } from './tokens';

export function isWideLayout(): boolean {
  return Dimensions.get('window').width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** The screen's height is used because a keyboard changes the window's. */
function isPanelLayout(): boolean {
  const size = Math.min(Dimensions.get('window').width, Dimensions.get('screen').height);
  return isWideLayout() || size >= PANEL_LAYOUT_MIN_SIZE;
}

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsWideLayout(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isWideLayout);
}

/** Returns whether a modal screen is a centred panel instead of a full page. */
export function useIsPanelLayout(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isPanelLayout);
}
