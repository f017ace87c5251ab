import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { GenerationResponse } from '../../libs/core/api';
import { runTransaction, type Database } from '../database/connection';
import { accounts, records } from '../database/schema';

/** Keeps `lastReceivedAt`, so that a cursor from before the erasure still finds later records. */
export function eraseRecords(
  database: Database,
  accountId: string,
): Promise<GenerationResponse> {
  return runTransaction(database, async transaction => {
    const generationId = randomUUID();
    await transaction
      .update(accounts)
      .set({ generationId, usedBytes: 0 })
      .where(eq(accounts.id, accountId));
    await transaction.delete(records).where(eq(records.accountId, accountId));
    return { generationId };
  });
}
