/** Leaves out the standalone hamza, which the two sources write differently at 2:72. */
const BASE_LETTER_PATTERN = /[\u0622-\u063a\u0641-\u064a\u0671]/g;
/** The print breaks a line at the no-break space in 4:91, so both spaces separate words. */
const WORD_SEPARATOR_PATTERN = /[ \u00a0]/;

export function countBaseLetters(text: string): number {
  return text.match(BASE_LETTER_PATTERN)?.length ?? 0;
}

/** Splits by letter count, because the two sources divide some words differently. */
export function splitAyah(
  text: string,
  letterCounts: readonly number[],
): string[][] {
  const words = text.split(WORD_SEPARATOR_PATTERN);
  const groups = letterCounts.map(letterCount => {
    const group: string[] = [];
    while (words.length > 0 && countBaseLetters(group.join('')) < letterCount) {
      group.push(...words.splice(0, 1));
    }
    return group;
  });
  const isAligned = groups.every(
    (group, index) => countBaseLetters(group.join('')) === letterCounts[index],
  );
  if (!isAligned || words.length > 0) {
    throw new Error(
      `letterCounts ${letterCounts.join()} do not fall on the word boundaries of ${text}`,
    );
  }
  return groups;
}
