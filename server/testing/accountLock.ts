import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';

/** Locks every account, so that a test can act while a write is in progress. */
export async function lockAccounts(databaseUrl) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('begin; select from accounts for no key update');
  const blockedBackends =
    'from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  return {
    waitForWriter: async () => {
      while ((await client.query(`select ${blockedBackends}`)).rowCount === 0)
        await setTimeout(10);
    },
    disconnectWriter: () =>
      client.query(`select pg_terminate_backend(pid) ${blockedBackends}`),
    release: () => client.end(),
  };
}
