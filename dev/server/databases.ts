import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier, type DatabaseError } from 'pg';

import { createClientConfig } from '../../server/database/connection';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/softreturn_dev';

const UNDEFINED_DATABASE = '3D000';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function runSql<Row extends object>(
  databaseUrl: string,
  text: string,
): Promise<Row[]> {
  const client = new Client(createClientConfig(databaseUrl));
  await client.connect();
  try {
    return (await client.query<Row>(text)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  await runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${getQuotedName(databaseUrl)} template template0 encoding 'UTF8' locale 'C'`,
  );
}

function throwPrerequisiteError(error: DatabaseError): never {
  const reason = error.message || error.code;
  throw new Error(`PostgreSQL is unavailable at ${new URL(DEV_DATABASE_URL).host} (${reason})`);
}

export async function ensureDevDatabase(): Promise<void> {
  await runSql(DEV_DATABASE_URL, 'select 1')
    .catch((error: DatabaseError) =>
      error.code === UNDEFINED_DATABASE ? createDatabase(DEV_DATABASE_URL) : Promise.reject(error),
    )
    .catch(throwPrerequisiteError);
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a unique name on the server of `DEV_DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(
    DEV_DATABASE_URL,
    `softreturn_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(url).catch(throwPrerequisiteError);
  return {
    url,
    async drop() {
      await runSql(replaceDatabaseName(url, 'postgres'), `drop database ${getQuotedName(url)}`);
    },
  };
}
