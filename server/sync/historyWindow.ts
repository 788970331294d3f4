import { firstFreeDay } from '@domain/caps';
import { instantOf } from '@domain/records';
import type { NumberedChange } from '../stores';
import type { Cursor } from './cursor';

/** The date is taken in the last time zone, so that no device is short a day. */
const LAST_ZONE_MS = 12 * 60 * 60_000;

/**
 * A free account's old entries stay off its other devices. An edit made since
 * the device joined goes through, because the device may hold what it replaces.
 */
export function visibleTo(cursor: Cursor, now: number) {
  const firstDay = firstFreeDay(instantOf(now - LAST_ZONE_MS).slice(0, 10));
  return ({ change, seq, revised }: NumberedChange) =>
    cursor.premium ||
    !('data' in change) ||
    change.type !== 'logEntry' ||
    change.data.date >= firstDay ||
    (revised && seq > cursor.joinedAt);
}
