import { suggestPrayerSettings } from '.';

test.each([
  ['TR', 'Turkey', 'standard'],
  ['DE', 'TurkeyEurope', 'standard'],
  ['GB', 'MoonsightingCommittee', 'standard'],
  ['US', 'ISNA', 'standard'],
  ['sa', 'UmmAlQura', 'standard'],
  ['PK', 'Karachi', 'hanafi'],
  ['KZ', 'Kazakhstan', 'hanafi'],
  ['BR', 'MWL', 'standard'],
  [undefined, 'MWL', 'standard'],
])('country %s gets %s with the %s Asr', (countryCode, method, asrSchool) => {
  expect(
    suggestPrayerSettings({ lat: 0, lng: 0, timezone: 'UTC', countryCode }),
  ).toEqual({ method, asrSchool, highLatRule: 'angle' });
});

test.each([
  ['Kazan', 'Tatarstan', 55.79, 49.12],
  ['Naberezhnye Chelny', 'Tatarstan', 55.73, 52.41],
  ['Zelenodolsk', 'Tatarstan', 55.84, 48.52],
  ['Bavly', 'Tatarstan', 54.4, 53.25],
  ['Volzhsk', 'Russia', 55.87, 48.36],
  ['Oktyabrsky', 'Russia', 54.48, 53.47],
  ['Ulyanovsk', 'Russia', 54.33, 48.39],
  ['Moscow', 'Russia', 55.76, 37.62],
])('%s gets the method of %s', (_, method, lat, lng) => {
  expect(
    suggestPrayerSettings({
      lat,
      lng,
      timezone: 'Europe/Moscow',
      countryCode: 'RU',
    }).method,
  ).toBe(method);
});
