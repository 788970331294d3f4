import { once } from 'es-toolkit';
import pluralize from 'pluralize';
import { isSameBarcode } from './barcodes';
import { serveAgain, type FoodPortion } from './entries';
import { foodFromSnapshot, type OwnFoods } from './foods';
import { slotKey, type FoodUse } from './recents';
import {
  compareText,
  type Food,
  type FoodSnapshot,
  type SavedMeal,
} from './records';
import type { Ask } from './serving';
import { foldText, wordsOf } from './text';

/** The foods that a device knows without the network. */
export interface LibraryContents {
  own: readonly Food[];
  ownFoods: OwnFoods;
  deletedIds: ReadonlySet<string>;
  opened: ReadonlyMap<string, Food>;
  uses: ReadonlyMap<string, FoodUse>;
  meals: readonly SavedMeal[];
}

const searchTexts = new WeakMap<object, string>();

function searchTextOf(
  named: Pick<FoodSnapshot, 'name'> & { brand?: string | null },
): string {
  const text =
    searchTexts.get(named) ??
    ` ${wordsOf(`${named.name} ${named.brand ?? ''}`).join(' ')}`;
  searchTexts.set(named, text);
  return text;
}

/** Each typed word starts a word of the name. Scripts without spaces match anywhere. */
export function matcherFor(query: string) {
  const wanted = wordsOf(query).map(word =>
    /^[a-z\d]/.test(word)
      ? [
          word,
          pluralize.plural(word),
          word.length > 3 ? pluralize.singular(word) : word,
        ].map(form => ` ${form}`)
      : [word],
  );
  const symbols = wanted.length === 0 ? foldText(query).trim() : '';
  return (named: Parameters<typeof searchTextOf>[0]) =>
    named.name.includes(symbols) &&
    wanted.every(forms =>
      forms.some(form => searchTextOf(named).includes(form)),
    );
}

export function createFoodLibrary({
  own,
  ownFoods,
  deletedIds,
  opened,
  uses,
  meals,
}: LibraryContents) {
  const inMeals = once(() => {
    const oldestFirst = [...meals].sort((a, b) =>
      compareText(a.updatedAt, b.updatedAt),
    );
    return new Map<string, FoodPortion & { usedAt: string }>(
      oldestFirst.flatMap(meal =>
        meal.items.map(
          item => [item.foodId, { ...item, usedAt: meal.updatedAt }] as const,
        ),
      ),
    );
  });

  /** This very food, even where the user has an edited copy of it. */
  function find(id: string): Food | undefined {
    const mine = ownFoods.get(id);
    if (mine?.id === id) return mine;
    if (deletedIds.has(id)) return undefined;
    const stored = opened.has(id) ? null : (uses.get(id) ?? inMeals().get(id));
    return stored
      ? foodFromSnapshot(id, stored.food, 'database')
      : opened.get(id);
  }

  const preferred = (id: string) => ownFoods.get(id) ?? find(id);

  return {
    find,
    preferred,

    /** The last logged serving of the food or its original. A saved meal's is the fallback. */
    getLastServingRequest(food: Food): Ask | null {
      const findLatest = (
        portions: ReadonlyMap<string, FoodPortion & { usedAt: string }>,
      ) =>
        [food.id, food.copiedFromId ?? '']
          .flatMap(id => portions.get(id) ?? [])
          .sort((a, b) => compareText(b.usedAt, a.usedAt))[0];
      const last = findLatest(uses) ?? findLatest(inMeals());
      return last ? serveAgain(last, new Map([[last.foodId, food]])).ask : null;
    },

    /** This slot's first, then the latest. */
    recent(query: string, slotId: string | null, limit: number): Food[] {
      const slot = slotKey(slotId);
      const matches = matcherFor(query);
      const ranked = [...uses.values()].sort(
        (a, b) =>
          compareText(b.inSlot[slot] ?? '', a.inSlot[slot] ?? '') ||
          compareText(b.usedAt, a.usedAt),
      );
      const found = new Map<string, Food>();
      for (const use of ranked) {
        if (found.size === limit) break;
        const food =
          matches(ownFoods.get(use.foodId) ?? use.food) &&
          preferred(use.foodId);
        if (food) found.set(food.id, food);
      }
      return [...found.values()];
    },

    mine: (query: string) =>
      own
        .filter(matcherFor(query))
        .sort((a, b) => compareText(b.updatedAt, a.updatedAt)),

    /** Database foods opened on this device, or logged or put in a meal on any. */
    cached(query: string): Food[] {
      const matches = matcherFor(query);
      const ids = [
        ...[...opened.values()].filter(matches).map(food => food.id),
        ...[...uses.values(), ...inMeals().values()]
          .filter(use => matches(use.food))
          .map(use => use.foodId),
      ];
      return [...new Set(ids)]
        .flatMap(id => find(id) ?? [])
        .filter(food => food.source === 'database');
    },

    withBarcode(digits: string) {
      const hasCode = (food: Food) =>
        !!food.barcode && isSameBarcode(food.barcode, digits);
      return {
        mine: own.find(hasCode),
        cached: [...opened.values()].find(hasCode),
      };
    },
  };
}
