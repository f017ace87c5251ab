import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { ListRow } from '../../../libs/components';
import { isolateText } from '../../../libs/core/language';
import { PRAYERS, type PrayerSettings } from '../../../libs/core/prayer';
import { getPrayerName } from '../../../libs/localization';
import { useFormatter } from '../../hooks';

export function formatCorrection(t: TFunction, minutes = 0): string {
  const sign = minutes > 0 ? '+' : '−';
  return t('corrections.minutes', {
    minutes: minutes === 0 ? '0' : isolateText(`${sign}${Math.abs(minutes)}`),
  });
}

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
        `${getPrayerName(t, prayer)} ${formatCorrection(t, correctionMinutes[prayer])}`,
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
