import { convertFromHijri, convertToHijri, getHijriMonthLength } from '.';
import { readReferenceJson } from '../../../dev/testing/reference';
import { addDays } from '../time';

test('every day equals the official Umm al-Qura table', () => {
  const { months } = readReferenceJson('hijri-month-starts.json');
  expect(months.length).toBeGreaterThan(0);
  for (const { year, month, start, length } of months) {
    const days = Array.from({ length }, (_, index) => ({
      year,
      month,
      day: index + 1,
    }));
    const dates = days.map(({ day }) => addDays(start, day - 1));
    expect(getHijriMonthLength({ year, month })).toBe(length);
    expect(dates.map(date => convertToHijri(date))).toEqual(days);
    expect(days.map(day => convertFromHijri(day))).toEqual(dates);
  }
});
