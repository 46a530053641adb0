import { filterSquare } from './cellGrid';
import type { GrayImage } from './grayImage';

/** In cells. */
const BACKGROUND_RADIUS = 7;
/** Samples from flat areas outweigh those near strokes, so bold text is not taken as background. */
const FLAT_SAMPLE_WEIGHT = 8;
const MAX_FLAT_RANGE = 24;
const SAME_LEVEL_TOLERANCE = 4;

/** A weighted median filter with a sliding histogram. It keeps the edges of chat bubbles sharp. */
function filterMedian({ width, height, pixels }: GrayImage): Uint8Array {
  const minima = filterSquare(pixels, width, 1, 'min');
  const weights = filterSquare(pixels, width, 1, 'max').map((maximum, index) =>
    maximum - minima[index]! <= MAX_FLAT_RANGE ? FLAT_SAMPLE_WEIGHT : 1,
  );
  const background = new Uint8Array(pixels.length);
  const histogram = new Int32Array(256);
  for (let row = 0; row < height; row += 1) {
    const start = Math.max(0, row - BACKGROUND_RADIUS) * width;
    const end = Math.min(height, row + BACKGROUND_RADIUS + 1) * width;
    let median = 0;
    let weightBelow = 0;
    let totalWeight = 0;
    const countColumn = (column: number, sign: number): void => {
      if (column < 0 || column >= width) return;
      for (let index = start + column; index < end; index += width) {
        const weight = sign * weights[index]!;
        histogram[pixels[index]!]! += weight;
        totalWeight += weight;
        if (pixels[index]! < median) weightBelow += weight;
      }
    };
    histogram.fill(0);
    for (let column = -BACKGROUND_RADIUS; column < width; column += 1) {
      countColumn(column + BACKGROUND_RADIUS, 1);
      countColumn(column - BACKGROUND_RADIUS - 1, -1);
      while (weightBelow * 2 > totalWeight) weightBelow -= histogram[--median]!;
      while ((weightBelow + histogram[median]!) * 2 <= totalWeight) {
        weightBelow += histogram[median++]!;
      }
      if (column >= 0) background[row * width + column] = median;
    }
  }
  return background;
}

/** A median rounds off corners. This grows each background back into the cells of its colour. */
function restoreCorners({ width, pixels }: GrayImage, background: Uint8Array): void {
  const hasLevel = (cell: number, level: number): boolean =>
    Math.abs(pixels[cell]! - level) <= SAME_LEVEL_TOLERANCE;
  for (const step of [1, -1, 1, -1]) {
    for (
      let cell = step > 0 ? 0 : pixels.length - 1;
      cell >= 0 && cell < pixels.length;
      cell += step
    ) {
      if (hasLevel(cell, background[cell]!)) continue;
      for (const neighbor of [cell - 1, cell + 1, cell - width, cell + width]) {
        const level = background[neighbor];
        if (level !== undefined && hasLevel(neighbor, level) && hasLevel(cell, level)) {
          background[cell] = level;
        }
      }
    }
  }
}

/** Returns the gray level behind the text, for each of `cells`. */
export function estimateBackground(cells: GrayImage): GrayImage {
  const pixels = filterMedian(cells);
  restoreCorners(cells, pixels);
  return { ...cells, pixels };
}
