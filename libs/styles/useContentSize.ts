import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

/** At a text scale of 1, a narrower row breaks long Russian words between its icon and its control. */
const MIN_REGULAR_WIDTH = 280;

interface ContentSize {
  /** The width inside a screen's padding. */
  contentWidth: number;
  /** The system's and the app's text scales, multiplied. */
  textScale: number;
  /** Whether rows must give the width of their icons to their text. */
  isCompact: boolean;
}

export function useContentSize(): ContentSize {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
  const textScale = fontScale * useTheme().textScale;
  return {
    contentWidth,
    textScale,
    isCompact: contentWidth < MIN_REGULAR_WIDTH * textScale,
  };
}
