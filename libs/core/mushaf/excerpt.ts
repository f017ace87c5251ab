const EXCERPT_WORD_COUNT = 7;
/** The word illā, "except", with any marks. */
const EXCEPTION_PATTERN = /^\u0625\p{M}*\u0644\p{M}*\u0627\p{M}*$/u;

/**
 * Cuts between words, where a text view's own ellipsis would cut inside one. It does not cut
 * before an exception, which would leave a bare negation such as "there is no god".
 */
export function truncateAyah(text: string): string {
  const words = text.split(' ');
  const isBeforeException = EXCEPTION_PATTERN.test(
    words[EXCERPT_WORD_COUNT] ?? '',
  );
  const wordCount = EXCERPT_WORD_COUNT + (isBeforeException ? 2 : 0);
  return words.length > wordCount
    ? `${words.slice(0, wordCount).join(' ')}\u00a0…`
    : text;
}
