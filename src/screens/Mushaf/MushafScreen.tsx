import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function MushafScreen({
  route,
}: StaticScreenProps<{ page: number; ayah?: string }>): ReactElement {
  void route;
  return <Screen title="Mushaf" />;
}
