import { useMemo } from 'react';
import { findAdhkarPeriod, type AdhkarPeriod } from '../../../libs/core/adhkar';
import {
  useActiveLocation,
  useClockValue,
  useDeviceTimezone,
} from '../../hooks';

/** Returns the same object until the next prayer, or the next adhkar day, starts. */
export function useAdhkarPeriod(): AdhkarPeriod {
  const location = useActiveLocation();
  const deviceTimezone = useDeviceTimezone();
  const date = useClockValue(
    now => findAdhkarPeriod(now, location, deviceTimezone).date,
  );
  const prayer = useClockValue(
    now => findAdhkarPeriod(now, location, deviceTimezone).prayer,
  );
  return useMemo(() => ({ date, prayer }), [date, prayer]);
}
