import { LANGUAGES } from '../../libs/core/language';
import { getTranslationFile, getUthmaniFile } from '../../libs/core/quran';
import { readTranslation, readUthmaniText } from '../sources/quran';
import { writeAyahTexts } from './writeAyahTexts';

export function runStep(): void {
  writeAyahTexts(readUthmaniText(), getUthmaniFile);
  for (const language of LANGUAGES.filter(code => code !== 'ar')) {
    writeAyahTexts(readTranslation(language), page =>
      getTranslationFile(language, page),
    );
  }
}
