import type { Change, DefaultUnit, Instant } from './records';

export interface User {
  id: string;
  email: string;
  createdAt: Instant;
  premium: boolean;
  premiumExpiresAt: Instant | null;
  plan: ProductId | null;
  defaultUnit: DefaultUnit;
}

export interface Tokens {
  accessToken: string;
  /** Absent when it was asked for as a cookie. */
  refreshToken?: string;
}

export interface SignInReply extends Tokens {
  user: User;
}

export interface SyncRequest {
  cursor: string | null;
  writes: Change[];
}

export interface Rejection {
  type: string;
  id: string;
  reason: string;
}

export interface SyncReply {
  cursor: string;
  changes: Change[];
  hasMore: boolean;
  /** The share of the account that this cursor has passed, from 0 to 1. */
  progress: number;
  reset: boolean;
  rejected: Rejection[];
  user: User;
  serverTime: Instant;
}

export interface FailureReply {
  error: { code: string; message: string };
}

export const ACCOUNT_DELETED = 'account_deleted';
export const FOOD_NOT_FOUND = 'food_not_found';

/** The API's first path segments. Every other address is the web app's. */
export const API_PATHS =
  /^\/(?:auth|foods|sync|subscription|account|health)(?:[/?]|$)/;

export const PRODUCT_IDS = ['monthly', 'yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const SUBSCRIPTION_STATUSES = [
  'active',
  'expired',
  'grace',
  'revoked',
] as const;

export interface Subscription {
  productId: ProductId;
  originalTransactionId: string;
  status: (typeof SUBSCRIPTION_STATUSES)[number];
  expiresAt: Instant;
}

/** A subscription as a store reports it, with the proof that the server checks. */
export interface Purchase extends Subscription {
  receipt: string;
}

export const EXPORT_FORMATS = ['json', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_FILES: Record<
  ExportFormat,
  { name: string; type: string }
> = {
  json: { name: 'gramsmith-account.json', type: 'application/json' },
  csv: { name: 'gramsmith-log.csv', type: 'text/csv' },
};
