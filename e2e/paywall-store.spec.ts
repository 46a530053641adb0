// `?store` runs the production billing against the development server's stand-in store.
import type { Page, Route } from '@playwright/test';
import { DAY_MS } from '../contract/limits';
import { getHeading, getText, openAccount } from './support/account';
import { test } from './support/account-fixtures';
import { getButton, getField, getToast, openApp } from './support/app';
import { expect } from './support/fixtures';

async function openStorePage(page: Page, buttonName: string) {
  const opened = page.context().waitForEvent('page');
  await getButton(page, buttonName).click();
  return opened;
}

async function chooseInStore(storePage: Page, choice: string) {
  await getButton(storePage, choice).click();
  await expect(storePage.getByText('You can go back to Softreturn.')).toBeVisible();
  await storePage.close();
}

test('Buy, Restore on another device, and Manage follow the store', async ({
  page,
  openDevice,
}) => {
  await openApp(page, undefined, '/?store');
  await getButton(page, 'New tab').click();
  await chooseInStore(await openStorePage(page, 'Buy Pro Everywhere'), 'Cancel');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('alert')).toContainText('Purchase cancelled');
  await chooseInStore(await openStorePage(page, 'Buy Pro Everywhere'), 'Pay');
  await getField(page, 'Tab name').press('Enter');
  await expect(page.getByRole('tab')).toHaveCount(2);

  const newPhone = await openDevice();
  await openApp(newPhone, undefined, '/plans?store');
  await chooseInStore(await openStorePage(newPhone, 'Restore purchases'), 'Restore purchases');
  await expect(getText(newPhone, 'Sign in to sync')).toBeVisible();

  await openAccount(page);
  for (const [choice, badge] of [
    ['Fail the next payment', 'Payment due'],
    ['Renew now', 'Active'],
    ['Cancel subscription', 'Pro expired'],
  ] as const) {
    await chooseInStore(await openStorePage(page, 'Manage subscription'), choice);
    // A headless page never leaves the foreground.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getText(page, badge)).toBeVisible();
  }
});

test('a payment made after the app was closed arrives, and only a refund takes it back', async ({
  page,
  backend,
}) => {
  await openApp(page, undefined, '/plans?store');
  const storePage = await openStorePage(page, 'Buy Pro Local');
  await page.goto('about:blank');
  await expect(getHeading(storePage, 'Pro Local')).toBeVisible();
  const customerId = new URL(storePage.url()).searchParams.get('customerId')!;
  await chooseInStore(storePage, 'Pay');
  await openApp(page, undefined, '/account?store');
  await expect(getText(page, 'No sign-in required.')).toBeVisible();

  await backend.store.runAction('refund', customerId);
  backend.setFault({ mode: 'dropRequest' });
  await getButton(page, 'See plans').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(getText(page, 'Yours to keep')).toBeVisible();
  backend.setFault(null);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Buy Pro Local')).toBeVisible();
});

test('the Account rows stay in place when the store’s URL arrives', async ({ page }) => {
  await openApp(page, { purchases: { trialEndsAt: Date.now() + 9 * DAY_MS } }, '/?store');
  const heldRoute = new Promise<Route>(
    (resolve) => void page.route('**/billing/products*', resolve),
  );
  await openAccount(page);
  const route = await heldRoute;
  const initialBox = await getButton(page, 'Privacy').boundingBox();
  await route.continue();
  await expect(getButton(page, 'Manage subscription')).toBeVisible();
  expect(await getButton(page, 'Privacy').boundingBox()).toEqual(initialBox);
});

test('a trial whose response was lost starts on the next attempt', async ({ page, backend }) => {
  await openApp(page, undefined, '/plans?store');
  await expect(getText(page, '$9.99 once')).toBeVisible();
  backend.setFault({ mode: 'dropResponse', pathPrefix: '/billing/trial' });
  await getButton(page, 'Start 14-day free trial').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  backend.setFault(null);
  await getButton(page, 'Start 14-day free trial').click();
  await expect(getToast(page)).toHaveText('Your 14-day trial has started');
});
