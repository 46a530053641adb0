import type { ComponentProps, ReactNode } from 'react';
import type { ViewProps } from './View';
import { convertStyle } from './web/convertStyle';

/** A plain div, which renders without the responder system and style compiler of React Native Web. */
export function View({
  accessible: _accessible,
  collapsable: _collapsable,
  onAccessibilityEscape: _onAccessibilityEscape,
  className = '',
  pointerEvents,
  style,
  testID,
  ...props
}: ViewProps): ReactNode {
  return (
    <div
      {...(props as ComponentProps<'div'>)}
      className={`view ${className}`}
      data-pointer-events={pointerEvents}
      data-testid={testID}
      style={convertStyle(style)}
    />
  );
}
