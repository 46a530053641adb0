import type { ReactNode } from 'react';
import { TextElement } from '../platform/TextElement';
import type { TextProps } from './Text';

/** Uses classes, because a browser cannot share the computed style of elements with inline styles. */
export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  ...props
}: TextProps): ReactNode {
  return <TextElement {...props} className={`text-${variant} text-${color} ${className}`} />;
}
