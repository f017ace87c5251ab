import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../libs/components';
import { formatCountdown } from '../../libs/localization';
import { useClockValue } from '../hooks';

/** The only component that re-renders each second. */
export function Countdown({
  instant,
  ...props
}: TextProps & { instant: number }): ReactElement {
  const text = useClockValue(now => formatCountdown(instant - now));
  return (
    <Text role="timer" direction="ltr" isTabular {...props}>
      {text}
    </Text>
  );
}
