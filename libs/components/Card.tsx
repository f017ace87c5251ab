import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../styles';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  size?: 'regular' | 'small';
  /** Makes the whole card one button; it must then hold no other control. */
  onPress?: () => void;
}

export function Card({
  size = 'regular',
  onPress,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[size], style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createStyles(({ colors, cardShadow }) => ({
  card: {
    backgroundColor: colors.card,
    boxShadow: cardShadow,
    gap: SPACING.gap,
  },
  regular: { borderRadius: RADIUS.card, padding: SPACING.card },
  small: { borderRadius: RADIUS.smallCard, padding: SPACING.gap },
}));
