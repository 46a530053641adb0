import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../design/theme';
import type { ColorName, TextVariant } from '../design/tokens';
import { TextElement } from '../platform/TextElement';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { typography, colors } = useTheme();
  return <TextElement {...props} style={[typography[variant], { color: colors[color] }, style]} />;
}
