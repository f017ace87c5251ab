import type { ReactElement } from 'react';
import { StateCard } from '../../../libs/components';
import { isTooNearKaaba } from '../../../libs/core/qibla';
import { NoLocationCard, Screen } from '../../components';
import { LocationChip } from '../../components/location/LocationChip';
import { useActiveLocation, useFormatter } from '../../hooks';
import { QiblaFinder } from './QiblaFinder';

export function QiblaScreen(): ReactElement {
  const { t } = useFormatter();
  const location = useActiveLocation();
  return (
    <Screen title={t('qibla.title')}>
      {location ? (
        <LocationChip />
      ) : (
        <NoLocationCard
          title={t('qibla.noLocationTitle')}
          message={t('qibla.noLocationMessage')}
        />
      )}
      {location &&
        (isTooNearKaaba(location) ? (
          <StateCard
            icon="mosque"
            title={t('qibla.nearKaabaTitle')}
            message={t('qibla.nearKaabaMessage')}
          />
        ) : (
          <QiblaFinder location={location} />
        ))}
    </Screen>
  );
}
