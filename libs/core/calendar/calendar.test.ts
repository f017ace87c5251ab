import {
  convertFromHijri,
  convertToHijri,
  getCalendarMonth,
  getFastingStatus,
  getFastReasons,
  listWeeks,
} from '.';
import { addDays, WEEKDAY } from '../time';

test('both sides of every month boundary in the table equal Intl', () => {
  const dateFormat = new Intl.DateTimeFormat('en', {
    calendar: 'islamic-umalqura',
    timeZone: 'UTC',
  });
  const mismatchedDates = [];
  for (let monthIndex = 1; monthIndex < 301 * 12; monthIndex += 1) {
    const firstDate = convertFromHijri({
      year: 1300 + Math.floor(monthIndex / 12),
      month: (monthIndex % 12) + 1,
      day: 1,
    });
    if (convertToHijri(firstDate).day !== 1) mismatchedDates.push(firstDate);
    for (const date of [addDays(firstDate, -1), firstDate]) {
      const { year, month, day } = convertToHijri(date);
      if (
        !dateFormat
          .format(Date.parse(date))
          .startsWith(`${month}/${day}/${year}`)
      )
        mismatchedDates.push(date);
    }
  }
  expect(mismatchedDates).toEqual([]);
});

test.each(['1882-11-11', '2175-01-01'])(
  'convertToHijri rejects %s, outside the table',
  date => {
    expect(() => convertToHijri(date)).toThrow(RangeError);
  },
);

test.each([
  [0, { year: 1448, month: 10, day: 1 }],
  [-1, { year: 1448, month: 9, day: 29 }],
  [1, { year: 1448, month: 10, day: 2 }],
])('2027-03-09 with adjustment %i is %j', (adjustmentDays, expected) => {
  expect(convertToHijri('2027-03-09', adjustmentDays)).toEqual(expected);
  expect(convertFromHijri(expected, adjustmentDays)).toBe('2027-03-09');
});

test.each([
  ['2027-01-06', 0, 'none', []],
  ['2027-01-07', 0, 'recommended', ['thursday']],
  ['2027-01-07', 1, 'recommended', ['thursday']],
  ['2027-01-21', 0, 'recommended', ['whiteDays', 'thursday']],
  ['2027-01-24', -1, 'recommended', ['whiteDays']],
  ['2027-02-22', 0, 'obligatory', ['ramadan']],
  ['2027-03-09', 0, 'forbidden', ['eidAlFitr']],
  ['2027-03-09', -1, 'obligatory', ['ramadan']],
  ['2027-03-10', 0, 'recommended', ['shawwal']],
  ['2027-03-10', -1, 'forbidden', ['eidAlFitr']],
  ['2027-03-16', 0, 'none', []],
  ['2027-05-15', 0, 'recommended', ['arafah']],
  ['2027-05-16', 0, 'forbidden', ['eidAlAdha']],
  ['2027-05-17', 0, 'forbidden', ['tashriq']],
  ['2027-05-19', 0, 'forbidden', ['tashriq']],
  ['2027-06-14', 0, 'recommended', ['tasua', 'monday']],
  ['2027-06-15', 0, 'recommended', ['ashura']],
  ['2030-02-04', 0, 'forbidden', ['eidAlFitr']],
])(
  'fasting on %s with adjustment %i is %s for %j',
  (date, adjustmentDays, status, reasons) => {
    expect(getFastingStatus(date, adjustmentDays)).toBe(status);
    expect(getFastReasons(date, adjustmentDays)).toEqual(reasons);
  },
);

test.each([
  ['gregorian', '2028-02-10', 0, '2028-02-01', '2028-02-29'],
  ['hijri', '2027-02-20', 0, '2027-02-08', '2027-03-08'],
  ['hijri', '2027-02-20', -1, '2027-02-09', '2027-03-09'],
])(
  'the %s month of %s with adjustment %i runs from %s to %s',
  (system, date, adjustmentDays, firstDate, lastDate) => {
    const month = getCalendarMonth(date, system, adjustmentDays);
    expect(month).toMatchObject({ firstDate, lastDate });
    expect(month.dates).toHaveLength(29);
  },
);

test('listWeeks pads a month to whole weeks', () => {
  const weeks = listWeeks(
    getCalendarMonth('2027-05-12', 'hijri', 0),
    WEEKDAY.saturday,
  );
  expect(weeks).toHaveLength(6);
  expect([weeks[0][0], weeks[5][6]]).toEqual(['2027-05-01', '2027-06-11']);
});
