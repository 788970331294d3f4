import type {
  ExportFormat,
  Purchase,
  SyncReply,
  SyncRequest,
  Tokens,
  User,
} from '@domain/api';
import type { Food } from '@domain/records';
import { PlainError } from '../errors';

export class BackendError extends PlainError {
  override name = 'BackendError';

  constructor(
    /** Null when no reply came. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface UserTokens extends Tokens {
  userId: string;
}

export interface TokenStore {
  /** A browser leaves its refresh token in a cookie that scripts can't read. */
  usesCookie: boolean;
  read(): Promise<UserTokens | null>;
  write(tokens: UserTokens | null): Promise<void>;
}

export interface AccountBackend {
  sync(request: SyncRequest, signal: AbortSignal): Promise<SyncReply>;
  /** True as soon as there is something after the cursor; false after a while. */
  waitForChanges(cursor: string | null, signal: AbortSignal): Promise<boolean>;
  searchFoods(query: string, signal: AbortSignal): Promise<Food[]>;
  /** Null for a miss. An outage rejects. */
  findByBarcode(digits: string): Promise<Food | null>;
  foodSources(): Promise<string[]>;
  putSubscription(purchase: Purchase): Promise<User>;
  exportAccount(format: ExportFormat): Promise<string>;
  deleteAccount(): Promise<void>;
}

export type SignInEnd = 'expired' | 'deleted';

export interface Backend {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<User>;
  /** Forgets the tokens at once, then tells the server. */
  signOut(): Promise<void>;
  /** Calls for this user and never another. */
  forAccount(userId: string, onEnded: (end: SignInEnd) => void): AccountBackend;
}
