import { memo, type ReactNode } from 'react';
import { getTabColor } from '../design/tokens';
import { View } from '../platform/View';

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
      className="web:static web:z-auto"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    />
  );
});
