import { clamp, groupBy, range } from 'es-toolkit';
import type { SyncReply, SyncRequest } from '@domain/api';
import { LIMITS } from '@domain/limits';
import { beatsServer, CLOCK_AHEAD, isAhead } from '@domain/merge';
import { keyOf, type Change } from '@domain/records';
import { keyFor, type QueuedWrite } from './layout';
import { currentAsEdit, enqueue, stampEdit } from './localWrites';
import { everyRecordKey, heldVersion, loadRecords, putChange } from './records';
import type { Transaction } from './transaction';

/** One UTF-16 code unit is at most three bytes of UTF-8, so this always fits a body. */
const MAX_BATCH_LENGTH = LIMITS.bodyBytes / 3 - 1_000;

export interface Batch {
  request: SyncRequest;
  /** The request covers the queue indexes from `queueStart` up to, not including, `queueEnd`. */
  queueStart: number;
  queueEnd: number;
  sentAt: number;
}

const getQueueKeys = (startIndex: number, endIndex: number) =>
  range(startIndex, endIndex).map(index => keyFor('queue', index));

async function readQueue(
  tx: Transaction,
  startIndex: number,
  endIndex: number,
): Promise<QueuedWrite[]> {
  await tx.load(getQueueKeys(startIndex, endIndex));
  return range(startIndex, endIndex).flatMap(
    index => tx.get('queue', index) ?? [],
  );
}

export async function buildBatch(tx: Transaction, now: number): Promise<Batch> {
  const { cursor, queueStart } = tx.sync;
  const queuedWrites = await readQueue(
    tx,
    queueStart,
    Math.min(tx.sync.queueEnd, queueStart + LIMITS.writesPerCall),
  );
  await loadRecords(tx, queuedWrites);

  const writes = new Map<string, Change>();
  let queueEnd = queueStart;
  let batchLength = 0;
  for (const queuedWrite of queuedWrites) {
    const change = heldVersion(tx, queuedWrite);
    if (change && !writes.has(keyOf(change))) {
      batchLength += JSON.stringify(change).length;
      if (batchLength > MAX_BATCH_LENGTH && writes.size > 0) break;
      writes.set(keyOf(change), change);
    }
    queueEnd++;
  }
  return {
    request: { cursor, writes: [...writes.values()] },
    queueStart,
    queueEnd,
    sentAt: now,
  };
}

/** Moves each updatedAt back by the clock error, but never behind a version that the user overwrote. */
async function correctTimestamps(
  tx: Transaction,
  changes: Change[],
  queueStart: number,
  serverNow: number,
): Promise<void> {
  if (changes.length === 0) return;
  // The stored version may come from an edit that is queued beyond this batch.
  const queuedWritesByKey = groupBy(
    await readQueue(tx, queueStart, tx.sync.queueEnd),
    keyOf,
  );
  for (const change of changes) {
    const stored = heldVersion(tx, change);
    if (!stored || !isAhead(stored.updatedAt, serverNow)) continue;
    const queuedWrites = queuedWritesByKey[keyOf(change)] ?? [];
    const clockErrorMs =
      (queuedWrites.at(-1)?.clockOffset ?? 0) - tx.sync.clockOffset;
    const latestReplaced = queuedWrites
      .flatMap(write => write.replaced ?? [])
      .filter(updatedAt => !isAhead(updatedAt, serverNow))
      .sort()
      .at(-1);
    const edit = currentAsEdit(tx, change);
    await loadRecords(tx, [edit]);
    stampEdit(
      tx,
      edit,
      latestReplaced ?? null,
      Math.min(serverNow, Date.parse(stored.updatedAt) - clockErrorMs),
    );
  }
}

async function applyRejections(
  tx: Transaction,
  { request: { writes }, queueStart }: Batch,
  reply: SyncReply,
): Promise<void> {
  const reasons = new Map(
    reply.rejected.map(rejection => [keyOf(rejection), rejection.reason]),
  );
  await loadRecords(
    tx,
    writes.filter(change => reasons.has(keyOf(change))),
  );
  const aheadChanges: Change[] = [];
  for (const change of writes) {
    const key = keyOf(change);
    const reason = reasons.get(key);
    if (reason === undefined) tx.shelve('rejected', key, null);
    else if (reason === CLOCK_AHEAD) aheadChanges.push(change);
    else if (heldVersion(tx, change)?.updatedAt === change.updatedAt)
      tx.shelve('rejected', key, { change, reason });
  }
  await correctTimestamps(
    tx,
    aheadChanges,
    queueStart,
    Date.parse(reply.serverTime),
  );
}

/** After a reset the server may lack any record or purchase. */
async function requeueEverything(tx: Transaction): Promise<void> {
  for (const record of await everyRecordKey(tx)) enqueue(tx, record, null);
  await tx.load([keyFor('purchase')]);
  for (const [id, { purchase }] of Object.entries(tx.get('purchase') ?? {}))
    tx.shelve('purchase', id, { purchase, answered: false });
}

/** Stores the reply's changes, its cursor and its effect on the queue in one transaction. */
export async function acceptReply(
  tx: Transaction,
  batch: Batch,
  reply: SyncReply,
  now: number,
): Promise<void> {
  const { request, queueStart, queueEnd, sentAt } = batch;
  const isStale =
    tx.sync.cursor !== request.cursor || tx.sync.queueStart !== queueStart;
  if (isStale) return;

  const serverNow = Date.parse(reply.serverTime);
  tx.updateSync({
    user: reply.user,
    cursor: reply.cursor,
    progress: reply.progress,
    hasCaughtUp: tx.sync.hasCaughtUp || !reply.hasMore,
    // The server read its clock at some time between `sentAt` and `now`.
    clockOffset: clamp(
      tx.sync.clockOffset,
      serverNow - now,
      serverNow - Math.min(sentAt, now),
    ),
    queueStart: queueEnd,
  });
  tx.obsoleteKeys.push(...getQueueKeys(queueStart, queueEnd));

  await applyRejections(tx, batch, reply);
  if (reply.reset) await requeueEverything(tx);

  await loadRecords(tx, reply.changes);
  for (const change of reply.changes) {
    if (!beatsServer(heldVersion(tx, change)?.updatedAt, change.updatedAt))
      putChange(tx, change);
  }
}
