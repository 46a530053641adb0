import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { ERROR_STATUS } from '../../../contract/api-constants';

const WAIT_TIMEOUT_MS = 40_000;

export function createAddress() {
  return `${randomUUID()}@example.com`;
}

export function expectError(response, code) {
  expect({ status: response.status, code: response.body.code }).toEqual({
    status: ERROR_STATUS[code],
    code,
  });
}

/** Polls `predicate` and returns its first truthy result. */
export async function waitUntil(predicate) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await predicate();
    if (result) return result;
    await sleep(10);
  }
  throw new Error(`Timeout of ${WAIT_TIMEOUT_MS} ms waiting for ${predicate}`);
}

export async function openEventSocket(
  device,
  firstMessage = JSON.stringify({ accessToken: device.session.accessToken }),
) {
  const socket = new WebSocket(`${device.serverUrl.replace('http', 'ws')}/sync/events`);
  const state = { socket, versions: [], changes: [], closeCode: undefined };
  socket.on('message', (data) => {
    const { version, changes } = JSON.parse(String(data));
    state.versions.push(version);
    if (changes) state.changes.push(changes);
  });
  socket.on('close', (code) => (state.closeCode = code));
  await once(socket, 'open');
  socket.send(firstMessage);
  await waitUntil(() => state.versions.length > 0 || state.closeCode);
  return state;
}
