import { generateEmail, signInOverApi } from '../support/apiClient';
import { createMemoryServer } from '../support/memoryServer';
import {
  buildEntries,
  buildEntry,
  summarizeEdits,
} from '../support/syncRecords';
import { waitUntil } from '../support/waitUntil';
import { createBrowser } from './support/devices';

let account;
let browser;
let firstTab;
let secondTab;

beforeEach(async () => {
  const server = createMemoryServer();
  account = await signInOverApi(server);
  browser = createBrowser(server);
  firstTab = await browser.openTab();
  await firstTab.signIn(account.email);
  secondTab = await browser.openTab();
  await secondTab.account.sync.syncNow();
});

const waitForEntryCount = (tab, expected) =>
  waitUntil(async () => expect(await tab.loadEntries()).toHaveLength(expected));

test('concurrent writes from two tabs to one day are each stored once', async () => {
  const tabs = [firstTab, secondTab];
  for (const tab of tabs) await tab.loadEntries();
  const entries = buildEntries(20);
  await Promise.all(
    entries.map((entry, index) => tabs[index % 2].writeEdits([entry])),
  );

  for (const tab of tabs) await waitForEntryCount(tab, 20);
  await firstTab.account.sync.syncNow();
  expect(summarizeEdits((await account.pullChanges()).changes)).toEqual(
    summarizeEdits(entries),
  );
});

test('a tab uploads what a closed tab queued', async () => {
  browser.network.isOnline.set(false);
  await firstTab.writeEdits([buildEntry()]);
  firstTab.stop();
  browser.network.isOnline.set(true);
  await waitUntil(async () =>
    expect((await account.pullChanges()).changes).toHaveLength(1),
  );
});

test('the second tab takes over listening when the first closes', async () => {
  firstTab.stop();
  await account.pushChanges([buildEntry()]);
  await waitForEntryCount(secondTab, 1);
});

test('signing out in one tab signs the other out', async () => {
  await firstTab.session.signOut(firstTab.account);
  await secondTab.waitForSessionState({ status: 'signedOut' });
  expect(await secondTab.getStorage(account.user.id).getAllKeys()).toEqual([]);
});

test('an offline sign-out holds, and revokes the cookie at the next start', async () => {
  browser.network.isOnline.set(false);
  await firstTab.session.signOut(firstTab.account);
  browser.network.isOnline.set(true);

  const newTab = await browser.openTab();
  await waitUntil(() =>
    expect(newTab.session.state.get()).toEqual({ status: 'signedOut' }),
  );
  const refresh = await browser.network.fetch('/auth/refresh', {
    method: 'POST',
    body: '{"cookie":true}',
  });
  expect(refresh.status).toBe(401);
});

describe('a tab that missed a change of account', () => {
  let onEnded;
  let staleBackend;

  beforeEach(async () => {
    firstTab.stop();
    await secondTab.signIn(generateEmail());
    onEnded = jest.fn();
    const { services } = await browser.openTab();
    staleBackend = services.backend.forAccount(account.user.id, onEnded);
  });

  const sendWrite = () =>
    staleBackend.sync({ cursor: null, writes: [buildEntry()] });

  test('it sends nothing to the new account', async () => {
    await expect(sendWrite()).rejects.toMatchObject({ status: 401 });
    await secondTab.account.sync.syncNow();
    expect(await secondTab.readRecords()).toEqual([]);
  });

  test('it does not take the deletion of the new account for its own', async () => {
    await secondTab.session.deleteAccount(secondTab.account);
    await expect(sendWrite()).rejects.toMatchObject({ status: 401 });
    expect(onEnded.mock.calls).toEqual([['expired']]);
  });
});
