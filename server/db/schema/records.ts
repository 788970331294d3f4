import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { LIMITS } from '@domain/limits';
import { byMacro, MACROS } from '@domain/macros';
import {
  DEFAULT_UNITS,
  FOOD_SOURCES,
  ITEM_MODES,
  type FoodSnapshot,
  type Measure,
  type RecordType,
} from '@domain/records';
import { owner } from './accounts';
import {
  aboveZero,
  instant,
  lengthUpTo,
  notNegative,
  quantity,
} from './columns';

export const defaultUnit = pgEnum('default_unit', DEFAULT_UNITS);
export const foodSource = pgEnum('food_source', FOOD_SOURCES);
export const itemMode = pgEnum('item_mode', ITEM_MODES);
export const macro = pgEnum('macro', MACROS);

/** The stamp and place in commit order of every record, deleted ones too. */
export const versions = pgTable(
  'versions',
  {
    userId: owner(),
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    seq: bigint({ mode: 'number' }).notNull(),
    updatedAt: instant().notNull(),
    deleted: boolean().notNull(),
    revised: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id, table.type] }),
    uniqueIndex('versions_in_order').on(table.userId, table.seq),
  ],
);

export const settings = pgTable(
  'settings',
  {
    userId: owner(),
    id: text().notNull(),
    defaultUnit: defaultUnit().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

export const dailyGoals = pgTable(
  'daily_goals',
  {
    userId: owner(),
    id: text().notNull(),
    effectiveFrom: date().notNull(),
    ...byMacro(() => quantity().notNull()),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    check(
      'daily_goals_macros',
      notNegative(table.protein, table.carb, table.fat),
    ),
  ],
);

export const recurringMeals = pgTable(
  'recurring_meals',
  {
    userId: owner(),
    id: uuid().notNull(),
    name: text().notNull(),
    order: integer().notNull(),
    retiredFrom: date(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    check('recurring_meals_name', lengthUpTo(table.name, LIMITS.slotName)),
  ],
);

export const slotGoals = pgTable(
  'slot_goals',
  {
    userId: owner(),
    id: text().notNull(),
    slotId: uuid().notNull(),
    effectiveFrom: date().notNull(),
    ...byMacro(quantity),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    check(
      'slot_goals_macros',
      notNegative(table.protein, table.carb, table.fat),
    ),
  ],
);

export const userFoods = pgTable(
  'user_foods',
  {
    userId: owner(),
    id: uuid().notNull(),
    source: foodSource().notNull(),
    externalId: text(),
    barcode: text(),
    copiedFromId: text(),
    name: text().notNull(),
    brand: text(),
    refAmount: quantity().notNull(),
    unit: text().notNull(),
    gramsPerUnit: quantity(),
    measures: jsonb().$type<Measure[]>().notNull(),
    ...byMacro(quantity),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    check('user_foods_name', lengthUpTo(table.name, LIMITS.foodName)),
    check('user_foods_amounts', aboveZero(table.refAmount, table.gramsPerUnit)),
    check(
      'user_foods_macros',
      notNegative(table.protein, table.carb, table.fat),
    ),
  ],
);

// A record may arrive before the food or slot that it names, so those are not foreign keys.
const portion = () => ({
  foodId: text().notNull(),
  food: jsonb().$type<FoodSnapshot>().notNull(),
  amount: quantity().notNull(),
  unit: text().notNull(),
  driverMacro: macro(),
  driverGrams: quantity(),
});

export const meals = pgTable(
  'meals',
  {
    userId: owner(),
    id: uuid().notNull(),
    name: text().notNull(),
    goalP: quantity(),
    goalC: quantity(),
    goalF: quantity(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    check('meals_name', lengthUpTo(table.name, LIMITS.mealName)),
    check('meals_goal', notNegative(table.goalP, table.goalC, table.goalF)),
  ],
);

export const mealItems = pgTable(
  'meal_items',
  {
    userId: uuid().notNull(),
    mealId: uuid().notNull(),
    position: integer().notNull(),
    id: text().notNull(),
    order: integer().notNull(),
    mode: itemMode().notNull(),
    locked: boolean().notNull(),
    ...portion(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.mealId, table.position] }),
    foreignKey({
      columns: [table.userId, table.mealId],
      foreignColumns: [meals.userId, meals.id],
    }).onDelete('cascade'),
    check('meal_items_amounts', aboveZero(table.amount, table.driverGrams)),
    check(
      'meal_items_driver',
      sql`${table.mode} = 'amount' or num_nulls(${table.driverMacro}, ${table.driverGrams}) = 0`,
    ),
  ],
);

export const logEntries = pgTable(
  'log_entries',
  {
    userId: owner(),
    id: uuid().notNull(),
    date: date().notNull(),
    slotId: uuid(),
    ...portion(),
    ...byMacro(quantity),
    sourceMealId: uuid(),
    mealMultiple: quantity(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('log_entries_as_eaten').on(
      table.userId,
      table.date,
      table.createdAt,
      table.id,
    ),
    check(
      'log_entries_amounts',
      aboveZero(table.amount, table.driverGrams, table.mealMultiple),
    ),
    check(
      'log_entries_macros',
      notNegative(table.protein, table.carb, table.fat),
    ),
  ],
);
