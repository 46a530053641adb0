import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getTabColor } from '../design/tokens';

export const ColorDot = memo(function ColorDot({
  colorIndex,
  size = 8,
}: {
  colorIndex: number;
  size?: number;
}): ReactNode {
  const backgroundColor = getTabColor(colorIndex);
  return (
    <View
      className="web:static"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    />
  );
});
