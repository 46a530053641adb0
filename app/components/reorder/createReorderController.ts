import { createStore, type StoreApi } from 'zustand/vanilla';
import { MOTION_DURATION_MS } from '../../design/tokens';
import { DRAG_THRESHOLD, type Point } from '../../platform/dragTypes';
import { playHaptic } from '../../platform/touchInput';
import { createListMeasurer, type ListMeasurer } from './createListMeasurer';
import {
  clampValue,
  findDropIndex,
  getAutoScrollSpeed,
  getDisplacement,
  type Extent,
} from './reorderGeometry';

interface Drag {
  id: string;
  /** The order when the drag started. The list keeps it, so a change of its data interrupts nothing. */
  ids: readonly string[];
  indexById: Map<string, number>;
  extents: Extent[];
  fromIndex: number;
  toIndex: number;
  /** The range that `toIndex` has covered. An item outside it has not moved. */
  minToIndex: number;
  maxToIndex: number;
  translation: number;
}

interface ReorderState {
  drag: Drag | null;
  /** The released item, offset from its new position until it has glided there. */
  drop: { id: string; translation: number } | null;
}

interface DragResult {
  hasMoved: boolean;
  /** Null when the order is unchanged. */
  toIndex: number | null;
}

export interface ReorderController extends ListMeasurer {
  store: StoreApi<ReorderState>;
  startDrag(id: string, ids: readonly string[], point: Point): void;
  moveDrag(point: Point): void;
  endDrag(isCancelled: boolean): DragResult;
}

const MAX_FRAME_DURATION_MS = 50;
/** Lets the released position render before the transition to the final one starts. */
const DROP_START_DELAY_MS = 30;

export function selectItemTranslation({ drag, drop }: ReorderState, id: string): number {
  if (!drag) return drop?.id === id ? drop.translation : 0;
  if (drag.id === id) return drag.translation;
  return getDisplacement(drag.extents, drag.indexById.get(id) ?? -1, drag.fromIndex, drag.toIndex);
}

type ItemMotion = 'none' | 'dragged' | 'displaced' | 'dropping';

/** An item follows the pointer, and jumps to its reordered position, without a transition. */
export function hasTransition(motion: ItemMotion): boolean {
  return motion === 'displaced' || motion === 'dropping';
}

export function selectItemMotion({ drag, drop }: ReorderState, id: string): ItemMotion {
  if (drop?.id === id) return drop.translation === 0 ? 'dropping' : 'dragged';
  if (!drag) return 'none';
  if (drag.id === id) return 'dragged';
  const index = drag.indexById.get(id) ?? -1;
  return index >= drag.minToIndex && index <= drag.maxToIndex ? 'displaced' : 'none';
}

export function createReorderController(direction: 'horizontal' | 'vertical'): ReorderController {
  const measurer = createListMeasurer(direction === 'horizontal');
  const store = createStore<ReorderState>(() => ({ drag: null, drop: null }));
  const axis = measurer.isHorizontal ? 'x' : 'y';
  let gesture = { origin: { x: 0, y: 0 }, pointer: 0, startScrollOffset: 0, hasMoved: false };
  let frameId = 0;
  let dropTimer: ReturnType<typeof setTimeout> | undefined;

  function updateDrag(): void {
    const { drag } = store.getState();
    if (!drag) return;
    const { extents, fromIndex } = drag;
    const translation = clampValue(
      gesture.pointer -
        gesture.origin[axis] +
        measurer.getScrollOffset() -
        gesture.startScrollOffset,
      getDisplacement(extents, fromIndex, fromIndex, 0),
      getDisplacement(extents, fromIndex, fromIndex, extents.length - 1),
    );
    if (translation === drag.translation) return;
    const toIndex = findDropIndex(extents, fromIndex, translation);
    if (toIndex !== drag.toIndex) playHaptic('tick');
    const minToIndex = Math.min(drag.minToIndex, toIndex);
    const maxToIndex = Math.max(drag.maxToIndex, toIndex);
    store.setState({ drag: { ...drag, translation, toIndex, minToIndex, maxToIndex } });
  }

  function runAutoScroll(viewport: Extent, previousTime?: number): void {
    frameId = requestAnimationFrame((time) => {
      const speed = gesture.hasMoved ? getAutoScrollSpeed(gesture.pointer, viewport) : 0;
      if (speed !== 0)
        measurer.scrollBy(speed * Math.min(time - (previousTime ?? time), MAX_FRAME_DURATION_MS));
      updateDrag();
      runAutoScroll(viewport, time);
    });
  }

  function animateDrop(id: string, translation: number): void {
    store.setState({ drag: null, drop: { id, translation } });
    dropTimer = setTimeout(() => {
      store.setState({ drop: { id, translation: 0 } });
      dropTimer = setTimeout(() => store.setState({ drop: null }), MOTION_DURATION_MS);
    }, DROP_START_DELAY_MS);
  }

  return {
    ...measurer,
    store,
    startDrag(id, ids, point) {
      clearTimeout(dropTimer);
      cancelAnimationFrame(frameId);
      gesture = {
        origin: point,
        pointer: point[axis],
        startScrollOffset: measurer.getScrollOffset(),
        hasMoved: false,
      };
      const fromIndex = ids.indexOf(id);
      const indexById = new Map(ids.map((itemId, index) => [itemId, index]));
      const extentById = measurer.measureItems();
      const extents = ids.map((itemId) => extentById.get(itemId) ?? { start: 0, size: 0 });
      store.setState({
        drag: {
          id,
          ids,
          indexById,
          extents,
          fromIndex,
          toIndex: fromIndex,
          minToIndex: fromIndex,
          maxToIndex: fromIndex,
          translation: 0,
        },
        drop: null,
      });
      playHaptic('longPress');
      runAutoScroll(measurer.measureViewport());
    },
    moveDrag(point) {
      gesture.pointer = point[axis];
      gesture.hasMoved ||=
        Math.hypot(point.x - gesture.origin.x, point.y - gesture.origin.y) > DRAG_THRESHOLD;
      updateDrag();
    },
    endDrag(isCancelled) {
      cancelAnimationFrame(frameId);
      const { drag } = store.getState();
      if (!drag) return { hasMoved: true, toIndex: null };
      const { id, extents, fromIndex, translation } = drag;
      const toIndex = isCancelled ? fromIndex : drag.toIndex;
      const remainder = translation - getDisplacement(extents, fromIndex, fromIndex, toIndex);
      if (remainder === 0) store.setState({ drag: null });
      else animateDrop(id, remainder);
      return { hasMoved: gesture.hasMoved, toIndex: toIndex === fromIndex ? null : toIndex };
    },
  };
}
