import type { ReactNode } from 'react';

export function HijriAdjustmentRow(): ReactNode {
  return null;
}
