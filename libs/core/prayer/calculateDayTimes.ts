import { convertToHijri, HIJRI_MONTH } from '../calendar';
import {
  convertToEpochDay,
  DAY_MS,
  getUtcOffsetMinutes,
  HOUR_MS,
  MINUTE_MS,
  type IsoDate,
} from '../time';
import { getMethodParameters, type MethodParameters } from './methods';
import {
  PRAYERS,
  type DayTimes,
  type Prayer,
  type PrayerLocation,
  type PrayerSettings,
} from './settings';
import { calculateSolarEvents, createSolarDay } from './solarEvents';
import { DEGREE_MS } from './solarGeometry';
import { calculateTwilightLimits } from './twilightLimits';

/** Keeps a Maghrib that is defined by an angle clear of an estimated Isha. */
const MIN_MAGHRIB_DURATION_MS = 15 * MINUTE_MS;
/** How long before mean midnight a rule and a correction can together put Fajr. */
const MAX_FAJR_LEAD_MS = 2 * HOUR_MS;
/** adhan's own one-seventh limit agrees with ours to within this. */
const LIMIT_TOLERANCE_MS = MINUTE_MS / 4;

export interface CalculatedDayTimes extends DayTimes {
  /** The times that come from a high-latitude rule instead of the local sun. */
  estimatedPrayers: readonly Prayer[];
}

/** Returns the UTC day whose mean noon at the location falls on `date` in its zone. */
function findSolarEpochDay(
  { lng, timezone }: PrayerLocation,
  date: IsoDate,
): number {
  const epochDay = convertToEpochDay(date);
  const zoneOffsetMs =
    getUtcOffsetMinutes((epochDay + 0.5) * DAY_MS, timezone) * MINUTE_MS;
  return epochDay - Math.round((zoneOffsetMs - lng * DEGREE_MS) / DAY_MS);
}

function getIshaIntervalMs(
  { isha }: MethodParameters,
  date: IsoDate,
): number | undefined {
  if ('angle' in isha) return undefined;
  const { minutes, ramadanMinutes } = isha;
  const isExtended =
    ramadanMinutes !== undefined &&
    convertToHijri(date).month === HIJRI_MONTH.ramadan;
  return (isExtended ? ramadanMinutes : minutes) * MINUTE_MS;
}

function roundToMinute(
  instant: number,
  prayer: Prayer,
  { rounding }: MethodParameters,
): number {
  const minuteCount = instant / MINUTE_MS;
  if (!rounding) return Math.round(minuteCount) * MINUTE_MS;
  const isRoundedDown = rounding === 'directed' && prayer === 'sunrise';
  return (
    (isRoundedDown ? Math.floor(minuteCount) : Math.ceil(minuteCount)) *
    MINUTE_MS
  );
}

/** Adds the method's margins and the user's corrections, and keeps the times a minute apart. */
function adjustTimes(
  times: DayTimes,
  lat: number,
  method: MethodParameters,
  { correctionMinutes }: PrayerSettings,
): void {
  const { northernZone } = method;
  const { offsetMinutes } =
    northernZone && lat >= northernZone.minLatitude ? northernZone : method;
  let earliestInstant = -Infinity;
  for (const prayer of PRAYERS) {
    const minutes =
      (offsetMinutes?.[prayer] ?? 0) + (correctionMinutes?.[prayer] ?? 0);
    times[prayer] = Math.max(
      earliestInstant,
      roundToMinute(times[prayer] + minutes * MINUTE_MS, prayer, method),
    );
    earliestInstant = times[prayer] + MINUTE_MS;
  }
}

/** Returns the times of one solar day, whose Isha may still overlap the next day's Fajr. */
function calculateSolarDayTimes(
  location: PrayerLocation,
  epochDay: number,
  settings: PrayerSettings,
  ishaIntervalMs?: number,
): CalculatedDayTimes {
  const method = getMethodParameters(settings);
  const day = createSolarDay(location, epochDay);
  const events = calculateSolarEvents(day, method, settings.asrSchool);
  const limits = calculateTwilightLimits(
    day,
    events,
    method,
    settings.highLatRule,
  );
  const isha = ishaIntervalMs
    ? events.sunset + ishaIntervalMs
    : Math.min(events.isha, limits.isha);
  const maghrib = Math.max(
    events.sunset,
    Math.min(events.maghrib, isha - MIN_MAGHRIB_DURATION_MS),
  );
  const isLimited: Partial<Record<Prayer, boolean>> = {
    fajr: events.fajr < limits.fajr + LIMIT_TOLERANCE_MS,
    maghrib: maghrib < events.maghrib,
    isha: !ishaIntervalMs && events.isha > limits.isha - LIMIT_TOLERANCE_MS,
  };
  const isPolar = day.lat !== location.lat;
  const times = {
    fajr: Math.max(events.fajr, limits.fajr),
    sunrise: events.sunrise,
    dhuhr: events.dhuhr,
    asr: events.asr,
    maghrib,
    isha,
    estimatedPrayers: PRAYERS.filter(prayer =>
      isPolar ? prayer !== 'dhuhr' : isLimited[prayer],
    ),
  };
  adjustTimes(times, location.lat, method, settings);
  return times;
}

/** Returns six whole-minute instants in increasing order, all before the next day's Fajr. */
export function calculateDayTimes(
  location: PrayerLocation,
  date: IsoDate,
  settings: PrayerSettings,
): CalculatedDayTimes {
  const { lat, lng } = location;
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new RangeError(
      `lat must be in -90..90 and lng in -180..180, received ${lat}, ${lng}`,
    );
  }
  const epochDay = findSolarEpochDay(location, date);
  const ishaIntervalMs = getIshaIntervalMs(getMethodParameters(settings), date);
  const times = calculateSolarDayTimes(
    location,
    epochDay,
    settings,
    ishaIntervalMs,
  );
  const meanMidnight = (epochDay + 1) * DAY_MS - lng * DEGREE_MS;
  if (times.isha < meanMidnight - MAX_FAJR_LEAD_MS) return times;

  const latestIsha =
    calculateSolarDayTimes(location, epochDay + 1, settings).fajr - MINUTE_MS;
  if (times.isha <= latestIsha) return times;
  return {
    ...times,
    maghrib: Math.min(times.maghrib, latestIsha - MINUTE_MS),
    isha: latestIsha,
    estimatedPrayers: [
      ...new Set([...times.estimatedPrayers, 'isha' as const]),
    ],
  };
}
