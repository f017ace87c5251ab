import { useState, type ReactElement } from 'react';
import { SearchBar } from '../../../libs/components';
import { Screen } from '../../components';
import { useFormatter } from '../../hooks';
import { SearchBody } from './SearchBody';

export function QuranSearchScreen(): ReactElement {
  const { t } = useFormatter();
  const [query, setQuery] = useState('');
  return (
    <Screen
      title={t('quran.search')}
      isScrollable={false}
      toolbar={
        <SearchBar
          autoFocus
          placeholder={t('quranSearch.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <SearchBody query={query.trim()} onChangeQuery={setQuery} />
    </Screen>
  );
}
