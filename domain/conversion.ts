import { Exact } from './decimal';
import type { Measure } from './records';
import { STANDARD_UNITS, unitKind, unitSize } from './units';

/** What is known about how a food is measured. */
export interface Measured {
  unit: string;
  gramsPerUnit?: number | null;
  measures?: readonly Measure[];
}

/** Kept as a fraction so that callers multiply first and divide last. */
export interface Ratio {
  times: Exact;
  per: Exact;
}

const ratio = (times: number | Exact, per: number | Exact): Ratio => ({
  times: new Exact(times),
  per: new Exact(per),
});

/** The grams in one `unit` of this food, where known. */
function weightOf(food: Measured, unit: string): Ratio | null {
  if (unitKind(unit) === 'mass') return ratio(unitSize(unit), 1);

  const weighed = [
    ...(food.gramsPerUnit
      ? [{ unit: food.unit, grams: food.gramsPerUnit }]
      : []),
    ...(food.measures ?? []),
  ];
  const same = weighed.find(measure => measure.unit === unit);
  if (same) return ratio(same.grams, 1);

  const volume = weighed.find(measure => unitKind(measure.unit) === 'volume');
  return volume && unitKind(unit) === 'volume'
    ? ratio(
        new Exact(volume.grams).times(unitSize(unit)),
        unitSize(volume.unit),
      )
    : null;
}

/** How many `to` make one `from` of this food; null when that needs a weight. */
export function unitRatio(
  food: Measured,
  from: string,
  to: string,
): Ratio | null {
  const kind = unitKind(from);
  if (from === to || (kind !== 'count' && kind === unitKind(to))) {
    return ratio(unitSize(from), unitSize(to));
  }
  const source = weightOf(food, from);
  const target = weightOf(food, to);
  return source && target
    ? ratio(source.times.times(target.per), source.per.times(target.times))
    : null;
}

export const converts = (food: Measured, unit: string) =>
  unitRatio(food, unit, food.unit) !== null;

/** Unrounded. */
export function convertAmount(
  food: Measured,
  amount: number,
  from: string,
  to: string,
): Exact | null {
  const found = unitRatio(food, from, to);
  return found && found.times.times(amount).div(found.per);
}

/** Every unit, the food's own first, whether or not it converts yet. */
export function unitsOffered(food: Measured): string[] {
  const measured = (food.measures ?? []).map(measure => measure.unit);
  return [...new Set([food.unit, ...measured, ...STANDARD_UNITS, 'piece'])];
}

/** The units whose weight must be given before `unit` converts. */
export const unitsToWeigh = (food: Measured, unit: string) =>
  converts(food, unit)
    ? []
    : [food.unit, unit].filter(each => weightOf(food, each) === null);

export function withWeight<T extends Measured>(food: T, weighed: Measure): T {
  if (weighed.unit === food.unit) {
    return { ...food, gramsPerUnit: weighed.grams };
  }
  const others = (food.measures ?? []).filter(
    measure => measure.unit !== weighed.unit,
  );
  return { ...food, measures: [...others, weighed] };
}

/** Gives the food another unit of its own and keeps every weight known. */
export function withOwnUnit<T extends Measured>(food: T, unit: string): T {
  if (unit === food.unit) return food;
  const known = food.measures ?? [];
  const moved = {
    ...food,
    unit,
    gramsPerUnit: known.find(measure => measure.unit === unit)?.grams ?? null,
    measures: known.filter(measure => measure.unit !== unit),
  };
  return food.gramsPerUnit && unitKind(food.unit) !== 'mass'
    ? withWeight(moved, { unit: food.unit, grams: food.gramsPerUnit })
    : moved;
}
