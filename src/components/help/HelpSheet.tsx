import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../libs/components';
import { HelpTopics } from './HelpTopics';

/** The topics of Settings → Help that concern alerts. */
export function HelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('help.title')} onClose={onClose}>
      <HelpTopics group="alerts" />
    </Sheet>
  );
}
