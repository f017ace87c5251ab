import { PRAYERS } from '../prayer/settings';
import { MAX_OFFSET_MINUTES, type AlertMode } from './records';

export const REMINDER_IDS = [
  'tahajjud',
  'suhoor',
  'fridayHour',
  'adhkar',
  'readingPlan',
  'fastEve',
  'kahf',
] as const;
const ALERT_IDS = [...PRAYERS, 'jumuah', ...REMINDER_IDS] as const;

/** Suhoor's `offsetMin` counts from this many minutes before Fajr. */
export const SUHOOR_LEAD_MINUTES = 30;
const MIN_SUHOOR_LEAD_MINUTES = 5;
/** Leaves time for the Athan and the prayer. */
const DEFAULT_ADHKAR_OFFSET_MINUTES = 20;

export type ReminderId = (typeof REMINDER_IDS)[number];
export type AlertId = (typeof ALERT_IDS)[number];

export interface AlertSetting {
  /**
   * For `jumuah`, whether its mode replaces Dhuhr's on Fridays. Unused for `adhkar`,
   * `readingPlan` and `fastEve`, which their own settings switch on.
   */
  enabled: boolean;
  mode: AlertMode;
  voiceId?: string;
  offsetMin: number;
  /** Minutes before the prayer's time at which a further reminder arrives; 0 is off. */
  advanceMin: number;
  advanceMode: AlertMode;
}

export type AlertSettings = Record<AlertId, AlertSetting>;

export function getOffsetRange(id: AlertId): { min: number; max: number } {
  return {
    min: id === 'adhkar' ? 0 : -MAX_OFFSET_MINUTES,
    max:
      id === 'suhoor'
        ? SUHOOR_LEAD_MINUTES - MIN_SUHOOR_LEAD_MINUTES
        : MAX_OFFSET_MINUTES,
  };
}

function resolveAlertSetting(
  id: AlertId,
  stored: Partial<AlertSetting>,
): AlertSetting {
  const resolveMode = (mode: AlertMode = 'vibrate'): AlertMode =>
    id === 'sunrise' && mode === 'athan' ? 'vibrate' : mode;
  const { min, max } = getOffsetRange(id);
  const offsetMin =
    stored.offsetMin ?? (id === 'adhkar' ? DEFAULT_ADHKAR_OFFSET_MINUTES : 0);
  return {
    enabled: stored.enabled ?? PRAYERS.some(prayer => prayer === id),
    mode: resolveMode(stored.mode),
    voiceId: stored.voiceId,
    offsetMin: Math.min(max, Math.max(min, offsetMin)),
    advanceMin: stored.advanceMin ?? 0,
    advanceMode: resolveMode(stored.advanceMode),
  };
}

/** Fills in the defaults and enforces each alert's limits, which the shared schema cannot. */
export function resolveAlertSettings(
  findStoredSetting: (id: AlertId) => Partial<AlertSetting> | null | undefined,
): AlertSettings {
  return Object.fromEntries(
    ALERT_IDS.map(id => [
      id,
      resolveAlertSetting(id, findStoredSetting(id) ?? {}),
    ]),
  ) as AlertSettings;
}
