import type { NativeScrollEvent, ScrollView, View } from 'react-native';
import type { Point } from '../../platform/dragTypes';
import { clampValue, getRevealOffset, type Extent } from './reorderGeometry';

const REVEAL_MARGIN = 56;

/** Synchronous measurement and scrolling of a list along its axis. */
export interface ListMeasurer {
  isHorizontal: boolean;
  registerItem(id: string, view: View | null): void;
  registerViewport(view: View | null): void;
  registerContent(view: View | null): void;
  registerScrollView(view: ScrollView | null): void;
  trackScroll(event: NativeScrollEvent): void;
  /** In content coordinates, ignoring transforms. */
  measureItems(): ReadonlyMap<string, Extent>;
  /** In window coordinates. */
  measureViewport(): Extent;
  findItemAt(point: Point): string | undefined;
  getScrollOffset(): number;
  getMaxScrollOffset(): number;
  scrollBy(distance: number): void;
  revealItem(id: string, isAnimated: boolean): void;
}

function containsPoint(view: View | null, { x, y }: Point): boolean {
  const rect = view?.getBoundingClientRect();
  return rect !== undefined && x >= rect.left && x < rect.right && y >= rect.top && y < rect.bottom;
}

export function createListMeasurer(isHorizontal: boolean): ListMeasurer {
  const items = new Map<string, View>();
  const axis = isHorizontal ? 'x' : 'y';
  let viewport: View | null = null;
  let content: View | null = null;
  let scrollView: ScrollView | null = null;
  let scrollOffset = 0;

  function measureView(view?: View | null): Extent {
    return isHorizontal
      ? { start: view?.offsetLeft ?? 0, size: view?.offsetWidth ?? 0 }
      : { start: view?.offsetTop ?? 0, size: view?.offsetHeight ?? 0 };
  }

  const getMaxScrollOffset = (): number =>
    Math.max(0, measureView(content).size - measureView(viewport).size);

  return {
    isHorizontal,
    registerItem: (id, view) => void (view ? items.set(id, view) : items.delete(id)),
    registerViewport: (view) => void (viewport = view),
    registerContent: (view) => void (content = view),
    registerScrollView: (view) => void (scrollView = view),
    trackScroll: (event) => void (scrollOffset = event.contentOffset[axis]),
    measureItems: () => new Map([...items].map(([id, view]) => [id, measureView(view)])),
    measureViewport: () => ({
      start: viewport?.getBoundingClientRect()[axis] ?? 0,
      size: measureView(viewport).size,
    }),
    findItemAt: (point) =>
      containsPoint(viewport, point)
        ? [...items].find(([, view]) => containsPoint(view, point))?.[0]
        : undefined,
    getScrollOffset: () => scrollOffset,
    getMaxScrollOffset,
    scrollBy(distance) {
      scrollOffset = clampValue(scrollOffset + distance, 0, getMaxScrollOffset());
      scrollView?.scrollTo({ [axis]: scrollOffset, animated: false });
    },
    revealItem(id, isAnimated) {
      const viewportSize = measureView(viewport).size;
      const offset = getRevealOffset(
        measureView(items.get(id)),
        scrollOffset,
        viewportSize,
        REVEAL_MARGIN,
      );
      if (offset === scrollOffset) return;
      const isNear = Math.abs(offset - scrollOffset) < viewportSize;
      scrollOffset = Math.min(offset, getMaxScrollOffset());
      scrollView?.scrollTo({ [axis]: scrollOffset, animated: isAnimated && isNear });
    },
  };
}
