import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../design/theme';
import type { ColorName, TextVariant } from '../design/tokens';
import { TextElement } from '../platform/TextElement';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { typography, colors } = useTheme();
  return (
    <TextElement
      aria-level={props.role === 'heading' ? 1 : undefined}
      {...props}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
