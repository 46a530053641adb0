import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_ATTACHMENT_BYTES } from '../../../../contract/limits';
import { FILE_HASH_HEADER } from '../../../../contract/sync-protocol';
import {
  createDeleteOp,
  createInsertOp,
  createNoteOps,
  createPurgeOp,
} from '../../../../dev/server/test-ops';
import {
  downloadFile,
  getFileBytes,
  getStorage,
  hashContent,
  pushAttachment,
  startUpload,
} from '../file-support';
import { expectError, waitUntil } from '../support';

export function describeFiles(stack) {
  test.each([0, 1, 512 * 1024, MAX_ATTACHMENT_BYTES])(
    'a file of %d bytes round-trips',
    async (size) => {
      const { device } = await stack.createAccount('subscription');
      const { id, content } = await pushAttachment(device, size);
      expect((await device.uploadFile(id, content)).status).toBe(204);

      const { body, headers } = await downloadFile(device, id);
      expect(body.equals(content)).toBe(true);
      expect(headers.get(FILE_HASH_HEADER)).toBe(hashContent(content));
      expect(headers.get('content-length')).toBe(String(size));
      expect((await device.pullRecords()).at(-1).record).toMatchObject({
        id,
        remotePath: `/files/${id}`,
      });
    },
  );

  test('a wrong size or SHA-256 stores nothing', async () => {
    const { device } = await stack.createAccount('subscription');
    const { id, content } = await pushAttachment(device, 300_000);
    expectError(await device.uploadFile(id, content.subarray(1)), 'file_mismatch');
    expectError(await device.uploadFile(id, Buffer.alloc(5_000_000)), 'file_mismatch');
    expectError(await device.uploadFile(id, content, hashContent('other')), 'file_mismatch');
    expectError(await device.uploadFile(id, content, 'malformed'), 'invalid_request');
    expectError(
      await device.uploadFile(id, Buffer.alloc(MAX_ATTACHMENT_BYTES + 1)),
      'payload_too_large',
    );
    expectError(await downloadFile(device, id), 'not_found');
    expect(await getFileBytes(device)).toBe(0);
  });

  test('an upload can be repeated, but cannot replace the content', async () => {
    const { device } = await stack.createAccount();
    const { id, content } = await pushAttachment(device, 700_000);
    await device.uploadFile(id, content);
    expect((await device.uploadFile(id, content)).status).toBe(204);
    expectError(await device.uploadFile(id, randomBytes(content.length)), 'file_mismatch');
    expect((await downloadFile(device, id)).body.equals(content)).toBe(true);
  });

  test('the quota holds under concurrent uploads, and a purge frees it', async () => {
    const { device } = await stack.createAccount();
    const files = [await pushAttachment(device, 700_000), await pushAttachment(device, 700_000)];
    const responses = await Promise.all(
      files.map(({ id, content }) => device.uploadFile(id, content)),
    );
    expect(responses.map(({ body }) => body.code).sort()).toEqual(['quota_exceeded', undefined]);
    expect(await getFileBytes(device)).toBe(700_000);
    expect((await getStorage(device)).quotaBytes).toBe(1024 * 1024);

    const [stored, refused] = responses[0].status === 204 ? files : files.reverse();
    await device.pushOps([createDeleteOp(stored.op), createPurgeOp(stored.op)]);
    expectError(await downloadFile(device, stored.id), 'not_found');
    expect((await device.uploadFile(refused.id, refused.content)).status).toBe(204);

    await stack.store.runAction('subscribe', device.customerId);
    expect((await getStorage(device)).quotaBytes).toBe(5 * 1024 ** 3);
  });

  test('a stalled upload delays no push, cannot be downloaded and yields to its retry', async () => {
    const { device } = await stack.createAccount();
    const file = await pushAttachment(device, 700_000);
    const stalledUpload = await startUpload(device, file);
    expect((await device.pushOps(createNoteOps())).status).toBe(200);
    expectError(await downloadFile(device, file.id), 'not_found');

    expect((await device.uploadFile(file.id, file.content)).status).toBe(204);
    expect(await stalledUpload.finish()).toBe(408);
    expect((await downloadFile(device, file.id)).body.equals(file.content)).toBe(true);
  });

  test('an aborted upload releases its share of the quota', async () => {
    const { device } = await stack.createAccount();
    const file = await pushAttachment(device, 700_000);
    (await startUpload(device, file)).abort();
    await waitUntil(async () => (await getFileBytes(device)) === 0);
    expectError(await downloadFile(device, file.id), 'not_found');
  });

  test('a purge during the upload leaves no file', async () => {
    const { device } = await stack.createAccount();
    const file = await pushAttachment(device, 700_000);
    const upload = await startUpload(device, file);
    await device.pushOps([createDeleteOp(file.op), createPurgeOp(file.op)]);
    expect(await upload.finish()).toBe(404);
    expect(await getFileBytes(device)).toBe(0);
  });

  test("an account cannot read or overwrite another's file", async () => {
    const { device: owner } = await stack.createAccount();
    const { device: other } = await stack.createAccount();
    const { id, content } = await pushAttachment(owner, 10);
    await owner.uploadFile(id, content);
    expect((await downloadFile(other, id)).body).toEqual(
      (await downloadFile(other, randomUUID())).body,
    );
    expectError(await other.uploadFile(id, content), 'not_found');

    const ops = createNoteOps();
    await other.pushOps([
      ...ops,
      createInsertOp('attachment', { id, noteId: ops[1].entityId, sizeBytes: 10 }),
    ]);
    expectError(await downloadFile(other, id), 'not_found');
    await other.uploadFile(id, randomBytes(10));
    expect((await downloadFile(owner, id)).body.equals(content)).toBe(true);
  });
}
