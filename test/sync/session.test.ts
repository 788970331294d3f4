import { range } from 'es-toolkit';
import { generateEmail, signInOverApi } from '../support/apiClient';
import { createMemoryServer } from '../support/memoryServer';
import {
  buildEntries,
  buildEntry,
  DAY_MS,
  MINUTE_MS,
  summarizeEdits,
} from '../support/syncRecords';
import { restartApp, startPhone } from './support/devices';
import { dropReply, dropRequest } from './support/testNetwork';

let server;
let account;
let phone;
let serverClockOffsetMs;

beforeEach(async () => {
  serverClockOffsetMs = 0;
  server = createMemoryServer({ now: () => Date.now() + serverClockOffsetMs });
  account = await signInOverApi(server);
  phone = await startPhone(server, account);
});

async function getServerRecords(email) {
  const client = await signInOverApi(server, email);
  return (await client.sendRequest('GET', '/account/export')).body.records;
}

describe('expired access token', () => {
  beforeEach(() => {
    serverClockOffsetMs = 16 * MINUTE_MS;
  });

  test('ten concurrent 401s cause one refresh', async () => {
    await Promise.all(range(10).map(phone.account.backend.foodSources));
    expect(phone.network.countRequests('/foods/sources')).toBe(20);
    expect(phone.network.countRequests('/auth/refresh')).toBe(1);
  });

  test('a 401 after the refresh returns the user to Sign in', async () => {
    phone.network.interceptors.set('/foods/sources', () =>
      server.fetch('/foods/sources'),
    );
    await expect(phone.account.backend.foodSources()).rejects.toThrow();
    await phone.waitForSessionState({ status: 'signedOut', left: 'expired' });
    expect(phone.network.countRequests('/auth/refresh')).toBe(1);
  });

  test('a newer token that expired while the app was suspended is refreshed too', async () => {
    const { backend } = phone.account;
    phone.network.interceptOnce('/foods/sources', async forward => {
      const unauthorized = await forward();
      await backend.foodSources();
      serverClockOffsetMs += 16 * MINUTE_MS;
      return unauthorized;
    });
    expect(await backend.foodSources()).toEqual([]);
  });

  test.each([
    ['is dropped', dropRequest],
    ['loses its reply', dropReply],
    ['gets a 503', async () => new Response('', { status: 503 })],
  ])('a refresh that %s signs nobody out', async (_name, interceptor) => {
    phone.network.interceptOnce('/auth/refresh', interceptor);
    await phone.writeEdits([buildEntry()]);
    await phone.waitForUpload();
    expect(phone.network.countRequests('/auth/refresh')).toBe(2);
  });
});

describe('expired sign-in with three queued writes', () => {
  const entries = buildEntries(3);

  beforeEach(async () => {
    serverClockOffsetMs = 181 * DAY_MS;
    await phone.writeEdits(entries);
    await phone.waitForSessionState({
      status: 'signedOut',
      left: 'expired',
      email: account.email,
    });
  });

  test('they upload when the same person signs in after a restart', async () => {
    phone = await restartApp(phone);
    await phone.signIn(account.email);
    await phone.waitForUpload();
    expect(summarizeEdits(await getServerRecords(account.email))).toEqual(
      summarizeEdits(entries),
    );
  });

  test('another account neither shows nor uploads them', async () => {
    const otherEmail = generateEmail();
    await phone.signIn(otherEmail);
    await phone.account.sync.syncNow();
    expect(await phone.loadEntries()).toEqual([]);
    expect(await getServerRecords(otherEmail)).toEqual([]);
  });

  test('they survive another account signing in and out', async () => {
    await phone.signIn(generateEmail());
    await phone.session.signOut(phone.account);
    await phone.signIn(account.email);
    await phone.waitForUpload();
    expect(await getServerRecords(account.email)).toHaveLength(3);
  });
});

test('the account opens offline after a restart', async () => {
  await phone.writeEdits([buildEntry()]);
  phone.network.isOnline.set(false);
  phone = await restartApp(phone);
  expect(await phone.loadEntries()).toHaveLength(1);
});

test('signing out erases the account from the device and revokes its token', async () => {
  const removeSignIn = jest.spyOn(server.stores.signIns, 'remove');
  await phone.session.signOut(phone.account);
  expect(phone.session.state.get()).toEqual({ status: 'signedOut' });
  expect(await phone.getStorage(account.user.id).getAllKeys()).toEqual([]);
  expect(removeSignIn).toHaveBeenCalledTimes(1);
});

test('deleting the account erases it from every device', async () => {
  const tablet = await startPhone(server, account);
  await phone.session.deleteAccount(phone.account);
  for (const device of [phone, tablet]) {
    await device.waitForSessionState({ status: 'signedOut', left: 'deleted' });
    expect(await device.getStorage(account.user.id).getAllKeys()).toEqual([]);
  }
});

test('a CSV export keeps its byte order mark', async () => {
  expect(await phone.account.backend.exportAccount('csv')).toMatch(
    /^\ufeffDate,Meal,/,
  );
});
