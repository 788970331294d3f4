import { buildFood, buildMacros } from '../test/support/foods';
import { splitSearch, unitOfFood } from './quantities';

describe('splitSearch', () => {
  test.each([
    ['170g yogurt', 'yogurt', '170', { unit: 'g' }],
    ['yogurt 170 g', 'yogurt', '170', { unit: 'g' }],
    ['2 tbsp honey', 'honey', '2', { unit: 'tbsp' }],
    ['1 1/2 cups of rice', 'rice', '1 1/2', { unit: 'cup' }],
    ['½ cup oats', 'oats', '½', { unit: 'cup' }],
    ['1,5 OZ almonds', 'almonds', '1,5', { unit: 'oz' }],
    ['8 fl oz 2% milk', '2% milk', '8', { unit: 'fl oz' }],
    ['2 slices bread', 'bread', '2', { unit: 'slice' }],
    ['2 eggs', 'eggs', '2', { unit: 'egg' }],
    ['2 large eggs', 'eggs', '2', { unit: 'large' }],
    ['1 medium banana', 'banana', '1', { unit: 'medium' }],
    ['chicken 40p', 'chicken', '40', { macro: 'protein' }],
    ['40p chicken', 'chicken', '40', { macro: 'protein' }],
    ['rice 60c', 'rice', '60', { macro: 'carb' }],
    ['oil 10f', 'oil', '10', { macro: 'fat' }],
    ['40 g of protein from chicken', 'chicken', '40', { macro: 'protein' }],
    ['30g protein powder', 'protein powder', '30', { unit: 'g' }],
    ['beef 90% lean 40p', 'beef 90% lean', '40', { macro: 'protein' }],
  ])('extracts the quantity from "%s"', (query, words, number, of) => {
    expect(splitSearch(query)).toEqual({ words, quantity: { number, of } });
  });

  test.each([
    '2% milk',
    '7up',
    '7 up',
    'beef 90% lean',
    '3 musketeers',
    'v8',
    '100 grand',
  ])('treats "%s" as a plain query', query => {
    expect(splitSearch(query)).toEqual({ words: query, quantity: null });
  });
});

describe('unitOfFood', () => {
  const buildMeasuredFood = (name, unit) =>
    buildFood(name, buildMacros(1, 1, 1), { measures: [{ unit, grams: 50 }] });

  test('matches "slice" to a measure that contains the word', () => {
    expect(unitOfFood(buildMeasuredFood('Bread', 'thin slice'), 'slice')).toBe(
      'thin slice',
    );
  });

  test('matches "egg" to the size measure of an egg', () => {
    expect(
      unitOfFood(buildMeasuredFood('Egg, whole, raw', 'large'), 'egg'),
    ).toBe('large');
  });

  test('does not match "egg" to the size measure of another food', () => {
    expect(unitOfFood(buildMeasuredFood('Bagel, egg', 'large'), 'egg')).toBe(
      'egg',
    );
  });
});
