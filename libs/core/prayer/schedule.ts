import { addDays, getDateInZone, type IsoDate } from '../time';
import { calculateDayTimes } from './calculateDayTimes';
import type { ConfiguredLocation, DayTimes, Prayer } from './settings';

export interface PrayerOccurrence<Name extends Prayer = Prayer> {
  prayer: Name;
  /** The date of the timetable row, which for a late Isha precedes the date of `instant`. */
  date: IsoDate;
  instant: number;
}

export function getDayTimes(
  location: ConfiguredLocation,
  date: IsoDate,
): DayTimes {
  return calculateDayTimes(location, date, location.settings);
}

/** Returns the last of `prayers` that started at or before `now`, and the one after it. */
export function findAdjacentPrayers<Name extends Prayer>(
  location: ConfiguredLocation,
  now: number,
  prayers: readonly Name[],
): { current: PrayerOccurrence<Name>; next: PrayerOccurrence<Name> } {
  let current: PrayerOccurrence<Name> | undefined;
  for (
    let date = addDays(getDateInZone(now, location.timezone), -2);
    ;
    date = addDays(date, 1)
  ) {
    const times = getDayTimes(location, date);
    for (const prayer of prayers) {
      const occurrence = { prayer, date, instant: times[prayer] };
      if (current && occurrence.instant > now)
        return { current, next: occurrence };
      current = occurrence;
    }
  }
}

/** Returns the start of the last third of the night that follows Maghrib on `date`. */
export function getLastThirdOfNight(
  location: ConfiguredLocation,
  date: IsoDate,
): number {
  const { maghrib } = getDayTimes(location, date);
  const { fajr } = getDayTimes(location, addDays(date, 1));
  return fajr - (fajr - maghrib) / 3;
}
