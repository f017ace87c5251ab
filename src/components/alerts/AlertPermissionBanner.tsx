import type { ReactNode } from 'react';

export function AlertPermissionBanner(): ReactNode {
  return null;
}
