import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../libs/components';
import { PRAYERS, type PrayerSettings } from '../../../libs/core/prayer';
import { getPrayerName } from '../../../libs/localization';
import { useFormatter } from '../../hooks';
import { formatSignedMinutes } from '../formatSignedMinutes';

/** Lists the active location's minute corrections and opens their screen. */
export function CorrectionsRow({
  settings: { correctionMinutes = {} },
}: {
  settings: PrayerSettings;
}): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const summary = PRAYERS.filter(prayer => correctionMinutes[prayer])
    .map(
      prayer =>
        `${getPrayerName(t, prayer)} ${formatSignedMinutes(t, correctionMinutes[prayer])}`,
    )
    .join(' · ');
  return (
    <ListRow
      testID="corrections-row"
      icon="tune-variant"
      title={t('corrections.title')}
      subtitle={summary || t('corrections.hint')}
      onPress={() => navigation.navigate('Corrections')}
    />
  );
}
