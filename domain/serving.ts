import { convertAmount, unitRatio, type Measured } from './conversion';
import { roundTo } from './decimal';
import { LIMITS, spellLimit } from './limits';
import { byMacro, MACRO_STEP, MACROS, type Macro, type Macros } from './macros';
import { unitName, unitStep } from './units';

/** A typed or multiplied amount keeps three decimals. */
export const TYPED_STEP = 0.001;

export interface Servable extends Measured, Macros {
  refAmount: number;
}

/** What the user asks of a food: an amount, or grams of one macro. */
export type Ask =
  | { mode: 'amount'; amount: number; unit: string }
  | { mode: 'driver'; driverMacro: Macro; driverGrams: number; unit: string };

export interface Serving extends Macros {
  amount: number;
}

export type Refusal =
  | 'no_macro_to_target'
  | 'needs_grams_per_unit'
  | 'too_small_for_unit'
  | 'too_large';

export type ServingResult = Serving | { refused: Refusal };

export const canDrive = (food: Macros, macro: Macro) => (food[macro] ?? 0) > 0;

export function computeServing(food: Servable, ask: Ask): ServingResult {
  if (ask.mode === 'driver' && !canDrive(food, ask.driverMacro)) {
    return { refused: 'no_macro_to_target' };
  }
  const ratio = unitRatio(food, ask.unit, food.unit);
  if (!ratio) return { refused: 'needs_grams_per_unit' };

  // One of the asked unit is `times / per` reference amounts.
  const { times } = ratio;
  const per = ratio.per.times(food.refAmount);
  const amount =
    ask.mode === 'amount'
      ? roundTo(ask.amount, TYPED_STEP)
      : roundTo(
          per
            .times(ask.driverGrams)
            .div(times.times(food[ask.driverMacro] ?? 0)),
          unitStep(ask.unit),
        );
  if (amount <= 0) return { refused: 'too_small_for_unit' };

  // The driver too follows the rounded amount: that is what goes on the plate.
  const macros = byMacro(macro => {
    const perReference = food[macro];
    return perReference === null
      ? null
      : roundTo(times.times(perReference).times(amount).div(per), MACRO_STEP);
  });
  const tooLarge =
    amount > LIMITS.amount ||
    MACROS.some(macro => (macros[macro] ?? 0) > LIMITS.macroGrams);
  return tooLarge ? { refused: 'too_large' } : { amount, ...macros };
}

/**
 * The same portion in another unit, with the fewest decimals that keep its
 * macros: 100 g is "2 pieces" or "3.53 oz".
 */
export function restateAmount(
  food: Servable,
  amount: number,
  from: string,
  to: string,
): number | null {
  const exact = convertAmount(food, amount, from, to);
  if (!exact) return null;
  const before = computeServing(food, { mode: 'amount', amount, unit: from });
  const keepsPortion = (candidate: number) => {
    const after = computeServing(food, {
      mode: 'amount',
      amount: candidate,
      unit: to,
    });
    return (
      'amount' in before &&
      'amount' in after &&
      MACROS.every(macro => before[macro] === after[macro])
    );
  };
  return (
    [unitStep(to), 0.01].map(step => roundTo(exact, step)).find(keepsPortion) ??
    roundTo(exact, TYPED_STEP)
  );
}

/** The shortest driver target that gives this amount, to its step. Null when none can. */
export function driverGramsFor(
  food: Servable,
  driverMacro: Macro,
  amount: number,
  unit: string,
): number | null {
  const wanted = roundTo(amount, unitStep(unit));
  const exact = convertAmount(food, wanted, unit, food.unit)
    ?.times(food[driverMacro] ?? 0)
    .div(food.refAmount);
  if (!exact) return null;
  const givesAmount = (driverGrams: number) => {
    const serving = computeServing(food, {
      mode: 'driver',
      driverMacro,
      driverGrams,
      unit,
    });
    return (
      driverGrams <= LIMITS.goalGrams &&
      'amount' in serving &&
      serving.amount === wanted
    );
  };
  return (
    [1, 2, 3, 6]
      .map(places => exact.toDecimalPlaces(places).toNumber())
      .find(givesAmount) ?? null
  );
}

export const noMacroMessage = (macro: string) =>
  `This food has no ${macro} to target`;

export function refusalMessage(refusal: Refusal, ask: Ask): string {
  switch (refusal) {
    case 'no_macro_to_target':
      return noMacroMessage(ask.mode === 'driver' ? ask.driverMacro : 'macro');
    case 'needs_grams_per_unit':
      return `This food needs a weight to be measured in ${unitName(ask.unit)}`;
    case 'too_small_for_unit':
      return `Too little to measure in ${unitName(ask.unit)}. Pick a smaller unit or ask for more.`;
    case 'too_large':
      return `That serving is too large. The most is ${spellLimit(LIMITS.amount)} ${unitName(ask.unit)}.`;
  }
}

/** How an entry or meal item stores its ask. */
export interface Portion {
  amount: number;
  unit: string;
  driverMacro: Macro | null;
  driverGrams: number | null;
}

export function askOf({
  amount,
  unit,
  driverMacro,
  driverGrams,
}: Portion): Ask {
  return driverMacro && driverGrams
    ? { mode: 'driver', driverMacro, driverGrams, unit }
    : { mode: 'amount', amount, unit };
}

export function portionOf(ask: Ask, serving: Serving): Portion {
  const driven = ask.mode === 'driver';
  return {
    amount: serving.amount,
    unit: ask.unit,
    driverMacro: driven ? ask.driverMacro : null,
    driverGrams: driven ? ask.driverGrams : null,
  };
}
