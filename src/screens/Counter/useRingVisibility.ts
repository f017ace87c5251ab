import { useCallback, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

interface RingVisibility {
  viewportRef: RefObject<View | null>;
  ringRef: RefObject<View | null>;
  /** Whether the figure at the centre of the ring is inside the viewport. */
  isRingVisible: boolean;
  measureRing: () => void;
}

export function useRingVisibility(): RingVisibility {
  const viewportRef = useRef<View>(null);
  const ringRef = useRef<View>(null);
  const [isRingVisible, setIsRingVisible] = useState(true);
  const measureRing = useCallback(() => {
    // The list unmounts an item that is far from the viewport.
    if (!ringRef.current) setIsRingVisible(false);
    viewportRef.current?.measureInWindow(
      (_x, viewportTop, _width, viewportHeight) =>
        ringRef.current?.measureInWindow((_ringX, top, _ringWidth, height) =>
          setIsRingVisible(
            top + height / 3 >= viewportTop &&
              top + (2 * height) / 3 <= viewportTop + viewportHeight,
          ),
        ),
    );
  }, []);
  return { viewportRef, ringRef, isRingVisible, measureRing };
}
