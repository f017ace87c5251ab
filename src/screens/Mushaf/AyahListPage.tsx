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
  isCurrent,
}: PageProps & { isCurrent: boolean }): ReactElement {
  const { direction } = useTheme();
  const query = useAyahTexts(
    page,
    useSettings('readerSettings').isTranslationShown,
  );
  const bookmarks = useAppSelector(selectBookmarksByAyahIndex);
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<number | undefined, number>());
  const { maxWidth, paddingHorizontal } = SCREEN_CONTENT_STYLE;
  const texts = query.data;

  useEffect(() => {
    const y = offsetsRef.current.get(highlightedAyahIndex);
    if (y !== undefined)
      scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [highlightedAyahIndex]);

  const handleAyahLayout = (ayahIndex: number, y: number): void => {
    offsetsRef.current.set(ayahIndex, y);
    if (ayahIndex === highlightedAyahIndex)
      scrollViewRef.current?.scrollTo({ y, animated: false });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      testID={`ayah-page-${page}`}
      style={{ direction }}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    >
      {texts ? (
        listAyahIndexes(getPageRange(page)).map(ayahIndex => (
          <View
            key={ayahIndex}
            onLayout={event =>
              handleAyahLayout(ayahIndex, event.nativeEvent.layout.y)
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
              isFocusable={isCurrent}
              handlers={handlers}
            />
          </View>
        ))
      ) : (
        <ContentFallback query={query} rowCount={4} rowHeight={140} />
      )}
    </ScrollView>
  );
});
