import { useEffect, useState } from 'react';

/** Runs a stable `load` once, and again on `retry`. */
export function useLoaded<T>(load: () => Promise<T>) {
  const [outcome, setOutcome] = useState<{
    value?: T;
    hasFailed?: boolean;
  } | null>(null);
  useEffect(() => {
    if (outcome) return;
    load().then(
      value => setOutcome({ value }),
      () => setOutcome({ hasFailed: true }),
    );
  }, [load, outcome]);
  return { ...outcome, isLoading: !outcome, retry: () => setOutcome(null) };
}
