import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../libs/core/time/dates';
import type { ServerContext } from '../context';
import { rateLimitWindows as windows } from '../database/schema';
import { ApiError } from '../http/errors';
import { calculateKeyedHash } from './keyedHash';

/** By the name of the configuration variable that holds the limit. */
const WINDOW_DURATIONS_MS = {
  EMAIL_CODES_PER_HOUR: HOUR_MS,
  EMAIL_CODES_PER_DAY: DAY_MS,
  ADDRESS_CODES_PER_HOUR: HOUR_MS,
  ADDRESS_ATTEMPTS_PER_HOUR: HOUR_MS,
};

export type RateLimitName = keyof typeof WINDOW_DURATIONS_MS;

/** Counts one request by `subject` in a fixed window, and throws `rateLimited` past the limit. */
export async function consumeRateLimit(
  { config, database, getTime }: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const now = getTime();
  const isExpired = lte(windows.expiresAt, new Date(now));
  const [window] = await database
    .insert(windows)
    .values({
      keyHash: calculateKeyedHash(config, name, subject),
      requestCount: 1,
      expiresAt: new Date(now + WINDOW_DURATIONS_MS[name]),
    })
    .onConflictDoUpdate({
      target: windows.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${windows.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${windows.expiresAt} end`,
      },
    })
    .returning();
  if (!window || window.requestCount <= config[name]) return;

  const retryAfterSeconds = Math.ceil(
    (window.expiresAt.getTime() - now) / SECOND_MS,
  );
  throw new ApiError(
    'rateLimited',
    `Too many requests; retry in ${retryAfterSeconds} s`,
    { retryAfterSeconds },
  );
}

export async function refundRateLimit(
  { config, database }: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await database
    .update(windows)
    .set({ requestCount: sql`${windows.requestCount} - 1` })
    .where(
      and(
        eq(windows.keyHash, calculateKeyedHash(config, name, subject)),
        gt(windows.requestCount, 0),
      ),
    );
}
