import { buildFood, buildMacros, CHICKEN } from '../../test/support/foods';
import { ownVersionOf } from '../foods';
import { check } from '../schemas/fields';
import { foodForm, foodFromForm, foodToForm, weightProblem } from './foodForm';

const buildForm = (overrides, food = CHICKEN) => ({
  ...foodToForm(food, { isNew: false }),
  ...overrides,
});

test.each([
  ['13,37', '13.37'],
  ['0.046', '0.046'],
])('protein typed as %s reopens as %s', (typed, expected) => {
  const saved = foodFromForm(
    buildForm({ protein: { grams: typed, notCounted: false } }),
    CHICKEN,
  );
  expect(foodToForm(saved, { isNew: false }).protein.grams).toBe(expected);
});

test('"not counted" is stored as null', () => {
  expect(
    foodFromForm(buildForm({ fat: { grams: '5', notCounted: true } }), CHICKEN)
      .fat,
  ).toBeNull();
});

test.each([
  [{ name: ' ' }, 'Give the food a name'],
  [{ name: 'x'.repeat(81) }, 'Use at most 80 characters'],
  [{ refAmount: '0' }, 'Enter more than 0'],
  [{ barcode: '123' }, 'A barcode has 8, 12, 13 or 14 digits'],
  [{ fat: { grams: '', notCounted: false } }, 'Enter a number'],
])('the form rejects %j', (overrides, problem) => {
  expect(check(foodForm, buildForm(overrides))).toEqual({ problem });
});

test('the edited copy of a database food with a long name is valid and keeps the end of the name', () => {
  const original = {
    ...CHICKEN,
    source: 'database',
    name: `${'Beef, chuck, '.repeat(10)}cooked, braised`,
  };
  const { value } = check(foodForm, buildForm({}, ownVersionOf(original)));
  expect(value.name).toMatch(/cooked, braised$/);
});

describe('weightProblem', () => {
  test('accepts macros up to 10% heavier than the food', () => {
    expect(
      weightProblem(buildFood('Sugar', buildMacros(0, 110, 0))),
    ).toBeNull();
  });

  test('rejects macros more than 10% heavier than the food', () => {
    expect(weightProblem(buildFood('Sugar', buildMacros(0.1, 110, 0)))).toMatch(
      /weigh more than 100 g/,
    );
  });
});
