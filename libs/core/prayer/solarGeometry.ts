import { DAY_MS } from '../time';

/** The depression of the sun's centre at sunrise and sunset: refraction plus its radius. */
export const HORIZON_ANGLE = 50 / 60;
/** The time in which the Earth turns by one degree. */
export const DEGREE_MS = DAY_MS / 360;

const RADIANS_PER_DEGREE = Math.PI / 180;
const J2000_EPOCH_DAY = 10957.5;

export interface SunPosition {
  /** In degrees. */
  declination: number;
  /** Apparent noon minus mean noon. */
  noonShiftMs: number;
}

/**
 * The U.S. Naval Observatory's approximate solar coordinates, good to an arcminute.
 * adhan does not export its own.
 */
export function calculateSunPosition(instant: number): SunPosition {
  const dayCount = instant / DAY_MS - J2000_EPOCH_DAY;
  const anomaly = (357.529 + 0.98560028 * dayCount) * RADIANS_PER_DEGREE;
  const meanLongitude = 280.459 + 0.98564736 * dayCount;
  const longitude =
    (meanLongitude + 1.915 * Math.sin(anomaly) + 0.02 * Math.sin(2 * anomaly)) *
    RADIANS_PER_DEGREE;
  const obliquity = (23.439 - 3.6e-7 * dayCount) * RADIANS_PER_DEGREE;
  const rightAscension = Math.atan2(
    Math.cos(obliquity) * Math.sin(longitude),
    Math.cos(longitude),
  );
  const turnCount = (rightAscension / RADIANS_PER_DEGREE - meanLongitude) / 360;
  return {
    declination:
      Math.asin(Math.sin(obliquity) * Math.sin(longitude)) / RADIANS_PER_DEGREE,
    noonShiftMs: (turnCount - Math.round(turnCount)) * DAY_MS,
  };
}

/** Returns how far the sun sinks below the horizon at solar midnight, in degrees. */
export function calculateMaxDepression(
  lat: number,
  declination: number,
): number {
  return 90 - Math.abs(lat + declination);
}

/** Returns the time from noon until the sun sinks to `depression` degrees, or Infinity if it never does. */
export function calculateHourAngleMs(
  lat: number,
  declination: number,
  depression: number,
): number {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const declinationRadians = declination * RADIANS_PER_DEGREE;
  const cosine =
    -(
      Math.sin(depression * RADIANS_PER_DEGREE) +
      Math.sin(latRadians) * Math.sin(declinationRadians)
    ) /
    (Math.cos(latRadians) * Math.cos(declinationRadians));
  return cosine < -1
    ? Infinity
    : (Math.acos(Math.min(1, cosine)) / RADIANS_PER_DEGREE) * DEGREE_MS;
}

/** Returns the time from noon until a shadow has grown by `shadowRatio` times its object's height. */
export function calculateAsrHourAngleMs(
  lat: number,
  declination: number,
  shadowRatio: number,
): number {
  const noonShadowRatio = Math.tan(
    Math.abs(lat - declination) * RADIANS_PER_DEGREE,
  );
  const altitude =
    Math.atan(1 / (shadowRatio + noonShadowRatio)) / RADIANS_PER_DEGREE;
  return calculateHourAngleMs(lat, declination, -altitude);
}
