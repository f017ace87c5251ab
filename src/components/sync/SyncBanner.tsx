import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '../../../libs/components';
import { isSuspensionCode, type SuspensionCode } from '../../../libs/core/sync';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectSyncState } from '../../../libs/redux/sync';
import { useFormatter } from '../../hooks';
import { describeSuspension } from './messages';
import { SyncRemedySheet } from './SyncRemedySheet';

function SuspensionBanner({
  reason,
}: {
  reason: SuspensionCode;
}): ReactElement {
  const { t } = useFormatter();
  const { message, actionLabel } = describeSuspension(t, reason);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        testID="sync-banner"
        icon="cloud-alert-outline"
        message={message}
        action={{ label: actionLabel, onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <SyncRemedySheet
          reason={reason}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Shown on every tab while sync waits for the user. Other failures retry by themselves. */
export function SyncBanner(): ReactNode {
  const code = useAppSelector(state => selectSyncState(state).errorMessage);
  return isSuspensionCode(code) && <SuspensionBanner reason={code} />;
}
