import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  arbitraryMacro,
  arbitraryPortion,
  PROPERTY_OPTIONS,
} from '../test/support/arbitraries';
import { buildFood, buildMacros, serveByAmount } from '../test/support/foods';
import { caloriesOf, remainingOf, totalOf } from './macros';

describe('totalOf', () => {
  test('sums the rounded rows: three servings of 3.35 g total 10.2 g', () => {
    const { serving } = serveByAmount(
      buildFood('Milk', buildMacros(3.35, 0, 0)),
      100,
    );
    expect(serving.protein).toBe(3.4);
    expect(totalOf([serving, serving, serving]).protein).toBe(10.2);
  });

  test('counts a macro that is not counted as 0', () => {
    expect(totalOf([buildMacros(1, null, 2), buildMacros(1, 3, null)])).toEqual(
      buildMacros(2, 3, 2),
    );
  });

  test('equals the sum of its rows in integer tenths of a gram', () => {
    fc.assert(
      fc.property(
        fc.array(arbitraryPortion),
        arbitraryMacro,
        (portions, macro) => {
          const rows = portions.map(portion => portion.serving);
          const expectedTenths = sumBy(rows, row =>
            Math.round(row[macro] * 10),
          );
          expect(totalOf(rows)[macro]).toBe(expectedTenths / 10);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('caloriesOf is 4·P + 4·C + 9·F', () => {
  expect(caloriesOf(buildMacros(150, 200, 60))).toBe(1940);
});

test('remainingOf is negative over a target, including a target of 0, and null without one', () => {
  expect(
    remainingOf(buildMacros(0, 200, null), buildMacros(0.1, 230, 5)),
  ).toEqual(buildMacros(-0.1, -30, null));
});
