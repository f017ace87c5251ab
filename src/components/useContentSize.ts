import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING, useTheme } from '../../libs/styles';

/** Returns the width inside a screen's padding, and the factor by which its text is enlarged. */
export function useContentSize(): { contentWidth: number; textScale: number } {
  const { width, fontScale } = useWindowDimensions();
  return {
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.screen,
    textScale: fontScale * useTheme().textScale,
  };
}
