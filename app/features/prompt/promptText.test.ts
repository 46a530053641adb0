import fc from 'fast-check';
import { buildPromptText, countPromptCharacters } from './promptText';

test.each([
  [
    'puts a heading on its own line',
    [
      ['Goal', 'Fix bug'],
      ['', 'Be brief'],
    ],
    'Goal\nFix bug\n\nBe brief',
  ],
  [
    'trims the end of each section',
    [
      ['', 'a \n\n'],
      ['', 'b\t'],
    ],
    'a\n\nb',
  ],
  ['keeps indentation and inner lines', [['', '\n  a  \n\n\n\tb']], '\n  a  \n\n\n\tb'],
  [
    'skips sections of whitespace',
    [
      ['', 'a'],
      [' ', '\n\u3000'],
      ['', 'b'],
    ],
    'a\n\nb',
  ],
  [
    'gives the line of a heading without a body',
    [
      ['Goal', ' \n'],
      ['', 'b'],
    ],
    'Goal\n\nb',
  ],
  ['skips a heading of whitespace', [['  ', 'a']], 'a'],
  [
    'is empty without text',
    [
      ['', ''],
      ['', ' '],
    ],
    '',
  ],
])('buildPromptText %s', (_name, sections, expected) => {
  expect(buildPromptText(sections.map(([heading, body]) => ({ heading, body })))).toBe(expected);
});

test('countPromptCharacters counts the code points of buildPromptText', () => {
  const text = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '😀', 'e\u0301'), maxLength: 6 });
  fc.assert(
    fc.property(fc.array(fc.record({ heading: text, body: text })), (sections) => {
      expect(countPromptCharacters(sections)).toBe([...buildPromptText(sections)].length);
    }),
    { seed: 1 },
  );
});
