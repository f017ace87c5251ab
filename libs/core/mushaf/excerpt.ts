const EXCERPT_WORD_COUNT = 7;

/** Cuts between words: a text view's own ellipsis would cut inside one. */
export function truncateAyah(text: string): string {
  const words = text.split(' ');
  return words.length > EXCERPT_WORD_COUNT
    ? `${words.slice(0, EXCERPT_WORD_COUNT).join(' ')}\u00a0…`
    : text;
}
