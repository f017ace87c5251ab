import errata from './errata.json';

type Corrections = Readonly<Record<string, string>>;

// A position is `categoryIndex/rowIndex:wordNumber`. A word is spelt as `normalizeSpelling` leaves it.
const WORDS_BY_POSITION: Corrections = errata.wrongAtPosition;
const WORDS_BY_SPELLING: Corrections = {
  ...errata.wrongAnywhere,
  ...errata.unmarkedAnywhere,
};
const PUNCTUATION_BY_POSITION: Corrections = errata.punctuationAtPosition;

export function correctWord(word: string, position: string): string {
  return WORDS_BY_POSITION[position] ?? WORDS_BY_SPELLING[word] ?? word;
}

/** `punctuation` follows the word at `position`. */
export function correctPunctuation(
  punctuation: string,
  position: string,
): string {
  return PUNCTUATION_BY_POSITION[position] ?? punctuation;
}
