import {
  getDayTimes,
  OBLIGATORY_PRAYERS,
  type ConfiguredLocation,
  type Prayer,
} from '../prayer';
import { getWeekday, MINUTE_MS, WEEKDAY, type IsoDate } from '../time';
import type { AlertMode, ReminderSettings } from './records';
import type {
  AlertRules,
  AlertSubject,
  Occurrence,
  RemindedListId,
} from './types';

const ADHKAR_PRAYERS: Record<
  ReminderSettings['adhkarFrequency'],
  readonly Prayer[]
> = {
  off: [],
  daily: ['fajr'],
  twiceDaily: ['fajr', 'asr'],
  everyPrayer: OBLIGATORY_PRAYERS,
};
const LINKED_LIST_IDS: Partial<Record<Prayer, RemindedListId>> = {
  fajr: 'morning',
  asr: 'evening',
};

/** Returns a prayer's own alert, the reminder before it and the adhkar reminder after it. */
export function listPrayerAlerts(
  rules: AlertRules,
  location: ConfiguredLocation,
  date: IsoDate,
  prayer: Prayer,
): Occurrence[] {
  const { [prayer]: setting, jumuah, adhkar } = rules.alerts;
  const hasAdhkar =
    ADHKAR_PRAYERS[rules.reminders.adhkarFrequency].includes(prayer);
  if (!setting.enabled && !hasAdhkar) return [];
  const prayerInstant = getDayTimes(location, date)[prayer];
  const jumuahMode =
    prayer === 'dhuhr' && jumuah.enabled && getWeekday(date) === WEEKDAY.friday
      ? jumuah.mode
      : undefined;
  const listId = LINKED_LIST_IDS[prayer] ?? 'afterPrayer';
  const occurrences: Occurrence[] = [];
  const addOccurrence = (
    subject: AlertSubject,
    offsetMin: number,
    mode: AlertMode,
  ): void => {
    occurrences.push({
      ...subject,
      timestamp: prayerInstant + offsetMin * MINUTE_MS,
      // A quiet Jumu'ah also keeps the spoken reminders around it out of the khutbah.
      mode: mode === 'athan' ? (jumuahMode ?? mode) : mode,
    });
  };
  if (setting.enabled) {
    addOccurrence(
      { kind: prayer, prayer, prayerInstant },
      setting.offsetMin,
      jumuahMode ?? setting.mode,
    );
    if (setting.advanceMin > 0 && setting.advanceMin !== -setting.offsetMin)
      addOccurrence(
        { kind: 'advance', prayer, prayerInstant },
        -setting.advanceMin,
        setting.advanceMode,
      );
  }
  if (hasAdhkar && !rules.isListComplete(listId, prayerInstant))
    addOccurrence(
      { kind: 'adhkar', prayer, listId },
      adhkar.offsetMin,
      adhkar.mode,
    );
  return occurrences;
}
