import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../../libs/components';
import { SPACING } from '../../../libs/styles';

export interface SelectionProps {
  isSelected: boolean;
  onSelect: () => void;
}

interface VoiceOptionProps extends SelectionProps {
  title: string;
  subtitle: string;
  /** Buttons beside the option. */
  children?: ReactNode;
}

export function VoiceOption({
  title,
  subtitle,
  isSelected,
  onSelect,
  children,
}: VoiceOptionProps): ReactElement {
  return (
    <Row gap="small">
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.option}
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
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
});
