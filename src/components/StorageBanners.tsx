import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../libs/components';
import {
  useAppDispatch,
  useAppSelector,
  useSettings,
} from '../../libs/redux/hooks';
import { updateSettings } from '../../libs/redux/records';
import { useServices } from '../hooks';

export function StorageBanners(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { persistence } = useServices();
  const { hasWriteFailure, quarantinedValueCount } = useAppSelector(
    state => state.storageStatus,
  );
  const { acknowledgedQuarantineCount } = useSettings('installation');
  // A repeated failure leaves the banner in place.
  const retryWrite = (): void => void persistence.tryFlushWrites();
  const acknowledgeDamage = (): void =>
    dispatch(
      updateSettings('installation', {
        acknowledgedQuarantineCount: quarantinedValueCount,
      }),
    );
  return (
    <>
      {hasWriteFailure && (
        <Banner
          tone="danger"
          message={t('storage.writeError')}
          action={{ label: t('common.retry'), onPress: retryWrite }}
        />
      )}
      {quarantinedValueCount > acknowledgedQuarantineCount && (
        <Banner
          message={t('storage.damaged')}
          action={{ label: t('common.close'), onPress: acknowledgeDamage }}
        />
      )}
    </>
  );
}
