import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { convertStyle } from './web/convertStyle';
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
  const inlineStyle = convertStyle(style);
  const clampClassName =
    numberOfLines === 1 ? 'text-one-line' : numberOfLines > 1 ? 'text-clamped' : '';
  return (
    <span
      aria-level={props.role === 'heading' ? 1 : undefined}
      {...pickAriaProps(props)}
      dir="auto"
      data-testid={testID}
      className={`text-element ${clampClassName} ${className}`}
      style={numberOfLines > 1 ? { ...inlineStyle, WebkitLineClamp: numberOfLines } : inlineStyle}
    >
      {children}
    </span>
  );
}
