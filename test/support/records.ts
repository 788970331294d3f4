import { v4 as generateId } from 'uuid';
import { dayOf, shiftDay } from '@domain/days';
import { entryOf, type Helping } from '@domain/entries';
import { NO_MACROS, type Macros } from '@domain/macros';
import { mealFromHelpings } from '@domain/meals/fromSlot';
import {
  instantOf,
  slotGoalId,
  type Food,
  type LogEntry,
  type RecordData,
  type RecordType,
  type Saved,
  type Version,
} from '@domain/records';
import { buildMacros, CHICKEN, OIL, RICE, serveByDriver } from './foods';

const DEFAULT_START_DATE = '2020-01-01';

let lastTimestamp = Date.now() - 3_600_000;
/** Strictly increasing and in the past, so records sort in creation order. */
const getNextTimestamp = () => ++lastTimestamp;

/** The local date `offsetDays` from today. */
export const getRelativeDay = (offsetDays: number) =>
  shiftDay(dayOf(Date.now()), offsetDays);

export const buildRecord = <T extends RecordType>(
  type: T,
  data: RecordData[T],
  id: string = generateId(),
) =>
  ({ type, id, updatedAt: instantOf(getNextTimestamp()), data }) as Version<T>;

/** Converts a sync record to the shape that domain functions and screens take. */
export const flattenRecord = <T extends RecordType>({
  id,
  updatedAt,
  data,
}: Version<T>) => ({ ...data, id, updatedAt }) as Saved<T>;

export const buildFoodRecord = (food: Food) =>
  buildRecord('food', food, food.id);

export const buildGoalRecord = (
  goal = buildMacros<number>(150, 200, 60),
  effectiveFrom = DEFAULT_START_DATE,
) => buildRecord('dailyGoal', { ...goal, effectiveFrom }, effectiveFrom);

export const buildEntryRecord = (
  portion: Helping,
  overrides: Partial<LogEntry> = {},
) =>
  buildRecord('logEntry', {
    ...entryOf(portion, { day: getRelativeDay(0), slotId: null }),
    createdAt: instantOf(getNextTimestamp()),
    ...overrides,
  });

export const buildSlotRecord = (name: string, order = 0) =>
  buildRecord('recurringMeal', {
    name,
    order,
    retiredFrom: null,
    createdAt: instantOf(Date.parse(DEFAULT_START_DATE) + order),
  });

export function buildSlotGoalRecord(
  slotId: string,
  goal: Macros,
  effectiveFrom = DEFAULT_START_DATE,
) {
  const data = { slotId, effectiveFrom, ...goal };
  return buildRecord('slotGoal', data, slotGoalId(data));
}

export function buildMealRecord(
  name: string,
  portions: Helping[],
  goal: Macros = NO_MACROS,
) {
  const id = generateId();
  return buildRecord(
    'meal',
    mealFromHelpings(
      portions,
      { id, name, goal },
      getNextTimestamp(),
      generateId,
    ),
    id,
  );
}

/** One driver macro per food. The totals, 56.7/70/26.8, exceed its 50/70/20 goal. */
export const buildDriverMealRecord = (name = 'Prep A') =>
  buildMealRecord(
    name,
    [
      serveByDriver(CHICKEN, 'protein', 50),
      serveByDriver(RICE, 'carb', 70),
      serveByDriver(OIL, 'fat', 20, 'tbsp'),
    ],
    buildMacros(50, 70, 20),
  );

/** Breakfast 35/55/15, Lunch 50/70/20 and Dinner 50/60/20. */
export function buildThreeSlots() {
  const breakfast = buildSlotRecord('Breakfast', 0);
  const lunch = buildSlotRecord('Lunch', 1);
  const dinner = buildSlotRecord('Dinner', 2);
  return {
    breakfastId: breakfast.id,
    lunchId: lunch.id,
    dinnerId: dinner.id,
    records: [
      breakfast,
      lunch,
      dinner,
      buildSlotGoalRecord(breakfast.id, buildMacros(35, 55, 15)),
      buildSlotGoalRecord(lunch.id, buildMacros(50, 70, 20)),
      buildSlotGoalRecord(dinner.id, buildMacros(50, 60, 20)),
    ],
  };
}
