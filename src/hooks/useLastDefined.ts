import { useState } from 'react';

function createRetainer<Value>(): (
  value: Value | undefined,
) => Value | undefined {
  let lastValue: Value | undefined;
  return value => (lastValue = value ?? lastValue);
}

/** Returns `value`, or the previous one while it is undefined, without a further render. */
export function useLastDefined<Value>(
  value: Value | undefined,
): Value | undefined {
  const [retainValue] = useState(createRetainer<Value>);
  return retainValue(value);
}
