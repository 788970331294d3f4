import { isEqual } from 'es-toolkit';
import { convertAmount, converts } from '../conversion';
import { formatDay, type Day } from '../days';
import { Exact, roundTo, sum } from '../decimal';
import { asAmount, serveAgain, type Helping } from '../entries';
import type { OwnFoods } from '../foods';
import { macrosOf, type Macros } from '../macros';
import {
  instantOf,
  type Entry,
  type Meal,
  type MealItem,
  type SavedMeal,
} from '../records';
import { driverGramsFor, TYPED_STEP } from '../serving';
import { tidyText } from '../text';
import { helpingsOf, itemOf, storedGoal } from './meal';

export const defaultMealName = (slotName: string, day: Day) =>
  `${slotName} ${formatDay(day, 'd MMM yyyy')}`;

/** The amount that was eaten, with the food's values of today. */
export const helpingEaten = (entry: Entry, ownFoods: OwnFoods) =>
  serveAgain(asAmount(entry), ownFoods);

export const hasChangedSince = (entry: Entry, { serving }: Helping) =>
  !isEqual(macrosOf(entry), macrosOf(serving));

export function mealFromHelpings(
  helpings: Helping[],
  meal: { id: string; name: string; goal: Macros },
  now: number,
  newId: () => string,
): Meal {
  return {
    name: tidyText(meal.name),
    ...storedGoal(meal.goal),
    createdAt: instantOf(now),
    items: helpings.map((helping, order) =>
      itemOf(helping, { id: newId(), mealId: meal.id, order, locked: false }),
    ),
  };
}

const contentsOf = (helpings: Helping[]) =>
  helpings
    .map(
      ({ foodId, ask, serving }) => `${foodId} ${serving.amount} ${ask.unit}`,
    )
    .sort();

/** A saved meal with the same foods and amounts, in any order. */
export function findSameMeal(
  helpings: Helping[],
  meals: readonly SavedMeal[],
  ownFoods: OwnFoods,
) {
  const contents = contentsOf(helpings);
  const foodIds = new Set(helpings.map(helping => helping.foodId));
  return meals.find(
    meal =>
      meal.items.every(
        ({ foodId }) =>
          foodIds.has(foodId) || foodIds.has(ownFoods.get(foodId)?.id ?? ''),
      ) && isEqual(contentsOf(helpingsOf(meal, ownFoods)), contents),
  );
}

interface Eaten {
  item?: MealItem;
  entries: [Entry, ...Entry[]];
}

/** Pairs entries with the items they came from. A meal logged twice has two for each. */
function pairWithItems(
  meal: SavedMeal,
  entries: Entry[],
  ownFoods: OwnFoods,
): Eaten[] {
  const currentId = ({ foodId }: { foodId: string }) =>
    ownFoods.get(foodId)?.id ?? foodId;
  const seen = new Map<string, number>();
  const eaten: Eaten[] = [];
  for (const entry of entries) {
    const foodId = currentId(entry);
    const items =
      entry.sourceMealId === meal.id
        ? meal.items.filter(each => currentId(each) === foodId)
        : [];
    const turn = seen.get(foodId) ?? 0;
    const item = items[turn % items.length];
    if (item) seen.set(foodId, turn + 1);
    const earlier = item && eaten.find(each => each.item === item);
    if (earlier && converts(entry.food, earlier.entries[0].unit))
      earlier.entries.push(entry);
    else eaten.push({ item: earlier ? undefined : item, entries: [entry] });
  }
  return eaten;
}

/** One portion of what was eaten, under the meal's own name, goal and driver modes. */
export function updateFromEntries(
  meal: SavedMeal,
  entries: Entry[],
  ownFoods: OwnFoods,
  newId: () => string,
): Meal {
  const eaten = pairWithItems(meal, entries, ownFoods);
  const multipleOf = (group: Eaten) =>
    sum(group.entries.map(entry => entry.mealMultiple ?? 1));
  const fromMeal = (group: Eaten) => group.entries[0].sourceMealId === meal.id;
  const portions = Math.max(0, ...eaten.filter(fromMeal).map(multipleOf)) || 1;

  const items = eaten.map((group, order) => {
    const {
      item,
      entries: [first],
    } = group;
    const saved = item && serveAgain(item, ownFoods).serving.amount;
    const isAsLogged = (entry: Entry) =>
      entry.unit === item?.unit &&
      entry.amount ===
        roundTo(
          new Exact(saved ?? 0).times(entry.mealMultiple ?? 1),
          TYPED_STEP,
        );
    if (item && group.entries.every(isAsLogged)) return { ...item, order };

    const total = Exact.sum(
      ...group.entries.map(
        entry =>
          convertAmount(entry.food, entry.amount, entry.unit, first.unit) ?? 0,
      ),
    );
    const amount =
      roundTo(
        total.div(fromMeal(group) ? multipleOf(group) : portions),
        TYPED_STEP,
      ) || TYPED_STEP;
    const driverMacro = item?.driverMacro ?? null;
    const driverGrams =
      driverMacro &&
      driverGramsFor(
        helpingEaten(first, ownFoods).food,
        driverMacro,
        amount,
        first.unit,
      );
    const helping = serveAgain(
      { ...first, amount, driverMacro, driverGrams },
      ownFoods,
    );
    return itemOf(helping, {
      id: item?.id ?? newId(),
      mealId: meal.id,
      order,
      locked: item?.locked ?? false,
    });
  });
  return { ...meal, items };
}
