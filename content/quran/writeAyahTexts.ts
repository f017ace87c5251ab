import { PAGE_COUNT, type AyahTextFile } from '../../libs/core/quran';
import { writeDataFile } from '../output';

/** Splits `texts`, one for each ayah in mushaf order, into the files that `getFile` names. */
export function writeAyahTexts(
  texts: readonly string[],
  getFile: (page: number) => AyahTextFile,
): void {
  const files = Array.from({ length: PAGE_COUNT }, (_, index) =>
    getFile(index + 1),
  );
  const rangesByPath = new Map(files.map(file => [file.path, file.range]));
  for (const [path, { start, end }] of rangesByPath) {
    writeDataFile(path, JSON.stringify(texts.slice(start, end)));
  }
}
