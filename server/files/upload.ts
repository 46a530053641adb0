import { createHash, randomUUID } from 'node:crypto';

import { MAX_ATTACHMENT_BYTES } from '../../contract/limits';
import { getQuotaBytes } from '../account/quota';
import { ApiError } from '../api-error';
import type { Principal } from '../auth/authentication';
import type { ServerContext } from '../context';
import { runAccountTransaction } from '../sync/account-transaction';
import { markFileStored, type RecordReader, type StoredRecord } from '../sync/merge';
import type { FileRow, FileStore } from './file-store';

const CHUNK_BYTES = 256 * 1024;

interface Upload {
  attachmentId: string;
  sha256: string;
  /** 0 for a chunked request. */
  contentLength: number;
  content: AsyncIterable<Buffer>;
}

function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new ApiError('payload_too_large', `The file exceeds ${MAX_ATTACHMENT_BYTES} bytes`);
  }
}

async function readAttachment(
  reader: RecordReader,
  attachmentId: string,
): Promise<{ stored: StoredRecord<'attachment'>; sizeBytes: number }> {
  const records = await reader.readWithAncestors([attachmentId]);
  const stored = records.find(({ id }) => id === attachmentId);
  if (stored?.entity !== 'attachment' || !stored.record) {
    throw new ApiError('not_found', 'The account has no attachment with attachmentId');
  }
  return { stored, sizeBytes: stored.record.sizeBytes };
}

/** Returns the attachment's complete file, or else replaces any unfinished upload with a new one. */
function reserveFile(
  { repository, clock, configuration }: ServerContext,
  { user, entitlement }: Principal,
  { attachmentId, sha256 }: Upload,
): Promise<FileRow> {
  return runAccountTransaction(repository, user.id, async ({ stores, reader }) => {
    const { files, records } = stores;
    const { sizeBytes } = await readAttachment(reader, attachmentId);
    const existingFile = await files.find(user.id, attachmentId);
    if (existingFile?.isComplete) return existingFile;
    if (existingFile) await files.delete(user.id, [attachmentId]);

    const quotaBytes = getQuotaBytes(configuration, entitlement);
    if ((await records.getUsedBytes(user.id)) + sizeBytes > quotaBytes) {
      throw new ApiError('quota_exceeded', `The account's data would exceed ${quotaBytes} bytes`);
    }
    const file: FileRow = {
      userId: user.id,
      attachmentId,
      uploadId: randomUUID(),
      sizeBytes,
      sha256,
      isComplete: false,
      createdAt: clock.now(),
    };
    await files.insert(file);
    return file;
  });
}

/** Yields views of one reused buffer; the consumer must finish with each before the next. */
async function* splitIntoChunks(content: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const buffer = Buffer.allocUnsafe(CHUNK_BYTES);
  let length = 0;
  for await (const data of content) {
    for (let offset = 0; offset < data.length;) {
      const copiedBytes = data.copy(buffer, length, offset);
      offset += copiedBytes;
      length = (length + copiedBytes) % CHUNK_BYTES;
      if (length === 0) yield buffer;
    }
  }
  if (length > 0) yield buffer.subarray(0, length);
}

/** Stores and verifies `content`. A complete file is immutable, so a repeat is only verified. */
async function receiveContent(
  files: FileStore,
  file: FileRow,
  content: AsyncIterable<Buffer>,
): Promise<void> {
  const hash = createHash('sha256');
  let receivedBytes = 0;
  let chunkIndex = 0;
  for await (const chunk of splitIntoChunks(content)) {
    receivedBytes += chunk.length;
    assertSizeLimit(receivedBytes);
    if (receivedBytes > file.sizeBytes) break;
    hash.update(chunk);
    if (!file.isComplete) await files.writeChunk(file, chunkIndex, chunk);
    chunkIndex += 1;
  }
  if (receivedBytes !== file.sizeBytes) {
    throw new ApiError('file_mismatch', `The body's size differs from sizeBytes ${file.sizeBytes}`);
  }
  if (hash.digest('hex') !== file.sha256) {
    throw new ApiError('file_mismatch', `The body's SHA-256 differs from ${file.sha256}`);
  }
}

/** Holds no lock or database connection while it waits for the client's bytes. */
export async function uploadFile(
  context: ServerContext,
  principal: Principal,
  upload: Upload,
): Promise<void> {
  const { repository, clock } = context;
  assertSizeLimit(upload.contentLength);
  const file = await reserveFile(context, principal, upload);
  try {
    await receiveContent(repository.files, file, upload.content);
    await runAccountTransaction(
      repository,
      file.userId,
      async ({ stores, reader, latestVersion, saveOutput }) => {
        const { stored } = await readAttachment(reader, file.attachmentId);
        if (!(await stores.files.markComplete(file))) {
          throw new ApiError(
            'request_timeout',
            'A later upload of the attachment replaced this one',
          );
        }
        await saveOutput(markFileStored(stored, { now: clock.now(), latestVersion }));
      },
    );
  } catch (error) {
    await repository.files.deleteIfIncomplete(file);
    throw error;
  }
}
