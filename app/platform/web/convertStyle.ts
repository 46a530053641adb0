import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

function formatTransform(operations: readonly object[]): string {
  return operations
    .flatMap(Object.entries)
    .map(([name, value]) => `${name}(${value}${name.startsWith('translate') ? 'px' : ''})`)
    .join(' ');
}

/** `style` may hold only properties that CSS has too, which excludes `paddingVertical` and the like. */
export function convertStyle(style: StyleProp<TextStyle | ViewStyle>): CSSProperties | undefined {
  if (!style) return undefined;
  const { lineHeight, transform, ...properties } = StyleSheet.flatten(style) as TextStyle;
  return {
    ...(properties as CSSProperties),
    ...(lineHeight && { lineHeight: `${lineHeight}px` }),
    ...(Array.isArray(transform) && { transform: formatTransform(transform) }),
  };
}
