import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useFormatter } from '../../hooks';
import { BackupSection } from './BackupSection';
import { ProviderSection } from './ProviderSection';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen title={t('settings.sync')}>
      <SyncStatusCard />
      <ProviderSection />
      <BackupSection />
    </Screen>
  );
}
