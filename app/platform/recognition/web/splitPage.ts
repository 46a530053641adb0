import { getCenterY, getQuantile } from '../geometry';
import type { GrayImage } from './grayImage';
import type { Page } from './preparePage';

/** A smaller strip gives Tesseract too little to measure its lines by. */
const MIN_GLYPHS_PER_STRIP = 50;

/** A horizontal slice of a page that starts at row `top`. */
export interface Strip {
  image: GrayImage;
  top: number;
}

/** Returns the middle row of each gap between lines. The gap under an accent is too narrow. */
function findLineGaps({ components, glyphHeight }: Page): number[] {
  const gapRows: number[] = [];
  let coveredBottom = 0;
  for (const { top, bottom } of [...components].sort((first, second) => first.top - second.top)) {
    if (coveredBottom > 0 && top - coveredBottom >= 0.3 * glyphHeight) {
      gapRows.push(Math.round((coveredBottom + top) / 2));
    }
    coveredBottom = Math.max(coveredBottom, bottom);
  }
  return gapRows;
}

/** Cuts `page` between its lines into at most `maxCount` strips with similar amounts of text. */
export function splitPage(page: Page, maxCount: number): Strip[] {
  const { width, height, pixels } = page.image;
  const glyphRows = page.components.map(getCenterY);
  const stripCount = Math.min(maxCount, Math.floor(glyphRows.length / MIN_GLYPHS_PER_STRIP));
  const gapRows = findLineGaps(page);
  const tops = new Set([0]);
  for (let index = 1; index < stripCount; index += 1) {
    const idealRow = getQuantile(glyphRows, index / stripCount);
    const getDistance = (row: number): number => Math.abs(row - idealRow);
    tops.add(gapRows.reduce((best, row) => (getDistance(row) < getDistance(best) ? row : best), 0));
  }
  return [...tops].map((top, index, allTops) => {
    const bottom = allTops[index + 1] ?? height;
    const stripPixels = pixels.subarray(top * width, bottom * width);
    return { top, image: { width, height: bottom - top, pixels: stripPixels } };
  });
}
