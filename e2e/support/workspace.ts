import { expect, type Locator, type Page } from '@playwright/test';
import { buildWorkspaceSeed } from '../../tests/support/workspace-seed';
import { getButton, getTab, openApp } from './app';
import { getCenter } from './touch';

export function openWorkspace(page: Page, noteCounts: Record<string, number>) {
  return openApp(page, buildWorkspaceSeed(noteCounts));
}

export function buildNumberedTabs(tabCount: number) {
  return Object.fromEntries(
    Array.from({ length: tabCount }, (_, index) => [`Tab ${index + 1}`, 1]),
  );
}

function readLabels(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel?.split(',')[0]),
  );
}

export function readTabNames(page: Page) {
  return readLabels(page.locator('[role=tab]'));
}

export async function expectTabNames(page: Page, expected: string[]) {
  await expect.poll(() => readTabNames(page)).toEqual(expected);
}

export async function expectRowTitles(page: Page, expected: string[]) {
  await expect
    .poll(() => readLabels(page.getByRole('tabpanel').getByTestId('note-row')))
    .toEqual(expected);
}

export async function expectActiveTab(page: Page, name: string) {
  await expect(getTab(page, name)).toHaveAttribute('aria-selected', 'true');
  await expect(getTab(page, name)).toBeInViewport({ ratio: 0.95 });
  await expect(page.getByRole('tabpanel', { name, exact: true })).toBeInViewport({ ratio: 0.99 });
}

export async function chooseMenuAction(page: Page, name: string | RegExp) {
  await getButton(page.getByRole('dialog').last(), name).click();
}

/** Right-clicks `target` and presses each of `names` in the dialogs that follow. */
export async function runMenuActions(target: Locator, ...names: string[]) {
  await target.click({ button: 'right' });
  for (const name of names) await chooseMenuAction(target.page(), name);
}

/** Leaves the mouse button down over `target`. */
export async function startMouseDrag(source: Locator, target: Locator) {
  const { mouse } = source.page();
  const { x, y } = await getCenter(target);
  await source.hover({ position: { x: 16, y: 20 } });
  await mouse.down();
  await mouse.move(x - 16, y, { steps: 6 });
}
