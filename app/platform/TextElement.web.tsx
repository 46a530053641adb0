import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { pickAriaProps } from './web/pickAriaProps';

/** A plain span, which mounts with a fraction of the components and hooks of `Text`. */
export function TextElement({
  className = '',
  style,
  numberOfLines = 0,
  testID,
  children,
  ...props
}: TextProps): ReactNode {
  const { lineHeight, ...textStyle } = StyleSheet.flatten(style);
  const clampClassName =
    numberOfLines === 1 ? 'text-one-line' : numberOfLines > 1 ? 'text-clamped' : '';
  return (
    <span
      {...pickAriaProps(props)}
      dir="auto"
      data-testid={testID}
      className={`text-element ${clampClassName} ${className}`}
      style={{
        ...(textStyle as CSSProperties),
        ...(lineHeight && { lineHeight: `${lineHeight}px` }),
        ...(numberOfLines > 1 && { WebkitLineClamp: numberOfLines }),
      }}
    >
      {children}
    </span>
  );
}
