import type { FileChooser, Page } from '@playwright/test';
import { getButton } from './app';

export function getDialog(page: Page, name: string | RegExp) {
  return page.getByRole('dialog', { name, exact: true });
}

/** Starts an import from the Settings screen. */
export async function chooseImportFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Import /).click();
  await (await chooser).setFiles(files);
}

/** Presses "Export" in Settings or in an open tab menu. */
export async function downloadExport(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, /^Export\b/).click();
  return download;
}
