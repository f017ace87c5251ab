import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ReadingPlanScreen(): ReactElement {
  return <Screen title="ReadingPlan" />;
}
