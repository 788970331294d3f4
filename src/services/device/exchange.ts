import { clamp, groupBy, range } from 'es-toolkit';
import type { SyncReply, SyncRequest } from '@domain/api';
import { LIMITS } from '@domain/limits';
import { beatsServer, CLOCK_AHEAD, isAhead } from '@domain/merge';
import { keyOf, type Change } from '@domain/records';
import { keyFor, type QueuedWrite } from './layout';
import { currentAsEdit, enqueue, stampEdit } from './localWrites';
import { everyRecordKey, heldVersion, loadRecords, putChange } from './records';
import type { Transaction } from './transaction';

/** One UTF-16 unit is at most three bytes, so this always fits a body. */
const MOST_CHARACTERS = LIMITS.bodyBytes / 3 - 1_000;

export interface Batch {
  request: SyncRequest;
  queueStart: number;
  queued: QueuedWrite[];
  sentAt: number;
}

export async function nextBatch(tx: Transaction, now: number): Promise<Batch> {
  const { cursor, queueStart, queueEnd } = tx.sync;
  const places = range(
    queueStart,
    Math.min(queueEnd, queueStart + LIMITS.writesPerCall),
  );
  await tx.load(places.map(place => keyFor('queue', place)));
  const waiting = places.flatMap(place => tx.get('queue', place) ?? []);
  await loadRecords(tx, waiting);

  const queued: QueuedWrite[] = [];
  const writes = new Map<string, Change>();
  let characters = 0;
  for (const write of waiting) {
    const change = heldVersion(tx, write);
    if (change && !writes.has(keyOf(change))) {
      characters += JSON.stringify(change).length;
      if (characters > MOST_CHARACTERS && writes.size > 0) break;
      writes.set(keyOf(change), change);
    }
    queued.push(write);
  }
  return {
    request: { cursor, writes: [...writes.values()] },
    queueStart,
    queued,
    sentAt: now,
  };
}

/** Moves a stamp back by the clock's error, but never behind what it edited. */
async function correctStamp(
  tx: Transaction,
  sent: Change,
  queued: QueuedWrite[],
  serverNow: number,
) {
  const held = heldVersion(tx, sent);
  if (!held || !isAhead(held.updatedAt, serverNow)) return;
  const clockError = (queued.at(-1)?.clockOffset ?? 0) - tx.sync.clockOffset;
  const replaced = queued
    .flatMap(write => write.replaced ?? [])
    .filter(stamp => !isAhead(stamp, serverNow))
    .sort()
    .at(-1);
  const edit = currentAsEdit(tx, sent);
  await loadRecords(tx, [edit]);
  stampEdit(
    tx,
    edit,
    replaced ?? null,
    Math.min(serverNow, Date.parse(held.updatedAt) - clockError),
  );
}

/** Stores a reply's page, its cursor and what it means for the queue, together. */
export async function acceptReply(
  tx: Transaction,
  batch: Batch,
  reply: SyncReply,
  now: number,
): Promise<void> {
  const { request, queueStart, queued, sentAt } = batch;
  const isRepeat =
    tx.sync.cursor !== request.cursor || tx.sync.queueStart !== queueStart;
  if (isRepeat) return;

  const serverNow = Date.parse(reply.serverTime);
  const queueNext = queueStart + queued.length;
  tx.updateSync({
    user: reply.user,
    cursor: reply.cursor,
    progress: reply.progress,
    hasCaughtUp: tx.sync.hasCaughtUp || !reply.hasMore,
    // The server read its clock at some moment between the sending and now.
    clockOffset: clamp(
      tx.sync.clockOffset,
      serverNow - now,
      serverNow - Math.min(sentAt, now),
    ),
    queueStart: queueNext,
  });
  tx.litter.push(
    ...range(queueStart, queueNext).map(place => keyFor('queue', place)),
  );

  if (reply.reset) {
    for (const record of await everyRecordKey(tx)) enqueue(tx, record, null);
  }

  const reasons = new Map(
    reply.rejected.map(rejection => [keyOf(rejection), rejection.reason]),
  );
  const rejected = request.writes.filter(change => reasons.has(keyOf(change)));
  const queuedFor = groupBy(queued, keyOf);
  await loadRecords(tx, [...rejected, ...reply.changes]);
  for (const change of rejected) {
    const key = keyOf(change);
    const reason = reasons.get(key) ?? '';
    if (reason === CLOCK_AHEAD)
      await correctStamp(tx, change, queuedFor[key] ?? [], serverNow);
    else if (heldVersion(tx, change)?.updatedAt === change.updatedAt)
      tx.shelve('rejected', key, { change, reason });
  }
  for (const change of reply.changes) {
    if (!beatsServer(heldVersion(tx, change)?.updatedAt, change.updatedAt))
      putChange(tx, change);
  }
}
