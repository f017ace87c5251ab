import type { ReactElement, ReactNode } from 'react';
import { SPACING } from '../styles';
import { Card } from './Card';
import { Icon } from './Icon';
import { RowLabels } from './RowLabels';
import { Row } from './Stack';

const CARD_STYLE = { paddingVertical: SPACING.screen };

interface LinkCardProps {
  /** An icon box or a progress ring. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
  testID?: string;
}

/** A card that opens another screen. */
export function LinkCard({
  leading,
  title,
  subtitle,
  ...props
}: LinkCardProps): ReactElement {
  return (
    <Card {...props} style={CARD_STYLE}>
      <Row>
        {leading}
        <RowLabels variant="title" title={title} subtitle={subtitle} />
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
    </Card>
  );
}
