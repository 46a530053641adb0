import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { MOTION_DURATION_MS } from '../design/tokens';
import { DragArea } from '../platform/DragArea';
import type { DragHandlers } from '../platform/dragTypes';
import { TransitionView } from '../platform/TransitionView';
import { View } from '../platform/View';

interface PagerProps {
  ids: readonly string[];
  activeId: string;
  /** The pages that stay mounted while hidden. */
  mountedIds: readonly string[];
  width: number;
  isSwipeEnabled: boolean;
  renderPage: (id: string, isActive: boolean) => ReactNode;
  onSwipe: (id: string) => void;
}

interface Swipe {
  /** Null once the finger has lifted and the pages glide to rest. */
  distance: number | null;
  visibleIds: (string | undefined)[];
}

/** A release counts as if the finger had kept its speed for this long. */
const PROJECTION_MS = 200;
/** Older movement does not count as speed at release. */
const VELOCITY_WINDOW_MS = 100;
const COMMIT_FRACTION = 0.4;
const EDGE_RESISTANCE = 0.2;

interface PageProps extends Pick<PagerProps, 'width' | 'renderPage'> {
  id: string;
  left: number;
  isActive: boolean;
  isVisible: boolean;
}

const Page = memo(function Page({
  id,
  left,
  width,
  isActive,
  isVisible,
  renderPage,
}: PageProps): ReactNode {
  return (
    <View
      data-page={isVisible ? 'shown' : 'hidden'}
      className="absolute inset-y-0"
      style={{ left, width }}
    >
      {renderPage(id, isActive)}
    </View>
  );
});

/** Pages side by side. At rest, `activeId` alone decides which is in view; no scroll offset can differ. */
export function Pager({
  ids,
  activeId,
  mountedIds,
  width,
  isSwipeEnabled,
  renderPage,
  onSwipe,
}: PagerProps): ReactNode {
  const [swipe, setSwipe] = useState<Swipe>();
  const samplesRef = useRef<{ x: number; time: number }[]>([]);
  const activeIndex = ids.indexOf(activeId);
  const isGliding = swipe?.distance === null;

  useEffect(() => {
    const timer = isGliding ? setTimeout(() => setSwipe(undefined), MOTION_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isGliding]);

  function measureDistance(sinceTime = 0): number {
    const samples = samplesRef.current.filter(({ time }) => time >= sinceTime);
    return (samples.at(-1)?.x ?? 0) - (samples[0]?.x ?? 0);
  }

  const handlers: DragHandlers = {
    touchActivation: 'swipe',
    onDragStart({ x }) {
      samplesRef.current = [{ x, time: performance.now() }];
    },
    onDragMove({ x }) {
      samplesRef.current.push({ x, time: performance.now() });
      const distance = measureDistance();
      const neighbourId = ids[activeIndex - Math.sign(distance)];
      setSwipe({
        distance: neighbourId ? distance : distance * EDGE_RESISTANCE,
        visibleIds: [activeId, neighbourId],
      });
    },
    onDragEnd(isCancelled) {
      const distance = measureDistance();
      const velocity = measureDistance(performance.now() - VELOCITY_WINDOW_MS) / VELOCITY_WINDOW_MS;
      const progress = (Math.sign(distance) * (distance + velocity * PROJECTION_MS)) / width;
      const neighbourId = ids[activeIndex - Math.sign(distance)];
      setSwipe({ distance: null, visibleIds: [activeId, neighbourId] });
      if (neighbourId && !isCancelled && progress > COMMIT_FRACTION) onSwipe(neighbourId);
    },
  };

  const visibleIds = [activeId, ...(swipe?.visibleIds ?? [])];
  return (
    <DragArea
      testID="tab-pager"
      handlers={handlers}
      isEnabled={isSwipeEnabled}
      className="flex-1 overflow-hidden web:overflow-clip"
    >
      <TransitionView
        isAnimated={isGliding}
        style={{
          flex: 1,
          width: ids.length * width,
          transform: [{ translateX: (swipe?.distance ?? 0) - activeIndex * width }],
        }}
      >
        {ids
          .filter((id) => visibleIds.includes(id) || mountedIds.includes(id))
          // A view that moves among its siblings loses its scroll offset, so their order is fixed.
          .sort()
          .map((id) => (
            <Page
              key={id}
              id={id}
              left={ids.indexOf(id) * width}
              width={width}
              isActive={id === activeId}
              isVisible={visibleIds.includes(id)}
              renderPage={renderPage}
            />
          ))}
      </TransitionView>
    </DragArea>
  );
}
