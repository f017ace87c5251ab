import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { SECOND_MS } from '../../libs/core/time/dates';

/** Linux packages accept the OS user without a password on this socket, but not over TCP. */
const SOCKET_DIRECTORY = '/var/run/postgresql';

/** Returns `DATABASE_URL`, or else `wird_dev` on the local PostgreSQL as the OS user. */
export function getDevDatabaseUrl(): string {
  const hasSocket = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return (
    process.env.DATABASE_URL ||
    `postgresql://${encodeURIComponent(userInfo().username)}@127.0.0.1/wird_dev${hasSocket ? `?host=${SOCKET_DIRECTORY}` : ''}`
  );
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runMaintenance(
  databaseUrl: string,
  runQueries: (client: Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10 * SECOND_MS,
  });
  await client.connect();
  try {
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runQueries(client, name);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, name) => {
    // The dev server and the browser tests may start together.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, (client, name) =>
    client.query(
      `drop database if exists ${escapeIdentifier(name)} with (force)`,
    ),
  );
}
