import { sortBy, sumBy } from 'es-toolkit';
import { boundedLeastSquares, missOf, type Variable } from './leastSquares';

/** A step this large, in grams of macros, is too coarse to just round: a quarter egg. */
const COARSE_GRAMS = 0.15;
/** Bounds the work: fewer partial answers are kept as coarse foods grow in number. */
const SEARCH_BUDGET = 48;
/** Misses closer than a screen can show are equally good. */
const SAME_MISS_GRAMS = 0.02;

function solved(variables: Variable[], goal: number[], start?: number[]) {
  const amounts = boundedLeastSquares(variables, goal, start);
  return {
    variables,
    amounts,
    miss: Math.round(
      Math.hypot(...missOf(variables, amounts, goal)) / SAME_MISS_GRAMS,
    ),
    change: sumBy(
      variables,
      ({ current }, index) => ((amounts[index] ?? 0) / current - 1) ** 2,
    ),
  };
}

/**
 * Least squares in whole steps, by beam search: the coarsest food is settled
 * first, and the others are solved again to make up for its rounding.
 */
export function solveInWholeSteps(
  variables: Variable[],
  goal: number[],
): number[] {
  const coarse = variables
    .map((variable, index) => ({
      ...variable,
      index,
      grams: Math.hypot(...variable.effect),
    }))
    .filter(({ grams }) => grams > COARSE_GRAMS)
    .sort((a, b) => b.grams - a.grams);
  const width = Math.ceil(SEARCH_BUDGET / Math.max(coarse.length, 1) ** 1.5);

  let beam = [solved(variables, goal)];
  for (const { index, least, most } of coarse) {
    const tried = beam.flatMap(({ variables: partial, amounts }) => {
      const below = Math.floor(amounts[index] ?? 0);
      return [below, below + 1, below - 1, below + 2]
        .filter(steps => steps >= least && steps <= most)
        .map(steps =>
          solved(
            partial.map((variable, at) =>
              at === index
                ? { ...variable, least: steps, most: steps }
                : variable,
            ),
            goal,
            amounts,
          ),
        );
    });
    beam = sortBy(tried, ['miss', 'change']).slice(0, width);
  }
  return beam[0]?.amounts.map(Math.round) ?? [];
}
