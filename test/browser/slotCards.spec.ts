import { range } from 'es-toolkit';
import {
  buildMacros,
  CHICKEN,
  OATS,
  RICE,
  serveByAmount,
} from '../support/foods';
import {
  buildEntryRecord,
  buildFoodRecord,
  buildSlotGoalRecord,
  buildSlotRecord,
  buildThreeSlots,
  getRelativeDay,
} from '../support/records';
import { expect, test } from './support/fixtures';

test.describe('with Breakfast and Lunch logged', () => {
  test.beforeEach(async ({ signInWithRecords }) => {
    const { records, breakfastId, lunchId, dinnerId } = buildThreeSlots();
    await signInWithRecords([
      ...records,
      buildEntryRecord(serveByAmount(OATS, 60), { slotId: breakfastId }),
      buildEntryRecord(serveByAmount(CHICKEN, 100), { slotId: lunchId }),
      buildEntryRecord(serveByAmount(RICE, 200), {
        slotId: dinnerId,
        date: getRelativeDay(-1),
      }),
      buildEntryRecord(serveByAmount(RICE, 100), {
        slotId: lunchId,
        date: getRelativeDay(22),
      }),
    ]);
  });

  /** The picker opens on tomorrow's week, so each "Next week" reaches day 8, 15, 22. */
  async function selectDayInNextWeek(app, offsetDays) {
    await app.clickButton('Next week');
    await app.getDayOption(offsetDays).click();
  }

  test('Food search shows what the slot has left', async ({ app }) => {
    await app.clickButton('Add food to Lunch');

    await expect(app.getGroup('Left in Lunch')).toContainText('P 19C 70F 16.4');
  });

  test('Food search can change the destination slot', async ({ app }) => {
    await app.clickButton('Add food');
    await app.selectOption('Meal', 'Other');
    await app.clickButton(`Add 60 g of ${OATS.name}`);
    await app.clickButton('Done');

    await expect(app.getRow(OATS.name, app.getRegion('Other'))).toBeVisible();
  });

  test('"Rest of Lunch" targets what the slot has left', async ({ app }) => {
    await app.clickButton('Add food to Lunch');
    await app.getRow(CHICKEN.name).click();
    await app.getRadio('Protein').click();
    await app.clickButton('Rest of Lunch · 19 g');

    await app.expectMacroLabel(
      app.getGroup('Lunch after this'),
      'Protein: target 50 g, actual 50 g, remaining 0 g',
    );
  });

  test('"Same as yesterday" fills an empty slot', async ({ app }) => {
    await app.clickButton('Same as yesterday');

    await expect(app.getRow(RICE.name, app.getRegion('Dinner'))).toContainText(
      '200 g',
    );
  });

  test('clearing a slot can be undone', async ({ app }) => {
    await app.selectMenuItem('Lunch', 'Clear');
    await expect(app.getRow(CHICKEN.name)).toBeHidden();
    await app.clickButton('Undo');

    await expect(
      app.getRow(CHICKEN.name, app.getRegion('Lunch')),
    ).toBeVisible();
  });

  test('a slot is copied to several days', async ({ app }) => {
    await app.selectMenuItem('Lunch', 'Copy to other days');
    await selectDayInNextWeek(app, 8);
    await selectDayInNextWeek(app, 15);
    await app.clickButton('Copy to 2 days');

    for (const offsetDays of [8, 15]) {
      await app.openDay(offsetDays);
      await app.expectMacroLabel(
        app.dayTotals,
        'Protein: target 150 g, actual 31 g, remaining 119 g',
      );
    }
  });

  test('a copied day keeps each entry in its slot', async ({ app }) => {
    await app.clickButton('Copy this day');
    await selectDayInNextWeek(app, 8);
    await app.clickButton('Copy to 1 day');
    await app.openDay(8);

    await expect(
      app.getRow(OATS.name, app.getRegion('Breakfast')),
    ).toBeVisible();
    await expect(
      app.getRow(CHICKEN.name, app.getRegion('Lunch')),
    ).toBeVisible();
  });

  for (const [choice, expectedLabel] of [
    ['Replace', 'Protein: target 50 g, actual 31 g, remaining 19 g'],
    ['Add', 'Protein: target 50 g, actual 33.7 g, remaining 16.3 g'],
  ]) {
    test(`copying onto a filled slot offers ${choice}`, async ({ app }) => {
      await app.selectMenuItem('Lunch', 'Copy to other days');
      await app.getButton('Next week').click({ clickCount: 2 });
      await selectDayInNextWeek(app, 22);
      await app.clickButton('Copy to 1 day');
      await app.clickButton(choice);
      await app.openDay(22);

      await app.expectMacroLabel(app.getRegion('Lunch'), expectedLabel);
    });
  }
});

test('Today is usable at 320 px with 12 slots and 40-character names', async ({
  app,
  signInWithRecords,
}) => {
  const slots = range(12).map(index =>
    buildSlotRecord(`${index}`.padEnd(40, 'W'), index),
  );
  const lastName = slots.at(-1).data.name;
  await app.page.setViewportSize({ width: 320, height: 568 });
  await signInWithRecords([
    ...slots,
    ...slots.map(slot =>
      buildSlotGoalRecord(slot.id, buildMacros(1000, 1000, 1)),
    ),
    buildFoodRecord(CHICKEN),
  ]);
  await app.clickButton(`Add food to ${lastName}`);
  await app.getRow(CHICKEN.name).click();
  await app.clickButton('Log 100 g');

  await expect(app.getRow(CHICKEN.name, app.getRegion(lastName))).toBeVisible();
  expect(await app.findOverflowingText()).toEqual([]);
});
