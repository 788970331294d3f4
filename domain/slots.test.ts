import { CHICKEN, serveByAmount } from '../test/support/foods';
import {
  buildEntryRecord,
  buildSlotRecord,
  flattenRecord,
} from '../test/support/records';
import { layOutDay, slotIn } from './dayLog';
import { instantOf } from './records';
import { addSlot, likelySlotId, suggestedNames } from './slots';

const TODAY = '2027-01-07';
const getLocalTime = time => new Date(`${TODAY}T${time}`).getTime();
const buildSlots = (...names) =>
  names.map((name, order) => flattenRecord(buildSlotRecord(name, order)));
const buildEntry = (slot, time) =>
  flattenRecord(
    buildEntryRecord(serveByAmount(CHICKEN, 100), {
      slotId: slot.id,
      createdAt: instantOf(getLocalTime(time)),
    }),
  );

function getDefaultSlotName(slots, entries, time) {
  const log = layOutDay(TODAY, entries, {
    slots,
    dailyGoals: [],
    slotGoals: [],
  });
  return slotIn(log, likelySlotId(log, getLocalTime(time))).name;
}

describe('likelySlotId', () => {
  const slots = buildSlots('Breakfast', 'Lunch', 'Dinner');

  test.each([
    ['07:30', 'Breakfast'],
    ['12:30', 'Lunch'],
    ['19:00', 'Dinner'],
  ])('at %s is %s', (time, expected) => {
    expect(getDefaultSlotName(slots, [], time)).toBe(expected);
  });

  test('stays on the slot that was logged to minutes ago', () => {
    expect(
      getDefaultSlotName(slots, [buildEntry(slots[0], '12:20')], '12:30'),
    ).toBe('Breakfast');
  });

  test('is the next empty slot when no name implies a time', () => {
    const numberedSlots = buildSlots('Meal 1', 'Meal 2', 'Meal 3');
    expect(
      getDefaultSlotName(
        numberedSlots,
        [buildEntry(numberedSlots[0], '07:00')],
        '12:30',
      ),
    ).toBe('Meal 2');
  });

  test('is Other without slots', () => {
    expect(getDefaultSlotName([], [], '12:30')).toBe('Other');
  });
});

test('suggestedNames omits existing names in any letter case', () => {
  expect(suggestedNames(buildSlots('LUNCH'))).toEqual([
    'Breakfast',
    'Dinner',
    'Snack',
  ]);
});

test('addSlot orders Breakfast before an existing Dinner', () => {
  const edits = addSlot('new', 'Breakfast', buildSlots('Dinner'), 0);
  expect(edits.map(({ data }) => [data.name, data.order])).toEqual([
    ['Breakfast', 0],
    ['Dinner', 1],
  ]);
});
