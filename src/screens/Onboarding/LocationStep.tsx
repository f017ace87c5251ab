import type { ReactElement } from 'react';
import { Icon, ListRow, Section } from '../../../libs/components';
import { getLocationName } from '../../../libs/core/location';
import { DeviceLocationButton } from '../../components/location/DeviceLocationButton';
import { LocationPicker } from '../../components/location/LocationPicker';
import { useCitySearchBar } from '../../components/location/useCitySearchBar';
import { useActiveLocation, useFormatter } from '../../hooks';

export function LocationStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t, language } = useFormatter();
  const location = useActiveLocation();
  const { query, searchBar, focusSearchBar } = useCitySearchBar();
  return (
    <>
      {searchBar}
      <LocationPicker query={query} onDone={onDone}>
        {location && (
          <Section>
            <ListRow
              icon="map-marker"
              title={getLocationName(location, language)}
              subtitle={t('location.selected')}
              accessory={<Icon name="check-circle" color="accent" />}
            />
          </Section>
        )}
        <DeviceLocationButton
          variant={location ? 'tinted' : 'primary'}
          onDone={onDone}
          onFailure={focusSearchBar}
        />
      </LocationPicker>
    </>
  );
}
