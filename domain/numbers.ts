import { Exact } from './decimal';

export type ParsedNumber = { value: number } | { error: string };

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const EXPONENT = /[\d.]e[+-]?\d|[\^²³¹⁰-⁹]/i;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const THOUSAND_OR_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}(?:(?:,\d{3})+\.\d+|(?:\.\d{3})+,\d+)$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const KEPT_DECIMALS = 6;
/** Arabic, Persian, Devanagari and Bengali: a phone's number pad types these in those locales. */
const NON_ASCII_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯';
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

function convertToAsciiDigits(text: string): string {
  return [...text.replace(ARABIC_DECIMAL_SEPARATOR, '.')]
    .map(character => {
      const index = NON_ASCII_DIGITS.indexOf(character);
      return index < 0 ? character : index % 10;
    })
    .join('');
}

function withoutGrouping(text: string): string {
  if (GROUPED.test(text)) return text.replace(/[.,](?=.*[.,])/g, '');
  return SPACE_GROUPED.test(text) ? text.replace(/ /g, '') : text;
}

const kept = (value: Exact) => ({
  value: value.toDecimalPlaces(KEPT_DECIMALS).toNumber(),
});

/** Reads a number as people type it, the same way in every locale. */
export function parseNumber(typed: string): ParsedNumber {
  if (EXPONENT.test(typed)) {
    return { error: 'Write the number in full, without an exponent' };
  }
  // The space keeps "1½" from folding into "11/2".
  const text = convertToAsciiDigits(typed)
    .replace(VULGAR_FRACTION, ' $&')
    .normalize('NFKC')
    .trim();
  if (text === '') return { error: 'Enter a number' };
  if (/^[-−–]/.test(text)) return { error: 'This can’t be negative' };
  if (THOUSAND_OR_DECIMAL.test(text)) {
    const asDecimal = Number(text.replace(',', '.'));
    return {
      error: `${text} is ambiguous: type ${text.replace(',', '')} or ${asDecimal}`,
    };
  }

  const [, whole = '0', above, below] = FRACTION.exec(text) ?? [];
  if (above && below && Number(below) > 0) {
    return kept(new Exact(above).div(below).plus(whole));
  }
  const digits = withoutGrouping(text);
  return DECIMAL.test(digits)
    ? kept(new Exact(digits.replace(',', '.')))
    : { error: 'Enter a number, like 1.5 or 1/2' };
}

/** The number in a field, or null when it is empty or wrong. */
export function numberIn(typed: string): number | null {
  const parsed = parseNumber(typed);
  return 'value' in parsed ? parsed.value : null;
}

/** No grouping and no exponent, so that what is shown can be typed back. */
export const formatNumber = (value: number) => new Exact(value).toFixed();

export const fieldText = (value: number | null) =>
  value === null ? '' : formatNumber(value);
