import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { AppState, Linking } from 'react-native';
import { sendRequest } from '../../../app/features/api/apiClient';
import { getAttachmentFiles } from '../../../app/features/attachments/attachmentFiles';
import { fetchAccount } from '../../../app/features/auth/account';
import { getSessionStore } from '../../../app/features/auth/sessionStore';
import { getCurrentEntitlement } from '../../../app/features/billing/entitlementStore';
import { relaunchApp } from '../../../app/platform/relaunchApp';
import { TRIAL_DURATION_MS } from '../../../contract/entitlement';
import { createFakeBilling } from '../../../dev/billing-fake';
import { pressButton, renderApp } from '../support/render-app';
import { startApi } from './start-api';

jest.mock('../../../app/platform/relaunchApp', () => ({ relaunchApp: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

const SEED = {
  tabs: [{ name: 'Thesis', notes: [{ title: 'Abstract', sections: ['Cut this.'] }] }],
};

let api;
beforeAll(async () => (api = await startApi()));
afterAll(() => api.stop());

function countTabs(runtime) {
  return runtime.database.getState().tabs.length;
}

async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

function emitEvent(source, type, event) {
  const listeners = jest
    .mocked(source.addEventListener)
    .mock.calls.filter(([name]) => name === type);
  return act(async () => listeners.forEach(([, listener]) => listener(event)));
}

async function startTrial() {
  await pressButton('Account');
  await pressButton('See plans');
  await pressButton('Start 14-day free trial');
  await screen.findByText('Trial');
}

async function requestEmail(email) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await pressButton('Email me a link');
  await screen.findByLabelText('Code');
  return api.inbox.readLatestEmail(email);
}

async function startTrialAndRequestEmail(email) {
  await startTrial();
  return requestEmail(email);
}

test('acceptance 2: "+" on the Free plan opens the Paywall and creates no tab', async () => {
  const { runtime } = await renderApp({ apiBaseUrl: api.url });
  await pressButton('Account');
  await screen.findByText('One tab on this phone. No time limit.');
  await pressButton('Write');
  expect(api.fetch).not.toHaveBeenCalled();

  await pressButton('New tab');
  expect(await screen.findByText(/9\.99 once$/)).toBeOnTheScreen();
  expect(countTabs(runtime)).toBe(1);
});

test('acceptance 7: Pro Local creates five tabs, with sync off and no sign-in', async () => {
  const { runtime } = await renderApp({ createBilling: createFakeBilling });
  await pressButton('New tab');
  await pressButton('Buy Pro Local');
  await waitFor(() => expect(countTabs(runtime)).toBe(2));
  for (let index = 0; index < 4; index++) await pressButton('New tab');
  expect(countTabs(runtime)).toBe(6);

  await pressButton('Account');
  expect(await screen.findByText('Sync is off')).toBeOnTheScreen();
  expect(screen.getByText('Unlimited tabs on this phone. No sign-in required.')).toBeOnTheScreen();
});

test('a build without a server offers nothing that it cannot sell', async () => {
  await renderApp();
  await pressButton('New tab');
  await screen.findByText('Plans and sync aren’t available');
  expect(screen.queryAllByRole('button', { name: /trial|Buy|Restore|Sign in|Retry/ })).toEqual([]);
});

test('acceptance 11: an expired trial signs out, keeps the notes and blocks "+"', async () => {
  let clockOffsetMs = 0;
  const { runtime } = await renderApp({
    seed: SEED,
    apiBaseUrl: api.url,
    getCurrentTime: () => Date.now() + clockOffsetMs,
  });
  const { token } = await startTrialAndRequestEmail('expiry@example.com');
  await emitEvent(Linking, 'url', { url: `softreturn://sign-in#token=${token}` });
  await screen.findByText('Signed in as expiry@example.com');
  expect(setItemAsync).toHaveBeenCalledWith('test.refreshToken', expect.any(String), {
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });

  clockOffsetMs = TRIAL_DURATION_MS;
  await emitEvent(AppState, 'change', 'active');
  await screen.findByText('Not signed in');
  await waitFor(async () => expect(await getItemAsync('test.refreshToken')).toBeNull());
  await pressButton('Write');
  expect(
    await screen.findByText(/^Your trial has ended\. All tabs stay editable/),
  ).toBeOnTheScreen();
  expect(runtime.database.getState().notes.size).toBe(1);
  await pressButton('New tab');
  expect(await screen.findByText(/You’ve used your free trial/)).toBeOnTheScreen();
  expect(countTabs(runtime)).toBe(1);
});

test('regression 19: after a lost refresh response, five requests share one more refresh', async () => {
  const email = 'refresh@example.com';
  const { runtime } = await renderApp({ apiBaseUrl: api.url });
  await fillField('Code', (await startTrialAndRequestEmail(email)).code);
  await screen.findByText('0 MB of 500 MB');

  await act(async () => {
    const body = { refreshToken: await getItemAsync('test.refreshToken') };
    await sendRequest(runtime, { method: 'POST', path: '/auth/refresh', body });
    await Promise.all(Array.from({ length: 5 }, () => fetchAccount(runtime)));
  });
  expect(api.fetch.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(2);
  expect(screen.getByText(`Signed in as ${email}`)).toBeOnTheScreen();
});

test('a phone restored without customerSecret signs in on the rest of its trial', async () => {
  const firstRun = await renderApp({ apiBaseUrl: api.url });
  await startTrial();
  const { trialEndsAt } = getCurrentEntitlement(firstRun.runtime);
  await firstRun.closeApp();
  await deleteItemAsync('test.customerSecret');

  const { runtime } = await renderApp({ storage: firstRun.storage, apiBaseUrl: api.url });
  await pressButton('Account');
  await fillField('Code', (await requestEmail('restored@example.com')).code);
  await screen.findByText('Signed in as restored@example.com');
  expect(getCurrentEntitlement(runtime)).toMatchObject({ state: 'trial', trialEndsAt });
});

test('a link launches the app and signs in; "Erase this phone" then keeps only the plan', async () => {
  const email = 'erase@example.com';
  const firstRun = await renderApp({ seed: SEED, apiBaseUrl: api.url });
  const { storage } = firstRun;
  const { link } = await startTrialAndRequestEmail(email);
  await firstRun.closeApp();

  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  const secondRun = await renderApp({ storage, apiBaseUrl: api.url });
  await waitFor(() =>
    expect(getSessionStore(secondRun.runtime).getState().user?.email).toBe(email),
  );
  const customerSecret = await getItemAsync('test.customerSecret');
  await getAttachmentFiles(secondRun.runtime).writeBytes('file', new Uint8Array(1));
  const exportedCopy = new File(Paths.cache, 'export.zip');
  exportedCopy.create();
  await pressButton('Account');
  await pressButton('Delete account');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Erase this phone' }));
  await screen.findByRole('button', { name: 'Delete account', disabled: false });
  const { setMany } = storage;
  storage.setMany = (values) =>
    values.tabIndex === '' ? Promise.reject(new Error('I/O error')) : setMany(values);
  await pressButton('Delete account');
  await screen.findByText('This phone wasn’t erased');
  expect([...storage.entries.values()].join()).toContain('Cut this.');
  storage.setMany = setMany;
  await pressButton('Retry');
  await waitFor(() => expect(relaunchApp).toHaveBeenCalledTimes(1));
  screen.unmount();

  expect([...storage.entries.values()].join()).not.toMatch(/Thesis|Abstract|Cut this|example\.com/);
  expect(await getAttachmentFiles(secondRun.runtime).listFiles()).toEqual([]);
  expect(exportedCopy.exists).toBe(false);
  expect(await getItemAsync('test.refreshToken')).toBeNull();
  expect(await getItemAsync('test.customerSecret')).toBe(customerSecret);

  const { runtime } = await renderApp({ storage, apiBaseUrl: api.url });
  jest.mocked(Linking.getInitialURL).mockReset();
  expect(await screen.findByText(/your notes are erased from this phone/)).toBeOnTheScreen();
  expect(runtime.database.getState().tabs.map(({ name }) => name)).toEqual(['My prompts']);
  expect(getCurrentEntitlement(runtime).state).toBe('trial');
});
