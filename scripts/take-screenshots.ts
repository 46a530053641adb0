import { chromium, type Browser, type Page } from '@playwright/test';
import path from 'node:path';
import { getButton, getNoteRow, getTab } from '../e2e/support/app';
import { findChromiumPath } from '../e2e/support/chromium';
import { serveDirectory } from '../e2e/support/static-server';
import { REPOSITORY_ROOT } from './export-app';

const SETTLE_DELAY_MS = 500;

async function openDemo(
  browser: Browser,
  url: string,
  width: number,
  height: number,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
  });
  await page.goto(`${url}/?demo`);
  await getTab(page, 'Website').waitFor();
  return page;
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(REPOSITORY_ROOT, `docs/images/${name}.png`) });
}

/** Photographs the demo workspace of dist/dev for the README. */
async function takeScreenshots(): Promise<void> {
  const server = await serveDirectory('dist/dev');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });

  const phone = await openDemo(browser, server.url, 390, 780);
  await saveScreenshot(phone, 'workspace');
  await phone.emulateMedia({ colorScheme: 'dark' });
  await getNoteRow(phone, 'Checkout bug').tap();
  await getButton(phone, 'Copy').tap();
  await saveScreenshot(phone, 'editor');

  const desktop = await openDemo(browser, server.url, 1100, 780);
  await getNoteRow(desktop, 'Checkout bug').tap();
  await saveScreenshot(desktop, 'desktop');

  await browser.close();
  await server.close();
}

void takeScreenshots();
