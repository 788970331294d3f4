import { EventEmitter } from 'node:events';
import { Mutex } from 'async-mutex';
import { sql, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';
import type { ChangeFeed } from '../../stores';
import { connectionOptions, type Database } from '../database';

const CHANNEL = 'account_changed';
const RECONNECT_MS = 500;

/** Wakes the account's waiters on every API process. */
export const announce = (userId: string | SQLWrapper) =>
  sql`pg_notify(${CHANNEL}, ${userId}::text)`;

/**
 * NOTIFY holds a server-wide lock until its transaction is on disk, so inside
 * the write transactions it would serialize all commits. This sends it after
 * them, and concurrent calls share one statement.
 */
export function createPublisher(db: Database): ChangeFeed['publish'] {
  const mutex = new Mutex();
  const pendingUserIds = new Set<string>();
  let nextFlush: Promise<void> | null = null;

  async function flushPending(): Promise<void> {
    const userIds = sql.param([...pendingUserIds]);
    pendingUserIds.clear();
    nextFlush = null;
    await db.execute(
      sql`select ${announce(sql`id`)} from unnest(${userIds}::text[]) as id`,
    );
  }

  return userId => {
    pendingUserIds.add(userId);
    return (nextFlush ??= mutex.runExclusive(flushPending));
  };
}

/** One listening connection serves every waiter of this process. */
export async function listenForChanges(url: string) {
  const waiters = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect() {
    const connection = new pg.Client(connectionOptions(url));
    client = connection;
    connection
      .on('notification', ({ payload = '' }) => waiters.emit(payload))
      .on('error', () => connection.end())
      .once('end', () => (retry = setTimeout(connect, RECONNECT_MS)));
    try {
      await connection.connect();
      await connection.query(`listen ${CHANNEL}`);
      // Whatever was announced while nobody listened is lost, so all look again.
      for (const userId of waiters.eventNames()) waiters.emit(userId);
    } catch {
      await connection.end();
    }
  }
  await connect();

  const subscribe: ChangeFeed['subscribe'] = (userId, wake) => {
    waiters.on(userId, wake);
    return () => waiters.off(userId, wake);
  };
  async function close() {
    clearTimeout(retry);
    await client.removeAllListeners('end').end();
  }
  return { subscribe, close };
}
