import type { ReactElement } from 'react';
import { FONT_FAMILY, SPACING, useTheme } from '../styles';
import { Text, type TextProps } from './Text';

const FONT_SIZE = { small: 20, medium: 24, large: 32 };
const LINE_HEIGHT_RATIO = 2;

interface ArabicTextProps extends Omit<TextProps, 'variant' | 'language'> {
  /** `quran` is for the Uthmani text only, which no other font draws correctly. */
  font: keyof typeof FONT_FAMILY;
  size?: keyof typeof FONT_SIZE;
}

/** Recited Arabic, at the user's Arabic text size. */
export function ArabicText({
  font,
  size = 'medium',
  style,
  ...props
}: ArabicTextProps): ReactElement {
  const fontSize = FONT_SIZE[size] * useTheme().arabicScale;
  return (
    <Text
      {...props}
      language="ar"
      style={[
        {
          fontFamily: FONT_FAMILY[font],
          fontSize,
          lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
          // Android clips marks that overhang the first or last letter.
          paddingHorizontal: SPACING.tiny,
        },
        style,
      ]}
    />
  );
}
