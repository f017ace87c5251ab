import type { ReactNode } from 'react';

export function ReadingPlanCard(): ReactNode {
  return null;
}
