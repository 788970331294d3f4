import { stampAfter } from '@domain/merge';
import {
  deletionOf,
  instantOf,
  keyOf,
  type Edit,
  type Instant,
  type RecordKey,
} from '@domain/records';
import { checkChange } from '@domain/schemas/changes';
import { PlainError } from '../errors';
import { heldVersion, loadRecords, putChange } from './records';
import type { Transaction } from './transaction';

/** Keeps a day's stored value under the 2 MB that Android can read back. */
const MOST_ENTRIES_A_DAY = 500;

export function enqueue(
  tx: Transaction,
  { type, id }: RecordKey,
  replaced: Instant | null,
): void {
  const { queueEnd, clockOffset } = tx.sync;
  tx.set('queue', queueEnd, { type, id, replaced, clockOffset });
  tx.updateSync({ queueEnd: queueEnd + 1 });
}

/** The edit that would put the record back as it is now. */
export function currentAsEdit(tx: Transaction, { type, id }: RecordKey): Edit {
  const held = heldVersion(tx, { type, id });
  return held && 'data' in held ? held : { type, id, data: null };
}

/** Keeps and queues the edit, stamped at `time` or else just after `replaced`. */
export function stampEdit(
  tx: Transaction,
  { type, id, data }: Edit,
  replaced: Instant | null,
  time: number,
): void {
  const checked = checkChange(
    {
      type,
      id,
      updatedAt: stampAfter(replaced, time),
      ...(data ? { data } : { deleted: true }),
    },
    tx.sync.user.id,
  );
  if ('problem' in checked)
    throw new PlainError(`This can’t be saved: ${checked.problem}.`);
  putChange(tx, checked.value);
  enqueue(tx, checked.value, replaced);
}

/** Returns the edits that undo these. */
export async function writeEdits(
  tx: Transaction,
  edits: Edit[],
  now: number,
): Promise<Edit[]> {
  await loadRecords(tx, edits);
  const undo = edits.map(edit => currentAsEdit(tx, edit));
  for (const edit of edits) {
    const replaced = heldVersion(tx, edit)?.updatedAt ?? null;
    stampEdit(tx, edit, replaced, now + tx.sync.clockOffset);
    const day = edit.type === 'logEntry' && !replaced && edit.data?.date;
    if (
      day &&
      Object.keys(tx.get('day', day) ?? {}).length > MOST_ENTRIES_A_DAY
    ) {
      throw new PlainError(
        `A day holds at most ${MOST_ENTRIES_A_DAY} entries.`,
      );
    }
  }
  return undo;
}

export async function settleRejected(
  tx: Transaction,
  record: RecordKey,
  choice: 'retry' | 'discard',
): Promise<void> {
  await loadRecords(tx, [record]);
  if (!tx.find('rejected', keyOf(record))) return;
  if (choice === 'retry') {
    tx.shelve('rejected', keyOf(record), null);
  } else {
    // A deletion older than everything loses, and the server sends its own version back.
    putChange(tx, deletionOf(record, instantOf(0)));
  }
  enqueue(tx, record, null);
}
