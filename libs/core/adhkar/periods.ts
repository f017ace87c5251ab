import {
  findAdjacentPrayers,
  OBLIGATORY_PRAYERS,
  type ConfiguredLocation,
  type ObligatoryPrayer,
} from '../prayer';
import { getClockTimeInZone, getDateInZone, type IsoDate } from '../time';
import type { DhikrList } from './lists';

/** The time from one obligatory prayer to the next. `date` changes at Fajr. */
export interface AdhkarPeriod {
  date: IsoDate;
  prayer: ObligatoryPrayer;
}

export interface ListWindow {
  start: ObligatoryPrayer;
  /** Exclusive. `fajr` is the next day's. */
  end: ObligatoryPrayer;
}

/** Stand in for prayer times when there is no location, latest first. They are never displayed. */
const APPROXIMATE_START_TIMES = [
  ['isha', '20:30'],
  ['maghrib', '18:00'],
  ['asr', '15:00'],
  ['dhuhr', '12:00'],
  ['fajr', '04:00'],
] as const;

const LINKED_WINDOWS = {
  fajr: { start: 'fajr', end: 'asr' },
  asr: { start: 'asr', end: 'isha' },
  none: undefined,
} as const;

/** With no location, the date changes at midnight in `deviceTimezone`. */
export function findAdhkarPeriod(
  instant: number,
  location: ConfiguredLocation | undefined,
  deviceTimezone: string,
): AdhkarPeriod {
  if (location) {
    const { date, prayer } = findAdjacentPrayers(
      location,
      instant,
      OBLIGATORY_PRAYERS,
    ).current;
    return { date, prayer };
  }
  const clockTime = getClockTimeInZone(instant, deviceTimezone);
  return {
    date: getDateInZone(instant, deviceTimezone),
    prayer:
      APPROXIMATE_START_TIMES.find(
        ([, startTime]) => startTime <= clockTime,
      )?.[0] ?? 'isha',
  };
}

/** Returns undefined for an own list that is not linked to a prayer. */
export function getListWindow(
  list: DhikrList,
  currentPrayer: ObligatoryPrayer,
): ListWindow | undefined {
  if (list.kind === 'sleep') return { start: 'isha', end: 'fajr' };
  if (list.kind !== 'afterPrayer') return LINKED_WINDOWS[list.linkedPrayer];
  const nextIndex = OBLIGATORY_PRAYERS.indexOf(currentPrayer) + 1;
  return { start: currentPrayer, end: OBLIGATORY_PRAYERS[nextIndex] ?? 'fajr' };
}

export function isListWindowOpen(
  list: DhikrList,
  currentPrayer: ObligatoryPrayer,
): boolean {
  const window = getListWindow(list, currentPrayer);
  if (!window) return false;
  return OBLIGATORY_PRAYERS.slice(
    OBLIGATORY_PRAYERS.indexOf(window.start),
    window.end === 'fajr' ? undefined : OBLIGATORY_PRAYERS.indexOf(window.end),
  ).includes(currentPrayer);
}
