const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const ZERO_WIDTH_JOINER = '\u200D';
/** Code points that extend the preceding grapheme: marks, joiner, skin tones and emoji tags. */
const GRAPHEME_EXTENDER = /\p{M}|\u200D|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/u;
const REGIONAL_INDICATOR = /[\u{1F1E6}-\u{1F1FF}]/u;

/** Returns the number of Unicode code points in `text`. A lone surrogate counts as one. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

function isGraphemeBoundary(codePoints: string[], index: number): boolean {
  const current = codePoints[index] ?? '';
  if (GRAPHEME_EXTENDER.test(current) || codePoints[index - 1] === ZERO_WIDTH_JOINER) return false;
  if (!REGIONAL_INDICATOR.test(current)) return true;
  let indicatorCount = 0;
  while (REGIONAL_INDICATOR.test(codePoints[index - indicatorCount - 1] ?? '')) indicatorCount += 1;
  return indicatorCount % 2 === 0;
}

/**
 * Returns the longest prefix of `text` with at most `maxLength` code points that ends between
 * graphemes (Hermes has no `Intl.Segmenter`). A grapheme longer than `maxLength` is cut between
 * code points.
 */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const codePoints = Array.from(text.slice(0, (maxLength + 1) * 2));
  if (codePoints.length <= maxLength) return text;
  let endIndex = maxLength;
  while (endIndex > 0 && !isGraphemeBoundary(codePoints, endIndex)) endIndex -= 1;
  return codePoints.slice(0, endIndex || maxLength).join('');
}
