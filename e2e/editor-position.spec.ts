import type { Page } from '@playwright/test';
import { expectNoAxeViolations, getButton, getTab, openApp } from './support/app';
import { expectBodies, getBodies, openEditor, readSelection, selectRange } from './support/editor';
import { DESKTOP, expect, test } from './support/fixtures';

const SECTIONS = Array.from({ length: 20 }, (_, index) => `Part ${index} ${'word '.repeat(150)}`);

async function measureBodyTop(page: Page, index: number) {
  await expect(getBodies(page)).toHaveCount(SECTIONS.length);
  // A scroll event is dispatched with the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  return Math.round((await getBodies(page).nth(index).boundingBox())!.y);
}

test('a link to an unknown note explains it and leads to the Workspace', async ({ page }) => {
  await openApp(page, undefined, '/notes/unknown');
  await expect(page.getByRole('heading', { name: 'Note not found' })).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Show my notes').tap();
  await expect(getTab(page, 'My prompts')).toBeVisible();
});

test('a window that becomes wide keeps the text and the cursor', async ({ page }) => {
  await openEditor(page, [{ sections: ['one three'] }], {
    deviceValues: { settings: { textSize: 'extraLarge', isMonospace: true } },
  });
  await selectRange(getBodies(page), 4);
  await page.keyboard.type('two ');
  await page.setViewportSize(DESKTOP.viewport);
  await expect(getTab(page, 'Website')).toBeVisible();
  await expectBodies(page, ['one two three']);
  expect(await readSelection(getBodies(page))).toEqual([8, 8]);
  await expect(getBodies(page)).toHaveCSS('font-size', '20px');
  await expect(getBodies(page)).toHaveCSS('font-family', /monospace/);
});

test.describe('desktop', () => {
  test.use(DESKTOP);

  test('the cursor and scroll position survive a tab switch and a restart', async ({ page }) => {
    await openEditor(page, [{ sections: SECTIONS }], { tabs: [{ name: 'Thesis' }] });
    await expect(getBodies(page)).toHaveCount(SECTIONS.length);
    const body = getBodies(page).nth(12);
    await body.scrollIntoViewIfNeeded();
    await selectRange(body, 5, 7);
    const expectedTop = await measureBodyTop(page, 12);

    await page.keyboard.press('Alt+Shift+2');
    await expect(getBodies(page)).toHaveCount(0);
    await page.keyboard.press('Alt+Shift+H');
    await page.keyboard.press('Alt+Shift+1');
    await expect(body).toBeFocused();
    expect(await measureBodyTop(page, 12)).toBe(expectedTop);

    await page.reload();
    expect(await measureBodyTop(page, 12)).toBe(expectedTop);
    await expect(body).toBeFocused();
    expect(await readSelection(body)).toEqual([5, 7]);
  });

  test('a search result selects its match and scrolls to it', async ({ page }) => {
    await openEditor(page, [
      { sections: ['open'] },
      { title: 'Long', sections: SECTIONS.with(15, 'the needle') },
    ]);
    await page.getByPlaceholder('Search Website').fill('needle');
    await getButton(page, /^Long,/).click();
    await expect(getBodies(page)).toHaveCount(SECTIONS.length);
    await expect(getBodies(page).nth(15)).toBeInViewport();
    await expect(getBodies(page).nth(15)).toBeFocused();
    expect(await readSelection(getBodies(page).nth(15))).toEqual([4, 10]);
  });
});
