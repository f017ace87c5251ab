import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function CounterScreen({
  route,
}: StaticScreenProps<{ listId: string }>): ReactElement {
  void route;
  return <Screen title="Counter" />;
}
