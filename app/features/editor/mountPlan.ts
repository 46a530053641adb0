import type { SectionText } from '../prompt/promptText';

/** Indexes of blocks: 0 is the title and each section follows. `end` is exclusive. */
export interface BlockRange {
  start: number;
  /** Infinity once the last block is included, so that added sections are too. */
  end: number;
  /** True from one step after the range covers every block. */
  isComplete: boolean;
}

export const MAX_CONTENT_WIDTH = 720;

/** Lower bounds in pixels, so that the planned blocks fill the viewport at any text size. */
const TITLE_HEIGHT = 56;
const SECTION_CHROME_HEIGHT = 80;
const LINE_HEIGHT = 21;
const CHARACTER_WIDTH = 6;

const COMPLETE_RANGE: BlockRange = { start: 0, end: Infinity, isComplete: true };

/** Returns the height of each block in units of the window's height. */
export function estimateBlockHeights(
  sections: readonly SectionText[],
  windowSize: { width: number; height: number },
): number[] {
  const lineLength = Math.min(windowSize.width, MAX_CONTENT_WIDTH) / CHARACTER_WIDTH;
  return [
    TITLE_HEIGHT,
    ...sections.map(({ body }) => SECTION_CHROME_HEIGHT + (body.length / lineLength) * LINE_HEIGHT),
  ].map((height) => height / windowSize.height);
}

/** Returns how many of the first `heights` it takes to fill one window. */
function countWindowBlocks(heights: number[]): number {
  let total = 0;
  return heights.findIndex((height) => (total += height) >= 1) + 1 || Infinity;
}

export function planInitialRange(heights: number[], scrollOffset: number): BlockRange {
  const start = Math.floor(scrollOffset);
  const [firstHeight = 0, ...laterHeights] = heights.slice(start);
  const end = start + countWindowBlocks([firstHeight * (1 - (scrollOffset % 1)), ...laterHeights]);
  if (end < heights.length) return { start, end, isComplete: false };
  // At the end of the note, the viewport can also show the blocks above `start`.
  const tailStart = Math.min(start, heights.length - countWindowBlocks([...heights].reverse()));
  return tailStart > 0 ? { start: tailStart, end: Infinity, isComplete: false } : COMPLETE_RANGE;
}

/** Adds one window of blocks on each side. */
export function extendRange(heights: number[], { start, end }: BlockRange): BlockRange {
  if (start === 0 && end === Infinity) return COMPLETE_RANGE;
  return {
    start: Math.max(0, start - countWindowBlocks(heights.slice(0, start).reverse())),
    end: end + countWindowBlocks(heights.slice(end)),
    isComplete: false,
  };
}
