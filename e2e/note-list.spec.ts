import {
  getButton,
  getField,
  getNoteRow,
  getTab,
  getToast,
  openApp,
  openNewNote,
  readClipboard,
} from './support/app';
import { expectBodies } from './support/editor';
import { expect, test } from './support/fixtures';
import { longPress } from './support/touch';
import {
  chooseMenuAction,
  expectActiveTab,
  expectRowTitles,
  openWorkspace,
  runMenuActions,
} from './support/workspace';

test('a new note goes on top under its first line, and an unmodified one is not stored', async ({
  page,
}) => {
  await openWorkspace(page, { A: 1 });
  for (const text of ['', 'First line\nSecond line']) {
    await openNewNote(page);
    await page.keyboard.type(text);
    await getButton(page, 'Back').tap();
  }
  await expect(getNoteRow(page, 'First line')).toHaveText('First lineSecond lineJust now');
  await page.goto('/');
  await expectRowTitles(page, ['First line', 'A 1']);
});

test('Copy on a row copies without opening the note', async ({ page }) => {
  await openWorkspace(page, { A: 2 });
  await getButton(page, 'Copy').last().tap();
  await expect(getToast(page)).toContainText('Prompt copied (11 characters)');
  expect(await readClipboard(page)).toBe('Text of A 2');
  await expectActiveTab(page, 'A');
});

test('the note menu moves, duplicates and deletes, each with Undo', async ({ page }) => {
  await openWorkspace(page, { A: 3, B: 0 });
  for (const [actions, expected] of [
    [['Move to top'], ['A 2', 'A 1', 'A 3']],
    [['Duplicate'], ['A 2', 'A 1', 'A 2', 'A 3']],
    [
      ['Move to tab', 'B'],
      ['A 1', 'A 3'],
    ],
    [['Delete'], ['A 1', 'A 3']],
  ]) {
    await longPress(getNoteRow(page, 'A 2'));
    for (const action of actions!) await chooseMenuAction(page, action);
    await expectRowTitles(page, expected!);
    await getButton(getToast(page), 'Undo').tap();
    await expectRowTitles(page, ['A 1', 'A 2', 'A 3']);
  }
});

test('multi-select moves and deletes, and ends when the tab changes', async ({ page }) => {
  await openWorkspace(page, { A: 3, B: 1 });
  await runMenuActions(getNoteRow(page, 'A 3'), 'Select');
  await page.getByRole('checkbox', { name: /^A 1/ }).tap();
  await expect(page.getByText('2 selected')).toBeVisible();
  await getButton(page, 'Move to tab').tap();
  await chooseMenuAction(page, 'B');
  await runMenuActions(getNoteRow(page, 'A 2'), 'Select');
  await getTab(page, 'B').tap();
  await expectRowTitles(page, ['A 1', 'A 3', 'B 1']);
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await runMenuActions(getNoteRow(page, 'B 1'), 'Select');
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Delete').tap();
  await expect(getToast(page)).toContainText('3 notes deleted');
  await getTab(page, 'A').tap();
  await expectRowTitles(page, ['A 2']);
});

test('a template starts new notes of its tab until it leaves the tab', async ({ page }) => {
  async function expectNewNote(tabName: string, expected: string[]) {
    await getTab(page, tabName).tap();
    await openNewNote(page);
    await expectBodies(page, expected);
    await getButton(page, 'Back').tap();
  }
  await openWorkspace(page, { A: 1, B: 0 });
  await runMenuActions(getNoteRow(page, 'A 1'), 'Use as template');
  await expect(getNoteRow(page, 'A 1')).toContainText('Template');
  await expectNewNote('B', ['']);
  await expectNewNote('A', ['Text of A 1']);
  await expectRowTitles(page, ['A 1']);
  await runMenuActions(getNoteRow(page, 'A 1'), 'Move to tab', 'B');
  await expectNewNote('A', ['']);
  await expectNewNote('B', ['']);
});

test('search stays in its tab until asked, and opens a result at its section', async ({ page }) => {
  const filler = Array.from({ length: 30 }, (_, index) => `Filler ${index}\n\nMore`);
  await openApp(page, {
    tabs: [
      {
        name: 'A',
        notes: [
          { title: 'Crème', sections: [''] },
          { title: 'Heading', sections: [{ heading: 'Increment', body: '' }] },
          { title: 'Other', sections: ['Nothing'] },
        ],
      },
      { name: 'B', notes: [{ title: 'Long', sections: [...filler, 'Add the CRÈME last'] }] },
    ],
  });
  await getButton(page, 'Search').tap();
  await page.keyboard.type('creme');
  await expectRowTitles(page, ['Crème', 'Heading']);
  await getButton(page, 'Search all tabs').tap();
  await expect(page.getByTestId('search-match')).toHaveText(['Crème', 'creme', 'CRÈME']);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['A', 'B']);
  await getNoteRow(page, 'Long').tap();
  await expect(getField(page, 'Section text').last()).toHaveValue('Add the CRÈME last');
  await expect(getField(page, 'Section text').last()).toBeInViewport();
});
