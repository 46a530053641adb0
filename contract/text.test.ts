import fc from 'fast-check';
import { countCharacters, truncateText } from './text';

const FAMILY = '👩‍👩‍👧';

test.each([
  ['', 0],
  ['a\nb', 3],
  ['日本', 2],
  [FAMILY, 5],
  ['\uD83D', 1],
])('countCharacters(%j) is %d', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test('truncateText cuts inside a grapheme only when it alone exceeds maxLength', () => {
  expect(truncateText(`ab${FAMILY}`, 6)).toBe('ab');
  expect(truncateText(`ab${FAMILY}c`, 7)).toBe(`ab${FAMILY}`);
  expect(truncateText(FAMILY, 1)).toBe('👩');
});

test('truncateText agrees with Intl.Segmenter', () => {
  const grapheme = fc.constantFrom('a', ' ', '日', 'e\u0301', FAMILY, '👍🏽', '🇬🇧', '🇯🇵', '❤️', '1️⃣');
  fc.assert(
    fc.property(
      fc.string({ unit: grapheme, maxLength: 20 }),
      fc.integer({ min: 5, max: 30 }),
      (text, maxLength) => {
        let expected = '';
        for (const { segment } of new Intl.Segmenter().segment(text)) {
          if ([...(expected + segment)].length > maxLength) break;
          expected += segment;
        }
        expect(truncateText(text, maxLength)).toBe(expected);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
