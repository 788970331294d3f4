import type { SyncReply } from '@domain/api';
import { LIMITS } from '@domain/limits';
import { instantOf, keyOf, type Change } from '@domain/records';
import { userOf } from '../account/user';
import { notSignedIn } from '../auth/requireAccount';
import type { ServerServices } from '../services';
import type { Account } from '../stores';
import { applyWrites, screenWrites } from './applyWrites';
import { writeCursor, type Cursor } from './cursor';
import { visibleTo } from './historyWindow';

export const isCaughtUp = (
  cursor: Cursor | null,
  account: Account,
  now: number,
) =>
  cursor?.epoch === account.epoch &&
  cursor.seq === account.counter &&
  cursor.premium === userOf(account, now).premium;

/** Where reading starts: afresh after a restore, from the start after an upgrade. */
function startingPoint(
  sent: Cursor | null,
  epoch: string,
  premium: boolean,
  counter: number,
) {
  const reset = sent !== null && (sent.epoch !== epoch || sent.seq > counter);
  const from =
    sent === null || reset
      ? { epoch, premium, joinedAt: counter, seq: 0 }
      : { ...sent, premium, seq: premium && !sent.premium ? 0 : sent.seq };
  return { from, reset };
}

export async function exchangeChanges(
  { stores, now: clock }: ServerServices,
  account: Account,
  sent: { cursor: Cursor | null; writes: unknown[] },
): Promise<SyncReply> {
  const now = clock();
  const user = userOf(account, now);
  const { writes, rejected } = screenWrites(sent.writes, account.id, now);
  const emptyReply = {
    changes: [],
    hasMore: false,
    reset: false,
    progress: 1,
    rejected,
    user,
    serverTime: instantOf(now),
  };
  if (
    sent.cursor &&
    writes.length === 0 &&
    isCaughtUp(sent.cursor, account, now)
  ) {
    return { ...emptyReply, cursor: writeCursor(sent.cursor) };
  }

  const reply = await stores.records.withAccountLock(
    account.id,
    async records => {
      const { from, reset } = startingPoint(
        sent.cursor,
        account.epoch,
        user.premium,
        records.counter,
      );
      const { counter, won, lost } = await applyWrites(records, writes);

      // All that a caught-up device lacks is what it has just sent.
      const page =
        from.seq === records.counter
          ? []
          : await records.list(from.seq, LIMITS.changesPerPage - lost.length);
      const seq = page.at(-1)?.seq ?? counter;
      const changes = page.filter(visibleTo(from, now)).map(row => row.change);
      const paged = new Set(changes.map(keyOf));
      const winners = await records.get(
        lost.filter(write => !paged.has(keyOf(write))),
      );

      return {
        ...emptyReply,
        cursor: writeCursor({ ...from, seq }),
        changes: [...changes, ...winners],
        hasMore: seq < counter,
        progress: seq < counter ? seq / counter : 1,
        reset,
        user: { ...user, ...settingsIn(won) },
      };
    },
  );
  if (!reply) throw notSignedIn();
  // Repeated writes publish too: the first request may have failed just after its commit.
  if (writes.length > 0) await stores.feed.publish(account.id);
  return reply;
}

const settingsIn = (changes: Change[]) =>
  changes.find(change => 'data' in change && change.type === 'settings')?.data;
