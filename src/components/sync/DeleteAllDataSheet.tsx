import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import {
  Banner,
  Button,
  Sheet,
  SwitchRow,
  Text,
  useToast,
} from '../../../libs/components';
import type { LoginProvider } from '../../../libs/core/sync';
import { useAppSelector, useSettings } from '../../../libs/redux/hooks';
import { selectUsedProviders } from '../../../libs/redux/sync';
import { useFormatter, useServices } from '../../hooks';
import { getProviderName } from './messages';
import { SignInSheet } from './SignInSheet';

/** Success erases the installation, which replaces this sheet with onboarding. */
export function DeleteAllDataSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useFormatter();
  const { sync, platform } = useServices();
  const showToast = useToast();
  const usedProviders = useAppSelector(
    state => selectUsedProviders(state, platform.os),
    shallowEqual,
  );
  const hasAndroidBackup =
    useSettings('syncState').provider === 'deviceCloud' &&
    platform.os === 'android';
  const [includesRemote, setIncludesRemote] = useState(false);
  const [signInProvider, setSignInProvider] = useState<LoginProvider>();
  const {
    mutate,
    reset,
    isPending,
    data: failures = [],
  } = useMutation({
    mutationFn: () =>
      sync.deleteAllData(includesRemote ? 'everywhere' : 'device'),
    onSuccess: ({ length }) =>
      length === 0 && showToast({ message: t('deletion.done') }),
    onError: () => {
      onClose();
      showToast({ message: t('deletion.deviceFailure'), isError: true });
    },
  });
  const confirmLabel = t(
    includesRemote ? 'deletion.confirmEverywhere' : 'deletion.confirmDevice',
  );
  return (
    <Sheet
      title={t('deletion.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={failures.length > 0 ? t('common.retry') : confirmLabel}
            isBusy={isPending}
            onPress={() => mutate()}
          />
          <Button
            variant="neutral"
            label={t('common.cancel')}
            disabled={isPending}
            onPress={onClose}
          />
        </>
      }
    >
      {failures.map(({ provider, code }) => (
        <Banner
          key={provider}
          tone="danger"
          message={t('deletion.remoteFailure', {
            provider: getProviderName(t, provider, platform.os),
            reason: t(
              code === 'unauthorized'
                ? 'deletion.signInNeeded'
                : `sync.errors.${code}`,
            ),
          })}
          action={
            code === 'unauthorized' && provider !== 'deviceCloud'
              ? {
                  label: t('sync.account.signIn'),
                  onPress: () => setSignInProvider(provider),
                }
              : undefined
          }
        />
      ))}
      <Text>
        {t(failures.length > 0 ? 'deletion.retryMessage' : 'deletion.message')}
      </Text>
      {hasAndroidBackup && (
        <Text color="secondaryText">{t('deletion.androidBackup')}</Text>
      )}
      {usedProviders.length > 0 && (
        <SwitchRow
          icon="cloud-remove-outline"
          title={t('deletion.includeRemote')}
          subtitle={usedProviders
            .map(provider => getProviderName(t, provider, platform.os))
            .join(' · ')}
          isOn={includesRemote}
          disabled={isPending}
          onChange={isOn => {
            reset();
            setIncludesRemote(isOn);
          }}
        />
      )}
      {signInProvider && (
        <SignInSheet
          provider={signInProvider}
          onAuthorized={() => mutate()}
          onClose={() => setSignInProvider(undefined)}
        />
      )}
    </Sheet>
  );
}
