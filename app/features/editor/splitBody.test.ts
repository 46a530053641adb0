import fc from 'fast-check';
import { buildPromptText } from '../prompt/promptText';
import { splitAtBlankLines, splitAtLineEnds, type BodySplit } from './splitBody';

const FAMILY = '👩‍👩‍👧';
const PARAMETERS = { seed: 1, numRuns: 500 };
const bodies = fc.string({
  unit: fc.constantFrom('a', 'word', ' ', '\t', '\n', '\n\n', '.\n\n', '\r\n', '日', '😀', FAMILY),
  maxLength: 30,
  size: 'max',
});
const maxLengths = fc.integer({ min: 6, max: 30 });

function buildText(parts: string[]) {
  return buildPromptText(parts.map((body) => ({ heading: '', body })));
}

function expectLosslessSplit({ parts, separator }: BodySplit, body: string, maxLength: number) {
  expect(parts.join(separator)).toBe(body);
  expect(parts.filter((part) => [...part].length > maxLength || !part.isWellFormed())).toEqual([]);
  expect(parts.join('|').split(FAMILY)).toHaveLength(body.split(FAMILY).length);
}

/** Tries every choice of blank lines. */
function canSplit(body: string, maxLength: number): boolean {
  return (
    [...body].length <= maxLength ||
    [...body.matchAll(/(?<=\S)\n\n/g)].some(
      ({ index }) =>
        [...body.slice(0, index)].length <= maxLength && canSplit(body.slice(index + 2), maxLength),
    )
  );
}

test('splitAtBlankLines keeps the prompt text, and fails only when no split does', () => {
  fc.assert(
    fc.property(bodies, maxLengths, (body, maxLength) => {
      const split = splitAtBlankLines(body, maxLength);
      expect(split !== null).toBe(canSplit(body, maxLength));
      if (!split) return;
      expectLosslessSplit(split, body, maxLength);
      expect(buildText(split.parts)).toBe(buildText([body]));
    }),
    PARAMETERS,
  );
});

test('splitAtLineEnds keeps every character of any body', () => {
  fc.assert(
    fc.property(bodies, maxLengths, (body, maxLength) =>
      expectLosslessSplit(splitAtLineEnds(body, maxLength), body, maxLength),
    ),
    PARAMETERS,
  );
});

test('splitAtLineEnds prefers a line end, then a space', () => {
  expect(splitAtLineEnds('ab\ncd ef ghijklmnop', 7).parts).toEqual([
    'ab\n',
    'cd ef ',
    'ghijklm',
    'nop',
  ]);
});
