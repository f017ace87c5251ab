import type { IsoDate } from '../time';

export interface Pause {
  startDate: IsoDate;
  /** The last paused date. */
  endDate: IsoDate;
}

export function isDatePaused(pauses: readonly Pause[], date: IsoDate): boolean {
  return pauses.some(pause => pause.startDate <= date && date <= pause.endDate);
}
