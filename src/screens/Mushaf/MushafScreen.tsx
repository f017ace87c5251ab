import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Column } from '../../../libs/components';
import {
  calculatePagesPerSpread,
  getFirstPageOfSpread,
  getSpreadCount,
  getSpreadIndex,
  listSpreadPages,
  type Size,
} from '../../../libs/core/mushaf';
import {
  getAyahPosition,
  getPageRange,
  getSurahName,
  getSurahOfAyah,
  type ReaderPosition,
} from '../../../libs/core/quran';
import { useSettings } from '../../../libs/redux/hooks';
import { Screen } from '../../components';
import { GoToSheet } from '../../components/quran/GoToSheet';
import { ReaderTheme } from '../../components/quran/ReaderTheme';
import { StepBar } from '../../components/quran/StepBar';
import { useFormatter, useKeepAwake, usePlatform } from '../../hooks';
import { AyahSheet } from './AyahSheet';
import { PageLabels } from './PageLabels';
import type { AyahHandlers } from './pageProps';
import { ReaderActions } from './ReaderActions';
import { ReaderPages } from './ReaderPages';
import { useReaderPosition } from './useReaderPosition';

export function MushafScreen({
  route,
}: StaticScreenProps<ReaderPosition>): ReactElement {
  const { t, language } = useFormatter();
  const { haptics } = usePlatform();
  const { view } = useSettings('readerSettings');
  const { page, ayahIndex, setPosition, clearHighlight } = useReaderPosition(
    route.params,
  );
  const [area, setArea] = useState<Size>();
  const [openSheet, setOpenSheet] = useState<'ayah' | 'goTo'>();
  const [jumpCount, setJumpCount] = useState(0);
  useKeepAwake();

  const pagesPerSpread =
    area && view === 'mushaf' ? calculatePagesPerSpread(area) : 1;
  const spreadIndex = getSpreadIndex(page, pagesPerSpread);
  const pages = listSpreadPages(spreadIndex, pagesPerSpread);
  const showSpread = useCallback(
    (index: number) =>
      setPosition({ page: getFirstPageOfSpread(index, pagesPerSpread) }),
    [setPosition, pagesPerSpread],
  );
  const handlers = useMemo(
    (): AyahHandlers => ({
      onClearHighlight: clearHighlight,
      onOpenAyah: index => {
        haptics.playEffect('tick');
        setPosition(getAyahPosition(index));
        setOpenSheet('ayah');
      },
    }),
    [haptics, setPosition, clearHighlight],
  );
  const closeSheet = (): void => setOpenSheet(undefined);
  const jumpToPosition = (position: ReaderPosition): void => {
    setPosition(position);
    setJumpCount(jumpCount + 1);
  };

  return (
    <ReaderTheme>
      <Screen
        title={getSurahName(
          getSurahOfAyah(ayahIndex ?? getPageRange(page).start),
          language,
        )}
        actions={<ReaderActions page={Math.max(...pages)} />}
        background="mushafPage"
        isScrollable={false}
      >
        <Column
          isFlexible
          onLayout={({
            nativeEvent: {
              layout: { width, height },
            },
          }) => width * height > 0 && setArea({ width, height })}
        >
          {area && (
            <ReaderPages
              key={jumpCount}
              area={area}
              spreadIndex={spreadIndex}
              pagesPerSpread={pagesPerSpread}
              highlightedAyahIndex={ayahIndex}
              handlers={handlers}
              onSpreadChange={showSpread}
            />
          )}
        </Column>
        <StepBar
          index={spreadIndex}
          count={getSpreadCount(pagesPerSpread)}
          previousLabel={t('reader.previousPage')}
          nextLabel={t('reader.nextPage')}
          onIndexChange={showSpread}
        >
          {pages.map((labelledPage, index) => (
            <PageLabels
              key={index}
              page={labelledPage}
              onPress={() => setOpenSheet('goTo')}
            />
          ))}
        </StepBar>
      </Screen>
      {openSheet === 'goTo' && (
        <GoToSheet onSelect={jumpToPosition} onClose={closeSheet} />
      )}
      {openSheet === 'ayah' && ayahIndex !== undefined && (
        <AyahSheet ayahIndex={ayahIndex} onClose={closeSheet} />
      )}
    </ReaderTheme>
  );
}
