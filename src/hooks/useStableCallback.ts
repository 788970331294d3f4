import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function with a constant identity that calls the latest `callback`, for props of memoized components. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
) {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args: Args) => latestCallback.current(...args), []);
}
