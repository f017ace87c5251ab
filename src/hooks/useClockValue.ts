import { useCallback, useSyncExternalStore } from 'react';
import { SECOND_MS } from '../../libs/core/time';
import { usePlatform } from './useServices';

/**
 * Derives a value from the current instant each second and on resume.
 * The component re-renders only when that value changes.
 */
export function useClockValue<
  Value extends string | number | boolean | undefined,
>(deriveValue: (now: number) => Value): Value {
  const { clock, lifecycle } = usePlatform();
  const subscribe = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const handleTick = (): void => {
        clearTimeout(timer);
        timer = setTimeout(
          handleTick,
          SECOND_MS - (clock.getTime() % SECOND_MS),
        );
        listener();
      };
      const unsubscribe = lifecycle.subscribe(handleTick);
      handleTick();
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  // Whole seconds keep the snapshot stable within a render.
  return useSyncExternalStore(subscribe, () =>
    deriveValue(Math.floor(clock.getTime() / SECOND_MS) * SECOND_MS),
  );
}
