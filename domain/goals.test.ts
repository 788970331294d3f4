import { buildMacros } from '../test/support/foods';
import { dailyGoalOn, setDailyGoal, slotGoalOn } from './goals';
import { NO_MACROS } from './macros';

const FIRST_GOAL = buildMacros(150, 200, 60);
const SECOND_GOAL = buildMacros(180, 150, 50);
const GOALS = [
  { ...SECOND_GOAL, slotId: 'lunch', effectiveFrom: '2027-02-01' },
  { ...FIRST_GOAL, slotId: 'lunch', effectiveFrom: '2027-01-01' },
];

test.each([
  ['before the first goal', '2026-06-01', FIRST_GOAL],
  ['the day before a change', '2027-01-31', FIRST_GOAL],
  ['the day of a change', '2027-02-01', SECOND_GOAL],
  ['after the last change', '2030-01-01', SECOND_GOAL],
])('dailyGoalOn %s', (_title, day, expected) => {
  expect(dailyGoalOn(GOALS, day)).toEqual(expected);
});

test.each([
  ['before the first goal', '2026-06-01', NO_MACROS],
  ['the day before a change', '2027-01-31', FIRST_GOAL],
  ['the day of a change', '2027-02-01', SECOND_GOAL],
])('slotGoalOn %s', (_title, day, expected) => {
  expect(slotGoalOn(GOALS, 'lunch', day)).toEqual(expected);
});

test('two goal changes on one date write the same record', () => {
  expect(setDailyGoal(FIRST_GOAL, '2027-01-07').id).toBe(
    setDailyGoal(SECOND_GOAL, '2027-01-07').id,
  );
});
