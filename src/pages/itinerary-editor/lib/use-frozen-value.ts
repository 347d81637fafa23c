import { useState } from 'react';

/** Returns `value`, or while `isFrozen`, the last value from before that. */
export function useFrozenValue<Value extends object>(value: Value, isFrozen: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (!isFrozen && value !== lastValue) setLastValue(value);
  return isFrozen ? lastValue : value;
}
