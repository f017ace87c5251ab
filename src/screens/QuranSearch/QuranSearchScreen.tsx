import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function QuranSearchScreen(): ReactElement {
  return <Screen title="QuranSearch" />;
}
