import type { Download, Locator, Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  expectNoAxeViolations,
  getButton,
  getField,
  getNoteRow,
  getTab,
  openApp,
  openNewNote,
} from './support/app';
import { startBackend } from './support/backend';
import { expectBodies } from './support/editor';
import { DESKTOP, expect, test } from './support/fixtures';
import { chooseImportFiles, downloadExport, getDialog } from './support/import-export';

const EXPORT_FIXTURE = path.join(__dirname, '../tests/phone/import-export/fixtures/export-v1.zip');
const PRO_PLAN = { purchases: { ownsProLocal: true } };

function buildFile(name: string, content: Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

async function unpackDownload(download: Download) {
  return unzipSync(readFileSync(await download.path()));
}

async function dropTextFile(page: Page, target: Locator, hint: string) {
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['\uFEFF# Goal\r\nFix it\r\n'], 'Dropped.MD'));
    return transfer;
  });
  await target.dispatchEvent('dragenter', { dataTransfer });
  await expect(page.getByText(/^Drop /)).toHaveText([new RegExp(hint)]);
  await target.dispatchEvent('drop', { dataTransfer });
}

test('an imported export is exported again with the same files, and a repeat adds nothing', async ({
  page,
}) => {
  await openApp(page, PRO_PLAN, '/settings');
  await chooseImportFiles(page, EXPORT_FIXTURE);
  await expect(getDialog(page, 'Import finished')).toContainText(
    /3 notes.*1 attachment.*2 new tabs/,
  );
  await expectNoAxeViolations(page);

  await page.reload();
  const download = await downloadExport(page);
  expect(download.suggestedFilename()).toMatch(/^Softreturn \d{4}-\d\d-\d\d\.zip$/);
  expect(await unpackDownload(download)).toEqual({
    ...unzipSync(readFileSync(EXPORT_FIXTURE)),
    'manifest.json': expect.anything(),
  });
  await expect(getDialog(page, 'Export finished')).toContainText(/3 notes.*1 attachment.*2 tabs/);
  await getButton(page, 'Done').tap();

  await chooseImportFiles(page, EXPORT_FIXTURE);
  await expect(getDialog(page, 'Nothing imported')).toContainText('3 identical notes skipped');
});

test('the report names each skipped file and the cause', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, undefined, '/settings');
  await chooseImportFiles(page, [
    buildFile('valid.txt', strToU8('Valid')),
    buildFile('cut.zip', readFileSync(EXPORT_FIXTURE).subarray(0, 900)),
    buildFile('escape.zip', zipSync({ '../a.txt': strToU8('a') })),
    buildFile(
      'future.zip',
      zipSync({ 'manifest.json': strToU8('{"format":"softreturn","version":2}') }),
    ),
    buildFile('legacy.txt', Buffer.from('Café', 'latin1')),
  ]);
  const report = getDialog(page, 'Import finished');
  await expect(report).toContainText(/1 note.*4 files skipped/);
  await expect(report).toContainText('cut.zipThis ZIP is damaged');
  await expect(report).toContainText('escape.zipThis ZIP has a file path that leads outside');
  await expect(report).toContainText('future.zipThis export comes from a newer version');
  await expect(report).toContainText('legacy.txtNot saved as UTF-8');
  await expect(getButton(page, 'Done')).toBeInViewport();
  await expectNoAxeViolations(page);
});

test('an import that a reload interrupts is completed by a repeat, without duplicates', async ({
  page,
}) => {
  const entries = Array.from({ length: 600 }, (_, index) => [
    `Bulk/${index}.txt`,
    strToU8(`Text ${index}`),
  ]);
  const file = buildFile('bulk.zip', zipSync(Object.fromEntries(entries)));
  await openApp(page, undefined, '/settings');
  // Keeps the third transaction that stores notes open, so that the reload always aborts it.
  await page.evaluate(() => {
    const transactions = new Set<IDBTransaction>();
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).startsWith('note:') && !transactions.has(this.transaction)) {
        document.body.dataset.transactionCount = String(transactions.add(this.transaction).size);
        const keepOpen = () => void (this.get('').onsuccess = keepOpen);
        if (transactions.size === 3) keepOpen();
      }
      return put.call(this, value, key);
    };
  });
  await chooseImportFiles(page, file);
  await expect(page.locator('body')).toHaveAttribute('data-transaction-count', '3');
  await expect(getDialog(page, 'Importing')).toContainText(/\d+ of 600 notes/);
  await expectNoAxeViolations(page);
  await page.reload();

  await chooseImportFiles(page, file);
  await expect(getDialog(page, 'Import finished')).toContainText('identical notes skipped');
  await getButton(page, 'Done').tap();
  const exportedFiles = await unpackDownload(await downloadExport(page));
  expect(Object.keys(exportedFiles).filter((name) => name.endsWith('.md'))).toEqual(
    entries.map((_, index) => `Bulk/${index}.md`),
  );
});

test.describe('on the Free plan', () => {
  test('an import of two tabs can go into the current tab', async ({ page }) => {
    await openApp(page, undefined, '/settings');
    await chooseImportFiles(page, EXPORT_FIXTURE);
    await expect(getDialog(page, 'Free includes one tab')).toContainText('“My prompts”');
    await getButton(page, 'Import into this tab').tap();
    await getButton(page, 'Done').tap();
    await getButton(page, 'Back').tap();
    await expect(page.getByRole('tab')).toHaveCount(1);
    await expect(getNoteRow(page, 'Checkout bug')).toBeVisible();
  });

  test('a blocked import runs after a purchase', async ({ page }) => {
    const backend = await startBackend({ storage: 'memory' });
    try {
      await openApp(page, undefined, `${backend.url}/settings`);
      await chooseImportFiles(page, EXPORT_FIXTURE);
      await getButton(page, 'See plans').tap();
      await getButton(page, 'Buy Pro Local').tap();
      await expect(getDialog(page, 'Import finished')).toContainText('2 new tabs');
    } finally {
      await backend.stop();
    }
  });
});

test.describe('on desktop', () => {
  test.use(DESKTOP);

  test('a file dropped on the note list is imported, and one dropped on the Editor is attached', async ({
    page,
  }) => {
    await openApp(page);
    await dropTextFile(page, page.getByRole('tabpanel'), 'import');
    await getButton(getDialog(page, 'Import finished'), 'Done').click();
    await getNoteRow(page, 'Dropped').click();
    await expect(getField(page, 'Section heading')).toHaveValue('Goal');
    await expectBodies(page, ['Fix it']);

    await dropTextFile(page, getNoteRow(page, 'Dropped'), 'import');
    await getButton(getDialog(page, 'Nothing imported'), 'Done').click();
    await dropTextFile(page, getField(page, 'Section text'), 'attach');
    await expect(page.getByRole('group', { name: 'Attachments' }).getByRole('button')).toHaveCount(
      1,
    );
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('the tab menu exports that tab alone, with text that was just typed', async ({ page }) => {
    await openApp(page, {
      ...PRO_PLAN,
      tabs: [{ name: 'Web: shop' }, { name: 'Thesis', notes: [{ sections: ['Private'] }] }],
    });
    await openNewNote(page);
    await page.keyboard.insertText('Just typed');
    await getTab(page, 'Web: shop').click({ button: 'right' });
    const download = await downloadExport(page);
    expect(download.suggestedFilename()).toMatch(/^Web_ shop /);
    const files = await unpackDownload(download);
    expect(Object.keys(files).filter((name) => name.endsWith('.md'))).toEqual([
      'Web_ shop/Just typed.md',
    ]);
    expect(strFromU8(files['Web_ shop/Just typed.md']!)).toBe('Just typed\n');
  });
});
