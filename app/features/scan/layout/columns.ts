import {
  getAdjacentPairs,
  getBoundingBox,
  getCenterY,
  getHeight,
  getMatchRatio,
  getMedian,
  getQuantile,
  getWidth,
  splitAtGutters,
  splitBetween,
} from '../../../platform/recognition/geometry';
import type { RecognizedLine } from '../../../platform/recognition/types';
import { hasCodeSyntax } from './code';
import {
  getLineText,
  getTextLength,
  isSameRow,
  LIST_MARKER,
  mergeRows,
  sortTopDown,
} from './lineText';

const MIN_COLUMN_TEXT_LENGTH = 18;

/** Consecutive lines that a vertical gutter divides into two sides. */
interface Band {
  lines: RecognizedLine[];
  left: RecognizedLine[];
  right: RecognizedLine[];
  /** The number of times that lines of both sides are at the same height. */
  overlapCount: number;
}

function isRunningText(lines: RecognizedLine[]): boolean {
  if (getMatchRatio(mergeRows(lines), (row) => LIST_MARKER.test(getLineText(row))) >= 0.5) {
    return true;
  }
  const fullWidth = getQuantile(lines.map(getWidth), 0.9);
  const isFull = (line: RecognizedLine): boolean =>
    getWidth(line) > 0.7 * fullWidth && getTextLength(line) >= MIN_COLUMN_TEXT_LENGTH;
  return getMatchRatio(lines, isFull) >= 0.5 && !hasCodeSyntax(lines);
}

/** Tells columns from chat bubbles, which alternate, and from tables, which are read by row. */
function hasColumns({ left, right, overlapCount }: Band): boolean {
  const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
  if (shorter.length < 2 || overlapCount < Math.max(2, shorter.length / 2)) return false;
  const hasAlignedRows =
    getMatchRatio(shorter, (line) => longer.some((other) => isSameRow(line, other))) >= 0.9;
  return !hasAlignedRows || (isRunningText(left) && isRunningText(right));
}

function findBands(sortedLines: RecognizedLine[], gutterX: number): Band[] {
  const isCrossing = (line: RecognizedLine): boolean => line.left < gutterX && line.right > gutterX;
  const isLeft = (line: RecognizedLine): boolean => line.left < gutterX;
  return splitBetween(
    sortedLines,
    (previous, next) => isCrossing(previous) || isCrossing(next),
  ).map((run) => {
    // A last line that is set apart is a footer, or the heading of what follows.
    const last = run.at(-1) ?? run[0];
    const isSetApart = last.top - getBoundingBox(run.slice(0, -1)).bottom > getHeight(last);
    const lines = isSetApart ? run.slice(0, -1) : run;
    return {
      lines,
      left: lines.filter(isLeft),
      right: lines.filter((line) => !isLeft(line)),
      overlapCount: getAdjacentPairs(lines).filter(
        ([upper, lower]) =>
          isLeft(upper) !== isLeft(lower) &&
          getCenterY(lower) - getCenterY(upper) < getHeight(upper),
      ).length,
    };
  });
}

function splitSortedLines(lines: RecognizedLine[]): RecognizedLine[][] {
  if (lines.length === 0) return [];
  const step = Math.max(1, getMedian(lines.map(getHeight)) / 2);
  const gutterPositions = new Set(lines.map((line) => Math.floor(line.left / step - 0.5) * step));
  const band = [...gutterPositions]
    .flatMap((gutterX) => findBands(lines, gutterX))
    .sort((first, second) => second.lines.length - first.lines.length)
    .find(hasColumns);
  if (!band) return [lines];
  const startIndex = lines.findIndex((line) => line === band.lines[0]);
  const [above, below] = [lines.slice(0, startIndex), lines.slice(startIndex + band.lines.length)];
  return [above, band.left, band.right, below].flatMap(splitSortedLines);
}

/** Returns the columns in reading order, each as its rows from top to bottom. */
export function splitIntoColumns(lines: readonly RecognizedLine[]): RecognizedLine[][] {
  return splitSortedLines(sortTopDown(lines.flatMap(splitAtGutters))).map(mergeRows);
}
