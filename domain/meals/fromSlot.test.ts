import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { v4 as generateId } from 'uuid';
import {
  arbitraryPortion,
  PROPERTY_OPTIONS,
} from '../../test/support/arbitraries';
import { CHICKEN, OATS, RICE, serveByAmount } from '../../test/support/foods';
import {
  buildDriverMealRecord,
  buildEntryRecord,
  buildMealRecord,
  flattenRecord,
} from '../../test/support/records';
import { indexOwnFoods } from '../foods';
import {
  findSameMeal,
  hasChangedSince,
  helpingEaten,
  updateFromEntries,
} from './fromSlot';
import { entriesOfMeal, helpingsOf, inPortions } from './meal';

const NO_OWN_FOODS = new Map();
const arbitraryPortions = fc.array(arbitraryPortion, { minLength: 1 });

const buildEntry = portion => flattenRecord(buildEntryRecord(portion));
const getQuantities = entries =>
  entries.map(entry =>
    pick(entry, ['foodId', 'amount', 'unit', 'protein', 'carb', 'fat']),
  );

function logMeal(meal, typedMultiple) {
  const { helpings, multiple } = inPortions(
    helpingsOf(meal, NO_OWN_FOODS),
    typedMultiple,
  );
  return entriesOfMeal(
    helpings,
    { day: '2027-01-07', slotId: null },
    { mealId: meal.id, multiple },
  );
}

test('saving a slot and logging that meal reproduces the amounts and macros', () => {
  fc.assert(
    fc.property(arbitraryPortions, portions => {
      const entries = portions.map(buildEntry);
      const ownFoods = indexOwnFoods(portions.map(portion => portion.food));
      const meal = flattenRecord(
        buildMealRecord(
          'Lunch',
          entries.map(entry => helpingEaten(entry, ownFoods)),
        ),
      );
      expect(getQuantities(logMeal(meal, '1'))).toEqual(getQuantities(entries));
    }),
    PROPERTY_OPTIONS,
  );
});

test('hasChangedSince detects a food edited after it was logged', () => {
  const entry = buildEntry(serveByAmount(CHICKEN, 100));
  expect(
    hasChangedSince(
      entry,
      helpingEaten(entry, indexOwnFoods([{ ...CHICKEN, protein: 20 }])),
    ),
  ).toBe(true);
});

describe('updateFromEntries', () => {
  const meal = flattenRecord(buildDriverMealRecord());
  const updateMeal = entries =>
    updateFromEntries(meal, entries, NO_OWN_FOODS, generateId);

  test('changes nothing for any multiple of the meal itself', () => {
    fc.assert(
      fc.property(
        arbitraryPortions,
        fc.constantFrom('1/3', '½', '1', '1½', '2'),
        (portions, multiple) => {
          const original = flattenRecord(buildMealRecord('Prep', portions));
          const entries = logMeal(original, multiple);

          expect(
            updateFromEntries(original, entries, NO_OWN_FOODS, generateId),
          ).toEqual(original);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('changes nothing for a double portion of a driver meal', () => {
    expect(updateMeal(logMeal(meal, '2'))).toEqual(meal);
  });

  test('changes nothing for a meal logged twice to one slot', () => {
    expect(updateMeal([...logMeal(meal, '1'), ...logMeal(meal, '1')])).toEqual(
      meal,
    );
  });

  test('divides a changed amount by the multiple and keeps the driver mode', () => {
    const [chicken, ...otherEntries] = logMeal(meal, '2');
    const [item] = updateMeal([
      { ...chicken, amount: 400 },
      ...otherEntries,
    ]).items;
    expect(item).toMatchObject({
      mode: 'driver',
      driverMacro: 'protein',
      driverGrams: 62.04,
      amount: 200,
    });
  });

  test('adds an extra food per portion', () => {
    const { items } = updateMeal([
      ...logMeal(meal, '2'),
      buildEntry(serveByAmount(OATS, 60)),
    ]);
    expect(items.at(-1)).toMatchObject({
      foodId: OATS.id,
      mode: 'amount',
      amount: 30,
    });
  });
});

describe('findSameMeal', () => {
  const chicken = serveByAmount(CHICKEN, 100);
  const meal = flattenRecord(
    buildMealRecord('Prep', [chicken, serveByAmount(RICE, 200)]),
  );

  test('ignores the order of foods', () => {
    expect(
      findSameMeal([serveByAmount(RICE, 200), chicken], [meal], NO_OWN_FOODS),
    ).toBe(meal);
  });

  test('distinguishes amounts', () => {
    expect(
      findSameMeal([chicken, serveByAmount(RICE, 201)], [meal], NO_OWN_FOODS),
    ).toBeUndefined();
  });
});
