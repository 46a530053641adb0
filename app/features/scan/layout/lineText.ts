import {
  getBoundingBox,
  getCenterY,
  getHeight,
  isGutter,
  splitBetween,
} from '../../../platform/recognition/geometry';
import type { RecognizedLine } from '../../../platform/recognition/types';

/** Chinese and Japanese characters and punctuation, which are written without spaces. */
const UNSPACED_CHARACTERS = '\\u3000-\\u30FF\\u3400-\\u9FFF\\uFF00-\\uFFEF';
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_CHARACTERS}]`, 'g');
export const UNSPACED_START = new RegExp(`^[${UNSPACED_CHARACTERS}]`);
const UNSPACED_END = new RegExp(`[${UNSPACED_CHARACTERS}]$`);

export const LIST_MARKER = /^(?:[•◦▪●○■□☐☑✓・]|(?:[-–*+]|\(?\d{1,3}[.)]|\(?[a-z][.)]|\[[ x]?\])\s)/;

export function isUnspacedJoin(previousText: string, nextText: string): boolean {
  return UNSPACED_END.test(previousText) || UNSPACED_START.test(nextText);
}

/** Joins the words with spaces, and table cells with tabs. */
export function getLineText(line: RecognizedLine): string {
  return line.words.reduce((text, word, index) => {
    const previous = line.words[index - 1];
    if (!previous) return word.text;
    const gap = word.left - previous.right;
    if (isUnspacedJoin(text, word.text) && !isGutter(gap / 2, line)) return text + word.text;
    const isAfterMarker = index === 1 && LIST_MARKER.test(`${text} `);
    return text + (isGutter(gap, line) && !isAfterMarker ? '\t' : ' ') + word.text;
  }, '');
}

/** Returns the length of the text in Latin letters; a Chinese or Japanese character is two. */
export function getTextLength(line: RecognizedLine): number {
  return getLineText(line).replace(UNSPACED_CHARACTER, '..').length;
}

export function isSameRow(first: RecognizedLine, second: RecognizedLine): boolean {
  const distance = Math.abs(getCenterY(first) - getCenterY(second));
  return distance < 0.45 * Math.max(getHeight(first), getHeight(second));
}

export function sortTopDown(lines: readonly RecognizedLine[]): RecognizedLine[] {
  return [...lines].sort(
    (first, second) => getCenterY(first) - getCenterY(second) || first.left - second.left,
  );
}

/** Merges the lines that stand side by side, and sorts the result from top to bottom. */
export function mergeRows(lines: readonly RecognizedLine[]): RecognizedLine[] {
  return splitBetween(sortTopDown(lines), (previous, next) => !isSameRow(previous, next)).map(
    (row) => ({
      ...getBoundingBox(row),
      words: row.sort((first, second) => first.left - second.left).flatMap((line) => line.words),
    }),
  );
}
