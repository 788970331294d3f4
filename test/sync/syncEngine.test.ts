import { range } from 'es-toolkit';
import { WHOLE } from '@/services/device/layout';
import { signInOverApi } from '../support/apiClient';
import { RICE } from '../support/foods';
import { createMemoryServer } from '../support/memoryServer';
import { getRelativeDay } from '../support/records';
import {
  buildEntries,
  buildEntry,
  buildRevision,
  DAY_MS,
  MINUTE_MS,
  summarizeEdits,
} from '../support/syncRecords';
import { waitUntil } from '../support/waitUntil';
import { restartApp, startPhone } from './support/devices';
import { dropReply, dropRequest } from './support/testNetwork';

let server;
let account;
let phone;
let clockSkewMs;

beforeEach(async () => {
  clockSkewMs = 0;
  server = createMemoryServer();
  account = await signInOverApi(server);
  phone = await startPhone(server, account, {
    now: () => Date.now() + clockSkewMs,
  });
});

async function expectUploaded(edits) {
  await phone.waitForUpload();
  const { body } = await account.sendRequest('GET', '/account/export');
  expect(summarizeEdits(body.records)).toEqual(summarizeEdits(edits));
}

const expectDisplayed = (device, entries, day) =>
  waitUntil(async () =>
    expect(summarizeEdits(await device.loadEntries(day))).toEqual(
      summarizeEdits(entries),
    ),
  );

describe('two devices', () => {
  test('an offline entry and an online entry on one day both survive', async () => {
    const tablet = await startPhone(server, account);
    const entries = buildEntries(2);
    phone.network.isOnline.set(false);
    await phone.writeEdits([entries[0]]);
    await tablet.writeEdits([entries[1]]);
    await tablet.waitForUpload();

    phone.network.isOnline.set(true);
    await expectDisplayed(phone, entries);
    await expectDisplayed(tablet, entries);
  });

  test('an entry that arrives before its food has its name and macros', async () => {
    await account.pushChanges([buildEntry()]);
    await phone.account.sync.syncNow();
    expect(await phone.loadEntries()).toMatchObject([
      { data: { food: { name: RICE.name }, protein: 2.7, carb: 28.2 } },
    ]);
  });

  test('entries on the same day and month of two years are both kept', async () => {
    await account.setSubscriptionStatus('active');
    const entries = ['2025-05-02', '2026-05-02'].map(date =>
      buildEntry({ date }),
    );
    await phone.writeEdits(entries);
    const tablet = await startPhone(server, account);
    for (const entry of entries)
      await expectDisplayed(tablet, [entry], entry.data.date);
  });

  test('an undone deletion reappears on the other device', async () => {
    const tablet = await startPhone(server, account);
    const entry = buildEntry();
    await phone.writeEdits([entry]);
    await expectDisplayed(tablet, [entry]);
    const undoEdits = await phone.writeEdits([{ ...entry, data: null }]);
    await expectDisplayed(tablet, []);
    await phone.writeEdits(undoEdits);
    await expectDisplayed(tablet, [entry]);
  });

  test('an upgrade downloads older history without a new sign-in', async () => {
    const oldEntry = buildEntry({ date: getRelativeDay(-40) });
    await account.pushChanges([oldEntry]);
    await phone.account.sync.syncNow();
    await expectDisplayed(phone, [], oldEntry.data.date);
    await account.setSubscriptionStatus('active');
    await expectDisplayed(phone, [oldEntry], oldEntry.data.date);
  });

  test('a first sync reports progress and is caught up only at the last page', async () => {
    await phone.session.signOut(phone.account);
    await account.pushChanges(buildEntries(1_250));
    await phone.signIn(account.email);
    const { store, sync } = phone.account;
    const states = [];
    store.state.subscribe(() => states.push(store.syncState()));
    await sync.syncNow();
    expect(states.slice(0, 2)).toMatchObject([
      { progress: 0.8, hasCaughtUp: false },
      { progress: 1, hasCaughtUp: true },
    ]);
  });
});

describe('write queue', () => {
  test('an entry whose reply was lost is stored once', async () => {
    const entry = buildEntry();
    phone.network.interceptOnce('/sync', dropReply);
    await phone.writeEdits([entry]);
    await expectUploaded([entry]);
  });

  test('two deliberate identical entries stay two', async () => {
    const [first, second] = buildEntries(2);
    const entries = [first, { ...second, data: first.data }];
    for (const entry of entries) await phone.writeEdits([entry]);
    await expectUploaded(entries);
  });

  test('it survives a restart', async () => {
    const entries = buildEntries(3);
    phone.network.isOnline.set(false);
    await phone.writeEdits(entries);
    phone = await restartApp(phone);
    expect(phone.getQueueLength()).toBe(3);
    phone.network.isOnline.set(true);
    await expectUploaded(entries);
  });

  test('an edit made during the upload of its record is uploaded too', async () => {
    const entry = buildEntry();
    const revision = buildRevision(entry, { amount: 5 });
    phone.network.interceptOnce('/sync', async forward => {
      await phone.writeEdits([revision]);
      return forward();
    });
    await phone.writeEdits([entry]);
    await expectUploaded([revision]);
  });

  test('more than 500 writes are split into batches', async () => {
    const entries = range(3).flatMap(index =>
      buildEntries(200, { date: getRelativeDay(-index) }),
    );
    await phone.writeEdits(entries);
    await expectUploaded(entries);
  });

  test('more than 2 MB of writes are split into batches', async () => {
    const measures = Array(40).fill({ unit: '杯'.repeat(40), grams: 1 });
    const entries = buildEntries(400, {
      food: { ...buildEntry().data.food, measures },
    });
    await phone.writeEdits(entries);
    await expectUploaded(entries);
  });

  test.each([
    ['a captive portal', () => new Response('<html>Log in</html>')],
    ['an empty 200', () => new Response('')],
    ['unrelated JSON', () => Response.json({})],
    ['a 401 from a proxy', () => new Response('No', { status: 401 })],
    ['a 502', () => new Response('Bad gateway', { status: 502 })],
  ])('a write is sent again after %s', async (_name, buildResponse) => {
    const entry = buildEntry();
    phone.network.interceptOnce('/sync', async () => buildResponse());
    await phone.writeEdits([entry]);
    await expectUploaded([entry]);
  });

  test('the problem of a failed syncNow clears without user action', async () => {
    const { syncNow, connection } = phone.account.sync;
    phone.network.interceptOnce('/sync', dropRequest);
    await expect(syncNow()).rejects.toThrow('Couldn’t reach Gramsmith');
    await waitUntil(() => expect(connection.get().problem).toBeNull());
  });
});

describe('wrong clock', () => {
  const getUploadedAgeMs = async () => {
    const { changes } = await account.pullChanges();
    return Math.abs(Date.now() - Date.parse(changes[0].updatedAt));
  };

  test('a write that is a day ahead is corrected and sent again', async () => {
    const entry = buildEntry();
    clockSkewMs = DAY_MS;
    await phone.writeEdits([entry]);
    await expectUploaded([entry]);
    expect(await getUploadedAgeMs()).toBeLessThan(MINUTE_MS);
  });

  test('after a sync, a slow clock is corrected with serverTime', async () => {
    clockSkewMs = -DAY_MS;
    await phone.account.sync.syncNow();
    await phone.writeEdits([buildEntry()]);
    await phone.waitForUpload();
    expect(await getUploadedAgeMs()).toBeLessThan(MINUTE_MS);
  });

  test('an edit wins over the version that it edits after the clock is set back', async () => {
    const entry = buildEntry();
    const revision = buildRevision(entry, { amount: 5 });
    await phone.writeEdits([entry]);
    await phone.waitForUpload();
    clockSkewMs = -DAY_MS;
    await phone.writeEdits([revision]);
    await expectUploaded([revision]);
  });

  test('a corrected edit queued beyond the first batch still wins', async () => {
    const entry = buildEntry();
    const revision = buildRevision(entry, { amount: 5 });
    phone.network.isOnline.set(false);
    clockSkewMs = 4 * MINUTE_MS;
    await phone.writeEdits([entry]);
    // The server has this version, as after a lost reply.
    await account.pushChanges(await phone.readRecords());

    const otherEntries = buildEntries(500, { date: getRelativeDay(-1) });
    await phone.writeEdits(otherEntries);
    clockSkewMs = DAY_MS;
    await phone.writeEdits([revision]);
    phone.network.isOnline.set(true);
    await expectUploaded([revision, ...otherEntries]);
  });
});

describe('rejected write', () => {
  const entry = buildEntry();
  const revision = buildRevision(entry, { amount: 5 });
  const reason = 'data.amount is refused by a newer server';
  const listRejected = () =>
    Object.values(phone.account.store.state.get().rejected[WHOLE]);

  beforeEach(async () => {
    await phone.writeEdits([entry]);
    await phone.account.sync.syncNow();
    const reply = await account.postSync();
    phone.network.interceptors.set('/sync', async () =>
      Response.json({
        ...reply,
        rejected: [{ type: entry.type, id: entry.id, reason }],
      }),
    );
    await phone.writeEdits([revision]);
    await phone.waitForUpload();
    phone.network.interceptors.clear();
  });

  test('it stays on the device with its reason, across a restart', async () => {
    phone = await restartApp(phone);
    await expectDisplayed(phone, [revision]);
    expect(listRejected()).toMatchObject([
      { change: { id: entry.id }, reason },
    ]);
  });

  test('it does not block later writes', async () => {
    const later = buildEntry();
    await phone.writeEdits([later]);
    await expectUploaded([entry, later]);
  });

  test('retry sends it again', async () => {
    await phone.account.store.settleRejected(entry, 'retry');
    await expectUploaded([revision]);
    expect(listRejected()).toEqual([]);
  });

  test('discard restores the version of the server', async () => {
    await phone.account.store.settleRejected(entry, 'discard');
    await expectUploaded([entry]);
    await expectDisplayed(phone, [entry]);
    expect(listRejected()).toEqual([]);
  });
});
