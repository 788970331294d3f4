import { isEqual } from 'es-toolkit';
import { converts } from '../conversion';
import type { Destination } from '../dayLog';
import { Exact } from '../decimal';
import { entryOf, serveAgain, type Helping, type NewEntry } from '../entries';
import { snapshotOf, type OwnFoods } from '../foods';
import { numberProblem } from '../forms/fields';
import { totalOf, type Macros } from '../macros';
import { numberIn } from '../numbers';
import type { Edit, Food, Meal, MealItem, SavedMeal } from '../records';
import {
  computeServing,
  portionOf,
  refusalMessage,
  type Ask,
} from '../serving';

const MOST_PORTIONS = 100;

type StoredGoal = Pick<Meal, 'goalP' | 'goalC' | 'goalF'>;

export const goalOfMeal = (meal: StoredGoal): Macros => ({
  protein: meal.goalP,
  carb: meal.goalC,
  fat: meal.goalF,
});

export const storedGoal = (goal: Macros): StoredGoal => ({
  goalP: goal.protein,
  goalC: goal.carb,
  goalF: goal.fat,
});

export const helpingsOf = (meal: Meal, ownFoods: OwnFoods) =>
  meal.items.map(item => serveAgain(item, ownFoods));

export const totalOfHelpings = (helpings: readonly Helping[]) =>
  totalOf(helpings.map(helping => helping.serving));

export function itemOf(
  { foodId, food, ask, serving }: Helping,
  {
    id,
    mealId,
    order,
    locked,
  }: Pick<MealItem, 'id' | 'mealId' | 'order' | 'locked'>,
): MealItem {
  return {
    id,
    mealId,
    order,
    locked,
    foodId,
    mode: ask.mode,
    ...portionOf(ask, serving),
    food: snapshotOf(food),
  };
}

export const putMeal = (id: string, data: Meal | null): Edit => ({
  type: 'meal',
  id,
  data,
});

/** The amounts are multiplied, and the macros follow from them. */
export function inPortions(
  helpings: Helping[],
  typed: string,
): { helpings: Helping[]; multiple: number; problem: string | null } {
  const multiple = numberIn(typed) ?? 1;
  const refuse = (problem: string) => ({ helpings: [], multiple, problem });
  const wrongNumber = numberProblem(typed, { most: MOST_PORTIONS });
  if (wrongNumber) return refuse(wrongNumber);
  if (multiple === 1) return { helpings, multiple, problem: null };

  const multiplied: Helping[] = [];
  for (const helping of helpings) {
    const amount = new Exact(helping.serving.amount).times(multiple).toNumber();
    const ask: Ask = { mode: 'amount', amount, unit: helping.ask.unit };
    const serving = computeServing(helping.food, ask);
    if ('refused' in serving)
      return refuse(
        `${helping.food.name}: ${refusalMessage(serving.refused, ask)}`,
      );
    multiplied.push({ ...helping, ask, serving });
  }
  return { helpings: multiplied, multiple, problem: null };
}

export const entriesOfMeal = (
  helpings: Helping[],
  to: Destination,
  source: { mealId: string | null; multiple: number },
): NewEntry[] =>
  helpings.map(helping => ({
    ...entryOf(helping, to),
    sourceMealId: source.mealId,
    mealMultiple: source.multiple,
  }));

/**
 * When a food is deleted, or stops converting, the meals that followed it keep
 * the values that they last showed, not the ones that they were saved with.
 */
export function keepInMeals(
  meals: readonly SavedMeal[],
  before: Food,
  after: Food | null,
): Edit[] {
  const following = new Map([[before.id, before]]);
  return meals.flatMap(meal => {
    const items = meal.items.map(item =>
      item.foodId === before.id && !(after && converts(after, item.unit))
        ? itemOf(serveAgain(item, following), item)
        : item,
    );
    return isEqual(items, meal.items)
      ? []
      : putMeal(meal.id, { ...meal, items });
  });
}
