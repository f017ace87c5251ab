import {
  createContext,
  startTransition,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { usePagerMotion } from './usePagerMotion';

/** The `tabIndex` for a slide's controls: only those of the current slide take the focus. */
export const SlideTabIndexContext = createContext<0 | -1>(0);

export interface PagerHandle {
  turnSlides: (step: number) => void;
}

interface PagerProps {
  ref: Ref<PagerHandle>;
  /** Read on mounting. Give the pager a new `key` to jump. */
  initialIndex: number;
  count: number;
  width: number;
  renderSlide: (index: number) => ReactNode;
  onIndexChange: (index: number) => void;
}

interface SlideProps {
  index: number;
  width: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function Slide({
  index,
  width,
  position,
  isCurrent,
  children,
}: SlideProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - index) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      <SlideTabIndexContext value={isCurrent ? 0 : -1}>
        {children}
      </SlideTabIndexContext>
    </Animated.View>
  );
}

/** Runs from right to left in every language, with both neighbours of the current slide mounted. */
export function Pager({
  ref,
  initialIndex,
  count,
  width,
  renderSlide,
  onIndexChange,
}: PagerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const reportedIndexRef = useRef(index);
  // A turn starts without rendering; the new neighbour then mounts at a low priority.
  const onTargetChange = useCallback(
    (targetIndex: number) => startTransition(() => setIndex(targetIndex)),
    [],
  );
  const { position, gesture, turnSlides } = usePagerMotion({
    mountedIndex: index,
    count,
    width,
    onTargetChange,
  });
  useImperativeHandle(ref, () => ({ turnSlides }), [turnSlides]);

  useEffect(() => {
    if (reportedIndexRef.current === index) return;
    reportedIndexRef.current = index;
    onIndexChange(index);
  }, [index, onIndexChange]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} testID="pager" style={styles.viewport}>
        {[index - 1, index, index + 1]
          .filter(slideIndex => slideIndex >= 0 && slideIndex < count)
          .map(slideIndex => (
            <Slide
              key={slideIndex}
              index={slideIndex}
              isCurrent={slideIndex === index}
              width={width}
              position={position}
            >
              {renderSlide(slideIndex)}
            </Slide>
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
