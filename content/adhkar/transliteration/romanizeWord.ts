import { applyRules, mapCharacters, type RewriteRule } from '../rules';

/** DIN 31635 letters, and `A` for alif, `T` for ta marbuta, `N` for tanwin, `~` for shadda. */
const LATIN_BY_ARABIC: Record<string, string> = {
  ء: 'ʾ',
  آ: 'ʾā',
  أ: 'ʾ',
  ؤ: 'ʾ',
  إ: 'ʾ',
  ئ: 'ʾ',
  ا: 'A',
  ب: 'b',
  ة: 'T',
  ت: 't',
  ث: 'ṯ',
  ج: 'ǧ',
  ح: 'ḥ',
  خ: 'ḫ',
  د: 'd',
  ذ: 'ḏ',
  ر: 'r',
  ز: 'z',
  س: 's',
  ش: 'š',
  ص: 'ṣ',
  ض: 'ḍ',
  ط: 'ṭ',
  ظ: 'ẓ',
  ع: 'ʿ',
  غ: 'ġ',
  ف: 'f',
  ق: 'q',
  ك: 'k',
  ل: 'l',
  م: 'm',
  ن: 'n',
  ه: 'h',
  و: 'w',
  ى: 'A',
  ي: 'y',
  '\u064b': 'aN',
  '\u064c': 'uN',
  '\u064d': 'iN',
  '\u064e': 'a',
  '\u064f': 'u',
  '\u0650': 'i',
  '\u0651': '~',
  '\u0652': '',
};

/** Words whose first `wa` belongs to the root and is not the conjunction. */
const ROOT_WAW_STEMS = [
  'ḥd',
  'ǧh',
  'ǧǧah',
  'ʿd',
  'ʿṯ',
  'ʿad',
  'ʿatt',
  'ḍaʿt',
  'dāʾiʿ',
  'laǧn',
  'lad',
  'liyy',
  'qab',
  'siʿ',
];

const WORD_RULES: RewriteRule[] = [
  // A shadda on the first letter marks assimilation of the previous word.
  [/^(.[aiu])~/, '$1'],
  // An initial alif with a written vowel is voiced.
  [/^A(?=i)/, 'ʾ'],
  // Hamzat al-wasl, written `_`: an alif at the start or after a prefix, before a cluster.
  [/^((?:wa|fa)?(?:bi|ka)?)A(?=[^aiu](?:[^aiu]|[aiu]~))/, '$1_'],
  [/(.)([aiu]N?)?~/g, '$1$1$2'],
  // Dal assimilated to a doubled ta.
  [/dtt/, 'tt'],
  // The name of Allah, an article merged with lam, then the article before sun and moon letters.
  [/_lllah/, '_llāh'],
  [/^ʾalllah/, '^allāh'],
  [/(?<=^(?:wa)?)lillah/, 'lillāh'],
  [/_ll(?=a)/, '_l-l'],
  [/_l(.)\1/, '_$1-$1'],
  [/_l(?![l-])/, '_l-'],
  [/^lil(.)\1/, 'li$1-$1'],
  [/^lil(?=[^laiu-])/, 'lil-'],
  // Long vowels, and the silent alif after tanwin or a plural waw.
  [/aA/g, 'ā'],
  [/iy(?![aiuyā])/g, 'ī'],
  [/uw(?![aiuwāī])/g, 'ū'],
  [/(?<=[Nūw])A$/, ''],
  // Long vowels that the spelling omits, and the short one that it lengthens.
  [/ʾilah/, 'ʾilāh'],
  [/^haḏ(?=ā$|ihi$)/, 'hāḏ'],
  [/ḏalika$/, 'ḏālika'],
  [/raḥman(?=[aiu]$)/, 'raḥmān'],
  [/samawāt/, 'samāwāt'],
  [/dāwud/, 'dāwūd'],
  [/(?<=^(?:wa)?)ʾanā$/, 'ʾana'],
  [
    /(?=muḥammad|ʾibrāhīm|ǧibrāʾīl|mīkāʾīl|ʾisrāfīl|ʾisrāʾīl|mūsā|dāwūd)(?<=^(?:wa)?)/,
    '^',
  ],
  [/bi(?=muḥammad)/, 'bi-^'],
  [new RegExp(`^wa(?!_|l[ty]|${ROOT_WAW_STEMS.join('|')})`), 'wa '],
];

/** Romanizes a vowelled word in NFC. `_` stands for hamzat al-wasl and `^` precedes a proper name. */
export function romanizeWord(word: string): string {
  const latin = applyRules(mapCharacters(word, LATIN_BY_ARABIC), WORD_RULES);
  if (/[A\u0600-\u06ff]/.test(latin)) {
    throw new Error(
      `word "${word}" is not fully vowelled: romanized as "${latin}"`,
    );
  }
  return latin;
}
