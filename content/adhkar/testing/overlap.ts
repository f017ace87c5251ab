/** A shorter sentence, such as a fixed formula, has one natural translation. */
const MIN_SENTENCE_WORD_COUNT = 7;

function splitWords(text) {
  return (
    text
      .toLowerCase()
      .replaceAll('allaah', 'allah')
      .normalize('NFD')
      .replace(/[\p{M}’']/gu, '')
      .match(/\p{L}+/gu) ?? []
  );
}

/** Returns the longest run of words in both texts, ignoring case, accents and punctuation. */
export function findLongestSharedRun(text, published) {
  const words = splitWords(text);
  const publishedWords = ` ${splitWords(published).join(' ')} `;
  let longestRun = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + longestRun.length + 1; end <= words.length; end++) {
      const run = words.slice(start, end);
      if (!publishedWords.includes(` ${run.join(' ')} `)) break;
      longestRun = run;
    }
  }
  return longestRun;
}

export function findCopiedSentences(text, published) {
  return text.split(/[.!?]/).filter(sentence => {
    const wordCount = splitWords(sentence).length;
    return (
      wordCount >= MIN_SENTENCE_WORD_COUNT &&
      findLongestSharedRun(sentence, published).length === wordCount
    );
  });
}
