import {
  createSearchKey,
  findMatchRanges,
  findToken,
  matchesAllTokens,
  type TextRange,
} from '../search';
import type { Library, LibraryChapter, LibraryEntry } from './catalogIndex';

const EXCERPT_LEAD_LENGTH = 30;
const EXCERPT_LENGTH = 160;

interface SearchField {
  kind: 'dhikr' | 'quran' | 'transliteration' | 'meaning';
  text: string;
  searchKey: string;
}

/** A chapter, or with `entry`, one item or the narration of that entry. */
export interface SearchDocument {
  chapter: LibraryChapter;
  entry?: LibraryEntry;
  title: string;
  titleKey: string;
  fields: SearchField[];
  /** The keys of the title, the chapter's title and every field. */
  searchKey: string;
}

export interface Excerpt extends Omit<SearchField, 'searchKey'> {
  ranges: TextRange[];
}

function createEntryDocuments(
  chapterDocument: SearchDocument,
  entry: LibraryEntry,
): SearchDocument[] {
  const { chapter } = chapterDocument;
  function createDocument(
    title: string,
    texts: { kind: SearchField['kind']; text?: string }[],
  ): SearchDocument {
    const titleKey = createSearchKey(title);
    const fields = texts.flatMap(({ kind, text }) =>
      text ? { kind, text, searchKey: createSearchKey(text) } : [],
    );
    const searchKey = [
      titleKey,
      chapterDocument.titleKey,
      ...fields.map(field => field.searchKey),
    ].join(' ');
    return { chapter, entry, title, titleKey, fields, searchKey };
  }
  const documents = entry.items.map(item =>
    createDocument(item.title, [
      { kind: 'meaning', text: item.meaning },
      { kind: 'transliteration', text: item.transliteration },
      ...item.arabic,
    ]),
  );
  if (!entry.narration) return documents;
  return [
    ...documents,
    createDocument(chapter.title, [
      { kind: 'meaning', text: entry.narration.meaning },
      { kind: 'dhikr', text: entry.narration.arabic },
    ]),
  ];
}

export function createSearchDocuments(library: Library): SearchDocument[] {
  return library.chapters.flatMap(chapter => {
    const { title, keywords = '' } = chapter;
    const titleKey = createSearchKey(title);
    const chapterDocument = {
      chapter,
      title,
      titleKey,
      fields: [],
      searchKey: `${titleKey} ${createSearchKey(keywords)}`,
    };
    return [
      chapterDocument,
      ...chapter.entries.flatMap(entry =>
        createEntryDocuments(chapterDocument, entry),
      ),
    ];
  });
}

/** Lower is better: chapters, then entries by title, by phrase, and by scattered words. */
function getRank(
  document: SearchDocument,
  tokens: readonly string[],
  phrase: string,
): number {
  const matchesTitle = matchesAllTokens(document.titleKey, tokens);
  if (!document.entry) return matchesTitle ? 0 : 1;
  if (matchesTitle) return 2;
  return document.fields.some(field => findToken(field.searchKey, phrase) >= 0)
    ? 3
    : 4;
}

/** Returns the matching chapters and each matching entry's best document, best first. */
export function searchLibrary(
  documents: readonly SearchDocument[],
  tokens: readonly string[],
): SearchDocument[] {
  if (tokens.length === 0) return [];
  const phrase = tokens.join(' ');
  const listedEntries = new Set<LibraryEntry>();
  return documents
    .filter(document => matchesAllTokens(document.searchKey, tokens))
    .map(document => ({ document, rank: getRank(document, tokens, phrase) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ document }) => document)
    .filter(
      ({ entry }) =>
        !entry || (!listedEntries.has(entry) && listedEntries.add(entry)),
    );
}

/** Returns the words around the first match in the field that matches the most tokens. */
export function createExcerpt(
  { fields }: SearchDocument,
  tokens: readonly string[],
): Excerpt | undefined {
  const matchCounts = fields.map(
    field =>
      tokens.filter(token => findToken(field.searchKey, token) >= 0).length,
  );
  const field = fields[matchCounts.indexOf(Math.max(...matchCounts))];
  if (!field) return undefined;
  const ranges = findMatchRanges(field.text, tokens);
  const start =
    field.text.lastIndexOf(' ', (ranges[0]?.start ?? 0) - EXCERPT_LEAD_LENGTH) +
    1;
  const spaceOffset = field.text.indexOf(' ', start + EXCERPT_LENGTH);
  const end = spaceOffset < 0 ? field.text.length : spaceOffset;
  const prefix = start > 0 ? '… ' : '';
  const shift = prefix.length - start;
  return {
    kind: field.kind,
    text: `${prefix}${field.text.slice(start, end)}${spaceOffset < 0 ? '' : ' …'}`,
    ranges: ranges
      .filter(range => range.end <= end)
      .map(range => ({ start: range.start + shift, end: range.end + shift })),
  };
}
