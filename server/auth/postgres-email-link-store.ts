import type { Database } from '../database/schema';
import { matchAny } from '../database/sql-helpers';
import type { EmailLinkStore } from './email-link-store';

export function createPostgresEmailLinkStore(database: Database): EmailLinkStore {
  return {
    async insert(link) {
      await database.insertInto('emailLinks').values(link).execute();
    },

    findByTokenHash: (tokenHash) =>
      database
        .selectFrom('emailLinks')
        .selectAll()
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst(),

    lockByChallenge: (purpose, challenge) =>
      database
        .selectFrom('emailLinks')
        .selectAll()
        .where('purpose', '=', purpose)
        .where('challenge', '=', challenge)
        .orderBy('tokenHash')
        .forUpdate()
        .execute(),

    async countFailedAttempt(tokenHashes) {
      await database
        .updateTable('emailLinks')
        .set((builder) => ({ failedAttemptCount: builder('failedAttemptCount', '+', 1) }))
        .where('tokenHash', '=', matchAny(tokenHashes))
        .execute();
    },

    async delete(tokenHashes) {
      await database
        .deleteFrom('emailLinks')
        .where('tokenHash', '=', matchAny(tokenHashes))
        .execute();
    },

    async deleteByEmail(email) {
      await database.deleteFrom('emailLinks').where('email', '=', email).execute();
    },

    async deleteExpired(now) {
      await database.deleteFrom('emailLinks').where('expiresAt', '<=', now).execute();
    },
  };
}
