import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/schema';
import type { RecordHeader, RecordReader, StoredRecord } from './merge';

export function createPostgresRecordReader(database: Database, userId: string): RecordReader {
  /**
   * Selects the account's rows whose `column` is in `ids`. `offset 0` keeps the join lateral, so the
   * cached plan is one index lookup per id, whatever the table's size was when it was prepared.
   */
  function lookUpRows(column: 'id' | 'parent_id', ids: RawBuilder<unknown>): RawBuilder<unknown> {
    return sql`
      select found.* from unnest(${ids}::uuid[]) as lookup_id, lateral (
        select id, entity, parent_id, payload, merge_state from records
        where user_id = ${userId} and ${sql.raw(column)} = lookup_id
          ${sql.raw(column === 'parent_id' ? 'and not is_tombstone' : '')}
        offset 0
      ) found`;
  }

  async function readRecords(query: RawBuilder<unknown>): Promise<StoredRecord[]> {
    const { rows } = await query
      .$castTo<{ payload: string; mergeState: string }>()
      .execute(database);
    return rows.map((row) => ({ ...JSON.parse(row.payload), ...JSON.parse(row.mergeState) }));
  }

  return {
    readWithAncestors: (ids) =>
      readRecords(sql`
        with targets as (${lookUpRows('id', sql`${ids}`)}),
        parents as (${lookUpRows('id', sql`array(select parent_id from targets except select id from targets)`)}),
        grandparents as (${lookUpRows('id', sql`array(select parent_id from parents except select id from targets except select id from parents)`)})
        table targets union all table parents union all table grandparents`),

    readChildren: (parentIds) => readRecords(lookUpRows('parent_id', sql`${parentIds}`)),

    async readDescendantHeaders(ids) {
      const { rows } = await sql<Omit<RecordHeader, 'upsertVersions'> & { mergeState: string }>`
        with children as (
          select id, entity, parent_id, merge_state from (${lookUpRows('parent_id', sql`${ids}`)}) child
        )
        table children union all
        select id, entity, parent_id, merge_state
        from (${lookUpRows('parent_id', sql`array(select id from children)`)}) grandchild`.execute(
        database,
      );
      return rows.map(({ mergeState, ...header }) => ({
        ...header,
        upsertVersions: JSON.parse(mergeState).upsertVersions,
      }));
    },
  };
}
