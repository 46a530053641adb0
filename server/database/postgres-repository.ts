import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { createPostgresUserStore } from '../account/postgres-user-store';
import { createPostgresEmailLinkStore } from '../auth/postgres-email-link-store';
import { createPostgresSessionStore } from '../auth/postgres-session-store';
import { createPostgresPurchaseStore } from '../billing/postgres-purchase-store';
import type { Configuration } from '../configuration';
import { createPostgresFileStore } from '../files/postgres-file-store';
import type { Repository, Stores } from '../repository';
import { createPostgresRecordStore } from '../sync/postgres-record-store';
import { createConnectionPool } from './connection';
import { migrateDatabase } from './migrate';
import { openPostgresEventBus } from './postgres-event-bus';
import type { Database } from './schema';

/** Replaces connections to a host that stopped answering, as after a failover. */
const QUERY_TIMEOUT_MS = 30_000;

function createStores(database: Database): Stores {
  return {
    users: createPostgresUserStore(database),
    emailLinks: createPostgresEmailLinkStore(database),
    sessions: createPostgresSessionStore(database),
    purchases: createPostgresPurchaseStore(database),
    records: createPostgresRecordStore(database),
    files: createPostgresFileStore(database),
  };
}

/** Connects to the database and applies pending migrations. */
export async function openPostgresRepository({
  databaseUrl,
  databasePoolSize,
}: Pick<Configuration, 'databaseUrl' | 'databasePoolSize'>): Promise<Repository> {
  await migrateDatabase(databaseUrl);
  const pool = createConnectionPool(databaseUrl, {
    size: databasePoolSize,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const events = await openPostgresEventBus(databaseUrl, pool);

  return {
    ...createStores(database),
    events,
    runTransaction: (operation) =>
      database.transaction().execute((transaction) => operation(createStores(transaction))),
    createRateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
    async checkHealth() {
      await sql`select 1`.execute(database);
    },
    async close() {
      await events.close();
      await pool.end();
    },
  };
}
