import type { ReactNode } from 'react';

export function MethodStep(): ReactNode {
  return null;
}
