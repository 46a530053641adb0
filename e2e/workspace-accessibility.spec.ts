import { buildWorkspaceSeed } from '../tests/support/workspace-seed';
import { expectNoAxeViolations, getButton, getNoteRow, getTab, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseMenuAction, runMenuActions } from './support/workspace';

const JAPANESE_NAME = '京都旅行の計画と予約'.repeat(4);
const ARABIC_NAME = 'خطة الرحلة إلى كيوتو والحجوزات والمطاعم';
const EMOJI_NAME = '🍣🎌'.repeat(20);

for (const [width, colorScheme] of [
  [320, 'light'],
  [1280, 'dark'],
] as const) {
  test.describe(`${width} px, ${colorScheme}, largest text`, () => {
    const isPhone = width < 900;
    test.use({
      viewport: { width, height: 700 },
      colorScheme,
      hasTouch: isPhone,
      isMobile: isPhone,
    });

    test('every Workspace state passes axe and fits the window', async ({ page }, testInfo) => {
      async function checkState(name: string) {
        await expectNoAxeViolations(page);
        const rightEdges = await page
          .getByRole('button')
          .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().right));
        expect(Math.max(...rightEdges)).toBeLessThanOrEqual(width);
        await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      }
      await openApp(page, {
        ...buildWorkspaceSeed({ Work: 3, [JAPANESE_NAME]: 1, [ARABIC_NAME]: 1, [EMOJI_NAME]: 1 }),
        deviceValues: { settings: { textSize: 'extraLarge' } },
      });
      await getTab(page, ARABIC_NAME).click();
      await checkState('list');
      await runMenuActions(getTab(page, JAPANESE_NAME));
      await checkState('tab-menu');
      await chooseMenuAction(page, 'Archive');
      await getButton(page, 'New tab').click();
      await page.keyboard.insertText('a'.repeat(41));
      await checkState('rename');
      await page.keyboard.press('Escape');
      await getTab(page, 'Work').click();
      await runMenuActions(getNoteRow(page, 'Work 1'), 'Select');
      await checkState('selection');
      await getButton(page, 'Delete').click();
      await page.keyboard.press('Alt+Shift+S');
      await page.getByRole('searchbox').fill('text');
      await getButton(page, 'Search all tabs').click();
      await expect(page.getByText('5 results')).toBeVisible();
      await checkState('search');
      for (const name of ['All tabs', 'Archived', 'Recently deleted']) {
        await getButton(page, name).press('Enter');
        await expect(page.getByRole('heading', { name })).toBeVisible();
        await checkState(name);
        if (name === 'Archived') await getButton(page, 'Back').click();
      }
    });
  });
}
