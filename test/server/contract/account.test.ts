import { parse } from 'csv-parse/sync';
import { signInOverApi } from '../../support/apiClient';
import { buildSlotRecord } from '../../support/records';
import {
  buildDeletion,
  buildEntries,
  buildEntry,
  buildRecordOfEachType,
  sortByKey,
} from '../../support/syncRecords';
import { buildFailure, describeContract } from '../support/describeContract';

describeContract('account', context => {
  const getExport = (format, account = context.account) =>
    account.sendRequest('GET', `/account/export?format=${format}`);

  describe('JSON export', () => {
    test('it holds every live record, beyond the history window too', async () => {
      const deleted = buildEntry();
      const records = [
        ...buildRecordOfEachType(context.account.user.id),
        ...buildEntries(1_100, { date: '2019-03-01' }),
      ];
      await context.account.pushChanges([deleted, ...records]);
      await context.account.pushChanges([buildDeletion(deleted)]);
      const { body } = await getExport('json');
      expect(sortByKey(body.records)).toEqual(sortByKey(records));
    });

    test('it holds the user and the subscriptions', async () => {
      await context.account.setSubscriptionStatus('active');
      expect((await getExport('json')).body).toMatchObject({
        user: { email: context.account.email },
        subscriptions: [{ productId: 'yearly', status: 'active' }],
      });
    });

    test('it holds nothing of another account', async () => {
      await context.account.pushChanges(
        buildRecordOfEachType(context.account.user.id),
      );
      const other = await signInOverApi(context.server);
      expect((await getExport('json', other)).body.records).toEqual([]);
    });
  });

  describe('CSV export', () => {
    const getRows = async () => parse((await getExport('csv')).text);

    async function exportFoodName(name) {
      const { food } = buildEntry().data;
      await context.account.pushChanges([
        buildEntry({ food: { ...food, name } }),
      ]);
      return (await getRows())[1][2];
    }

    test('it has one row per entry, ordered by date', async () => {
      const slot = buildSlotRecord('Lunch');
      await context.account.pushChanges([
        slot,
        buildEntry({ date: '2021-05-02', slotId: slot.id }),
        buildEntry({ date: '2020-05-02', fat: null }),
      ]);
      expect((await getExport('csv')).text.split('\n')).toEqual([
        'Date,Meal,Food,Brand,Amount,Unit,Protein (g),Carbs (g),Fat (g),Calories (kcal)',
        '2020-05-02,Other,"Rice, white, cooked",,100,g,2.7,28.2,,124',
        '2021-05-02,Lunch,"Rice, white, cooked",,100,g,2.7,28.2,0.3,126',
        '',
      ]);
    });

    test('it is an attachment that starts with a UTF-8 byte order mark', async () => {
      const response = await context.server.fetch(
        '/account/export?format=csv',
        { headers: { Authorization: `Bearer ${context.account.accessToken}` } },
      );
      const bytes = Buffer.from(await response.arrayBuffer());
      expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
      expect(response.headers.get('Content-Disposition')).toBe(
        'attachment; filename="gramsmith-log.csv"',
      );
    });

    test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '\r=1', '＝1'])(
      'the formula %j is prefixed with an apostrophe',
      async name => {
        expect(await exportFoodName(name)).toBe(`'${name}`);
      },
    );

    test.each(['12" pizza, "large"', 'two\nlines', 'Thé 🍵'])(
      'the name %j stays in one cell',
      async name => {
        expect(await exportFoodName(name)).toBe(name);
      },
    );

    test('a name with a semicolon is quoted', async () => {
      await exportFoodName('rice;=1+1');
      expect((await getExport('csv')).text).toContain('"rice;=1+1"');
    });
  });

  describe('deletion', () => {
    const ACCOUNT_DELETED = buildFailure(401, 'account_deleted');
    const deleteAccount = () =>
      context.account.sendRequest('DELETE', '/account');

    test('the tokens of every device stop working at once', async () => {
      const device = await signInOverApi(context.server, context.account.email);
      expect((await deleteAccount()).status).toBe(204);
      expect(
        await device.sendRequest('POST', '/sync', { writes: [] }),
      ).toMatchObject(ACCOUNT_DELETED);
      expect(
        await device.sendRequest('POST', '/auth/refresh', {
          refreshToken: device.refreshToken,
        }),
      ).toMatchObject(ACCOUNT_DELETED);
    });

    test('the same address then gets a new, empty account', async () => {
      await context.account.pushChanges([buildEntry()]);
      await deleteAccount();
      const next = await signInOverApi(context.server, context.account.email);
      expect((await next.pullChanges()).changes).toEqual([]);
      expect(await getExport('json')).toMatchObject(ACCOUNT_DELETED);
    });

    test('another account keeps its records', async () => {
      const other = await signInOverApi(context.server);
      const entry = buildEntry();
      await other.pushChanges([entry]);
      await deleteAccount();
      expect((await other.pullChanges()).changes).toEqual([entry]);
    });
  });
});
