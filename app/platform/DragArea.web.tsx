import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { DragAreaProps } from './dragTypes';
import { View } from './View';
import { trackDrag, type DragTracker } from './web/trackDrag';

export function DragArea({ handlers, isEnabled = true, ...viewProps }: DragAreaProps): ReactNode {
  const { touchActivation } = handlers;
  const viewRef = useRef<View>(null);
  const getHandlers = useEffectEvent(() => handlers);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const element = viewRef.current as unknown as HTMLElement;
    let tracker: DragTracker | undefined;
    function handlePointerDown(event: PointerEvent): void {
      const isAccepted = touchActivation !== (event.pointerType === 'mouse' ? 'swipe' : 'never');
      if (isAccepted && event.isPrimary && event.button === 0 && !event.ctrlKey) {
        tracker = trackDrag(event, () => getHandlers());
      }
    }
    function preventScrolling(event: TouchEvent): void {
      if (tracker?.isDragging && event.cancelable) event.preventDefault();
    }
    element.addEventListener('pointerdown', handlePointerDown);
    // Browsers honour this listener only when it exists before the touch starts.
    if (touchActivation === 'longPress')
      element.addEventListener('touchmove', preventScrolling, { passive: false });
    return () => {
      tracker?.cancel();
      element.removeEventListener('pointerdown', handlePointerDown);
      element.removeEventListener('touchmove', preventScrolling);
    };
  }, [isEnabled, touchActivation]);

  return <View {...viewProps} ref={viewRef} data-drag={touchActivation} />;
}
