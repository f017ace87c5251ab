import {
  getLanguageDirection,
  type Language,
  type LocalizedText,
} from '../../libs/core/language';

const COLLECTION_NAMES: LocalizedText[] = [
  { en: 'Bukhari', ar: 'البخاري', ru: 'аль-Бухари', tr: 'Buhârî', ur: 'بخاری' },
  { en: 'Muslim', ar: 'مسلم', ru: 'Муслим', tr: 'Müslim', ur: 'مسلم' },
  {
    en: 'Abu Dawud',
    ar: 'أبو داود',
    ru: 'Абу Дауд',
    tr: 'Ebû Dâvûd',
    ur: 'ابو داود',
  },
  {
    en: 'Tirmidhi',
    ar: 'الترمذي',
    ru: 'ат-Тирмизи',
    tr: 'Tirmizî',
    ur: 'ترمذی',
  },
];

export function formatSource(reference: string, language: Language): string {
  return COLLECTION_NAMES.reduce(
    (source, names) => source.replace(names.en, names[language]),
    reference.replace(
      ';',
      getLanguageDirection(language) === 'rtl' ? '؛' : ';',
    ),
  );
}
