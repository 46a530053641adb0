import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add column record_bytes bigint not null default 0;
    update users set record_bytes = (
      select coalesce(sum(octet_length(payload)), 0) from records where user_id = users.id
    );

    -- Every push sums the account's file sizes.
    create index on files (user_id) include (size_bytes);`.execute(database);
}
