import type { Locator, Page } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import {
  expectNoAxeViolations,
  getButton,
  getNoteRow,
  getToast,
  openApp,
  openNewNote,
} from './support/app';
import { expectBodies, getBodies, getEditorStatus, openEditor } from './support/editor';
import { chooseFiles, dragFiles, getScanFixturePath, pasteImage } from './support/files';
import { DESKTOP, expect, test } from './support/fixtures';
import { longPress } from './support/touch';

const PHOTO_PATH = getScanFixturePath('phone-photo.jpg');
const PHOTO_WIDTH = 1600;

function getThumbnails(page: Page) {
  return page.getByRole('group', { name: 'Attachments' }).getByRole('button');
}

async function attachFiles(
  page: Page,
  source: 'Photo' | 'File',
  files: Parameters<typeof chooseFiles>[1],
) {
  await getButton(page, 'Attach').click();
  await chooseFiles(getButton(page, source), files);
}

function expectPhoto(container: Locator) {
  return expect(container.locator('img')).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
}

function countStoredFiles(page: Page) {
  return page.evaluate(async () => {
    const name = (await indexedDB.databases()).find((entry) =>
      entry.name?.endsWith('-attachments'),
    )?.name;
    if (!name) return 0;
    return new Promise((resolve) => {
      const openRequest = indexedDB.open(name);
      openRequest.onsuccess = () => {
        const countRequest = openRequest.result.transaction('files').objectStore('files').count();
        countRequest.onsuccess = () => resolve(countRequest.result);
      };
    });
  });
}

test('acceptance 10: a 25 MB file is refused with the size message', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('video.mov');
  writeFileSync(filePath, Buffer.alloc(25 * 1024 * 1024));
  await openEditor(page, [{ sections: ['Fix it'] }]);
  await attachFiles(page, 'File', filePath);

  await expect(
    getToast(page).getByText('File too large (max 20 MB)', { exact: true }),
  ).toBeVisible();
  await expect(getThumbnails(page)).toHaveCount(0);
  expect(await countStoredFiles(page)).toBe(0);
});

test('a damaged photo and a full disk are refused with their cause', async ({
  page,
  context,
  baseURL,
}) => {
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1_000_000 });
  await openEditor(page, [{ sections: ['Fix it'] }]);
  await attachFiles(page, 'Photo', {
    name: 'damaged.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(getToast(page)).toContainText('This image is damaged');

  await attachFiles(page, 'File', {
    name: 'data.bin',
    mimeType: 'application/octet-stream',
    buffer: Buffer.alloc(2_000_000),
  });
  await expect(getToast(page)).toContainText('storage is full');
  await expect(getThumbnails(page)).toHaveCount(0);
  expect(await countStoredFiles(page)).toBe(0);
});

test('a photo stores a new note, survives a reload, and is removed by long-press with Undo', async ({
  page,
}) => {
  await openApp(page);
  await openNewNote(page);
  await attachFiles(page, 'Photo', PHOTO_PATH);
  await expectPhoto(getThumbnails(page));
  await expect(getEditorStatus(page)).toContainText('Saved');
  await expectNoAxeViolations(page);

  await getThumbnails(page).tap();
  await expect(page).toHaveURL(/attachments/);
  await page.reload();
  await expectPhoto(getButton(page, 'Zoom in on phone-photo.jpg'));
  await expectNoAxeViolations(page);
  await getButton(page, 'Close').tap();
  await getButton(page, /1 attachment/).tap();

  await longPress(getThumbnails(page));
  await expect(getThumbnails(page)).toHaveCount(0);
  await getButton(getToast(page), 'Undo').tap();
  await expectPhoto(getThumbnails(page));
});

test.describe('on desktop', () => {
  test.use(DESKTOP);

  test('attaches dropped and pasted files, but pastes text that comes with a picture', async ({
    page,
  }) => {
    await openEditor(page, [{ sections: [''] }]);
    const dropFiles = await dragFiles(getBodies(page), [
      PHOTO_PATH,
      getScanFixturePath('code.txt'),
    ]);
    await expect(page.getByText('Drop to attach')).toBeVisible();
    await dropFiles();
    await expect(getThumbnails(page)).toHaveCount(2);

    await getBodies(page).click();
    await pasteImage(page, getScanFixturePath('code.png'), 'cell text');
    await expectBodies(page, ['cell text']);
    await pasteImage(page, getScanFixturePath('code.png'));
    await expect(getThumbnails(page)).toHaveCount(3);
  });

  test('an SVG is downloaded unchanged and never rendered', async ({ page }) => {
    const buffer = Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>',
    );
    await openEditor(page, [{ sections: [''] }]);
    await attachFiles(page, 'File', { name: 'logo.svg', mimeType: 'image/svg+xml', buffer });
    await getThumbnails(page).click();
    await expect(page.getByRole('heading', { name: 'No preview for this file' })).toBeVisible();
    await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);
    await expect(getButton(page, 'Download')).toBeFocused();

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Download').click(),
    ]);
    expect(download.suggestedFilename()).toBe('logo.svg');
    expect(readFileSync(await download.path())).toEqual(buffer);
    const contentType = page.evaluate(
      async (url) => (await fetch(url)).headers.get('content-type'),
      download.url(),
    );
    expect(await contentType).toBe('application/octet-stream');
  });

  test('a duplicate has a file of its own, which outlives the purge of the original', async ({
    page,
  }) => {
    await openEditor(page, [{ title: 'Original', sections: ['Fix it'] }]);
    await attachFiles(page, 'Photo', PHOTO_PATH);
    await expectPhoto(getThumbnails(page));
    await getNoteRow(page, 'Original').click({ button: 'right' });
    await getButton(page, 'Duplicate').click();
    await expect(getButton(page, /1 attachment/)).toHaveCount(2);
    expect(await countStoredFiles(page)).toBe(2);

    await getNoteRow(page, 'Original').click({ button: 'right' });
    await getButton(page, 'Delete').click();
    await getButton(page, 'All tabs').click();
    await getButton(page, /^Recently deleted/).click();
    await getButton(page, /forever/).click();
    await getButton(page.getByRole('dialog').last(), 'Delete forever').click();
    await expect.poll(() => countStoredFiles(page)).toBe(1);

    await page.goto('/');
    await getButton(page, /1 attachment/).click();
    await expectPhoto(getThumbnails(page));
  });
});
