import { sql } from 'kysely';

import type { Database } from '../database/schema';
import { createPostgresRecordReader } from './postgres-record-reader';
import { USED_BYTES } from './postgres-used-bytes';
import {
  omitMergeState,
  type AccountState,
  type RecordPage,
  type RecordStore,
} from './record-store';

export function createPostgresRecordStore(database: Database): RecordStore {
  return {
    async lockAccount(userId) {
      const { rows } = await sql<AccountState>`
        select sync_version as latest_version, ${USED_BYTES} as used_bytes
        from users where id = ${userId} for no key update`.execute(database);
      return rows[0];
    },

    async getUsedBytes(userId) {
      const user = await database
        .selectFrom('users')
        .select(USED_BYTES.as('usedBytes'))
        .where('id', '=', userId)
        .executeTakeFirst();
      return user?.usedBytes ?? 0;
    },

    createReader: (userId) => createPostgresRecordReader(database, userId),

    async write(userId, { writes, previousVersion, latestVersion }, batch) {
      const ids = writes.map(({ id }) => id);
      const payloads = writes.map((stored) => JSON.stringify(omitMergeState(stored)));
      const payloadBytes = payloads.reduce((sum, payload) => sum + Buffer.byteLength(payload), 0);
      const mergeStates = writes.map(({ fieldTimestamps, upsertVersions }) =>
        JSON.stringify({ fieldTimestamps, upsertVersions }),
      );
      // JSON has no raw line feed, so joining on one avoids the escaping of an array literal.
      const { rows } = await sql`
        with locked_account as (
          select id from users where id = ${userId} and sync_version = ${previousVersion}
          for no key update
        ), saved_batch as (
          insert into batches (user_id, device_id, batch_sequence, content_hash, results_json)
          select
            id, ${batch?.deviceId}, ${batch?.batchSequence},
            ${batch?.contentHash}, ${batch?.resultsJson}
          from locked_account where ${batch !== undefined}
          on conflict (user_id, device_id) do update set
            batch_sequence = excluded.batch_sequence,
            content_hash = excluded.content_hash,
            results_json = excluded.results_json
          where batches.batch_sequence < excluded.batch_sequence
          returning device_id
        ), account as (
          update users set
            sync_version = ${latestVersion},
            record_bytes = record_bytes + ${payloadBytes} - (
              select coalesce(sum(
                (select octet_length(payload) from records where user_id = ${userId} and id = replaced_id)
              ), 0)
              from unnest(${ids}::uuid[]) as replaced_id
            )
          where id = (table locked_account) and (${batch === undefined} or exists (table saved_batch))
          returning id
        ), saved_records as (
          insert into records (
            user_id, id, entity, parent_id, sync_version, deleted_at, is_tombstone, merge_state, payload
          )
          select * from account, unnest(
            ${ids}::uuid[],
            ${writes.map(({ entity }) => entity)}::text[],
            ${writes.map(({ parentId }) => parentId)}::uuid[],
            ${writes.map(({ syncVersion }) => syncVersion)}::bigint[],
            ${writes.map(({ record }) => record?.deletedAt ?? null)}::bigint[],
            ${writes.map(({ record }) => record === null)}::boolean[],
            string_to_array(${mergeStates.join('\n')}, chr(10)),
            string_to_array(${payloads.join('\n')}, chr(10))
          )
          on conflict (user_id, id) do update set
            parent_id = excluded.parent_id,
            sync_version = excluded.sync_version,
            deleted_at = excluded.deleted_at,
            is_tombstone = excluded.is_tombstone,
            merge_state = excluded.merge_state,
            payload = excluded.payload
        )
        table account`.execute(database);
      return rows.length > 0;
    },

    findBatch: (userId, deviceId) =>
      database
        .selectFrom('batches')
        .selectAll()
        .where('userId', '=', userId)
        .where('deviceId', '=', deviceId)
        .executeTakeFirst(),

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
