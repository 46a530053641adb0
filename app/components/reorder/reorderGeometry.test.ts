import {
  findDropIndex,
  getAutoScrollSpeed,
  getDisplacement,
  getRevealOffset,
} from './reorderGeometry';

const EXTENTS = [
  { start: 0, size: 40 },
  { start: 40, size: 200 },
  { start: 240, size: 60 },
];

test.each([
  [1, 0, 1],
  [1, -19, 1],
  [1, -21, 0],
  [1, 31, 2],
  [0, 99, 0],
  [0, 101, 1],
  [0, 260, 2],
])('item %d translated by %d drops at index %d', (fromIndex, translation, expected) => {
  expect(findDropIndex(EXTENTS, fromIndex, translation)).toBe(expected);
});

test('displacements equal the layout after the move', () => {
  expect(EXTENTS.map((_, index) => getDisplacement(EXTENTS, index, 0, 2))).toEqual([260, -40, -40]);
  expect(EXTENTS.map((_, index) => getDisplacement(EXTENTS, index, 2, 1))).toEqual([0, 60, -200]);
});

test('auto-scroll runs only near the edges', () => {
  const speeds = [0, 200, 400].map((pointer) =>
    getAutoScrollSpeed(pointer, { start: 0, size: 400 }),
  );
  expect(speeds.map(Math.sign)).toEqual([-1, 0, 1]);
});

test('revealing scrolls no further than necessary', () => {
  const item = { start: 500, size: 100 };
  expect([0, 400, 900].map((offset) => getRevealOffset(item, offset, 300, 20))).toEqual([
    320, 400, 480,
  ]);
});
