import { convertAmount, withOwnUnit, withWeight } from './conversion';
import type { Measure } from './records';
import type { Servable } from './serving';
import { unitKind } from './units';

type Reference = Pick<Servable, 'refAmount' | 'unit'>;

/** The user's answer for a unit that a food could not be measured in. */
export interface UnitLesson {
  weights: Measure[];
  reference?: { from: Reference; to: Reference };
}

/** Says the reference amount in another unit, and keeps any weight that this reveals. */
export function referenceLesson(food: Servable, to: Reference): UnitLesson {
  const from = { refAmount: food.refAmount, unit: food.unit };
  const [grams] = [from, to].flatMap(
    side => convertAmount(food, side.refAmount, side.unit, 'g') ?? [],
  );
  const weights = [from, to].flatMap(({ refAmount, unit }) =>
    grams && unitKind(unit) !== 'mass'
      ? { unit, grams: grams.div(refAmount).toSignificantDigits(9).toNumber() }
      : [],
  );
  return { weights, reference: { from, to } };
}

export function learn<T extends Servable>(
  food: T,
  { weights, reference }: UnitLesson,
): T {
  const weighed = weights.reduce(withWeight, food);
  // An older snapshot or an edited copy may have its macros per another amount.
  return reference?.from.refAmount === food.refAmount &&
    reference.from.unit === food.unit
    ? {
        ...withOwnUnit(weighed, reference.to.unit),
        refAmount: reference.to.refAmount,
      }
    : weighed;
}
