import fc from 'fast-check';
import {
  generateDecimals,
  PROPERTY_OPTIONS,
} from '../test/support/arbitraries';
import { formatNumber, parseNumber } from './numbers';

describe('parseNumber', () => {
  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['13,37', 13.37],
    ['.5', 0.5],
    ['5.', 5],
    ['0.046', 0.046],
    ['0,046', 0.046],
    ['1/2', 0.5],
    ['1 1/2', 1.5],
    ['½', 0.5],
    ['1½', 1.5],
    ['  40 ', 40],
    ['１５０', 150],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['1 000', 1000],
    ['١٢٫٥', 12.5],
    ['۴۰', 40],
    ['४०', 40],
  ])('parses "%s" as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({ value });
  });

  test.each([
    ['', 'Enter a number'],
    ['1,000', '1,000 is ambiguous: type 1000 or 1'],
    ['-5', 'This can’t be negative'],
    ['1e3', 'Write the number in full, without an exponent'],
    ['10²', 'Write the number in full, without an exponent'],
    ['1/0', 'Enter a number, like 1.5 or 1/2'],
    ['1.2.3', 'Enter a number, like 1.5 or 1/2'],
    ['0x10', 'Enter a number, like 1.5 or 1/2'],
    ['Infinity', 'Enter a number, like 1.5 or 1/2'],
  ])('rejects "%s"', (text, error) => {
    expect(parseNumber(text)).toEqual({ error });
  });

  test('parses every number that formatNumber writes', () => {
    fc.assert(
      fc.property(generateDecimals(0, 100_000, 3), value => {
        expect(parseNumber(formatNumber(value))).toEqual({ value });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
