import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../libs/components';
import { useTheme } from '../../../libs/styles';
import { createStarPath } from './ornamentPaths';

const FONT_SIZE_RATIO = 0.29;

const Star = memo(function Star({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
      <Path
        d={createStarPath(size / 2, size / 2, size / 2 - 1)}
        fill={colors.accentTint}
        stroke={colors.brightAccent}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/** The number of a surah, juz or page in an eight-pointed star. It ignores the text size settings. */
export function NumberMedallion({
  number,
  size,
}: {
  number: number;
  size: number;
}): ReactElement {
  return (
    <View style={{ width: size, height: size, justifyContent: 'center' }}>
      <Star size={size} />
      <Text
        variant="smallLabel"
        color="accent"
        isCentered
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO }}
      >
        {number}
      </Text>
    </View>
  );
}
