import { delay } from 'es-toolkit';
import { readCursor, writeCursor } from '../../../server/sync/cursor';
import { signInOverApi } from '../../support/apiClient';
import { buildGoalRecord, getRelativeDay } from '../../support/records';
import {
  buildDeletion,
  buildEntries,
  buildEntry,
  buildRevision,
} from '../../support/syncRecords';
import { buildFailure, describeContract } from '../support/describeContract';

describeContract('sync cursor', context => {
  const postSync = (writes, cursor) => context.account.postSync(writes, cursor);
  const pullChanges = cursor => context.account.pullChanges(cursor);

  describe('paging', () => {
    test('a cursor returns only later commits, whatever their updatedAt', async () => {
      const [older, newer] = buildEntries(2);
      const { cursor } = await postSync([newer]);
      await postSync([older]);
      expect((await pullChanges(cursor)).changes).toEqual([older]);
    });

    test('a write does not move the cursor past unread changes', async () => {
      const { cursor } = await postSync([]);
      const [unread, written] = buildEntries(2);
      await postSync([unread]);
      expect((await postSync([written], cursor)).changes).toContainEqual(
        unread,
      );
    });

    test('1,250 changes arrive in two pages with progress', async () => {
      const entries = buildEntries(1_250);
      await context.account.pushChanges(entries);
      const first = await postSync([]);
      const second = await postSync([], first.cursor);
      expect(first).toMatchObject({ hasMore: true, progress: 0.8 });
      expect(second).toMatchObject({ hasMore: false, progress: 1 });
      expect(first.changes).toEqual(entries.slice(0, 1_000));
      expect(second.changes).toEqual(entries.slice(1_000));
    });

    test('winners count towards the 1,000 changes of a page', async () => {
      const entries = buildEntries(1_010);
      await context.account.pushChanges(entries);
      const { changes } = await postSync(entries.slice(-5));
      expect(changes).toEqual([...entries.slice(0, 995), ...entries.slice(-5)]);
    });
  });

  describe('reset', () => {
    test.each([
      ['of another epoch', { epoch: 'earlier' }],
      ['ahead of the counter', { seq: 99 }],
    ])('a cursor %s resets and reads from the start', async (_name, fields) => {
      const entry = buildEntry();
      const { cursor } = await postSync([entry]);
      const reply = await postSync(
        [],
        writeCursor({ ...readCursor(cursor), ...fields }),
      );
      expect(reply).toMatchObject({ reset: true, changes: [entry] });
      expect((await postSync([], reply.cursor)).reset).toBe(false);
    });

    test('a first sync is not a reset', async () => {
      expect((await postSync([])).reset).toBe(false);
    });
  });

  describe('history window', () => {
    const oldEntry = buildEntry({ date: getRelativeDay(-33) });

    test('a free account gets 30 days of entries and all other records', async () => {
      const visible = [
        buildEntry({ date: getRelativeDay(-30) }),
        buildGoalRecord(),
      ];
      await postSync([oldEntry, ...visible]);
      expect((await pullChanges()).changes).toEqual(visible);
    });

    test('paging continues past a page of withheld entries', async () => {
      const recent = buildEntry();
      await context.account.pushChanges([
        ...buildEntries(1_000, { date: oldEntry.data.date }),
        recent,
      ]);
      expect((await pullChanges()).changes).toEqual([recent]);
    });

    test.each([
      ['an edit', buildRevision(oldEntry, { amount: 5 })],
      ['a deletion', buildDeletion(oldEntry)],
    ])('%s of an old entry reaches its holder', async (_name, change) => {
      const { cursor } = await postSync([oldEntry]);
      await postSync([change]);
      expect((await pullChanges(cursor)).changes).toEqual([change]);
    });

    test('an old entry edited before a device joined is withheld', async () => {
      await postSync([oldEntry]);
      await postSync([buildRevision(oldEntry, { amount: 5 })]);
      expect((await pullChanges()).changes).toEqual([]);
    });

    test('an upgrade delivers old entries to an existing cursor', async () => {
      await postSync([oldEntry]);
      const { cursor } = await pullChanges();
      await context.account.setSubscriptionStatus('active');
      expect(await postSync([], cursor)).toMatchObject({
        changes: [oldEntry],
        reset: false,
      });
    });

    test('entries withheld during a lapse arrive on renewal', async () => {
      await context.account.setSubscriptionStatus('active');
      const premium = await pullChanges();
      await context.account.setSubscriptionStatus('expired');
      await postSync([oldEntry]);
      const lapsed = await pullChanges(premium.cursor);
      expect(lapsed.changes).toEqual([]);

      await context.account.setSubscriptionStatus('active');
      expect((await pullChanges(lapsed.cursor)).changes).toEqual([oldEntry]);
    });
  });

  describe('GET /sync/wait', () => {
    const PENDING = 'pending';
    const waitAfter = cursor =>
      context.account.sendRequest('GET', `/sync/wait?cursor=${cursor}`);
    const peekResponse = response =>
      Promise.race([response, delay(100).then(() => PENDING)]);

    test('it returns 200 when the cursor is already behind', async () => {
      const { cursor } = await postSync([]);
      await postSync([buildEntry()]);
      expect((await waitAfter(cursor)).status).toBe(200);
    });

    test.each([
      ['a write', () => postSync([buildEntry()]), { status: 200 }],
      [
        'an upgrade',
        () => context.account.setSubscriptionStatus('active'),
        { status: 200 },
      ],
      [
        'the deletion of the account',
        () => context.account.sendRequest('DELETE', '/account'),
        buildFailure(401, 'account_deleted'),
      ],
    ])('it blocks until %s', async (_name, changeAccount, expected) => {
      const response = waitAfter((await postSync([])).cursor);
      expect(await peekResponse(response)).toBe(PENDING);
      await changeAccount();
      expect(await response).toMatchObject(expected);
    });

    test('it ignores a write to another account', async () => {
      const response = waitAfter((await postSync([])).cursor);
      await (await signInOverApi(context.server)).postSync([buildEntry()]);
      expect(await peekResponse(response)).toBe(PENDING);
    });
  });
});
