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
  const clampClassName =
    numberOfLines === 1 ? 'text-one-line' : numberOfLines > 1 ? 'text-clamped' : '';
  return (
    <span
      {...pickAriaProps(props)}
      dir="auto"
      data-testid={testID}
      className={`text-element ${clampClassName} ${className}`}
      style={{
        ...convertStyle(style),
        ...(numberOfLines > 1 && { WebkitLineClamp: numberOfLines }),
      }}
    >
      {children}
    </span>
  );
}
