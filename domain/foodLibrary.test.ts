import {
  buildFood,
  buildMacros,
  CHICKEN,
  OATS,
  RICE,
  serveByAmount,
  serveByDriver,
} from '../test/support/foods';
import {
  buildEntryRecord,
  buildMealRecord,
  flattenRecord,
} from '../test/support/records';
import { createFoodLibrary, matcherFor } from './foodLibrary';
import { indexOwnFoods, ownVersionOf } from './foods';
import { withUse } from './recents';

function buildLibrary({ own = [], entries = [], meals = [], deletedIds = [] }) {
  const uses = new Map();
  for (const { data, updatedAt } of entries)
    uses.set(data.foodId, withUse(uses.get(data.foodId), data, updatedAt));
  return createFoodLibrary({
    own,
    ownFoods: indexOwnFoods(own),
    deletedIds: new Set(deletedIds),
    opened: new Map(),
    uses,
    meals: meals.map(flattenRecord),
  });
}

const buildEntry = (food, slotId = null) =>
  buildEntryRecord(serveByAmount(food, 100), { slotId });
const getRecentIds = (library, slotId = null) =>
  library.recent('', slotId, 10).map(food => food.id);

test.each([
  ['creme', 'Crème fraîche', true],
  ['the', 'Thé vert', true],
  ['breast chick', 'Chicken breast', true],
  ['eggs', 'Egg, whole', true],
  ['berry', 'Berries, mixed', true],
  ['豆腐', '木綿豆腐', true],
  ['%', 'Milk 2%', true],
  ['%', 'Milk', false],
  ['ice', 'Rice', false],
])('matcherFor("%s") on "%s" is %s', (query, name, expected) => {
  expect(matcherFor(query)({ name })).toBe(expected);
});

describe('recent', () => {
  test('lists the slot’s foods first, then the most recent', () => {
    const library = buildLibrary({
      entries: [
        buildEntry(OATS, 'breakfast'),
        buildEntry(RICE),
        buildEntry(CHICKEN),
      ],
    });
    expect(getRecentIds(library, 'breakfast')).toEqual([
      OATS.id,
      CHICKEN.id,
      RICE.id,
    ]);
  });

  test('substitutes the edited copy of a database food', () => {
    const copy = ownVersionOf({ ...RICE, source: 'database' });
    expect(
      getRecentIds(buildLibrary({ own: [copy], entries: [buildEntry(RICE)] })),
    ).toEqual([copy.id]);
  });

  test('omits a deleted food', () => {
    expect(
      getRecentIds(
        buildLibrary({ entries: [buildEntry(RICE)], deletedIds: [RICE.id] }),
      ),
    ).toEqual([]);
  });
});

describe('getLastServingRequest', () => {
  const logged = serveByDriver(CHICKEN, 'protein', 40);
  const inMeal = serveByAmount(CHICKEN, 6, 'oz');

  test('prefers the last logged serving to a meal saved later', () => {
    const library = buildLibrary({
      entries: [buildEntryRecord(logged)],
      meals: [buildMealRecord('Prep', [inMeal])],
    });
    expect(library.getLastServingRequest(CHICKEN)).toEqual(logged.ask);
  });

  test('uses a saved meal’s serving for a food that was never logged', () => {
    expect(
      buildLibrary({
        meals: [buildMealRecord('Prep', [inMeal])],
      }).getLastServingRequest(CHICKEN),
    ).toEqual(inMeal.ask);
  });
});

test('withBarcode finds the user’s food under another spelling of its code', () => {
  const food = buildFood('Crackers', buildMacros(9, 70, 12), {
    barcode: '0060383042400',
  });
  expect(buildLibrary({ own: [food] }).withBarcode('060383042400').mine).toBe(
    food,
  );
});
