import type { IsoDate } from '../time';
import { resolveItemsForPrayer, type ListItem } from './lists';
import type { AdhkarPeriod } from './periods';
import type { CountSession } from './records';

/** What is being counted: one list's items for one day or, after the prayers, for one prayer. */
export interface CountScope {
  /** The start of each device's `countSession` id, up to the device id. */
  sessionIdPrefix: string;
  listId: string;
  date: IsoDate;
  items: readonly ListItem[];
}

export interface ListProgress {
  doneItemCount: number;
  /** The number of items with a target. */
  targetItemCount: number;
  /** The sum of all counts, free counters included. */
  totalCount: number;
  isComplete: boolean;
}

export function createCountScope(
  listId: string,
  items: readonly ListItem[],
  { date, prayer }: AdhkarPeriod,
): CountScope {
  return listId === 'afterPrayer'
    ? {
        sessionIdPrefix: `${date}/${listId}/${prayer}/`,
        listId,
        date,
        items: resolveItemsForPrayer(items, prayer),
      }
    : { sessionIdPrefix: `${date}/${listId}/`, listId, date, items };
}

export function getResetGeneration(sessions: readonly CountSession[]): number {
  return Math.max(0, ...sessions.map(session => session.resetGeneration));
}

/** Drops the sessions that a reset has superseded. The functions below take its result. */
export function filterCurrentSessions(
  sessions: readonly CountSession[],
): CountSession[] {
  const resetGeneration = getResetGeneration(sessions);
  return sessions.filter(
    session => session.resetGeneration === resetGeneration,
  );
}

function sumCounts(sessions: readonly CountSession[], itemId: string): number {
  let sum = 0;
  for (const session of sessions) sum += session.counts[itemId] ?? 0;
  return sum;
}

/** Returns the sum over the devices, clamped to `0..target`. */
export function getItemCount(
  sessions: readonly CountSession[],
  item: ListItem,
): number {
  return Math.min(
    Math.max(0, sumCounts(sessions, item.itemId)),
    item.target ?? Infinity,
  );
}

export function isItemDone(
  sessions: readonly CountSession[],
  item: ListItem,
): boolean {
  return getItemCount(sessions, item) === item.target;
}

/** A list of free counters alone is never complete. */
export function calculateProgress(
  sessions: readonly CountSession[],
  items: readonly ListItem[],
): ListProgress {
  let doneItemCount = 0;
  let targetItemCount = 0;
  let totalCount = 0;
  for (const item of items) {
    const count = getItemCount(sessions, item);
    totalCount += count;
    if (item.target !== null) targetItemCount += 1;
    if (count === item.target) doneItemCount += 1;
  }
  return {
    doneItemCount,
    targetItemCount,
    totalCount,
    isComplete: targetItemCount > 0 && doneItemCount === targetItemCount,
  };
}

/** Returns a session with no counts, in the current generation or, for a reset, in the next. */
export function createSession(
  { listId, date }: CountScope,
  sessions: readonly CountSession[],
  isReset = false,
): CountSession {
  return {
    listId,
    date,
    counts: {},
    resetGeneration: getResetGeneration(sessions) + Number(isReset),
    completedAt: undefined,
  };
}

/** Returns `ownSession` with the share that makes all devices' sum for `itemId` equal `count`. */
export function setItemCount(
  ownSession: CountSession,
  otherSessions: readonly CountSession[],
  itemId: string,
  count: number,
): CountSession {
  return {
    ...ownSession,
    counts: {
      ...ownSession.counts,
      [itemId]: count - sumCounts(otherSessions, itemId),
    },
  };
}
