import type { Subscription } from '@domain/api';
import type {
  Change,
  DefaultUnit,
  Food,
  Instant,
  RecordKey,
  RecordType,
  Version,
} from '@domain/records';

// Stores only get, put and list. Every rule sits above them, written once.

export interface Account {
  id: string;
  email: string;
  createdAt: Instant;
  /** The number of the account's latest write. */
  counter: number;
  /** Changes when the database is restored from a backup. */
  epoch: string;
  defaultUnit: DefaultUnit | null;
  subscriptions: Subscription[];
}

export interface AccountStore {
  get(id: string): Promise<Account | null>;
  idOf(email: string): Promise<string | null>;
  /** Does nothing when the account exists. */
  add(account: Pick<Account, 'id' | 'email' | 'createdAt'>): Promise<void>;
  remove(id: string): Promise<void>;
  wasRemoved(id: string): Promise<boolean>;
  /** False when the transaction belongs to another account. */
  putSubscription(id: string, subscription: Subscription): Promise<boolean>;
}

export interface SignInCode {
  id: string;
  addressHash: string;
  clientHash: string;
  codeHash: string;
  createdAt: Instant;
  tries: number;
  used: boolean;
}

export interface CodeStore {
  /**
   * Adds the code if `admits` accepts those made since `since` for its address
   * or its client. Calls that share either take turns.
   */
  add(
    code: SignInCode,
    since: Instant,
    admits: (recent: SignInCode[]) => boolean,
  ): Promise<boolean>;
  remove(id: string): Promise<void>;
  /** Counts a try on the address's unused codes, and returns them. */
  countTry(addressHash: string, since: Instant): Promise<SignInCode[]>;
  /** True for the first caller only. */
  use(id: string): Promise<boolean>;
}

export interface SignIn {
  id: string;
  userId: string;
  tokenHash: string;
  previousHash: string | null;
  expiresAt: Instant;
}

export interface SignInStore {
  get(id: string): Promise<SignIn | null>;
  add(signIn: SignIn): Promise<void>;
  /** Does nothing unless the stored token is still `next.previousHash`. */
  rotate(next: SignIn & { previousHash: string }): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface NumberedChange {
  change: Change;
  seq: number;
  /** Whether it replaced an earlier version. */
  revised: boolean;
}

/** One account's records, while nobody else can write them. */
export interface LockedRecords {
  counter: number;
  /** The stored `updatedAt` values, by `keyOf`. */
  getTimestamps(keys: RecordKey[]): Promise<Map<string, Instant>>;
  get(keys: RecordKey[]): Promise<Change[]>;
  /** Stores at most one change per record, and sets the account's counter. */
  put(changes: NumberedChange[], counter: number): Promise<void>;
  list(afterSeq: number, limit: number): Promise<NumberedChange[]>;
}

export interface RecordStore {
  /** Runs `callback` under the account's lock, all or nothing. Null without an account. */
  withAccountLock<T>(
    userId: string,
    callback: (records: LockedRecords) => Promise<T>,
  ): Promise<T | null>;
  /** Every live record of a type, in pages. Entries come in the order eaten. */
  pages<T extends RecordType>(
    userId: string,
    type: T,
  ): AsyncIterable<Version<T>[]>;
}

export interface ChangeFeed {
  /** Calls `wake` whenever the account may have changed. Returns the undo. */
  subscribe(userId: string, wake: () => void): () => void;
  /** Notifies the account's subscribers in every API process. */
  publish(userId: string): Promise<void>;
}

export interface Catalogue {
  search(query: string): Promise<Food[]>;
  /** The food with the first of these 14-digit codes that is known. */
  findByBarcode(gtins: string[]): Promise<Food | null>;
  /** The sources that have foods here. */
  sources(): Promise<string[]>;
}

export interface Stores {
  accounts: AccountStore;
  codes: CodeStore;
  signIns: SignInStore;
  records: RecordStore;
  feed: ChangeFeed;
  catalogue: Catalogue;
  /** Rejects when the store does not answer. */
  ping(): Promise<void>;
}
