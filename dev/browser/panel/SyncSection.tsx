import type { ReactNode } from 'react';
import type { PanelSectionProps } from './fields';

export function SyncSection({ controls }: PanelSectionProps): ReactNode {
  void controls;
  return null;
}
