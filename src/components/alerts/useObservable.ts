import { useSyncExternalStore } from 'react';
import type { Observable } from '../../services/alerts/createObservable';

/** Re-renders only when the selected value changes identity. */
export function useObservable<Value, Selection>(
  { subscribe, getValue }: Observable<Value>,
  selectValue: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(subscribe, () => selectValue(getValue()));
}
