import {
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TURN_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 12;
const FAILURE_DISTANCE = 20;
/** A release counts as this much further travel at its velocity, so that a flick turns the page. */
const MOMENTUM_SECONDS = 0.2;
const MIN_TURN_DISTANCE = 60;

interface PagerProps {
  index: number;
  count: number;
  width: number;

  renderSlide: (index: number, isCurrent: boolean) => ReactNode;
  onIndexChange: (index: number) => void;
}

interface SlideProps extends Pick<
  PagerProps,
  'index' | 'width' | 'renderSlide'
> {
  position: SharedValue<number>;
  isCurrent: boolean;
}

function Slide({
  index,
  width,
  position,
  isCurrent,
  renderSlide,
}: SlideProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - index) * width }],
  }));

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      {renderSlide(index, isCurrent)}
    </Animated.View>
  );
}

/**
 * Slides from right to left in every language, with both neighbours of the current slide mounted.
 * It animates between neighbours; give it a new `key` to jump.
 */
export function Pager({
  index,
  count,
  width,
  renderSlide,
  onIndexChange,
}: PagerProps): ReactElement {
  /** The index in view, fractional during a turn. */
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  // The turn starts at once, and the new neighbour renders at a lower priority.
  const settledIndex = useDeferredValue(index);
  const mountedIndexes = [
    ...new Set([settledIndex - 1, settledIndex, settledIndex + 1, index]),
  ]
    .filter(slideIndex => slideIndex >= 0 && slideIndex < count)
    .sort((first, second) => first - second);

  useLayoutEffect(() => {
    if (targetIndex.get() === index) return;
    targetIndex.set(index);
    // Quick presses must not leave the view on a slide that is no longer mounted.
    position.set(value => clamp(value, index - 1, index + 1));
    position.set(withTiming(index, TURN_ANIMATION));
  }, [index, position, targetIndex]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE])
        .onChange(({ changeX }) => {
          const min = Math.max(0, targetIndex.get() - 1);
          const max = Math.min(count - 1, targetIndex.get() + 1);
          position.set(clamp(position.get() + changeX / width, min, max));
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const distance = translationX + velocityX * MOMENTUM_SECONDS;
          const isTurn =
            isCompleted &&
            distance * Math.sign(translationX) >= MIN_TURN_DISTANCE;
          const nextIndex = clamp(
            targetIndex.get() + (isTurn ? Math.sign(distance) : 0),
            0,
            count - 1,
          );
          position.set(withTiming(nextIndex, TURN_ANIMATION));
          if (nextIndex === targetIndex.get()) return;
          targetIndex.set(nextIndex);
          scheduleOnRN(onIndexChange, nextIndex);
        }),
    [count, width, position, targetIndex, onIndexChange],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} testID="pager" style={styles.viewport}>
        {mountedIndexes.map(slideIndex => (
          <Slide
            key={slideIndex}
            index={slideIndex}
            isCurrent={slideIndex === index}
            width={width}
            position={position}
            renderSlide={renderSlide}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
