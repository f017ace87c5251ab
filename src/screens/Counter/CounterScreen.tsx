import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, SegmentedControl } from '../../../libs/components';
import { OBLIGATORY_PRAYERS } from '../../../libs/core/prayer';
import { selectCountScope, selectList } from '../../../libs/redux/adhkar';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  getListName,
  getObligatoryPrayerName,
} from '../../components/adhkar/labels';
import { MissingScreen } from '../../components/adhkar/MissingScreen';
import { useActiveLocation, useFormatter } from '../../hooks';
import { CounterView } from './CounterView';
import { useCountPeriod } from './useCountPeriod';

export function CounterScreen({
  route,
}: StaticScreenProps<{ listId: string }>): ReactElement {
  const { listId } = route.params;
  const { t } = useFormatter();
  const navigation = useNavigation();
  const hasLocation = useActiveLocation() !== undefined;
  const [period, setPrayer] = useCountPeriod(listId);
  const list = useAppSelector(state => selectList(state, listId));
  const scope = useAppSelector(state =>
    selectCountScope(state, listId, period),
  );
  const openEditor = (): void => navigation.navigate('ListEditor', { listId });
  if (!list) return <MissingScreen />;
  if (list.kind !== 'afterPrayer')
    return (
      <CounterView
        title={getListName(t, list)}
        scope={scope}
        onEditList={openEditor}
      />
    );

  const prayerChoice = (
    <SegmentedControl
      label={t('counter.prayer')}
      options={OBLIGATORY_PRAYERS.map(value => ({
        value,
        label: getObligatoryPrayerName(t, value),
      }))}
      value={period.prayer}
      onChange={setPrayer}
    />
  );
  // With no location the prayer is a guess from the clock, so the choice stays in view.
  return (
    <CounterView
      title={t(`lists.after.${period.prayer}`)}
      scope={scope}
      toolbar={!hasLocation && prayerChoice}
      options={
        hasLocation && (
          <ListRow icon="mosque" title={t('counter.prayer')}>
            {prayerChoice}
          </ListRow>
        )
      }
      onEditList={openEditor}
    />
  );
}
