import type { RecordKey } from '../records/envelope';
import { convertFromEpochDay, DAY_MS, type IsoDate } from '../time/dates';

export const SESSION_RETENTION_DAY_COUNT = 30;

/** Returns the oldest date that is kept. UTC gives the server and every device the same answer. */
export function getOldestSessionDate(now: number): IsoDate {
  return convertFromEpochDay(
    Math.floor(now / DAY_MS) - SESSION_RETENTION_DAY_COUNT,
  );
}

/** A `countSession` id starts with its date. */
export function isExpiredRecord({ type, id }: RecordKey, now: number): boolean {
  return type === 'countSession' && id < getOldestSessionDate(now);
}
