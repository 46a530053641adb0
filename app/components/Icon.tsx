import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useTheme } from '../design/theme';
import type { ColorName } from '../design/tokens';
import { TextElement } from '../platform/TextElement';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName | 'white';
}

/** Requires `loadIconFont`. Its width is fixed, so the layout does not shift when the font arrives. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextElement
      aria-hidden
      allowFontScaling={false}
      style={{
        fontFamily: Ionicons.getFontFamily(),
        fontSize: size,
        minWidth: size,
        color: color === 'white' ? color : colors[color],
      }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </TextElement>
  );
}

export function loadIconFont(): Promise<void> {
  return Ionicons.loadFont();
}
