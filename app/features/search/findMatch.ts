import type { Section } from '../../../contract/records';
import { truncateText } from '../../../contract/text';
import type { TextRange } from '../../platform/editor/types';
import { foldText } from './foldText';

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

interface SectionMatch extends TextRange {
  sectionId: string;
  snippet: Snippet;
}

/** A match further than this from the start of its line might fall outside a one-line row. */
const MAX_UNCLIPPED_LENGTH = 20;
const LEADING_CONTEXT_LENGTH = 14;
const TRAILING_CONTEXT_LENGTH = 80;

/** Returns the length of the longest prefix of `line` that folds to at most `foldedLength` units. */
function findSourceOffset(line: string, foldedLength: number): number {
  const codePoints = Array.from(line);
  const getPrefix = (count: number): string => codePoints.slice(0, count).join('');
  let [low, high] = [0, codePoints.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(getPrefix(middle)).length <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return getPrefix(low).length;
}

/** `term` is folded; the range is in the unfolded `text`. */
function findRange(text: string, term: string): TextRange | undefined {
  const folded = foldText(text);
  const index = folded.indexOf(term);
  if (index < 0) return undefined;
  if (foldText(text.slice(index, index + term.length)) === term && folded.length === text.length) {
    return { start: index, end: index + term.length };
  }
  // Folding keeps line breaks, so only the matching line needs its offsets mapped.
  const precedingLines = folded.slice(0, index).split('\n');
  const column = precedingLines.pop()?.length ?? 0;
  const sourceLines = text.split('\n', precedingLines.length + 1);
  const line = sourceLines.pop() ?? '';
  const lineStart = sourceLines.reduce((total, { length }) => total + length + 1, 0);
  return {
    start: lineStart + findSourceOffset(line, column),
    end: lineStart + findSourceOffset(line, column + term.length),
  };
}

function buildSnippet(text: string, { start, end }: TextRange): Snippet {
  const lineStart = start === 0 ? 0 : text.lastIndexOf('\n', start - 1) + 1;
  const leading = Array.from(
    text.slice(Math.max(lineStart, start - 4 * LEADING_CONTEXT_LENGTH), start).trimStart(),
  );
  const isClipped = leading.length > MAX_UNCLIPPED_LENGTH;
  const before = leading.slice(isClipped ? -LEADING_CONTEXT_LENGTH : 0).join('');
  return {
    before: isClipped ? `…${before.replace(/^\S*\s(?=.)/, '')}` : before,
    match: text.slice(start, end),
    after: truncateText(text.slice(end), TRAILING_CONTEXT_LENGTH).replace(/\s+/g, ' '),
  };
}

/** The whole phrase is the best match, then each word in order. */
function listCandidates(terms: string[]): string[] {
  return [...new Set([terms.join(' '), ...terms])];
}

export function findSnippet(text: string, terms: string[]): Snippet | undefined {
  for (const candidate of listCandidates(terms)) {
    const range = findRange(text, candidate);
    if (range) return buildSnippet(text, range);
  }
  return undefined;
}

/** For a match in a heading, the range is the start of the body. */
export function findSectionMatch(
  sections: readonly Section[],
  terms: string[],
): SectionMatch | undefined {
  for (const candidate of listCandidates(terms)) {
    for (const { id: sectionId, heading, body } of sections) {
      const bodyRange = findRange(body, candidate);
      if (bodyRange) return { sectionId, ...bodyRange, snippet: buildSnippet(body, bodyRange) };
      const snippet = findSnippet(heading, [candidate]);
      if (snippet) return { sectionId, start: 0, end: 0, snippet };
    }
  }
  return undefined;
}
