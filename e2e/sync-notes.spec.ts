import type { Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createInsertOp } from '../dev/server/test-ops';
import { getText, openAccount } from './support/account';
import {
  expectNoAxeViolations,
  getButton,
  getField,
  getNoteRow,
  getTab,
  getToast,
} from './support/app';
import { expectBodies, getBodies, readSelection, selectRange } from './support/editor';
import { getScanFixturePath } from './support/files';
import { expect } from './support/fixtures';
import { expectSynced, readCloudBodies, test } from './support/sync';
import { getCenter, startTouch } from './support/touch';

const seed = {
  tabs: [
    { name: 'Website', notes: [{ title: 'Checkout bug', sections: ['one', 'two', 'three'] }] },
    { name: 'Thesis' },
    { name: 'Recipes' },
  ],
};

async function openSeededNote(...pages: Page[]) {
  for (const page of pages) await getNoteRow(page, 'Checkout bug').click();
}

function hasStoredText(page: Page, text: string) {
  return page
    .context()
    .storageState({ indexedDB: true })
    .then((state) => JSON.stringify(state).includes(text));
}

test('acceptance 8: an edit on phone A shows on phone B within 10 s, and keeps its cursor', async ({
  openWorkspace,
}) => {
  const [a, b] = [await openWorkspace({ seed }), await openWorkspace()];
  await expect(b.getByRole('tab')).toHaveCount(3);
  await openSeededNote(a, b);
  await selectRange(getBodies(b).first(), 2);
  await selectRange(getBodies(a).first(), 3);
  await a.keyboard.type(' and\nmore');
  await expect(getBodies(b).first()).toHaveValue('one and\nmore', { timeout: 10_000 });
  expect(await readSelection(getBodies(b).first())).toEqual([2, 2]);

  await b.evaluate(() => document.execCommand('insertText', false, '\0\uD800'));
  const readEscapedBody = () =>
    getBodies(a)
      .first()
      .evaluate(({ value }: HTMLTextAreaElement) => JSON.stringify(value));
  await expect.poll(readEscapedBody).toBe(JSON.stringify('on\0\uD800e and\nmore'));
  await expect(getBodies(a)).toHaveCount(3);
});

test('acceptance 9: three sections edited offline wait, and upload after reconnecting', async ({
  openWorkspace,
  account,
}) => {
  const page = await openWorkspace({ seed });
  await openSeededNote(page);
  await expectBodies(page, ['one', 'two', 'three']);
  await page.context().setOffline(true);
  for (const index of [0, 1, 2]) await getBodies(page).nth(index).fill(`offline ${index}`);
  await expect(getText(page, 'Offline – 3 changes waiting')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Back').click();
  await expect(getNoteRow(page, 'Checkout bug')).toBeVisible();
  await expect(getText(page, 'Offline – 3 changes waiting')).toBeVisible();
  await openAccount(page);
  await expect(getText(page, 'Offline – 3 changes waiting')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.context().setOffline(false);
  await expectSynced(page);
  expect(await readCloudBodies(account)).toEqual(['offline 0', 'offline 1', 'offline 2']);
});

test('concurrent edits make conflict copies, and each choice reaches the other device', async ({
  openWorkspace,
  account,
}) => {
  const [phone, desktop] = [
    await openWorkspace({ seed }),
    await openWorkspace({ isDesktop: true }),
  ];
  await openSeededNote(phone, desktop);
  await expectBodies(phone, ['one', 'two', 'three']);
  await phone.context().setOffline(true);
  for (const index of [0, 1, 2]) await getBodies(phone).nth(index).fill(`phone ${index}`);
  await expect(getText(phone, 'Offline – 3 changes waiting')).toBeVisible();
  for (const index of [0, 1, 2]) await getBodies(desktop).nth(index).fill(`desktop ${index}`);
  await expect
    .poll(() => readCloudBodies(account))
    .toEqual(['desktop 0', 'desktop 1', 'desktop 2']);
  await phone.context().setOffline(false);

  await expectBodies(
    phone,
    [0, 1, 2].flatMap((index) => [`desktop ${index}`, `phone ${index}`]),
  );
  await expect(getNoteRow(desktop, 'Checkout bug')).toContainText('Conflict copy');
  await expectNoAxeViolations(desktop);
  for (const choice of ['Use this version', 'Keep both', 'Discard']) {
    await getButton(phone, choice).first().click();
  }
  await expectBodies(desktop, ['phone 0', 'desktop 1', 'phone 1', 'desktop 2']);
  await expect(getNoteRow(desktop, 'Checkout bug')).not.toContainText('Conflict copy');
});

test('remote tab changes interrupt no drag, and a deleted active tab is explained', async ({
  openWorkspace,
}) => {
  const [phone, desktop] = [
    await openWorkspace({ seed }),
    await openWorkspace({ isDesktop: true }),
  ];
  const [start, end] = [
    await getCenter(getTab(phone, 'Website')),
    await getCenter(getTab(phone, 'Recipes')),
  ];
  const touch = await startTouch(phone, start);
  await touch.holdStill();
  await touch.moveTo({ x: start.x + 30, y: start.y });
  await getTab(desktop, 'Thesis').dblclick();
  await getField(desktop, 'Tab name').fill('Essays');
  await desktop.keyboard.press('Enter');
  await expect.poll(() => hasStoredText(phone, 'Essays')).toBe(true);
  await touch.moveTo({ x: end.x + 20, y: end.y });
  await touch.endTouch();
  for (const page of [phone, desktop]) {
    await expect(page.getByRole('tab')).toContainText(['Essays', 'Recipes', 'Website']);
  }
  await expect(getTab(desktop, 'Essays')).toHaveAttribute('aria-selected', 'true');
  await expect(getTab(phone, 'Website')).toHaveAttribute('aria-selected', 'true');

  await getTab(desktop, 'Website').click({ button: 'right' });
  await getButton(desktop.getByRole('dialog'), 'Delete').click();
  await getButton(desktop.getByRole('dialog', { name: 'Delete “Website”?' }), 'Delete').click();
  await expect(getToast(phone)).toContainText('“Website” was deleted on another device');
  await expect(getToast(phone)).toContainText('You’re now in “Recipes”');
  await expectNoAxeViolations(phone);
});

test('a rejected change keeps its text and offers Retry', async ({ openWorkspace, account }) => {
  const page = await openWorkspace({ seed });
  await page.route('**/sync/push', (route) => {
    const request = route.request().postDataJSON();
    for (const op of request.ops) if (op.record.body === 'rejected') op.id = 'invalid';
    return route.continue({ postData: request });
  });
  await openSeededNote(page);
  await getBodies(page).nth(0).fill('rejected');
  await getBodies(page).nth(1).fill('accepted');
  await expect(getText(page, '1 change didn’t sync')).toBeVisible();
  await expect.poll(() => readCloudBodies(account)).toEqual(['accepted', 'one', 'three']);
  await expectBodies(page, ['rejected', 'accepted', 'three']);

  await getButton(page, 'Back').click();
  await openAccount(page);
  await expect(getText(page, 'Checkout bug')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect.poll(() => readCloudBodies(account)).toEqual(['accepted', 'rejected', 'three']);
  await expect(getButton(page, 'Retry')).toBeHidden();
});

test('a failed upload offers Retry, shows progress, and reaches the other device intact', async ({
  openWorkspace,
}) => {
  const [phone, desktop] = [
    await openWorkspace({ seed }),
    await openWorkspace({ isDesktop: true }),
  ];
  await openSeededNote(phone, desktop);
  await phone.route(
    '**/files/*',
    (route) => route.fulfill({ status: 413, json: { code: 'quota_exceeded' } }),
    { times: 1 },
  );
  const buffer = randomBytes(3_000_000);
  const fileChooser = phone.waitForEvent('filechooser');
  await getButton(phone, 'Attach').click();
  await getButton(phone, 'File').click();
  await (await fileChooser).setFiles({ name: 'cart.log', mimeType: 'text/plain', buffer });
  await expect(getText(phone, /Your cloud storage is full/)).toBeVisible();
  await expectNoAxeViolations(phone);

  let resumeUpload = () => {};
  const uploadResumed = new Promise<void>((resolve) => (resumeUpload = resolve));
  await phone.route('**/files/*', (route) => uploadResumed.then(() => route.continue()));
  await getButton(phone, 'Retry syncing cart.log').click();
  await expect(phone.getByRole('progressbar', { name: 'Uploading cart.log' })).toBeVisible();
  await expectNoAxeViolations(phone);
  resumeUpload();

  await getButton(desktop, /^cart\.log/).click();
  const download = desktop.waitForEvent('download');
  await getButton(desktop, 'Download').first().click();
  expect(buffer.equals(await readFile(await (await download).path()))).toBe(true);
  await expect(phone.getByRole('progressbar')).toBeHidden();
});

// tests/phone/account/photo-sync.test.tsx checks that a phone sends this for a HEIC photo.
test("regression 9: a desktop shows the thumbnail and preview of a phone's converted photo", async ({
  openWorkspace,
  account: { device: phone },
}) => {
  const desktop = await openWorkspace({ seed, isDesktop: true });
  await openSeededNote(desktop);
  const content = await readFile(getScanFixturePath('phone-photo.jpg'));
  const op = createInsertOp('attachment', {
    noteId: (await phone.pullRecords()).find(({ entity }) => entity === 'note')!.id,
    kind: 'photo',
    fileName: 'IMG_1.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: content.length,
  });
  await phone.pushOps([op]);
  await phone.uploadFile(op.entityId, content);

  const thumbnail = getButton(desktop, /^IMG_1\.jpg/);
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await thumbnail.click();
  const preview = getButton(desktop, 'Zoom in on IMG_1.jpg');
  await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 1600);
});
