import { v4 as newId } from 'uuid';
import { dayOf } from '@domain/days';
import { entryOf, type Helping } from '@domain/entries';
import { foodFromSnapshot } from '@domain/foods';
import { NO_MACROS, type Macro, type Macros } from '@domain/macros';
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
import { computeServing, type Ask } from '@domain/serving';

type Grams = number | null;
export const macros = <T extends Grams>(protein: T, carb: T, fat: T) => ({
  protein,
  carb,
  fat,
});

/** An hour ago and always later than the last, so that records keep the order they were made in. */
let lastTime = Date.now() - 3_600_000;
export const nextInstant = () => instantOf(++lastTime);

export const version = <T extends RecordType>(
  type: T,
  data: RecordData[T],
  id: string = newId(),
) => ({ type, id, updatedAt: nextInstant(), data }) as Version<T>;

export const saved = <T extends RecordType>({
  id,
  updatedAt,
  data,
}: Version<T>) => ({ ...data, id, updatedAt }) as Saved<T>;

export const food = (
  name: string,
  per100g: Macros,
  rest: Partial<Food> = {},
): Food => ({
  ...foodFromSnapshot(
    newId(),
    {
      name,
      brand: null,
      refAmount: 100,
      unit: 'g',
      gramsPerUnit: null,
      measures: [],
      ...per100g,
    },
    'custom',
  ),
  ...rest,
});

// Values from USDA SR28.
export const CHICKEN = food('Chicken breast, roasted', macros(31.02, 0, 3.57));
export const RICE = food('Rice, white, cooked', macros(2.69, 28.17, 0.28), {
  measures: [{ unit: 'cup', grams: 158 }],
});
export const OIL = food('Olive oil', macros(0, 0, 100), {
  measures: [{ unit: 'tbsp', grams: 13.5 }],
});
export const OATS = food('Oats, dry', macros(13.15, 67.7, 6.52));
export const YOGURT = food(
  'Greek yogurt, plain, nonfat',
  macros(10.19, 3.6, 0.39),
);
export const EGG = food('Egg, whole, raw', macros(12.56, 0.72, 9.51), {
  measures: [{ unit: 'egg', grams: 50 }],
});

function helping(of: Food, ask: Ask): Helping {
  const serving = computeServing(of, ask);
  if ('refused' in serving) throw new Error(serving.refused);
  return { foodId: of.id, food: of, ask, serving };
}

export const amountOf = (of: Food, amount: number, unit = 'g') =>
  helping(of, { mode: 'amount', amount, unit });

export const drivenBy = (
  of: Food,
  driverMacro: Macro,
  driverGrams: number,
  unit = 'g',
) => helping(of, { mode: 'driver', driverMacro, driverGrams, unit });

export const foodRecord = (data: Food) => version('food', data, data.id);

export const goalRecord = (
  goal = macros<number>(150, 200, 60),
  effectiveFrom = '2020-01-01',
) => version('dailyGoal', { ...goal, effectiveFrom }, effectiveFrom);

export const entryRecord = (eaten: Helping, rest: Partial<LogEntry> = {}) =>
  version('logEntry', {
    ...entryOf(eaten, { day: dayOf(Date.now()), slotId: null }),
    createdAt: nextInstant(),
    ...rest,
  });

export const slotRecord = (name: string, order = 0) =>
  version('recurringMeal', {
    name,
    order,
    retiredFrom: null,
    createdAt: instantOf(Date.UTC(2020, 0, 1) + order),
  });

export function slotGoalRecord(
  slotId: string,
  goal: Macros,
  effectiveFrom = '2020-01-01',
) {
  const data = { slotId, effectiveFrom, ...goal };
  return version('slotGoal', data, slotGoalId(data));
}

export function mealRecord(
  name: string,
  helpings: Helping[],
  goal: Macros = NO_MACROS,
) {
  const id = newId();
  return version(
    'meal',
    mealFromHelpings(helpings, { id, name, goal }, ++lastTime, newId),
    id,
  );
}

/** One driver per food overshoots this goal: rice has protein and chicken has fat. */
export const prepMeal = (name = 'Prep A') =>
  mealRecord(
    name,
    [
      drivenBy(CHICKEN, 'protein', 50),
      drivenBy(RICE, 'carb', 70),
      drivenBy(OIL, 'fat', 20, 'tbsp'),
    ],
    macros(50, 70, 20),
  );

export function threeMealsADay() {
  const [breakfast, lunch, dinner] = [
    slotRecord('Breakfast', 0),
    slotRecord('Lunch', 1),
    slotRecord('Dinner', 2),
  ];
  return {
    breakfast: breakfast.id,
    lunch: lunch.id,
    dinner: dinner.id,
    records: [
      breakfast,
      lunch,
      dinner,
      slotGoalRecord(breakfast.id, macros(35, 55, 15)),
      slotGoalRecord(lunch.id, macros(50, 70, 20)),
      slotGoalRecord(dinner.id, macros(50, 60, 20)),
    ],
  };
}
