import { readdirSync } from 'node:fs';
import path from 'node:path';
import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { calculateDayTimes, PRAYERS, suggestPrayerSettings } from '.';
import {
  readReferenceJson,
  REFERENCE_DIRECTORY,
} from '../../../dev/testing/reference';
import { calculateErrorMinutes } from './testing/locations';

const DAY_MINUTES = 1440;
/** It is not calculated from angles. */
const REPORT_ONLY_TABLE = 'london-unified';
const ADHAN_METHOD_NAMES = {
  Egypt: 'Egyptian',
  TurkeyEurope: 'Turkey',
  Kazakhstan: 'NorthAmerica',
  Malaysia: 'Singapore',
  Indonesia: 'Singapore',
};

const tables = readdirSync(path.join(REFERENCE_DIRECTORY, 'timetables')).map(
  fileName => ({
    name: path.basename(fileName, '.json'),
    ...readReferenceJson(`timetables/${fileName}`),
  }),
);

/** Uses adhan's preset for the method, or its nearest one. */
function calculatePlainAdhanTimes({ lat, lng }, date, { method, asrSchool }) {
  const parameters = (
    CalculationMethod[ADHAN_METHOD_NAMES[method] ?? method] ??
    CalculationMethod.MuslimWorldLeague
  )();
  parameters.madhab = asrSchool === 'hanafi' ? 'hanafi' : 'shafi';
  return new PrayerTimes(
    new Coordinates(lat, lng),
    new Date(`${date}T12:00`),
    parameters,
  );
}

function measureAccuracy(
  { location, days, method, asrSchool, highLatRule },
  calculateTimes,
) {
  const errors = days.flatMap(day => {
    const times = calculateTimes(location, day.date, {
      method,
      asrSchool,
      highLatRule,
    });
    return PRAYERS.map(prayer => {
      const minutes = Math.abs(
        Math.round(
          calculateErrorMinutes(
            +times[prayer],
            location,
            day.date,
            day[prayer],
          ),
        ),
      );
      // A table gives no date for a time on the other side of midnight.
      return Math.min(minutes, Math.abs(DAY_MINUTES - minutes));
    });
  });
  const calculateShare = limit =>
    errors.filter(error => error <= limit).length / errors.length;
  return {
    exact: calculateShare(0),
    withinOne: calculateShare(1),
    withinTwo: calculateShare(2),
    maxError: Math.max(...errors),
  };
}

function formatAccuracy({ exact, withinOne, withinTwo, maxError }) {
  const shares = [exact, withinOne, withinTwo].map(
    share => `${(share * 100).toFixed(1)}%`,
  );
  return [...shares, String(maxError)].map(cell => cell.padStart(8)).join('');
}

afterAll(() => {
  const columns = '   exact  ≤1 min  ≤2 min   worst';
  const rows = [
    [
      '',
      'Wird'.padStart(columns.length),
      'plain adhan'.padStart(columns.length),
    ],
    ['table', columns, columns],
    ...tables.map(table => [
      table.name,
      ...[calculateDayTimes, calculatePlainAdhanTimes].map(calculateTimes =>
        formatAccuracy(measureAccuracy(table, calculateTimes)),
      ),
    ]),
  ];
  process.stdout.write(
    rows
      .map(([name, ...cells]) => `${name.padEnd(26)}${cells.join('  |')}\n`)
      .join(''),
  );
});

// London's two tables differ in their Asr; the suggestion follows the mosques' one.
test.each(tables.filter(({ name }) => name !== 'london-moonsighting'))(
  'the suggested settings are those of $name',
  ({ location, method, asrSchool, highLatRule }) => {
    expect(suggestPrayerSettings(location)).toEqual({
      method,
      asrSchool,
      highLatRule,
    });
  },
);

test.each(
  tables.filter(
    ({ name, method }) =>
      name !== REPORT_ONLY_TABLE && method !== 'TurkeyEurope',
  ),
)('at least 99 in 100 times of $name are within one minute', table => {
  expect(
    measureAccuracy(table, calculateDayTimes).withinOne,
  ).toBeGreaterThanOrEqual(0.99);
});

test.each(tables.filter(({ name }) => name !== REPORT_ONLY_TABLE))(
  'no time of $name is over two minutes off',
  table => {
    expect(
      measureAccuracy(table, calculateDayTimes).maxError,
    ).toBeLessThanOrEqual(2);
  },
);
