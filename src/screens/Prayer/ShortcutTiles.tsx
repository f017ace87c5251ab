import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionTiles } from '../../components/ActionTiles';
import { useFormatter } from '../../hooks';

const SHORTCUTS = [
  {
    routeName: 'Alerts',
    icon: 'bell-outline',
    labelKey: 'alerts.title',
  },
  { routeName: 'Qibla', icon: 'compass-outline', labelKey: 'qibla.title' },
  {
    routeName: 'Calendar',
    icon: 'calendar-month-outline',
    labelKey: 'calendar.title',
  },
  { routeName: 'Timetable', icon: 'table-large', labelKey: 'timetable.title' },
  {
    routeName: 'MissedPrayers',
    icon: 'history',
    labelKey: 'missed.shortTitle',
  },
] as const;

export function ShortcutTiles(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <ActionTiles
      actions={SHORTCUTS.map(({ routeName, icon, labelKey }) => ({
        icon,
        label: t(labelKey),
        onPress: () => navigation.navigate(routeName),
      }))}
    />
  );
}
