import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from '../../../libs/components';
import {
  createSearchDocuments,
  searchLibrary,
  type Library,
  type SearchResult,
} from '../../../libs/core/library';
import { tokenizeQuery } from '../../../libs/core/search';
import { SPACING } from '../../../libs/styles';
import { SCREEN_CONTENT_STYLE } from '../../components';
import { NoResultsCard } from '../../components/NoResultsCard';
import { useFormatter } from '../../hooks';
import { SearchResultCard } from './SearchResultCard';

const VISIBLE_ROW_COUNT = 7;
/** In viewport heights. Every row within it is redrawn on each keystroke. */
const RENDER_WINDOW_SIZE = 2;

export const getSearchDocuments = weakMapMemoize(createSearchDocuments);

interface SearchResultsProps {
  library: Library;
  query: string;
  onOpenChapter: (chapterNumber: number, entryNumber?: number) => void;
  onChangeQuery: (query: string) => void;
}

export const SearchResults = memo(function SearchResults({
  library,
  query,
  onOpenChapter,
  onChangeQuery,
}: SearchResultsProps): ReactElement {
  const { t } = useFormatter();
  const listRef = useRef<FlatList<SearchResult>>(null);
  const results = useMemo(
    () => searchLibrary(getSearchDocuments(library), tokenizeQuery(query)),
    [library, query],
  );

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [query],
  );

  return (
    // FlashList throws if a row's layout event arrives after a keystroke has shortened its data.
    <FlatList
      ref={listRef}
      data={results}
      renderItem={({ item }) => (
        <SearchResultCard
          result={item}

          onPress={() =>
            onOpenChapter(
              item.document.chapter.number,
              item.document.entry?.number,
            )
          }
        />
      )}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={VISIBLE_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={
        <Text
          testID="search-result-count"
          aria-live="polite"
          variant="secondary"
          style={styles.resultCount}
        >
          {t('library.resultCount', { count: results.length })}
        </Text>
      }
      ListEmptyComponent={
        <NoResultsCard
          query={query}
          icon="magnify"
          title={t('library.noResultsTitle')}
          message={t('library.noResultsMessage')}
          action={{
            label: t('library.browse'),
            onPress: () => onChangeQuery(''),
          }}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  resultCount: {
    paddingHorizontal: SPACING.small,
    paddingBottom: SPACING.small,
  },
});
