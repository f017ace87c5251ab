import { useState, type ReactElement } from 'react';
import { SearchBar } from '../../../libs/components';
import { QURAN_DIRECTORY_FILE } from '../../../libs/core/quranSearch';
import { ContentFallback, Screen } from '../../components';
import { NoResultsCard } from '../../components/NoResultsCard';
import { useContent, useFormatter } from '../../hooks';
import { useSearch } from '../../hooks/useSearch';
import { searchQuranAndPreload } from '../../services/searchQuran';
import { ResultList } from './ResultList';
import { SearchExamples } from './SearchExamples';

export function QuranSearchScreen(): ReactElement {
  const { t } = useFormatter();
  const [query, setQuery] = useState('');
  // Read before the first keystroke.
  useContent(QURAN_DIRECTORY_FILE);
  const search = useSearch('quran', query, searchQuranAndPreload);
  const results = search.data;
  const hasResults =
    results !== undefined &&
    results.surahs.length + results.ayahIndices.length > 0;

  function renderContent(): ReactElement {
    if (hasResults) return <ResultList results={results} />;
    // A first letter that is not a word is not a failed search.
    if ((results?.query ?? query.trim()).length < 2)
      return <SearchExamples onSelect={setQuery} />;
    if (!results) return <ContentFallback query={search} rowHeight={140} />;
    return (
      <NoResultsCard
        query={query}
        icon="book-search-outline"
        title={t('quranSearch.emptyTitle')}
        message={t('quranSearch.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      title={t('quran.search')}
      isScrollable={!hasResults}
      toolbar={
        <SearchBar
          autoFocus
          placeholder={t('quranSearch.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
