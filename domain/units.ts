import pluralize from 'pluralize';
import { formatNumber } from './numbers';
import { tidyText } from './text';

// pluralize would turn "cookies" into "cooky".
pluralize.addSingularRule(/(cookie|brownie|smoothie|veggie)s$/i, '$1');

export type UnitKind = 'mass' | 'volume' | 'count';

interface StandardUnit {
  kind: 'mass' | 'volume';
  /** Grams for a mass, millilitres (as on US labels) for a volume. */
  size: number;
  /** The full name, then other spellings. */
  names: [string, ...string[]];
}

const STANDARD = new Map<string, StandardUnit>([
  ['g', { kind: 'mass', size: 1, names: ['gram', 'gramme', 'gr'] }],
  ['oz', { kind: 'mass', size: 28.349523125, names: ['ounce'] }],
  ['ml', { kind: 'volume', size: 1, names: ['millilitre', 'milliliter'] }],
  ['tsp', { kind: 'volume', size: 5, names: ['teaspoon'] }],
  ['tbsp', { kind: 'volume', size: 15, names: ['tablespoon', 'tbs'] }],
  ['fl oz', { kind: 'volume', size: 30, names: ['fluid ounce', 'floz'] }],
  ['cup', { kind: 'volume', size: 240, names: ['cup'] }],
]);

const SPELLINGS = new Map(
  [...STANDARD].flatMap(([unit, { names }]) =>
    [unit, ...names].flatMap(name => [
      [name, unit] as const,
      [`${name}s`, unit] as const,
    ]),
  ),
);

/** Sizes and abbreviations: "2 large", never "2 larges". */
const HAS_NO_PLURAL =
  /\b(?:small|medium|large|jumbo|mini|whole|regular|kg|mg|lb|[cd]?l|oz|g)$/;

export const STANDARD_UNITS = [...STANDARD.keys()];

export const unitKind = (unit: string): UnitKind =>
  STANDARD.get(unit)?.kind ?? 'count';

export const unitSize = (unit: string) => STANDARD.get(unit)?.size ?? 1;

/** What a computed amount rounds to. */
export const unitStep = (unit: string) =>
  unitKind(unit) === 'count' ? 0.25 : 0.1;

/** "Tablespoons" is tbsp and "Eggs" is egg, so one unit has one spelling. */
export function normaliseUnit(typed: string): string {
  const word = tidyText(typed).toLowerCase();
  return SPELLINGS.get(word.replace(/\./g, '')) ?? pluralize.singular(word);
}

const pluralOf = (word: string) =>
  HAS_NO_PLURAL.test(word) || !/^[a-z -]+$/.test(word)
    ? word
    : pluralize.plural(word);

/** As a picker lists it: "grams", "eggs". */
export const unitName = (unit: string) =>
  pluralOf(STANDARD.get(unit)?.names[0] ?? unit);

/** As it follows an amount: "g", "cups", "egg". */
export function unitAfter(amount: number, unit: string): string {
  const isWord = unit === 'cup' || unitKind(unit) === 'count';
  return isWord && amount > 1 ? pluralOf(unit) : unit;
}

export const formatAmount = (amount: number, unit: string) =>
  `${formatNumber(amount)} ${unitAfter(amount, unit)}`;
