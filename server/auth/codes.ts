import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type VerifyRequest,
} from '../../libs/core/api';
import { MINUTE_MS } from '../../libs/core/time/dates';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { signInCodes } from '../database/schema';
import { calculateKeyedHash } from './keyedHash';

const MAX_ATTEMPT_COUNT = 5;

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Replaces any earlier code for `email`. */
export async function storeCode(
  { config, database, getTime }: ServerContext,
  { email, code }: VerifyRequest,
): Promise<void> {
  const values = {
    codeHash: calculateKeyedHash(config, email, code),
    attemptCount: 0,
    expiresAt: new Date(getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values({ emailHash: calculateKeyedHash(config, email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/**
 * Counts an attempt, and deletes the code if it matches. The update's row lock serialises
 * concurrent attempts. The caller must commit after a mismatch too, or the attempt is not counted.
 */
export async function consumeCode(
  { config, getTime }: ServerContext,
  transaction: Transaction,
  { email, code }: VerifyRequest,
): Promise<boolean> {
  const hasEmail = eq(signInCodes.emailHash, calculateKeyedHash(config, email));
  const attempt = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        hasEmail,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, new Date(getTime())),
      ),
    );
  if (attempt.rowCount !== 1) return false;

  const codeHash = calculateKeyedHash(config, email, code);
  const deletion = await transaction
    .delete(signInCodes)
    .where(and(hasEmail, eq(signInCodes.codeHash, codeHash)));
  return deletion.rowCount === 1;
}
