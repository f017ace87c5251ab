import { and, eq, sql } from 'drizzle-orm';
import { isExpiredRecord } from '../../libs/core/adhkar/retention';
import {
  compareRecordVersions,
  isFutureRecord,
  type GenerationResponse,
  type PushRequest,
} from '../../libs/core/api';
import type { RecordKey, StoredRecord } from '../../libs/core/records/envelope';
import { createUnauthorizedError } from '../auth/sessions';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { accounts, records } from '../database/schema';
import { ApiError } from '../http/errors';

type Account = typeof accounts.$inferSelect;
type RecordRow = RecordKey & { json: string };

function formatKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

function sumBytes(rows: readonly RecordRow[]): number {
  return rows.reduce((total, row) => total + Buffer.byteLength(row.json), 0);
}

function rejectFutureRecords(uploads: StoredRecord[], now: number): void {
  const index = uploads.findIndex(record => isFutureRecord(record, now));
  if (index === -1) return;
  throw new ApiError(
    'clockAhead',
    `over two days after the server's time ${new Date(now).toISOString()}; check the device clock`,
    { field: `records.${index}.updatedAt` },
  );
}

/** Returns one version per key, without expired records and without the data of tombstones. */
function collectCandidates(
  uploads: StoredRecord[],
  now: number,
): Map<string, StoredRecord> {
  const candidates = new Map<string, StoredRecord>();
  for (const record of uploads) {
    const key = formatKey(record);
    const duplicate = candidates.get(key);
    if (isExpiredRecord(record, now)) continue;
    if (duplicate && compareRecordVersions(record, duplicate) <= 0) continue;
    candidates.set(key, record.deleted ? { ...record, data: null } : record);
  }
  return candidates;
}

/** Applies last-write-wins, and returns the rows to write and the change in used bytes. */
function resolveConflicts(
  candidates: ReadonlyMap<string, StoredRecord>,
  storedRows: RecordRow[],
): { rows: RecordRow[]; addedBytes: number } {
  const storedRowsByKey = new Map(storedRows.map(row => [formatKey(row), row]));
  const rows: RecordRow[] = [];
  const replacedRows: RecordRow[] = [];
  for (const [key, record] of candidates) {
    const storedRow = storedRowsByKey.get(key);
    if (storedRow) {
      const storedRecord = JSON.parse(storedRow.json) as StoredRecord;
      if (compareRecordVersions(record, storedRecord) <= 0) continue;
      replacedRows.push(storedRow);
    }
    rows.push({
      type: record.type,
      id: record.id,
      json: JSON.stringify(record),
    });
  }
  return { rows, addedBytes: sumBytes(rows) - sumBytes(replacedRows) };
}

async function lockAccount(
  transaction: Transaction,
  accountId: string,
): Promise<Account> {
  const [account] = await transaction
    .select()
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!account) throw createUnauthorizedError();
  return account;
}

function readRows(
  transaction: Transaction,
  accountId: string,
  keys: RecordKey[],
): Promise<RecordRow[]> {
  const types = sql.param(keys.map(key => key.type));
  const ids = sql.param(keys.map(key => key.id));
  return transaction
    .select({ type: records.type, id: records.id, json: records.json })
    .from(records)
    .where(
      and(
        eq(records.accountId, accountId),
        sql`(${records.type}, ${records.id}) in (select * from unnest(${types}::text[], ${ids}::text[]))`,
      ),
    );
}

/** Gives the rows consecutive receipt times from `firstReceivedAt`, so a page can end at any row. */
async function writeRows(
  transaction: Transaction,
  { id: accountId, usedBytes }: Account,
  rows: RecordRow[],
  firstReceivedAt: number,
): Promise<void> {
  const [types, ids, jsons] = (['type', 'id', 'json'] as const).map(column =>
    sql.param(rows.map(row => row[column])),
  );
  await transaction.execute(sql`
    with written as (
      insert into ${records} (account_id, type, id, json, received_at)
      select ${accountId}, type, id, json, ${firstReceivedAt}::bigint + ordinality - 1
      from unnest(${types}::text[], ${ids}::text[], ${jsons}::text[])
        with ordinality as uploads (type, id, json)
      on conflict (account_id, type, id)
      do update set json = excluded.json, received_at = excluded.received_at
    )
    update ${accounts}
    set last_received_at = ${firstReceivedAt + rows.length - 1}, used_bytes = ${usedBytes}
    where id = ${accountId}`);
}

/**
 * Stores every record that wins, or none. The account stays locked until the commit, so receipt
 * times increase in commit order, whatever the clocks of the instances say.
 */
export function pushRecords(
  { config, database, getTime }: ServerContext,
  accountId: string,
  request: PushRequest,
): Promise<GenerationResponse> {
  rejectFutureRecords(request.records, getTime());
  const candidates = collectCandidates(request.records, getTime());

  return runTransaction(database, async transaction => {
    const account = await lockAccount(transaction, accountId);
    const { generationId } = account;
    if ((request.generationId ?? generationId) !== generationId) {
      throw new ApiError(
        'generationMismatch',
        'the records were erased after this generation was read',
        { field: 'generationId' },
      );
    }
    const { rows, addedBytes } = resolveConflicts(
      candidates,
      await readRows(transaction, accountId, [...candidates.values()]),
    );
    const usedBytes = account.usedBytes + addedBytes;
    if (addedBytes > 0 && usedBytes > config.ACCOUNT_QUOTA_BYTES) {
      throw new ApiError(
        'quotaExceeded',
        `The account would hold ${usedBytes} bytes; its quota is ${config.ACCOUNT_QUOTA_BYTES}`,
      );
    }
    if (rows.length > 0) {
      await writeRows(
        transaction,
        { ...account, usedBytes },
        rows,
        Math.max(getTime(), account.lastReceivedAt + 1),
      );
    }
    return { generationId };
  });
}
