import { DAY_MS, MINUTE_MS } from '../time';
import { calculateDiyanetLimits } from './diyanetTwilight';
import { getIshaAngle, type MethodParameters } from './methods';
import type { HighLatitudeRule } from './settings';
import type { SolarDay, SolarEvents } from './solarEvents';
import {
  calculateHourAngleMs,
  calculateMaxDepression,
  HORIZON_ANGLE,
} from './solarGeometry';

/** adhan applies the committee's one-seventh rule in the north only. */
const MOONSIGHTING_SEVENTH_LATITUDE = 55;
const NO_LIMITS = { fajr: -Infinity, isha: Infinity };

/** The share of the night that the twilight of an angle may take. */
const NIGHT_SHARES: Record<HighLatitudeRule, (angle: number) => number> = {
  middleOfNight: () => 1 / 2,
  seventh: () => 1 / 7,
  angle: angle => angle / 60,
};

/** Returns the time from sunset to the next sunrise. */
function calculateNightMs(
  { lat, declinations }: SolarDay,
  { sunrise, sunset }: SolarEvents,
): number {
  const sunriseDriftMs =
    calculateHourAngleMs(lat, declinations.fajr, HORIZON_ANGLE) -
    calculateHourAngleMs(lat, declinations.isha, HORIZON_ANGLE);
  return sunrise + DAY_MS + sunriseDriftMs - sunset;
}

/**
 * Returns the earliest Fajr and the latest Isha that the rule in force allows. They are applied
 * here because adhan does not report whether it has replaced a time with an estimate.
 */
export function calculateTwilightLimits(
  day: SolarDay,
  events: SolarEvents,
  method: MethodParameters,
  highLatRule: HighLatitudeRule,
): typeof NO_LIMITS {
  function limitByNightShare(rule: HighLatitudeRule): typeof NO_LIMITS {
    const nightMs = calculateNightMs(day, events);
    return {
      fajr: events.sunrise - nightMs * NIGHT_SHARES[rule](method.fajrAngle),
      isha: events.sunset + nightMs * NIGHT_SHARES[rule](getIshaAngle(method)),
    };
  }
  const hasDarkness = (declination: number): boolean =>
    calculateMaxDepression(day.lat, declination) > method.fajrAngle;

  switch (method.twilightRule?.kind) {
    case undefined:
      return limitByNightShare(highLatRule);
    case 'moonsighting':
      return Math.abs(day.lat) >= MOONSIGHTING_SEVENTH_LATITUDE
        ? limitByNightShare('seventh')
        : NO_LIMITS;
    case 'diyanet':
      return calculateDiyanetLimits(day, method) ?? NO_LIMITS;
    case 'fixedInterval': {
      const { minutes } = method.twilightRule;
      return {
        fajr: hasDarkness(day.declinations.fajr)
          ? NO_LIMITS.fajr
          : events.sunrise - minutes.fajr * MINUTE_MS,
        isha: hasDarkness(day.declinations.isha)
          ? NO_LIMITS.isha
          : events.sunset + minutes.isha * MINUTE_MS,
      };
    }
  }
}
