export interface Positioned {
  id: string;
  position: number;
}

/** Distance between consecutive positions; permits 20 bisections before a renumbering. */
export const POSITION_STEP = 2 ** 20;

export function compareByPosition(left: Positioned, right: Positioned): number {
  return left.position - right.position || (left.id < right.id ? -1 : Number(left.id > right.id));
}

interface PositionAllocation<T> {
  /** Ascending positions of the inserted records. */
  positions: number[];
  /** Copies of the siblings whose position had to change; empty while a gap remains. */
  renumbered: T[];
}

/**
 * Allocates positions for `count` records inserted at `index`. `siblings` is sorted by
 * `compareByPosition` and excludes the inserted records.
 */
export function allocatePositions<T extends Positioned>(
  siblings: readonly T[],
  index: number,
  count = 1,
): PositionAllocation<T> {
  const span = POSITION_STEP * (count + 1);
  const next = siblings[index]?.position;
  const lowerBound = siblings[index - 1]?.position ?? (next ?? span) - span;
  const step = Math.floor(((next ?? lowerBound + span) - lowerBound) / (count + 1));
  const hasGap = step >= 1;
  return {
    positions: Array.from(
      { length: count },
      (_, offset) => lowerBound + (offset + 1) * (hasGap ? step : POSITION_STEP),
    ),
    renumbered: hasGap
      ? []
      : siblings.slice(index).map((sibling, offset) => ({
          ...sibling,
          position: lowerBound + span + offset * POSITION_STEP,
        })),
  };
}
