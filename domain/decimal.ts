import Decimal from 'decimal.js';

/** Wide enough that a product of five typed numbers is never cut short. */
export const Exact = Decimal.clone({
  precision: 60,
  rounding: Decimal.ROUND_HALF_UP,
});
export type Exact = Decimal;

export function sum(values: readonly number[]): number {
  return values
    .reduce((total, value) => total.plus(value), new Exact(0))
    .toNumber();
}

export function roundTo(value: number | Exact, step: number): number {
  return new Exact(value).toNearest(step).toNumber();
}
