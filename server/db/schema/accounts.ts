import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { PRODUCT_IDS, SUBSCRIPTION_STATUSES } from '@domain/api';
import { instant } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
  counter: bigint({ mode: 'number' }).notNull().default(0),
});

export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Tells a deleted account from one that a restored backup lacks. */
export const deletedAccounts = pgTable('deleted_accounts', {
  idHash: text().primaryKey(),
});

export const productId = pgEnum('product_id', PRODUCT_IDS);
export const subscriptionStatus = pgEnum(
  'subscription_status',
  SUBSCRIPTION_STATUSES,
);

export const subscriptions = pgTable(
  'subscriptions',
  {
    originalTransactionId: text().primaryKey(),
    userId: owner(),
    productId: productId().notNull(),
    status: subscriptionStatus().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index('subscriptions_by_user').on(table.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    addressHash: text().notNull(),
    clientHash: text().notNull(),
    codeHash: text().notNull(),
    createdAt: instant().notNull(),
    tries: integer().notNull(),
    used: boolean().notNull(),
  },
  table => [
    index('sign_in_codes_by_address').on(table.addressHash),
    index('sign_in_codes_by_client').on(table.clientHash),
  ],
);

export const signIns = pgTable(
  'sign_ins',
  {
    id: text().primaryKey(),
    userId: owner(),
    tokenHash: text().notNull(),
    previousHash: text(),
    expiresAt: instant().notNull(),
  },
  table => [index('sign_ins_by_user').on(table.userId)],
);

/**
 * One row, in a table that its migration makes unlogged. PostgreSQL empties it
 * after crash recovery or a failover. Either may have lost writes, and the new
 * row changes the sync epoch.
 */
export const syncEpoch = pgTable('sync_epoch', {
  single: boolean().primaryKey().default(true),
  value: uuid().notNull().defaultRandom(),
});
