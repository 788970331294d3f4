import type { AppServices } from '../appServices';
import { BackendError, type AccountBackend } from '../backend/backend';
import type { DeviceStore } from '../device/deviceStore';
import { waitingIn } from '../device/layout';
import { messageOf, reportError } from '../errors';
import { createObservable } from '../observable';
import { startRetryLoop, type RetryLoop } from './retryLoop';

const LONGEST_DELAY_MS = { online: 8_000, offline: 60_000 };

export interface Connection {
  online: boolean;
  /** Why the last sync failed, until one succeeds. */
  problem: string | null;
}

/** Moves records between the device store and the backend. No screen waits for it. */
export function startSyncEngine(
  {
    tabs,
    connectivity,
    crashReporter,
  }: Pick<AppServices, 'tabs' | 'connectivity' | 'crashReporter'>,
  store: DeviceStore,
  backend: Pick<AccountBackend, 'sync' | 'waitForChanges'>,
) {
  const userId = store.syncState().user.id;
  const connection = createObservable<Connection>({
    online: true,
    problem: null,
  });
  const hasWrites = () => waitingIn(store.syncState()) > 0;
  const longestDelay = () =>
    LONGEST_DELAY_MS[connection.get().online ? 'online' : 'offline'];
  let requests = new AbortController();
  let stopped = false;
  let isDue = true;

  function setProblem(problem: string | null) {
    if (problem !== connection.get().problem)
      connection.set({ ...connection.get(), problem });
  }

  async function exchangeAll(): Promise<void> {
    const { signal } = requests;
    isDue = false;
    try {
      for (let more = true; more && !stopped;) {
        const batch = await store.buildBatch();
        const reply = await backend.sync(batch.request, signal);
        await store.acceptReply(batch, reply);
        setProblem(null);
        more = reply.hasMore || hasWrites();
      }
    } catch (error) {
      isDue = true;
      if (!signal.aborted) {
        const noReply = error instanceof BackendError && error.status === null;
        const isNew = connection.get().problem !== messageOf(error);
        if (isNew && !noReply) reportError(crashReporter, error, 'sync');
        setProblem(messageOf(error));
      }
      throw error;
    }
  }

  /** One tab syncs at a time, and the previous lock holder may have made it unnecessary. */
  const syncUnderLock = (isNeeded: () => boolean) =>
    tabs.lock(`sync-${userId}`, async () => {
      if (isNeeded()) await exchangeAll();
    });

  const sending = startRetryLoop({
    step: () => syncUnderLock(() => isDue || hasWrites()).then(() => false),
    longestDelay,
  });

  /** A failure sets `isDue`, so the sending loop retries until the problem clears. */
  const syncWithRetry = (isNeeded: () => boolean) =>
    syncUnderLock(isNeeded).finally(sending.wake);

  // Browsers allow few connections to one host, so a single elected tab listens.
  let listening: RetryLoop | undefined;
  void tabs.lock(`listen-${userId}`, async () => {
    if (stopped) return;
    listening = startRetryLoop({
      async step() {
        const { cursor } = store.syncState();
        if (
          cursor === null ||
          (await backend.waitForChanges(cursor, requests.signal))
        ) {
          await syncWithRetry(() => store.syncState().cursor === cursor);
        }
        return true;
      },
      longestDelay,
    });
    await listening.ended;
  });

  /** Requests from before a sleep or a change of network may hang, so they are dropped. */
  function resume(): void {
    if (stopped) return;
    requests.abort();
    requests = new AbortController();
    isDue = true;
    sending.wake();
    listening?.wake();
  }

  let { queueEnd } = store.syncState();
  const subscriptions = [
    store.state.subscribe(() => {
      if (store.syncState().queueEnd !== queueEnd) sending.wake();
      queueEnd = store.syncState().queueEnd;
    }),
    connectivity.watch(online => {
      if (online === connection.get().online) return;
      connection.set({ ...connection.get(), online });
      if (online) resume();
    }),
  ];

  return {
    connection,
    resume,
    /** Resolves once everything is sent and read. A failure rejects, and is retried in the background. */
    syncNow: () => syncWithRetry(() => true),
    stop() {
      stopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      sending.stop();
      listening?.stop();
      requests.abort();
    },
  };
}

export type SyncEngine = ReturnType<typeof startSyncEngine>;
