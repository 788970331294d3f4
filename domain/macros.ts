import { Exact, sum } from './decimal';

export const MACROS = ['protein', 'carb', 'fat'] as const;
export type Macro = (typeof MACROS)[number];

/** Null is "not counted" in a food or serving, and "no goal" in a goal. */
export type Macros = Record<Macro, number | null>;
export type Totals = Record<Macro, number>;

export const MACRO_STEP = 0.1;
export const KCAL_PER_GRAM: Totals = { protein: 4, carb: 4, fat: 9 };
export const NO_MACROS: Macros = { protein: null, carb: null, fat: null };
export const MACRO_LABELS: Record<Macro, string> = {
  protein: 'Protein',
  carb: 'Carbs',
  fat: 'Fat',
};

export function byMacro<T>(valueOf: (macro: Macro) => T): Record<Macro, T> {
  return {
    protein: valueOf('protein'),
    carb: valueOf('carb'),
    fat: valueOf('fat'),
  };
}

export const macrosOf = (source: Macros): Macros =>
  byMacro(macro => source[macro]);

export const hasGoal = (goal: Macros) =>
  MACROS.some(macro => goal[macro] !== null);

/** Rows are rounded already, so a screen always adds up. */
export function totalOf(rows: readonly Macros[]): Totals {
  return byMacro(macro => sum(rows.map(row => row[macro] ?? 0)));
}

export function caloriesOf(macros: Macros): number {
  return MACROS.reduce(
    (kcal, macro) =>
      kcal.plus(new Exact(macros[macro] ?? 0).times(KCAL_PER_GRAM[macro])),
    new Exact(0),
  )
    .round()
    .toNumber();
}

/** Negative when over; null where there is no goal. */
export function remainingOf(target: Macros, actual: Totals): Macros {
  return byMacro(macro => {
    const goal = target[macro];
    return goal === null ? null : sum([goal, -actual[macro]]);
  });
}
