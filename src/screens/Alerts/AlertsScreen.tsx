import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function AlertsScreen(): ReactElement {
  return <Screen title="Alerts" />;
}
