import type { ReactElement } from 'react';
import { AppearanceSection } from './AppearanceSection';
import { Screen } from '../../components';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <AppearanceSection />
    </Screen>
  );
}
