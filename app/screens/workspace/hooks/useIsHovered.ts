import { useState } from 'react';
import type { ViewProps } from '../../../platform/View';

/** Returns whether a mouse is over a view, and the props for that view. */
export function useIsHovered(): [boolean, ViewProps] {
  const [isHovered, setIsHovered] = useState(false);
  return [
    isHovered,
    {
      // Unlike pointerenter, this does not fire for each row that scrolls under a resting mouse.
      onPointerMove: ({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === 'mouse'),
      onPointerLeave: () => setIsHovered(false),
    },
  ];
}
