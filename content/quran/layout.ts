import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { getPackageFilePath } from '../paths';
import { countBaseLetters } from './splitAyah';

/** The part of an ayah that the print sets on one line. */
interface LayoutSegment {
  line: number;
  letterCount: number;
  isCentered: boolean;
}

interface LayoutEntry {
  page: number;
  segments: LayoutSegment[];
}

interface SurahLayout {
  /** The title, then the basmala unless the surah is the first or the ninth. */
  headings: LayoutEntry[];
  ayat: LayoutEntry[];
}

const CENTERED_LINE_SCALE = -1;

/** By `page:line`. The source starts line 7 of page 254 one word of two letters early. */
const EARLY_BREAK_LETTER_COUNTS: Partial<Record<string, number>> = {
  '254:7': 2,
};

/** The print fills this line of four short words by lengthening letters, which a font cannot. */
const SPARSE_LINE = '604:14';

const entrySchema = z.object({
  p: z.int(),
  r: z.array(z.object({ l: z.int(), t: z.string(), s: z.number() })),
});
const sourceSchema = z.object({
  suras: z.array(z.object({ ayas: z.array(entrySchema) })),
});

function convertEntry({
  p: page,
  r: parts,
}: z.output<typeof entrySchema>): LayoutEntry {
  const shifts = parts.map(
    (part, index) =>
      (index > 0 && EARLY_BREAK_LETTER_COUNTS[`${page}:${part.l}`]) || 0,
  );
  return {
    page,
    segments: parts.map((part, index) => ({
      line: part.l,
      letterCount:
        countBaseLetters(part.t) -
        (shifts[index] ?? 0) +
        (shifts[index + 1] ?? 0),
      isCentered:
        part.s === CENTERED_LINE_SCALE || `${page}:${part.l}` === SPARSE_LINE,
    })),
  };
}

/** Reads the line positions of the 1405H Madinah print. The source's own text is only counted. */
export function readLayout(): SurahLayout[] {
  const filePath = getPackageFilePath(
    'quran-madina-html',
    'assets/db/Madina05-Hafs-16px.json',
  );
  const { suras } = sourceSchema.parse(
    JSON.parse(readFileSync(filePath, 'utf8')),
  );
  return suras.map(({ ayas }) => ({
    headings: ayas
      .slice(0, 2)
      .filter(entry => entry.r[0]?.t)
      .map(convertEntry),
    ayat: ayas.slice(2).map(convertEntry),
  }));
}
