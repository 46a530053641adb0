import { createRandom } from '../../bench/support/generate-workspace';
import { getButton, openApp, openNewNote } from '../support/app';
import { getEditorStatus } from '../support/editor';
import { DESKTOP, expect, test } from '../support/fixtures';
import { generateMarkdownFiles, readStoredFiles, runImport, startImport } from './support/archives';

test.use({ ...DESKTOP, serviceWorkers: 'block' });

test('an import that fills the storage quota stops with the cause, blocks no save, and resumes without duplicates', async ({
  page,
  context,
  baseURL,
}) => {
  const files = generateMarkdownFiles(createRandom(1), 'Work', { noteCount: 600, bodyLength: 800 });
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 2_000_000 });
  await openApp(page);
  await startImport(page, files);
  const report = page.getByRole('dialog', { name: 'Import stopped' });
  await expect(report).toContainText('storage is full');
  const storedFiles = await readStoredFiles(page);
  expect(storedFiles.length).toBeGreaterThan(0);
  expect(storedFiles.length).toBeLessThan(files.length);
  expect(files).toEqual(expect.arrayContaining(storedFiles));
  await expect(report).toContainText(`${storedFiles.length} notes`);
  await getButton(report, 'Done').click();

  await getButton(page, 'Write').click();
  await openNewNote(page);
  await page.keyboard.insertText('Typed afterwards');
  await expect(getEditorStatus(page)).toContainText('· Saved');
  const typedFile = ['Work/.md', '# \nTyped afterwards\n'];
  expect(await readStoredFiles(page)).toEqual([typedFile, ...storedFiles]);

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await runImport(page, files);
  expect(await readStoredFiles(page)).toEqual([typedFile, ...files.toSorted()]);
});
