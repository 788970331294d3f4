import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { sql } from 'drizzle-orm';
import { withSession } from '../../server/db/database';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** The server that `psql` would reach with no arguments. */
function localUrl(database: string): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const host =
    PGHOST ??
    SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  return `postgres:///${database}?${new URLSearchParams({ host, port: PGPORT, user: PGUSER })}`;
}

const withDatabase = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

const createDatabase = (serverUrl: string, name: string) =>
  withSession(serverUrl, session =>
    session.execute(
      sql`create database ${sql.identifier(name)} encoding 'UTF8' template template0`,
    ),
  );

/** The database at DATABASE_URL, or a local gramsmith_dev, created if it is missing. */
export async function devDatabaseUrl(): Promise<string> {
  const url = process.env.DATABASE_URL || localUrl('gramsmith_dev');
  await withSession(url, async () => {}).catch(async (error: Error) => {
    if (
      (error.cause as NodeJS.ErrnoException | undefined)?.code !==
      NO_SUCH_DATABASE
    )
      throw error;
    await createDatabase(
      withDatabase(url, 'postgres'),
      decodeURIComponent(new URL(url).pathname.slice(1)),
    );
  });
  return url;
}

/** An empty database of its own, for one test or benchmark. */
export async function createScratchDatabase() {
  const serverUrl = process.env.DATABASE_URL || localUrl('postgres');
  const name = `gramsmith_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(serverUrl, name);
  return {
    name,
    url: withDatabase(serverUrl, name),
    /** Another database on the same server, for statements about this one. */
    serverUrl,
    async drop() {
      await withSession(serverUrl, session =>
        session.execute(
          sql`drop database ${sql.identifier(name)} with (force)`,
        ),
      );
    },
  };
}

export type ScratchDatabase = Awaited<ReturnType<typeof createScratchDatabase>>;
