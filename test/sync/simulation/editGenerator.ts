import { range } from 'es-toolkit';
import type { Change, Edit } from '@domain/records';
import { RICE } from '../../support/foods';
import { buildDriverMealRecord } from '../../support/records';
import { buildEntry } from '../../support/syncRecords';
import type { Scheduler } from './scheduler';

export const DAYS = ['2027-01-06', '2027-01-07', '2027-01-08'];

const ENTRY = buildEntry().data;
const MEAL = buildDriverMealRecord().data;

/** Few ids, so that devices often edit the same record. */
const SHARED_ID_INDEXES = range(2);

const formatId = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** Returns a generator of edits. Each one that is not a deletion has a unique marker. */
export function createEditGenerator({ pickItem, isChosen }: Scheduler) {
  let editIndex = SHARED_ID_INDEXES.length;

  return function generateEdit(): Edit {
    const marker = `edit ${++editIndex}`;
    const id = formatId(
      isChosen(0.2) ? editIndex : pickItem(SHARED_ID_INDEXES),
    );
    const date = pickItem(DAYS);
    const items = MEAL.items.filter(() => isChosen(0.3));
    const edit = pickItem<Edit>([
      { type: 'logEntry', id, data: { ...ENTRY, date, unit: marker } },
      { type: 'food', id, data: { ...RICE, name: marker } },
      { type: 'meal', id, data: { ...MEAL, items, name: marker } },
    ]);
    return isChosen(0.2) ? { ...edit, data: null } : edit;
  };
}

/** Null for a deletion. */
export function getMarker(version: Change | Edit): string | null {
  if (!('data' in version) || !version.data) return null;
  if ('name' in version.data) return version.data.name;
  return 'unit' in version.data ? version.data.unit : null;
}
