import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../styles';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'gap',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        {
          gap: gap === 'none' ? 0 : SPACING[gap],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  canWrap,
  style,
  ...props
}: StackProps & { canWrap?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      align={align}
      style={[
        { flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' },
        style,
      ]}
    />
  );
}
