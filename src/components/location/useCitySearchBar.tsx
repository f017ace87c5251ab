import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../libs/components';

export function useCitySearchBar(): {
  query: string;
  searchBar: ReactElement;
  focusSearchBar: () => void;
} {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [focusCount, setFocusCount] = useState(0);
  return {
    query,
    focusSearchBar: () => setFocusCount(count => count + 1),
    searchBar: (
      <SearchBar
        key={focusCount}
        autoFocus={focusCount > 0}
        placeholder={t('location.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
    ),
  };
}
