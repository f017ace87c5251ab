import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row } from '../../../libs/components';
import { SPACING } from '../../../libs/styles';

interface StepBarProps {
  index: number;
  count: number;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: 1 | -1) => void;
  children: ReactNode;
}

/** A bottom bar that steps as the mushaf reads: "next" is on the left in every language. */
export function StepBar({
  index,
  count,
  previousLabel,
  nextLabel,
  onStep,
  children,
}: StepBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap="none"
      style={{
        direction: 'rtl',
        paddingHorizontal: SPACING.tiny,
        paddingBottom: insets.bottom,
      }}
    >
      <IconButton
        variant="plain"
        color="accent"
        icon="chevron-right"
        isDirectionFixed
        label={previousLabel}
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Row isFlexible justify="center">
        {children}
      </Row>
      <IconButton
        variant="plain"
        color="accent"
        icon="chevron-left"
        isDirectionFixed
        label={nextLabel}
        disabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
