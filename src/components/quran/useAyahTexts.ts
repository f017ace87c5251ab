import {
  getTranslationFile,
  getUthmaniFile,
  type AyahTexts,
} from '../../../libs/core/quran';
import { useContent, useFormatter } from '../../hooks';

export interface PageTexts {
  uthmani: AyahTexts;
  /** Absent in the Arabic interface, and when not requested. */
  translations?: AyahTexts;
}

interface PageTextsQuery {
  data: PageTexts | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Loads the ayat of `page` with their translation into the interface's language. */
export function useAyahTexts(
  page: number,
  isTranslationRequested = true,
): PageTextsQuery {
  const { language } = useFormatter();
  const uthmaniFile = getUthmaniFile(page);
  const hasTranslation = isTranslationRequested && language !== 'ar';
  const uthmani = useContent(uthmaniFile);
  // Without a translation both queries share one file, which is read once.
  const translations = useContent(
    hasTranslation ? getTranslationFile(language, page) : uthmaniFile,
  );
  return {
    data: uthmani.data &&
      translations.data && {
        uthmani: uthmani.data,
        translations: hasTranslation ? translations.data : undefined,
      },
    isError: uthmani.isError || translations.isError,
    refetch: () => Promise.all([uthmani.refetch(), translations.refetch()]),
  };
}
