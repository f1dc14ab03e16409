import { useState } from 'react';

/** Returns the first value of `value` that was not undefined, such as a record as it was when its form opened. */
export function useFirstDefined<Value>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue ?? value;
}
