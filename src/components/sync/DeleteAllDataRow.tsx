import type { ReactNode } from 'react';

export function DeleteAllDataRow(): ReactNode {
  return null;
}
