import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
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
  getSurahOfAyah,
  type ReaderPosition,
} from '../../../libs/core/quran';
import { useSettings } from '../../../libs/redux/hooks';
import { useTheme } from '../../../libs/styles';
import { StorageBanners } from '../../components';
import { GoToSheet } from '../../components/quran/GoToSheet';
import { ReaderTheme } from '../../components/quran/ReaderTheme';
import { StepBar } from '../../components/quran/StepBar';
import { useFormatter, useKeepAwake, usePlatform } from '../../hooks';
import { AyahSheet } from './AyahSheet';
import { PageLabels } from './PageLabels';
import type { AyahHandlers } from './pageProps';
import type { PagerHandle } from './Pager';
import { ReaderHeader } from './ReaderHeader';
import { ReaderOptionsSheet } from './ReaderOptionsSheet';
import { ReaderPages } from './ReaderPages';
import { useReaderPosition } from './useReaderPosition';

/** Not a `Screen`: the keyboard of a sheet must not resize the page behind it. */
function Reader({ position }: { position: ReaderPosition }): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const { view } = useSettings('readerSettings');
  const {
    page,
    ayahIndex,
    jumpCount,
    setPosition,
    jumpToPosition,
    clearHighlight,
  } = useReaderPosition(position);
  const [area, setArea] = useState<Size>();
  const [openSheet, setOpenSheet] = useState<'ayah' | 'goTo' | 'options'>();
  const pagerRef = useRef<PagerHandle>(null);
  useKeepAwake();

  const pagesPerSpread =
    area && view === 'mushaf' ? calculatePagesPerSpread(area) : 1;
  const spreadIndex = getSpreadIndex(page, pagesPerSpread);
  const pages = listSpreadPages(spreadIndex, pagesPerSpread);
  const showSpread = (index: number): void =>
    setPosition({ page: getFirstPageOfSpread(index, pagesPerSpread) });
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
  const handleLayout = ({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void => {
    // A covered screen reports an empty area.
    if (layout.width * layout.height > 0) setArea(layout);
  };
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={{ flex: 1, backgroundColor: colors.mushafPage }}
    >
      <ReaderHeader
        surah={getSurahOfAyah(ayahIndex ?? getPageRange(page).start)}
        lastVisiblePage={Math.max(...pages)}
        onOpenOptions={() => setOpenSheet('options')}
      />
      <Column isFlexible onLayout={handleLayout}>
        {area && (
          <ReaderPages
            key={jumpCount}
            pagerRef={pagerRef}
            area={area}
            spreadIndex={spreadIndex}
            pagesPerSpread={pagesPerSpread}
            highlightedAyahIndex={ayahIndex}
            handlers={handlers}
            onSpreadChange={showSpread}
          />
        )}
      </Column>
      <StorageBanners />
      <StepBar
        index={spreadIndex}
        count={getSpreadCount(pagesPerSpread)}
        previousLabel={t('reader.previousPage')}
        nextLabel={t('reader.nextPage')}
        onStep={step => pagerRef.current?.turnSlides(step)}
      >
        {pages.map((labelledPage, index) => (
          <PageLabels
            key={index}
            page={labelledPage}
            onPress={() => setOpenSheet('goTo')}
          />
        ))}
      </StepBar>
      {openSheet === 'options' && <ReaderOptionsSheet onClose={closeSheet} />}
      {openSheet === 'goTo' && (
        <GoToSheet onSelect={jumpToPosition} onClose={closeSheet} />
      )}
      {openSheet === 'ayah' && ayahIndex !== undefined && (
        <AyahSheet ayahIndex={ayahIndex} onClose={closeSheet} />
      )}
    </SafeAreaView>
  );
}

export function MushafScreen({
  route,
}: StaticScreenProps<ReaderPosition>): ReactElement {
  return (
    <ReaderTheme>
      <Reader position={route.params} />
    </ReaderTheme>
  );
}
