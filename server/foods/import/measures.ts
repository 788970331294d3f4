import { Exact, roundTo } from '@domain/decimal';
import { LIMITS } from '@domain/limits';
import { numberIn } from '@domain/numbers';
import type { Measure } from '@domain/records';
import { isStorable, lengthOf, tidyText } from '@domain/text';
import { normaliseUnit, unitKind } from '@domain/units';

/** A household measure as published, such as ".5 cup, chopped" and "78". */
export interface Portion {
  description?: string;
  grams?: string;
}

const AMOUNT_AND_LABEL = /^((?:\d+[ -])?\d+\/\d+|\d*[.,]?\d+) (.+)$/;
const PARENTHESISED = /\([^)]*\)?/g;
/** Weights, and what is left of a purchased weight, are not units of a food. */
const WEIGHT_LABEL =
  /^(?:oz|ounce|onz|oza|lb|pound|g|gr|grm|gram|mg|kg)s?\b|(?:from|yield).* lb\b(?! bird)/;
const VOLUME_LABEL =
  /^(cups?|tbsp|tablespoons?|tsp|teaspoons?|fl\.? oz|ml)\b\.?/;
const SIZE =
  /^(?:extra |very )?(?:small|medium|large|thin|thick|mini|miniature|jumbo|regular)$/;
/** Splits "cup, chopped", "serving 1/2 cup" and "potato large". */
const DETAIL_SEPARATOR =
  /[,|;]|(?<! or) (?=[\d.]|per |without |bone )|(?<!extra|very| or|\/) (?=(?:small|medium|large|thick|thin) *$)/;
const FILLER = /\b(?:nlea|nfs|ns as to \w+|any \w+|yields?)\b/g;
/** Volumes of the food in another state, which would give a wrong density. */
const ALTERED_VOLUME =
  /\b(?:whipped|with ice|in shell|with (?:shell|hull|pit|bone)s?|unpopped|dry(?=.*yield)|raw(?=.*yield)|heaping|rounded)\b/;

/** Portions of one unit within this fraction of each other differ only by rounding. */
const DUPLICATE_TOLERANCE = 0.04;

interface ParsedPortion extends Measure {
  /** Distinguishes portions of one unit: "sliced" in "cup, sliced". */
  qualifier: string;
}

const qualifyUnit = (unit: string, qualifier: string) =>
  qualifier ? `${unit} (${qualifier})` : unit;

function parseLabel(label: string) {
  const [head = '', detail = ''] = label
    .replace(PARENTHESISED, ' ')
    .replace(FILLER, ' ')
    .replace(VOLUME_LABEL, '$1,')
    .split(DETAIL_SEPARATOR)
    .map(tidyText)
    .filter(Boolean);
  const unit = normaliseUnit(
    head.replace(/^each$/, 'piece').replace(/^each /, ''),
  );
  const state = ALTERED_VOLUME.exec(label)?.[0];
  if (unitKind(unit) === 'volume' && state)
    return { unit: qualifyUnit(unit, state), qualifier: '' };
  if (unitKind(unit) === 'count' && SIZE.test(detail) && !SIZE.test(unit))
    return { unit: `${detail} ${unit}`, qualifier: '' };
  return { unit, qualifier: detail };
}

function parsePortion({
  description = '',
  grams = '',
}: Portion): ParsedPortion | null {
  const [, amountText = '', label = ''] =
    AMOUNT_AND_LABEL.exec(tidyText(description).toLowerCase()) ?? [];
  if (!label || WEIGHT_LABEL.test(label)) return null;
  const amount = numberIn(amountText.replace('-', ' '));
  const totalGrams = numberIn(grams);
  if (!amount || !totalGrams) return null;
  return {
    ...parseLabel(label),
    grams: roundTo(new Exact(totalGrams).div(amount), 0.001),
  };
}

const MAX_CACHE_SIZE = 20_000;
const portionCache = new Map<string, ParsedPortion | null>();

/** Parsing a portion costs more than the rest of a row, and products repeat a few thousand. */
function parseCachedPortion(portion: Portion) {
  const key = JSON.stringify([portion.description, portion.grams]);
  if (portionCache.size >= MAX_CACHE_SIZE) portionCache.clear();
  if (!portionCache.has(key)) portionCache.set(key, parsePortion(portion));
  return portionCache.get(key);
}

const isValidMeasure = ({ unit, grams }: Measure) =>
  /\p{L}/u.test(unit) &&
  unitKind(unit) !== 'mass' &&
  isStorable(unit) &&
  lengthOf(unit) <= LIMITS.unit &&
  grams > 0 &&
  grams <= LIMITS.amount;

/**
 * Converts portions to grams per one unit. Of several portions with one unit,
 * the first unqualified one is named "cup" and the others like "cup (sliced)".
 */
export function buildMeasures(portions: Portion[]): Measure[] {
  const parsed = portions.flatMap(portion => parseCachedPortion(portion) ?? []);
  const measures: Measure[] = [];
  for (const portion of parsed) {
    const { grams, qualifier } = portion;
    const siblings = parsed.filter(({ unit }) => unit === portion.unit);
    const primary =
      siblings.find(sibling => !sibling.qualifier) ?? siblings[0] ?? portion;
    const isDuplicate =
      Math.abs(grams - primary.grams) <= grams * DUPLICATE_TOLERANCE;
    if (portion !== primary && isDuplicate) continue;
    const unit =
      portion === primary
        ? portion.unit
        : qualifyUnit(portion.unit, qualifier || `${roundTo(grams, 1)} g`);
    if (
      isValidMeasure({ unit, grams }) &&
      !measures.some(measure => measure.unit === unit)
    )
      measures.push({ unit, grams });
  }
  return measures.slice(0, LIMITS.measures);
}
