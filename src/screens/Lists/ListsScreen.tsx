import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ListsScreen(): ReactElement {
  return <Screen title="Lists" />;
}
