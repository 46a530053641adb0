import { chromium, type Page } from '@playwright/test';
import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildServiceWorker } from '../scripts/build-service-worker';
import {
  expectNoAxeViolations,
  getButton,
  getField,
  getToast,
  openApp,
  openNewNote,
  readClipboard,
} from './support/app';
import { startBackend } from './support/backend';
import { findChromiumPath } from './support/chromium';
import { expectBodies, getEditorStatus } from './support/editor';
import { test as base, DESKTOP, expect } from './support/fixtures';
import { downloadExport, getDialog } from './support/import-export';

const SCAN_FIXTURE = path.join(__dirname, '../tests/fixtures/scan/clean-page');
const FIRST_BUILD = path.join(__dirname, '../dist/web');
/** A separate Metro export of the app, whose scripts have other content hashes. */
const SECOND_BUILD = path.join(__dirname, '../dist/dev');
const SCRIPT_DIRECTORY = '/_expo/static/js/web';

function copyBuild(buildDirectory: string, siteDirectory: string) {
  cpSync(buildDirectory, siteDirectory, {
    recursive: true,
    filter: (source) => !source.endsWith('.br'),
  });
}

function listScriptPaths(buildDirectory: string) {
  return readdirSync(path.join(buildDirectory, SCRIPT_DIRECTORY))
    .filter((name) => name.endsWith('.js'))
    .map((name) => `${SCRIPT_DIRECTORY}/${name}`)
    .sort();
}

/** Serves a private copy of the production build with the real server's headers. */
const test = base.extend<{ site: { url: string; directory: string; stop(): Promise<void> } }>({
  site: async ({ playwright: _playwright }, provide, testInfo) => {
    const directory = testInfo.outputPath('web');
    copyBuild(FIRST_BUILD, directory);
    const backend = await startBackend({ storage: 'memory', webDirectory: directory });
    let stopped: Promise<void> | undefined;
    const stop = () => (stopped ??= backend.stop());
    await provide({ url: backend.url, directory, stop });
    await stop();
    rmSync(directory, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

test.use(DESKTOP);

async function openCachedApp(page: Page) {
  await openApp(page);
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
}

async function clearHttpCache(page: Page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

async function goOffline(page: Page, site: { stop(): Promise<void> }) {
  await site.stop();
  await clearHttpCache(page);
  await page.context().setOffline(true);
}

/** Leaves no file of the first build on the server. */
async function deploySecondBuild(page: Page, directory: string) {
  rmSync(directory, { recursive: true });
  copyBuild(SECOND_BUILD, directory);
  await buildServiceWorker(directory);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(getToast(page)).toContainText('An update is ready');
}

async function expectRunningBuild(page: Page, buildDirectory: string) {
  const entryPath = listScriptPaths(buildDirectory).find((url) => url.includes('/index-1-'))!;
  await expect(page.locator('script[src*="/index-1-"]')).toHaveAttribute('src', entryPath);
}

async function listCachedScriptPaths(page: Page) {
  const urls = await page.evaluate(async () => {
    const requests = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(requests)).flat().map(({ url }) => new URL(url).pathname);
  });
  return urls.filter((url) => url.startsWith(SCRIPT_DIRECTORY)).sort();
}

/** Export is in a script that loads on first use. */
async function exportOneNote(page: Page) {
  await getButton(page, 'Settings').click();
  await downloadExport(page);
  await expect(getDialog(page, 'Export finished')).toContainText('1 note');
  await getButton(page, 'Done').click();
}

async function scanFixture(page: Page) {
  await getButton(page, 'Scan Text').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose image').click();
  await (await chooser).setFiles(`${SCAN_FIXTURE}.png`);
  const expectedStart = readFileSync(`${SCAN_FIXTURE}.txt`, 'utf8').match(/^[\w ]+/)![0];
  await expect(getField(page, 'Recognised text')).toHaveValue(new RegExp(`^${expectedStart}`), {
    timeout: 60_000,
  });
}

test('the production build has no installability error, and Settings opens the install prompt', async ({
  site,
}) => {
  // An incognito context is never installable.
  const context = await chromium.launchPersistentContext('', {
    executablePath: findChromiumPath(),
  });
  try {
    const page = await context.newPage();
    // The browser's own dialog cannot be driven, so the real event's prompt() only records the call.
    await page.addInitScript(() =>
      window.addEventListener('beforeinstallprompt', (event) => {
        document.body.dataset.installPrompt = 'offered';
        Object.assign(event, {
          prompt: async () => (document.body.dataset.installPrompt = 'shown'),
        });
      }),
    );
    await page.goto(`${site.url}/settings`);
    const session = await context.newCDPSession(page);
    expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
    expect((await session.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);

    await expect(page.locator('body')).toHaveAttribute('data-install-prompt', 'offered');
    await getButton(page, /^Install /).click();
    await expect(page.locator('body')).toHaveAttribute('data-install-prompt', 'shown');
    await page.evaluate(() => window.dispatchEvent(new Event('appinstalled')));
    await expect(getButton(page, /^Install /)).toHaveCount(0);
  } finally {
    await context.close();
  }
});

test('without a network the app restarts, edits, copies, scans and exports', async ({
  page,
  site,
}) => {
  test.slow();
  await openCachedApp(page);
  await openNewNote(page);
  await page.keyboard.type('Online');
  await scanFixture(page);

  await goOffline(page, site);
  await page.goto('/');
  await expectBodies(page, ['Online']);
  await getField(page, 'Section text').fill('Offline');
  await getButton(page, 'Copy').last().click();
  await expect(getToast(page)).toContainText('Prompt copied');
  expect(await readClipboard(page)).toBe('Offline');
  await scanFixture(page);

  await page.goto('/settings');
  await downloadExport(page);
  await expect(getDialog(page, 'Export finished')).toContainText('1 note');
});

test('a second build waits for the writer, then replaces the first with unsaved text kept', async ({
  page,
  site,
}) => {
  const secondScriptPaths = listScriptPaths(SECOND_BUILD);
  expect(listScriptPaths(FIRST_BUILD).filter((url) => !secondScriptPaths.includes(url))).toEqual(
    expect.arrayContaining([
      expect.stringContaining('/index-'),
      expect.stringContaining('/flows-'),
    ]),
  );
  await openCachedApp(page);
  await openNewNote(page);
  await expect(getToast(page)).toBeEmpty();
  await page.keyboard.type('Before');
  await deploySecondBuild(page, site.directory);
  await page.keyboard.type(', during');
  await expectRunningBuild(page, FIRST_BUILD);

  // One task types and restarts, so no autosave can run in between.
  await getButton(page, 'Restart').evaluate((button: HTMLElement) => {
    document.execCommand('insertText', false, ', unsaved');
    button.click();
  });
  await expectRunningBuild(page, SECOND_BUILD);
  await expectBodies(page, ['Before, during, unsaved']);

  await expect.poll(() => listCachedScriptPaths(page)).toEqual(secondScriptPaths);
  await goOffline(page, site);
  await page.reload();
  await expectRunningBuild(page, SECOND_BUILD);
  await exportOneNote(page);
});

test('the first build still loads its scripts after the server has replaced them', async ({
  page,
  site,
}) => {
  await openCachedApp(page);
  await openNewNote(page);
  await page.keyboard.type('Before');
  await deploySecondBuild(page, site.directory);
  await clearHttpCache(page);
  await exportOneNote(page);
  await expectRunningBuild(page, FIRST_BUILD);
});

test('an update does not restart the app while text cannot be stored', async ({ page, site }) => {
  await openCachedApp(page);
  await openNewNote(page);
  const restoreWrites = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await page.keyboard.type('Not stored yet');
  await deploySecondBuild(page, site.directory);
  await getButton(page, 'Restart').click();
  await expect(getToast(page)).toContainText('The update will wait');
  await expect(getEditorStatus(page)).toContainText('Not saved');
  await expectRunningBuild(page, FIRST_BUILD);

  await restoreWrites.evaluate((restore) => restore());
  await getButton(page, 'Settings').click();
  await getButton(page, /^Restart to update/).click();
  await expectRunningBuild(page, SECOND_BUILD);
  await getButton(page, 'Write').click();
  await expectBodies(page, ['Not stored yet']);
});

test('the page has the theme’s colour before the app loads', async ({ page }) => {
  await openApp(page);
  await page.addInitScript(() =>
    // This state precedes deferred scripts, such as the app's.
    document.addEventListener(
      'readystatechange',
      () => (document.body.dataset.initialColor = getComputedStyle(document.body).backgroundColor),
      { once: true },
    ),
  );
  for (const [theme, colorScheme, expected] of [
    ['Dark', 'light', 'rgb(26, 26, 26)'],
    ['System', 'dark', 'rgb(26, 26, 26)'],
    ['Light', 'dark', 'rgb(255, 255, 255)'],
  ] as const) {
    await getButton(page, 'Settings').click();
    await page.getByRole('radio', { name: theme }).click();
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('softreturn:theme')))
      .toBe(theme.toLowerCase());
    await page.emulateMedia({ colorScheme });
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-initial-color', expected);
  }
});

test('the first note requests persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () =>
      Boolean((document.body.dataset.persistence = 'requested'));
  });
  await openCachedApp(page);
  await openNewNote(page);
  await expect(page.locator('body')).not.toHaveAttribute('data-persistence');
  await page.keyboard.type('Keep this');
  await expect(page.locator('body')).toHaveAttribute('data-persistence', 'requested');
});

test.describe('with Safari’s user agent', () => {
  test.use({
    userAgent:
      'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15',
  });

  test('Install explains Add to Dock', async ({ page }) => {
    await openApp(page, undefined, '/settings');
    await getButton(page, /^Install /).click();
    await expect(getDialog(page, 'Install Softreturn')).toContainText('Add to Dock');
    await expectNoAxeViolations(page);
  });
});
