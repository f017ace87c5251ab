import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function QuranScreen(): ReactElement {
  return <Screen title="Quran" />;
}
