import { Exact, roundTo, sum } from './decimal';
import { byMacro, MACRO_STEP, totalOf, type Macros } from './macros';

/**
 * Divides grams by weight so that the shares add up exactly: in whole grams
 * where the total is whole, with the largest remainders rounded up.
 */
function apportion(total: number, weights: number[]): number[] {
  const allWeight = sum(weights);
  if (allWeight === 0) return weights;
  const step = Number.isInteger(total) ? 1 : MACRO_STEP;
  const steps = new Exact(total).div(step).round();
  const exact = weights.map(weight => steps.times(weight).div(allWeight));
  const spare = steps
    .minus(sum(exact.map(share => share.floor().toNumber())))
    .toNumber();
  const roundedUp = [...exact]
    .sort((a, b) => b.mod(1).comparedTo(a.mod(1)))
    .slice(0, spare);
  return exact.map(share =>
    share
      .floor()
      .plus(Number(roundedUp.includes(share)))
      .times(step)
      .toNumber(),
  );
}

export function splitEvenly(daily: Macros, count: number): Macros[] {
  const equal = Array.from({ length: count }, () => 1);
  const shares = byMacro(macro => apportion(daily[macro] ?? 0, equal));
  return equal.map((_, index) =>
    byMacro(macro => shares[macro][index] ?? null),
  );
}

/** Each meal keeps its part of the day. A macro without a goal stays without one. */
export function scaleGoals(
  goals: readonly Macros[],
  before: Macros,
  after: Macros,
): Macros[] {
  const assigned = totalOf(goals);
  const shares = byMacro(macro => {
    const weights = goals.map(goal => goal[macro] ?? 0);
    const from = before[macro];
    if (!from || from === after[macro]) return weights;
    const scaled = new Exact(assigned[macro])
      .times(after[macro] ?? 0)
      .div(from);
    return apportion(roundTo(scaled, MACRO_STEP), weights);
  });
  return goals.map((goal, index) =>
    byMacro(macro =>
      goal[macro] === null ? null : (shares[macro][index] ?? null),
    ),
  );
}
