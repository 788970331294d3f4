import { useState } from 'react';

/** Holds on to a value while it is briefly gone: loading, or deleted on the way out. */
export function useLastKnown<T>(value: T | null | undefined): T | null {
  const [last, setLast] = useState(value ?? null);
  if (value && value !== last) setLast(value);
  return value ?? last;
}
