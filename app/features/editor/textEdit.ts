import type { TextRange } from '../../platform/editor/types';

/** Replaces `removed` at the UTF-16 offset `start` with `inserted`. */
export interface TextEdit {
  start: number;
  removed: string;
  inserted: string;
}

/** Comparing slices runs in native code, which matters per keystroke in a long body on Hermes. */
const CHUNK_LENGTHS = [4096, 64, 1];

function measureMatch(maxLength: number, isEqual: (from: number, to: number) => boolean): number {
  let length = 0;
  for (const chunkLength of CHUNK_LENGTHS) {
    while (length + chunkLength <= maxLength && isEqual(length, length + chunkLength)) {
      length += chunkLength;
    }
  }
  return length;
}

function isInsideSurrogatePair(text: string, offset: number): boolean {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff;
}

/**
 * Returns one edit that turns `before` into `after`. `caret`, the offset in `after` at which the
 * input ended, locates an edit within repeated text.
 */
export function diffText(before: string, after: string, caret?: number): TextEdit {
  const shorterLength = Math.min(before.length, after.length);
  let prefixLength = measureMatch(
    shorterLength,
    (from, to) => before.slice(from, to) === after.slice(from, to),
  );
  if (isInsideSurrogatePair(after, prefixLength)) prefixLength -= 1;
  let suffixLength = measureMatch(
    caret === undefined
      ? shorterLength - prefixLength
      : Math.min(shorterLength, after.length - caret),
    (from, to) => before.slice(-to, before.length - from) === after.slice(-to, after.length - from),
  );
  if (isInsideSurrogatePair(after, after.length - suffixLength)) suffixLength -= 1;
  const start = Math.min(prefixLength, shorterLength - suffixLength);
  return {
    start,
    removed: before.slice(start, before.length - suffixLength),
    inserted: after.slice(start, after.length - suffixLength),
  };
}

export function applyTextEdit(text: string, { start, removed, inserted }: TextEdit): string {
  return text.slice(0, start) + inserted + text.slice(start + removed.length);
}

export function measureTextEdit({ removed, inserted }: TextEdit): number {
  return removed.length + inserted.length;
}

/** Characters on each side of an offset that identify it inside a replaced span. */
const CONTEXT_LENGTH = 16;

function mapOffset(offset: number, { start, removed, inserted }: TextEdit): number {
  const innerOffset = offset - start;
  if (innerOffset <= 0) return offset;
  if (innerOffset >= removed.length) return offset + inserted.length - removed.length;
  // Changes on both sides of `offset` form one edit that spans it.
  const contextStart = Math.max(0, innerOffset - CONTEXT_LENGTH);
  const index = inserted.indexOf(removed.slice(contextStart, innerOffset + CONTEXT_LENGTH));
  if (index >= 0) return start + index + innerOffset - contextStart;
  const clampedOffset = Math.min(innerOffset, inserted.length);
  return start + clampedOffset - Number(isInsideSurrogatePair(inserted, clampedOffset));
}

/** Returns the range of `after` that corresponds to `range` of `before`. */
export function mapRange(range: TextRange, before: string, after: string): TextRange {
  const edit = diffText(before, after);
  const start = mapOffset(range.start, edit);
  const end = mapOffset(range.end, edit);
  // A selection whose text changed collapses, so that the next input cannot replace unseen text.
  const isIntact = start < end && after.slice(start, end) === before.slice(range.start, range.end);
  return { start: isIntact ? start : end, end };
}
