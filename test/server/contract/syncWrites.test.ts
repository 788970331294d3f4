import { instantOf } from '@domain/records';
import { RECORD_TYPES } from '@domain/schemas/changes';
import { signInOverApi } from '../../support/apiClient';
import { buildDriverMealRecord, buildGoalRecord } from '../../support/records';
import {
  buildDeletion,
  buildEntry,
  buildRecordOfEachType,
  buildRevision,
  MINUTE_MS,
  sortByKey,
} from '../../support/syncRecords';
import { describeContract } from '../support/describeContract';

describeContract('POST /sync writes', context => {
  const postSync = (writes, cursor) => context.account.postSync(writes, cursor);
  const getStoredChanges = async (account = context.account) =>
    sortByKey((await account.pullChanges()).changes);

  describe('record types', () => {
    test('every type is returned exactly as it was sent', async () => {
      const records = buildRecordOfEachType(context.account.user.id);
      expect(records.map(record => record.type)).toEqual(RECORD_TYPES);
      await postSync(records);
      expect(await getStoredChanges()).toEqual(sortByKey(records));
    });

    test('every type can be deleted', async () => {
      const records = buildRecordOfEachType(context.account.user.id);
      await postSync(records);
      await postSync(records.map(buildDeletion));
      expect(await getStoredChanges()).toEqual(
        sortByKey(records.map(buildDeletion)),
      );
    });

    test.each([0, 1])(
      'a meal revised to %i items loses its other items',
      async itemCount => {
        const meal = buildDriverMealRecord();
        const revision = buildRevision(meal, {
          items: meal.data.items.slice(0, itemCount),
        });
        await postSync([meal]);
        await postSync([revision]);
        expect(await getStoredChanges()).toEqual([revision]);
      },
    );

    test('a settings write changes user.defaultUnit', async () => {
      const [settings] = buildRecordOfEachType(context.account.user.id);
      expect((await postSync([settings])).user.defaultUnit).toBe('oz');
      expect((await postSync([])).user.defaultUnit).toBe('oz');
    });

    test('unknown fields are not stored', async () => {
      const entry = buildEntry();
      await postSync([{ ...entry, data: { ...entry.data, note: 'extra' } }]);
      expect(await getStoredChanges()).toEqual([entry]);
    });

    test('an updatedAt with a UTC offset is stored in UTC', async () => {
      await postSync([
        { ...buildEntry(), updatedAt: '2020-05-02T01:00:00+02:00' },
      ]);
      expect(await getStoredChanges()).toMatchObject([
        { updatedAt: '2020-05-01T23:00:00.000Z' },
      ]);
    });
  });

  describe('merge', () => {
    const original = buildEntry();
    const revision = buildRevision(original, { amount: 150 });
    const deletion = buildDeletion(revision);
    const undo = buildRevision(buildRevision(revision, {}), {});

    test.each([
      ['a newer edit', original, revision],
      ['a newer deletion', revision, deletion],
      ['an undo of a deletion', deletion, undo],
    ])('%s wins in either order of arrival', async (_name, older, newer) => {
      await postSync([older]);
      await postSync([newer]);
      await postSync([older]);
      expect(await getStoredChanges()).toEqual([newer]);
    });

    test('the newest of several versions in one request wins', async () => {
      await postSync([original, undo, revision]);
      expect(await getStoredChanges()).toEqual([undo]);
    });

    test('a losing write gets the winner in the same reply', async () => {
      const { cursor } = await postSync([revision]);
      expect(await postSync([original], cursor)).toMatchObject({
        changes: [revision],
        rejected: [],
      });
    });

    test('a winner that is also in the page is sent once', async () => {
      await postSync([revision]);
      expect((await postSync([original])).changes).toEqual([revision]);
    });

    test('the stored version wins a tie', async () => {
      const { cursor } = await postSync([revision]);
      const tied = buildRevision(original, { amount: 999 });
      expect((await postSync([tied], cursor)).changes).toEqual([revision]);
      expect(await getStoredChanges()).toEqual([revision]);
    });

    test('a repeated write does not advance the cursor', async () => {
      const { cursor } = await postSync([original]);
      expect((await postSync([original], cursor)).cursor).toBe(cursor);
    });
  });

  describe('rejection', () => {
    const entry = buildEntry();
    const goal = buildGoalRecord();

    test.each([
      ['data.amount', buildRevision(entry, { amount: -1 })],
      ['data.amount', buildRevision(entry, { amount: '100' })],
      ['data.date', buildRevision(entry, { date: '2027-02-30' })],
      ['data.unit', buildRevision(entry, { unit: 'g\0' })],
      ['data.unit', buildRevision(entry, { unit: '\ud800' })],
      ['data.unit', buildRevision(entry, { unit: { toString: 1 } })],
      ['data.slotId', buildRevision(entry, { slotId: 'lunch' })],
      ['updatedAt', { ...entry, updatedAt: 'yesterday' }],
      ['updatedAt', { ...entry, updatedAt: '2020-01-01T00:00:00+99:00' }],
      ['id', { ...entry, id: '7' }],
      ['id', { ...goal, id: '2021-06-01' }],
      ['type', { ...entry, type: 'recipe' }],
    ])(
      'an invalid %s is named, and the other writes are applied (%#)',
      async (field, invalid) => {
        const valid = buildEntry();
        const { rejected } = await postSync([invalid, valid]);
        expect(rejected).toEqual([
          {
            type: invalid.type,
            id: invalid.id,
            reason: expect.stringMatching(`^${field} must `),
          },
        ]);
        expect(await getStoredChanges()).toEqual([valid]);
      },
    );

    test.each([
      [4, []],
      [6, ['clock_ahead']],
    ])(
      'an updatedAt %i minutes ahead has the rejections %j',
      async (minutes, reasons) => {
        const updatedAt = instantOf(Date.now() + minutes * MINUTE_MS);
        const { rejected } = await postSync([{ ...entry, updatedAt }]);
        expect(rejected.map(({ reason }) => reason)).toEqual(reasons);
      },
    );
  });

  describe('account isolation', () => {
    let other;
    let records;
    beforeEach(async () => {
      other = await signInOverApi(context.server);
      records = buildRecordOfEachType(context.account.user.id);
    });

    test('a cursor of another account reveals none of its records', async () => {
      const { cursor } = await postSync([]);
      await postSync(records);
      expect((await other.postSync([], cursor)).changes).toEqual([]);
    });

    test('an older write with the same id does not return the record', async () => {
      await postSync(records);
      const updatedAt = instantOf(0);
      const reply = await other.postSync(
        records.map(record => ({ ...buildDeletion(record), updatedAt })),
      );
      expect(reply).toMatchObject({ changes: [], rejected: [] });
    });

    test('newer writes with the same ids do not change the records', async () => {
      await postSync(records);
      const revisions = records.map(record =>
        buildRevision(record, { name: 'Other', protein: 1, items: [] }),
      );
      await other.pushChanges(revisions);
      await other.pushChanges(revisions.map(buildDeletion));
      expect(await getStoredChanges()).toEqual(sortByKey(records));
    });

    test('a food belongs to its sender, whatever ownerId it names', async () => {
      await other.postSync(records.filter(record => record.type === 'food'));
      expect(await getStoredChanges(other)).toMatchObject([
        { data: { ownerId: other.user.id } },
      ]);
    });
  });
});
