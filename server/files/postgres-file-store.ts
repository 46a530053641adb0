import { sql } from 'kysely';

import type { Database } from '../database/schema';
import { matchAny } from '../database/sql-helpers';
import type { FileStore } from './file-store';

/** Keeps each statement within the query timeout, however large the files are. */
const FILES_PER_DELETE = 10;

export function createPostgresFileStore(database: Database): FileStore {
  const isIncomplete = sql<boolean>`not is_complete`;

  return {
    find: (userId, attachmentId) =>
      database
        .selectFrom('files')
        .selectAll()
        .where((builder) => builder.and({ userId, attachmentId }))
        .executeTakeFirst(),

    async listAttachmentIds(userId) {
      const rows = await database
        .selectFrom('files')
        .select('attachmentId')
        .where('userId', '=', userId)
        .execute();
      return rows.map(({ attachmentId }) => attachmentId);
    },

    async insert(file) {
      await database.insertInto('files').values(file).execute();
    },

    async writeChunk({ userId, uploadId }, chunkIndex, data) {
      await sql`
        insert into file_chunks (user_id, upload_id, chunk_index, data)
        select user_id, upload_id, ${chunkIndex}, ${data} from files
        where user_id = ${userId} and upload_id = ${uploadId}
        for key share`.execute(database);
    },

    async readChunk({ userId, uploadId }, chunkIndex) {
      const chunk = await database
        .selectFrom('fileChunks')
        .select('data')
        .where((builder) => builder.and({ userId, uploadId, chunkIndex }))
        .executeTakeFirst();
      return chunk?.data;
    },

    async markComplete({ userId, uploadId }) {
      const result = await database
        .updateTable('files')
        .set({ isComplete: true })
        .where((builder) => builder.and({ userId, uploadId }))
        .executeTakeFirst();
      return result.numUpdatedRows > 0;
    },

    async delete(userId, attachmentIds) {
      for (let index = 0; index < attachmentIds.length; index += FILES_PER_DELETE) {
        await database
          .deleteFrom('files')
          .where('userId', '=', userId)
          .where(
            'attachmentId',
            '=',
            matchAny(attachmentIds.slice(index, index + FILES_PER_DELETE)),
          )
          .execute();
      }
    },

    async deleteIfIncomplete({ userId, uploadId }) {
      await database
        .deleteFrom('files')
        .where((builder) => builder.and({ userId, uploadId }))
        .where(isIncomplete)
        .execute();
    },

    async deleteIncompleteBefore(cutoff) {
      await database
        .deleteFrom('files')
        .where('createdAt', '<', cutoff)
        .where(isIncomplete)
        .execute();
    },
  };
}
