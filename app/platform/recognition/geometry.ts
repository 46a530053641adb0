import type { Box, RecognizedLine } from './types';

export interface Point {
  x: number;
  y: number;
}

export const getWidth = (box: Pick<Box, 'left' | 'right'>): number => box.right - box.left;
export const getHeight = (box: Box): number => box.bottom - box.top;
export const getArea = (box: Box): number => getWidth(box) * getHeight(box);
export const getCenterX = (box: Pick<Box, 'left' | 'right'>): number => (box.left + box.right) / 2;
export const getCenterY = (box: Box): number => (box.top + box.bottom) / 2;

/** Returns the Manhattan distance between the nearest points of two boxes. */
export function getGap(first: Box, second: Box): number {
  return (
    Math.max(0, second.left - first.right, first.left - second.right) +
    Math.max(0, second.top - first.bottom, first.top - second.bottom)
  );
}

/** Returns the corners clockwise from the top left. */
export function getCorners({ left, top, right, bottom }: Box): [Point, Point, Point, Point] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function getBoundingBox(boxes: readonly Box[]): Box {
  return boxes.reduce(
    (bounds, box) => ({
      left: Math.min(bounds.left, box.left),
      top: Math.min(bounds.top, box.top),
      right: Math.max(bounds.right, box.right),
      bottom: Math.max(bounds.bottom, box.bottom),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

/** Returns the bounds of `points` in the frame whose x axis runs along `angle` (radians). */
export function getUprightBox(points: readonly Point[], angle: number): Box {
  const xValues = points.map(({ x, y }) => x * Math.cos(angle) + y * Math.sin(angle));
  const yValues = points.map(({ x, y }) => y * Math.cos(angle) - x * Math.sin(angle));
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Returns the element at `fraction` (0 to 1) of the sorted values, or 0 when there is none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}

export const getMedian = (values: ArrayLike<number>): number => getQuantile(values, 0.5);

/** Returns the fraction of `items` that match `predicate`, or 0 when there is no item. */
export function getMatchRatio<T>(items: readonly T[], predicate: (item: T) => boolean): number {
  return items.filter(predicate).length / (items.length || 1);
}

export function getAdjacentPairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] as T, item]);
}

/** Splits `items` into non-empty runs, between each two neighbours that match `isBoundary`. */
export function splitBetween<T>(
  items: readonly T[],
  isBoundary: (previous: T, next: T) => boolean,
): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(items[index - 1] as T, item)) runs.push([item]);
    else runs.at(-1)?.push(item);
  });
  return runs;
}

/** Returns true for a gap that separates columns or table cells instead of words. */
export const isGutter = (gap: number, line: Box): boolean => gap > 1.5 * getHeight(line);

/** A recognizer can return one line that runs across a gutter. */
export function splitAtGutters<T extends RecognizedLine>(line: T): T[] {
  const groups = splitBetween(line.words, (previous, next) =>
    isGutter(next.left - previous.right, line),
  );
  if (groups.length === 1) return [line];
  return groups.map((words) => ({
    ...line,
    words,
    left: words[0].left,
    right: Math.max(...words.map((word) => word.right)),
  }));
}
