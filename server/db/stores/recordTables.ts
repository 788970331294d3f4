import { and, getTableColumns } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { groupBy, mapValues, omit } from 'es-toolkit';
import type { Change, Instant, RecordType, Version } from '@domain/records';
import { RECORD_TYPES } from '@domain/schemas/changes';
import {
  dailyGoals,
  logEntries,
  mealItems,
  meals,
  recurringMeals,
  settings,
  slotGoals,
  userFoods,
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
    async write(userId: string, changes: Change[]): Promise<void> {
      const live = changes.filter(change => 'data' in change);
      for (const type of RECORD_TYPES) {
        const ids = changes
          .filter(change => change.type === type && 'deleted' in change)
          .map(({ id }) => id);
        const rows = live
          .filter(change => change.type === type)
          .map(({ id, data }) => ({ ...data, userId, id }));
        if (ids.length > 0) await tables[type].remove.execute({ userId, ids });
        if (rows.length > 0)
          await tables[type].put.execute({ rows: JSON.stringify(rows) });
      }
      const savedMeals = live.filter(change => change.type === 'meal');
      if (savedMeals.length > 0) await replaceItems(userId, savedMeals);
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
