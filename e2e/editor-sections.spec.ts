import {
  expectNoAxeViolations,
  getButton,
  getField,
  getNoteRow,
  getToast,
  readClipboard,
} from './support/app';
import {
  chooseSectionAction,
  expectBodies,
  getBodies,
  openEditor,
  readValues,
  selectRange,
} from './support/editor';
import { DESKTOP, expect, test } from './support/fixtures';
import { getCenter, startTouch } from './support/touch';

test('Add section and the section menu edit the note, and Undo reverts each step', async ({
  page,
}) => {
  await openEditor(page, [{ sections: [{ heading: 'Goal', body: 'one\n\ntwo' }, 'last'] }]);
  await selectRange(getBodies(page).first(), 5);
  await chooseSectionAction(page, 0, 'Split at cursor');
  await expect(getBodies(page).nth(1)).toBeFocused();
  await getButton(page, 'Add section').tap();
  await page.keyboard.insertText('new');
  await expectBodies(page, ['one', 'two', 'new', 'last']);

  await chooseSectionAction(page, 0, 'Copy section');
  await expect(getToast(page)).toContainText('Section copied (8 characters)');
  expect(await readClipboard(page)).toBe('Goal\none');
  await chooseSectionAction(page, 0, 'Move down');
  await chooseSectionAction(page, 3, 'Move up');
  await chooseSectionAction(page, 0, 'Delete');
  await expectBodies(page, ['one', 'last', 'new']);
  await getButton(getToast(page), 'Undo').tap();
  await expectBodies(page, ['two', 'one', 'last', 'new']);

  for (let step = 0; step < 7; step += 1) await getButton(page, 'Undo').tap();
  await expectBodies(page, ['one\n\ntwo', 'last']);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a body with CRLF line ends splits where the cursor is', async ({ page }) => {
  await openEditor(page, [{ sections: ['a\r\nb\r\ncd'] }]);
  await selectRange(getBodies(page), 5);
  await chooseSectionAction(page, 0, 'Split at cursor');
  await expectBodies(page, ['a\nb\nc', 'd']);
});

test('the drawer marks the current section, scrolls to another and reorders by drag', async ({
  page,
}) => {
  const sections = Array.from({ length: 30 }, (_, index) => `Part ${index + 1}\ntext`);
  await openEditor(page, [{ sections: [{ heading: 'Goal', body: 'first' }, ...sections] }]);
  const drawer = page.getByRole('dialog', { name: 'Sections' });
  await getButton(page, 'Sections').tap();
  await expect(drawer.locator('[aria-current=true]')).toHaveText('Goal10 characters');
  await expect(drawer).toBeInViewport({ ratio: 1 });
  await expectNoAxeViolations(page);

  const grips = drawer.getByTestId('reorder-grip');
  const target = await getCenter(grips.nth(2));
  const touch = await startTouch(page, await getCenter(grips.first()));
  await touch.moveTo(target);
  // A release in motion starts a fling, which the next tap would only stop.
  await touch.holdStill();
  await touch.endTouch();
  await getButton(drawer, /^Part 20,/).tap();
  await expectBodies(page, [sections[0], sections[1], 'first', ...sections.slice(2)]);
  await expect(getBodies(page).nth(20)).toBeInViewport();
  await expect(getField(page, 'Section heading').nth(19)).not.toBeInViewport();

  await getButton(page, 'Sections').tap();
  await expect(drawer.locator('[aria-current=true]')).toContainText('Part 20');
  await expect(drawer.locator('[aria-current=true]')).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Sections')).toBeFocused();
});

test('a conflict copy offers three choices, and each can be undone', async ({ page }) => {
  await openEditor(page, [{ sections: ['mine', { heading: 'Conflict copy', body: 'theirs' }] }]);
  await getButton(page, 'Copy').tap();
  await expect(getToast(page)).toContainText('Includes a conflict copy');
  await expectNoAxeViolations(page);
  const expectedBodies = {
    'Use this version': ['theirs'],
    'Keep both': ['mine', 'theirs'],
    Discard: ['mine'],
  };
  for (const [choice, expected] of Object.entries(expectedBodies)) {
    await getButton(page, choice).tap();
    await expectBodies(page, expected);
    await expect(getButton(page, 'Keep both')).toHaveCount(0);
    expect((await readValues(getField(page, 'Section heading'))).join('')).toBe('');
    await getButton(page.getByRole('main'), 'Undo').tap();
    await expectBodies(page, ['mine', 'theirs']);
  }
});

test.describe('desktop', () => {
  test.use(DESKTOP);

  test('regression 2: undo never brings text from another note', async ({ page }) => {
    await openEditor(page, [
      { title: 'A', sections: [''] },
      { title: 'B', sections: ['text of B'] },
    ]);
    await getBodies(page).fill('text of A');
    await getNoteRow(page, 'B').click();
    await expectBodies(page, ['text of B']);
    await expect(getButton(page, 'Undo')).toBeDisabled();
    for (let step = 0; step < 3; step += 1) await getBodies(page).press('Control+Z');
    await expectBodies(page, ['text of B']);

    await getNoteRow(page, 'A').click();
    await expectBodies(page, ['text of A']);
    await page.keyboard.press('Meta+z');
    await expectBodies(page, ['']);
    await page.keyboard.press('Control+Shift+z');
    await expectBodies(page, ['text of A']);
  });

  test('the keyboard adds, reorders and copies sections', async ({ page }) => {
    await openEditor(page, [{ sections: ['one'] }]);
    await page.keyboard.press('Alt+Shift+H');
    await page.keyboard.type('two');
    // Undo in another field must leave the note alone.
    await page.getByPlaceholder('Search Website').press('Control+z');
    await getButton(page, 'Sections').press('Enter');
    await getButton(page, 'one, 3 characters').press('Alt+ArrowDown');
    await page.keyboard.press('Enter');
    await expect(getBodies(page).last()).toBeFocused();
    await page.keyboard.press('Alt+Shift+Y');
    await expect.poll(() => readClipboard(page)).toBe('two\n\none');
  });
});
