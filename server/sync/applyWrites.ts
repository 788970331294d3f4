import type { Rejection } from '@domain/api';
import { beatsServer, CLOCK_AHEAD, isAhead } from '@domain/merge';
import { keyOf, type Change } from '@domain/records';
import { checkChange } from '@domain/schemas/changes';
import type { LockedRecords } from '../stores';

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

export async function applyWrites(records: LockedRecords, writes: Change[]) {
  const storedTimestamps = await records.getTimestamps(writes);
  const isNewer = (write: Change) =>
    beatsServer(write.updatedAt, storedTimestamps.get(keyOf(write)));
  const won = writes.filter(isNewer);
  const counter = records.counter + won.length;
  if (won.length > 0) {
    await records.put(
      won.map((change, index) => ({
        change,
        seq: records.counter + index + 1,
        revised: storedTimestamps.has(keyOf(change)),
      })),
      counter,
    );
  }
  return { counter, won, lost: writes.filter(write => !isNewer(write)) };
}
