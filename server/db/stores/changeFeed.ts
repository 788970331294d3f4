import { EventEmitter } from 'node:events';
import { sql, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';
import type { ChangeFeed } from '../../stores';
import { connectionOptions } from '../database';

const CHANNEL = 'account_changed';
const RECONNECT_MS = 500;

/** Wakes the account's waiters on every API process. */
export const announce = (userId: string | SQLWrapper) =>
  sql`pg_notify(${CHANNEL}, ${userId}::text)`;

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
