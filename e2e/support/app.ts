import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { WorkspaceSeed } from '../../dev/seedWorkspace';
import { seedBrowserStorage } from './browser-storage';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}

/** A row of the active tab's list; its accessible name starts with the title and a comma. */
export function getNoteRow(page: Page, title: string) {
  return page
    .getByRole('tabpanel')
    .getByRole('button', { name: `${title},` })
    .first();
}

export function getToast(page: Page) {
  return page.getByTestId('toast');
}

/** Opens the app on a fresh install, or on `seed`. `url` may be absolute. */
export async function openApp(page: Page, seed?: WorkspaceSeed, url = '/') {
  if (seed) await seedBrowserStorage(page, seed, URL.canParse(url) ? new URL(url).origin : '');
  await page.goto(url);
  await expect(page.getByRole('main').or(page.getByRole('dialog')).first()).toBeVisible();
}

export async function openNewNote(page: Page) {
  await getButton(page, 'New note').first().click();
  await expect(getField(page, 'Section text').last()).toBeFocused();
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function expectNoAxeViolations(page: Page) {
  // A fade that is under way lowers the measured contrast. A hidden page's animations never advance.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ effect }) =>
          effect?.getTiming().iterations === Infinity ||
          !(effect as KeyframeEffect).target?.checkVisibility(),
      ),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => ({ id, nodes: nodes.map((node) => node.html) })),
  ).toEqual([]);
}
