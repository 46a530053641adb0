import type { Page } from '@playwright/test';
import appConfig from '../app.json';
import { getHeading } from './support/account';
import { expectNoAxeViolations, getButton, getField, openApp, openNewNote } from './support/app';
import { DESKTOP, expect, test } from './support/fixtures';

function getOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

test('theme, text size and font apply at once, reach the Editor and survive a restart', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await getButton(page, 'Settings').tap();
  await expect(page.getByText(appConfig.expo.version)).toBeVisible();
  await expectNoAxeViolations(page);

  for (const name of ['Dark', 'Largest', 'Monospace']) await getOption(page, name).tap();
  const sample = page.getByText('Explain this error');
  await expect(sample).toHaveCSS('font-size', '20px');
  await expect(sample).toHaveCSS('font-family', /monospace/);
  await expectNoAxeViolations(page);

  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(26, 26, 26)');
  await getButton(page, 'Back').tap();
  await openNewNote(page);
  await expect(getField(page, 'Section text')).toHaveCSS('font-size', '20px');
  await expect(getField(page, 'Section text')).toHaveCSS('font-family', /monospace/);
});

test.describe('on desktop', () => {
  test.use(DESKTOP);

  test('the rail stays, arrow keys choose an option, and each row opens its screen', async ({
    page,
  }) => {
    await openApp(page, undefined, '/settings');
    await expect(getButton(page, 'Settings')).toHaveAttribute('aria-current', 'page');
    await getOption(page, 'System').press('ArrowLeft');
    await expect(getOption(page, 'Dark')).toBeChecked();
    await page.keyboard.press('Tab');
    await expect(getOption(page, 'Medium')).toBeFocused();

    for (const name of ['Recently deleted', 'Privacy', 'Keyboard shortcuts']) {
      await page.keyboard.press('Escape');
      await getButton(page, name).click();
      await expect(getHeading(page, name)).toBeVisible();
    }
    await expect(page.getByRole('dialog')).toContainText(/New note(Alt|Control)Shift\w/);
    await expectNoAxeViolations(page);
  });
});
