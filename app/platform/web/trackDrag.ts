import { DRAG_THRESHOLD, LONG_PRESS_DELAY_MS, type DragHandlers } from '../dragTypes';

/** Longer than for touch, so that a slow click stays a click. */
const MOUSE_LONG_PRESS_DELAY_MS = 550;

function cancelEvent(event: Event): void {
  if (event.cancelable) event.preventDefault();
}

function swallowEvent(event: Event): void {
  cancelEvent(event);
  event.stopImmediatePropagation();
}

/** Suppresses the click that the browser sends when the current press is released. */
function suppressReleaseClick(): void {
  const listeners = new AbortController();
  const options = { capture: true, signal: listeners.signal };
  window.addEventListener('touchend', cancelEvent, options);
  // A click from the keyboard or a screen reader has detail 0 and is not a release.
  window.addEventListener('click', (event) => event.detail > 0 && swallowEvent(event), options);
  window.addEventListener('pointerdown', () => listeners.abort(), options);
}

export interface DragTracker {
  isDragging: boolean;
  cancel(): void;
}

/** Follows the pointer of `downEvent` until it is released. */
export function trackDrag(downEvent: PointerEvent, getHandlers: () => DragHandlers): DragTracker {
  const origin = { x: downEvent.clientX, y: downEvent.clientY };
  const { touchActivation, onDragMove } = getHandlers();
  const isMouse = downEvent.pointerType === 'mouse';
  const needsLongPress = touchActivation === 'longPress' && !(isMouse && onDragMove);
  const listeners = new AbortController();
  const options = { capture: true, signal: listeners.signal };
  const tracker: DragTracker = { isDragging: false, cancel: () => endDrag(true) };
  const longPressTimer =
    touchActivation === 'longPress'
      ? setTimeout(startDrag, isMouse ? MOUSE_LONG_PRESS_DELAY_MS : LONG_PRESS_DELAY_MS)
      : undefined;

  function startDrag(): void {
    clearTimeout(longPressTimer);
    tracker.isDragging = true;
    window.addEventListener('contextmenu', swallowEvent, options);
    window.addEventListener('selectstart', cancelEvent, options);
    suppressReleaseClick();
    getHandlers().onDragStart(origin);
  }

  function endDrag(isCancelled: boolean): void {
    clearTimeout(longPressTimer);
    listeners.abort();
    if (tracker.isDragging) getHandlers().onDragEnd?.(isCancelled);
    tracker.isDragging = false;
  }

  function handlePointerEvent(event: PointerEvent): void {
    if (event.pointerId !== downEvent.pointerId) return;
    if (event.type !== 'pointermove') return endDrag(event.type === 'pointercancel');
    if (!tracker.isDragging) {
      const [deltaX, deltaY] = [event.clientX - origin.x, event.clientY - origin.y];
      if (Math.hypot(deltaX, deltaY) <= DRAG_THRESHOLD) return;
      const isVerticalSwipe = touchActivation === 'swipe' && Math.abs(deltaY) > Math.abs(deltaX);
      if (needsLongPress || isVerticalSwipe) return endDrag(true);
      startDrag();
    }
    getHandlers().onDragMove?.({ x: event.clientX, y: event.clientY });
  }

  for (const type of ['pointermove', 'pointerup', 'pointercancel'] as const) {
    window.addEventListener(type, handlePointerEvent, options);
  }
  window.addEventListener('keydown', (event) => event.key === 'Escape' && endDrag(true), options);
  return tracker;
}
