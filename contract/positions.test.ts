import fc from 'fast-check';
import { allocatePositions, compareByPosition, type Positioned } from './positions';

function insertRecords(records: Positioned[], index: number, count: number) {
  const { positions, renumbered } = allocatePositions(records, index, count);
  const result = records.map((record) => renumbered.find(({ id }) => id === record.id) ?? record);
  result.splice(
    index,
    0,
    ...positions.map((position, offset) => ({ id: `${records.length + offset}`, position })),
  );
  return { result, renumberedCount: renumbered.length };
}

test('positions stay strictly ascending integers under any insertions', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(3), fc.integer({ min: 1, max: 40 })), { minLength: 20 }),
      (insertions) => {
        let records: Positioned[] = [];
        for (const [index, count] of insertions) {
          records = insertRecords(records, Math.min(index, records.length), count).result;
        }
        const positions = records.map(({ position }) => position);
        expect([...records].sort(compareByPosition)).toEqual(records);
        expect(new Set(positions.filter(Number.isSafeInteger)).size).toBe(records.length);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('siblings are renumbered only once no gap is left', () => {
  let records = insertRecords([], 0, 2).result;
  const counts = Array.from({ length: 21 }, () => {
    const { result, renumberedCount } = insertRecords(records, 1, 1);
    records = result;
    return renumberedCount;
  });
  expect(counts).toEqual([...Array(20).fill(0), 21]);
});
