import fc from 'fast-check';
import {
  generateDecimals,
  PROPERTY_OPTIONS,
} from '../test/support/arbitraries';
import { buildMacros } from '../test/support/foods';
import { totalOf } from './macros';
import { scaleGoals, splitEvenly } from './shares';

const goalGrams = generateDecimals(1, 2_000, 1);
const arbitraryGoal = fc
  .tuple(goalGrams, goalGrams, goalGrams)
  .map(grams => buildMacros(...grams));
const arbitrarySlotCount = fc.integer({ min: 1, max: 12 });

describe('splitEvenly', () => {
  test('uses whole grams for a whole-gram goal', () => {
    expect(splitEvenly(buildMacros(150, 200, 61), 3)).toEqual([
      buildMacros(50, 67, 21),
      buildMacros(50, 67, 20),
      buildMacros(50, 66, 20),
    ]);
  });

  test('returns shares that sum exactly to the goal', () => {
    fc.assert(
      fc.property(arbitraryGoal, arbitrarySlotCount, (goal, slotCount) => {
        expect(totalOf(splitEvenly(goal, slotCount))).toEqual(goal);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('scaleGoals', () => {
  test('keeps each share of the day, and leaves an unset macro unset', () => {
    const scaled = scaleGoals(
      [buildMacros(50, null, 20)],
      buildMacros(150, 200, 60),
      buildMacros(180, 100, 60),
    );
    expect(scaled).toEqual([buildMacros(60, null, 20)]);
  });

  test('keeps a fully assigned day fully assigned', () => {
    fc.assert(
      fc.property(
        arbitraryGoal,
        arbitraryGoal,
        arbitrarySlotCount,
        (oldGoal, newGoal, slotCount) => {
          expect(
            totalOf(
              scaleGoals(splitEvenly(oldGoal, slotCount), oldGoal, newGoal),
            ),
          ).toEqual(newGoal);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
