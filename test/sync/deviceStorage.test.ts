import { range, sumBy } from 'es-toolkit';
import { openDeviceStore } from '@/services/device/deviceStore';
import { keyFor } from '@/services/device/layout';
import { signInOverApi } from '../support/apiClient';
import { createMemoryServer } from '../support/memoryServer';
import { getRelativeDay } from '../support/records';
import { buildEntries, buildEntry } from '../support/syncRecords';
import { restartApp, startPhone } from './support/devices';

const STORAGE_FULL =
  'Couldn’t save on this device. Free some space and try again.';
const STORAGE_UNREADABLE =
  'Couldn’t read the data on this device. Nothing was changed.';

let account;
let phone;
let storage;
let earlierEntries;

beforeEach(async () => {
  const server = createMemoryServer();
  account = await signInOverApi(server);
  phone = await startPhone(server, account);
  storage = phone.getStorage();
  await phone.writeEdits([buildEntry()]);
  await phone.account.sync.syncNow();
  earlierEntries = await phone.loadEntries();
});

async function expectEarlierDataUnchanged() {
  expect(await phone.loadEntries()).toEqual(earlierEntries);
  expect(await phone.readRecords()).toEqual(earlierEntries);
  expect(phone.getQueueLength()).toBe(0);
}

describe('full storage', () => {
  let setMany;
  beforeEach(() => {
    setMany = jest
      .spyOn(storage, 'setMany')
      .mockRejectedValue(new Error('SQLITE_FULL'));
  });

  test('a write fails with a message and leaves earlier data whole', async () => {
    await expect(phone.writeEdits([buildEntry()])).rejects.toThrow(
      STORAGE_FULL,
    );
    await expectEarlierDataUnchanged();
  });

  test('a page that could not be stored is downloaded again', async () => {
    const { syncNow, connection } = phone.account.sync;
    await account.pushChanges([buildEntry()]);
    await expect(syncNow()).rejects.toThrow(STORAGE_FULL);
    expect(connection.get().problem).toBe(STORAGE_FULL);

    setMany.mockRestore();
    await syncNow();
    expect(await phone.loadEntries()).toHaveLength(2);
  });

  test('a sign-in fails with the same message', async () => {
    await phone.session.signOut(phone.account);
    await phone.signIn(account.email);
    expect(phone.session.state.get()).toEqual({
      status: 'failed',
      message: STORAGE_FULL,
    });
  });
});

describe('unreadable storage', () => {
  test('a failed read at start-up changes nothing and can be retried', async () => {
    const getMany = jest
      .spyOn(storage, 'getMany')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    phone = await restartApp(phone);
    expect(phone.session.state.get().message).toBe(STORAGE_UNREADABLE);

    getMany.mockRestore();
    await phone.session.retry();
    await expectEarlierDataUnchanged();
  });

  test('a corrupt value is not overwritten', async () => {
    const corrupt = { [keyFor('day', getRelativeDay(0))]: '{"truncated' };
    await storage.setMany(corrupt);
    await expect(phone.writeEdits([buildEntry()])).rejects.toThrow(
      STORAGE_UNREADABLE,
    );
    expect(await storage.getMany(Object.keys(corrupt))).toEqual(corrupt);
  });
});

test.each([
  [
    'one invalid edit',
    [buildEntry(), buildEntry({ amount: NaN })],
    'This can’t be saved: data.amount must be a number.',
  ],
  ['a 501st entry', buildEntries(500), 'A day holds at most 500 entries.'],
])('%s fails the whole write', async (_name, edits, message) => {
  await expect(phone.writeEdits(edits)).rejects.toThrow(message);
  await expectEarlierDataUnchanged();
});

describe('an account with 1,000 days of history', () => {
  async function downloadHistory() {
    await account.setSubscriptionStatus('active');
    phone.network.isOnline.set(false);
    await account.pushChanges(
      range(1, 1_001).map(age => buildEntry({ date: getRelativeDay(-age) })),
    );
    phone.network.isOnline.set(true);
    await phone.account.sync.syncNow();
  }

  async function countKeysReadByStartAndWrite() {
    phone.network.isOnline.set(false);
    const getMany = jest.spyOn(storage, 'getMany');
    const store = await openDeviceStore(phone.services, account.user);
    await store.write([buildEntry()]);
    const keyCount = sumBy(getMany.mock.calls, ([keys]) => keys.length);
    getMany.mockRestore();
    return keyCount;
  }

  test('start-up and a write read as many keys as without history', async () => {
    const expected = await countKeysReadByStartAndWrite();
    await downloadHistory();
    expect(await countKeysReadByStartAndWrite()).toBe(expected);
  });

  test('no read exceeds the 999 parameters of an SQLite query', async () => {
    const getMany = jest.spyOn(storage, 'getMany');
    await downloadHistory();
    const keyCounts = getMany.mock.calls.map(([keys]) => keys.length);
    expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
  });
});
