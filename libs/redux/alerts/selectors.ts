import { createSelector } from '@reduxjs/toolkit';
import {
  REMINDER_IDS,
  resolveAlertSettings,
  type DownloadedVoice,
} from '../../core/alerts';
import { OBLIGATORY_PRAYERS } from '../../core/prayer';
import { selectLiveRecords, selectTable } from '../records';
import type { RootState } from '../types';

export const selectAlertSettings = createSelector(
  [(state: RootState) => selectTable(state, 'alert')],
  table => resolveAlertSettings(id => table[id]?.data),
);

export const selectDownloadedVoices = createSelector(
  [(state: RootState) => selectLiveRecords(state, 'downloadedVoice')],
  (records): DownloadedVoice[] =>
    records.map(({ id, data }) => ({ ...data, id })),
);

/** Derived from the reminders' modes, so that the switch cannot contradict them. */
export function selectReadHadithAloud(state: RootState): boolean {
  const alerts = selectAlertSettings(state);
  return (
    REMINDER_IDS.some(id => alerts[id].mode === 'athan') ||
    OBLIGATORY_PRAYERS.some(id => alerts[id].advanceMode === 'athan')
  );
}
