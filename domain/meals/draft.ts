import * as yup from 'yup';
import { converts } from '../conversion';
import { serveAgain, type Helping } from '../entries';
import { snapshotOf, type OwnFoods } from '../foods';
import { askToForm, readAsk, type AskForm } from '../forms/askForm';
import { textField } from '../forms/fields';
import { LIMITS } from '../limits';
import { NO_MACROS, type Macros } from '../macros';
import type { FoodSnapshot, Instant, Meal } from '../records';
import { tidyText } from '../text';
import { goalOfMeal, itemOf, storedGoal } from './meal';

/** The id of the draft that is not a saved meal yet. */
export const NEW_MEAL = 'new';

export interface DraftItem {
  id: string;
  foodId: string;
  food: FoodSnapshot;
  form: AskForm;
  locked: boolean;
}

/** A meal in the builder, exactly as typed. */
export interface MealDraft {
  name: string;
  goal: Macros;
  items: DraftItem[];
}

export const EMPTY_DRAFT: MealDraft = { name: '', goal: NO_MACROS, items: [] };

export const mealNameForm = yup.object({
  name: textField(LIMITS.mealName, 'Give the meal a name'),
});

export const draftItemOf = (
  id: string,
  { foodId, food, ask }: Helping,
  locked = false,
): DraftItem => ({
  id,
  foodId,
  food: snapshotOf(food),
  form: askToForm(ask),
  locked,
});

export const draftOf = (meal: Meal, ownFoods: OwnFoods): MealDraft => ({
  name: meal.name,
  goal: goalOfMeal(meal),
  items: meal.items.map(item =>
    draftItemOf(item.id, serveAgain(item, ownFoods), item.locked),
  ),
});

export interface DraftRow {
  item: DraftItem;
  food: FoodSnapshot;
  /** Null while the row has a problem. */
  helping: Helping | null;
  problem: string | null;
}

export function readDraftItem(item: DraftItem, ownFoods: OwnFoods): DraftRow {
  const own = ownFoods.get(item.foodId);
  const follows =
    own &&
    (converts(own, item.form.unit) || !converts(item.food, item.form.unit));
  const { foodId, food } = follows ? { foodId: own.id, food: own } : item;
  const reading = readAsk(food, item.form);
  return 'problem' in reading
    ? { item, food, helping: null, problem: reading.problem }
    : { item, food, helping: { foodId, food, ...reading }, problem: null };
}

export function itemCountProblem(count: number): string | null {
  if (count > LIMITS.mealItems)
    return `A meal holds at most ${LIMITS.mealItems} foods`;
  return count === 0 ? 'A meal needs at least one food' : null;
}

/** Why these rows can't be served, or null. */
export function rowsProblem(rows: readonly DraftRow[]): string | null {
  const wrong = rows.find(row => row.problem);
  return wrong
    ? `Check ${wrong.food.name} first`
    : itemCountProblem(rows.length);
}

export const helpingsInRows = (rows: readonly DraftRow[]) =>
  rows.flatMap(row => row.helping ?? []);

export function mealFromDraft(
  draft: MealDraft,
  rows: readonly DraftRow[],
  mealId: string,
  createdAt: Instant,
): Meal {
  return {
    name: tidyText(draft.name),
    ...storedGoal(draft.goal),
    createdAt,
    items: rows.flatMap(({ item, helping }, order) =>
      helping ? itemOf(helping, { ...item, mealId, order }) : [],
    ),
  };
}
