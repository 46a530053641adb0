import { sql } from 'kysely';

/** The size of the records and files of the enclosing query's row of `users`. */
export const USED_BYTES = sql<number>`
  users.record_bytes + (select coalesce(sum(size_bytes), 0) from files where user_id = users.id)`;
