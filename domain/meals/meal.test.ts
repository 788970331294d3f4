import {
  buildFood,
  buildMacros,
  CHICKEN,
  RICE,
  serveByAmount,
  serveByDriver,
} from '../../test/support/foods';
import { buildMealRecord, flattenRecord } from '../../test/support/records';
import { indexOwnFoods, ownVersionOf } from '../foods';
import { totalOf } from '../macros';
import { entriesOfMeal, helpingsOf, inPortions, keepInMeals } from './meal';

const DESTINATION = { day: '2027-01-07', slotId: null };
const buildMeal = portion => flattenRecord(buildMealRecord('Prep', [portion]));
const getFirstServing = (meal, ownFoods) =>
  helpingsOf(meal, indexOwnFoods(ownFoods))[0].serving;

describe('a meal item', () => {
  const meal = buildMeal(serveByDriver(CHICKEN, 'protein', 40));

  test('follows an edit to the user’s food', () => {
    expect(getFirstServing(meal, [{ ...CHICKEN, protein: 20 }]).amount).toBe(
      200,
    );
  });

  test('follows the edited copy of a database food', () => {
    const copy = {
      ...ownVersionOf({ ...CHICKEN, source: 'database' }),
      fat: null,
    };
    expect(getFirstServing(meal, [copy]).fat).toBeNull();
  });

  test('uses its snapshot when the food is deleted', () => {
    expect(getFirstServing(meal, []).amount).toBe(128.9);
  });

  test('keeps its amount when the food loses the driver macro', () => {
    expect(getFirstServing(meal, [{ ...CHICKEN, protein: null }])).toEqual({
      amount: 128.9,
      ...buildMacros(null, 0, 4.6),
    });
  });

  test('uses its snapshot when its unit no longer converts', () => {
    const riceMeal = buildMeal(serveByAmount(RICE, 1, 'cup'));
    expect(
      getFirstServing(riceMeal, [{ ...RICE, measures: [], carb: 1 }]).carb,
    ).toBe(44.5);
  });

  test('keeps the food’s last values when an edited food is deleted', () => {
    const [edit] = keepInMeals([meal], { ...CHICKEN, protein: 20 }, null);
    expect(getFirstServing(edit.data, []).amount).toBe(200);
  });
});

describe('inPortions', () => {
  const portions = [
    serveByDriver(buildFood('Mince', buildMacros(25, 0, 5)), 'protein', 30),
  ];

  test.each([
    ['½', 15],
    ['1', 30],
    ['1,5', 45],
    ['2', 60],
  ])('a 30 g protein meal logged × %s has %d g', (typed, expectedGrams) => {
    const { helpings, multiple } = inPortions(portions, typed);
    expect(
      totalOf(entriesOfMeal(helpings, DESTINATION, { mealId: null, multiple }))
        .protein,
    ).toBe(expectedGrams);
  });

  test.each([
    ['0', 'Enter more than 0'],
    ['101', 'The most is 100'],
  ])('rejects × %s', (typed, problem) => {
    expect(inPortions(portions, typed)).toMatchObject({
      helpings: [],
      problem,
    });
  });
});
