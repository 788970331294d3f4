import { clamp, range } from 'es-toolkit';
import { Matrix, solve } from 'ml-matrix';

/** One food's amount, counted in its rounding steps. */
export interface Variable {
  /** The grams that one step adds to each macro that has a goal. */
  effect: number[];
  current: number;
  least: number;
  most: number;
}

/** How much nearness to the current amounts counts: only enough to break ties. */
const NEARNESS = 1e-7;
const TOLERANCE = 1e-6;

export function missOf(
  variables: Variable[],
  amounts: number[],
  goal: number[],
): number[] {
  return goal.map((grams, macro) =>
    variables.reduce(
      (miss, { effect }, index) =>
        miss - (effect[macro] ?? 0) * (amounts[index] ?? 0),
      grams,
    ),
  );
}

/** Where every variable would go if only those in `pinned` were held in place. */
function wantedAmounts(
  variables: Variable[],
  pinned: Map<number, number>,
  goal: number[],
): number[] {
  const free = variables.filter((_, index) => !pinned.has(index));
  const macros = range(goal.length);
  const normal = macros.map(row =>
    macros.map(column =>
      free.reduce(
        (total, { effect, current }) =>
          total + (effect[row] ?? 0) * (effect[column] ?? 0) * current ** 2,
        row === column ? NEARNESS : 0,
      ),
    ),
  );
  const start = variables.map(
    ({ current }, index) => pinned.get(index) ?? current,
  );
  const pull = solve(
    normal,
    Matrix.columnVector(missOf(variables, start, goal)),
  ).to1DArray();
  return variables.map(
    ({ effect, current }) =>
      current +
      current ** 2 *
        effect.reduce(
          (total, grams, macro) => total + grams * (pull[macro] ?? 0),
          0,
        ),
  );
}

/**
 * Bounded least squares by the active-set method. Among equally good answers it
 * gives the one proportionally nearest to the current amounts.
 */
export function boundedLeastSquares(
  variables: Variable[],
  goal: number[],
  start?: number[],
): number[] {
  const inBounds = (amounts: number[]) =>
    variables.map(({ least, most }, index) =>
      clamp(amounts[index] ?? 0, least, most),
    );
  let amounts = inBounds(start ?? variables.map(({ current }) => current));
  const pinned = new Map(
    [...amounts.entries()].filter(
      ([index, amount]) =>
        amount === variables[index]?.least || amount === variables[index]?.most,
    ),
  );

  for (let round = 0; round < 10 * variables.length; round++) {
    const from = amounts;
    const wanted = wantedAmounts(variables, pinned, goal);
    const allowed = inBounds(wanted);
    const gap = (index: number, to: number[]) =>
      (to[index] ?? 0) - (from[index] ?? 0);

    // Walk towards the answer until a variable meets its bound, and pin that one.
    let share = 1;
    let blocker = -1;
    for (const index of from.keys()) {
      if (pinned.has(index) || wanted[index] === allowed[index]) continue;
      const reach = gap(index, allowed) / gap(index, wanted);
      if (reach < share) [share, blocker] = [reach, index];
    }
    amounts = inBounds(
      from.map(
        (amount, index) =>
          pinned.get(index) ?? amount + share * gap(index, wanted),
      ),
    );
    if (blocker >= 0) {
      pinned.set(blocker, allowed[blocker] ?? 0);
      continue;
    }

    const eager = [...pinned.keys()].find(
      index => Math.abs(gap(index, allowed)) > TOLERANCE,
    );
    if (eager === undefined) break;
    pinned.delete(eager);
  }
  return amounts;
}
