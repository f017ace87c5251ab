import {
  addDays,
  countDaysBetween,
  getClockTimeInZone,
  getDateInZone,
  getInstantInZone,
  getWeekday,
} from '.';

test('date arithmetic crosses month, year and leap-day boundaries', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(countDaysBetween('2027-01-07', '2027-02-08')).toBe(32);
  expect(getWeekday('2027-01-07')).toBe(4);
});

test('addDays rejects a malformed date', () => {
  expect(() => addDays('tomorrow', 1)).toThrow('received tomorrow');
});

test.each([
  ['Pacific/Apia', '2027-01-08', '01:00'],
  ['Asia/Kathmandu', '2027-01-07', '17:45'],
  ['Pacific/Pago_Pago', '2027-01-07', '01:00'],
])('noon UTC in %s is %s %s', (timezone, date, clockTime) => {
  const instant = Date.parse('2027-01-07T12:00Z');
  expect(getDateInZone(instant, timezone)).toBe(date);
  expect(getClockTimeInZone(instant, timezone)).toBe(clockTime);
  expect(getInstantInZone(date, clockTime, timezone)).toBe(instant);
});

test('getInstantInZone moves a time that DST skips forward', () => {
  const instant = getInstantInZone('2023-04-28', '00:00', 'Africa/Cairo');
  expect(getClockTimeInZone(instant, 'Africa/Cairo')).toBe('01:00');
});
