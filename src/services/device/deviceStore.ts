import type { SyncReply, User } from '@domain/api';
import type { Day } from '@domain/days';
import type { Edit, RecordKey } from '@domain/records';
import type { AppServices } from '../appServices';
import { PlainError, reportError } from '../errors';
import { createObservable } from '../observable';
import { acceptReply, buildBatch, type Batch } from './exchange';
import { FORMAT, prepareStorage } from './format';
import {
  keyFor,
  shelfKey,
  splitKey,
  START_KEYS,
  WHOLE,
  type DeviceState,
  type Shelved,
  type SyncState,
} from './layout';
import { settleRejected, writeEdits } from './localWrites';
import { Transaction } from './transaction';

type StoreServices = Pick<
  AppServices,
  'openStorage' | 'tabs' | 'now' | 'crashReporter'
>;

/** Kept on this device alone, and never synced. */
type LocalSection = 'openedFood' | 'draft' | 'purchase';

const ALWAYS_IN_MEMORY = new Set(START_KEYS);

export const getStorageName = (userId: string) => `gramsmith-${userId}`;

const firstSyncState = (user: User): SyncState => ({
  user,
  cursor: null,
  progress: 0,
  hasCaughtUp: false,
  clockOffset: 0,
  queueStart: 0,
  queueEnd: 0,
});

/** One account's data on this device. Screens read and write here, never the network. */
export async function openDeviceStore(
  { openStorage, tabs, now, crashReporter }: StoreServices,
  user: User,
) {
  const name = getStorageName(user.id);
  const storage = openStorage(name);
  const state = createObservable<DeviceState>({});

  function isInMemory(key: string): boolean {
    const [section, part] = splitKey(key);
    return (
      ALWAYS_IN_MEMORY.has(key) || state.get()[section]?.[part] !== undefined
    );
  }

  function show(tx: Transaction, keys: string[]): void {
    if (keys.length === 0) return;
    const next: Record<string, object | undefined> = { ...state.get() };
    for (const key of keys) {
      const [section, part] = splitKey(key);
      next[section] = { ...next[section], [part]: tx.values.get(key) ?? {} };
    }
    state.set(next);
  }

  const transact = <T>(
    work: (tx: Transaction) => Promise<T> | T,
    keys: string[] = [],
  ) =>
    tabs.lock(name, async () => {
      const tx = new Transaction(storage);
      await tx.load([keyFor('format'), keyFor('sync'), ...keys]);
      if (tx.get('format') !== FORMAT) {
        throw new PlainError(
          'Gramsmith was updated or signed out in another tab. Reload this one.',
        );
      }
      const result = await work(tx);
      await tx.commit();
      const changed = [...tx.changed];
      show(tx, changed.filter(isInMemory));
      if (changed.length > 0) channel.post(changed);
      return result;
    });

  const read = (keys: string[]) => transact(tx => show(tx, keys), keys);

  await tabs.lock(name, () =>
    prepareStorage(storage, {
      [keyFor('sync')]: JSON.stringify(firstSyncState(user)),
    }),
  );
  const channel = tabs.channel(name, changed => {
    read(changed.filter(isInMemory)).catch((error: unknown) =>
      reportError(crashReporter, error, 'tab update'),
    );
  });
  await read(START_KEYS).catch((error: unknown) => {
    channel.close();
    throw error;
  });

  return {
    state,
    syncState: () => state.get().sync?.[WHOLE] ?? firstSyncState(user),

    /** Brings these days into `state`, where they are kept up to date. */
    async loadDays(days: Day[]): Promise<void> {
      const missing = days
        .map(day => keyFor('day', day))
        .filter(key => !isInMemory(key));
      if (missing.length > 0) await read(missing);
    },

    /** Resolves, with the edits that undo these, once they and their queue entries are stored. */
    write: (edits: Edit[]) => transact(tx => writeEdits(tx, edits, now())),

    keep: <S extends LocalSection>(
      section: S,
      id: string,
      item: Shelved<S> | null,
    ) => transact(tx => tx.shelve(section, id, item), [shelfKey(section, id)]),

    keepUser: (fresh: User) => transact(tx => tx.updateSync({ user: fresh })),

    settleRejected: (record: RecordKey, choice: 'retry' | 'discard') =>
      transact(tx => settleRejected(tx, record, choice)),

    buildBatch: () => transact(tx => buildBatch(tx, now())),

    acceptReply: (batch: Batch, reply: SyncReply) =>
      transact(tx => acceptReply(tx, batch, reply, now())),

    close: () => channel.close(),

    erase: () => tabs.lock(name, () => storage.clear()),
  };
}

export type DeviceStore = Awaited<ReturnType<typeof openDeviceStore>>;
