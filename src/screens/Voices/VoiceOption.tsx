import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../../libs/components';
import { SPACING, useContentSize } from '../../../libs/styles';

export interface SelectionProps {
  isSelected: boolean;
  onSelect: () => void;
}

interface VoiceOptionProps extends SelectionProps {
  title: string;
  subtitle: string;
  /** Buttons beside the option, or below it in a compact layout. */
  children?: ReactNode;
}

export function VoiceOption({
  title,
  subtitle,
  isSelected,
  onSelect,
  children,
}: VoiceOptionProps): ReactElement {
  const { isCompact } = useContentSize();
  return (
    <Column gap="none" style={!isCompact && styles.row}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.option, !isCompact && styles.flexible]}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'secondaryText'}
        />
        <Column gap="none" isFlexible>
          <Text variant="label">{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </Column>
      </Touchable>
      {children && (
        <Row
          gap="small"
          justify="flex-end"
          style={isCompact && styles.buttonsBelow}
        >
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  flexible: { flex: 1 },
  buttonsBelow: { paddingBottom: SPACING.small },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
});
