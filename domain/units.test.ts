import { formatAmount, normaliseUnit } from './units';

test.each([
  ['Tablespoons', 'tbsp'],
  ['fl. oz.', 'fl oz'],
  ['Eggs', 'egg'],
  ['cookies', 'cookie'],
  ['patties', 'patty'],
  ['slices', 'slice'],
])('normaliseUnit("%s") is "%s"', (typed, expected) => {
  expect(normaliseUnit(typed)).toBe(expected);
});

test.each([
  [2, 'egg', '2 eggs'],
  [0.5, 'cup', '0.5 cup'],
  [2, 'large', '2 large'],
  [2, 'tbsp', '2 tbsp'],
  [2, '個', '2 個'],
])('formatAmount(%d, "%s") is "%s"', (amount, unit, expected) => {
  expect(formatAmount(amount, unit)).toBe(expected);
});
