import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  type SwipeableProps,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyles, RADIUS, SPACING, useTheme } from '../styles';
import {
  createAccessibilityActions,
  type AccessibilityActionProps,
} from './accessibilityActions';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const DELETE_DISTANCE = 96;
/** Leaves a swipe in the opposite direction to the navigator's back gesture. */
const UNREACHABLE_DISTANCE = 10_000;
const SPRING_OPTIONS = { mass: 1, stiffness: 1500 };

interface SwipeableControlProps extends AccessibilityActionProps {
  /** True during a swipe, so that its release is not also a press. */
  disabled: boolean;
}

interface SwipeableRowProps {
  /** Called without a confirmation, so the caller offers an undo. */
  onDelete: () => void;
  /** Renders an opaque card, and spreads `controlProps` on its main control. */
  children: (controlProps: SwipeableControlProps) => ReactNode;
}

/** A row that a swipe towards the start of the line, or a screen-reader action, deletes. */
export function SwipeableRow({
  onDelete,

  children,
}: SwipeableRowProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  const renderBackground = (): ReactElement => (
    <Row
      aria-hidden
      gap="small"
      justify="flex-end"
      isFlexible
      style={[styles.background, { direction }]}
    >
      <Text variant="label" color="danger">
        {t('common.delete')}
      </Text>
      <Icon name="trash-can-outline" color="danger" />
    </Row>
  );
  const sideProps: SwipeableProps =
    direction === 'ltr'
      ? {
          renderRightActions: renderBackground,
          rightThreshold: DELETE_DISTANCE,
          dragOffsetFromLeftEdge: UNREACHABLE_DISTANCE,
        }
      : {
          renderLeftActions: renderBackground,
          leftThreshold: DELETE_DISTANCE,
          dragOffsetFromRightEdge: UNREACHABLE_DISTANCE,
        };
  const handleOpen = (): void => {
    onDelete();
    // The row stays mounted if its list recycles it or the deletion is declined.
    swipeableRef.current?.close();
  };

  return (
    // Swipeable measures its actions as if the layout were left-to-right.
    <View style={{ direction: 'ltr' }}>
      <Swipeable
        ref={swipeableRef}
        containerStyle={styles.container}
        animationOptions={SPRING_OPTIONS}
        {...sideProps}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableOpen={handleOpen}
        onSwipeableClose={() => setIsSwiping(false)}
      >
        <View style={{ direction }}>
          {children({
            ...createAccessibilityActions([
              { label: t('common.delete'), onPress: onDelete },
            ]),
            disabled: isSwiping,
          })}
        </View>
      </Swipeable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  background: {
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.smallCard,
    backgroundColor: colors.dangerTint,
  },
}));
