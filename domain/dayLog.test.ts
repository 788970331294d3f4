import fc from 'fast-check';
import {
  arbitraryPortion,
  PROPERTY_OPTIONS,
} from '../test/support/arbitraries';
import { CHICKEN, serveByAmount } from '../test/support/foods';
import {
  buildEntryRecord,
  buildSlotRecord,
  flattenRecord,
} from '../test/support/records';
import { layOutDay } from './dayLog';
import { totalOf } from './macros';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';
const lunch = flattenRecord(buildSlotRecord('Lunch', 0));
const dinner = flattenRecord(buildSlotRecord('Dinner', 1));
const deletedLunch = { ...lunch, retiredFrom: TODAY };

const buildEntry = (slotId, portion = serveByAmount(CHICKEN, 100)) =>
  flattenRecord(buildEntryRecord(portion, { slotId }));
const buildDayLog = (day, entries, slots) =>
  layOutDay(day, entries, { slots, dailyGoals: [], slotGoals: [] });
const countEntriesBySlot = log =>
  log.slots.map(slot => [slot.name, slot.entries.length]);

test('slots are in the user’s order, followed by Other', () => {
  expect(
    buildDayLog(TODAY, [], [dinner, lunch]).slots.map(slot => slot.name),
  ).toEqual(['Lunch', 'Dinner', 'Other']);
});

test('an entry with an unknown slotId is under Other', () => {
  expect(
    countEntriesBySlot(buildDayLog(TODAY, [buildEntry(dinner.id)], [lunch])),
  ).toEqual([
    ['Lunch', 0],
    ['Other', 1],
  ]);
});

test('entries of a slot deleted today are under Other', () => {
  const entries = [buildEntry(lunch.id), buildEntry(lunch.id)];
  expect(
    countEntriesBySlot(buildDayLog(TODAY, entries, [deletedLunch])),
  ).toEqual([['Other', 2]]);
});

test('a deleted slot remains on a past day that used it', () => {
  expect(
    countEntriesBySlot(
      buildDayLog(YESTERDAY, [buildEntry(lunch.id)], [deletedLunch]),
    ),
  ).toEqual([
    ['Lunch', 1],
    ['Other', 0],
  ]);
});

test('a deleted slot is absent from a past day that did not use it', () => {
  expect(
    countEntriesBySlot(buildDayLog(YESTERDAY, [], [deletedLunch])),
  ).toEqual([['Other', 0]]);
});

const arbitraryEntries = fc.array(
  fc
    .tuple(
      fc.constantFrom(lunch.id, dinner.id, 'unknown', null),
      arbitraryPortion,
    )
    .map(([slotId, portion]) => buildEntry(slotId, portion)),
);
const arbitraryDay = fc.constantFrom(YESTERDAY, TODAY);

test('the slot totals, including Other, sum to the day total', () => {
  fc.assert(
    fc.property(
      arbitraryDay,
      arbitraryEntries,
      fc.constantFrom(lunch, deletedLunch),
      (day, entries, firstSlot) => {
        const log = buildDayLog(day, entries, [firstSlot, dinner]);
        expect(totalOf(log.slots.map(slot => slot.actual))).toEqual(log.actual);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('deleting a slot changes no day total', () => {
  fc.assert(
    fc.property(arbitraryDay, arbitraryEntries, (day, entries) => {
      expect(buildDayLog(day, entries, [deletedLunch, dinner]).actual).toEqual(
        buildDayLog(day, entries, [lunch, dinner]).actual,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
