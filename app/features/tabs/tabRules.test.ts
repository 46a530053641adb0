import { buildNewTabName, pickLeastUsedColor, validateTabName } from './tabRules';

test('a new tab takes the least used colour', () => {
  const pickColor = (colors: number[]) => pickLeastUsedColor(colors.map((color) => ({ color })));
  expect(pickColor([0, 1, 3])).toBe(2);
  expect(pickColor([0, 0, 1, 2, 3, 4, 5, 6, 7])).toBe(1);
});

test('a new tab skips a number that is in use', () => {
  expect(buildNewTabName([{ name: 'My prompts' }])).toBe('Project 2');
  expect(buildNewTabName([{ name: 'Project 2' }])).toBe('Project 3');
});

test('the name limit counts code points after trimming', () => {
  expect(validateTabName(` ${'👍'.repeat(40)} `)).toBeUndefined();
  expect(validateTabName('a'.repeat(41))).toBe(
    'A tab name can have 40 characters. This one has 41.',
  );
});
