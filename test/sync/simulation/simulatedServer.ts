import { setMaxListeners } from 'node:events';
import type { SyncReply, SyncRequest, User } from '@domain/api';
import { existingAccount } from '../../../server/auth/requireAccount';
import type { ServerServices } from '../../../server/services';
import type { NumberedChange } from '../../../server/stores';
import { readCursor } from '../../../server/sync/cursor';
import { exchangeChanges } from '../../../server/sync/exchange';
import { waitForChanges } from '../../../server/sync/waitForChanges';
import { createMemoryStores } from '../../support/memoryStores';
import { buildPurchase } from '../../support/syncRecords';

export const USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'simulation@example.com',
  createdAt: '2027-01-01T00:00:00.000Z',
  premium: false,
  premiumExpiresAt: null,
  plan: null,
  defaultUnit: 'g',
};

const copyAsJson = <T>(value: T): T => JSON.parse(JSON.stringify(value));

async function createServices() {
  const stores = createMemoryStores([]);
  await stores.accounts.add(USER);
  const closing = new AbortController().signal;
  setMaxListeners(0, closing);
  return { stores, closing, now: () => Date.now() } as ServerServices;
}

/** The production sync handlers without HTTP and tokens, whose thread pool would make runs differ. */
export async function createSimulatedServer() {
  let services = await createServices();

  return {
    async sync(request: SyncRequest): Promise<SyncReply> {
      const { cursor, writes } = copyAsJson(request);
      const account = await existingAccount(services.stores.accounts, USER.id);
      return copyAsJson(
        await exchangeChanges(services, account, {
          cursor: readCursor(cursor),
          writes,
        }),
      );
    },

    waitForChanges: (cursor: string | null, signal: AbortSignal) =>
      waitForChanges(services, USER.id, readCursor(cursor), signal),

    setSubscriptionStatus: (status: 'active' | 'expired') =>
      services.stores.accounts.putSubscription(
        USER.id,
        buildPurchase({ originalTransactionId: 'simulation', status }),
      ),

    listRows: async () =>
      (await services.stores.records.withAccountLock(USER.id, records =>
        records.list(0, Infinity),
      )) ?? [],

    /** Replaces the database with one that holds `rows` and has a new epoch. */
    async restoreBackup(rows: NumberedChange[]): Promise<void> {
      const restored = await createServices();
      await restored.stores.records.withAccountLock(USER.id, records =>
        records.put(rows, rows.at(-1)?.seq ?? 0),
      );
      services = restored;
    },
  };
}

export type SimulatedServer = Awaited<ReturnType<typeof createSimulatedServer>>;
