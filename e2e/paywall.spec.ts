import { DAY_MS } from '../contract/limits';
import { getHeading, getText, openAccount, pressDevControl } from './support/account';
import { expectNoAxeViolations, getButton, getField, openApp } from './support/app';
import { DESKTOP, expect, test } from './support/fixtures';

test('acceptance 2: "+" on the Free plan opens the Paywall and creates no tab', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'New tab').tap();
  await expect(getHeading(page, 'A tab for every project')).toBeVisible();
  await expect(getText(page, '$19.99 / year')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.goBack();
  await expect(page.getByRole('tab')).toHaveCount(1);

  // The abandoned action does not run after a later purchase.
  await page.goForward();
  await getButton(page, 'Buy Pro Everywhere').tap();
  await expect(getText(page, 'Sign in to sync')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(1);
});

test('acceptance 7: Pro Local creates five tabs, with sync off and no sign-in', async ({
  page,
}) => {
  await openApp(page);
  for (let tabCount = 2; tabCount <= 6; tabCount++) {
    await getButton(page, 'New tab').tap();
    if (tabCount === 2) await getButton(page, 'Buy Pro Local').tap();
    await expect(getField(page, 'Tab name')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('tab')).toHaveCount(tabCount);
  }
  await page.reload();
  await expect(page.getByRole('tab')).toHaveCount(6);
  await openAccount(page);
  await expect(getText(page, 'Unlimited tabs on this phone. No sign-in required.')).toBeVisible();
  await expect(getText(page, 'Sync is off')).toBeVisible();
  await getButton(page, 'See plans').tap();
  await expect(getHeading(page, 'Compare plans')).toBeVisible();
});

test('a trial warns three days ahead, then expires while the app runs offline', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, { purchases: { trialEndsAt: Date.now() + 2 * DAY_MS } });
  const warning = getText(
    page,
    /^Your trial ends on .+ All tabs stay editable; sync and new tabs stop/,
  );
  await expect(warning).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(async () => (await warning.boundingBox())!.width).toBeGreaterThan(200);
  await getButton(page, 'Dismiss').tap();
  await page.reload();
  await expect(getButton(page, 'New tab')).toBeVisible();
  await expect(warning).toBeHidden();

  await page.clock.fastForward(2 * DAY_MS + 60_000);
  await expect(getText(page, 'Your trial has ended.')).toBeVisible();
  await getButton(page, 'See plans').tap();
  await expect(getText(page, 'You’ve used your free trial.')).toBeVisible();
  await expect(getButton(page, 'Start 14-day free trial')).toBeHidden();
});

test('the developer controls replace the notes and keep the plan', async ({ page }) => {
  await openApp(page, { purchases: { ownsProLocal: true } }, '/?dev');
  await getButton(page, 'Developer controls').tap();
  await getButton(page, 'Sample projects').tap();
  await expect(page.getByRole('tab')).toHaveCount(6);
  await openAccount(page);
  await expect(getText(page, /^Pro Local$/)).toBeVisible();
});

test.describe('on desktop', () => {
  test.use(DESKTOP);

  test('only a successful purchase runs the blocked action, and only once', async ({ page }) => {
    await openApp(page, undefined, '/?dev');
    await getButton(page, 'New tab').click();
    await expect(getText(page, 'This computer only. No account.')).toBeVisible();
    await getButton(page, 'Restore purchases').click();
    await expect(page.getByRole('alert')).toContainText('Nothing was restored');
    for (const [outcome, message] of [
      ['cancel', 'Purchase cancelled'],
      ['fail', 'The purchase didn’t go through'],
      ['offline', "Can't reach the server"],
      ['wait', 'Waiting for the store'],
    ] as const) {
      await pressDevControl(page, outcome);
      await getButton(page, 'Buy Pro Local').click();
      await expect(page.getByRole('alert')).toContainText(message);
    }
    await expect(getButton(page, 'Buy Pro Everywhere')).toBeDisabled();
    await getButton(page, 'Cancel').click();

    await pressDevControl(page, 'succeed');
    await getButton(page, 'Start 14-day free trial').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await expect(getField(page, 'Tab name')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('tab')).toHaveCount(2);
  });
});
