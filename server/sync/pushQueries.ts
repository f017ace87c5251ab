import { and, eq, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import type { RecordKey } from '../../libs/core/records/envelope';
import { accounts, records, type AccountState } from '../database/schema';

export type RecordRow = RecordKey & { json: string };

interface AccountChange {
  rows: RecordRow[];
  addedBytes: number;
  now: number;
}

export interface PushQueries {
  /** Returns the stored JSON of each key, in order, or null where there is none. */
  readRecords: (
    accountId: string,
    keys: RecordKey[],
  ) => Promise<(string | null)[]>;
  /** Writes nothing and returns false if the account has changed since `account` was read. */
  writeRecords: (
    account: AccountState,
    change: AccountChange,
  ) => Promise<boolean>;
}

const queriesByClient = new WeakMap<Pool | PoolClient, PushQueries>();
const accountId = sql.placeholder('accountId');
const keyArrays = sql`${sql.placeholder('types')}::text[], ${sql.placeholder('ids')}::text[]`;

function splitKeys(keys: RecordKey[]): { types: string[]; ids: string[] } {
  return { types: keys.map(key => key.type), ids: keys.map(key => key.id) };
}

/** A subquery per key always uses the primary key; a join might scan the whole account. */
function prepareRead(database: NodePgDatabase): PushQueries['readRecords'] {
  const storedJson = database
    .select({ json: records.json })
    .from(records)
    .where(
      and(
        eq(records.accountId, accountId),
        eq(records.type, sql`keys.type`),
        eq(records.id, sql`keys.id`),
      ),
    );
  const query = database
    .select({ json: sql<string | null>`${storedJson}` })
    .from(sql`unnest(${keyArrays}) with ordinality as keys (type, id)`)
    .orderBy(sql`ordinality`)
    .prepare('read_records');
  return async (id, keys) => {
    const rows = await query.execute({ accountId: id, ...splitKeys(keys) });
    return rows.map(row => row.json);
  };
}

/**
 * One statement: a compare-and-set on the account, which locks it until the commit, and the rows.
 * So receipt times increase in commit order, whatever the clocks of the instances say. Each row
 * gets its own millisecond, so that a page can end at any row.
 */
function prepareWrite(database: NodePgDatabase): PushQueries['writeRecords'] {
  const receiptBase = sql`${sql.placeholder('receiptBase')}::bigint`;
  const updatedAccount = database.$with('updated_account').as(
    database
      .update(accounts)
      .set({
        lastReceivedAt: sql`${receiptBase} + ${sql.placeholder('rowCount')}`,
        usedBytes: sql`${accounts.usedBytes} + ${sql.placeholder('addedBytes')}`,
      })
      .where(
        and(
          eq(accounts.id, accountId),
          eq(accounts.generationId, sql.placeholder('generationId')),
          eq(accounts.lastReceivedAt, sql.placeholder('lastReceivedAt')),
          eq(accounts.usedBytes, sql.placeholder('usedBytes')),
        ),
      )
      .returning({ id: accounts.id }),
  );
  const query = database
    .with(updatedAccount)
    .insert(records)
    .select(
      sql`select ${updatedAccount.id}, uploads.type, uploads.id, ${receiptBase} + ordinality, uploads.json
        from ${updatedAccount}, unnest(${keyArrays}, ${sql.placeholder('jsons')}::text[])
        with ordinality as uploads (type, id, json)`,
    )
    .onConflictDoUpdate({
      target: [records.accountId, records.type, records.id],
      set: { json: sql`excluded.json`, receivedAt: sql`excluded.received_at` },
    })
    .prepare('write_records');
  return async (account, { rows, addedBytes, now }) => {
    const { rowCount } = await query.execute({
      ...account,
      ...splitKeys(rows),
      jsons: rows.map(row => row.json),
      rowCount: rows.length,
      receiptBase: Math.max(now - 1, account.lastReceivedAt),
      addedBytes,
    });
    return rowCount === rows.length;
  };
}

/** Building a query costs more than running it, so each pool or connection keeps its own. */
export function getPushQueries(client: Pool | PoolClient): PushQueries {
  const queries = queriesByClient.get(client) ?? {
    readRecords: prepareRead(drizzle(client)),
    writeRecords: prepareWrite(drizzle(client)),
  };
  queriesByClient.set(client, queries);
  return queries;
}
