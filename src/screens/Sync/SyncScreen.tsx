import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function SyncScreen(): ReactElement {
  return <Screen title="Sync" />;
}
