import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../design/theme';

const VERTICAL_SPACING = 26;

/** A row has three single lines, so its height follows from the text size alone. */
export function useRowHeight(): number {
  const { body, label, caption } = useTheme().typography;
  const { fontScale } = useWindowDimensions();
  return (
    Math.ceil((body.lineHeight + label.lineHeight + caption.lineHeight) * fontScale) +
    VERTICAL_SPACING
  );
}
