import { useState } from 'react';

/**
 * Returns the same object for as long as the JSON of the small, plain `value` stays the same. It
 * lets a memoised child skip the renders of a drag.
 */
export function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (JSON.stringify(value) === JSON.stringify(stableValue)) {
    return stableValue;
  }
  setStableValue(value);
  return value;
}
