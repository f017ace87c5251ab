import { AYAH_COUNT } from '../quran';
import { findPrefixRange, listBlockIndices } from '../search';
import {
  AMBIGUOUS_TERM_SUFFIX,
  WORD_INDEX_BITS,
  type TermBlock,
} from './files';

export interface AyahMatches {
  /** Phrases first, then whole words, then word starts; each group in mushaf order. */
  ayahIndices: number[];
  listWordIndices: (ayahIndex: number) => number[];
}

const WORD_INDEX_MASK = (1 << WORD_INDEX_BITS) - 1;

interface MatchedTerm {
  positionDeltas: number[];
  isWholeWord: boolean;
}

/** A lone letter matches only itself: as a prefix it would match most ayat. */
function isLoneLetter(token: string): boolean {
  return token.length === 1;
}

export function listTermBlockIndices(
  firstTerms: readonly string[],
  tokens: readonly string[],
): number[] {
  // The suffix sorts directly after the whole word, before any longer term.
  const prefixes = tokens.map(token =>
    isLoneLetter(token) ? token + AMBIGUOUS_TERM_SUFFIX : token,
  );
  return [
    ...new Set(
      prefixes.flatMap(prefix => listBlockIndices(firstTerms, prefix)),
    ),
  ];
}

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
      if (!isWholeWord && isLoneLetter(token)) continue;
      if (!includesAmbiguous && term.endsWith(AMBIGUOUS_TERM_SUFFIX)) continue;
      matchedTerms.push({
        positionDeltas: positionDeltas[index] ?? [],
        isWholeWord,
      });
    }
  }
  return matchedTerms;
}

/** A match is packed as its token's index above its word's index. */
const MATCH_BITS = WORD_INDEX_BITS + 4;
const MATCH_MASK = (1 << MATCH_BITS) - 1;
/** A phrase continues in the same word (يا أيها is one), in the next, or after one skipped word. */
const MAX_PHRASE_STEP = 2;

/** Typed arrays by ayah index, because a frequent prefix has tens of thousands of matches. */
interface MatchTable {
  /** How many of the leading tokens an ayah has. */
  tokenCounts: Uint8Array;
  /** How many of the leading tokens it has as whole words. */
  wholeWordCounts: Uint8Array;
  /** The head of its linked list in `nodes`; 0 ends a list. */
  headIndices: Uint32Array;
  /** `nextNodeIndex << MATCH_BITS | match`, as an unsigned integer. */
  nodes: number[];
}

/** Returns the ayat that have this token and all before it. */
function recordMatches(
  { tokenCounts, wholeWordCounts, headIndices, nodes }: MatchTable,
  terms: readonly MatchedTerm[],
  tokenIndex: number,
): number[] {
  const ayahIndices: number[] = [];
  const tokenBits = tokenIndex << WORD_INDEX_BITS;
  // Metro turns each use of an imported constant into a call.
  const wordIndexBits = WORD_INDEX_BITS;
  for (const { positionDeltas, isWholeWord } of terms) {
    for (
      let index = 0, position = 0;
      index < positionDeltas.length;
      index += 1
    ) {
      position += positionDeltas[index] ?? 0;
      const ayahIndex = position >> wordIndexBits;
      const tokenCount = tokenCounts[ayahIndex] ?? 0;
      if (tokenCount < tokenIndex) continue;
      if (tokenCount === tokenIndex) {
        tokenCounts[ayahIndex] = tokenIndex + 1;
        ayahIndices.push(ayahIndex);
      }
      if (isWholeWord && wholeWordCounts[ayahIndex] === tokenIndex)
        wholeWordCounts[ayahIndex] = tokenIndex + 1;
      const node =
        ((headIndices[ayahIndex] ?? 0) << MATCH_BITS) |
        tokenBits |
        (position & WORD_INDEX_MASK);
      headIndices[ayahIndex] = nodes.push(node) - 1;
    }
  }
  return ayahIndices;
}

/** Returns the matches in an ayah, last token first. */
function listMatches(
  { headIndices, nodes }: MatchTable,
  ayahIndex: number,
): number[] {
  const matches: number[] = [];
  for (let nodeIndex = headIndices[ayahIndex] ?? 0; nodeIndex > 0;) {
    const node = nodes[nodeIndex] ?? 0;
    matches.push(node & MATCH_MASK);
    nodeIndex = node >>> MATCH_BITS;
  }
  return matches;
}

function hasPhrase(matches: readonly number[], tokenCount: number): boolean {
  // The matches from which the phrase runs on to its last token.
  const tails: number[] = [];
  return matches.some(match => {
    const tokenIndex = match >> WORD_INDEX_BITS;
    const nextMatch = match + (1 << WORD_INDEX_BITS);
    const isTail =
      tokenIndex === tokenCount - 1 ||
      tails.some(
        tail => tail >= nextMatch && tail <= nextMatch + MAX_PHRASE_STEP,
      );
    if (isTail) tails.push(match);
    return isTail && tokenIndex === 0;
  });
}

/** Returns the ayat that have a word for each of `tokens`, of which there are at most 16. */
export function matchAyat(
  blocks: readonly TermBlock[],
  tokens: readonly string[],
  includesAmbiguous: boolean,
): AyahMatches {
  const table: MatchTable = {
    tokenCounts: new Uint8Array(AYAH_COUNT),
    wholeWordCounts: new Uint8Array(AYAH_COUNT),
    headIndices: new Uint32Array(AYAH_COUNT),
    nodes: [0],
  };
  const tokenCount = tokens.length;
  const ayahIndices =
    tokens
      .map((token, index) =>
        recordMatches(
          table,
          findTerms(blocks, token, includesAmbiguous),
          index,
        ),
      )
      .pop() ?? [];
  const sortKeys = ayahIndices.map(ayahIndex => {
    const isPhrase =
      tokenCount === 1 || hasPhrase(listMatches(table, ayahIndex), tokenCount);
    const rank =
      (isPhrase ? 0 : 2) +
      (table.wholeWordCounts[ayahIndex] === tokenCount ? 0 : 1);
    return rank * AYAH_COUNT + ayahIndex;
  });
  const sortedKeys = new Uint16Array(sortKeys).sort();
  return {
    ayahIndices: sortKeys.map(
      (_, index) => (sortedKeys[index] ?? 0) % AYAH_COUNT,
    ),
    listWordIndices: ayahIndex =>
      table.tokenCounts[ayahIndex] === tokenCount
        ? listMatches(table, ayahIndex).map(match => match & WORD_INDEX_MASK)
        : [],
  };
}
