import { createServer } from 'node:net';
import { range } from 'es-toolkit';
import { DEV_SETTINGS } from '../../dev/server/devServer';
import { listenOnLoopback } from '../../dev/server/mailCatcher';
import { withSession } from '../../server/db/database';
import {
  createRequestSender,
  generateEmail,
  signInOverApi,
} from '../support/apiClient';
import {
  runDuringOutage,
  waitForBlockedQueries,
} from '../support/databaseFaults';
import { getTsxArguments, spawnNode } from '../support/serverProcess';
import { createServerProcessPool } from '../support/serverProcessPool';
import { buildEntry, buildPurchase } from '../support/syncRecords';
import { waitUntil } from '../support/waitUntil';
import { buildFailure } from './support/describeContract';

let pool;
let server;
/** Accepts a TCP connection and closes it at once. */
const brokenMailServer = createServer(socket => socket.destroy());
let brokenSmtpUrl;

beforeAll(async () => {
  brokenSmtpUrl = `smtp://${await listenOnLoopback(brokenMailServer)}`;
  pool = await createServerProcessPool();
  server = await pool.startServer();
});

afterAll(async () => {
  brokenMailServer.close();
  await pool.close();
});

async function runScript(file, commandArguments, settings) {
  const { exitCode, getOutput } = spawnNode(
    [...getTsxArguments(file), ...commandArguments],
    { DATABASE_URL: pool.database.url, ...settings },
  );
  return { exitCode: await exitCode, output: getOutput().trim() };
}

const executeSql = statement =>
  withSession(pool.database.url, session => session.execute(statement));

describe('start-up', () => {
  const runMain = settings =>
    runScript('server/main.ts', [], {
      ...DEV_SETTINGS,
      SMTP_URL: brokenSmtpUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    });

  test('every missing setting is named', async () => {
    expect(
      await runMain({
        DATABASE_URL: '',
        SMTP_URL: '',
        MAIL_FROM: '',
        AUTH_SECRET: '',
      }),
    ).toEqual({
      exitCode: 1,
      output:
        'DATABASE_URL is not set. SMTP_URL is not set. MAIL_FROM is not set. AUTH_SECRET is not set.',
    });
  });

  test('an unreachable database gives one sentence', async () => {
    expect(await runDuringOutage(pool.database, runMain)).toEqual({
      exitCode: 1,
      output: expect.stringMatching(
        /^Can’t reach PostgreSQL \(.+\): set DATABASE_URL .+$/,
      ),
    });
  });

  test('a port in use names HOST and PORT', async () => {
    expect(await runMain({ PORT: new URL(server.url).port })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/set HOST and PORT to a free address\.$/),
    });
  });
});

test('a forged PUT /subscription gets 403', async () => {
  const account = await signInOverApi(server);
  expect(
    await account.sendRequest('PUT', '/subscription', buildPurchase()),
  ).toMatchObject(buildFailure(403, 'not_verified'));
  expect((await account.postSync()).user.premium).toBe(false);
});

test('an unreachable mail server gives 503 and uses no quota', async () => {
  const sendRequest = createRequestSender(
    await pool.startServer({ SMTP_URL: brokenSmtpUrl }),
  );
  const email = generateEmail();
  for (let attempt = 0; attempt < 6; attempt++)
    expect(
      await sendRequest('POST', '/auth/request-code', { email }),
    ).toMatchObject(
      buildFailure(
        503,
        'mail_unavailable',
        'We couldn’t send the e-mail, try again.',
      ),
    );
});

describe('X-Forwarded-For', () => {
  async function requestCodesFromSixAddresses(target) {
    const email = generateEmail();
    const responses = await Promise.all(
      range(6).map(() =>
        createRequestSender(target)('POST', '/auth/request-code', { email }),
      ),
    );
    return responses.map(response => response.status);
  }

  test('it identifies the client behind a trusted proxy', async () => {
    expect(await requestCodesFromSixAddresses(server)).toEqual(
      Array(6).fill(204),
    );
  });

  test('it is ignored without TRUSTED_PROXIES', async () => {
    const directServer = await pool.startServer({ TRUSTED_PROXIES: '' });
    expect(await requestCodesFromSixAddresses(directServer)).toContain(429);
  });
});

describe('a failing query', () => {
  beforeEach(() => executeSql('alter table log_entries rename to renamed'));
  afterEach(() => executeSql('alter table renamed rename to log_entries'));

  test('it gets a 500 that does not quote the query', async () => {
    const account = await signInOverApi(server);
    expect(
      await account.sendRequest('POST', '/sync', { writes: [buildEntry()] }),
    ).toMatchObject(
      buildFailure(
        500,
        'internal',
        'Something went wrong on our side, try again.',
      ),
    );
  });

  test('it aborts an export instead of truncating it', async () => {
    const account = await signInOverApi(server);
    await expect(
      account.sendRequest('GET', '/account/export?format=csv'),
    ).rejects.toThrow();
  });

  test('the log holds route patterns and errors, and no personal data', async () => {
    const account = await signInOverApi(server);
    const entry = buildEntry();
    await account.sendRequest('GET', '/foods/search?q=tiramisu');
    await account.sendRequest('POST', '/sync', { writes: [entry] });
    await account.sendRequest('GET', '/account/export').catch(() => {});
    await account.sendRequest('GET', '/foods/barcode/049000006346');
    await waitUntil(() =>
      expect(server.getOutput()).toContain('"route":"/foods/barcode/:code"'),
    );

    expect(server.getOutput()).toContain('"code":"42P01"');
    for (const personalData of [
      'tiramisu',
      '049000006346',
      entry.data.food.name,
      account.email,
      account.user.id,
      account.accessToken,
      await server.getSignInCode(account.email),
    ])
      expect(server.getOutput()).not.toContain(personalData);
  });
});

test('SIGTERM releases waiters, finishes a running write and exits with 0', async () => {
  const stoppingServer = await pool.startServer();
  const account = await signInOverApi(stoppingServer);
  const { cursor } = await account.postSync();

  await withSession(pool.database.url, async session => {
    // The lock holds both requests inside the server until the signal is sent.
    await session.execute('begin; lock table users');
    const wait = account.sendRequest('GET', `/sync/wait?cursor=${cursor}`);
    const write = account.postSync([buildEntry()], cursor);
    await waitForBlockedQueries(session, 2);
    const exitCode = stoppingServer.stop('SIGTERM');
    await waitUntil(() => expect(stoppingServer.fetch('/')).rejects.toThrow());
    await session.execute('commit');

    expect((await wait).status).toBe(204);
    expect((await write).cursor).not.toBe(cursor);
    expect(await exitCode).toBe(0);
  });
});

describe('the premium command', () => {
  const runPremium = (...commandArguments) =>
    runScript('server/subscription/command.ts', commandArguments);

  test('it grants premium through a day, and ends it', async () => {
    const { email, postSync } = await signInOverApi(server);
    expect(
      await runPremium('grant', email.toUpperCase(), '2099-01-31'),
    ).toEqual({
      exitCode: 0,
      output: `${email} is premium through 2099-01-31 (UTC).`,
    });
    expect((await postSync()).user).toMatchObject({
      premium: true,
      premiumExpiresAt: '2099-01-31T23:59:59.999Z',
    });

    expect((await runPremium('end', email)).exitCode).toBe(0);
    expect((await postSync()).user.premium).toBe(false);
  });

  test.each([
    ['grant nobody@example.com 2099-02-30', /^Usage: /],
    ['grant nobody@example.com 2020-01-01', /^2020-01-01 has passed\.$/],
    ['end nobody@example.com', /^No account has the address nobody@/],
  ])('"%s" fails with one sentence', async (commandLine, expected) => {
    expect(await runPremium(...commandLine.split(' '))).toEqual({
      exitCode: 1,
      output: expect.stringMatching(expected),
    });
  });
});
