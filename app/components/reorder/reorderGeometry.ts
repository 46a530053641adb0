/** An interval along the list's axis. */
export interface Extent {
  start: number;
  size: number;
}

const AUTO_SCROLL_ZONE = 48;
const MAX_AUTO_SCROLL_PX_PER_MS = 0.9;

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** The dragged item passes another one when its leading edge crosses that item's centre. */
export function findDropIndex(extents: Extent[], fromIndex: number, translation: number): number {
  const { start = 0, size = 0 } = extents[fromIndex] ?? {};
  return extents.filter((extent, index) => {
    const center = extent.start + extent.size / 2;
    return index !== fromIndex && center < start + translation + (index > fromIndex ? size : 0);
  }).length;
}

/** Returns how far the item at `index` is displaced when the item at `fromIndex` moves to `toIndex`. */
export function getDisplacement(
  extents: Extent[],
  index: number,
  fromIndex: number,
  toIndex: number,
): number {
  const direction = Math.sign(toIndex - fromIndex);
  const [low, high] = [Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex)];
  if (index < low || index > high || direction === 0) return 0;
  const draggedSize = extents[fromIndex]?.size ?? 0;
  if (index !== fromIndex) return -direction * draggedSize;
  const spanSize = extents.slice(low, high + 1).reduce((total, { size }) => total + size, 0);
  return direction * (spanSize - draggedSize);
}

/** Returns the signed scroll speed in px/ms for a pointer near or past an edge of `viewport`. */
export function getAutoScrollSpeed(pointer: number, viewport: Extent): number {
  const depthAtStart = Math.max(0, viewport.start + AUTO_SCROLL_ZONE - pointer);
  const depthAtEnd = Math.max(0, pointer - (viewport.start + viewport.size - AUTO_SCROLL_ZONE));
  return (
    clampValue((depthAtEnd - depthAtStart) / AUTO_SCROLL_ZONE, -1, 1) * MAX_AUTO_SCROLL_PX_PER_MS
  );
}

/** Returns the offset nearest to `scrollOffset` that shows `item`, with `margin` where it fits. */
export function getRevealOffset(
  item: Extent,
  scrollOffset: number,
  viewportSize: number,
  margin: number,
): number {
  const padding = clampValue((viewportSize - item.size) / 2, 0, margin);
  return Math.max(
    0,
    Math.min(
      item.start - padding,
      Math.max(scrollOffset, item.start + item.size + padding - viewportSize),
    ),
  );
}
