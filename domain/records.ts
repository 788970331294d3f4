import type { Day } from './days';
import type { Macros, Totals } from './macros';
import type { Portion } from './serving';

/** UTC, ISO 8601 with milliseconds. Instants compare and sort as text. */
export type Instant = string;

export const DEFAULT_UNITS = ['g', 'oz'] as const;
export type DefaultUnit = (typeof DEFAULT_UNITS)[number];

export interface Settings {
  defaultUnit: DefaultUnit;
}

export interface DailyGoal extends Totals {
  effectiveFrom: Day;
}

export interface RecurringMeal {
  name: string;
  order: number;
  retiredFrom: Day | null;
  createdAt: Instant;
}

export interface SlotGoal extends Macros {
  slotId: string;
  effectiveFrom: Day;
}

export interface Measure {
  unit: string;
  grams: number;
}

/** All that is needed to show and re-portion a food without its record. */
export interface FoodSnapshot extends Macros {
  name: string;
  brand: string | null;
  refAmount: number;
  unit: string;
  /** The weight of one `unit`, not of the reference amount. */
  gramsPerUnit: number | null;
  measures: Measure[];
}

export const FOOD_SOURCES = ['database', 'custom', 'edited'] as const;

export interface Food extends FoodSnapshot {
  id: string;
  ownerId: string | null;
  source: (typeof FOOD_SOURCES)[number];
  externalId: string | null;
  barcode: string | null;
  copiedFromId: string | null;
  updatedAt: Instant;
}

export const ITEM_MODES = ['amount', 'driver'] as const;

export interface MealItem extends Portion {
  id: string;
  mealId: string;
  foodId: string;
  order: number;
  mode: (typeof ITEM_MODES)[number];
  /** Fit to goal leaves a locked item alone. */
  locked: boolean;
  food: FoodSnapshot;
}

export interface Meal {
  name: string;
  goalP: number | null;
  goalC: number | null;
  goalF: number | null;
  createdAt: Instant;
  items: MealItem[];
}

export interface LogEntry extends Portion, Macros {
  date: Day;
  slotId: string | null;
  foodId: string;
  sourceMealId: string | null;
  mealMultiple: number | null;
  createdAt: Instant;
  food: FoodSnapshot;
}

export interface RecordData {
  settings: Settings;
  dailyGoal: DailyGoal;
  recurringMeal: RecurringMeal;
  slotGoal: SlotGoal;
  food: Food;
  meal: Meal;
  logEntry: LogEntry;
}

export type RecordType = keyof RecordData;

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** One version of a record that exists. */
export type Version<T extends RecordType = RecordType> = {
  [K in T]: { type: K; id: string; updatedAt: Instant; data: RecordData[K] };
}[T];

export type Deletion<T extends RecordType = RecordType> = {
  [K in T]: { type: K; id: string; updatedAt: Instant; deleted: true };
}[T];

export type Change<T extends RecordType = RecordType> =
  Version<T> | Deletion<T>;

/** A change before the device has stamped it. Null data deletes. */
export type Edit = {
  [K in RecordType]: { type: K; id: string; data: RecordData[K] | null };
}[RecordType];

/** A record as screens see it. */
export type Saved<T extends RecordType> = RecordData[T] & {
  id: string;
  updatedAt: Instant;
};

export type Entry = Saved<'logEntry'>;
export type Slot = Saved<'recurringMeal'>;
export type SavedMeal = Saved<'meal'>;

export const SETTINGS_ID = 'settings';

export const slotGoalId = (goal: Pick<SlotGoal, 'slotId' | 'effectiveFrom'>) =>
  `${goal.slotId}:${goal.effectiveFrom}`;

export const keyOf = ({ type, id }: { type: string; id: string }) =>
  `${type}:${id}`;

export const deletionOf = ({ type, id }: RecordKey, updatedAt: Instant) =>
  ({ type, id, updatedAt, deleted: true }) as Deletion;

export const instantOf = (time: Date | number): Instant =>
  new Date(time).toISOString();

export const compareText = (a: string, b: string) =>
  Number(a > b) - Number(a < b);

/** Oldest first, and the same order on every device. */
export const byCreation = (
  a: { createdAt: Instant; id: string },
  b: { createdAt: Instant; id: string },
) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
