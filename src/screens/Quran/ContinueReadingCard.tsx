import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconBox, LinkCard } from '../../../libs/components';
import {
  getJuzOfAyah,
  getPageRange,
  getSurahName,
  getSurahOfPage,
} from '../../../libs/core/quran';
import { useSettings } from '../../../libs/redux/hooks';
import { useFormatter } from '../../hooks';

export function ContinueReadingCard(): ReactElement {
  const { t, language } = useFormatter();
  const navigation = useNavigation();
  const storedPage = useSettings('readingPosition').page;
  const page = storedPage ?? 1;
  return (
    <LinkCard
      testID="continue-reading"
      leading={
        <IconBox
          name="book-open-page-variant"
          size={56}
          color="onAccentSurface"
          background="accentSurface"
        />
      }
      title={t(storedPage ? 'quran.continueReading' : 'quran.startReading')}
      subtitle={[
        getSurahName(getSurahOfPage(page), language),
        t('quran.page', { page }),
        t('quran.juz', { juz: getJuzOfAyah(getPageRange(page).start) }),
      ].join(' · ')}
      onPress={() => navigation.navigate('Mushaf', { page })}
    />
  );
}
