import {
  METHODS,
  type Method,
  type PrayerLocation,
  type PrayerSettings,
} from './settings';

/** ISO 3166-1 alpha-2 codes. Every other country gets `MWL`. */
const COUNTRY_CODES_BY_METHOD: Partial<Record<Method, readonly string[]>> = {
  ISNA: ['CA', 'US'],
  Egypt: ['EG', 'LB', 'LY', 'SD', 'SS', 'SY'],
  UmmAlQura: ['SA', 'YE'],
  Karachi: ['AF', 'BD', 'IN', 'JO', 'NP', 'OM', 'PK', 'TN'],
  Dubai: ['AE'],
  Kuwait: ['KW'],
  Qatar: ['QA'],
  Singapore: ['BN', 'SG'],
  Turkey: ['AL', 'BA', 'BG', 'CY', 'GR', 'ME', 'MK', 'RS', 'TR', 'XK'],
  Tehran: ['IR'],
  MoonsightingCommittee: ['GB'],
  TurkeyEurope: ['AT', 'BE', 'CH', 'DE', 'FR', 'LI', 'LU', 'NL'],
  Russia: ['RU'],
  Kazakhstan: ['KZ'],
  Malaysia: ['MY'],
  Indonesia: ['ID'],
  Morocco: ['EH', 'MA'],
};

/** Where timetables print the later Asr. Those of Turkey and Moscow print the earlier one. */
const HANAFI_COUNTRY_CODES = [
  'AF',
  'BD',
  'IN',
  'KG',
  'KZ',
  'NP',
  'PK',
  'TJ',
  'TM',
  'UZ',
];

type Vertex = readonly [lat: number, lng: number];

/** A coarse outline of the republic, which has its own authority but no zone or country code. */
const TATARSTAN_OUTLINE: readonly Vertex[] = [
  [54.6, 47.25],
  [54.95, 47.9],
  [55.35, 47.8],
  [55.8, 48.42],
  [56.15, 48.9],
  [56.65, 50.3],
  [56.25, 50.95],
  [56.08, 51.45],
  [55.95, 52.0],
  [56.15, 52.5],
  [56.54, 52.85],
  [56.54, 53.1],
  [56.3, 52.95],
  [56.2, 53.5],
  [55.9, 53.6],
  [55.9, 54.0],
  [55.7, 54.25],
  [55.2, 53.5],
  [54.85, 53.6],
  [54.6, 53.52],
  [54.48, 53.38],
  [54.0, 53.4],
  [54.35, 52.5],
  [54.55, 51.4],
  [54.33, 50.8],
  [54.55, 49.6],
  [54.75, 48.9],
];

/** Casts a ray to the east and counts the edges that it crosses. */
function isInsideOutline(
  { lat, lng }: PrayerLocation,
  outline: readonly Vertex[],
): boolean {
  const crossedEdges = outline.filter((start, index) => {
    const [startLat, startLng] = start;
    const [endLat, endLng] = outline[(index + 1) % outline.length] ?? start;
    const crossingLng =
      startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng);
    return startLat > lat !== endLat > lat && lng < crossingLng;
  });
  return crossedEdges.length % 2 === 1;
}

/** Returns the method and Asr school of the timetable that is usual at `location`. */
export function suggestPrayerSettings(
  location: PrayerLocation,
): PrayerSettings {
  const countryCode = location.countryCode?.toUpperCase() ?? '';
  if (countryCode === 'RU' && isInsideOutline(location, TATARSTAN_OUTLINE)) {
    return { method: 'Tatarstan', asrSchool: 'hanafi', highLatRule: 'angle' };
  }
  return {
    method:
      METHODS.find(method =>
        COUNTRY_CODES_BY_METHOD[method]?.includes(countryCode),
      ) ?? 'MWL',
    asrSchool: HANAFI_COUNTRY_CODES.includes(countryCode)
      ? 'hanafi'
      : 'standard',
    highLatRule: 'angle',
  };
}
