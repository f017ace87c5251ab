import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { usePlatform } from '../../hooks';
import {
  watchQibla,
  type CompassStatus,
} from '../../services/qibla/watchQibla';

const SMOOTHING_DURATION_MS = 150;

interface QiblaCompass {
  status: CompassStatus;
  /** Degrees from true north. A shared value, so that a reading re-renders nothing. */
  trueHeading: SharedValue<number>;
}

/** Runs the sensor while the calling screen is focused and the app is in the foreground. */
export function useQiblaCompass(
  bearing: number,
  declination: number,
): QiblaCompass {
  const platform = usePlatform();
  const isForeground = useSyncExternalStore(
    platform.lifecycle.subscribe,
    platform.lifecycle.isForeground,
  );
  const [status, setStatus] = useState<CompassStatus>('starting');
  const trueHeading = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      const timing = { duration: SMOOTHING_DURATION_MS, easing: Easing.linear };
      return watchQibla(platform, bearing - declination, {
        onStatus: setStatus,
        onHeading: heading =>
          trueHeading.set(withTiming(heading + declination, timing)),
      });
    }, [platform, isForeground, bearing, declination, trueHeading]),
  );
  return { status, trueHeading };
}
