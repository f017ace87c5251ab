import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Column, Text } from '../../../libs/components';
import {
  AYAH_COUNT,
  formatAyahTitle,
  getAyahIndex,
  getAyahPosition,
  parseAyahReference,
} from '../../../libs/core/quran';
import { TAFSIR_INDEX_FILE } from '../../../libs/core/quran/tafsir';
import {
  ContentFallback,
  Screen,
  SCREEN_CONTENT_STYLE,
} from '../../components';
import { ReaderTheme } from '../../components/quran/ReaderTheme';
import { StepBar } from '../../components/quran/StepBar';
import { useContent, useFormatter, useKeepAwake } from '../../hooks';
import { AyahCard } from './AyahCard';
import { TafsirCard } from './TafsirCard';

/** `ayah` is `surah:ayah`. */
type TafsirParameters = { ayah: string };

export function TafsirScreen({
  route,
}: StaticScreenProps<TafsirParameters>): ReactElement {
  const { t, language } = useFormatter();
  const navigation =
    useNavigation<NavigationProp<{ Tafsir: TafsirParameters }>>();
  const indexQuery = useContent(TAFSIR_INDEX_FILE);
  const reference = parseAyahReference(String(route.params.ayah)) ?? {
    surah: 1,
    ayah: 1,
  };
  const ayahIndex = getAyahIndex(reference);
  useKeepAwake();
  return (
    <ReaderTheme>
      <Screen title={t('tafsir.title')} isScrollable={false}>
        <ScrollView key={ayahIndex} tabIndex={0}>
          <Column style={SCREEN_CONTENT_STYLE}>
            <AyahCard ayahIndex={ayahIndex} />
            {indexQuery.data ? (
              <TafsirCard index={indexQuery.data} ayahIndex={ayahIndex} />
            ) : (
              <ContentFallback
                query={indexQuery}
                rowCount={1}
                rowHeight={240}
              />
            )}
          </Column>
        </ScrollView>
        <StepBar
          index={ayahIndex}
          count={AYAH_COUNT}
          previousLabel={t('tafsir.previousAyah')}
          nextLabel={t('tafsir.nextAyah')}
          onStep={step =>
            navigation.setParams({
              ayah: getAyahPosition(ayahIndex + step).ayah,
            })
          }
        >
          <Text variant="label" aria-live="polite" isCentered>
            {formatAyahTitle(reference, language)}
          </Text>
        </StepBar>
      </Screen>
    </ReaderTheme>
  );
}
