import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Mutex } from 'async-mutex';
import { sortBy, uniq } from 'es-toolkit';
import type { Subscription } from '@domain/api';
import { gtinOf } from '@domain/barcodes';
import { matcherFor } from '@domain/foodLibrary';
import {
  keyOf,
  type Food,
  type RecordKey,
  type RecordType,
  type Version,
} from '@domain/records';
import type {
  Account,
  AccountStore,
  Catalogue,
  CodeStore,
  NumberedChange,
  RecordStore,
  SignIn,
  SignInCode,
  SignInStore,
  Stores,
} from '../../server/stores';

interface AccountState extends Pick<
  Account,
  'id' | 'email' | 'createdAt' | 'counter'
> {
  rows: Map<string, NumberedChange>;
  subscriptions: Map<string, Subscription>;
  mutex: Mutex;
}
type Accounts = Map<string, AccountState>;

function listLiveRecords<T extends RecordType>(account: AccountState, type: T) {
  return [...account.rows.values()]
    .map(row => row.change)
    .filter(change => change.type === type && 'data' in change) as Version<T>[];
}

function createAccountStore(
  accounts: Accounts,
  events: EventEmitter,
): AccountStore {
  const epoch = randomUUID();
  const removedIds = new Set<string>();
  return {
    async get(id) {
      const account = accounts.get(id);
      if (!account) return null;
      const { email, createdAt, counter } = account;
      return {
        id,
        email,
        createdAt,
        counter,
        epoch,
        defaultUnit:
          listLiveRecords(account, 'settings')[0]?.data.defaultUnit ?? null,
        subscriptions: [...account.subscriptions.values()],
      };
    },
    idOf: async email =>
      [...accounts.values()].find(account => account.email === email)?.id ??
      null,
    async add(account) {
      if (accounts.has(account.id)) return;
      accounts.set(account.id, {
        ...account,
        counter: 0,
        rows: new Map(),
        subscriptions: new Map(),
        mutex: new Mutex(),
      });
    },
    async remove(id) {
      accounts.delete(id);
      removedIds.add(id);
      events.emit(id);
    },
    wasRemoved: async id => removedIds.has(id),
    async putSubscription(id, subscription) {
      const transactionId = subscription.originalTransactionId;
      const owner = [...accounts.values()].find(account =>
        account.subscriptions.has(transactionId),
      );
      if (owner && owner.id !== id) return false;
      accounts.get(id)?.subscriptions.set(transactionId, subscription);
      events.emit(id);
      return true;
    },
  };
}

function createRecordStore(accounts: Accounts): RecordStore {
  return {
    async withAccountLock(userId, callback) {
      const account = accounts.get(userId);
      if (!account) return null;
      const getChanges = (keys: RecordKey[]) =>
        keys.flatMap(key => account.rows.get(keyOf(key))?.change ?? []);
      return account.mutex.runExclusive(() =>
        callback({
          counter: account.counter,
          get: async keys => getChanges(keys),
          getTimestamps: async keys =>
            new Map(
              getChanges(keys).map(change => [keyOf(change), change.updatedAt]),
            ),
          list: async (afterSeq, limit) =>
            sortBy(
              [...account.rows.values()].filter(row => row.seq > afterSeq),
              ['seq'],
            ).slice(0, limit),
          async put(rows, counter) {
            for (const row of rows) account.rows.set(keyOf(row.change), row);
            account.counter = counter;
          },
        }),
      );
    },
    async *pages<T extends RecordType>(userId: string, type: T) {
      const account = accounts.get(userId);
      const records: Version[] = account
        ? listLiveRecords<RecordType>(account, type)
        : [];
      const getSortKey = (record: Version) =>
        record.type === 'logEntry'
          ? record.data.date + record.data.createdAt
          : '';
      if (records.length > 0)
        yield sortBy(records, [getSortKey, 'id']) as Version<T>[];
    },
  };
}

function createCodeStore(): CodeStore {
  const codes = new Map<string, SignInCode>();
  const listCodesSince = (since: string) =>
    [...codes.values()].filter(code => code.createdAt > since);
  return {
    async add(code, since, isAllowed) {
      const related = listCodesSince(since).filter(
        other =>
          other.addressHash === code.addressHash ||
          other.clientHash === code.clientHash,
      );
      if (!isAllowed(related)) return false;
      codes.set(code.id, { ...code });
      return true;
    },
    async remove(id) {
      codes.delete(id);
    },
    async countTry(addressHash, since) {
      const unused = listCodesSince(since).filter(
        code => code.addressHash === addressHash && !code.used,
      );
      for (const code of unused) code.tries += 1;
      return unused.map(code => ({ ...code }));
    },
    async use(id) {
      const code = codes.get(id);
      if (!code || code.used) return false;
      code.used = true;
      return true;
    },
  };
}

function createSignInStore(): SignInStore {
  const signIns = new Map<string, SignIn>();
  return {
    get: async id => signIns.get(id) ?? null,
    async add(signIn) {
      signIns.set(signIn.id, signIn);
    },
    async rotate(next) {
      if (signIns.get(next.id)?.tokenHash === next.previousHash)
        signIns.set(next.id, next);
    },
    async remove(id) {
      signIns.delete(id);
    },
  };
}

/** Matches without ranking: only the PostgreSQL store ranks. */
const createCatalogue = (foods: Food[]): Catalogue => ({
  search: async query => foods.filter(matcherFor(query)),
  findByBarcode: async gtins =>
    foods.find(food => food.barcode && gtins.includes(gtinOf(food.barcode))) ??
    null,
  sources: async () =>
    uniq(foods.flatMap(food => food.externalId?.split(':')[0] ?? [])),
});

export function createMemoryStores(catalogueFoods: Food[]): Stores {
  const accounts: Accounts = new Map();
  const events = new EventEmitter().setMaxListeners(0);
  return {
    accounts: createAccountStore(accounts, events),
    records: createRecordStore(accounts),
    codes: createCodeStore(),
    signIns: createSignInStore(),
    catalogue: createCatalogue(catalogueFoods),
    feed: {
      subscribe(userId, listener) {
        events.on(userId, listener);
        return () => events.off(userId, listener);
      },
      async publish(userId) {
        events.emit(userId);
      },
    },
    async ping() {},
  };
}
