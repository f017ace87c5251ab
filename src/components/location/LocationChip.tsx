import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '../../../libs/components';
import { getLocationName } from '../../../libs/core/location';
import { RADIUS, SPACING } from '../../../libs/styles';
import { useActiveLocation, useFormatter } from '../../hooks';

/** The bar that names the active location and opens Locations. */
export function LocationChip({ detail }: { detail?: string }): ReactElement {
  const { t, language } = useFormatter();
  const navigation = useNavigation();
  const location = useActiveLocation();
  return (
    <Card
      size="small"
      testID="location-chip"
      accessibilityHint={t('location.changeHint')}
      onPress={() => navigation.navigate('Locations')}
      style={styles.chip}
    >
      <Row gap="small" style={styles.name}>
        <Icon
          name={location?.source === 'gps' ? 'crosshairs-gps' : 'map-marker'}
          size={20}
          color="accent"
        />
        <Text variant="title" direction="auto" numberOfLines={1}>
          {location
            ? getLocationName(location, language)
            : t('common.setLocation')}
        </Text>
      </Row>
      {detail !== undefined && <Text variant="secondary">{detail}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.tiny,
    borderRadius: RADIUS.chip,
  },
  name: { flexShrink: 1 },
});
