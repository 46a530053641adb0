import type { Page } from '@playwright/test';
import { getButton, getField, openApp } from '../support/app';
import { DESKTOP, expect, test } from '../support/fixtures';
import { pickInput } from './support/random-inputs';
import { planRuns, readIntegerVariable } from './support/runs';
import { waitForValidScreen } from './support/screen-inspection';

const DEVICES = Object.entries({ touch: {}, mouse: DESKTOP });
const INPUT_COUNT = readIntegerVariable('FAULT_INPUT_COUNT', 80);
const MAX_INPUTS_PER_RUN = 250;
const REPORTED_INPUT_COUNT = 15;
/** The static server has no API, and Chromium logs each 404 response as a console error. */
const API_PATH = /^\/(auth|billing|dev)\//;
/** Tesseract writes this to stderr when it loads a language. */
const RECOGNIZER_WARNING = 'Warning: Parameter not found';

async function confineToOrigin(page: Page, origin: string) {
  const context = page.context();
  await context.route(
    (url) => url.origin !== origin,
    (route) => route.abort(),
  );
  context.on('page', (popup) => void popup.close());
  page.on('filechooser', (chooser) => {
    const file = { name: 'note.txt', mimeType: 'text/plain', buffer: Buffer.from('Picked text') };
    // A later input can remove the chooser's element first.
    chooser.setFiles(file).catch(() => undefined);
  });
}

/** Shows that the screen is not stuck: its own controls lead to a new note, which is saved. */
async function expectWritableWorkspace(page: Page) {
  const exitButton = getButton(page, /^(Cancel|Close|Back|Done)$/).or(getButton(page, 'Write'));
  await expect(async () => {
    await page.keyboard.press('Escape');
    if (await page.getByRole('tablist').isVisible()) return;
    await exitButton.first().click({ timeout: 2000 });
    await expect(page.getByRole('tablist')).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000, intervals: [0] });
  await page.keyboard.press('Alt+Shift+D');
  const body = getField(page, 'Section text').and(page.locator(':focus'));
  await body.fill('Still writable');
  await expect(page.locator('[data-testid=editor-status]:not([aria-hidden=true] *)')).toContainText(
    '· Saved',
  );
}

for (const [deviceName, deviceOptions] of DEVICES) {
  test.describe(() => {
    test.use({ ...deviceOptions, serviceWorkers: 'block' });
    const name = `random ${deviceName} input causes no error and no invalid screen`;
    const runs = planRuns(name, Math.ceil(INPUT_COUNT / DEVICES.length), MAX_INPUTS_PER_RUN);

    for (const { title, stepCount, createRandom } of runs) {
      test(title, async ({ page, baseURL, hasTouch, viewport, pageErrors }, testInfo) => {
        test.setTimeout(testInfo.timeout + stepCount * 2000);
        page.on('console', (message) => {
          const path = message.location().url.replace(baseURL!, '');
          if (message.type() !== 'error' || API_PATH.test(path)) return;
          if (message.text().startsWith(RECOGNIZER_WARNING)) return;
          pageErrors.push(new Error(`Console error at ${path}: ${message.text()}`));
        });
        await confineToOrigin(page, baseURL!);
        await openApp(page, undefined, '/?demo');

        const context = { page, hasTouch, random: createRandom(), initialWidth: viewport!.width };
        const descriptions: string[] = [];
        try {
          let controls = await waitForValidScreen(page);
          while (descriptions.length < stepCount) {
            const input = pickInput({ ...context, controls });
            descriptions.push(`${descriptions.length + 1}: ${input.description}`);
            await input.perform();
            controls = await waitForValidScreen(page);
            if (pageErrors.length > 0) throw pageErrors[0];
          }
          await expectWritableWorkspace(page);
        } catch (cause) {
          const latestInputs = descriptions.slice(-REPORTED_INPUT_COUNT).join('\n');
          throw new Error(`Failed at ${page.url()} after these inputs:\n${latestInputs}`, {
            cause,
          });
        }
      });
    }
  });
}
