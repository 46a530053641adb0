import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DRAG_THRESHOLD, LONG_PRESS_DELAY_MS, type DragAreaProps } from './dragTypes';
import { View } from './View';

export function DragArea({ handlers, isEnabled = true, ...viewProps }: DragAreaProps): ReactNode {
  const { touchActivation, onDragStart, onDragMove, onDragEnd } = handlers;
  if (touchActivation === 'never') return <View {...viewProps} />;
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .maxPointers(1)
    .onStart((event) => onDragStart({ x: event.absoluteX, y: event.absoluteY }))
    .onUpdate((event) => onDragMove?.({ x: event.absoluteX, y: event.absoluteY }))
    .onEnd((_event, isCompleted) => onDragEnd?.(!isCompleted));
  if (touchActivation === 'longPress') gesture.activateAfterLongPress(LONG_PRESS_DELAY_MS);
  else if (touchActivation === 'swipe')
    gesture
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  // Below the slop of a scroll view, which would otherwise take the gesture.
  else gesture.minDistance(1);
  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} collapsable={false} />
    </GestureDetector>
  );
}
