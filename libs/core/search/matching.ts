const ARABIC_SCRIPT_PATTERN = /[\u0621-\u06d3]/;
const ARTICLE = 'ال';
/** Interrogative, conjunction, emphatic lam, preposition or future marker, and the article. */
const PROCLITICS_PATTERN = /^ا?[وف]?ل?(?:[بكل]?|[بك]?ال)$/;
/** What precedes the article's lam: its alif, or the preposition lam, which elides the alif. */
const ARTICLE_PROCLITICS_PATTERN = /^ا?[وف]?(?:ل?[بكت]?ا|ل)$/;
const CONJUNCTION_PATTERN = /^[وف]?$/;

export function hasArabicScript(text: string): boolean {
  return ARABIC_SCRIPT_PATTERN.test(text);
}

/**
 * Returns an offset inside the first word of `searchKey`, from `startOffset` on, that starts with
 * `token`, or -1. An Arabic word may have attached prefixes before the token.
 */
export function findToken(
  searchKey: string,
  token: string,
  startOffset = 0,
): number {
  const hasArticle = token.length > ARTICLE.length && token.startsWith(ARTICLE);
  const needle = hasArticle ? token.slice(1) : token;
  const procliticsPattern = hasArticle
    ? ARTICLE_PROCLITICS_PATTERN
    : PROCLITICS_PATTERN;
  // Three lams are written as two, as in لله and لليل.
  const canMergeLam = hasArticle && needle.startsWith('لل');
  for (
    let offset = searchKey.indexOf(needle, startOffset);
    offset >= 0;
    offset = searchKey.indexOf(needle, offset + 1)
  ) {
    const prefix = searchKey.slice(
      searchKey.lastIndexOf(' ', offset) + 1,
      offset,
    );
    if (
      procliticsPattern.test(prefix) ||
      (canMergeLam && CONJUNCTION_PATTERN.test(prefix))
    )
      return offset;
  }
  return -1;
}

/** `searchKey` comes from `createSearchKey`, and `tokens` from `tokenizeQuery`. */
export function matchesAllTokens(
  searchKey: string,
  tokens: readonly string[],
): boolean {
  return tokens.every(token => findToken(searchKey, token) >= 0);
}
