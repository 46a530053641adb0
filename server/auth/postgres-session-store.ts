import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/schema';
import { USED_BYTES } from '../sync/postgres-used-bytes';
import type { SessionDetails, SessionStore } from './session-store';

export function createPostgresSessionStore(database: Database): SessionStore {
  /** Every authenticated request runs this query, so it takes one round trip. */
  async function selectDetails(condition: RawBuilder<unknown>): Promise<SessionDetails[]> {
    const { rows } = await sql<SessionDetails>`
      select
        json_build_object(
          'id', s.id, 'userId', s.user_id,
          'accessTokenExpiresAt', s.access_token_expires_at, 'expiresAt', s.expires_at
        ) as session,
        json_build_object(
          'id', users.id, 'email', users.email, 'passwordHash', users.password_hash,
          'trialId', users.trial_id, 'createdAt', users.created_at
        ) as user,
        (
          select coalesce(json_agg(
            json_build_object('product', product, 'endsAt', ends_at, 'hasEnded', has_ended)
          ), '[]')
          from purchases where user_id = users.id
        ) as purchases,
        users.sync_version,
        ${USED_BYTES} as used_bytes,
        (select generation from database_state) as database_generation
      from sessions s join users on users.id = s.user_id
      where ${condition}`.execute(database);
    return rows;
  }

  return {
    async save(session) {
      await database
        .insertInto('sessions')
        .values(session)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(session))
        .execute();
    },

    lock: (id) =>
      database
        .selectFrom('sessions')
        .selectAll()
        .where('id', '=', id)
        .forUpdate()
        .executeTakeFirst(),

    findDetailsByAccessToken: async (accessTokenHash) =>
      (await selectDetails(sql`s.access_token_hash = ${accessTokenHash}`))[0],

    listDetails: (ids) => selectDetails(sql`s.id = any(${ids})`),

    findByCustomer: (customerId) =>
      database
        .selectFrom('sessions')
        .selectAll()
        .where('customerId', '=', customerId)
        .orderBy('expiresAt', 'desc')
        .limit(1)
        .executeTakeFirst(),

    delete: (id) =>
      database.deleteFrom('sessions').where('id', '=', id).returningAll().executeTakeFirst(),

    async deleteOthers({ id, userId }) {
      await database
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('id', '!=', id)
        .execute();
    },

    async deleteExpired(now) {
      await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    },
  };
}
