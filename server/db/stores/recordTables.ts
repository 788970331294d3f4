import { and } from 'drizzle-orm';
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

interface Stamped {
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
      .select()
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

    async read<T extends RecordType>(
      userId: string,
      type: T,
      wanted: Stamped[],
    ): Promise<Version<T>[]> {
      if (wanted.length === 0) return [];
      const chosen = { userId, ids: wanted.map(({ id }) => id) };
      const rows = new Map(
        (await tables[type].get.execute(chosen)).map(row => [row.id, row]),
      );
      const itemRows = groupBy(
        type === 'meal' ? await items.get.execute(chosen) : [],
        item => item.mealId,
      );
      return wanted.map(({ id, updatedAt }) => {
        const data = {
          ...omit(rows.get(id) ?? {}, ['userId', 'id']),
          ...(type === 'food' && { id, updatedAt, ownerId: userId }),
          ...(type === 'meal' && {
            items: (itemRows[id] ?? []).map(item =>
              omit(item, ['userId', 'position']),
            ),
          }),
        };
        return { type, id, updatedAt, data } as Version<T>;
      });
    },
  };
}
