import { buildMacros, CHICKEN, EGG, OIL, RICE } from '../../test/support/foods';
import { referenceLesson } from '../unitLessons';
import { openingAsk, readAsk, switchUnit, withMode, withUnit } from './askForm';

const buildAmountForm = (text, unit = 'g') => ({ mode: 'amount', text, unit });

describe('readAsk', () => {
  test('keeps a typed quarter cup unrounded', () => {
    expect(readAsk(RICE, buildAmountForm('1/4', 'cup')).serving.amount).toBe(
      0.25,
    );
  });

  test('prefers a unit typed in the amount field to the picker', () => {
    expect(readAsk(CHICKEN, buildAmountForm('6 oz'))).toEqual({
      ask: { mode: 'amount', amount: 6, unit: 'oz' },
      serving: { amount: 6, ...buildMacros(52.8, 0, 6.1) },
    });
  });

  test.each([
    [buildAmountForm('0'), 'Enter more than 0'],
    [buildAmountForm('100001'), 'The most is 100,000'],
    [buildAmountForm('1e3'), 'Write the number in full, without an exponent'],
    [
      buildAmountForm('2 slices'),
      'This food needs a weight to be measured in slices',
    ],
    [{ mode: 'fat', text: '2001', unit: 'g' }, 'The most is 2,000'],
    [{ mode: 'fat', text: '2 oz', unit: 'g' }, 'A target is in grams'],
    [
      { mode: 'carb', text: '10', unit: 'g' },
      'This food has no carb to target',
    ],
    [
      { mode: 'fat', text: '1', unit: 'cup' },
      'Too little to measure in cups. Pick a smaller unit or ask for more.',
    ],
  ])('rejects %j', (form, problem) => {
    expect(readAsk(OIL, form)).toEqual({ problem });
  });
});

describe('withUnit', () => {
  test('converts 100 g to 2 pieces of 50 g with the same macros', () => {
    const inGrams = buildAmountForm('100');
    expect(readAsk(EGG, withUnit(EGG, inGrams, 'egg')).serving).toEqual({
      ...readAsk(EGG, inGrams).serving,
      amount: 2,
    });
  });

  test('restores the typed text after switching away and back', () => {
    const inOunces = withUnit(
      RICE,
      withUnit(RICE, buildAmountForm('1/3', 'cup'), 'g'),
      'oz',
    );
    expect(withUnit(RICE, inOunces, 'cup').text).toBe('1/3');
  });
});

test('withMode keeps the serving', () => {
  expect(
    readAsk(CHICKEN, withMode(CHICKEN, buildAmountForm('150'), 'protein'))
      .serving.amount,
  ).toBe(150);
});

describe('openingAsk', () => {
  test('uses the account’s default unit for a database food', () => {
    expect(openingAsk({ ...CHICKEN, source: 'database' }, null, 'oz')).toEqual({
      mode: 'amount',
      amount: 3.5,
      unit: 'oz',
    });
  });

  test('uses a custom food’s own unit', () => {
    expect(openingAsk(CHICKEN, null, 'oz')).toEqual({
      mode: 'amount',
      amount: 100,
      unit: 'g',
    });
  });

  test('ignores a last-used driver macro that the food no longer has', () => {
    const lastAsk = {
      mode: 'driver',
      driverMacro: 'fat',
      driverGrams: 5,
      unit: 'g',
    };
    expect(openingAsk({ ...CHICKEN, fat: null }, lastAsk, 'g').mode).toBe(
      'amount',
    );
  });
});

test('switchUnit keeps the portion when 1 bowl is redefined as 2 cups', () => {
  const soup = { ...CHICKEN, refAmount: 1, unit: 'bowl' };
  const definition = referenceLesson(soup, { refAmount: 2, unit: 'cup' });
  expect(
    switchUnit(soup, buildAmountForm('1.5', 'bowl'), 'cup', definition).form,
  ).toEqual(buildAmountForm('3', 'cup'));
});
