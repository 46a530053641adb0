import {
  getAdjacentPairs,
  getBoundingBox,
  getHeight,
  getMatchRatio,
  getWidth,
  splitBetween,
} from '../../../platform/recognition/geometry';
import type { RecognizedLine } from '../../../platform/recognition/types';
import {
  getLineText,
  getTextLength,
  isUnspacedJoin,
  LIST_MARKER,
  UNSPACED_START,
} from './lineText';

const SENTENCE_END = /[.!?:。！？।]["'”’)」]?$/;
/** Punctuation, or a capitalized row that continues in lowercase. */
const SENTENCE_EVIDENCE = /[.,!?;](\s|$)|[。、！？।]|^\p{Lu}.*\n\p{Ll}/u;
/** A lowercase letter, or a letter of a script that has no case. */
const CONTINUATION_START = /^[("'“‘«„]?[\p{Ll}\p{Lo}\p{Lm}]/u;
/** Rows shorter than this are list entries or labels, unless their block has sentences. */
const LONG_ROW_LENGTH = 45;
const MIN_WRAPPED_LENGTH = 18;
const LIST_INDENT = '  ';

type Block = readonly RecognizedLine[];

/** Returns true when the first word of `next` did not fit on `row`. */
function isRowFull(row: RecognizedLine, next: RecognizedLine, rightEdge: number): boolean {
  const [text, nextText] = [getLineText(row), getLineText(next)];
  const height = getHeight(row);
  const isSameFontSize = Math.abs(Math.log(height / getHeight(next))) < Math.log(1.4);
  if (!isSameFontSize || LIST_MARKER.test(nextText) || (text + nextText).includes('\t')) {
    return false;
  }
  if (UNSPACED_START.test(nextText)) return row.right + 1.5 * height > rightEdge;
  return row.right + 0.8 * height + getWidth(next.words[0] ?? next) > rightEdge;
}

/** Returns the rows of `block` that end only because the text was wrapped there. */
export function findWrappedRows(block: Block): Set<RecognizedLine> {
  const maxLength = Math.max(...block.map(getTextLength));
  const hasSentences = SENTENCE_EVIDENCE.test(block.map(getLineText).join('\n'));
  if (maxLength < (hasSentences ? MIN_WRAPPED_LENGTH : LONG_ROW_LENGTH)) return new Set();

  const rightEdge = getBoundingBox(block).right;
  const pairs = getAdjacentPairs(block).filter(([row, next]) => isRowFull(row, next, rightEdge));
  // The longest row always looks full, so at least one break has to fall inside a sentence.
  const isWrapped = pairs.some(([row, next]) => {
    if (SENTENCE_END.test(getLineText(row))) return false;
    if (CONTINUATION_START.test(getLineText(next))) return true;
    // A name or a German noun can start the second row of a sentence.
    const isInSentence = block.length === 2 && /[\p{L}\d]$/u.test(getLineText(row));
    return (
      isInSentence && maxLength >= 1.4 * MIN_WRAPPED_LENGTH && SENTENCE_END.test(getLineText(next))
    );
  });
  return new Set(isWrapped ? pairs.map(([row]) => row) : []);
}

function joinWrappedRows(rows: Block): string {
  const rightEdge = getBoundingBox(rows).right;
  const isFlush = (row: RecognizedLine): boolean => rightEdge - row.right < getHeight(row) / 2;
  // Justified text is hyphenated. In ragged text, a hyphen at the end of a row is part of the word.
  const isJustified = rows.length > 2 && getMatchRatio(rows.slice(0, -1), isFlush) > 0.8;
  return rows.map(getLineText).reduce((text, nextText) => {
    if (!/\p{L}-$/u.test(text))
      return text + (isUnspacedJoin(text, nextText) ? '' : ' ') + nextText;
    return (isJustified && /^\p{Ll}/u.test(nextText) ? text.slice(0, -1) : text) + nextText;
  });
}

/** Returns the text of `block` with its paragraphs unwrapped and its nested lists indented. */
export function formatProse(block: Block): string {
  const wrappedRows = findWrappedRows(block);
  let parentMargins: number[] = [];
  return splitBetween(block, (previous) => !wrappedRows.has(previous))
    .map((rows) => {
      const text = joinWrappedRows(rows);
      if (!LIST_MARKER.test(text)) return text;
      const [firstRow] = rows;
      parentMargins = parentMargins.filter(
        (left) => left < firstRow.left - 0.75 * getHeight(firstRow),
      );
      const indentation = LIST_INDENT.repeat(parentMargins.length);
      parentMargins.push(firstRow.left);
      return indentation + text;
    })
    .join('\n');
}

/** Appends the next column as a new paragraph, unless a sentence runs on into it. */
export function joinColumnTexts(text: string, nextText: string): string {
  if (text === '' || nextText === '') return text + nextText;
  const lastLine = text.slice(text.lastIndexOf('\n') + 1);
  const isRunOn =
    lastLine.length > LONG_ROW_LENGTH && /[\p{L},]$/u.test(lastLine) && /^\p{Ll}/u.test(nextText);
  return text + (isRunOn ? ' ' : '\n\n') + nextText;
}
