import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { createStyles, RADIUS, useTheme } from '../styles';

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction || 0));
}

interface ProgressRingProps {
  fraction: number;
  size: number;
  /** The figure at the centre, which is what a screen reader reads. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const strokeWidth = Math.max(4, Math.round(size / 16));
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.accentTrack} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors.brightAccent}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              strokeDashoffset={circumference * (1 - clampFraction(fraction))}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const percent = clampFraction(fraction) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTrack,
  },
  fill: { borderRadius: RADIUS.pill, backgroundColor: colors.brightAccent },
}));
