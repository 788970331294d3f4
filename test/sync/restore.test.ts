import { execFileSync } from 'node:child_process';
import { signInOverApi } from '../support/apiClient';
import { startPostgresServer } from '../support/postgresServer';
import {
  buildEntries,
  buildEntry,
  buildPurchase,
  buildRecordOfEachType,
  buildRevision,
  sortByKey,
} from '../support/syncRecords';
import { waitUntil } from '../support/waitUntil';
import { startPhone } from './support/devices';

// The backup and restore commands are those of docs/server.md.

let server;
let restoredServer;

beforeEach(async () => {
  server = await startPostgresServer();
  restoredServer = null;
});
afterEach(() => Promise.all([server.close(), restoredServer?.close()]));

const createBackup = () =>
  execFileSync('pg_dump', [
    '--format=custom',
    `--dbname=${server.database.url}`,
  ]);

const runRestore = (backup, url, ...options) =>
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${url}`, ...options],
    { input: backup },
  );

async function restoreBackup(backup, devices) {
  for (const device of devices) device.network.isOnline.set(false);
  restoredServer = await startPostgresServer({
    loadDatabase: async url => runRestore(backup, url),
  });
  for (const device of devices) {
    device.network.server = restoredServer;
    device.network.isOnline.set(true);
  }
}

async function expectRestoredChanges(email, expected) {
  const client = await signInOverApi(restoredServer, email);
  await waitUntil(async () =>
    expect(sortByKey((await client.pullChanges()).changes)).toEqual(
      sortByKey(expected),
    ),
  );
}

test('devices put back the additions, edits and deletions that the backup lacks', async () => {
  const account = await signInOverApi(server);
  const [edited, deleted] = buildEntries(2);
  await account.pushChanges([edited, deleted]);
  const backup = createBackup();

  const phone = await startPhone(server, account);
  await phone.writeEdits(buildRecordOfEachType(account.user.id));
  await phone.waitForUpload();
  // The phone keeps the old versions of both entries, and uploads them too.
  phone.network.isOnline.set(false);
  const tablet = await startPhone(server, account);
  await tablet.writeEdits([
    buildRevision(edited, { amount: 5 }),
    { ...deleted, data: null },
  ]);
  await tablet.waitForUpload();
  const { changes } = await account.pullChanges();

  await restoreBackup(backup, [phone, tablet]);
  await expectRestoredChanges(account.email, changes);
  await waitUntil(async () =>
    expect(await phone.readRecords()).toEqual(sortByKey(changes)),
  );
});

test('a device puts back a purchase that the backup lacks', async () => {
  const account = await signInOverApi(server);
  const phone = await startPhone(server, account);
  const backup = createBackup();
  await phone.account.purchases.record(buildPurchase());

  await restoreBackup(backup, [phone]);
  const client = await signInOverApi(restoredServer, account.email);
  await waitUntil(async () =>
    expect((await client.postSync()).user.premium).toBe(true),
  );
});

test('an account that the backup lacks comes back at its next sign-in', async () => {
  const backup = createBackup();
  const account = await signInOverApi(server);
  await account.pushChanges([buildEntry()]);
  const phone = await startPhone(server, account);

  await restoreBackup(backup, [phone]);
  await phone.waitForSessionState({ status: 'signedOut', left: 'expired' });
  await phone.signIn(account.email);
  await expectRestoredChanges(
    account.email,
    (await account.pullChanges()).changes,
  );
});

test('a data-only restore into the same tables resets the cursors too', async () => {
  const account = await signInOverApi(server);
  const { cursor } = await account.postSync();
  const backup = createBackup();
  await server.db.execute('truncate sync_epoch');
  runRestore(backup, server.database.url, '--data-only', '--table=sync_epoch');
  expect((await account.postSync([], cursor)).reset).toBe(true);
});
