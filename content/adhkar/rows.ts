import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { getPackageFilePath } from '../paths';
import { correctPunctuation, correctWord } from './errata';
import { completeImpliedMarks, normalizeSpelling } from './orthography';
import { sliceWords, type RowPassage } from './passages';

const categoriesSchema = z.record(
  z.string(),
  z.array(z.object({ zekr: z.string() })),
);

/** A word with its marks, then everything up to the next letter. */
const TOKEN_PATTERN = /([\u0621-\u0652]+)([^\u0621-\u064a]*)/g;
const PUNCTUATION_PATTERN = /[.:،؛؟]/;
const CLAUSE_END_PATTERN = /[)\]﴾,–-]/;

/** Row texts by category index and row index. */
export type Rows = string[][];

export function readRows(): Rows {
  const json = readFileSync(getPackageFilePath('azkar', 'azkars.json'), 'utf8');
  return Object.values(categoriesSchema.parse(JSON.parse(json))).map(rows =>
    rows.map(row => normalizeSpelling(row.zekr)),
  );
}

/** Reduces the brackets, dashes and ellipses between two words to one punctuation mark or none. */
function reduceSeparator(separator: string, isLastWord: boolean): string {
  const punctuation = PUNCTUATION_PATTERN.exec(separator.replace('..', '،'));
  if (punctuation) return punctuation[0];
  return !isLastWord && CLAUSE_END_PATTERN.test(separator) ? '،' : '';
}

export function getRowText(
  rows: Rows,
  { categoryIndex, rowIndex, words }: RowPassage,
): string {
  const rowKey = `${categoryIndex}/${rowIndex}`;
  const row = rows[categoryIndex]?.[rowIndex];
  if (row === undefined) throw new RangeError(`azkar has no row ${rowKey}`);

  const tokens = sliceWords([...row.matchAll(TOKEN_PATTERN)], words);
  return tokens
    .map(([, word = '', separator = ''], index) => {
      const position = `${rowKey}:${(words?.[0] ?? 1) + index}`;
      const punctuation = reduceSeparator(
        separator,
        index === tokens.length - 1,
      );
      return (
        completeImpliedMarks(correctWord(word, position)) +
        correctPunctuation(punctuation, position)
      );
    })
    .join(' ');
}
