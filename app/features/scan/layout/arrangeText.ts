import {
  getAdjacentPairs,
  getBoundingBox,
  getCenterY,
  getHeight,
  getMedian,
  getQuantile,
  splitBetween,
} from '../../../platform/recognition/geometry';
import type { RecognizedLine } from '../../../platform/recognition/types';
import { createCodeFormatter, hasCodeSyntax, measureMonospacePitch } from './code';
import { splitIntoColumns } from './columns';
import { getLineText } from './lineText';
import { findWrappedRows, formatProse, joinColumnTexts } from './prose';

/** A distance between rows of this many times the usual one is a paragraph break. */
const PARAGRAPH_SPACING_RATIO = 1.3;
/** Fails for a lone mark, which is what a speck or the edge of the page is read as. */
const MEANINGFUL_TEXT = /[\p{L}\p{N}()[\]{}<>*#]|\S\S/u;

/** Splits the rows of a column where there is extra space between them. */
function splitIntoBlocks(rows: RecognizedLine[]): RecognizedLine[][] {
  const getDistance = (upper: RecognizedLine, lower: RecognizedLine): number =>
    getCenterY(lower) - getCenterY(upper);
  const distances = getAdjacentPairs(rows).map(([upper, lower]) => getDistance(upper, lower));
  const rowHeight = getMedian(rows.map(getHeight));
  const lineSpacing = Math.min(Math.max(getQuantile(distances, 0.2), rowHeight), 2.5 * rowHeight);
  return splitBetween(
    rows,
    (upper, lower) => getDistance(upper, lower) > PARAGRAPH_SPACING_RATIO * lineSpacing,
  );
}

/** Matches a chat, whose messages alternate between the left and the right side. */
function isConversation(blocks: RecognizedLine[][]): boolean {
  const minShift = 2 * getMedian(blocks.flat().map(getHeight));
  const sideChanges = getAdjacentPairs(blocks.map(getBoundingBox)).filter(([upper, lower]) => {
    const shifts = [lower.left - upper.left, lower.right - upper.right];
    return shifts.every((shift) => shift > minShift) || shifts.every((shift) => shift < -minShift);
  });
  return sideChanges.length >= Math.max(3, blocks.length / 3);
}

/** A typewritten page is monospace too, and prose can mention a function. */
function findCodeBlocks(blocks: RecognizedLine[][]): RecognizedLine[][] {
  const isMonospaceColumn = measureMonospacePitch(blocks.flat()) !== null;
  return blocks.filter((block) => {
    const isMostlyWrapped = findWrappedRows(block).size >= block.length / 2;
    if (!isMonospaceColumn && measureMonospacePitch(block) === null) {
      return isMostlyWrapped ? hasCodeSyntax(block, 0.7) : hasCodeSyntax(block);
    }
    return !isMostlyWrapped || hasCodeSyntax(isMonospaceColumn ? blocks.flat() : block);
  });
}

function formatColumn(rows: RecognizedLine[]): string {
  const blocks = splitIntoBlocks(rows.filter((row) => MEANINGFUL_TEXT.test(getLineText(row))));
  const codeBlocks = findCodeBlocks(blocks);
  const formatCodeRow = createCodeFormatter(codeBlocks.flat());
  return blocks
    .map((block) =>
      codeBlocks.includes(block) ? block.map(formatCodeRow).join('\n') : formatProse(block),
    )
    .join(codeBlocks.length === 0 && isConversation(blocks) ? '\n' : '\n\n');
}

/**
 * Orders recognized lines into text: column by column, with paragraph breaks, prose unwrapped,
 * and the line breaks and indentation of lists and code kept. The order of `lines` is irrelevant.
 */
export function arrangeText(lines: readonly RecognizedLine[]): string {
  return splitIntoColumns(lines).map(formatColumn).reduce(joinColumnTexts, '');
}
