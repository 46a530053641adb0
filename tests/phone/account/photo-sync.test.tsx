import { queuePickedImage } from '../support/media';
import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createHash } from 'node:crypto';
import { getSecretDigest } from '../../../app/features/auth/randomSecrets';
import { signIn } from '../../../app/features/auth/signIn';
import { TestDevice } from '../../../dev/server/test-device';
import { pressButton, renderApp } from '../support/render-app';
import { startApi } from './start-api';

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

let api;
beforeAll(async () => {
  api = await startApi();
  jest.requireMock('expo-crypto').digest = async (_algorithm, data) =>
    new Uint8Array(createHash('sha256').update(data).digest()).buffer;
  File.prototype.upload = async function (url, { httpMethod, headers }) {
    const body = Buffer.from(await this.bytes());
    const response = await api.fetch(url, { method: httpMethod, headers, body });
    return { status: response.status, body: await response.text() };
  };
});
afterAll(() => api.stop());

// e2e/sync-notes.spec.ts checks that a desktop shows such a record and file.
test('regression 9: a HEIC photo attached on a phone reaches another device as a JPEG', async () => {
  const email = 'photo@example.com';
  const desktop = new TestDevice(api.url, api.inbox);
  await desktop.startTrial();
  await desktop.signIn(email);
  const seed = { tabs: [{ name: 'Website', notes: [{ title: 'Bug', sections: ['Fix it'] }] }] };
  const { runtime } = await renderApp({ seed, apiBaseUrl: api.url });
  const challenge = await getSecretDigest(runtime, 'emailVerifier');
  await desktop.sendRequest('POST', '/auth/magic-link', { email, challenge });
  await signIn(runtime, { code: (await api.inbox.readLatestEmail(email)).code });

  queuePickedImage({ name: 'IMG_1.HEIC', mimeType: 'image/heic', content: 'heic pixels' });
  for (const name of [/^Bug,/, 'Attach', 'Photo']) await pressButton(name);

  const attachment = await waitFor(async () => {
    const pulled = (await desktop.pullRecords()).find(({ record }) => record.remotePath);
    expect(pulled).toBeDefined();
    return pulled.record;
  });
  expect(attachment).toMatchObject({
    kind: 'photo',
    fileName: 'IMG_1.jpg',
    mimeType: 'image/jpeg',
  });
  const { body } = await desktop.sendRequest('GET', attachment.remotePath);
  expect(String(body)).toBe('upright jpeg of heic pixels');
});
