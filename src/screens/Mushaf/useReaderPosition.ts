import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { resolvePosition } from '../../../libs/core/mushaf';
import type { ReaderPosition } from '../../../libs/core/quran';
import {
  saveReadingPosition,
  selectReadingPage,
} from '../../../libs/redux/quran';

import { useServices } from '../../hooks';

interface ReaderPositionState extends ReturnType<typeof resolvePosition> {
  setPosition: (position: ReaderPosition) => void;
  clearHighlight: () => void;
  /** Counts the moves that were not page turns. */
  jumpCount: number;
  jumpToPosition: (position: ReaderPosition) => void;
}

/** Keeps the position in the route's parameters, and stores each page that is shown. */
export function useReaderPosition(
  parameters: ReaderPosition,
): ReaderPositionState {
  const navigation =
    useNavigation<NavigationProp<{ Mushaf: ReaderPosition }>>();
  const { store } = useServices();
  // A damaged link opens at the stored page, so that it cannot lose the reading position.
  const [fallbackPage] = useState(() => selectReadingPage(store.getState()));
  const [jumpCount, setJumpCount] = useState(0);
  const { page, ayahIndex } = resolvePosition(parameters, fallbackPage);

  // Keeps `clearHighlight` stable, so that a turn does not render the mounted pages again.
  const pageRef = useRef(page);

  useEffect(() => {
    pageRef.current = page;
    store.dispatch(saveReadingPosition(page));
  }, [store, page]);

  const setPosition = useCallback(
    (position: ReaderPosition) => navigation.replaceParams(position),
    [navigation],
  );
  const clearHighlight = useCallback(
    () => setPosition({ page: pageRef.current }),
    [setPosition],
  );
  const jumpToPosition = (position: ReaderPosition): void => {
    setPosition(position);
    setJumpCount(jumpCount + 1);
  };
  return {
    page,
    ayahIndex,
    setPosition,
    clearHighlight,
    jumpCount,
    jumpToPosition,
  };
}
