import { createHash } from 'node:crypto';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Account, AccountStore } from '../../stores';
import { drizzleOn, type Database } from '../database';
import {
  deletedAccounts,
  subscriptions,
  syncEpoch,
  users,
} from '../schema/accounts';
import { settings } from '../schema/records';
import { runTransaction } from '../transaction';
import { announce } from './changeFeed';

const hashOf = (id: string) => createHash('sha256').update(id).digest('hex');

/**
 * A dump carries `value` along. Restored into the same cluster, the row has a
 * new xmin; restored into another, the system identifier differs.
 */
const selectEpoch = sql<string | null>`(
  select left(md5(concat_ws(':', value, xmin, system_identifier)), 16)
  from ${syncEpoch}, pg_control_system())`;

export function accountStore(db: Database): AccountStore {
  const { userId, ...subscriptionColumns } = getTableColumns(subscriptions);
  const byId = db
    .select({
      user: users,
      epoch: selectEpoch,
      defaultUnit: settings.defaultUnit,
      subscription: subscriptionColumns,
    })
    .from(users)
    .leftJoin(settings, eq(settings.userId, users.id))
    .leftJoin(subscriptions, eq(userId, users.id))
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('account');

  async function get(id: string): Promise<Account | null> {
    const rows = await byId.execute({ id });
    if (!rows[0]) return null;
    const { user, epoch, defaultUnit } = rows[0];
    if (epoch === null) {
      await db.insert(syncEpoch).values({}).onConflictDoNothing();
      return get(id);
    }
    return {
      ...user,
      epoch,
      defaultUnit,
      subscriptions: rows.flatMap(row => row.subscription ?? []),
    };
  }

  return {
    get,
    async idOf(email) {
      const [user] = await db
        .select({ id: users.id })
        .from(users)
        .where(eq(users.email, email));
      return user?.id ?? null;
    },
    async add(account) {
      await db.insert(users).values(account).onConflictDoNothing();
    },
    remove: id =>
      runTransaction(db.$client, async client => {
        const tx = drizzleOn(client);
        await tx.delete(users).where(eq(users.id, id));
        await tx
          .insert(deletedAccounts)
          .values({ idHash: hashOf(id) })
          .onConflictDoNothing();
        await tx.execute(sql`select ${announce(id)}`);
      }),
    wasRemoved: async id =>
      (await db.$count(
        deletedAccounts,
        eq(deletedAccounts.idHash, hashOf(id)),
      )) > 0,
    async putSubscription(
      id,
      { originalTransactionId, productId, status, expiresAt },
    ) {
      const terms = { productId, status, expiresAt };
      const stored = await db
        .insert(subscriptions)
        .values({ originalTransactionId, userId: id, ...terms })
        .onConflictDoUpdate({
          target: subscriptions.originalTransactionId,
          set: terms,
          setWhere: eq(userId, id),
        })
        .returning({ announced: announce(userId) });
      return stored.length > 0;
    },
  };
}
