import type { ReactElement, ReactNode } from 'react';
import { SPACING } from '../styles';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const CARD_STYLE = { paddingVertical: SPACING.screen };
const LABEL_STYLE = { maxWidth: '100%' } as const;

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
        <Column gap="none" align="flex-start" isFlexible>
          <Text
            variant="title"
            direction="auto"
            numberOfLines={2}
            style={LABEL_STYLE}
          >
            {title}
          </Text>
          <Text variant="secondary" style={LABEL_STYLE}>
            {subtitle}
          </Text>
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
    </Card>
  );
}
