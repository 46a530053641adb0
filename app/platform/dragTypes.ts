import type { ViewProps } from './View';

/** Window coordinates. */
export interface Point {
  x: number;
  y: number;
}

export const LONG_PRESS_DELAY_MS = 350;
/** A pointer that stays within this distance has not moved. */
export const DRAG_THRESHOLD = 8;

export interface DragHandlers {
  /** What starts a drag by touch. A mouse starts one by moving, except a horizontal `swipe`. */
  touchActivation: 'longPress' | 'move' | 'swipe' | 'never';
  onDragStart: (point: Point) => void;
  onDragMove?: (point: Point) => void;
  onDragEnd?: (isCancelled: boolean) => void;
}

export interface DragAreaProps extends ViewProps {
  handlers: DragHandlers;
  isEnabled?: boolean;
}
