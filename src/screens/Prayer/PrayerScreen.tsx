import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function PrayerScreen(): ReactElement {
  return <Screen title="Prayer" />;
}
