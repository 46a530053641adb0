import { setTimeout } from 'node:timers/promises';
import { createInsertOp, createNoteOps } from '../dev/server/test-ops';
import {
  getHeading,
  getText,
  openAccount,
  requestSignInEmail,
  signInWithCode,
  signInWithPassword,
  startTrial,
} from './support/account';
import { expectNoAxeViolations, getButton, getField, getNoteRow, getTab } from './support/app';
import { getBodies, getEditorStatus } from './support/editor';
import { expect } from './support/fixtures';
import { expectSynced, test } from './support/sync';

const seed = { tabs: [{ name: 'Project', notes: [{ title: 'Brief', sections: ['local'] }] }] };

test('a first sync shows progress, and keeps both tabs of one name', async ({
  openWorkspace,
  account,
}) => {
  const [tab, ...ops] = createNoteOps('cloud');
  await account.device.pushOps([tab, ...ops]);
  await account.device.pushOps(
    Array.from({ length: 1000 }, () => createInsertOp('note', { tabId: tab.entityId })),
  );
  const page = await openWorkspace({ seed, isSignedIn: false });
  // Empty pages prolong the pull; a held request would time out on a slow machine.
  await page.route(/pull\?since=[1-9]/, async (route) => {
    const { since, databaseGeneration } = Object.fromEntries(
      new URL(route.request().url()).searchParams,
    );
    await setTimeout(200);
    const json = {
      records: [],
      nextCursor: Number(since),
      hasMore: true,
      remainingCount: 3,
      databaseGeneration,
    };
    await route.fulfill({ json });
  });
  await signInWithPassword(page, account);
  const progressBar = page.getByRole('progressbar', { name: 'Syncing your notes…' });
  await expect(progressBar).not.toHaveAttribute('aria-valuenow', '0');
  await expectNoAxeViolations(page);
  await getButton(page, 'Write').click();
  await expect(getNoteRow(page, 'Brief')).toBeVisible();
  await expect(progressBar).toBeVisible();
  await expectNoAxeViolations(page);

  await page.unrouteAll({ behavior: 'wait' });
  await expect(progressBar).toBeHidden();
  await expect(getTab(page, 'Project')).toBeVisible();
  await expect(getTab(page, 'Project (phone)')).toHaveAttribute('aria-selected', 'true');
});

test('acceptance 11: an expired trial signs out, notes stay editable, and "+" opens the Paywall', async ({
  openWorkspace,
  backend,
  account,
}) => {
  const page = await openWorkspace({ seed });
  await openAccount(page);
  await backend.store.runAction('expire', account.device.customerId);
  await expect(getHeading(page, 'Not signed in')).toBeVisible();
  await expect(getText(page, 'Sync is off')).toBeVisible();

  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await getButton(page, 'Write').click();
  await getNoteRow(page, 'Brief').click();
  await getBodies(page).fill('after the trial');
  await getButton(page, 'Back').click();
  await expect(getNoteRow(page, 'Brief')).toContainText('after the trial');
  await getButton(page, 'New tab').click();
  await expect(getButton(page, 'Restore purchases')).toBeVisible();
  expect(urls.filter((url) => url.includes('/sync/'))).toEqual([]);
});

test('acceptance 12: after Delete account another device finds no tabs, until they are added again', async ({
  openWorkspace,
  backend,
  account,
}) => {
  const a = await openWorkspace({ seed });
  await openAccount(a);
  await getButton(a, 'Delete account').click();
  await expect(getHeading(a, 'Delete your account?')).toBeVisible();
  await getButton(a, 'Delete account').click();
  await expect(getHeading(a, 'Not signed in')).toBeVisible();
  expect(await backend.repository.records.countSince(account.userId, 0)).toBe(0);

  const b = await openWorkspace({ isSignedIn: false });
  await startTrial(b);
  await signInWithCode(b, backend.inbox, account.email);
  const { code } = await requestSignInEmail(a, backend.inbox, account.email);
  await getField(a, 'Code').fill(code);
  await expect(a.getByRole('dialog', { name: 'Add this tab to your account?' })).toBeVisible();
  await expectNoAxeViolations(a);
  await getButton(a, 'Keep on this device').click();
  for (const page of [a, b]) await expectSynced(page);
  await expectNoAxeViolations(a);
  await getButton(b, 'Write').click();
  await expect(b.getByRole('tab')).toHaveAccessibleName('My prompts');

  await getButton(a, /1 tab isn’t syncing/).click();
  await getButton(a, 'Add to this account').click();
  await expect(getNoteRow(b, 'Brief')).toBeVisible();
  await expect(b.getByRole('tab')).toHaveAccessibleName('Project');
});

for (const [plan, ownsProLocal] of [
  ['Free', false],
  ['Pro Local', true],
] as const) {
  test(`${plan} sends no note data`, async ({ openWorkspace }) => {
    const page = await openWorkspace({
      seed: { ...seed, purchases: { ownsProLocal } },
      isSignedIn: false,
    });
    const traffic: string[] = [];
    page.on('request', (request) => traffic.push(`${request.url()} ${request.postData()}`));
    page.on('websocket', (socket) => traffic.push(socket.url()));
    await page.reload();
    await getNoteRow(page, 'Brief').click();
    await getBodies(page).fill('confidential');
    await expect(getEditorStatus(page)).toHaveText('12 characters · Saved');
    await getButton(page, 'Back').click();
    await openAccount(page);
    await expect(getText(page, 'Sync is off')).toBeVisible();
    expect(traffic.filter((line) => /\/sync\/|\/files\/|confidential|Brief/.test(line))).toEqual(
      [],
    );
  });
}
