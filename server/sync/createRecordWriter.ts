import { eq } from 'drizzle-orm';
import { isExpiredRecord } from '../../libs/core/adhkar/retention';
import {
  isFutureRecord,
  type GenerationResponse,
  type PushRequest,
} from '../../libs/core/api';
import type { StoredRecord } from '../../libs/core/records/envelope';
import { createUnauthorizedError } from '../auth/sessions';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import {
  accounts,
  accountStateColumns,
  type AccountState,
} from '../database/schema';
import { ApiError } from '../http/errors';
import { removeDuplicates, resolveConflicts } from './lastWriteWins';
import { getPushQueries, type PushQueries } from './pushQueries';

/** Stores every record of `request` that wins, or none. */
type RecordWriter = (
  account: AccountState,
  request: PushRequest,
) => Promise<GenerationResponse>;

function rejectFutureRecords(uploads: StoredRecord[], now: number): void {
  const index = uploads.findIndex(record => isFutureRecord(record, now));
  if (index === -1) return;
  throw new ApiError(
    'clockAhead',
    `over two days after the server's time ${new Date(now).toISOString()}; check the device clock`,
    { field: `records.${index}.updatedAt` },
  );
}

/** Returns false, with nothing stored, if `account` is out of date. */
async function attemptPush(
  { config, getTime }: ServerContext,
  { readRecords, writeRecords }: PushQueries,
  account: AccountState,
  { records, generationId }: PushRequest,
): Promise<boolean> {
  if ((generationId ?? account.generationId) !== account.generationId) {
    throw new ApiError(
      'generationMismatch',
      'the records were erased after this generation was read',
      { field: 'generationId' },
    );
  }
  const storedJsons = await readRecords(account.accountId, records);
  const { rows, addedBytes } = resolveConflicts(records, storedJsons);
  const usedBytes = account.usedBytes + addedBytes;
  if (addedBytes > 0 && usedBytes > config.ACCOUNT_QUOTA_BYTES) {
    throw new ApiError(
      'quotaExceeded',
      `The account would hold ${usedBytes} bytes; its quota is ${config.ACCOUNT_QUOTA_BYTES}`,
    );
  }
  return (
    rows.length === 0 ||
    writeRecords(account, { rows, addedBytes, now: getTime() })
  );
}

/** A locked account cannot change, so this attempt is the last. */
function pushUnderLock(
  context: ServerContext,
  accountId: string,
  request: PushRequest,
): Promise<GenerationResponse> {
  return runTransaction(context.database, async (transaction, client) => {
    const [account] = await transaction
      .select(accountStateColumns)
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    if (!account) throw createUnauthorizedError();
    const queries = getPushQueries(client);
    if (!(await attemptPush(context, queries, account, request)))
      throw new Error(`Account ${accountId} changed while it was locked`);
    return { generationId: account.generationId };
  });
}

/** Writes optimistically, in half the round trips of a transaction, and locks after a conflict. */
export function createRecordWriter(context: ServerContext): RecordWriter {
  const queries = getPushQueries(context.database.$client);
  return async (account, { records, generationId }) => {
    const now = context.getTime();
    rejectFutureRecords(records, now);
    const request = {
      generationId,
      records: removeDuplicates(records).filter(
        record => !isExpiredRecord(record, now),
      ),
    };
    return (await attemptPush(context, queries, account, request))
      ? { generationId: account.generationId }
      : pushUnderLock(context, account.accountId, request);
  };
}
