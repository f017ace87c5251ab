import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { SearchBar } from '../../../libs/components';
import { selectList } from '../../../libs/redux/adhkar';
import { useAppSelector } from '../../../libs/redux/hooks';
import { ContentFallback, Screen } from '../../components';
import { TargetListBanner } from '../../components/adhkar/TargetListBanner';
import { useLibrary } from '../../components/adhkar/useLibrary';
import { useFormatter } from '../../hooks';
import { ChapterGroups } from './ChapterGroups';
import { getSearchDocuments, SearchResults } from './SearchResults';

/** The search index is built after the screen's transition, and before the first keystroke. */
const INDEXING_DELAY_MS = 400;

/** With `listId`, an entry is added to that list in one tap. */
export function LibraryScreen({
  route,
}: StaticScreenProps<{ listId?: string } | undefined>): ReactElement {
  const listId = route.params?.listId;
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { library, query: contentQuery } = useLibrary();
  const targetList = useAppSelector(state => selectList(state, listId ?? ''));
  const [typedQuery, setTypedQuery] = useState('');
  const query = typedQuery.trim();
  const openChapter = useCallback(
    (chapterNumber: number, entryNumber?: number) =>
      navigation.navigate('LibraryChapter', {
        chapterNumber,
        entryNumber,
        listId,
      }),
    [navigation, listId],
  );

  useEffect(() => {
    const timer = setTimeout(
      () => library && getSearchDocuments(library),
      INDEXING_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [library]);

  return (
    <Screen
      title={t('library.title')}
      isScrollable={!library}
      toolbar={
        <>
          {targetList && <TargetListBanner list={targetList} />}
          <SearchBar
            value={typedQuery}
            placeholder={t('library.search')}
            onChangeText={setTypedQuery}
          />
        </>
      }
    >
      {library ? (
        <ChapterGroups
          library={library}
          isHidden={query !== ''}
          onOpenChapter={openChapter}
        />
      ) : (
        <ContentFallback query={contentQuery} />
      )}
      {library && query !== '' && (
        <SearchResults
          library={library}
          query={query}
          onOpenChapter={openChapter}
          onChangeQuery={setTypedQuery}
        />
      )}
    </Screen>
  );
}
