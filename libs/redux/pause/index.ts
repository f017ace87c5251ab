import { createSelector } from '@reduxjs/toolkit';
import type { Pause } from '../../core/pause';
import { selectLiveRecords } from '../records';
import type { RootState } from '../types';

export const selectPauses = createSelector(
  [(state: RootState) => selectLiveRecords(state, 'pause')],
  (records): Pause[] => records.map(record => record.data),
);
