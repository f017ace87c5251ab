import type { ReactNode } from 'react';
import { useSettings } from '../../../libs/redux/hooks';
import type { SuspensionCode } from '../../../libs/core/sync';
import { SignInSheet } from './SignInSheet';
import { SyncDecisionSheet } from './SyncDecisionSheet';

interface SyncRemedySheetProps {
  reason: SuspensionCode;
  onClose: () => void;
}

/** The sheet that resumes a suspended sync. */
export function SyncRemedySheet({
  reason,
  onClose,
}: SyncRemedySheetProps): ReactNode {
  const { provider } = useSettings('syncState');
  if (provider === 'none') return null;
  if (reason !== 'unauthorized')
    return (
      <SyncDecisionSheet
        provider={provider}
        reason={reason}
        onClose={onClose}
      />
    );
  return (
    provider !== 'deviceCloud' && (
      <SignInSheet provider={provider} onClose={onClose} />
    )
  );
}
