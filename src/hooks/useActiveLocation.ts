import type { SavedLocation } from '../../libs/core/location';
import { useAppSelector } from '../../libs/redux/hooks';
import { selectActiveLocation } from '../../libs/redux/location';

export function useActiveLocation(): SavedLocation | undefined {
  return useAppSelector(selectActiveLocation);
}
