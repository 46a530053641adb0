import type { Page } from '@playwright/test';
import type { WorkspaceSeed } from '../../dev/seedWorkspace';
import type { TestAccount } from '../../dev/server/test-stack';
import { getText, signInWithPassword } from './account';
import { test as base } from './account-fixtures';
import { getButton, openApp } from './app';
import { DESKTOP, expect } from './fixtures';

interface DeviceOptions {
  seed?: WorkspaceSeed;
  isDesktop?: boolean;
  isSignedIn?: boolean;
}

interface SyncFixtures {
  account: TestAccount;
  /** Opens the Workspace in a browser profile of its own, by default synced with `account`. */
  openWorkspace(options?: DeviceOptions): Promise<Page>;
}

/** Starts and ends on the Account screen. */
export async function expectSynced(page: Page) {
  await expect(getText(page, 'Last synced just now')).toBeVisible();
  await expect(getText(page, /^0 changes waiting$/)).toBeVisible();
}

export async function readCloudBodies({ device }: TestAccount) {
  const records = await device.pullRecords();
  return records.flatMap(({ record }) => (record && 'body' in record ? record.body : [])).sort();
}

/** Runs against the API on PostgreSQL. Each test has its own trial account. */
export const test = base.extend<SyncFixtures>({
  serviceWorkers: 'block',
  account: async ({ backend }, provide) => provide(await backend.createAccount()),
  openWorkspace: ({ openDevice, account }, provide) =>
    provide(async ({ seed, isDesktop = false, isSignedIn = true } = {}) => {
      const page = await openDevice(isDesktop ? DESKTOP : {});
      await openApp(page, seed);
      if (isSignedIn) {
        await signInWithPassword(page, account);
        await expectSynced(page);
        await getButton(page, 'Write').click();
      }
      return page;
    }),
});
