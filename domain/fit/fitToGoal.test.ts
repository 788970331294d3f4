import fc from 'fast-check';
import fitCases from '../../test/fixtures/fit-cases.json';
import {
  arbitraryFood,
  generateDecimals,
  PROPERTY_OPTIONS,
} from '../../test/support/arbitraries';
import {
  buildMacros,
  CHICKEN,
  OIL,
  RICE,
  serveByAmount,
  serveByDriver,
} from '../../test/support/foods';
import { convertAmount } from '../conversion';
import { roundTo } from '../decimal';
import { NO_MACROS, remainingOf } from '../macros';
import { totalOfHelpings } from '../meals/meal';
import { computeServing } from '../serving';
import { unitStep } from '../units';
import { fitToGoal, outOfReach } from './fitToGoal';

const GOAL = buildMacros(50, 70, 20);
const DRIVER_PORTIONS = [
  serveByDriver(CHICKEN, 'protein', 50),
  serveByDriver(RICE, 'carb', 70),
  serveByDriver(OIL, 'fat', 20, 'tbsp'),
];

const fitUnlocked = (portions, goal) =>
  fitToGoal(
    portions.map(portion => ({ ...portion, locked: false })),
    goal,
  );
const getAmounts = portions => portions.map(portion => portion.serving.amount);
const getErrorGrams = (portions, goal) =>
  Math.hypot(...Object.values(remainingOf(goal, totalOfHelpings(portions))));

describe.each(fitCases)(
  '$title',
  ({ items, missAtMost, goal: partialGoal }) => {
    const goal = { ...NO_MACROS, ...partialGoal };
    const fitted = fitToGoal(
      items.map(({ food, amount, unit, locked }) => ({
        ...serveByAmount(food, amount, unit),
        locked,
      })),
      goal,
    ).helpings;

    test(`is within ${missAtMost} g of the goal`, () => {
      expect(getErrorGrams(fitted, goal)).toBeLessThanOrEqual(missAtMost);
    });

    test('keeps locked amounts, and the others on their step and in bounds', () => {
      items.forEach(({ food, unit, locked, amount: originalAmount }, index) => {
        const { amount } = fitted[index].serving;
        const step = unitStep(unit);
        const maxAmount =
          convertAmount(food, 1_000, 'g', unit) ??
          convertAmount(food, 20 * food.refAmount, food.unit, unit);
        const nearestValidAmount = Math.min(
          Math.max(roundTo(amount, step), step),
          maxAmount.toNumber(),
        );
        expect(amount).toBe(locked ? originalAmount : nearestValidAmount);
      });
    });
  },
);

test('reaches any goal that some amounts of the foods produce exactly', () => {
  const grams = generateDecimals(20, 300, 1);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(arbitraryFood, grams, grams), {
        minLength: 1,
        maxLength: 8,
      }),
      rows => {
        const goal = totalOfHelpings(
          rows.map(([food, goalAmount]) => serveByAmount(food, goalAmount)),
        );
        const portions = rows.map(([food, , startAmount]) =>
          serveByAmount(food, startAmount),
        );
        expect(
          getErrorGrams(fitUnlocked(portions, goal).helpings, goal),
        ).toBeLessThanOrEqual(0.5);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('driver items keep their macro, with targets that give the fitted serving', () => {
  const { helpings } = fitUnlocked(DRIVER_PORTIONS, GOAL);
  expect(helpings.map(({ ask }) => ask.driverMacro)).toEqual([
    'protein',
    'carb',
    'fat',
  ]);
  expect(helpings.map(({ food, ask }) => computeServing(food, ask))).toEqual(
    helpings.map(({ serving }) => serving),
  );
});

test('a second fit changes nothing', () => {
  const firstFit = fitUnlocked(DRIVER_PORTIONS, GOAL).helpings;
  expect(getAmounts(fitUnlocked(firstFit, GOAL).helpings)).toEqual(
    getAmounts(firstFit),
  );
});

test('a food that does not affect the goal keeps its amount', () => {
  const { helpings } = fitUnlocked(
    [serveByAmount(CHICKEN, 100), serveByAmount(OIL, 10)],
    buildMacros(62, null, null),
  );
  expect(helpings[1].serving.amount).toBe(10);
});

test('reports a missing goal', () => {
  expect(fitUnlocked(DRIVER_PORTIONS, NO_MACROS).problem).toMatch(
    /^Set a goal first/,
  );
});

test('reports that every food is locked', () => {
  expect(
    fitToGoal([{ ...DRIVER_PORTIONS[0], locked: true }], GOAL).problem,
  ).toMatch(/^Every food is locked/);
});

test('outOfReach names the macro that falls short', () => {
  expect(
    outOfReach([serveByAmount(CHICKEN, 100)], buildMacros(31, 18, null)),
  ).toEqual(['18 g short of carbs: add a food with carbs']);
});
