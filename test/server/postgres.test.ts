import { sql } from 'drizzle-orm';
import { delay, range } from 'es-toolkit';
import { withSession } from '../../server/db/database';
import { signInCodes, signIns } from '../../server/db/schema/accounts';
import { sweepExpired } from '../../server/db/sweep';
import { runTransaction } from '../../server/db/transaction';
import { signInOverApi } from '../support/apiClient';
import {
  runDuringOutage,
  terminateConnections,
} from '../support/databaseFaults';
import { startPostgresServer } from '../support/postgresServer';
import {
  buildEntries,
  buildEntry,
  buildRecordOfEachType,
  buildRevision,
  DAY_MS,
  MINUTE_MS,
  sortByKey,
} from '../support/syncRecords';
import { waitUntil } from '../support/waitUntil';
import { buildFailure } from './support/describeContract';

let server;
let account;

beforeEach(async () => {
  server = await startPostgresServer();
  account = await signInOverApi(server);
});
afterEach(() => server.close());

describe('20 concurrent writers on one account', () => {
  test('a reader that follows the cursor gets each write once', async () => {
    const entriesByWriter = range(20).map(() => buildEntries(15));
    let isWriting = true;
    const writers = Promise.all(
      entriesByWriter.map(async entries => {
        let cursor = null;
        for (const entry of entries)
          ({ cursor } = await account.postSync([entry], cursor));
      }),
    ).finally(() => (isWriting = false));

    const received = [];
    let readerCursor = null;
    async function readChanges() {
      const { changes, cursor } = await account.pullChanges(readerCursor);
      received.push(...changes);
      readerCursor = cursor;
    }
    while (isWriting) await readChanges();
    await writers;
    await readChanges();

    expect(sortByKey(received)).toEqual(sortByKey(entriesByWriter.flat()));
  });

  test('the newest version of one record wins', async () => {
    const versions = [buildEntry()];
    for (const amount of range(1, 20))
      versions.unshift(buildRevision(versions[0], { amount }));
    await Promise.all(versions.map(version => account.postSync([version])));
    expect((await account.pullChanges()).changes).toEqual([versions[0]]);
  });
});

test('deleting an account empties every table that has a user_id', async () => {
  const { rows: tables } = await server.db.execute(`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name in ('user_id', 'email')`);
  const countRows = () =>
    Promise.all(
      tables.map(({ name }) => server.db.$count(sql`${sql.identifier(name)}`)),
    );
  await account.pushChanges(buildRecordOfEachType(account.user.id));
  await account.setSubscriptionStatus('active');
  expect(await countRows()).not.toContain(0);

  await account.sendRequest('DELETE', '/account');
  expect(new Set(await countRows())).toEqual(new Set([0]));
});

test('codes and refresh tokens are stored only as hashes', async () => {
  const stored = JSON.stringify([
    await server.db.select().from(signInCodes),
    await server.db.select().from(signIns),
  ]);
  const [, ...tokenSecrets] = account.refreshToken.split('.');
  const code = await server.getSignInCode(account.email);
  for (const secret of [code, account.email, ...tokenSecrets])
    expect(stored).not.toContain(secret);
});

test.each([
  ['59 minutes', 59 * MINUTE_MS, { codeCount: 1, signInCount: 1 }],
  ['61 minutes', 61 * MINUTE_MS, { codeCount: 0, signInCount: 1 }],
  ['181 days', 181 * DAY_MS, { codeCount: 0, signInCount: 0 }],
])('the sweep after %s keeps what is valid', async (_age, ageMs, expected) => {
  await sweepExpired(server.db, Date.now() + ageMs);
  expect({
    codeCount: await server.db.$count(signInCodes),
    signInCount: await server.db.$count(signIns),
  }).toEqual(expected);
});

test('waiters hold no database connection', async () => {
  const pool = server.db.$client;
  const { cursor } = await account.postSync();
  const getAccount = jest.spyOn(server.stores.accounts, 'get');
  const responses = range(30).map(() =>
    account.sendRequest('GET', `/sync/wait?cursor=${cursor}`),
  );
  await waitUntil(() => {
    // One read authenticates a waiter, and one compares its cursor.
    expect(getAccount).toHaveBeenCalledTimes(60);
    expect(pool.idleCount).toBe(pool.totalCount);
  });
  await account.postSync([buildEntry()]);
  for (const response of responses) expect((await response).status).toBe(200);
});

describe('database failure', () => {
  const DATABASE_UNAVAILABLE = buildFailure(
    503,
    'database_unavailable',
    'The database isn’t answering, try again.',
  );

  test('each route gets 503 during an outage, and works after it', async () => {
    const { email, refreshToken, sendRequest } = account;
    const sendRequests = () =>
      Promise.all([
        sendRequest('GET', '/health'),
        sendRequest('POST', '/sync', { writes: [] }),
        sendRequest('POST', '/auth/refresh', { refreshToken }),
        sendRequest('POST', '/auth/request-code', { email }),
      ]);
    for (const response of await runDuringOutage(server.database, sendRequests))
      expect(response).toMatchObject(DATABASE_UNAVAILABLE);

    const statuses = (await sendRequests()).map(response => response.status);
    expect(statuses).toEqual([200, 200, 200, 204]);
  });

  test('a blocked statement times out with 503', async () => {
    const response = await withSession(server.database.url, async session => {
      await session.execute('begin; select from users for update');
      return account.sendRequest('POST', '/sync', { writes: [buildEntry()] });
    });
    expect(response).toMatchObject(DATABASE_UNAVAILABLE);
    expect((await server.db.execute('show statement_timeout')).rows).toEqual([
      { statement_timeout: '10s' },
    ]);
  });

  test('a failed BEGIN does not leak its connection', async () => {
    const pool = server.db.$client;
    await expect(
      runTransaction(pool, async () => {}, 'begin invalid'),
    ).rejects.toThrow('syntax error');
    expect(pool.idleCount).toBe(pool.totalCount);
  });

  test('a failure after a put rolls it back', async () => {
    await expect(
      server.stores.records.withAccountLock(account.user.id, async records => {
        await records.put(
          [{ change: buildEntry(), seq: 1, revised: false }],
          1,
        );
        throw new Error('injected');
      }),
    ).rejects.toThrow('injected');
    expect((await account.pullChanges()).changes).toEqual([]);
  });

  test('a waiter learns of a write whose notification was lost with the connection', async () => {
    const { cursor } = await account.postSync();
    const getAccount = jest.spyOn(server.stores.accounts, 'get');
    const response = account.sendRequest('GET', `/sync/wait?cursor=${cursor}`);
    await waitUntil(() => expect(getAccount).toHaveBeenCalledTimes(2));
    await getAccount.mock.results[1].value;

    await server.db.execute('update users set counter = counter + 1');
    await terminateConnections(server.database);
    expect((await response).status).toBe(200);
  });

  test('the listener keeps reconnecting through an outage', async () => {
    const listener = jest.fn();
    await runDuringOutage(server.database, async () => {
      await delay(1_200);
      server.stores.feed.subscribe(account.user.id, listener);
    });
    await waitUntil(() => expect(listener).toHaveBeenCalledTimes(1));
    await account.postSync([buildEntry()]);
    await waitUntil(() => expect(listener).toHaveBeenCalledTimes(2));
  });
});
