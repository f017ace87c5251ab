import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../styles';
import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="smallLabel"
      color="secondaryText"
      style={useStyles().title}
    >
      {children}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A grouped settings card with a divider between its children. */
export function Section({
  title,
  footer,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="small">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
      </Card>
      {footer !== undefined && (
        <Text variant="secondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: 0,
    borderRadius: RADIUS.hero,
    paddingVertical: SPACING.tiny,
    paddingHorizontal: SPACING.screen,
  },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  title: { paddingHorizontal: SPACING.small, paddingTop: SPACING.small },
  footer: { paddingHorizontal: SPACING.small },
}));
