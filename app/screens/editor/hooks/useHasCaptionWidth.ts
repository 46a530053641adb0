import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../design/theme';

/** Returns whether the window, less `reservedPixels`, is `emWidth` caption font sizes wide. */
export function useHasCaptionWidth(emWidth: number, reservedPixels = 0): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width - reservedPixels >= emWidth * useTheme().typography.caption.fontSize * fontScale;
}
