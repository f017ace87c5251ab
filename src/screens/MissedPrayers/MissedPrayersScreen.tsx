import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function MissedPrayersScreen(): ReactElement {
  return <Screen title="MissedPrayers" />;
}
