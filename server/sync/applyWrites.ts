import type { Rejection } from '@domain/api';
import { beatsServer, CLOCK_AHEAD, isAhead } from '@domain/merge';
import { keyOf, type Change } from '@domain/records';
import { checkChange } from '@domain/schemas/changes';
import type { Ledger } from '../stores';

function rejectionOf(sent: unknown, reason: string): Rejection {
  const { type, id } = Object(sent) as Record<string, unknown>;
  const label = (value: unknown) =>
    typeof value === 'string' ? value.slice(0, 100) : '';
  return { type: label(type), id: label(id), reason };
}

/** Sets the bad writes aside, and keeps the latest good one for each record. */
export function screenWrites(sent: unknown[], userId: string, now: number) {
  const latest = new Map<string, Change>();
  const rejected: Rejection[] = [];
  for (const write of sent) {
    const checked = checkChange(write, userId);
    if ('problem' in checked) {
      rejected.push(rejectionOf(write, checked.problem));
    } else if (isAhead(checked.value.updatedAt, now)) {
      rejected.push(rejectionOf(write, CLOCK_AHEAD));
    } else {
      const key = keyOf(checked.value);
      if (beatsServer(checked.value.updatedAt, latest.get(key)?.updatedAt)) {
        latest.set(key, checked.value);
      }
    }
  }
  return { writes: [...latest.values()], rejected };
}

export async function applyWrites(ledger: Ledger, writes: Change[]) {
  const held = await ledger.stamps(writes);
  const wins = (write: Change) =>
    beatsServer(write.updatedAt, held.get(keyOf(write)));
  const won = writes.filter(wins);
  const counter = ledger.counter + won.length;
  if (won.length > 0) {
    await ledger.put(
      won.map((change, index) => ({
        change,
        seq: ledger.counter + index + 1,
        revised: held.has(keyOf(change)),
      })),
      counter,
    );
  }
  return { counter, won, lost: writes.filter(write => !wins(write)) };
}
