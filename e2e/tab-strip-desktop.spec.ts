import { getButton, getField, getNoteRow, getTab, getToast, openNewNote } from './support/app';
import { DESKTOP, expect, test } from './support/fixtures';
import { waitForLongPress } from './support/touch';
import {
  buildNumberedTabs,
  chooseMenuAction,
  expectActiveTab,
  expectRowTitles,
  expectTabNames,
  openWorkspace,
  runMenuActions,
  startMouseDrag,
} from './support/workspace';

test.use(DESKTOP);

test('selecting or hovering changes no width, and the underline follows', async ({ page }) => {
  await openWorkspace(page, { Website: 6, Thesis: 12 });
  await expect(getTab(page, 'Thesis')).toHaveText('Thesis12');
  const box = (await getTab(page, 'Thesis').boundingBox())!;
  await getTab(page, 'Thesis').click();
  expect(await getTab(page, 'Thesis').boundingBox()).toEqual(box);
  await expect
    .poll(async () =>
      Math.abs((await page.getByTestId('tab-underline').boundingBox())!.x - box.x - 12),
    )
    .toBeLessThan(1);
});

test('the menu opens by right-click, the hover button and the menu key, and traps focus', async ({
  page,
}) => {
  await openWorkspace(page, { Website: 1 });
  const menu = page.getByRole('dialog', { name: 'Website' });
  await getTab(page, 'Website').hover();
  for (const openMenu of [
    () => page.getByTestId('hover-menu').click(),
    () => getTab(page, 'Website').click({ button: 'right' }),
    () => getTab(page, 'Website').press('ContextMenu'),
  ]) {
    await openMenu();
    await expect(menu).toBeFocused();
    await page.keyboard.press('Shift+Tab');
    await expect(getButton(menu, 'Cancel')).toBeFocused();
    await page.keyboard.press('Tab');
    await expect(menu.getByRole('radio', { name: 'Blue' })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(menu).toBeHidden();
  }
  await expect(getTab(page, 'Website')).toBeFocused();
});

test('holding the mouse button on a tab or a row opens its menu', async ({ page }) => {
  await openWorkspace(page, { Website: 1 });
  for (const [target, name] of [
    [getTab(page, 'Website'), 'Website'],
    [getNoteRow(page, 'Website 1'), 'Website 1'],
  ] as const) {
    await target.hover();
    await page.mouse.down();
    await waitForLongPress(page);
    await page.mouse.up();
    await expect(page.getByRole('dialog', { name, exact: true })).toBeVisible();
    await page.keyboard.press('Escape');
  }
});

test('a double-click or F2 renames in place', async ({ page }) => {
  await openWorkspace(page, { Website: 1, Thesis: 1 });
  await getTab(page, 'Thesis').dblclick();
  await page.keyboard.type('Essay\n');
  await expect(getTab(page, 'Essay')).toBeFocused();
  await page.keyboard.press('F2');
  await page.keyboard.press('End');
  await page.keyboard.type(' two\n');
  await expectTabNames(page, ['Website', 'Essay two']);
});

test('a mouse drags a tab at once, and Escape cancels the drag', async ({ page }) => {
  await openWorkspace(page, { Alpha: 1, Bravo: 1, Delta: 1 });
  await startMouseDrag(getTab(page, 'Bravo'), getTab(page, 'Alpha'));
  await page.keyboard.press('Escape');
  await page.mouse.up();
  await expectTabNames(page, ['Alpha', 'Bravo', 'Delta']);
  await startMouseDrag(getTab(page, 'Delta'), getTab(page, 'Alpha'));
  await waitForLongPress(page);
  await page.mouse.up();
  await expectTabNames(page, ['Delta', 'Alpha', 'Bravo']);
  await expectActiveTab(page, 'Alpha');
});

test('the wheel scrolls the strip, and arrow keys, Home and End move through it', async ({
  page,
}) => {
  await openWorkspace(page, buildNumberedTabs(30));
  await getTab(page, 'Tab 3').hover();
  await page.mouse.wheel(0, 600);
  await expect(getTab(page, 'Tab 1')).not.toBeInViewport();
  await getTab(page, 'Tab 1').focus();
  for (const [key, name] of [
    ['ArrowRight', 'Tab 2'],
    ['End', 'Tab 30'],
    ['ArrowRight', 'Tab 1'],
    ['ArrowLeft', 'Tab 30'],
    ['Home', 'Tab 1'],
  ] as const) {
    await page.keyboard.press(key);
    await expectActiveTab(page, name);
    await expect(getTab(page, name)).toBeFocused();
  }
});

test('shortcuts work while a text field has focus and type nothing', async ({ page }) => {
  await openWorkspace(page, { Alpha: 0, Bravo: 1, Delta: 1 });
  const pressShortcut = (key: string) => page.keyboard.press(`Alt+Shift+${key}`);
  await pressShortcut('D');
  await expect(getField(page, 'Section text')).toBeFocused();
  await page.keyboard.type('Why?');
  for (const [key, name] of [
    ['3', 'Delta'],
    ['J', 'Bravo'],
    ['L', 'Delta'],
    ['L', 'Alpha'],
  ] as const) {
    await pressShortcut(key);
    await expectActiveTab(page, name);
  }
  await expect(getField(page, 'Section text')).toHaveValue('Why?');
  await pressShortcut('S');
  await expect(page.getByRole('searchbox', { name: 'Search Alpha' })).toBeFocused();
  await pressShortcut('K');
  await expect(page.getByRole('searchbox', { name: 'Find a tab' })).toBeFocused();
  await page.keyboard.type('brav\n');
  await expectActiveTab(page, 'Bravo');
  await pressShortcut('O');
  await page.keyboard.type('Echo\n');
  await page.keyboard.press('Delete');
  await chooseMenuAction(page, 'Delete');
  await expect(getTab(page, 'Delta')).toBeFocused();
  await pressShortcut('U');
  await expectActiveTab(page, 'Echo');
  await page.keyboard.press('?');
  await expect(page.getByText('Go to tab 1–9')).toBeVisible();
});

test('typing continues in the open note of the tab that a shortcut activates', async ({ page }) => {
  await openWorkspace(page, { Alpha: 0, Bravo: 0 });
  for (const digit of ['1', '2']) {
    await page.keyboard.press(`Alt+Shift+${digit}`);
    await openNewNote(page);
    await page.keyboard.type(digit);
  }
  await page.keyboard.press('Alt+Shift+1');
  await page.keyboard.type(' more');
  await expect(getField(page, 'Section text')).toHaveValue('1 more');
});

test('a row is dragged onto a tab, with Undo', async ({ page }) => {
  await openWorkspace(page, { Alpha: 2, Bravo: 1 });
  await startMouseDrag(getNoteRow(page, 'Alpha 2'), getTab(page, 'Bravo'));
  await page.mouse.up();
  await expectRowTitles(page, ['Alpha 1']);
  await getTab(page, 'Bravo').click();
  await expectRowTitles(page, ['Alpha 2', 'Bravo 1']);
  await getButton(getToast(page), 'Undo').click();
  await getTab(page, 'Alpha').click();
  await expectRowTitles(page, ['Alpha 1', 'Alpha 2']);
});

test('each tab keeps its scroll offset, search, open note and cursor, also across a restart', async ({
  page,
}) => {
  await openWorkspace(page, { Alpha: 200, Bravo: 12 });
  await getNoteRow(page, 'Alpha 1').hover();
  await page.mouse.wheel(0, 8600);
  await getNoteRow(page, 'Alpha 103').click();
  await getField(page, 'Section text').click();
  await page.keyboard.press('Home');
  await page.keyboard.type('Unsaved ');
  await getTab(page, 'Bravo').click();
  await expect(getField(page, 'Section text')).toBeHidden();
  await page.getByRole('searchbox').fill('11');

  for (const isRestarted of [false, true]) {
    if (isRestarted) await page.reload();
    await expectActiveTab(page, 'Bravo');
    await expectRowTitles(page, ['Bravo 11']);
    await getTab(page, 'Alpha').click();
    await expect(page.getByRole('searchbox')).toHaveValue('');
    await expect(getNoteRow(page, 'Alpha 103')).toBeInViewport();
    await expect(getField(page, 'Section text')).toHaveValue('Unsaved Text of Alpha 103');
    await expect(getField(page, 'Section text')).toHaveJSProperty('selectionStart', 8);
    await getTab(page, 'Bravo').click();
  }
});

test('tabs and notes have URLs, the title names the project, and Back closes a panel', async ({
  page,
}) => {
  await openWorkspace(page, { Alpha: 1, Bravo: 2 });
  await getTab(page, 'Bravo').click();
  await getNoteRow(page, 'Bravo 2').click();
  await expect(page).toHaveURL(/\?tab=.+&note=.+/);
  await expect(page).toHaveTitle('Bravo – Softreturn');
  const noteUrl = page.url();
  await getNoteRow(page, 'Bravo 1').click();
  await getTab(page, 'Alpha').click();
  await getButton(page, 'All tabs').click();
  await expect(page).toHaveURL(/\/tabs$/);
  await getButton(page, 'New tab').click();
  await page.keyboard.type('Delta\n');
  await getButton(page, 'Options for Delta').click();
  await page.goBack();
  await expectActiveTab(page, 'Delta');

  await page.goto(noteUrl);
  await expectActiveTab(page, 'Bravo');
  await expect(getField(page, 'Title')).toHaveValue('Bravo 2');
});

test('the active tab returns into view after a distant tab is deleted', async ({ page }) => {
  await openWorkspace(page, buildNumberedTabs(30));
  await runMenuActions(getTab(page, 'Tab 30'), 'Delete', 'Delete');
  await expectActiveTab(page, 'Tab 1');
});
