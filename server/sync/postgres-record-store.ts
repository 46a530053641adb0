import { sql } from 'kysely';

import type { Database } from '../database/schema';
import type { StoredRecord } from './merge';
import { createPostgresRecordReader } from './postgres-record-reader';
import type { RecordPage, RecordStore } from './record-store';

function serializeRecord({ fieldTimestamps, upsertVersions, ...pulled }: StoredRecord): {
  payload: string;
  mergeState: string;
} {
  return {
    payload: JSON.stringify(pulled),
    mergeState: JSON.stringify({ fieldTimestamps, upsertVersions }),
  };
}

export function createPostgresRecordStore(database: Database): RecordStore {
  return {
    async lockAccount(userId) {
      const user = await database
        .selectFrom('users')
        .select('syncVersion')
        .where('id', '=', userId)
        .forNoKeyUpdate()
        .executeTakeFirst();
      return user?.syncVersion;
    },

    createReader: (userId) => createPostgresRecordReader(database, userId),

    async write(userId, { writes, latestVersion }) {
      const serialized = writes.map(serializeRecord);
      // JSON has no raw line feed, so joining on one avoids the escaping of an array literal.
      await sql`
        with account as (update users set sync_version = ${latestVersion} where id = ${userId})
        insert into records (
          user_id, id, entity, parent_id, sync_version, deleted_at, is_tombstone, merge_state, payload
        )
        select ${userId}::uuid, * from unnest(
          ${writes.map(({ id }) => id)}::uuid[],
          ${writes.map(({ entity }) => entity)}::text[],
          ${writes.map(({ parentId }) => parentId)}::uuid[],
          ${writes.map(({ syncVersion }) => syncVersion)}::bigint[],
          ${writes.map(({ record }) => record?.deletedAt ?? null)}::bigint[],
          ${writes.map(({ record }) => record === null)}::boolean[],
          string_to_array(${serialized.map(({ mergeState }) => mergeState).join('\n')}, chr(10)),
          string_to_array(${serialized.map(({ payload }) => payload).join('\n')}, chr(10))
        )
        on conflict (user_id, id) do update set
          parent_id = excluded.parent_id,
          sync_version = excluded.sync_version,
          deleted_at = excluded.deleted_at,
          is_tombstone = excluded.is_tombstone,
          merge_state = excluded.merge_state,
          payload = excluded.payload`.execute(database);
    },

    findBatch: (userId, deviceId) =>
      database
        .selectFrom('batches')
        .selectAll()
        .where('userId', '=', userId)
        .where('deviceId', '=', deviceId)
        .executeTakeFirst(),

    async saveBatch({ userId, deviceId, ...fields }) {
      await database
        .insertInto('batches')
        .values({ userId, deviceId, ...fields })
        .onConflict((conflict) => conflict.columns(['userId', 'deviceId']).doUpdateSet(fields))
        .execute();
    },

    async readPage(userId, since, { maxCount, maxBytes }) {
      const { rows } = await sql<RecordPage>`
        select
          '[' || coalesce(string_agg(payload, ',' order by sync_version), '') || ']' as records_json,
          coalesce(max(sync_version), ${since}) as next_cursor,
          coalesce(
            max(sync_version) < (select sync_version from users where id = ${userId}), false
          ) as has_more
        from (
          select payload, sync_version,
            sum(octet_length(payload)) over (order by sync_version rows unbounded preceding)
              - octet_length(payload) as preceding_bytes
          from records
          where user_id = ${userId} and sync_version > ${since}
          order by sync_version limit ${maxCount}
        ) candidates
        where preceding_bytes < ${maxBytes}`.execute(database);
      return rows[0] as RecordPage;
    },

    async countSince(userId, since) {
      const { count } = await database
        .selectFrom('records')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('userId', '=', userId)
        .where('syncVersion', '>', since)
        .executeTakeFirstOrThrow();
      return count;
    },

    async listDeleted(cutoff, limit) {
      const { rows } = await sql<{ userId: string; ids: string[] }>`
        select user_id, array_agg(id) as ids
        from (
          select user_id, id from records where deleted_at <= ${cutoff}
          order by deleted_at limit ${limit}
        ) deleted
        group by user_id`.execute(database);
      return rows;
    },

    async setDatabaseGeneration(generation) {
      await database.updateTable('databaseState').set({ generation }).execute();
    },
  };
}
