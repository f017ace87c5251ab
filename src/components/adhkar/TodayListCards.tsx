import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, LinkCard } from '../../../libs/components';
import {
  DEFAULT_LISTS,
  isListWindowOpen,
  LINKED_WINDOWS,
  type AdhkarPeriod,
  type DhikrList,
} from '../../../libs/core/adhkar';
import { getDayTimes } from '../../../libs/core/prayer';
import { selectCustomLists } from '../../../libs/redux/adhkar';
import { useAppSelector } from '../../../libs/redux/hooks';
import { useActiveLocation, useFormatter, useHasPainted } from '../../hooks';
import { useAdhkarPeriod } from './useAdhkarPeriod';
import { useListSummary } from './useListSummary';

/** More would push the rest of Today far down, so they wait behind a button. */
const MAX_INITIAL_UNLINKED_LIST_COUNT = 5;

function TodayListCard({
  list,
  period,
}: {
  list: DhikrList;
  period: AdhkarPeriod;
}): ReactElement {
  const { t, formatTime } = useFormatter();
  const navigation = useNavigation();
  const location = useActiveLocation();
  const endPrayer =
    list.linkedPrayer === 'none'
      ? undefined
      : LINKED_WINDOWS[list.linkedPrayer].end;
  const subtitle =
    location &&
    endPrayer &&
    t(`lists.until.${endPrayer}`, {
      time: formatTime(
        getDayTimes(location, period.date)[endPrayer],
        location.timezone,
      ),
    });
  const summary = useListSummary(list, period, subtitle);
  return (
    <LinkCard
      {...summary}
      testID="today-list"
      onPress={() => navigation.navigate('Counter', { listId: list.id })}
    />
  );
}

/** The lists whose window is open, then the user's lists that have no window. */
export function TodayListCards(): ReactElement {
  const { t } = useFormatter();
  const period = useAdhkarPeriod();
  const customLists = useAppSelector(selectCustomLists);
  const [maxUnlinkedListCount, setMaxUnlinkedListCount] = useState(
    MAX_INITIAL_UNLINKED_LIST_COUNT,
  );
  const openLists = [...Object.values(DEFAULT_LISTS), ...customLists].filter(
    list => isListWindowOpen(list, period.prayer),
  );
  const hasPainted = useHasPainted();
  const unlinkedLists = customLists.filter(
    list => hasPainted && list.linkedPrayer === 'none',
  );
  return (
    <>
      {[...openLists, ...unlinkedLists.slice(0, maxUnlinkedListCount)].map(
        list => (
          <TodayListCard key={list.id} list={list} period={period} />
        ),
      )}
      {unlinkedLists.length > maxUnlinkedListCount && (
        <Button
          variant="plain"
          label={t('lists.showAll')}
          onPress={() => setMaxUnlinkedListCount(Infinity)}
        />
      )}
    </>
  );
}
