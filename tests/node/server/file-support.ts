import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';

import { FILE_HASH_HEADER } from '../../../contract/sync-protocol';
import { createInsertOp, createNoteOps } from '../../../dev/server/test-ops';
import { waitUntil } from './support';

export const hashContent = (content) => createHash('sha256').update(content).digest('hex');
export const downloadFile = (device, id) => device.sendRequest('GET', `/files/${id}`);
export const getStorage = async (device) =>
  (await device.sendRequest('GET', '/account/summary')).body.storage;

/** Returns the part of `usedBytes` that the account's records do not explain. */
export async function getFileBytes(device) {
  const payloads = (await device.pullRecords()).map((pulled) => JSON.stringify(pulled));
  return (await getStorage(device)).usedBytes - Buffer.byteLength(payloads.join(''));
}

export async function pushAttachment(device, sizeBytes) {
  const ops = createNoteOps();
  const op = createInsertOp('attachment', { noteId: ops[1].entityId, sizeBytes });
  await device.pushOps([...ops, op]);
  return { op, id: op.entityId, content: randomBytes(sizeBytes) };
}

/** Sends all of `content` but its last byte, without a Content-Length. */
export async function startUpload(device, { id, content }) {
  const request = createHttpRequest(`${device.serverUrl}/files/${id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${device.session.accessToken}`,
      [FILE_HASH_HEADER]: hashContent(content),
    },
  });
  request.write(content.subarray(0, -1));
  await waitUntil(async () => (await getFileBytes(device)) > 0);
  return {
    abort: () => request.on('error', () => {}).destroy(),
    async finish() {
      const [response] = await once(request.end(content.subarray(-1)), 'response');
      return response.resume().statusCode;
    },
  };
}
