import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { PickedFile } from './types';

export const ACCEPTS_INCOMING_FILES: boolean = false;

/**
 * Calls `onFiles` with files that are pasted or dropped, and returns true while some are dragged
 * over the window. With `regionRef` it takes only the drops on that view, which no other caller
 * then receives. Phones deliver no such files to an app's views.
 */
export function useIncomingFiles(
  _isEnabled: boolean,
  _onFiles: (files: PickedFile[]) => void,
  _regionRef?: RefObject<View | null>,
): boolean {
  return false;
}
