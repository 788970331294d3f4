import { unitsOffered, type Measured } from './conversion';
import type { Macro } from './macros';
import { numberIn } from './numbers';
import { tidyText, wordsOf } from './text';
import { normaliseUnit, unitKind } from './units';

/** A quantity as typed in the search box: "170g" or "40p". */
export interface TypedQuantity {
  number: string;
  /** A macro for a target, else a unit. */
  of: { macro: Macro } | { unit: string };
}

const NUMBER = String.raw`(?:\d+ )?\d+/\d+|(?:\d+ ?)?[¼-¾⅐-⅞]|\d*[.,]?\d+`;
const WORD = String.raw`fl\.? ?oz|fluid ounces?|g (?:of )?(?:protein|carbs?|fat)(?= from |$)|[a-z]+`;
const LEADING = new RegExp(
  `^(${NUMBER}) ?(${WORD})\\.?(?: (?:of |from )?(.*))?$`,
  'i',
);
const TRAILING = new RegExp(`^(.+?),? (${NUMBER}) ?(${WORD})\\.?$`, 'i');

const COUNT_WORDS = new Set([
  'piece',
  'slice',
  'scoop',
  'serving',
  'egg',
  'can',
  'small',
  'medium',
  'large',
]);
const MACRO_WORDS: [RegExp, Macro][] = [
  [/^(?:p|g (?:of )?protein)$/i, 'protein'],
  [/^(?:c|g (?:of )?carbs?)$/i, 'carb'],
  [/^(?:f|g (?:of )?fat)$/i, 'fat'],
];

function quantityOf(number = '', word = ''): TypedQuantity | null {
  const macro = MACRO_WORDS.find(([pattern]) => pattern.test(word))?.[1];
  if (macro) return { number, of: { macro } };
  const unit = normaliseUnit(word);
  return unitKind(unit) !== 'count' || COUNT_WORDS.has(unit)
    ? { number, of: { unit } }
    : null;
}

/** Takes a quantity off either end. A number without a unit is part of the name. */
export function splitSearch(typed: string): {
  words: string;
  quantity: TypedQuantity | null;
} {
  const text = tidyText(typed);
  const [, before, lastNumber, lastWord] = TRAILING.exec(text) ?? [];
  const last = quantityOf(lastNumber, lastWord);
  if (before && last && numberIn(before) === null)
    return { words: before, quantity: last };

  const [, firstNumber, firstWord = '', after] = LEADING.exec(text) ?? [];
  const first = quantityOf(firstNumber, firstWord);
  if (!first) return { words: text, quantity: null };
  // In "2 eggs" the unit is the food too.
  const isFood = normaliseUnit(firstWord) === 'egg';
  return {
    words: tidyText(`${isFood ? firstWord : ''} ${after ?? ''}`),
    quantity: first,
  };
}

/** The food's own name for a typed unit: "slice" finds "thin slice", and "egg" an egg's "large". */
export function unitOfFood(
  food: Measured & { name: string },
  unit: string,
): string {
  const offered = unitsOffered(food);
  if (offered.includes(unit)) return unit;
  const counts = offered.filter(each => unitKind(each) === 'count');
  const isTheFood = normaliseUnit(wordsOf(food.name)[0] ?? '') === unit;
  return (
    counts.find(each => each.split(' ').includes(unit)) ??
    counts.find(each => isTheFood && /^(?:large|medium|small)$/.test(each)) ??
    unit
  );
}

/** "6 oz" as its number and its unit. */
export function splitAmount(typed: string): {
  number: string;
  unit: string | null;
} {
  const [, number, word] =
    /^(\P{L}*\p{N}\P{L}*)(\p{L}[\p{L} .-]*)$/u.exec(typed) ?? [];
  return number && word
    ? { number, unit: normaliseUnit(word) }
    : { number: typed, unit: null };
}
