import { range } from 'es-toolkit';
import { buildMeasures } from './measures';

const parsePortions = (...portions: [string, number][]) =>
  buildMeasures(
    portions.map(([description, grams]) => ({
      description,
      grams: String(grams),
    })),
  );

it.each([
  ['2 tablespoons', 30, 'tbsp', 15],
  ['.5 cup, chopped', 78, 'cup', 156],
  ['1 cup slices', 109, 'cup', 109],
  ['1/2 fillet', 150, 'fillet', 300],
  ['1-1/2 cups', 300, 'cup', 200],
  ['8 fl oz', 240, 'fl oz', 30],
  ['3 crackers', 10, 'cracker', 3.333],
  ['1 large (3-1/4" dia)', 223, 'large', 223],
  ['1 extra large', 56, 'extra large', 56],
  ['1 slice, thin', 20, 'thin slice', 20],
  ['1 Potato medium (3" dia)', 213, 'medium potato', 213],
  ['1 NLEA serving', 126, 'serving', 126],
  ['1 serving 1/2 cup', 66, 'serving', 66],
  ['1 cup, whipped', 120, 'cup (whipped)', 120],
  ['1 cup, dry, yields', 570, 'cup (dry)', 570],
])('reads %j of %d g as one %s', (description, totalGrams, unit, grams) => {
  expect(parsePortions([description, totalGrams])).toEqual([{ unit, grams }]);
});

it.each([
  '3 oz',
  '1 lb',
  '1 unit (yield from 1 lb ready-to-cook chicken)',
  '0 cup',
  'Quantity not specified',
  `1 ${'very '.repeat(10)}long name`,
])('ignores %j', description => {
  expect(parsePortions([description, 85])).toEqual([]);
});

it('gives the plain unit name to the unqualified portion', () => {
  expect(parsePortions(['1 cup, mashed', 225], ['1 cup', 150])).toEqual([
    { unit: 'cup (mashed)', grams: 225 },
    { unit: 'cup', grams: 150 },
  ]);
});

it('distinguishes two sizes of one container by weight', () => {
  expect(
    parsePortions(['1 can (12 fl oz)', 370], ['1 can (16 fl oz)', 492]),
  ).toEqual([
    { unit: 'can', grams: 370 },
    { unit: 'can (492 g)', grams: 492 },
  ]);
});

it('merges portions that differ only by rounding', () => {
  expect(parsePortions(['1 cup', 155], ['.5 cup', 78])).toEqual([
    { unit: 'cup', grams: 155 },
  ]);
});

it('keeps at most 40 measures', () => {
  expect(
    parsePortions(...range(50).map(index => [`1 size-${index} box`, 10])),
  ).toHaveLength(40);
});
