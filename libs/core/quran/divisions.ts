import { AYAH_COUNT, PAGE_COUNT } from './counts';
import FIRST_AYAH_INDEXES from './divisions.json';

type Division = keyof typeof FIRST_AYAH_INDEXES;

/** Ayah indexes count from 0 in mushaf order. `end` is exclusive. */
export interface AyahRange {
  start: number;
  end: number;
}

const QUARTERS_PER_HIZB = 4;
const QUARTERS_PER_JUZ = 8;

function getDivisionRange(division: Division, number: number): AyahRange {
  const starts = FIRST_AYAH_INDEXES[division];
  const start = starts[number - 1];
  if (start === undefined) {
    throw new RangeError(
      `${division} must be in 1..${starts.length}, received ${number}`,
    );
  }
  return { start, end: starts[number] ?? AYAH_COUNT };
}

/** Returns the number, from 1, of the division that holds `ayahIndex`. */
function findDivision(division: Division, ayahIndex: number): number {
  if (
    !Number.isInteger(ayahIndex) ||
    ayahIndex < 0 ||
    ayahIndex >= AYAH_COUNT
  ) {
    throw new RangeError(
      `ayahIndex must be in 0..${AYAH_COUNT - 1}, received ${ayahIndex}`,
    );
  }
  const starts = FIRST_AYAH_INDEXES[division];
  let low = 0;
  let high = starts.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((starts[middle] ?? AYAH_COUNT) <= ayahIndex) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function getSurahRange(surah: number): AyahRange {
  return getDivisionRange('surah', surah);
}

/** No ayah of the Madinah print crosses a page. */
export function getPageRange(page: number): AyahRange {
  return getDivisionRange('page', page);
}

export function getJuzRange(juz: number): AyahRange {
  const lastQuarter = juz * QUARTERS_PER_JUZ;
  return {
    start: getDivisionRange('quarter', lastQuarter - QUARTERS_PER_JUZ + 1)
      .start,
    end: getDivisionRange('quarter', lastQuarter).end,
  };
}

export function getSurahOfAyah(ayahIndex: number): number {
  return findDivision('surah', ayahIndex);
}

export function getPageOfAyah(ayahIndex: number): number {
  return findDivision('page', ayahIndex);
}

export function getHizbOfAyah(ayahIndex: number): number {
  return Math.ceil(findDivision('quarter', ayahIndex) / QUARTERS_PER_HIZB);
}

export function getJuzOfAyah(ayahIndex: number): number {
  return Math.ceil(findDivision('quarter', ayahIndex) / QUARTERS_PER_JUZ);
}

/** Returns the surah of the first ayah on `page`. */
export function getSurahOfPage(page: number): number {
  return getSurahOfAyah(getPageRange(page).start);
}

export function listAyahIndexes({ start, end }: AyahRange): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

export function isPageNumber(value: unknown): value is number {
  return (
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= 1 &&
    value <= PAGE_COUNT
  );
}
