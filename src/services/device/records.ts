import { withUse } from '@domain/recents';
import {
  keyOf,
  type Change,
  type Edit,
  type RecordKey,
  type Version,
} from '@domain/records';
import { RECORD_TYPES } from '@domain/schemas/changes';
import { keyFor, shelfKey, splitKey, type ShelvedType } from './layout';
import type { Transaction } from './transaction';

function keysTouchedBy(record: RecordKey | Edit): string[] {
  if (record.type !== 'logEntry') return [shelfKey(record.type, record.id)];
  const place = keyFor('entry', record.id);
  return 'data' in record && record.data
    ? [
        place,
        keyFor('day', record.data.date),
        shelfKey('foodUse', record.data.foodId),
        keyFor('mealUse'),
      ]
    : [place];
}

/** Loads all that `heldVersion` and `putChange` need for these records. */
export async function loadRecords(
  tx: Transaction,
  records: (RecordKey | Edit)[],
): Promise<void> {
  await tx.load([keyFor('rejected'), ...records.flatMap(keysTouchedBy)]);
  const days = records.flatMap(
    ({ type, id }) => (type === 'logEntry' && tx.get('entry', id)?.day) || [],
  );
  await tx.load(days.map(day => keyFor('day', day)));
}

export function heldVersion(
  tx: Transaction,
  { type, id }: RecordKey,
): Change | undefined {
  if (type !== 'logEntry') return tx.find(type, id);
  const place = tx.get('entry', id);
  if (!place) return undefined;
  return place.day
    ? tx.get('day', place.day)?.[id]
    : { type, id, updatedAt: place.updatedAt, deleted: true };
}

function noteUse(
  tx: Transaction,
  { data: entry, updatedAt }: Version<'logEntry'>,
): void {
  tx.shelve(
    'foodUse',
    entry.foodId,
    withUse(tx.find('foodUse', entry.foodId), entry, updatedAt),
  );
  const mealId = entry.sourceMealId;
  if (mealId && entry.createdAt > (tx.find('mealUse', mealId) ?? '')) {
    tx.shelve('mealUse', mealId, entry.createdAt);
  }
}

function putEntry(tx: Transaction, change: Change<'logEntry'>): void {
  const { id, updatedAt } = change;
  const oldDay = tx.get('entry', id)?.day;
  if (oldDay) delete tx.editShelf('day', oldDay)[id];
  tx.set('entry', id, {
    day: 'data' in change ? change.data.date : null,
    updatedAt,
  });
  if ('data' in change) {
    tx.editShelf('day', change.data.date)[id] = change;
    noteUse(tx, change);
  }
}

/** The one way in, for the user's writes and the server's alike. */
export function putChange(tx: Transaction, change: Change): void {
  tx.shelve('rejected', keyOf(change), null);
  if (change.type === 'logEntry') putEntry(tx, change);
  else tx.shelve(change.type, change.id, change);
}

export async function everyRecordKey(tx: Transaction): Promise<RecordKey[]> {
  const records: RecordKey[] = [];
  for (const key of await tx.storage.getAllKeys()) {
    const [section, part] = splitKey(key);
    const type = RECORD_TYPES.find(
      (each): each is ShelvedType => each === section,
    );
    if (section === 'entry') records.push({ type: 'logEntry', id: part });
    if (type) {
      await tx.load([key]);
      for (const id of Object.keys(tx.get(type, part) ?? {}))
        records.push({ type, id });
    }
  }
  return records;
}
