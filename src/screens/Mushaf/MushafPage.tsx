import { memo, type ReactElement } from 'react';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';
import { ArabicText } from '../../../libs/components';
import {
  calculatePageMetrics,
  MIN_FITTED_PAGE_HEIGHT,
} from '../../../libs/core/mushaf';
import {
  getMushafPageFile,
  isOpeningPage,
  type MushafLine,
} from '../../../libs/core/quran/mushafPage';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectBookmarksByAyahIndex } from '../../../libs/redux/quran';
import { ContentFallback, SCREEN_CONTENT_STYLE } from '../../components';
import { useContent } from '../../hooks';
import { SurahTitle } from './SurahTitle';
import { MushafLineRow } from './MushafLineRow';
import { OpeningFrame } from './ornaments';
import type { PageProps } from './pageProps';
import { PAGE_QUERY_OPTIONS } from './usePagePrefetch';

const TEXT_WIDTH_RATIO = 0.94;
/** The frame of an opening page, relative to the lines of any other page. */
const OPENING_FRAME = { lineCount: 9.5, innerWidthRatio: 0.86 };

export const MushafPage = memo(function MushafPage({
  page,
  size,
  ...lineProps
}: PageProps): ReactElement {
  const query = useContent(getMushafPageFile(page), PAGE_QUERY_OPTIONS);
  const bookmarkedAyat = useAppSelector(selectBookmarksByAyahIndex);
  if (!query.data) {
    return (
      <View style={size}>
        <View style={SCREEN_CONTENT_STYLE}>
          <ContentFallback
            query={query}
            rowCount={Math.floor(size.height / 48)}
            rowHeight={34}
          />
        </View>
      </View>
    );
  }

  const pageMetrics = calculatePageMetrics(
    query.data,
    {
      width: size.width * TEXT_WIDTH_RATIO,
      height: size.height,
    },
    PixelRatio.get(),
  );
  const { fontSize, lineWidth, lineHeight } = pageMetrics;
  const frameSize = isOpeningPage(page) && {
    width: lineWidth,
    height: lineHeight * OPENING_FRAME.lineCount,
  };
  const metrics = frameSize
    ? { ...pageMetrics, lineWidth: lineWidth * OPENING_FRAME.innerWidthRatio }
    : pageMetrics;
  const renderLine = (line: MushafLine, index: number): ReactElement => {
    switch (line.kind) {
      case 'title':
        return (
          <SurahTitle
            key={index}
            surah={line.surah}
            width={metrics.lineWidth}
            height={lineHeight}
          />
        );
      case 'basmala':
        return (
          <ArabicText
            key={index}
            font="quran"
            color="mushafText"
            testID="basmala"
            isCentered
            allowFontScaling={false}
            style={{ width: metrics.lineWidth, fontSize, lineHeight }}
          >
            {line.text}
          </ArabicText>
        );
      case 'ayat':
        return (
          <MushafLineRow
            key={index}
            {...lineProps}
            line={line}
            metrics={metrics}
            bookmarkedAyat={bookmarkedAyat}
          />
        );
    }
  };
  const content = (
    <View
      testID={`mushaf-page-${page}`}
      style={[
        styles.centered,
        { width: size.width, minHeight: size.height, direction: 'rtl' },
      ]}
    >
      <View style={[styles.centered, frameSize || { width: lineWidth }]}>
        {frameSize && <OpeningFrame {...frameSize} />}
        {query.data.map(renderLine)}
      </View>
    </View>
  );
  return size.height < MIN_FITTED_PAGE_HEIGHT ? (
    <ScrollView>{content}</ScrollView>
  ) : (
    content
  );
});

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
