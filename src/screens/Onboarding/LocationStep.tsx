import type { ReactNode } from 'react';

export function LocationStep(): ReactNode {
  return null;
}
