import { applyRules, mapCharacters, type RewriteRule } from '../rules';

type TransliterationLanguage = 'en' | 'ru' | 'tr';

interface Alphabet {
  /** Spellings that depend on context, applied before `letters`. */
  rules: RewriteRule[];
  letters: Record<string, string>;
}

const INITIAL_HAMZA_RULE: RewriteRule = [/(?<=[ ^-])ʾ(?=[aiuāīū])/g, ''];

const ENGLISH: Alphabet = {
  rules: [
    [/a=/g, ' ^a'],
    [/(?<!w)al-(?=ḥamdu lillāh)/g, 'al'],
    // Keeps h from reading as half of a digraph.
    [/(?<=[dkstzḍṣṭẓšḏṯḫġ])(?=[hḥ])/g, '-'],
  ],
  letters: {
    ʾ: '’',
    ʿ: '‘',
    ā: 'a',
    ī: 'i',
    ū: 'u',
    ṯ: 'th',
    ǧ: 'j',
    ḥ: 'h',
    ḫ: 'kh',
    ḏ: 'dh',
    š: 'sh',
    ṣ: 's',
    ḍ: 'd',
    ṭ: 't',
    ẓ: 'z',
    ġ: 'gh',
  },
};

const RUSSIAN: Alphabet = {
  rules: [
    [/=/g, ''],
    // Lam is hard only in the name of Allah after a or u.
    [/(?<=[au])llā(?=h(?:[aiu]|umma?)?(?:$|[^aiuāīū]))/g, 'лла'],
    [/l[aā]/g, 'ля'],
    [/l[uū]/g, 'лю'],
    [/l(?!-?[lл]|[iī])/g, 'ль'],
  ],
  letters: {
    ʾ: '’',
    ʿ: '‘',
    a: 'а',
    ā: 'а',
    i: 'и',
    ī: 'и',
    u: 'у',
    ū: 'у',
    b: 'б',
    t: 'т',
    ṯ: 'с',
    ǧ: 'дж',
    ḥ: 'х',
    ḫ: 'х',
    d: 'д',
    ḏ: 'з',
    r: 'р',
    z: 'з',
    s: 'с',
    š: 'ш',
    ṣ: 'с',
    ḍ: 'д',
    ṭ: 'т',
    ẓ: 'з',
    ġ: 'г',
    f: 'ф',
    q: 'к',
    k: 'к',
    l: 'л',
    m: 'м',
    n: 'н',
    h: 'х',
    w: 'в',
    y: 'й',
  },
};

const TURKISH: Alphabet = {
  rules: [
    [/=/g, ''],
    [/(?<!w)al-(?=ḥamdu lillāh)/g, 'al'],
    // The pronoun is long after a short vowel.
    [/(?<=[aiu]h)u(?=[ ,])/g, 'ū'],
    [/(?<=[aiu]h)i(?=[ ,])/g, 'ī'],
    // Short vowels are back vowels beside an emphatic or guttural consonant, else front vowels.
    [/(?<![ḥḫṣḍṭẓʿġqr])a(?!llāh|r?[ṣḍṭẓ]|[ḥḫʿġq](?![aiuāīū]))/g, 'e'],
    [/(?<![ḥḫṣḍṭẓʿġqr])u(?!llāh|[ḥḫṣḍṭẓʿġq]|lṭ|rq)/g, 'ü'],
    [/(?<=[ḫṣḍṭẓq])i|(?<=r)i(?=ḍ)|i(?=[ṣṭ]r|fẓ)/g, 'ı'],
    [/(?<=[ ^-])ʿ(?=[aiuāīū])/g, ''],
    // Between equal vowels the sign stays, or they would read as one long vowel.
    [/(?<=([aeıiuüāīū]))[ʾʿ](?!\1)(?=[aeıiuüāīū])/g, ''],
  ],
  letters: {
    ʾ: '’',
    ʿ: '‘',
    ā: 'â',
    ī: 'î',
    ū: 'û',
    ṯ: 's',
    ǧ: 'c',
    ḥ: 'h',
    ḫ: 'h',
    ḏ: 'z',
    š: 'ş',
    ṣ: 's',
    ḍ: 'd',
    ṭ: 't',
    ẓ: 'z',
    ġ: 'ğ',
    q: 'k',
    w: 'v',
  },
};

const ALPHABETS: Record<TransliterationLanguage, Alphabet> = {
  en: ENGLISH,
  ru: RUSSIAN,
  tr: TURKISH,
};

/** Respells the output of `romanizeText` for readers of `language`. */
export function spellInAlphabet(
  latin: string,
  language: TransliterationLanguage,
): string {
  const { rules, letters } = ALPHABETS[language];
  return mapCharacters(
    applyRules(latin, [INITIAL_HAMZA_RULE, ...rules]),
    letters,
  ).replace(/\^(‘?.)/g, (_, initial: string) =>
    initial.toLocaleUpperCase(language),
  );
}
