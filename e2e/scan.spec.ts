import type { Page } from '@playwright/test';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expectNoAxeViolations, getButton, getField } from './support/app';
import { expectBodies, getBodies, openEditor, selectRange } from './support/editor';
import { chooseFiles, dragFiles, getScanFixturePath, pasteImage } from './support/files';
import { test as base, DESKTOP, expect } from './support/fixtures';

/** Chromium's fake camera plays a Motion JPEG file, and one JPEG is such a file. */
const test = base.extend({
  launchOptions: async ({ launchOptions }, provide) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'softreturn-camera-'));
    const videoPath = path.join(directory, 'page.mjpeg');
    copyFileSync(getScanFixturePath('phone-photo.jpg'), videoPath);
    await provide({
      ...launchOptions,
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
    rmSync(directory, { recursive: true });
  },
});
test.use({ permissions: ['camera', 'clipboard-read', 'clipboard-write'] });

const RECOGNITION_TIMEOUT = { timeout: 60_000 };

function readExpectedText(imageName: string) {
  return readFileSync(getScanFixturePath(imageName.replace(/\w+$/, 'txt')), 'utf8').trimEnd();
}

/** Opens Scan Text with the word "old" selected. */
async function openScanText(page: Page) {
  await openEditor(page, [{ title: 'Plan', sections: ['Before [old] after'] }]);
  await selectRange(getBodies(page), 8, 11);
  await getButton(page, 'Scan Text').click();
  await expect(getButton(page, 'Choose image')).toBeVisible();
}

function chooseImage(page: Page, name: string) {
  return chooseFiles(getButton(page, 'Choose image'), getScanFixturePath(name));
}

function expectPreview(page: Page, text: string | RegExp) {
  return expect(getField(page, 'Recognised text')).toHaveValue(text, RECOGNITION_TIMEOUT);
}

test('acceptance 5: a photographed page is previewed and inserted at the cursor', async ({
  page,
  baseURL,
}) => {
  const requestOrigins = new Set<string>();
  page.context().on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await openScanText(page);
  await expectNoAxeViolations(page);
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Fill the frame')).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  const stream = await page
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
  await getButton(page, 'Take photo').click();

  const pageText = readExpectedText('phone-photo.jpg');
  await expectPreview(page, pageText);
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
  await expectNoAxeViolations(page);
  await getButton(page, 'Insert').click();
  await expectBodies(page, [`Before [${pageText}] after`]);
  await expect(page.getByRole('group', { name: 'Attachments' })).toBeHidden();
  await expect.poll(() => page.workers()).toEqual([]);
  expect([...requestOrigins]).toEqual([baseURL]);

  await getButton(page, 'Undo').click();
  await expectBodies(page, ['Before [old] after']);
});

test('acceptance 6: images without text show "No text found" with Retry', async ({ page }) => {
  await openScanText(page);
  for (const name of ['blank-page.jpg', 'noise-coarse.jpg', 'noise-fine.jpg']) {
    await chooseImage(page, name);
    await expect(page.getByRole('heading', { name: 'No text found' })).toBeVisible(
      RECOGNITION_TIMEOUT,
    );
    await expect(getButton(page, 'Language: English')).toBeVisible();
    await getButton(page, 'Retry').click();
  }

  await chooseFiles(getButton(page, 'Choose image'), {
    name: 'damaged.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByRole('heading', { name: 'This image can’t be opened' })).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Close').click();
  await expectBodies(page, ['Before [old] after']);
});

test('regression 11: a photo with EXIF orientation 6 reads like the upright one', async ({
  page,
}) => {
  await openScanText(page);
  for (const name of ['exif6-big-endian.jpg', 'exif6-little-endian.jpg']) {
    await chooseImage(page, name);
    await expectPreview(page, readExpectedText('phone-photo.jpg'));
    await getButton(page, 'Retry').click();
  }
});

test('reads turned pages without EXIF, headlines and bullets', async ({ page, context }) => {
  const sentence =
    'The committee reviewed the proposal on Thursday and asked for a shorter timeline.';
  const samples = [
    ...[90, 180, 270].map((degrees) => [
      `<p style="height: 300px; rotate: ${degrees}deg">${sentence}`,
      sentence,
    ]),
    [
      '<b style="font-size: 100px">Goals</b><ul><li>Ship the app<li>Hire two people',
      'Goals\n\n• Ship the app\n• Hire two people',
    ],
  ];
  const samplePage = await context.newPage();
  await openScanText(page);
  for (const [html, expectedText] of samples) {
    await samplePage.setContent(
      `<meta name="viewport" content="width=390"><body style="margin: 40px; font: 28px sans-serif">${html}`,
    );
    const buffer = await samplePage.screenshot();
    await chooseFiles(getButton(page, 'Choose image'), {
      name: 'sample.png',
      mimeType: 'image/png',
      buffer,
    });
    await expectPreview(page, expectedText!);
    await getButton(page, 'Retry').click();
  }
});

test.describe('on desktop', () => {
  test.use(DESKTOP);

  test('each step takes the keyboard focus', async ({ page }) => {
    await openScanText(page);
    await expect(getButton(page, 'Choose image')).toBeFocused();
    await chooseImage(page, 'blank-page.jpg');
    await expect(getButton(page, 'Retry')).toBeFocused(RECOGNITION_TIMEOUT);
    await page.keyboard.press('Enter');
    await expect(getButton(page, 'Choose image')).toBeFocused();
    await getButton(page, 'Take photo').press('Enter');
    await expect(page.getByText('Fill the frame')).toBeVisible();
    await expect(getButton(page, 'Take photo')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(getField(page, 'Recognised text')).toBeFocused(RECOGNITION_TIMEOUT);
  });

  test('scans a dropped chat, chosen columns and pasted code, and attaches the image', async ({
    page,
  }) => {
    await openScanText(page);
    const dropFiles = await dragFiles(getButton(page, 'Choose image'), [
      getScanFixturePath('dark-chat.png'),
    ]);
    await dropFiles();
    await expectPreview(page, readExpectedText('dark-chat.png'));
    await getButton(page, 'Retry').click();
    await chooseImage(page, 'two-columns.png');
    await expectPreview(page, readExpectedText('two-columns.png'));
    await getButton(page, 'Retry').click();
    await pasteImage(page, getScanFixturePath('code.png'));
    await expectPreview(page, readExpectedText('code.png'));

    await getField(page, 'Recognised text').fill('corrected');
    await page.keyboard.press('Escape');
    await getButton(page, 'Keep editing').click();
    await page.getByRole('checkbox', { name: 'Attach image too' }).click();
    await getButton(page, 'Insert').click();
    await expectBodies(page, ['Before [corrected] after']);
    await expect(getBodies(page)).toBeFocused();
    await expect(page.getByRole('group', { name: 'Attachments' }).getByRole('button')).toHaveCount(
      1,
    );
  });
});

test.describe('in Japanese, with the camera blocked', () => {
  test.use({ locale: 'ja-JP', permissions: [], serviceWorkers: 'block' });

  test('a model that loads slowly can be cancelled, and one that fails retried', async ({
    page,
    context,
  }) => {
    await context.route('**/jpn.traineddata.gz', () => undefined);
    await openScanText(page);
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await chooseImage(page, 'japanese.png');
    await expect(page.getByText('Getting ready…')).toBeVisible();
    await getButton(page, 'Cancel').click();

    await context.route('**/jpn.traineddata.gz', (route) => route.abort());
    await chooseImage(page, 'japanese.png');
    await expect(page.getByRole('heading', { name: 'This language didn’t load' })).toBeVisible(
      RECOGNITION_TIMEOUT,
    );
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await getButton(page, 'Retry').click();
    await expectPreview(page, /^明日の会議は午前十時から三階の部屋で始まります。\n資料は/);
  });
});
