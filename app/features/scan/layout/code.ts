import {
  getAdjacentPairs,
  getCenterX,
  getMatchRatio,
  getMedian,
  getWidth,
} from '../../../platform/recognition/geometry';
import type { RecognizedLine, RecognizedWord } from '../../../platform/recognition/types';
import { getLineText, UNSPACED_START } from './lineText';

const CODE_SYNTAX = new RegExp(
  [
    /(^|[^\t])[{[(]$|^[}\])]|\);$/, // an opening or closing bracket
    /\w\([\w"')]|\w\[[\w"']|[a-z]_[a-z]/, // a call, a subscript or a snake_case name
    /\s[-+!=<>:]*=\s|=>|&&|\|\|/, // an operator
    /^(\/\/|\/\*|#!|\$ |<\/?[a-z]+[ >])/, // a comment, a shell prompt or a tag
    /^"[\w-]+":|^[a-z][\w-]*:( \S+)?$/, // a JSON or YAML key
  ]
    .map((pattern) => pattern.source)
    .join('|'),
);
const MIN_PITCH_SAMPLE_COUNT = 4;

export function hasCodeSyntax(rows: readonly RecognizedLine[], minRatio = 0.3): boolean {
  return getMatchRatio(rows, (row) => CODE_SYNTAX.test(getLineText(row))) >= minRatio;
}

/** Returns the width of a character cell, or null when the font is proportional. */
export function measureMonospacePitch(rows: readonly RecognizedLine[]): number | null {
  const samples = rows
    .flatMap((row) => getAdjacentPairs(row.words))
    .filter(([first]) => !UNSPACED_START.test(first.text))
    .map(([first, second]) => ({
      gap: second.left - first.right,
      pitch:
        (getCenterX(second) - getCenterX(first)) /
        ((first.text.length + second.text.length) / 2 + 1),
    }));
  if (samples.length < MIN_PITCH_SAMPLE_COUNT) return null;
  const pitch = getMedian(samples.map((sample) => sample.pitch));
  // A monospace space is a whole cell; a proportional one is narrower than the average letter.
  const isOnGrid = (sample: { gap: number; pitch: number }): boolean =>
    Math.abs(sample.pitch - pitch) < 0.05 * pitch && sample.gap > pitch;
  return getMatchRatio(samples, isOnGrid) >= 0.55 ? pitch : null;
}

function measureCharacterWidth(rows: readonly RecognizedLine[]): number {
  return Math.max(1, getMedian(rows.map((row) => getWidth(row) / getLineText(row).length)));
}

/** Restores aligned runs of spaces, and removes those that a narrow "." or ":" suggested. */
function joinOnGrid(words: RecognizedWord[], pitch: number): string {
  return words.reduce((text, word, index) => {
    const previous = words[index - 1];
    if (!previous) return word.text;
    const spaceCount = Math.max(0, Math.floor((word.left - previous.right) / pitch + 0.1));
    return text + ' '.repeat(spaceCount) + word.text;
  }, '');
}

/** Returns a function that gives the text of one of `rows`, with its indentation. */
export function createCodeFormatter(
  rows: readonly RecognizedLine[],
): (row: RecognizedLine) => string {
  const pitch = measureMonospacePitch(rows);
  const spaceWidth = pitch ?? measureCharacterWidth(rows);
  const margin = Math.min(...rows.map((row) => row.left));
  return (row) => {
    const text = pitch ? joinOnGrid(row.words, pitch) : getLineText(row);
    const indentation = ' '.repeat(Math.round((row.left - margin) / spaceWidth));
    // Recognizers favour the typographic quotes of prose.
    return indentation + text.replace(/[“”]/g, '"').replace(/[‘’]/g, "'");
  };
}
