import type { Database } from '../database/schema';
import type { UserStore } from './user-store';

const USER_COLUMNS = ['id', 'email', 'passwordHash', 'trialId', 'createdAt'] as const;

export function createPostgresUserStore(database: Database): UserStore {
  return {
    findByEmail: (email) =>
      database
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where('email', '=', email)
        .executeTakeFirst(),

    lock: (id) =>
      database
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirst(),

    findOrCreate: (user) =>
      database
        .insertInto('users')
        .values(user)
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: user.email }))
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow(),

    async update(id, fields) {
      await database.updateTable('users').set(fields).where('id', '=', id).execute();
    },

    async delete(id) {
      await database.deleteFrom('users').where('id', '=', id).execute();
    },
  };
}
