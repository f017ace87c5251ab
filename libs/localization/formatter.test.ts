import {
  createFormatter,
  formatCountdown,
  getPrayerName,
  getTranslator,
} from '.';

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['17:58', '5:58\u00a0PM'],
])('%s on a 12-hour clock is %s', (clockTime, expected) => {
  expect(createFormatter('en', false).formatClockTime(clockTime)).toBe(
    expected,
  );
});

test.each([
  ['en', '7 January'],
  ['ar', '7 يناير'],
  ['ru', '7 января'],
  ['tr', '7 Ocak'],
  ['ur', '7 جنوری'],
])('a date in %s is %s', (language, expected) => {
  expect(
    createFormatter(language, true).formatDate('2027-01-07', 'dayMonth'),
  ).toBe(expected);
});

test.each([
  ['ru', 21, '21 день'],
  ['ru', 12, '12 дней'],
  ['ar', 2, 'يومان'],
  ['ar', 11, '11 يومًا'],
])('the %s plural of %d days is %s', (language, count, expected) => {
  expect(getTranslator(language)('common.dayCount', { count })).toBe(expected);
});

test('formatCountdown rounds up and never goes negative', () => {
  expect([12_840_000, 1, -5].map(formatCountdown)).toEqual([
    '3:34:00',
    '0:00:01',
    '0:00:00',
  ]);
});

test('Dhuhr is named Jumu’ah on a Friday only', () => {
  const names = ['2027-01-07', '2027-01-08'].map(date =>
    getPrayerName(getTranslator('en'), 'dhuhr', date),
  );
  expect(names).toEqual(['Dhuhr', 'Jumu’ah']);
});

test('a Russian Hijri month is in the genitive only after a day number', () => {
  const { formatHijriDate, getHijriMonthName } = createFormatter('ru', true);
  expect(formatHijriDate({ year: 1448, month: 7, day: 29 })).toBe(
    '29 раджаба 1448',
  );
  expect(getHijriMonthName(7)).toBe('Раджаб');
});
