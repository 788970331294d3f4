import { and, getTableColumns } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { groupBy, mapValues, omit, partition } from 'es-toolkit';
import type { Instant, RecordType, Version } from '@domain/records';
import { RECORD_TYPES } from '@domain/schemas/changes';
import type { NumberedChange } from '../../stores';
import {
  dailyGoals,
  logEntries,
  mealItems,
  meals,
  recurringMeals,
  settings,
  slotGoals,
  userFoods,
  type versions,
} from '../schema/records';
import {
  amongIds,
  insertRows,
  ofUser,
  prepareRowStatements,
  type RecordTable,
} from './rowStatements';

/** A table's columns are its record's fields, after `userId` and `id`. */
export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  settings,
  dailyGoal: dailyGoals,
  recurringMeal: recurringMeals,
  slotGoal: slotGoals,
  food: userFoods,
  meal: meals,
  logEntry: logEntries,
};

interface RecordHeader {
  id: string;
  updatedAt: Instant;
}

export type VersionRow = typeof versions.$inferSelect;

const serializeVersionRows = (userId: string, changes: NumberedChange[]) =>
  JSON.stringify(
    changes.map(({ change, seq, revised }): VersionRow => {
      const { type, id, updatedAt } = change;
      const deleted = 'deleted' in change;
      return { userId, type, id, updatedAt, seq, revised, deleted };
    }),
  );

/** Moves records' data in and out of their typed tables. */
export function recordTables(db: NodePgDatabase) {
  const tables = mapValues(RECORD_TABLES, table =>
    prepareRowStatements(db, table),
  );
  const ofMeals = and(ofUser(mealItems), amongIds(mealItems.mealId));
  const items = {
    get: db
      .select(omit(getTableColumns(mealItems), ['userId', 'position']))
      .from(mealItems)
      .where(ofMeals)
      .orderBy(mealItems.position)
      .prepare('get_meal_items'),
    put: insertRows(db, mealItems).prepare('put_meal_items'),
    remove: db.delete(mealItems).where(ofMeals).prepare('remove_meal_items'),
  };

  async function replaceItems(userId: string, saved: Version<'meal'>[]) {
    const rows = saved.flatMap(({ data }) =>
      data.items.map((item, position) => ({ ...item, userId, position })),
    );
    await items.remove.execute({ userId, ids: saved.map(meal => meal.id) });
    await items.put.execute({ rows: JSON.stringify(rows) });
  }

  return {
    async write(
      userId: string,
      changes: NumberedChange[],
      counter: number,
    ): Promise<void> {
      for (const type of RECORD_TYPES) {
        const [deletions, upserts] = partition(
          changes.filter(({ change }) => change.type === type),
          ({ change }) => 'deleted' in change,
        );
        if (deletions.length > 0) {
          await tables[type].remove.execute({
            userId,
            counter,
            versionRows: serializeVersionRows(userId, deletions),
            ids: deletions.map(({ change }) => change.id),
          });
        }
        if (upserts.length > 0) {
          const records = upserts.map(({ change }) => change as Version);
          await tables[type].put.execute({
            userId,
            counter,
            versionRows: serializeVersionRows(userId, upserts),
            rows: JSON.stringify(
              records.map(({ id, data }) => ({ ...data, userId, id })),
            ),
          });
          if (type === 'meal')
            await replaceItems(userId, records as Version<'meal'>[]);
        }
      }
    },

    /** Returns the records in the order of `headers`. */
    async read<T extends RecordType>(
      userId: string,
      type: T,
      headers: RecordHeader[],
    ): Promise<Version<T>[]> {
      if (headers.length === 0) return [];
      const filter = { userId, ids: headers.map(({ id }) => id) };
      const rows = await tables[type].get.execute(filter);
      const dataById = new Map(rows.map(row => [row.id, row.data]));
      const itemsByMealId = groupBy(
        type === 'meal' ? await items.get.execute(filter) : [],
        item => item.mealId,
      );
      return headers.map(({ id, updatedAt }) => {
        let data = dataById.get(id);
        if (type === 'food') data = { ...data, id, updatedAt, ownerId: userId };
        if (type === 'meal') data = { ...data, items: itemsByMealId[id] ?? [] };
        return { type, id, updatedAt, data: data as object } as Version<T>;
      });
    },
  };
}
