import type { Prayer, PrayerSettings } from '../../core/prayer';
import { selectSettings, updateSettings } from '../records';
import type { AppThunk, RootState } from '../types';

/** A field set to `undefined` follows the suggestion for the location again. */
export function updatePrayerSettings(
  locationId: string,
  changedFields: Partial<PrayerSettings>,
): AppThunk {
  return updateSettings('prayerSettings', changedFields, locationId);
}

export function correctPrayerTime(
  locationId: string,
  prayer: Prayer,
  minutes: number,
): AppThunk {
  return (dispatch, getState) => {
    const { correctionMinutes } = selectSettings(
      getState(),
      'prayerSettings',
      locationId,
    );
    dispatch(
      updatePrayerSettings(locationId, {
        correctionMinutes: { ...correctionMinutes, [prayer]: minutes },
      }),
    );
  };
}

export function selectIsMethodAutomatic(
  state: RootState,
  locationId: string,
): boolean {
  return (
    selectSettings(state, 'prayerSettings', locationId).method === undefined
  );
}
