import type { ReactNode } from 'react';

export function PrayerSettingsRows(): ReactNode {
  return null;
}
