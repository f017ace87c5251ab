import type { ReactElement } from 'react';
import { Column, IconBox, Row, Text } from '../../../libs/components';
import { getReasonStatus, type FastReason } from '../../../libs/core/calendar';
import { useFormatter } from '../../hooks';
import { REASON_ICONS, STATUS_COLORS } from './dayMarkers';

interface ReasonRowProps {
  reason: FastReason;
  /** Replaces the reason's name. */
  title?: string;
  detail?: string;
}

export function ReasonRow({
  reason,
  title,
  detail,
}: ReasonRowProps): ReactElement {
  const { t } = useFormatter();
  const status = getReasonStatus(reason);
  return (
    <Row>
      <IconBox name={REASON_ICONS[reason]} {...STATUS_COLORS[status]} />
      <Column gap="none" isFlexible>
        <Text variant="label">{title ?? t(`fasts.names.${reason}`)}</Text>
        <Text variant="secondary">
          {[t(`fasts.statuses.${status}`), detail].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}
