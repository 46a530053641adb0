import fc from 'fast-check';
import { applyTextEdit, diffText, mapRange } from './textEdit';

const text = fc.string({
  unit: fc.constantFrom('a', 'b', '\n', '😀', '😁', '🈀', 'a'.repeat(2100)),
});

test('diffText reproduces any change and never splits a surrogate pair', () => {
  fc.assert(
    fc.property(text, text, text, text, fc.boolean(), (head, removed, inserted, tail, hasCaret) => {
      const [before, after] = [head + removed + tail, head + inserted + tail];
      const edit = diffText(before, after, hasCaret ? (head + inserted).length : undefined);
      expect(applyTextEdit(before, edit)).toBe(after);
      expect(edit.inserted.length).toBeLessThanOrEqual(inserted.length);
      expect([edit.removed.isWellFormed(), edit.inserted.isWellFormed()]).toEqual([true, true]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('diffText locates an edit in repeated text by the caret', () => {
  expect(diffText('a\n\nb', 'a\n\n\nb', 2)).toEqual({ start: 1, removed: '', inserted: '\n' });
});

const MIDDLE = 'the quick brown fox []jumps over the lazy dog';

test.each([
  ['an insertion above', 'one []two', 'zero one []two'],
  ['an insertion below', 'one[] two', 'one[] two three'],
  ['an insertion at the cursor', 'one[]', 'one[] two'],
  ['changes on both sides', `A ${MIDDLE} B`, `Longer ${MIDDLE} end`],
  ['an intact selection', 'one [two]', 'zero one [two]'],
  ['a changed selection, which collapses', '[one two] three', 'one and two[] three'],
  ['a removal of everything', 'one [two] three', '[]'],
])('mapRange follows %s', (_name, before, after) => {
  const parseRange = (marked: string) => ({
    start: marked.indexOf('['),
    end: marked.indexOf(']') - 1,
  });
  const stripMarks = (marked: string) => marked.replace(/[[\]]/g, '');
  expect(mapRange(parseRange(before), stripMarks(before), stripMarks(after))).toEqual(
    parseRange(after),
  );
});
