import { getButton, getField, getNoteRow, getTab, getToast, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { getCenter, longPress, startTouch } from './support/touch';
import {
  buildNumberedTabs,
  chooseMenuAction,
  expectActiveTab,
  expectRowTitles,
  expectTabNames,
  openWorkspace,
  readTabNames,
} from './support/workspace';

test('the first launch shows the default tab and the empty state', async ({ page }) => {
  await openApp(page);
  await expectTabNames(page, ['My prompts']);
  await expect(page.getByRole('tablist', { name: 'Projects' })).toBeVisible();
  await expect(page.getByText('Start your first note')).toBeVisible();
});

test('no frame of a tab switch is blank or shows another project', async ({ page }) => {
  await openWorkspace(page, { A: 20, B: 20, C: 20, D: 20 });
  await expect(page.getByText('B 1', { exact: true })).toBeAttached();
  const frames = await page.evaluateHandle(() => {
    const samples = new Set<string>();
    (function sampleFrame() {
      const tab = document.querySelector('[role=tab][aria-selected=true]');
      const row = document.elementFromPoint(100, 150)?.closest('[data-testid=note-row]');
      samples.add(`${tab?.ariaLabel} shows ${row?.ariaLabel?.split(',')[0]}`);
      requestAnimationFrame(sampleFrame);
    })();
    return samples;
  });
  for (const name of ['D', 'B', 'A', 'C']) {
    await getTab(page, name).tap();
    await expectActiveTab(page, name);
  }
  expect(await frames.evaluate((samples) => [...samples].sort())).toEqual([
    'A shows A 1',
    'B shows B 1',
    'C shows C 1',
    'D shows D 1',
  ]);
});

test('the page follows a swipe, which switches the tab unless it is taken back', async ({
  page,
}) => {
  await openWorkspace(page, { A: 3, B: 3, C: 3 });
  const touch = await startTouch(page, { x: 330, y: 200 });
  await touch.moveTo({ x: 200, y: 200 });
  await expect.poll(async () => (await getNoteRow(page, 'A 1').boundingBox())?.x).toBeLessThan(-90);
  await expect(page.getByText('B 1', { exact: true })).toBeInViewport();
  await touch.moveTo({ x: 330, y: 200 });
  await expectActiveTab(page, 'A');
  await touch.moveTo({ x: 40, y: 200 });
  await touch.endTouch();
  await expectActiveTab(page, 'B');
  await expectRowTitles(page, ['B 1', 'B 2', 'B 3']);
});

test('neither focus nor arrow keys bring the page of another tab into view', async ({ page }) => {
  await openWorkspace(page, buildNumberedTabs(5));
  await page.keyboard.press('Alt+Shift+S');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.press('Alt+Shift+4');
  await page.keyboard.type('x');
  await getNoteRow(page, 'Tab 4 1').press('ArrowLeft');
  await expectActiveTab(page, 'Tab 4');
  await page.keyboard.press('Alt+Shift+1');
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('rotating the phone keeps the active tab', async ({ page }) => {
  await openWorkspace(page, { A: 1, B: 1, C: 1 });
  await getTab(page, 'C').tap();
  await page.touchscreen.tap(200, 500);
  for (const [width, height] of [
    [844, 390],
    [390, 844],
    [1100, 800],
  ] as const) {
    await page.setViewportSize({ width, height });
    await expectActiveTab(page, 'C');
  }
});

test('"+" appends a tab and opens its name for editing', async ({ page }) => {
  await openWorkspace(page, { A: 1 });
  await getButton(page, 'New tab').tap();
  await expect(getField(page, 'Tab name')).toBeFocused();
  await page.keyboard.type('  Thesis \n');
  await expectActiveTab(page, 'Thesis');
  await expect(page.getByTestId('tab-underline')).toHaveCSS(
    'background-color',
    'rgb(224, 112, 27)',
  );

  await getButton(page, 'New tab').tap();
  await page.keyboard.type('Discarded');
  await page.keyboard.press('Escape');
  await getButton(page, 'New tab').tap();
  await page.keyboard.type(' \n');
  await getButton(page, 'New tab').tap();
  await page.keyboard.type('Thesis');
  await getField(page, 'Tab name').blur();
  await expectTabNames(page, ['A', 'Thesis', 'Project 3', 'Project 4', 'Thesis']);
});

test('a name over 40 characters stays in the field with a message', async ({ page }) => {
  await openWorkspace(page, { A: 1 });
  await longPress(getTab(page, 'A'));
  await chooseMenuAction(page, 'Rename');
  await page.keyboard.insertText('語'.repeat(41));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(
    'A tab name can have 40 characters. This one has 41.',
  );
  await expect(getField(page, 'Tab name')).toHaveValue('語'.repeat(41));
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expectTabNames(page, ['語'.repeat(40)]);
});

test('a long-press opens the menu, which sets the colour and leads to All tabs', async ({
  page,
}) => {
  await openWorkspace(page, { A: 1, B: 6 });
  await longPress(getTab(page, 'B'));
  const menu = page.getByRole('dialog', { name: 'B' });
  await expect(menu).toContainText('6 notes');
  await expect(menu.getByRole('button')).toContainText([
    'Rename',
    'Reorder',
    'Archive',
    'Export',
    'Delete',
    'Cancel',
  ]);
  await menu.getByRole('radio', { name: 'Green' }).tap();
  await chooseMenuAction(page, 'Reorder');
  await getButton(page, /^B, 6 notes/).tap();
  await expect(page.getByTestId('tab-underline')).toHaveCSS('background-color', 'rgb(46, 158, 91)');
});

test('regression 1: a long-press drag and a rename survive a restart', async ({ page }) => {
  await openWorkspace(page, { A: 1, B: 1, C: 1, D: 1, E: 1 });
  const target = await getCenter(getTab(page, 'D'));
  const touch = await startTouch(page, await getCenter(getTab(page, 'A')));
  await touch.holdStill();
  await touch.moveTo(target);
  await touch.endTouch();
  await expectTabNames(page, ['B', 'C', 'D', 'A', 'E']);
  await expectActiveTab(page, 'A');
  await longPress(getTab(page, 'B'));
  await chooseMenuAction(page, 'Rename');
  await page.keyboard.type('Z\n');
  await getTab(page, 'D').tap();
  await page.reload();
  await expectTabNames(page, ['Z', 'C', 'D', 'A', 'E']);
  await expectActiveTab(page, 'D');
});

test('the strip scrolls by touch, and a drag scrolls it at the edge', async ({ page }) => {
  await openWorkspace(page, buildNumberedTabs(12));
  await expect(page.getByTestId('fade-right')).toBeVisible();
  const start = await getCenter(getTab(page, 'Tab 1'));
  const drag = await startTouch(page, start);
  await drag.holdStill();
  await drag.moveTo({ x: 345, y: start.y });
  await expect(page.getByTestId('fade-right')).toBeHidden();
  await drag.endTouch();
  await expect.poll(async () => (await readTabNames(page)).at(-1)).toBe('Tab 1');
  await expect(page.getByTestId('fade-left')).toBeVisible();

  const swipe = await startTouch(page, { x: 60, y: start.y });
  await swipe.moveTo({ x: 300, y: start.y }, 4);
  await swipe.endTouch();
  await expect(getTab(page, 'Tab 1')).not.toBeInViewport();
  await expect(getButton(page, 'New tab')).toBeInViewport();
});

test('a tab is archived with Undo and unarchived, but never the only one', async ({ page }) => {
  await openWorkspace(page, { A: 1, B: 1 });
  for (const isUndone of [true, false]) {
    await expectActiveTab(page, 'A');
    await longPress(getTab(page, 'A'));
    await chooseMenuAction(page, 'Archive');
    await expectTabNames(page, ['B']);
    if (isUndone) await getButton(getToast(page), 'Undo').tap();
  }
  await longPress(getTab(page, 'B'));
  await expect(getButton(page, 'Rename')).toBeVisible();
  await expect(getButton(page, 'Archive')).toBeHidden();
  await chooseMenuAction(page, 'Cancel');
  await getButton(page, 'Write').tap();
  await getButton(page, 'Archived').tap();
  await getButton(page, 'Unarchive').tap();
  await expectTabNames(page, ['A', 'B']);
});

test('deleting activates the right neighbour, else the left, else a new default tab', async ({
  page,
}) => {
  await openWorkspace(page, { A: 2, B: 2, C: 2 });
  await getTab(page, 'B').tap();
  for (const [name, successor] of [
    ['B', 'C'],
    ['C', 'A'],
    ['A', 'My prompts'],
  ] as const) {
    await longPress(getTab(page, name));
    await chooseMenuAction(page, 'Delete');
    await expect(page.getByRole('dialog', { name: `Delete “${name}”?` })).toContainText('2 notes');
    await chooseMenuAction(page, 'Delete');
    await expectActiveTab(page, successor);
  }
  await getButton(getToast(page), 'Undo').tap();
  await expectTabNames(page, ['A']);
  await expectRowTitles(page, ['A 1', 'A 2']);
});
