import type { TFunction } from 'i18next';
import type { SuspensionCode, SyncProvider } from '../../../libs/core/sync';
import type { Platform } from '../../platform';

export function getProviderName(
  t: TFunction,
  provider: SyncProvider,
  os: Platform['os'],
): string {
  return t(`sync.providers.${provider === 'deviceCloud' ? os : provider}`);
}

export function describeSuspension(
  t: TFunction,
  reason: SuspensionCode,
): { message: string; actionLabel: string } {
  return reason === 'unauthorized'
    ? { message: t('sync.expired'), actionLabel: t('sync.signInAgain') }
    : { message: t(`sync.errors.${reason}`), actionLabel: t('sync.review') };
}
