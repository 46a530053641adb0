import { Kysely, Migrator, PostgresDialect, sql, type MigrationProvider } from 'kysely';

import { createConnectionPool } from './connection';
import * as accounts from './migrations/0001-accounts';
import * as sync from './migrations/0002-sync';
import * as storageUsage from './migrations/0003-storage-usage';

/** Applied in the order of their names. A released migration never changes. */
const MIGRATIONS = {
  '0001-accounts': accounts,
  '0002-sync': sync,
  '0003-storage-usage': storageUsage,
};

async function assertEncoding(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(database);
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') throw new Error(`The database encoding is ${encoding}; it must be UTF8`);
}

/** Kysely runs the pending migrations in one transaction, under an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createConnectionPool(databaseUrl, { size: 1 });
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    await assertEncoding(database);
    const provider: MigrationProvider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error) throw error;
  } finally {
    await database.destroy();
  }
}
