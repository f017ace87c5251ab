import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AdhkarPeriod, DhikrList } from '../../../libs/core/adhkar';
import { selectCountScope, selectProgress } from '../../../libs/redux/adhkar';
import { useFormatter } from '../../hooks';
import { CountRing } from './CountRing';
import { describeCount, describeListWindow, getListName } from './labels';
import { useFocusedSelector } from './useFocusedSelector';

const RING_SIZE = 56;

interface ListSummary {
  leading: ReactElement;
  title: string;
  subtitle: string;
}

/** Returns the ring and labels of a list's card. A list of free counters shows their total. */
export function useListSummary(
  list: DhikrList,
  period: AdhkarPeriod,
  windowDescription?: string,
): ListSummary {
  const { t } = useFormatter();
  const scope = useFocusedSelector(state =>
    selectCountScope(state, list.id, period),
  );
  const progress = useFocusedSelector(state => selectProgress(state, scope));
  const target = scope.targetItemCount || null;
  const count = target === null ? progress.totalCount : progress.doneItemCount;

  function getSubtitle(): string {
    if (scope.items.length === 0) return t('lists.noItems');
    if (progress.isComplete) return t('lists.completed');
    return windowDescription ?? describeListWindow(t, list, period.prayer);
  }

  return {
    title: getListName(t, list),
    subtitle: getSubtitle(),
    leading: (
      <View role="img" aria-label={describeCount(t, count, target)}>
        <CountRing size={RING_SIZE} count={count} target={target} />
      </View>
    ),
  };
}
