/** The first and last word, counted from 1. */
export type WordRange = [first: number, last: number];

/** Words of a row of the `azkar` package, whose own ids repeat. */
export interface RowPassage {
  kind: 'row';
  categoryIndex: number;
  rowIndex: number;
  words?: WordRange;
}

export interface QuranPassage {
  kind: 'quran';
  surah: number;
  firstAyah: number;
  lastAyah: number;
  /** Counted from the start of `firstAyah`. */
  words?: WordRange;
}

export type Passage = RowPassage | QuranPassage;

export function quoteRow(
  categoryIndex: number,
  rowIndex: number,
  words?: WordRange,
): RowPassage {
  return { kind: 'row', categoryIndex, rowIndex, words };
}

export function quoteAyat(
  surah: number,
  firstAyah: number,
  lastAyah = firstAyah,
  words?: WordRange,
): QuranPassage {
  return { kind: 'quran', surah, firstAyah, lastAyah, words };
}

export function sliceWords<Word>(words: Word[], range?: WordRange): Word[] {
  const [first, last] = range ?? [1, words.length];
  if (first < 1 || first > last || last > words.length) {
    throw new RangeError(
      `range must be within 1..${words.length}, received ${first}..${last}`,
    );
  }
  return words.slice(first - 1, last);
}
