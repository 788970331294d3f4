import { range } from 'es-toolkit';
import { createRecordStore } from '../../server/db/stores/recordStore';
import { signInOverApi } from '../support/apiClient';
import { startPostgresServer } from '../support/postgresServer';
import {
  buildDriverMealRecord,
  buildRecord,
  getRelativeDay,
} from '../support/records';
import { buildEntries } from '../support/syncRecords';

let server;
let account;

beforeEach(async () => {
  server = await startPostgresServer();
  account = await signInOverApi(server);
});
afterEach(() => server.close());

test('an export lists each entry once when entries move to other days during it', async () => {
  const entries = buildEntries(600);
  const moveEntry = ({ id, data }, offsetDays) =>
    buildRecord('logEntry', { ...data, date: getRelativeDay(offsetDays) }, id);
  await account.pushChanges(entries);

  const exportedIds = [];
  for await (const page of createRecordStore(server.db).pages(
    account.user.id,
    'logEntry',
  )) {
    exportedIds.push(...page.map(entry => entry.id));
    await account.pushChanges([
      moveEntry(entries[0], 1),
      moveEntry(entries.at(-1), -1),
    ]);
  }

  expect(exportedIds).toEqual(entries.map(entry => entry.id));
});

test('a sync page ends at 100 meals, and the next page has the rest', async () => {
  await account.pushChanges(range(130).map(() => buildDriverMealRecord()));

  const firstPage = await account.postSync();
  const secondPage = await account.postSync([], firstPage.cursor);

  expect(
    [firstPage, secondPage].map(page => [page.changes.length, page.hasMore]),
  ).toEqual([
    [100, true],
    [30, false],
  ]);
});
