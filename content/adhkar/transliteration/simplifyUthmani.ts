import { applyRules, type RewriteRule } from '../rules';

/** The KFGQPC text gives some code points its own meaning, which each comment names. */
const UTHMANI_RULES: RewriteRule[] = [
  // The disjoined letters alif, lam, mim are read by name.
  [/^\u0627\u0644\u0653\u0645\u0653/, 'أَلِفۡ لَامۡ مِيمۡ'],
  // Ayah markers and the signs that permit a stop.
  [/\u00a0[\u0660-\u0669]+$/, ''],
  [/\u00a0[\u0660-\u0669]+/g, '.'],
  [/[\u06d6\u06d7\u06d8\u06da](?!$)/g, '؛'],
  // Hamza on the line; then a hamza with madda, which is long.
  [/\u0640(\p{M}*)\u0654/gu, '\u0621$1'],
  [/\u0623\u0653/g, '\u0622'],
  // Madda, hizb, sajdah and remaining stop signs.
  [/\u0653|\u06de\u00a0|[\u06d6-\u06dc]|\u06e0|\u06e4|\u06e9/g, ''],
  // U+0652 marks a silent letter and U+06E1 is the sukun.
  [/.\u0652/g, ''],
  [/\u06e1/g, '\u0652'],
  // Open tanwin, or a vowel with the small mim of iqlab.
  [/\u0657|\u064e\u06e2/g, '\u064b'],
  [/\u065e|\u064f\u06e2/g, '\u064c'],
  [/\u0656|\u0650\u06ed/g, '\u064d'],
  [/\u06e2/g, '\u0652'],
  // Small waw and ya are long vowels, which ordinary spelling omits from a pronoun.
  [/(?<=\u0647\p{M})[\u06e5\u06e6]/gu, ''],
  [/\u06e5/g, '\u0648'],
  // Dagger alif, alone or on an unread waw or alif maqsura; alif wasla.
  [/[\u0648\u0649]?\u0670|\u0671/g, '\u0627'],
];

/** Respells Uthmani text with ordinary letters and marks. The result is not for display. */
export function simplifyUthmani(text: string): string {
  return applyRules(text, UTHMANI_RULES).normalize('NFC');
}
