import fc from 'fast-check';
import { buildSection } from '../../data/recordFactories';
import { findSectionMatch, findSnippet } from './findMatch';
import { foldText, parseSearchTerms } from './foldText';

test.each([
  ['Crème Brûlée', 'brulee', 'Brûlée'],
  ['cafe\u0301 noir', 'CAFÉ', 'cafe\u0301'],
  ['Straße\nund Größe', 'grosse', 'Größe'],
  ['明日は東京へ行く', '東京', '東京'],
  ['ＡＰＩ key', 'api', 'ＡＰＩ'],
  ['İstanbul today', 'today', 'today'],
  ['It’s ready', "it's", 'It’s'],
  ['a.*b (x)', '.*b (', '.*b ('],
  ['one two, two one', 'two one', 'two one'],
  ['مُحَمَّد', 'محمد', 'مُحَمَّد'],
  ['がっこう', 'か', undefined],
])('in %j the query %j highlights %j', (text, query, expected) => {
  expect(findSnippet(text, parseSearchTerms(query))?.match).toBe(expected);
});

test('a distant match is shown with the words around it', () => {
  expect(
    findSnippet('First line\nFind why the total is wrong after a coupon.\nThanks', ['coupon']),
  ).toEqual({
    before: '…after a ',
    match: 'coupon',
    after: '. Thanks',
  });
});

test('a match near the start of its line keeps the whole line', () => {
  expect(findSnippet('Whiteboard: launch plan', ['plan'])?.before).toBe('Whiteboard: launch ');
});

test('the range of a match selects the query in the unfolded body', () => {
  const padding = fc.string({
    unit: fc.constantFrom('a', ' ', '\n', 'ß', 'e\u0301', 'İ', '…', '👍', 'ﬁ', '日'),
  });
  fc.assert(
    fc.property(padding, padding, (before, after) => {
      const body = `${before}Ñúz${after}`;
      const section = buildSection({ id: 'section', noteId: 'note', position: 1, body }, 0);
      expect(findSectionMatch([section], [foldText('NUZ')])).toMatchObject({
        start: before.length,
        end: before.length + 3,
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
