import { sql } from 'drizzle-orm';
import type { ScratchDatabase } from '../../dev/server/localDatabase';
import { withSession, type Session } from '../../server/db/database';
import { waitUntil } from './waitUntil';

/** Terminates every client connection to `database`, and to no other database. */
export const terminateConnections = (database: ScratchDatabase) =>
  withSession(database.serverUrl, session =>
    session.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${database.name} and backend_type = 'client backend'`),
  );

const setConnectionsAllowed = (database: ScratchDatabase, isAllowed: boolean) =>
  withSession(database.serverUrl, session =>
    session.execute(
      sql`alter database ${sql.identifier(database.name)} allow_connections ${sql.raw(String(isAllowed))}`,
    ),
  );

/** Runs `callback` while `database` is unreachable. */
export async function runDuringOutage<T>(
  database: ScratchDatabase,
  callback: () => Promise<T>,
): Promise<T> {
  await setConnectionsAllowed(database, false);
  try {
    await terminateConnections(database);
    return await callback();
  } finally {
    await setConnectionsAllowed(database, true);
  }
}

/** Resolves once at least `minCount` queries wait for a lock that `session` holds. */
export const waitForBlockedQueries = (session: Session, minCount: number) =>
  waitUntil(async () => {
    const blockedCount = await session.$count(
      sql`pg_locks`,
      sql`not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
    );
    expect(blockedCount).toBeGreaterThanOrEqual(minCount);
  });
