import type { FileChooser, Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const getScanFixturePath = (name: string) =>
  path.resolve(__dirname, '../../tests/fixtures/scan', name);

/** Presses `button` and answers the file chooser that it opens. */
export async function chooseFiles(button: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Pastes a PNG file through the real clipboard, with `text` as its other representation. */
export async function pasteImage(page: Page, imagePath: string, text?: string) {
  await page.evaluate(
    ({ bytes, plainText }) => {
      const image = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
      const item = { 'image/png': image, ...(plainText && { 'text/plain': plainText }) };
      return navigator.clipboard.write([new ClipboardItem(item)]);
    },
    { bytes: [...readFileSync(imagePath)], plainText: text },
  );
  await page.keyboard.press('Control+V');
}

/** Drags files from outside the browser over `target`. Resolves with the function that drops them. */
export async function dragFiles(target: Locator, files: string[]) {
  const session = await target.page().context().newCDPSession(target.page());
  const { x, y } = (await target.boundingBox())!;
  const event = { x: x + 5, y: y + 5, data: { items: [], files, dragOperationsMask: 1 } };
  await session.send('Input.dispatchDragEvent', { ...event, type: 'dragEnter' });
  return () => session.send('Input.dispatchDragEvent', { ...event, type: 'drop' });
}
