import { sql, type Kysely } from 'kysely';

/** Times are milliseconds since the Unix epoch, as in the API. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      password_hash text,
      trial_id text,
      created_at bigint not null
    );

    create table email_links (
      token_hash text primary key,
      code_hash text not null,
      purpose text not null,
      email text not null,
      challenge text not null,
      failed_attempt_count integer not null,
      expires_at bigint not null
    );
    create index on email_links (challenge);

    create table sessions (
      id text primary key,
      user_id uuid not null references users on delete cascade,
      customer_id text not null,
      rotation_key text not null,
      access_token_hash text not null unique,
      access_token_expires_at bigint not null,
      refresh_token_hash text not null,
      previous_refresh_token_hash text,
      expires_at bigint not null
    );
    create index on sessions (user_id);
    create index on sessions (customer_id);

    create table purchases (
      id text primary key,
      product text not null,
      user_id uuid references users on delete set null,
      ends_at bigint not null,
      has_ended boolean not null,
      state_changed_at bigint not null
    );
    create index on purchases (user_id);

    create table customer_purchases (
      customer_id text not null,
      purchase_id text not null references purchases,
      primary key (customer_id, purchase_id)
    );

    -- rate-limiter-flexible defines these columns and their order.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );`.execute(database);
}
