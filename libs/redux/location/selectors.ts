import { createSelector } from '@reduxjs/toolkit';
import { GPS_LOCATION_ID, type SavedLocation } from '../../core/location';
import { suggestPrayerSettings } from '../../core/prayer';
import { selectLiveRecords, selectSettings, selectTable } from '../records';
import type { RootState } from '../types';

export const selectSavedLocations = createSelector(
  [
    (state: RootState) => selectLiveRecords(state, 'location'),
    (state: RootState) => selectTable(state, 'prayerSettings'),
  ],
  (records, settingsTable): SavedLocation[] =>
    records.map(({ id, data }) => {
      const suggestedSettings = suggestPrayerSettings(data);
      const {
        method = suggestedSettings.method,
        asrSchool = suggestedSettings.asrSchool,
        highLatRule = suggestedSettings.highLatRule,
        ...otherSettings
      } = settingsTable[id]?.data ?? {};
      return {
        ...data,
        id,
        settings: { ...otherSettings, method, asrSchool, highLatRule },
      };
    }),
);

/** Falls back to the first saved location, such as one that has just arrived by sync. */
export function selectActiveLocation(
  state: RootState,
): SavedLocation | undefined {
  const locations = selectSavedLocations(state);
  const { locationId } = selectSettings(state, 'activeLocation');
  return locations.find(location => location.id === locationId) ?? locations[0];
}

export function selectGpsLocation(state: RootState): SavedLocation | undefined {
  return selectSavedLocations(state).find(
    location => location.id === GPS_LOCATION_ID,
  );
}
