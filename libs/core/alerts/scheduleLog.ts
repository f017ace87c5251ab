import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { LocalNotification, ScheduleLog } from './types';

/** Longer than any move between zones can shift an id. */
const LOG_RETENTION_MS = 3 * DAY_MS;
/** Android delivers an inexact alarm within an hour. */
const MAX_OVERDUE_MS = HOUR_MS;
/** A clock correction can put a delivered alert back into the future by this much. */
const MAX_CLOCK_CORRECTION_MS = MINUTE_MS;

/** Whether the notification's time has come and the system may yet deliver it. */
export function isAwaitingDelivery(
  { timestamp }: LocalNotification,
  now: number,
): boolean {
  return timestamp <= now && now - timestamp < MAX_OVERDUE_MS;
}

/**
 * Returns the log of what is pending and what has recently fired. An entry at or before `now`
 * marks an id that must not be scheduled again.
 */
export function updateScheduleLog(
  log: ScheduleLog,
  pending: readonly LocalNotification[],
  now: number,
  cancelledIds: readonly string[] = [],
): Record<string, number> {
  const result: Record<string, number> = {};
  for (const [id, timestamp] of Object.entries(log)) {
    if (timestamp > now && cancelledIds.includes(id)) continue;
    if (
      timestamp > now - LOG_RETENTION_MS &&
      timestamp <= now + MAX_CLOCK_CORRECTION_MS
    )
      result[id] = Math.min(timestamp, now);
  }
  for (const { id, timestamp } of pending) result[id] = timestamp;
  return result;
}
