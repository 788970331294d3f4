import { createScratchDatabase } from '../../dev/server/localDatabase';
import { openDatabase } from '../../server/db/database';
import { createPostgresStores } from '../../server/db/stores';
import { listenForChanges } from '../../server/db/stores/changeFeed';
import { createInProcessServer } from './memoryServer';

interface PostgresServerOptions {
  now?: () => number;
  /** Runs on the empty database, before the migrations. */
  loadDatabase?(url: string): Promise<unknown>;
}

/** The production routes and stores on a scratch database that has no catalogue foods. */
export async function startPostgresServer({
  now = () => Date.now(),
  loadDatabase,
}: PostgresServerOptions = {}) {
  const scratch = await createScratchDatabase();
  await loadDatabase?.(scratch.url).catch(async (error: unknown) => {
    await scratch.drop();
    throw error;
  });
  const database = await openDatabase(scratch.url);
  const feed = await listenForChanges(scratch.url);
  const server = createInProcessServer(
    createPostgresStores(database.db, feed),
    now,
  );
  const releaseWaiters = server.close;
  return Object.assign(server, {
    db: database.db,
    database: scratch,
    async close() {
      releaseWaiters();
      await Promise.all([feed.close(), database.close()]);
      await scratch.drop();
    },
  });
}
