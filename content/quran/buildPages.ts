import { formatAyahMarker, getAyahReference } from '../../libs/core/quran';
import {
  isOpeningPage,
  type MushafLine,
} from '../../libs/core/quran/mushafPage';
import { createWordMeasurer } from './createWordMeasurer';
import { readLayout } from './layout';
import { splitAyah } from './splitAyah';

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
