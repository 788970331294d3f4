import { chunk, delay } from 'es-toolkit';
import { withSession } from '../../server/db/database';
import { readCursor } from '../../server/sync/cursor';
import { createApiClient, signInOverApi } from '../support/apiClient';
import {
  terminateConnections,
  waitForBlockedQueries,
} from '../support/databaseFaults';
import { createServerProcessPool } from '../support/serverProcessPool';
import {
  buildEntries,
  buildEntry,
  summarizeEdits,
} from '../support/syncRecords';
import { waitUntil } from '../support/waitUntil';
import { startPhone } from './support/devices';

let pool;
let readerServer;
let writerServer;
let account;

beforeAll(async () => {
  pool = await createServerProcessPool();
  // Started together on an empty database, so that they contend for the migrations.
  [readerServer, writerServer] = await Promise.all([
    pool.startServer(),
    pool.startServer(),
  ]);
});
beforeEach(async () => {
  account = await signInOverApi(readerServer);
});
afterAll(() => pool.close());

async function expectEachStoredOnce(entries, writer, reader) {
  await writer.waitForUpload();
  const { changes, cursor } = await account.pullChanges();
  expect(summarizeEdits(changes)).toEqual(summarizeEdits(entries));
  expect(readCursor(cursor).seq).toBe(entries.length);
  await waitUntil(async () =>
    expect(await reader.loadEntries()).toHaveLength(entries.length),
  );
}

test('a write through one API process wakes a waiter on another', async () => {
  const { cursor } = await account.postSync();
  const response = account.sendRequest('GET', `/sync/wait?cursor=${cursor}`);
  await delay(300);
  await createApiClient(writerServer, account).postSync([buildEntry()]);
  expect((await response).status).toBe(200);
});

test('killing the server inside a write transaction loses and doubles nothing', async () => {
  const killedServer = await pool.startServer();
  const writer = await startPhone(killedServer, account);
  const reader = await startPhone(killedServer, account);
  const entries = buildEntries(20);

  await withSession(pool.database.url, async session => {
    // Blocks the write after it has inserted the entries and before their versions.
    await session.execute('begin; lock table versions in share mode');
    await writer.writeEdits(entries);
    await waitForBlockedQueries(session, 1);
    await killedServer.stop('SIGKILL');
  });
  expect(writer.getQueueLength()).toBe(20);

  writer.network.server = writerServer;
  reader.network.server = readerServer;
  await expectEachStoredOnce(entries, writer, reader);
});

test('cutting the database connections during writes loses and doubles nothing', async () => {
  const writer = await startPhone(writerServer, account);
  const reader = await startPhone(readerServer, account);
  const entries = buildEntries(60);

  for (const batch of chunk(entries, 20)) {
    await withSession(pool.database.url, async session => {
      await session.execute('begin; lock table versions in share mode');
      await writer.writeEdits(batch);
      await waitForBlockedQueries(session, 1);
      await terminateConnections(pool.database);
    });
    await writer.waitForUpload();
  }
  await expectEachStoredOnce(entries, writer, reader);
});
