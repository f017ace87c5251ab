import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function HelpScreen(): ReactElement {
  return <Screen title="Help" />;
}
