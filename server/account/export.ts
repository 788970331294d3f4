import { stringify } from 'csv-stringify/sync';
import { isRetiredOn, OTHER_SLOT_NAME } from '@domain/dayLog';
import { caloriesOf } from '@domain/macros';
import { instantOf, type LogEntry, type RecurringMeal } from '@domain/records';
import { RECORD_TYPES } from '@domain/schemas/changes';
import type { ServerServices } from '../services';
import type { Account } from '../stores';
import { userOf } from './user';

const COLUMNS = [
  'Date',
  'Meal',
  'Food',
  'Brand',
  'Amount',
  'Unit',
  'Protein (g)',
  'Carbs (g)',
  'Fat (g)',
  'Calories (kcal)',
];

/** The log, a row per food. A macro that is not counted is an empty cell. */
export async function* exportCsv({ stores }: ServerServices, account: Account) {
  const slots = new Map<string | null, RecurringMeal>();
  for await (const page of stores.records.pages(account.id, 'recurringMeal')) {
    for (const { id, data } of page) slots.set(id, data);
  }
  const slotName = ({ slotId, date }: LogEntry) => {
    const slot = slots.get(slotId);
    return slot && !isRetiredOn(slot, date) ? slot.name : OTHER_SLOT_NAME;
  };

  // The byte order mark is what makes Excel read UTF-8.
  yield stringify([COLUMNS], { bom: true });
  for await (const page of stores.records.pages(account.id, 'logEntry')) {
    yield stringify(
      page.map(({ data: entry }) => [
        entry.date,
        slotName(entry),
        entry.food.name,
        entry.food.brand,
        entry.amount,
        entry.unit,
        entry.protein,
        entry.carb,
        entry.fat,
        caloriesOf(entry),
      ]),
      { escape_formulas: true, quoted_match: /[;\t\r]/ },
    );
  }
}

export async function* exportJson(
  { stores, now }: ServerServices,
  account: Account,
) {
  const head = JSON.stringify({
    exportedAt: instantOf(now()),
    user: userOf(account, now()),
    subscriptions: account.subscriptions,
  });
  yield `${head.slice(0, -1)},"records":[`;
  let separator = '\n';
  for (const type of RECORD_TYPES) {
    for await (const page of stores.records.pages(account.id, type)) {
      yield separator + page.map(record => JSON.stringify(record)).join(',\n');
      separator = ',\n';
    }
  }
  yield '\n]}\n';
}
