import { formatAyahMarker, getAyahReference } from '../../libs/core/quran';
import {
  isOpeningPage,
  type MushafLine,
} from '../../libs/core/quran/mushafPage';
import { createWordMeasurer } from './createWordMeasurer';
import { countBaseLetters, readLayout } from './layout';

/** The print breaks a line at the no-break space in 4:91, so both spaces separate words. */
const WORD_SEPARATOR_PATTERN = /[ \u00a0]/;

/** Splits by letter count, because the two sources divide some words differently. */
export function splitAyah(
  text: string,
  letterCounts: readonly number[],
): string[][] {
  const words = text.split(WORD_SEPARATOR_PATTERN);
  const groups = letterCounts.map(letterCount => {
    const group: string[] = [];
    while (words.length > 0 && countBaseLetters(group.join('')) < letterCount) {
      group.push(...words.splice(0, 1));
    }
    return group;
  });
  const isAligned = groups.every(
    (group, index) => countBaseLetters(group.join('')) === letterCounts[index],
  );
  if (!isAligned || words.length > 0) {
    throw new Error(
      `letterCounts ${letterCounts.join()} do not fall on the word boundaries of ${text}`,
    );
  }
  return groups;
}

/** Returns the lines of each page. `ayahTexts` is the Uthmani text in mushaf order. */
export function buildPages(ayahTexts: readonly string[]): MushafLine[][] {
  const surahs = readLayout();
  const measureWord = createWordMeasurer();
  const pages: MushafLine[][] = [];
  const [basmala = ''] = ayahTexts;

  /** Returns the line at a position, which `initialLine` fills if it is empty. */
  function ensureLine(
    page: number,
    line: number,
    initialLine: MushafLine,
  ): MushafLine {
    const lines = (pages[page - 1] ??= []);
    return (lines[line - 1] ??= initialLine);
  }

  surahs.forEach(({ headings }, surahIndex) => {
    headings.forEach(({ page, segments }, headingIndex) => {
      const heading: MushafLine =
        headingIndex === 0
          ? { kind: 'title', surah: surahIndex + 1 }
          : { kind: 'basmala', text: basmala };
      for (const { line } of segments) ensureLine(page, line, heading);
    });
  });

  surahs
    .flatMap(surah => surah.ayat)
    .forEach(({ page, segments }, ayahIndex) => {
      const groups = splitAyah(
        ayahTexts[ayahIndex] ?? '',
        segments.map(segment => segment.letterCount),
      );
      groups.at(-1)?.push(formatAyahMarker(getAyahReference(ayahIndex).ayah));
      segments.forEach((segment, index) => {
        const isCentered = segment.isCentered || isOpeningPage(page);
        const line = ensureLine(page, segment.line, {
          kind: 'ayat',
          isCentered,
          segments: [],
        });
        if (line.kind !== 'ayat') {
          throw new Error(
            `Line ${segment.line} of page ${page} holds a ${line.kind} and ayat`,
          );
        }
        const words = groups[index] ?? [];
        line.segments.push({
          ayahIndex,
          words,
          widths: words.map(measureWord),
          hasMarker: index === segments.length - 1,
        });
      });
    });
  return pages;
}
