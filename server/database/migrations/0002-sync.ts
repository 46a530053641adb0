import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table database_state (generation text not null);
    insert into database_state values (gen_random_uuid());

    alter table users add column sync_version bigint not null default 0;

    -- JSON is stored as text, because jsonb rejects the escapes of NUL and lone surrogates.
    create table records (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      parent_id uuid,
      sync_version bigint not null,
      deleted_at bigint,
      is_tombstone boolean not null,
      entity text not null,
      merge_state text not null,
      payload text not null,
      primary key (user_id, id)
    );
    create index on records (user_id, sync_version);
    create index on records (user_id, parent_id) where not is_tombstone;
    create index on records (deleted_at) where deleted_at is not null;

    create table batches (
      user_id uuid not null references users on delete cascade,
      device_id uuid not null,
      batch_sequence bigint not null,
      content_hash text not null,
      results_json text not null,
      primary key (user_id, device_id)
    );

    create table files (
      user_id uuid not null references users on delete cascade,
      attachment_id uuid not null,
      upload_id uuid not null,
      size_bytes integer not null,
      sha256 text not null,
      is_complete boolean not null,
      created_at bigint not null,
      primary key (user_id, attachment_id),
      unique (user_id, upload_id)
    );
    create index on files (created_at) where not is_complete;

    create table file_chunks (
      user_id uuid not null,
      upload_id uuid not null,
      chunk_index integer not null,
      data bytea not null,
      primary key (user_id, upload_id, chunk_index),
      foreign key (user_id, upload_id) references files (user_id, upload_id) on delete cascade
    );
    -- Most attachments are already compressed.
    alter table file_chunks alter column data set storage external;`.execute(database);
}
