import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { mapValues, memoize } from 'es-toolkit';
import { createHttpBackend } from '@/services/backend/httpBackend';
import { tokensInMemory } from '@/services/backend/tokensInMemory';
import { withSession } from '../../server/db/database';
import deviceSample from '../fixtures/format1/device.json';
import { signInOverApi } from '../support/apiClient';
import {
  createMemoryStorage,
  createTestHttpClient,
} from '../support/deviceServices';
import { startPostgresServer } from '../support/postgresServer';
import { sortByKey } from '../support/syncRecords';
import { launchApp } from './support/devices';
import { createTestNetwork } from './support/testNetwork';

// The samples are what the first release stores. Never regenerate them: add a migration.

const EMAIL = 'sample@example.com';
const now = () => Date.parse('2027-01-09T12:00:00.000Z');

/** Applies the first migration alone, so that the server applies the later ones to the sample's rows. */
async function loadDatabaseSample(url) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'gramsmith-'));
  await cp('server/db/migrations', migrationsFolder, { recursive: true });
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ entries: [entries[0]] }));
  const inserts = await readFile('test/fixtures/format1/database.sql', 'utf8');
  await withSession(url, async session => {
    await migrate(session, { migrationsFolder });
    await session.execute(inserts);
  });
  await rm(migrationsFolder, { recursive: true });
}

function openSampleStorage(name) {
  const texts = mapValues(deviceSample.storages[name], value =>
    JSON.stringify(value),
  );
  return createMemoryStorage(new Map(Object.entries(texts)));
}

let server;

async function launchSampleOffline() {
  const network = createTestNetwork(server);
  network.isOnline.set(false);
  const tokens = tokensInMemory({ usesCookie: false });
  await tokens.write(deviceSample.tokens);
  return launchApp(network, {
    now,
    openStorage: memoize(openSampleStorage),
    backend: createHttpBackend(createTestHttpClient(network), tokens),
  });
}

beforeEach(async () => {
  server = await startPostgresServer({ now, loadDatabase: loadDatabaseSample });
});
afterEach(() => server.close());

test('the server opens the database sample', async () => {
  const account = await signInOverApi(server, EMAIL);
  expect(account.user).toMatchObject({ premium: true, defaultUnit: 'oz' });
  expect((await account.pullChanges()).changes).toMatchObject([
    { type: 'settings' },
    { type: 'dailyGoal', data: { protein: 150, carb: 200, fat: 60 } },
    { type: 'recurringMeal', data: { name: 'Lunch' } },
    { type: 'slotGoal', data: { protein: 20, carb: 0, fat: null } },
    { type: 'food', data: { name: 'Crème brûlée 🍮', protein: 0.046 } },
    { type: 'meal', data: { name: 'Prep A', items: { length: 3 } } },
    { type: 'logEntry', data: { date: '2027-01-08', carb: 28.2 } },
    { type: 'logEntry', deleted: true },
  ]);
});

test('the app opens the device sample offline', async () => {
  const phone = await launchSampleOffline();
  await phone.account.store.loadDays(['2027-01-07', '2027-01-08']);
  const valuesBySection = mapValues(phone.account.store.state.get(), parts =>
    Object.values(parts).flatMap(Object.values),
  );
  expect(phone.getQueueLength()).toBe(1);
  expect(valuesBySection).toMatchObject({
    settings: [{ data: { defaultUnit: 'oz' } }],
    dailyGoal: [{ data: { protein: 150 } }],
    recurringMeal: [{ data: { name: 'Lunch' } }, { data: { name: 'Snack' } }],
    slotGoal: [{ data: { protein: 20 } }],
    food: [{ data: { name: 'Crème brûlée 🍮' } }],
    meal: [{ data: { name: 'Prep A' } }],
    day: [{ data: { date: '2027-01-07' } }, { data: { date: '2027-01-08' } }],
    foodUse: [{ amount: 100, unit: 'g' }],
    openedFood: [{ name: 'Oats, dry' }],
    draft: [{ name: 'Prep B' }],
    rejected: [{ change: { data: { name: 'Snack' } } }],
    purchase: [{ answered: true }],
  });
});

test('the device sample stays signed in and uploads its queue to the database sample', async () => {
  const phone = await launchSampleOffline();
  phone.network.isOnline.set(true);
  await phone.account.sync.syncNow();

  const account = await signInOverApi(server, EMAIL);
  const { changes } = await account.pullChanges();
  expect(changes.map(change => change.data?.date)).toContain('2027-01-07');
  expect(await phone.readRecords()).toEqual(sortByKey(changes));
});
