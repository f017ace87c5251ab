import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function LocationsScreen(): ReactElement {
  return <Screen title="Locations" />;
}
