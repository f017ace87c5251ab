import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, Sheet, Text } from '../../../libs/components';
import type { LoginProvider } from '../../../libs/core/sync';
import { SyncErrorBanner } from '../../components/sync/SyncErrorBanner';
import { useSyncOperation } from '../../components/sync/useSyncOperation';
import { useFormatter, useServices } from '../../hooks';

interface ConnectionSheetProps {
  provider: LoginProvider;
  isActive: boolean;
  loginText: string | undefined;
  onClose: () => void;
}

export function ConnectionSheet({
  provider,
  isActive,
  loginText,
  onClose,
}: ConnectionSheetProps): ReactElement {
  const { t } = useFormatter();
  const { sync } = useServices();
  const { mutate, isPending, error } = useSyncOperation(onClose);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Sheet
      title={t(`sync.providers.${provider}`)}
      onClose={onClose}
      footer={
        <>
          {!isActive && (
            <Button
              label={t('sync.activate')}
              disabled={isPending}
              onPress={() => mutate(() => sync.activateProvider(provider))}
            />
          )}
          <Button
            variant="neutral"
            icon="logout"
            label={t(`sync.${provider}.disconnect`)}
            disabled={isPending}
            onPress={() => mutate(() => sync.disconnectProvider(provider))}
          />
          {provider === 'account' && (
            <Button
              variant="danger"
              label={t('sync.account.delete')}
              disabled={isPending}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </>
      }
    >
      <SyncErrorBanner error={error} />
      <Text variant="label">{loginText}</Text>
      <Text color="secondaryText">{t(`sync.${provider}.disconnectHint`)}</Text>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('sync.account.delete')}
          message={t('sync.account.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => mutate(sync.deleteAccount)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Sheet>
  );
}
