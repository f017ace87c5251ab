import { normalizeSpelling } from '../orthography';

const WEAK_LETTERS = '[اأإآءؤئوىي]';
const VOWEL_PATTERN = /[\u064b-\u0650\u0652]/g;

/** Returns each Arabic letter of `text` with its marks. */
function splitLetters(text) {
  return (
    normalizeSpelling(text.normalize('NFKC')).match(
      /[\u0621-\u064a]\p{M}*/gu,
    ) ?? []
  );
}

export function extractLetters(text) {
  return splitLetters(text)
    .map(letter => letter[0])
    .join('');
}

/** Copies spell the long vowels and hamza of an ayah differently, so those are optional. */
export function createAyahPattern(text) {
  const consonants = [
    ...extractLetters(text).replace(new RegExp(WEAK_LETTERS, 'g'), ''),
  ];
  return ['', ...consonants, ''].join(`${WEAK_LETTERS}*`);
}

/**
 * Matches `patterns` in order against `letters`, each possibly repeated.
 * Returns the runs of letters that are left, or undefined if a pattern has no match.
 */
export function findUnmatchedRuns(letters, patterns) {
  const remaining = [...letters];
  let previousIndex = 0;
  for (const pattern of patterns) {
    const matches = [...letters.matchAll(new RegExp(pattern, 'g'))];
    const next = matches.find(match => match.index >= previousIndex);
    if (!next) return undefined;
    previousIndex = next.index;
    for (const match of matches)
      remaining.fill(' ', match.index, match.index + match[0].length);
  }
  return remaining.join('').split(' ').filter(Boolean);
}

/** Compares the vowels of `text` with each of `copies` that contains its letters. */
export function compareVowels(text, copies) {
  const alignedCopies = copies.flatMap(copy => {
    const index = extractLetters(copy).indexOf(extractLetters(text));
    return index < 0 ? [] : [splitLetters(copy).slice(index)];
  });
  const result = { comparedCount: 0, contradictedWords: [] };
  if (alignedCopies.length === 0) return result;

  text
    .split(' ')
    .flatMap(word => splitLetters(word).map(letter => ({ word, letter })))
    .forEach(({ word, letter }, index) => {
      for (const vowel of letter.match(VOWEL_PATTERN) ?? []) {
        result.comparedCount += 1;
        if (
          alignedCopies.every(
            copy => copy[index].match(VOWEL_PATTERN)?.includes(vowel) === false,
          )
        )
          result.contradictedWords.push(word);
      }
    });
  return result;
}
