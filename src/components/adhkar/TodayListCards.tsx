import type { ReactNode } from 'react';

export function TodayListCards(): ReactNode {
  return null;
}
