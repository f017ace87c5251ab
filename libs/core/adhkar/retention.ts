import type { RecordKey } from '../records/envelope';
import { convertFromEpochDay, DAY_MS } from '../time/dates';

export const SESSION_RETENTION_DAY_COUNT = 30;

/**
 * Returns whether the record is a `countSession`, whose id starts with its date, from more than
 * 30 days before the UTC date of `now`. UTC gives the server and every device the same answer.
 */
export function isExpiredRecord({ type, id }: RecordKey, now: number): boolean {
  return (
    type === 'countSession' &&
    id <
      convertFromEpochDay(
        Math.floor(now / DAY_MS) - SESSION_RETENTION_DAY_COUNT,
      )
  );
}
