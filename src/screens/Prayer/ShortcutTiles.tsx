import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '../../../libs/components';
import { SPACING } from '../../../libs/styles';
import { useContentSize } from '../../components/useContentSize';
import { useFormatter } from '../../hooks';

const MIN_TILE_WIDTH = 100;
const SHORTCUTS = [
  {
    routeName: 'Alerts',
    icon: 'bell-outline',
    labelKey: 'times.shortcuts.alerts',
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
    labelKey: 'times.shortcuts.missedPrayers',
  },
] as const;

export function ShortcutTiles(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { textScale } = useContentSize();
  return (
    <Row align="stretch" canWrap>
      {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
        <Card
          key={routeName}
          size="small"
          onPress={() => navigation.navigate(routeName)}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * textScale }]}
        >
          <Icon name={icon} size={24} color="accent" />
          <Text variant="smallLabel" isCentered>
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.tiny,
  },
});
