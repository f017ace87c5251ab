import {
  findAdjacentPrayers,
  PRAYERS,
  type ConfiguredLocation,
  type PrayerOccurrence,
} from '../../libs/core/prayer';
import { useClockValue } from './useClockValue';

/** Returns the next of the six times, and re-renders only when it passes. */
export function useNextPrayer(location: ConfiguredLocation): PrayerOccurrence {
  const periodStart = useClockValue(
    now => findAdjacentPrayers(location, now, PRAYERS).current.instant,
  );
  return findAdjacentPrayers(location, periodStart, PRAYERS).next;
}
