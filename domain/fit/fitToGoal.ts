import { clamp, sumBy } from 'es-toolkit';
import { convertAmount } from '../conversion';
import { Exact } from '../decimal';
import type { Helping } from '../entries';
import {
  MACRO_LABELS,
  MACROS,
  remainingOf,
  type Macro,
  type Macros,
} from '../macros';
import { totalOfHelpings } from '../meals/meal';
import { formatNumber } from '../numbers';
import { computeServing, driverGramsFor, type Ask } from '../serving';
import { unitStep } from '../units';
import type { Variable } from './leastSquares';
import { solveInWholeSteps } from './wholeSteps';

const MOST_GRAMS = 1_000;
const MOST_REFERENCE_AMOUNTS = 20;
/** A miss up to this is rounding, not something to mend with another food. */
const CLOSE_ENOUGH_GRAMS = 1;
const POLISH_ROUNDS = 3;

export type FitItem = Helping & { locked: boolean };

export type Fit = { helpings: Helping[] } | { problem: string };

function variableOf(
  { food, ask: { unit }, serving }: Helping,
  macros: Macro[],
): Variable {
  const step = unitStep(unit);
  const references =
    convertAmount(food, step, unit, food.unit)?.div(food.refAmount) ??
    new Exact(1);
  const mostSteps =
    convertAmount(food, MOST_GRAMS, 'g', unit)?.div(step) ??
    new Exact(MOST_REFERENCE_AMOUNTS).div(references);
  return {
    effect: macros.map(macro => references.toNumber() * (food[macro] ?? 0)),
    current: serving.amount / step,
    least: 1,
    most: Math.max(1, mostSteps.toDecimalPlaces(9).floor().toNumber()),
  };
}

/** What is shown always comes from the decimal serving math, never from the solver. */
function servedInSteps(helping: Helping, steps: number): Helping {
  const { unit } = helping.ask;
  const ask: Ask = { mode: 'amount', amount: steps * unitStep(unit), unit };
  const serving = computeServing(helping.food, ask);
  return 'amount' in serving ? { ...helping, ask, serving } : helping;
}

function withDriverOf(before: Helping, after: Helping): Helping {
  if (before.ask.mode !== 'driver') return after;
  if (before.serving.amount === after.serving.amount) return before;
  const driverGrams = driverGramsFor(
    after.food,
    before.ask.driverMacro,
    after.serving.amount,
    after.ask.unit,
  );
  return driverGrams
    ? { ...after, ask: { ...before.ask, driverGrams } }
    : after;
}

/** Sets the unlocked amounts so that the totals come nearest to the goal. */
export function fitToGoal(items: readonly FitItem[], goal: Macros): Fit {
  const macros = MACROS.filter(macro => goal[macro] !== null);
  const unlocked = items.filter(item => !item.locked);
  if (macros.length === 0)
    return {
      problem: 'Set a goal first, so that there is something to fit to.',
    };
  if (unlocked.length === 0)
    return {
      problem:
        'Every food is locked. Unlock one so that its serving can change.',
    };

  const left = remainingOf(
    goal,
    totalOfHelpings(items.filter(item => item.locked)),
  );
  const variables = unlocked.map(item => ({
    item,
    ...variableOf(item, macros),
  }));
  const solution = solveInWholeSteps(
    variables,
    macros.map(macro => left[macro] ?? 0),
  );
  const place = (variable: (typeof variables)[number], wanted: number) => {
    const steps = clamp(wanted, variable.least, variable.most);
    return { variable, steps, helping: servedInSteps(variable.item, steps) };
  };
  type Placed = ReturnType<typeof place>;
  const squaredMiss = (all: Placed[]) =>
    sumBy(
      macros,
      macro =>
        ((left[macro] ?? 0) -
          sumBy(all, ({ helping }) => helping.serving[macro] ?? 0)) **
        2,
    );
  const isBetter = (a: Placed[], b: Placed[]) =>
    squaredMiss(a) < squaredMiss(b) - 1e-6;

  // Each row's macros are rounded, so a step up or down can still bring the shown total nearer.
  let best = variables.map((variable, index) =>
    place(variable, solution[index] ?? 1),
  );
  for (let round = 0, moved = true; moved && round < POLISH_ROUNDS; round++) {
    const start = best;
    for (const [index, { variable, steps }] of start.entries()) {
      for (const nudge of squaredMiss(best) > 1e-6 ? [-1, 1] : []) {
        const tried = best.map((each, at) =>
          at === index ? place(variable, steps + nudge) : each,
        );
        if (isBetter(tried, best)) best = tried;
      }
    }
    moved = best !== start;
  }
  const asItIs = variables.map(variable =>
    place(variable, Math.round(variable.current)),
  );
  const chosen = new Map(
    (isBetter(best, asItIs) ? best : asItIs).map(each => [
      each.variable.item,
      each.helping,
    ]),
  );

  return {
    helpings: items.map(item => withDriverOf(item, chosen.get(item) ?? item)),
  };
}

/** Names what these servings can't reach, and what would help. */
export function outOfReach(
  helpings: readonly Helping[],
  goal: Macros,
): string[] {
  const left = remainingOf(goal, totalOfHelpings(helpings));
  return MACROS.flatMap(macro => {
    const grams = left[macro] ?? 0;
    if (Math.abs(grams) <= CLOSE_ENOUGH_GRAMS) return [];
    const name = MACRO_LABELS[macro].toLowerCase();
    return grams > 0
      ? `${formatNumber(grams)} g short of ${name}: add a food with ${name}`
      : `${formatNumber(-grams)} g over in ${name}: swap in a food with less`;
  });
}
