import {
  DEFAULT_CUSTOM_ANGLES,
  type Method,
  type Prayer,
  type PrayerSettings,
} from './settings';

type MinuteOffsets = Partial<Record<Prayer, number>>;

export interface MethodParameters {
  /** The sun's depression below the horizon, in degrees. */
  fajrAngle: number;
  /** A depression in degrees, or a fixed interval after sunset. */
  isha: { angle: number } | { minutes: number; ramadanMinutes?: number };
  /** Maghrib is at sunset if absent. */
  maghribAngle?: number;
  /** The authority's safety margins. */
  offsetMinutes?: MinuteOffsets;
  /** Replaces `offsetMinutes` from `minLatitude` northwards. */
  northernZone?: { minLatitude: number; offsetMinutes: MinuteOffsets };
  /** The nearest minute if absent. `directed` rounds prayers up and sunrise down. */
  rounding?: 'up' | 'directed';
  /** Whether the sun's position at 00:00 UTC serves for the whole day. */
  usesDailySunPosition?: boolean;
  /** The authority's own rule for short nights, which replaces `highLatRule`. */
  twilightRule?:
    | { kind: 'moonsighting' }
    | { kind: 'diyanet' }
    | { kind: 'fixedInterval'; minutes: { fajr: number; isha: number } };
  /** The length of the disliked times after sunrise and before sunset, if the authority fixes it. */
  lowSunMinutes?: number;
}

const DIYANET_PARAMETERS = {
  fajrAngle: 18,
  offsetMinutes: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 },
  usesDailySunPosition: true,
  lowSunMinutes: 45,
};

/** Offsets and rounding are fitted to each authority's timetables: see docs/prayer-times.md. */
const METHOD_PARAMETERS: Record<Exclude<Method, 'Custom'>, MethodParameters> = {
  MWL: { fajrAngle: 18, isha: { angle: 17 }, offsetMinutes: { dhuhr: 1 } },
  ISNA: { fajrAngle: 15, isha: { angle: 15 }, offsetMinutes: { dhuhr: 1 } },
  Egypt: { fajrAngle: 19.5, isha: { angle: 17.5 } },
  UmmAlQura: {
    fajrAngle: 18.5,
    isha: { minutes: 90, ramadanMinutes: 120 },
    rounding: 'directed',
  },
  Karachi: { fajrAngle: 18, isha: { angle: 18 } },
  Dubai: {
    fajrAngle: 18.2,
    isha: { angle: 18.2 },
    offsetMinutes: { sunrise: -3.5, dhuhr: 3, asr: 1, maghrib: 3.5 },
  },
  Kuwait: { fajrAngle: 18, isha: { angle: 17.5 } },
  Qatar: {
    fajrAngle: 18,
    isha: { minutes: 90 },
    offsetMinutes: { fajr: -1, maghrib: 2.1, isha: 2.1 },
  },
  Singapore: {
    fajrAngle: 20,
    isha: { angle: 18 },
    offsetMinutes: { dhuhr: 1, maghrib: 0.1 },
    rounding: 'up',
  },
  Turkey: { ...DIYANET_PARAMETERS, isha: { angle: 17 } },
  Tehran: { fajrAngle: 17.7, isha: { angle: 14 }, maghribAngle: 4.5 },
  MoonsightingCommittee: {
    fajrAngle: 18,
    isha: { angle: 18 },
    offsetMinutes: { dhuhr: 5, maghrib: 3 },
    twilightRule: { kind: 'moonsighting' },
  },
  TurkeyEurope: {
    ...DIYANET_PARAMETERS,
    isha: { angle: 16 },
    twilightRule: { kind: 'diyanet' },
  },
  Russia: {
    fajrAngle: 18,
    isha: { angle: 15 },
    offsetMinutes: { fajr: 0.3, sunrise: -4.6, dhuhr: 5, asr: 0.5, maghrib: 5 },
  },
  Tatarstan: {
    fajrAngle: 18,
    isha: { angle: 15 },
    offsetMinutes: {
      fajr: -0.5,
      sunrise: 0.3,
      dhuhr: 0.4,
      asr: 1,
      maghrib: 0.5,
      isha: 0.5,
    },
    twilightRule: { kind: 'fixedInterval', minutes: { fajr: 120, isha: 90 } },
  },
  Kazakhstan: {
    fajrAngle: 15,
    isha: { angle: 15 },
    offsetMinutes: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 },
    northernZone: {
      minLatitude: 48,
      offsetMinutes: { sunrise: -5, dhuhr: 5, asr: 5, maghrib: 5 },
    },
  },
  Malaysia: {
    fajrAngle: 18,
    isha: { angle: 18 },
    offsetMinutes: { sunrise: -0.4, dhuhr: 2, asr: 1, maghrib: 1, isha: 1 },
    rounding: 'directed',
  },
  Indonesia: {
    fajrAngle: 20,
    isha: { angle: 18 },
    offsetMinutes: {
      fajr: 2,
      sunrise: -2.7,
      dhuhr: 3,
      asr: 2,
      maghrib: 2.7,
      isha: 2,
    },
    rounding: 'directed',
  },
  Morocco: {
    fajrAngle: 19,
    isha: { angle: 17 },
    offsetMinutes: { fajr: -0.5, sunrise: -3, dhuhr: 5, maghrib: 4 },
  },
};

export function getMethodParameters({
  method,
  customAngles = DEFAULT_CUSTOM_ANGLES,
}: Pick<PrayerSettings, 'method' | 'customAngles'>): MethodParameters {
  return method === 'Custom'
    ? { fajrAngle: customAngles.fajr, isha: { angle: customAngles.isha } }
    : METHOD_PARAMETERS[method];
}

/** Returns 0 for a method whose Isha is an interval. */
export function getIshaAngle({ isha }: MethodParameters): number {
  return 'angle' in isha ? isha.angle : 0;
}
