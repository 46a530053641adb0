import fc from 'fast-check';
import type { RecognizedLine } from '../../../platform/recognition/types';
import { arrangeText } from './arrangeText';

const ROW_HEIGHT = 20;
const ROW_SPACING = 28;

function measureText(text: string, isMonospace: boolean) {
  const getCharacterWidth = (character: string) => {
    if (character > '\u2FFF') return ROW_HEIGHT;
    if (isMonospace) return 12;
    return /[ ilt.,:]/.test(character) ? 5 : /[mwA-Z]/.test(character) ? 14 : 10;
  };
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0);
}

/** Lays out `rows` as a recognizer would report them. An empty row leaves its space. */
function buildLines(rows: string[], { x = 0, y = 0, isMonospace = false } = {}): RecognizedLine[] {
  return rows.flatMap((row, rowIndex) => {
    const words = [...row.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      left: x + measureText(row.slice(0, index), isMonospace) + 1,
      right: x + measureText(row.slice(0, index) + text, isMonospace) - 1,
    }));
    if (words.length === 0) return [];
    const top = y + rowIndex * ROW_SPACING;
    return { words, left: words[0].left, right: words.at(-1).right, top, bottom: top + ROW_HEIGHT };
  });
}

const FERRY = [
  'The ferry leaves the harbour twice',
  'a day in winter and five times a day',
  'in summer.',
];
const ISLAND = [
  'On the island, a single road runs',
  'from the pier to the lighthouse and',
  'back again.',
];

test('returns no text for no lines', () => {
  expect(arrangeText([])).toBe('');
});

test('unwraps prose and keeps paragraph breaks', () => {
  expect(arrangeText(buildLines(['Travel', '', ...FERRY, '', ...ISLAND]))).toBe(
    `Travel\n\n${FERRY.join(' ')}\n\n${ISLAND.join(' ')}`,
  );
});

test('ends a paragraph where the next word would have fitted', () => {
  expect(arrangeText(buildLines([...FERRY, ...ISLAND]))).toBe(
    `${FERRY.join(' ')}\n${ISLAND.join(' ')}`,
  );
});

test('reads a headline, then each column, then the footer', () => {
  const lines = [
    ...buildLines(['Getting to the island and back'], { x: 200 }),
    ...buildLines(FERRY, { y: 60 }),
    ...buildLines(ISLAND, { x: 360, y: 60 }),
    ...buildLines(['Page 2'], { y: 220 }),
  ];
  expect(arrangeText(lines).split('\n\n')).toEqual([
    'Getting to the island and back',
    FERRY.join(' '),
    ISLAND.join(' '),
    'Page 2',
  ]);
});

test('splits lines that the recognizer ran across a gutter', () => {
  const rightLines = buildLines(ISLAND, { x: 360 });
  const lines = buildLines(FERRY).map((line, index) => ({
    ...line,
    right: rightLines[index].right,
    words: [...line.words, ...rightLines[index].words],
  }));
  expect(arrangeText(lines)).toBe(`${FERRY.join(' ')}\n\n${ISLAND.join(' ')}`);
});

test('continues a sentence in the next column', () => {
  const continuation = ['in summer, when the school holidays', 'bring many more passengers.'];
  const lines = [...buildLines(FERRY.slice(0, 2)), ...buildLines(continuation, { x: 360 })];
  expect(arrangeText(lines)).toBe([...FERRY.slice(0, 2), ...continuation].join(' '));
});

test('reads a table by row', () => {
  const lines = [
    ...buildLines(['Flat white', 'Croissant', 'Total']),
    ...buildLines(['3.40', '2.95', '6.35'], { x: 300 }),
  ];
  expect(arrangeText(lines)).toBe('Flat white\t3.40\nCroissant\t2.95\nTotal\t6.35');
});

test('reads the bubbles of a chat in order, not as columns', () => {
  const messages = ['Coming?', 'Yes', 'When?', 'At eight'];
  const lines = messages.flatMap((message, index) =>
    buildLines([message], { x: (index % 2) * 400, y: index * 70 }),
  );
  expect(arrangeText(lines)).toBe(messages.join('\n'));
});

test.each([
  ['short entries', ['Milk', 'Bread and salted butter', 'Eggs']],
  ['lowercase entries', ['buy milk and eggs for the cake', 'call the dentist about friday']],
  [
    'one sentence per line',
    ['Answer in plain English.', 'Never apologise to me.', 'Keep the answer short.'],
  ],
  ['verse', ['Tyger Tyger, burning bright,', 'In the forests of the night.']],
  ['a nested list', ['1. Prepare the room', '  • Move the chairs', '2. Open the doors']],
  ['code in a proportional font', ['const total = sum(items);', 'print(total);']],
  ['Japanese sentences', ['明日の会議は十時から始まります。', '資料は今夜のうちに印刷します。']],
])('keeps the line breaks of %s', (_name, rows) => {
  const indentedRows = rows.map((row) => row.replace(/^ +/, '$&$&$&'));
  expect(arrangeText(buildLines(indentedRows))).toBe(rows.join('\n'));
});

test('unwraps a list item without joining it to the next', () => {
  const rows = [
    '- Fix the checkout, write the help pages',
    '  and invite ten testers from the forum',
    '- Open the shop.',
  ];
  expect(arrangeText(buildLines(rows))).toBe(`${rows[0]} ${rows[1].trim()}\n${rows[2]}`);
});

test('keeps the indentation and blank lines of code, with straight quotes', () => {
  const rows = [
    'def greet(name):',
    '    # Prints a greeting for the person and',
    '    # returns nothing at all to the caller.',
    '    if name:',
    '        print(“Hello”,   name)',
    '',
    '    return None',
  ];
  expect(arrangeText(buildLines(rows, { x: 50, isMonospace: true }))).toBe(
    rows.join('\n').replace(/[“”]/g, '"'),
  );
});

test('unwraps typewritten prose', () => {
  expect(arrangeText(buildLines(FERRY, { isMonospace: true }))).toBe(FERRY.join(' '));
});

test('joins Japanese words and wrapped rows without spaces', () => {
  const rows = ['今日 は 朝 から 雨 が 降って いた ので 、 家 で', '本 を 読み ました 。'];
  expect(arrangeText(buildLines(rows))).toBe(
    '今日は朝から雨が降っていたので、家で本を読みました。',
  );
});

test('removes the hyphen of justified text and keeps that of ragged text', () => {
  const rows = [
    'The committee has approved the inter-',
    'national plan, and the work on it',
    'starts soon.',
  ];
  const justifiedLines = buildLines(rows).map((line, index) =>
    index < 2 ? { ...line, right: 330 } : line,
  );
  expect(arrangeText(justifiedLines)).toContain(' international ');
  expect(arrangeText(buildLines(['The committee approved a well-', 'known plan.']))).toContain(
    ' well-known ',
  );
});

test('keeps every word of any layout, whatever the order of the lines', () => {
  const positions = fc.uniqueArray(fc.tuple(fc.nat(8), fc.nat(40)), {
    selector: String,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(positions, (cells) => {
      const lines = cells.flatMap(([column, row], index) =>
        buildLines([`word${index}`], { x: column * 110, y: row * 13 }),
      );
      const text = arrangeText(lines);
      expect(arrangeText([...lines].reverse())).toBe(text);
      expect((text.match(/\S+/g) ?? []).sort()).toEqual(
        lines.map((line) => line.words[0].text).sort(),
      );
    }),
    { seed: 1 },
  );
});
