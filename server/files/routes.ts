import { Readable } from 'node:stream';

import { z } from 'zod';

import { fileParamsSchema } from '../../contract/sync';
import { FILE_HASH_HEADER } from '../../contract/sync-protocol';
import { ApiError } from '../api-error';
import { getPrincipal, requireSyncAccess } from '../auth/authentication';
import type { ServerPlugin } from '../context';
import type { FileRow, FileStore } from './file-store';
import { uploadFile } from './upload';

const uploadHeadersSchema = z.looseObject({
  [FILE_HASH_HEADER]: z.hash('sha256').toLowerCase(),
});

/** Leaves the connection open when the consumer stops early, so that the error reaches the client. */
async function* readRequestBody(stream: Readable): AsyncGenerator<Buffer> {
  try {
    yield* stream.iterator({ destroyOnReturn: false });
  } catch {
    throw new ApiError('request_timeout', 'The connection closed before the end of the body');
  } finally {
    stream.resume();
  }
}

async function* readChunks(files: FileStore, file: FileRow): AsyncGenerator<Buffer> {
  for (let chunkIndex = 0, sentBytes = 0; sentBytes < file.sizeBytes; chunkIndex += 1) {
    const chunk = await files.readChunk(file, chunkIndex);
    if (!chunk) throw new ApiError('not_found', 'The file was purged during the download');
    sentBytes += chunk.length;
    yield chunk;
  }
}

export const fileRoutes: ServerPlugin = async (server, context) => {
  const { files } = context.repository;
  requireSyncAccess(server, context, 'fileRequestsPerUser');
  // The handler streams the body, whatever type the client declares.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', async () => undefined);

  server.put(
    '/files/:attachmentId',
    { schema: { params: fileParamsSchema, headers: uploadHeadersSchema } },
    async (request, reply) => {
      await uploadFile(context, getPrincipal(request), {
        attachmentId: request.params.attachmentId,
        sha256: request.headers[FILE_HASH_HEADER],
        contentLength: Number(request.headers['content-length'] ?? 0),
        content: readRequestBody(request.raw),
      });
      return reply.status(204).send();
    },
  );

  server.get(
    '/files/:attachmentId',
    { schema: { params: fileParamsSchema } },
    async (request, reply) => {
      const file = await files.find(getPrincipal(request).user.id, request.params.attachmentId);
      if (!file?.isComplete)
        throw new ApiError('not_found', 'The account has no file for attachmentId');
      return reply
        .headers({
          'content-type': 'application/octet-stream',
          'content-disposition': 'attachment',
          'content-length': file.sizeBytes,
          [FILE_HASH_HEADER]: file.sha256,
        })
        .send(Readable.from(readChunks(files, file), { objectMode: false }));
    },
  );
};
