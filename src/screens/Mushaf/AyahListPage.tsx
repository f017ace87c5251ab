import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { getPageRange, listAyahIndexes } from '../../../libs/core/quran';
import { useAppSelector, useSettings } from '../../../libs/redux/hooks';
import { selectBookmarksByAyahIndex } from '../../../libs/redux/quran';
import { useTheme } from '../../../libs/styles';
import { ContentFallback, SCREEN_CONTENT_STYLE } from '../../components';
import { useAyahTexts } from '../../components/quran/useAyahTexts';
import { AyahRow } from './AyahRow';
import type { PageProps } from './pageProps';
import { SurahOpening } from './SurahOpening';

/** The ayat of one mushaf page as reflowing text with their translation. */
export const AyahListPage = memo(function AyahListPage({
  page,
  size,
  highlightedAyahIndex,
  handlers,
}: PageProps): ReactElement {
  const { direction } = useTheme();
  const query = useAyahTexts(
    page,
    useSettings('readerSettings').isTranslationShown,
  );
  const bookmarks = useAppSelector(selectBookmarksByAyahIndex);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const highlightRef = useRef<View>(null);
  const { maxWidth, paddingHorizontal } = SCREEN_CONTENT_STYLE;
  const texts = query.data;

  const scrollToHighlight = (): void => {
    if (!contentRef.current) return;
    highlightRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated: false }),
    );
  };
  useEffect(scrollToHighlight, [highlightedAyahIndex]);

  return (
    <ScrollView
      key={page}
      ref={scrollViewRef}
      testID={`ayah-page-${page}`}
      style={{ direction }}
    >
      <View
        ref={contentRef}
        onLayout={scrollToHighlight}
        style={SCREEN_CONTENT_STYLE}
      >
        {texts ? (
          listAyahIndexes(getPageRange(page)).map(ayahIndex => (
            <View
              key={ayahIndex}
              ref={
                ayahIndex === highlightedAyahIndex ? highlightRef : undefined
              }
            >
              <SurahOpening
                ayahIndex={ayahIndex}
                width={Math.min(size.width, maxWidth) - 2 * paddingHorizontal}
              />
              <AyahRow
                ayahIndex={ayahIndex}
                texts={texts}
                bookmark={bookmarks.get(ayahIndex)}
                isHighlighted={ayahIndex === highlightedAyahIndex}

                handlers={handlers}
              />
            </View>
          ))
        ) : (
          <ContentFallback query={query} rowCount={4} rowHeight={140} />
        )}
      </View>
    </ScrollView>
  );
});
