import type { ReactNode } from 'react';

export function AlertsStep(): ReactNode {
  return null;
}
