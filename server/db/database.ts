import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../command';

const MIGRATIONS = 'server/db/migrations';
const CONNECT_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;
/** For a database host that stops responding, where no statement timeout can arrive. */
const QUERY_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
/** One connection with no statement timeout, for migrations and imports. */
export type Session = NodePgDatabase & { $client: pg.Client };

export const connectionOptions = (url: string) => ({
  connectionString: url,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  application_name: 'gramsmith',
});

export const drizzleOn = <Client extends pg.Pool | pg.PoolClient | pg.Client>(
  client: Client,
) => drizzle<Record<string, never>, Client>({ client, casing: 'snake_case' });

// A lost connection fails the query that needs it. Unheard, it would end the process.
const ignore = () => {};

async function connectClient(url: string): Promise<pg.Client> {
  try {
    const client = new pg.Client(connectionOptions(url)).on('error', ignore);
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SetupError(
      `Can’t reach PostgreSQL (${message || code}): set DATABASE_URL to a running server, like postgres://user:password@localhost:5432/gramsmith.`,
      { cause },
    );
  }
}

export async function withSession<T>(
  url: string,
  callback: (session: Session) => Promise<T>,
): Promise<T> {
  const client = await connectClient(url);
  try {
    return await callback(drizzleOn(client));
  } finally {
    await client.end();
  }
}

/** Processes that start together take turns; the lock ends with the session. */
export const migrateDatabase = (
  url: string,
  prepare?: (session: Session) => Promise<void>,
) =>
  withSession(url, async session => {
    await session.execute(
      "select pg_advisory_lock(hashtext('gramsmith.start'))",
    );
    await migrate(session, { migrationsFolder: MIGRATIONS });
    await prepare?.(session);
  });

export async function openDatabase(
  url: string,
  prepare?: (session: Session) => Promise<void>,
) {
  await migrateDatabase(url, prepare);
  const pool = new pg.Pool({
    ...connectionOptions(url),
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  })
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));
  const db: Database = drizzleOn(pool);
  return { db, close: () => pool.end() };
}
