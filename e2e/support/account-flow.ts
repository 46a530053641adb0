import { expect, type Page } from '@playwright/test';
import { runSql } from '../../dev/server/databases';
import type { Inbox } from '../../dev/server/inbox';
import { expectSignedIn, getHeading, getText, openAccount, signInWithPassword } from './account';
import type { OpenDevice } from './account-fixtures';
import { getButton, getField, getTab, getToast, openApp } from './app';
import { DESKTOP } from './fixtures';

const PASSWORD = 'a long pass phrase';

interface FlowOptions {
  page: Page;
  openDevice: OpenDevice;
  email: string;
  backend: { inbox: Inbox; databaseUrl?: string };
}

/** An account's whole life, from the first "+" to its deletion. It uses only the public UI. */
export async function runAccountFlow({ page, openDevice, email, backend }: FlowOptions) {
  await openApp(page);
  await getButton(page, 'New tab').click();
  await getButton(page, 'Start 14-day free trial').click();
  await getField(page, 'Tab name').fill('Thesis');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab')).toHaveCount(2);

  await expect(getText(page, 'Sign in to sync')).toBeVisible();
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(` ${email.toUpperCase()} `);
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Code')).toBeFocused();
  await page.goto((await backend.inbox.readLatestEmail(email)).link);
  await expect(getToast(page)).toHaveText('Signed in');
  expect(page.url()).not.toContain('token');

  await openAccount(page);
  await expect(getText(page, /^1[345] days left · ends/)).toBeVisible();
  await getButton(page, 'Set password').click();
  await getField(page, 'New password').fill(PASSWORD);
  await getButton(page, 'Save password').click();
  await expect(getButton(page, 'Change password')).toBeVisible();

  const desktop = await openDevice(DESKTOP);
  await openApp(desktop);
  await signInWithPassword(desktop, { email, password: PASSWORD });
  await expect(desktop).toHaveURL(/\/account$/);
  await desktop.reload();
  await expect(getText(desktop, '1 MB of 500 MB')).toBeVisible();
  await expectSignedIn(desktop, email);
  await getButton(desktop, 'Write').click();
  await expect(getTab(desktop, 'Thesis')).toBeVisible();
  const cookies = await desktop.context().cookies();

  const listUsers = () =>
    runSql(backend.databaseUrl!, `select from users where email = '${email}'`);
  expect(await listUsers()).toHaveLength(1);
  await getButton(page, 'Delete account').click();
  await expect(getHeading(page, 'Delete your account?')).toBeVisible();
  await getButton(page, 'Delete account').click();
  await expect(getHeading(page, 'Not signed in')).toBeVisible();
  expect(await listUsers()).toHaveLength(0);
  await expect(getText(desktop, 'You’ve been signed out')).toBeVisible();
  await getButton(page, 'Write').click();
  for (const device of [page, desktop]) await expect(getTab(device, 'Thesis')).toBeVisible();
  return { cookies };
}
