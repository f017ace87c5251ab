import type { ReactNode } from 'react';
import type { PanelSectionProps } from './fields';

export function AlertSection({ controls }: PanelSectionProps): ReactNode {
  void controls;
  return null;
}
