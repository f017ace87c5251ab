import {
  getFastingStatus,
  getFastReasons,
  getReasonStatus,
  type FastingStatus,
} from '../calendar';
import { isDatePaused } from '../pause';
import {
  getDayTimes,
  getLastThirdOfNight,
  OBLIGATORY_PRAYERS,
  PRAYERS,
  type ConfiguredLocation,
  type Prayer,
} from '../prayer';
import {
  addDays,
  getInstantInZone,
  getWeekday,
  MINUTE_MS,
  WEEKDAY,
  type IsoDate,
} from '../time';
import type { AlertMode, ReminderSettings } from './records';
import { SUHOOR_LEAD_MINUTES } from './settings';
import type {
  AlertKind,
  AlertRules,
  AlertSubject,
  PlannedAlert,
  RemindedListId,
} from './types';

type Occurrence = AlertSubject & { timestamp: number; mode: AlertMode };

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
const SUHOOR_STATUSES: Record<
  ReminderSettings['suhoorDays'],
  readonly FastingStatus[]
> = {
  ramadan: ['obligatory'],
  fastingDays: ['obligatory', 'recommended'],
  everyDay: ['obligatory', 'recommended', 'none'],
};
const UNPAUSED_KINDS: readonly AlertKind[] = [
  'adhkar',
  'fridayHour',
  'readingPlan',
  'kahf',
];

/** A pause stops the alerts about praying and fasting. Remembrance and reading go on. */
export function isPausableKind(kind: AlertKind): boolean {
  return !UNPAUSED_KINDS.includes(kind);
}

function isFriday(date: IsoDate): boolean {
  return getWeekday(date) === WEEKDAY.friday;
}

/** Returns a prayer's own alert, the reminder before it and the adhkar reminder after it. */
function listPrayerAlerts(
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
    prayer === 'dhuhr' && jumuah.enabled && isFriday(date)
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

function listExtraAlerts(
  rules: AlertRules,
  location: ConfiguredLocation,
  date: IsoDate,
): Occurrence[] {
  const { alerts, reminders, hijriAdjustmentDays } = rules;
  const occurrences: Occurrence[] = [];
  /** No offset moves the alert past `prayer`, which ends its period. */
  const addOccurrence = (
    kind: 'tahajjud' | 'suhoor' | 'fridayHour',
    startInstant: number,
    prayer: Prayer,
  ): void => {
    const { mode, offsetMin } = alerts[kind];
    const prayerInstant = getDayTimes(location, date)[prayer];
    const timestamp = Math.min(
      startInstant + offsetMin * MINUTE_MS,
      prayerInstant - MINUTE_MS,
    );
    occurrences.push({ kind, prayer, prayerInstant, timestamp, mode });
  };
  if (alerts.tahajjud.enabled)
    addOccurrence(
      'tahajjud',
      getLastThirdOfNight(location, addDays(date, -1)),
      'fajr',
    );
  if (
    alerts.suhoor.enabled &&
    SUHOOR_STATUSES[reminders.suhoorDays].includes(
      getFastingStatus(date, hijriAdjustmentDays),
    )
  )
    addOccurrence(
      'suhoor',
      getDayTimes(location, date).fajr - SUHOOR_LEAD_MINUTES * MINUTE_MS,
      'fajr',
    );
  if (alerts.fridayHour.enabled && isFriday(date))
    addOccurrence('fridayHour', getDayTimes(location, date).asr, 'maghrib');
  return occurrences;
}

/** Returns the reminders at a wall-clock time, which need no location. */
function listClockReminders(rules: AlertRules, date: IsoDate): Occurrence[] {
  const { alerts, readingPlan, fastEveTime } = rules;
  const occurrences: Occurrence[] = [];
  const addOccurrence = (
    subject: AlertSubject,
    clockTime: string,
    mode: AlertMode,
  ): void => {
    occurrences.push({
      ...subject,
      timestamp: getInstantInZone(date, clockTime, rules.timezone),
      mode,
    });
  };
  if (
    readingPlan &&
    readingPlan.startDate <= date &&
    readingPlan.portionReadDate !== date
  )
    addOccurrence(
      { kind: 'readingPlan' },
      readingPlan.reminderTime,
      alerts.readingPlan.mode,
    );
  if (alerts.kahf.enabled && isFriday(date))
    addOccurrence({ kind: 'kahf' }, rules.reminders.kahfTime, alerts.kahf.mode);
  if (fastEveTime) {
    const fastDate = addDays(date, 1);
    const reasons = getFastReasons(fastDate, rules.hijriAdjustmentDays);
    if (
      getReasonStatus(reasons[0]) === 'recommended' &&
      !isDatePaused(rules.pauses, fastDate)
    )
      addOccurrence(
        { kind: 'fastEve', reasons },
        fastEveTime,
        alerts.fastEve.mode,
      );
  }
  return occurrences;
}

/** Returns every alert that belongs to `date`, in no particular order. */
export function listDayAlerts(
  rules: AlertRules,
  date: IsoDate,
): PlannedAlert[] {
  const { location } = rules;
  const isPaused = isDatePaused(rules.pauses, date);
  const occurrences = listClockReminders(rules, date);
  if (location) {
    occurrences.unshift(
      ...PRAYERS.flatMap(prayer =>
        listPrayerAlerts(rules, location, date, prayer),
      ),
      ...listExtraAlerts(rules, location, date),
    );
  }
  return occurrences
    .filter(({ kind }) => !isPaused || !isPausableKind(kind))
    .map(occurrence => ({
      ...occurrence,
      id:
        occurrence.kind === 'advance' || occurrence.kind === 'adhkar'
          ? `${occurrence.kind}:${date}:${occurrence.prayer}`
          : `${occurrence.kind}:${date}`,
      date,
      // Screens show times to the minute.
      timestamp: Math.floor(occurrence.timestamp / MINUTE_MS) * MINUTE_MS,
    }));
}
