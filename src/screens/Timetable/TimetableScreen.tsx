import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../libs/components';
import {
  CALENDAR_SYSTEMS,
  type CalendarSystem,
} from '../../../libs/core/calendar';
import { NoLocationCard, Screen } from '../../components';
import { MonthNavigator } from '../../components/calendar/MonthNavigator';
import { TodayButton } from '../../components/calendar/TodayButton';
import { useMonthView } from '../../components/calendar/useMonthView';
import { useActiveLocation, useFormatter } from '../../hooks';
import { TimetableList } from './TimetableList';

export function TimetableScreen({
  route,
}: StaticScreenProps<{ calendar?: CalendarSystem } | undefined>): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const location = useActiveLocation();
  const system = route.params?.calendar === 'hijri' ? 'hijri' : 'gregorian';
  const view = useMonthView(system);
  if (!location) {
    return (
      <Screen title={t('timetable.title')}>
        <NoLocationCard />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('timetable.title')}
      isScrollable={false}
      actions={
        !view.isCurrentMonth && <TodayButton onPress={() => view.showMonth()} />
      }
      toolbar={
        <>
          <SegmentedControl
            label={t('calendar.title')}
            options={CALENDAR_SYSTEMS.map(value => ({
              value,
              label: t(`timetable.systems.${value}`),
            }))}
            value={system}
            onChange={calendar =>
              navigation.navigate('Timetable', { calendar })
            }
          />
          <MonthNavigator view={view} />
        </>
      }
    >
      <TimetableList
        key={view.month.firstDate}
        location={location}
        view={view}
      />
    </Screen>
  );
}
