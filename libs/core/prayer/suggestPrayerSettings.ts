import type { PrayerLocation, PrayerSettings } from './settings';

export function suggestPrayerSettings(
  location: PrayerLocation,
): PrayerSettings {
  return {
    method: location.countryCode === 'TR' ? 'Turkey' : 'MWL',
    asrSchool: 'standard',
    highLatRule: 'angle',
  };
}
