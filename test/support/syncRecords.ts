import { randomUUID } from 'node:crypto';
import { range, sortBy } from 'es-toolkit';
import type { Subscription } from '@domain/api';
import {
  deletionOf,
  instantOf,
  keyOf,
  SETTINGS_ID,
  type Change,
  type LogEntry,
  type RecordData,
  type RecordType,
  type Version,
} from '@domain/records';
import { withReceipt } from '../../dev/receipts';
import { buildMacros, RICE, serveByAmount } from './foods';
import {
  buildDriverMealRecord,
  buildEntryRecord,
  buildFoodRecord,
  buildGoalRecord,
  buildRecord,
  buildSlotGoalRecord,
  buildSlotRecord,
} from './records';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A log entry of 100 g of rice, dated today. */
export const buildEntry = (overrides: Partial<LogEntry> = {}) =>
  buildEntryRecord(serveByAmount(RICE, 100), overrides);

export const buildEntries = (count: number, overrides?: Partial<LogEntry>) =>
  range(count).map(() => buildEntry(overrides));

const addOneSecond = (updatedAt: string) =>
  instantOf(Date.parse(updatedAt) + 1_000);

/** A version of `record` that is one second newer. */
export const buildRevision = <T extends RecordType>(
  record: Version<T>,
  overrides: Partial<RecordData[T]>,
) =>
  ({
    ...record,
    updatedAt: addOneSecond(record.updatedAt),
    data: { ...record.data, ...overrides },
  }) as Version<T>;

/** A deletion of `record` that is one second newer. */
export const buildDeletion = (record: Change) =>
  deletionOf(record, addOneSecond(record.updatedAt));

/** One record of each type, exactly as the server returns it to `ownerId`. */
export function buildRecordOfEachType(ownerId: string): Version[] {
  const slot = buildSlotRecord('Lunch');
  const food = buildFoodRecord({
    ...RICE,
    name: 'Crème brûlée 🍮',
    barcode: '0060383042400',
    protein: 0.046,
    fat: null,
    ownerId,
  });
  return [
    buildRecord('settings', { defaultUnit: 'oz' }, SETTINGS_ID),
    buildGoalRecord(),
    slot,
    buildSlotGoalRecord(slot.id, buildMacros(20, 0, null)),
    { ...food, data: { ...food.data, updatedAt: food.updatedAt } },
    buildDriverMealRecord(),
    buildEntry({ slotId: slot.id, fat: null }),
  ];
}

export const sortByKey = (changes: Change[]) => sortBy(changes, [keyOf]);

/** The data by record key, for comparisons that ignore order and updatedAt. */
export const summarizeEdits = (records: Version[]) =>
  sortBy(records, [keyOf]).map(record => [keyOf(record), record.data]);

/** An active purchase that the stand-in verifier accepts. */
export const buildPurchase = (overrides: Partial<Subscription> = {}) =>
  withReceipt({
    productId: 'monthly',
    originalTransactionId: randomUUID(),
    status: 'active',
    expiresAt: instantOf(Date.now() + 30 * DAY_MS),
    ...overrides,
  });
