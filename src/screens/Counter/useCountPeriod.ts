import { useState } from 'react';
import type { AdhkarPeriod } from '../../../libs/core/adhkar';
import type { ObligatoryPrayer } from '../../../libs/core/prayer';
import {
  selectCountScope,
  selectIsCountInProgress,
} from '../../../libs/redux/adhkar';
import { useAdhkarPeriod } from '../../components/adhkar/useAdhkarPeriod';
import { useClockValue, useServices } from '../../hooks';

/**
 * Returns the period to count in, and a function that changes its prayer. When the next period
 * starts, the switch waits for a pause, so that a count never drops to zero under the thumb.
 */
export function useCountPeriod(
  listId: string,
): [AdhkarPeriod, (prayer: ObligatoryPrayer) => void] {
  const { store } = useServices();
  const currentPeriod = useAdhkarPeriod();
  const [{ period, basePeriod }, setPeriods] = useState({
    period: currentPeriod,
    basePeriod: currentPeriod,
  });
  const isStale = useClockValue(now => {
    const state = store.getState();
    return (
      basePeriod !== currentPeriod &&
      !selectIsCountInProgress(
        state,
        selectCountScope(state, listId, period),
        now,
      )
    );
  });
  if (isStale) setPeriods({ period: currentPeriod, basePeriod: currentPeriod });
  return [
    period,
    prayer =>
      setPeriods({
        period: { ...currentPeriod, prayer },
        basePeriod: currentPeriod,
      }),
  ];
}
