import { getWeekStartsOfMonth, isDay, shiftMonth } from './days';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-01-00', false],
  ['2027-1-7', false],
  [20270107, false],
])('isDay(%j) is %s', (value, expected) => {
  expect(isDay(value)).toBe(expected);
});

test('shiftMonth clamps to the last day of a shorter month', () => {
  expect(shiftMonth('2027-03-31', -1)).toBe('2027-02-28');
});

test('getWeekStartsOfMonth covers a month that spans six weeks', () => {
  const weekStarts = getWeekStartsOfMonth('2027-05-15');
  expect([weekStarts[0], weekStarts.at(-1)]).toEqual([
    '2027-04-26',
    '2027-05-31',
  ]);
});
