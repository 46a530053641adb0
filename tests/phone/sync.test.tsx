import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { createHash, randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { getAttachmentFiles } from '../../app/features/attachments/attachmentFiles';
import { getSyncStatusStore } from '../../app/features/sync/syncStores';
import { createHttpTransport } from '../../app/features/sync/transport/httpTransport';
import { DAY_MS } from '../../contract/limits';
import type { Attachment } from '../../contract/records';
import { EVENTS_CLOSE_CODES, FILE_HASH_HEADER } from '../../contract/sync-protocol';
import { pressButton, renderApp } from './support/render-app';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));

const user = { id: randomUUID(), email: 'writer@example.com', hasPassword: false };
const purchases = { ownsProLocal: false, subscription: null, trialEndsAt: Date.now() + DAY_MS };
const bytes = new Uint8Array([0, 1, 2, 255]);
const sha256 = createHash('sha256').update(bytes).digest('hex');

/** Renders the signed-in app over a stub of the network, and waits for the first sync. */
async function renderSyncingApp() {
  const server = {
    opResult: { status: 'applied' } as object,
    fileHash: sha256,
    sockets: [] as any[],
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request): Promise<any> => {
    const chunks = [bytes.slice(0, 1), bytes.slice(1)];
    const body = String(url).includes('/sync/push')
      ? { results: JSON.parse(String(request?.body)).ops.map(() => server.opResult) }
      : { user, accessToken: 'token', entitlement: { purchases }, records: [], hasMore: false };
    return {
      ok: true,
      json: async () => ({ ...body, databaseGeneration: '1' }),
      headers: new Map([[FILE_HASH_HEADER, server.fileHash]]),
      body: { getReader: () => ({ read: async () => ({ value: chunks.shift() }) }) },
    };
  });
  globalThis.WebSocket = jest.fn(
    (url) => server.sockets[server.sockets.push({ url, close: jest.fn() }) - 1],
  ) as any;
  jest.requireMock('expo-crypto').digest = async (_: string, data: Uint8Array) =>
    new Uint8Array(createHash('sha256').update(data).digest()).buffer;

  const app = await renderApp({
    apiBaseUrl: 'https://sync.example.com',
    seed: { tabs: [{ name: 'Work' }], purchases, deviceValues: { session: { user } } },
  });
  const status = getSyncStatusStore(app.runtime);
  await waitFor(() => expect(status.getState().status).toBe('idle'));
  return { ...app, server, status };
}

test('the socket follows the app state, the network and the plan', async () => {
  const { server, status, closeApp } = await renderSyncingApp();
  const listOpenUrls = () =>
    server.sockets.filter(({ close }) => close.mock.calls.length === 0).map(({ url }) => url);
  const setAppState = (state: string) =>
    (AppState.addEventListener as jest.Mock).mock.calls.forEach(([, listener]) => listener(state));
  setAppState('background');
  expect(listOpenUrls()).toEqual([]);
  setAppState('active');
  await waitFor(() => expect(listOpenUrls()).toEqual(['wss://sync.example.com/sync/events']));

  const emitNetworkState = () =>
    (addNetworkStateListener as jest.Mock).mock.calls.forEach(([listener]) =>
      listener({ type: 'CELLULAR', isConnected: true }),
    );
  emitNetworkState();
  await waitFor(() => expect(server.sockets).toHaveLength(3));
  emitNetworkState();
  expect(server.sockets[2].close).not.toHaveBeenCalled();

  server.sockets[2].onclose({ code: EVENTS_CLOSE_CODES.planRequired });
  await waitFor(() => expect(status.getState().status).toBe('off'));
  await closeApp();
});

test('a rejected change shows a banner until Retry succeeds', async () => {
  const { runtime, server, status, closeApp } = await renderSyncingApp();
  server.opResult = { status: 'rejected', code: 'invalid_op' };
  await runtime.database.commitChanges({
    tabs: [{ ...runtime.database.getState().tabs[0], name: 'Renamed' }],
  });
  await screen.findByText('1 change didn’t sync');
  server.opResult = { status: 'applied' };
  await pressButton('Retry');
  await waitFor(() => expect(status.getState()).toMatchObject({ pendingCount: 0, failedOps: [] }));
  expect(screen.queryByText('1 change didn’t sync')).toBeNull();
  await closeApp();
});

test('the progress banner appears only once a sync has lasted', async () => {
  const { status, closeApp } = await renderSyncingApp();
  await act(async () => status.setState({ progress: 0.5 }));
  expect(screen.queryByText('Syncing your notes…')).toBeNull();
  expect(await screen.findByText('Syncing your notes…')).toBeOnTheScreen();
  await closeApp();
});

test('a download is stored only if its SHA-256 matches, and an upload sends it', async () => {
  const { runtime, server, closeApp } = await renderSyncingApp();
  const transport = createHttpTransport(runtime);
  const attachment = { id: randomUUID(), sizeBytes: bytes.length } as Attachment;
  const options = { signal: runtime.signal, onProgress: jest.fn() };
  server.fileHash = '0'.repeat(64);
  await expect(transport.downloadFile(attachment, options)).rejects.toThrow('SHA-256');
  expect(await getAttachmentFiles(runtime).listFiles()).toEqual([]);
  expect(options.onProgress.mock.calls).toEqual([[1], [4]]);
  server.fileHash = sha256;
  await transport.downloadFile(attachment, options);

  File.prototype.upload = jest.fn(async () => ({
    status: 413,
    headers: {},
    body: '{"code":"quota_exceeded"}',
  }));
  await expect(transport.uploadFile(attachment, options)).rejects.toMatchObject({
    code: 'quota_exceeded',
  });
  expect(File.prototype.upload).toHaveBeenCalledWith(
    `https://sync.example.com/files/${attachment.id}`,
    expect.objectContaining({
      httpMethod: 'PUT',
      headers: expect.objectContaining({
        Authorization: 'Bearer token',
        [FILE_HASH_HEADER]: sha256,
      }),
    }),
  );
  await closeApp();
});
