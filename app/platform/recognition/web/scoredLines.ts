import { getGap, splitAtGutters } from '../geometry';
import type { RecognizedLine, RecognizedWord } from '../types';

/** Up to four short words, which can also be an icon, a speck or the edge of the page. */
const FRAGMENT = /^(\S{1,3}( |$)){0,4}$/;
/** Confidences run from 0 to 100. Code scores low even when it is read correctly. */
export const MIN_CODE_CONFIDENCE = 50;
const MIN_FRAGMENT_CONFIDENCE = 70;
const MIN_STRAY_FRAGMENT_CONFIDENCE = 88;
const CODE_FRAGMENT = /^[()[\]{}]+$|.[,;:]$|\w ?= ?.|^\d+$/;
const VERTICAL_STROKES = /^[|Ii! ]*$/;

export interface ScoredLine extends RecognizedLine {
  words: (RecognizedWord & { confidence: number })[];
}

/** Returns the mean over all characters. */
export function getConfidence(lines: ScoredLine[]): number {
  const words = lines.flatMap((line) => line.words);
  const characterCount = words.reduce((sum, word) => sum + word.text.length, 0);
  const total = words.reduce((sum, word) => sum + word.confidence * word.text.length, 0);
  return total / (characterCount || 1);
}

const getText = (line: ScoredLine): string => line.words.map((word) => word.text).join(' ');
const isFragment = (line: ScoredLine): boolean => FRAGMENT.test(getText(line));

/** Drops doubtful fragments. Longer lines always stay, since correct code can score low too. */
export function removeNoise(lines: ScoredLine[], glyphHeight: number): ScoredLine[] {
  const segments = lines.flatMap(splitAtGutters);
  if (segments.every(isFragment)) {
    return getConfidence(segments) >= MIN_FRAGMENT_CONFIDENCE ? segments : [];
  }
  return segments.filter((segment) => {
    if (!isFragment(segment)) return true;
    const text = getText(segment);
    if (VERTICAL_STROKES.test(text)) return false;
    const confidence = getConfidence([segment]);
    if (segments.every((other) => other === segment || getGap(segment, other) > 4 * glyphHeight)) {
      return confidence >= MIN_STRAY_FRAGMENT_CONFIDENCE;
    }
    return confidence >= (CODE_FRAGMENT.test(text) ? MIN_CODE_CONFIDENCE : MIN_FRAGMENT_CONFIDENCE);
  });
}
