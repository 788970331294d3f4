import fc from 'fast-check';
import servingCases from '../test/fixtures/serving-cases.json';
import {
  arbitraryDriverPortion,
  PROPERTY_OPTIONS,
} from '../test/support/arbitraries';
import {
  buildFood,
  buildMacros,
  CHICKEN,
  serveByAmount,
  serveByDriver,
} from '../test/support/foods';
import { convertAmount } from './conversion';
import { computeServing, driverGramsFor } from './serving';
import { unitStep } from './units';

describe('computeServing', () => {
  test.each(servingCases)('$title', ({ food, ask, expect: expected }) => {
    expect(computeServing(food, ask)).toEqual(expected);
  });

  test('a computed amount is within half a step of the exact amount', () => {
    fc.assert(
      fc.property(arbitraryDriverPortion, ({ food, ask, serving }) => {
        const exactGrams = (ask.driverGrams / food[ask.driverMacro]) * 100;
        const exactAmount = convertAmount(
          food,
          exactGrams,
          'g',
          ask.unit,
        ).toNumber();
        expect(Math.abs(serving.amount - exactAmount)).toBeLessThanOrEqual(
          unitStep(ask.unit) / 2 + 1e-9,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a driver serving has the macros of its rounded amount', () => {
    fc.assert(
      fc.property(arbitraryDriverPortion, ({ food, ask, serving }) => {
        expect(serveByAmount(food, serving.amount, ask.unit).serving).toEqual(
          serving,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('one known volume converts every other volume', () => {
    const food = buildFood('Tahini', buildMacros(18, 21, 54), {
      measures: [{ unit: 'tbsp', grams: 10 }],
    });
    expect(
      computeServing(food, { mode: 'amount', amount: 1, unit: 'tsp' }),
    ).toEqual({ amount: 1, ...buildMacros(0.6, 0.7, 1.8) });
  });

  test('does not assume that a millilitre weighs a gram', () => {
    expect(
      computeServing(CHICKEN, { mode: 'amount', amount: 100, unit: 'ml' }),
    ).toEqual({ refused: 'needs_grams_per_unit' });
  });

  test('refuses a computed amount above the limit', () => {
    const food = buildFood('Tea', buildMacros(0.01, 0, 0));
    const ask = {
      mode: 'driver',
      driverMacro: 'protein',
      driverGrams: 40,
      unit: 'g',
    };
    expect(computeServing(food, ask)).toEqual({ refused: 'too_large' });
  });
});

test('driverGramsFor returns a target that reproduces the amount', () => {
  fc.assert(
    fc.property(arbitraryDriverPortion, ({ food, ask, serving }) => {
      const grams = driverGramsFor(
        food,
        ask.driverMacro,
        serving.amount,
        ask.unit,
      );
      expect(
        serveByDriver(food, ask.driverMacro, grams, ask.unit).serving,
      ).toEqual(serving);
    }),
    PROPERTY_OPTIONS,
  );
});
