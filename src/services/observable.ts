export interface Observable<T> {
  get(): T;
  /** Returns the undo. */
  subscribe(listener: () => void): () => void;
}

export function createObservable<T>(
  initial: T,
): Observable<T> & { set(value: T): void } {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
