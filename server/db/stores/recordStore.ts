import { and, eq, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type pg from 'pg';
import {
  deletionOf,
  keyOf,
  type Change,
  type RecordKey,
  type RecordType,
  type Version,
} from '@domain/records';
import { RECORD_TYPES } from '@domain/schemas/changes';
import type { Ledger, NumberedChange, RecordStore } from '../../stores';
import { drizzleOn, type Database } from '../database';
import { users } from '../schema/accounts';
import { logEntries, versions } from '../schema/records';
import { announce } from './changeFeed';
import { RECORD_TABLES, recordTables } from './recordTables';
import {
  amongIds,
  ofUser,
  upsertRows,
  type RecordTable,
} from './rowStatements';

const EXPORT_PAGE = 1_000;

/** Statements are prepared on a connection, because a transaction stays on one. */
function prepareConnection(client: pg.PoolClient) {
  const db = drizzleOn(client);
  const theUser = eq(users.id, sql.placeholder('userId'));
  const stamped = db
    .$with('stamped')
    .as(
      upsertRows(db, versions, [versions.userId, versions.id, versions.type]),
    );
  return {
    db,
    tables: recordTables(db),
    lock: db
      .select({ counter: users.counter })
      .from(users)
      .where(theUser)
      .for('no key update')
      .prepare('lock_account'),
    versionsById: db
      .select()
      .from(versions)
      .where(and(ofUser(versions), amongIds(versions.id)))
      .prepare('versions_by_id'),
    versionsAfter: db
      .select()
      .from(versions)
      .where(
        and(
          ofUser(versions),
          sql`${versions.seq} > ${sql.placeholder('afterSeq')}`,
        ),
      )
      .orderBy(versions.seq)
      .limit(sql.placeholder('limit'))
      .prepare('versions_after'),
    advance: db
      .with(stamped)
      .update(users)
      .set({ counter: sql`${sql.placeholder('counter')}` })
      .where(theUser)
      .returning({ announced: announce(users.id) })
      .prepare('advance_account'),
  };
}

type Connection = ReturnType<typeof prepareConnection>;

function ledgerOn(
  connection: Connection,
  userId: string,
  counter: number,
): Ledger {
  async function versionsOf(keys: RecordKey[]) {
    if (keys.length === 0) return [];
    const wanted = new Set(keys.map(keyOf));
    const rows = await connection.versionsById.execute({
      userId,
      ids: keys.map(({ id }) => id),
    });
    return rows.filter(row => wanted.has(keyOf(row)));
  }

  async function withData(
    rows: (typeof versions.$inferSelect)[],
  ): Promise<NumberedChange[]> {
    const live = new Map<string, Change>();
    for (const type of RECORD_TYPES) {
      const wanted = rows.filter(row => row.type === type && !row.deleted);
      for (const version of await connection.tables.read(
        userId,
        type,
        wanted,
      )) {
        live.set(keyOf(version), version);
      }
    }
    return rows.map(({ type, id, updatedAt, seq, revised }) => ({
      change:
        live.get(keyOf({ type, id })) ?? deletionOf({ type, id }, updatedAt),
      seq,
      revised,
    }));
  }

  return {
    counter,
    stamps: async keys =>
      new Map((await versionsOf(keys)).map(row => [keyOf(row), row.updatedAt])),
    get: async keys =>
      (await withData(await versionsOf(keys))).map(row => row.change),
    list: async (afterSeq, limit) =>
      withData(
        await connection.versionsAfter.execute({ userId, afterSeq, limit }),
      ),
    async put(changes, nextCounter) {
      await connection.tables.write(
        userId,
        changes.map(row => row.change),
      );
      const rows = changes.map(({ change, seq, revised }) => {
        const { type, id, updatedAt } = change;
        return {
          userId,
          type,
          id,
          updatedAt,
          seq,
          revised,
          deleted: 'deleted' in change,
        };
      });
      await connection.advance.execute({
        userId,
        counter: nextCounter,
        rows: JSON.stringify(rows),
      });
    },
  };
}

async function pageAfter<T extends RecordType>(
  connection: Connection,
  userId: string,
  type: T,
  last?: Version,
) {
  const table: RecordTable = RECORD_TABLES[type];
  const order =
    type === 'logEntry'
      ? [logEntries.date, logEntries.createdAt, table.id]
      : [table.id];
  const place =
    last?.type === 'logEntry'
      ? [last.data.date, last.data.createdAt, last.id]
      : [last?.id];
  const page = connection.db
    .select({
      id: table.id,
      rank: sql`row_number() over (order by ${sql.join(order, sql`, `)})`.as(
        'rank',
      ),
    })
    .from(table)
    .where(and(eq(table.userId, userId), last && sql`${order} > ${place}`))
    .orderBy(...order)
    .limit(EXPORT_PAGE)
    .as('page');
  const wanted = await connection.db
    .select({ id: versions.id, updatedAt: versions.updatedAt })
    .from(page)
    .innerJoin(
      versions,
      and(
        eq(versions.userId, userId),
        eq(versions.id, sql`${page.id}::text`),
        eq(versions.type, type),
      ),
    )
    .orderBy(page.rank);
  return connection.tables.read(userId, type, wanted);
}

export function recordStore({ $client: pool }: Database): RecordStore {
  const connectionFor = memoize(prepareConnection);
  pool.on('remove', client => connectionFor.cache.delete(client));

  async function inTransaction<T>(
    work: (connection: Connection) => Promise<T>,
    isolationLevel?: 'repeatable read',
  ) {
    const client = await pool.connect();
    try {
      const connection = connectionFor(client);
      return await connection.db.transaction(
        () => work(connection),
        isolationLevel && { isolationLevel },
      );
    } finally {
      client.release();
    }
  }

  return {
    withLedger: (userId, work) =>
      inTransaction(async connection => {
        const [account] = await connection.lock.execute({ userId });
        return account
          ? work(ledgerOn(connection, userId, account.counter))
          : null;
      }),

    async *pages(userId, type) {
      let last: Version | undefined;
      for (;;) {
        const after = last;
        const page = await inTransaction(
          connection => pageAfter(connection, userId, type, after),
          'repeatable read',
        );
        if (page.length > 0) yield page;
        if (page.length < EXPORT_PAGE) return;
        last = page.at(-1) as Version;
      }
    },
  };
}
