import { getButton, getNoteRow, getTab } from './support/app';
import { expectBodies, getBodies } from './support/editor';
import { DESKTOP, expect, test } from './support/fixtures';
import { openWorkspace } from './support/workspace';

test.use(DESKTOP);

test('arrow keys move through the rows, and Enter continues the note', async ({ page }) => {
  await openWorkspace(page, { Website: 30 });
  await page.getByRole('searchbox').focus();
  for (let rowNumber = 1; rowNumber <= 20; rowNumber += 1) {
    await page.keyboard.press('ArrowDown');
    await expect(getNoteRow(page, `Website ${rowNumber}`)).toBeFocused();
    await expect(getNoteRow(page, `Website ${rowNumber + 1}`)).toBeAttached();
  }
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(getBodies(page)).toBeFocused();
  const body = await getBodies(page).inputValue();
  expect(body).toContain('19');
  await page.keyboard.type(' more');
  await expectBodies(page, [`${body} more`]);
});

test('Enter in the search field moves to the first result, if there is one', async ({ page }) => {
  await openWorkspace(page, { Website: 3 });
  const field = page.getByRole('searchbox');
  await field.fill('absent');
  await field.press('Enter');
  await expect(page.getByText('0 results')).toBeVisible();
  await expect(field).toBeFocused();
  await field.fill('2');
  await expect(page.getByText('1 result')).toBeVisible();
  await field.press('Enter');
  await expect(getNoteRow(page, 'Website 2')).toBeFocused();
});

test('the focus moves on when a key removes or covers its control', async ({ page }) => {
  await openWorkspace(page, { Website: 2, Thesis: 1 });
  await getNoteRow(page, 'Website 1').press('ContextMenu');
  await getButton(page, 'Delete').press('Enter');
  await expect(getTab(page, 'Website')).toBeFocused();
  await page.keyboard.press('Alt+Shift+2');
  await expect(getTab(page, 'Thesis')).toBeFocused();

  await getButton(page, 'Settings').press('Enter');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.keyboard.press('Shift');
  await expect(getButton(page, 'Settings')).toBeFocused();
  await getButton(page, 'Recently deleted').press('Enter');
  await getButton(page, /^Restore/).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Recently deleted' })).toBeFocused();
});
