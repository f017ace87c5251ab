import type { ReactNode } from 'react';
import { Banner } from '../../../libs/components';
import { getSyncErrorCode } from '../../../libs/core/sync';
import { useFormatter } from '../../hooks';

export function SyncErrorBanner({ error }: { error: Error | null }): ReactNode {
  const { t } = useFormatter();
  return (
    error && (
      <Banner
        tone="danger"
        message={t(`sync.errors.${getSyncErrorCode(error)}`)}
      />
    )
  );
}
