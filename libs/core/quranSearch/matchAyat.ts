import { AYAH_COUNT } from '../quran';
import { findPrefixRange } from '../search';
import {
  AMBIGUOUS_TERM_SUFFIX,
  WORD_INDEX_BITS,
  type TermBlock,
} from './files';

export interface AyahMatches {
  /** Phrases first, then whole words, then word starts; each group in mushaf order. */
  ayahIndices: number[];
  /** The matched words by ayah index. Only the entries of `ayahIndices` are complete. */
  wordIndices: (number[] | undefined)[];
}

const WORD_INDEX_MASK = (1 << WORD_INDEX_BITS) - 1;

interface MatchedTerm {
  positionDeltas: number[];
  isWholeWord: boolean;
}

/** A lone letter matches only itself: as a prefix it would match most ayat. */
function findTerms(
  blocks: readonly TermBlock[],
  token: string,
  includesAmbiguous: boolean,
): MatchedTerm[] {
  const ambiguousToken = token + AMBIGUOUS_TERM_SUFFIX;
  const matchedTerms: MatchedTerm[] = [];
  for (const { terms, positionDeltas } of blocks) {
    const { start, end } = findPrefixRange(terms, token);
    for (let index = start; index < end; index += 1) {
      const term = terms[index] ?? '';
      const isWholeWord = term === token || term === ambiguousToken;
      if (!isWholeWord && token.length === 1) continue;
      if (!includesAmbiguous && term.endsWith(AMBIGUOUS_TERM_SUFFIX)) continue;
      matchedTerms.push({
        positionDeltas: positionDeltas[index] ?? [],
        isWholeWord,
      });
    }
  }
  return matchedTerms;
}

/** A phrase continues in the same word (يا أيها is one), in the next, or after one skipped word. */
function continuesPhrase(
  phraseEnds: ReadonlySet<number>,
  position: number,
): boolean {
  return (
    phraseEnds.has(position - 1) ||
    phraseEnds.has(position - 2) ||
    phraseEnds.has(position)
  );
}

/** Returns the ayat that have a word for each of `tokens`. */
export function matchAyat(
  blocks: readonly TermBlock[],
  tokens: readonly string[],
  includesAmbiguous: boolean,
): AyahMatches {
  // By ayah index, how many leading tokens match at all, as whole words, and as a phrase.
  const matchCounts = new Uint8Array(AYAH_COUNT);
  const wholeWordCounts = new Uint8Array(AYAH_COUNT);
  const phraseCounts = new Uint8Array(AYAH_COUNT);
  const wordIndices = new Array<number[] | undefined>(AYAH_COUNT);
  const matchedAyat: number[] = [];
  let phraseEnds = new Set<number>();

  tokens.forEach((token, tokenIndex) => {
    const count = tokenIndex + 1;
    const isLastToken = count === tokens.length;
    const previousPhraseEnds = phraseEnds;
    phraseEnds = new Set();
    for (const { positionDeltas, isWholeWord } of findTerms(
      blocks,
      token,
      includesAmbiguous,
    )) {
      let position = 0;
      for (const delta of positionDeltas) {
        position += delta;
        const ayahIndex = position >> WORD_INDEX_BITS;
        const matchCount = matchCounts[ayahIndex] ?? 0;
        if (matchCount < tokenIndex) continue;
        if (isLastToken && matchCount < count) matchedAyat.push(ayahIndex);
        matchCounts[ayahIndex] = count;
        (wordIndices[ayahIndex] ??= []).push(position & WORD_INDEX_MASK);
        if (isWholeWord && wholeWordCounts[ayahIndex] === tokenIndex)
          wholeWordCounts[ayahIndex] = count;
        if (tokenIndex > 0 && !continuesPhrase(previousPhraseEnds, position))
          continue;
        phraseCounts[ayahIndex] = count;
        if (!isLastToken) phraseEnds.add(position);
      }
    }
  });

  const sortKeys = Uint16Array.from(matchedAyat, ayahIndex => {
    const rank =
      2 * Number(phraseCounts[ayahIndex] !== tokens.length) +
      Number(wholeWordCounts[ayahIndex] !== tokens.length);
    return rank * AYAH_COUNT + ayahIndex;
  });
  return {
    wordIndices,
    ayahIndices: Array.from(sortKeys.sort(), key => key % AYAH_COUNT),
  };
}
