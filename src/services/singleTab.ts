import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit';
import type { Tabs } from './appServices';

/** For a platform that runs one copy of the app. */
export function createSingleTab(): Tabs {
  const mutexFor = memoize((_name: string) => new Mutex());
  return {
    lock: (name, work) => mutexFor(name).runExclusive(work),
    channel: () => ({ post() {}, close() {} }),
  };
}
