import { getButton, getField, getNoteRow, openApp, openNewNote } from './support/app';
import { writeStorageEntries } from './support/browser-storage';
import { getEditorStatus } from './support/editor';
import { DESKTOP, expect, test } from './support/fixtures';
import { expectRowTitles, expectTabNames, openWorkspace } from './support/workspace';

test.use(DESKTOP);

test('a second window takes over with the unsaved text, and "Use here" takes it back', async ({
  page,
  context,
}) => {
  await openApp(page);
  await openNewNote(page);
  await page.keyboard.type('First window');
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getField(secondPage, 'Section text')).toHaveValue('First window');
  await expect(page.getByText('Open in another window')).toBeVisible();
  await getField(secondPage, 'Section text').fill('Second window');
  await getButton(page, 'Use here').click();
  await expect(getField(page, 'Section text')).toHaveValue('Second window');
  await expect(getButton(secondPage, 'Use here')).toBeVisible();
});

test('a full storage quota is named, and the text is saved once there is room', async ({
  page,
  context,
  baseURL,
}) => {
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1 });
  await openApp(page);
  await openNewNote(page);
  await page.keyboard.type('Every word');
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await expect(getEditorStatus(page)).toContainText('Not saved');
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await page.keyboard.type('.');
  await expect(getEditorStatus(page)).toContainText('· Saved');
  await page.reload();
  await expectRowTitles(page, ['Every word.']);
});

test('a newer format is refused, left untouched and not locked', async ({ page, context }) => {
  await openWorkspace(page, { Work: 1 });
  await writeStorageEntries(page, [['formatVersion', '2']]);
  await page.goto('/');
  await expect(page.getByText('Update Softreturn')).toBeVisible();
  const secondPage = await context.newPage();
  await writeStorageEntries(secondPage, [['formatVersion', '1']]);
  await secondPage.goto('/');
  await expectRowTitles(secondPage, ['Work 1']);
});

test('regression 8: every note of 30 MB of text is readable after a restart', async ({ page }) => {
  const buildBody = (index: number) => `${`${index} `.padEnd(99_990, 'some words\n')} terminus`;
  const notes = Array.from({ length: 300 }, (_, index) => ({
    title: `Note ${index}`,
    sections: [buildBody(index)],
  }));
  await openApp(page, { tabs: [{ name: 'Large', notes }] });
  await page.reload();
  await page.getByRole('searchbox').fill('terminus');
  await expect(page.getByText('300 results')).toBeVisible({ timeout: 60_000 });
  await getNoteRow(page, 'Note 2').click();
  await expect(getField(page, 'Section text')).toHaveValue(buildBody(2));
});

test('the demo workspace has storage of its own', async ({ page }) => {
  await openApp(page, undefined, '/?demo');
  await expect(page).toHaveURL(/\?tab=/);
  await page.reload();
  await expect(page.getByRole('tab')).toHaveCount(6);
  await openApp(page);
  await expectTabNames(page, ['My prompts']);
});
