import { useEffect, useRef } from 'react';

/** Returns the last non-null `value`, while data reloads or a deleted record's screen closes. */
export function useLastKnown<T>(value: T | null | undefined): T | null {
  const lastValue = useRef<T | null>(null);
  useEffect(() => {
    lastValue.current = value ?? lastValue.current;
  }, [value]);
  return value ?? lastValue.current;
}
