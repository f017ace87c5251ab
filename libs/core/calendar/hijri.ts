import { convertFromEpochDay, convertToEpochDay, type IsoDate } from '../time';
import {
  FIRST_YEAR,
  LONG_MONTH_MASKS,
  YEAR_START_EPOCH_DAYS,
} from './ummAlQuraTable';

export const HIJRI_MONTH = {
  muharram: 1,
  ramadan: 9,
  shawwal: 10,
  dhuAlHijjah: 12,
} as const;

export interface HijriMonth {
  year: number;
  /** In 1..12. */
  month: number;
}

export interface HijriDate extends HijriMonth {
  day: number;
}

const MEAN_YEAR_DAYS = 354.36707;

function readYearEntry(table: readonly number[], year: number): number {
  const entry = table[year - FIRST_YEAR];
  if (entry === undefined) {
    const lastYear = FIRST_YEAR + table.length - 1;
    throw new RangeError(
      `Hijri year must be in ${FIRST_YEAR}..${lastYear}, received ${year}`,
    );
  }
  return entry;
}

function getYearStart(year: number): number {
  return readYearEntry(YEAR_START_EPOCH_DAYS, year);
}

export function getHijriMonthLength({ year, month }: HijriMonth): number {
  return 29 + ((readYearEntry(LONG_MONTH_MASKS, year) >> (month - 1)) & 1);
}

/** Returns the Umm al-Qura date of the daytime of `date`, moved on by `adjustmentDays`. */
export function convertToHijri(date: IsoDate, adjustmentDays = 0): HijriDate {
  const epochDay = convertToEpochDay(date) + adjustmentDays;
  const elapsedDayCount = epochDay - getYearStart(FIRST_YEAR);
  if (elapsedDayCount < 0) {
    throw new RangeError(
      `date must be in or after ${FIRST_YEAR} AH, received ${date}`,
    );
  }
  // A year starts within a few days of the mean, so this estimate is never too late.
  let year = FIRST_YEAR + Math.trunc((elapsedDayCount - 5) / MEAN_YEAR_DAYS);
  let month = 1;
  let day = epochDay - getYearStart(year) + 1;
  for (;;) {
    const monthLength = getHijriMonthLength({ year, month });
    if (day <= monthLength) return { year, month, day };
    day -= monthLength;
    if (month === 12) year += 1;
    month = (month % 12) + 1;
  }
}

/** The inverse of `convertToHijri`. */
export function convertFromHijri(
  { year, month, day }: HijriDate,
  adjustmentDays = 0,
): IsoDate {
  let epochDay = getYearStart(year) + day - 1 - adjustmentDays;
  for (let earlierMonth = 1; earlierMonth < month; earlierMonth += 1) {
    epochDay += getHijriMonthLength({ year, month: earlierMonth });
  }
  return convertFromEpochDay(epochDay);
}
