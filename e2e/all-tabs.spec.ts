import { DAY_MS } from '../contract/limits';
import { buildWorkspaceSeed } from '../tests/support/workspace-seed';
import { getButton, getNoteRow, getTab, getToast, openApp, openNewNote } from './support/app';
import { DESKTOP, expect, test } from './support/fixtures';
import { getCenter, startTouch } from './support/touch';
import {
  buildNumberedTabs,
  chooseMenuAction,
  expectActiveTab,
  expectRowTitles,
  expectTabNames,
  openWorkspace,
  runMenuActions,
} from './support/workspace';

test('All tabs filters by name, reorders by handle and offers the recent tabs', async ({
  page,
}) => {
  await openWorkspace(page, { A: 1, B: 1, C: 1, D: 1, Café: 2 });
  for (const name of ['B', 'C', 'D', 'Café']) await getTab(page, name).tap();
  await getButton(page, 'All tabs').tap();
  const grips = page.getByTestId('reorder-grip');
  const target = await getCenter(grips.nth(2));
  const touch = await startTouch(page, await getCenter(grips.first()));
  await touch.moveTo(target);
  await touch.endTouch();
  await expectTabNames(page, ['B', 'C', 'A', 'D', 'Café']);

  await page.getByRole('searchbox', { name: 'Find a tab' }).fill('CAFE');
  await expect(page.getByTestId('tab-row')).toHaveText([/Café2 notes · /]);
  const recentButtons = page.getByRole('group', { name: 'Recent' }).getByRole('button');
  await expect(recentButtons).toHaveText(['D', 'C', 'B']);
  await recentButtons.last().click();
  await expectActiveTab(page, 'B');
});

test.describe('on desktop', () => {
  test.use(DESKTOP);

  test('Enter opens the best match, and keeps the focus when there is none', async ({ page }) => {
    await openWorkspace(page, { Website: 1, Arcade: 1, Garden: 1, Articles: 1 });
    await runMenuActions(getTab(page, 'Arcade'), 'Archive');
    await getButton(page, 'All tabs').click();
    const field = page.getByRole('searchbox', { name: 'Find a tab' });
    await field.fill('arx');
    await field.press('Enter', { delay: 50 });
    await expect(field).toBeFocused();
    await page.keyboard.press('Backspace');
    await expect(page.getByTestId('tab-row')).toHaveText([/Articles/, /Garden/, /Arcade/]);
    await page.keyboard.press('Enter');
    await expectActiveTab(page, 'Articles');
  });

  test('the colours are one tab stop, and arrow keys choose among them', async ({ page }) => {
    await openWorkspace(page, { Website: 1, Thesis: 1 });
    await getButton(page, 'All tabs').click();
    await getButton(page, 'Options for Thesis').press('Enter');
    await expect(page.getByRole('dialog', { name: 'Thesis' })).toBeFocused();
    await page.keyboard.press('Tab');
    await expect(page.getByRole('radio', { name: 'Orange', checked: true })).toBeFocused();
    await page.keyboard.press('ArrowRight');
    await expect(page.getByRole('radio', { name: 'Green', checked: true })).toBeFocused();
    await page.keyboard.press('Tab');
    await expect(getButton(page, 'Rename')).toBeFocused();
  });
});

test('the row menu moves a tab, and focus follows it', async ({ page }) => {
  await openWorkspace(page, { Thesis: 1, ...buildNumberedTabs(14) });
  await getButton(page, 'All tabs').tap();
  const menuButton = getButton(page, 'Options for Thesis');
  for (const [action, position] of [
    ['Move down', 2],
    ['Move to end', 15],
    ['Move up', 14],
    ['Move to start', 1],
  ] as const) {
    await menuButton.press('Enter');
    await getButton(page, action).press('Enter');
    await expect(page.locator('#announcer')).toHaveText(`Thesis, ${position} of 15`);
    await expect(menuButton).toBeFocused();
    await expect(menuButton).toBeInViewport();
  }
});

test('a restored tab returns to its position without the note that was deleted separately', async ({
  page,
}) => {
  await openWorkspace(page, { A: 1, B: 2, C: 1 });
  await getTab(page, 'B').tap();
  await runMenuActions(getNoteRow(page, 'B 1'), 'Delete');
  await runMenuActions(getTab(page, 'B'), 'Delete', 'Delete');
  await page.goto('/recently-deleted');
  const rows = page.getByTestId('trash-row');
  await expect(rows).toHaveText([/BTab · 1 note30 days left/, /B 1Note in B30 days left/]);
  await getButton(rows.first(), 'Restore').tap();
  await expect(rows).toHaveCount(1);
  await getButton(rows, 'Delete forever').tap();
  await chooseMenuAction(page, 'Delete forever');
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await getButton(page, 'Back').tap();
  await expectTabNames(page, ['A', 'B', 'C']);
  await getTab(page, 'B').tap();
  await expectRowTitles(page, ['B 2']);
});

test('deleted items are purged after 30 days', async ({ page }) => {
  await openWorkspace(page, { A: 1, B: 2 });
  await runMenuActions(getTab(page, 'B'), 'Delete', 'Delete');
  for (const [dayCount, text] of [
    [29, '1 day left'],
    [31, 'Nothing deleted'],
  ] as const) {
    await page.clock.setSystemTime(Date.now() + dayCount * DAY_MS);
    await page.goto('/recently-deleted');
    await expect(page.getByText(text)).toBeVisible();
  }
});

for (const choice of ['Put notes in “My prompts”', 'See plans']) {
  test(`a restore that the limit blocks continues through "${choice}"`, async ({ page }) => {
    await openApp(page, { tabs: buildWorkspaceSeed({ Old: 2 }).tabs });
    await runMenuActions(getTab(page, 'Old'), 'Delete', 'Delete');
    await openNewNote(page);
    await page.keyboard.type('New');
    await page.goto('/recently-deleted');
    await getButton(page, 'Restore').tap();
    await chooseMenuAction(page, choice);
    const isBought = choice === 'See plans';
    if (isBought) await getButton(page, 'Buy Pro Local').tap();
    await getButton(page, 'Back').tap();
    await expectTabNames(page, isBought ? ['Old', 'My prompts'] : ['My prompts']);
    await expectRowTitles(page, isBought ? ['New'] : ['Old 1', 'Old 2', 'New']);
  });
}

test('after a lapse, Undo works up to the tab count at expiry and "+" is blocked', async ({
  page,
}) => {
  await openApp(page, {
    ...buildWorkspaceSeed({ A: 1, B: 1, C: 1 }),
    purchases: { trialEndsAt: Date.now() - DAY_MS },
  });
  await runMenuActions(getTab(page, 'B'), 'Delete', 'Delete');
  await getButton(getToast(page), 'Undo').tap();
  await getButton(page, 'New tab').tap();
  await expect(page.getByText('A tab for every project')).toBeVisible();
  await expectTabNames(page, ['A', 'B', 'C']);
});
