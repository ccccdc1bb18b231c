import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { getRepositoryPath } from './paths.mjs';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  const defaults = parseEnv(readFileSync(getRepositoryPath('dev/scripts/defaults.env'), 'utf8'));
  return process.env.DATABASE_URL || (defaults as { DATABASE_URL: string }).DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  // Not `URL`, which rejects the empty host of an address that names a Unix socket.
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/raseef_dev.',
      { cause },
    );
  });
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

async function queryServer(databaseUrl: string, sql: string): Promise<void> {
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== UNKNOWN_DATABASE_CODE) throw error;
    const { database = '' } = new pg.Client(databaseUrl);
    // The server's default encoding may not be able to hold Arabic.
    const options = "ENCODING 'UTF8' TEMPLATE template0";
    await queryServer(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(database)} ${options}`);
  }
}

/** An empty database with a unique name, on the server that `getDatabaseUrl` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `raseef_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => queryServer(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) };
}
