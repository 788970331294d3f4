import { CHICKEN, RICE, serveByAmount } from '../support/foods';
import {
  buildEntryRecord,
  buildThreeSlots,
  getRelativeDay,
} from '../support/records';
import { expect, test } from './support/fixtures';

const slots = buildThreeSlots();

const getSlotHeadings = app =>
  app.page.getByRole('region').getByRole('heading');

async function openSlotSettings(app) {
  await app.openTab('Profile');
  await app.getRow('Daily meals').click();
}

async function returnToToday(app) {
  await app.getHeading('Daily meals').waitFor();
  await app.clickButton('Back');
  await app.openTab('Today');
}

test('acceptance 8: a Snack with a 20 g protein goal gets its own slot on Today', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await openSlotSettings(app);
  await app.clickButton('Add a daily meal');
  await app.fillFields({ Name: 'Snack', Protein: '20' });
  await app.clickButton('Save');
  await returnToToday(app);

  await app.expectMacroLabel(
    app.getRegion('Snack'),
    'Protein: target 20 g, actual 0 g, remaining 20 g',
  );
  await app.expectMacroLabel(app.getRegion('Snack'), 'Carbs: actual 0 g');
});

test('suggestions on Today add slots in meal order', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  for (const name of ['Dinner', 'Breakfast', 'Lunch']) {
    await app.clickButton(`Add ${name}`);
    await app.getRegion(name).waitFor();
  }

  await expect(getSlotHeadings(app)).toHaveText([
    'Breakfast',
    'Lunch',
    'Dinner',
    'Other',
  ]);
});

test('order and goals reach a second device', async ({
  app,
  signInWithRecords,
  openSecondDevice,
}) => {
  const secondDevice = await openSecondDevice(
    await signInWithRecords(slots.records),
  );
  await openSlotSettings(app);
  await app.clickButton('Reorder Dinner');
  await app.clickButton('Move up');
  await app.getRow('Dinner').click();
  await app.fillFields({ Fat: '33' });
  await app.clickButton('Save');

  await expect(getSlotHeadings(secondDevice)).toHaveText([
    'Breakfast',
    'Dinner',
    'Lunch',
    'Other',
  ]);
  await secondDevice.expectMacroLabel(
    secondDevice.getRegion('Dinner'),
    'Fat: target 33 g, actual 0 g, remaining 33 g',
  );
});

test.describe('with three slots', () => {
  test.beforeEach(async ({ app, signInWithRecords }) => {
    const slotId = slots.lunchId;
    await signInWithRecords([
      ...slots.records,
      buildEntryRecord(serveByAmount(CHICKEN, 100), { slotId }),
      buildEntryRecord(serveByAmount(RICE, 100), { slotId }),
      buildEntryRecord(serveByAmount(CHICKEN, 100), {
        slotId,
        date: getRelativeDay(-1),
      }),
    ]);
    await openSlotSettings(app);
  });

  test('dragging a handle reorders the slots', async ({ app }) => {
    await app.dragElement(app.getButton('Reorder Breakfast'), { x: 0, y: 170 });
    await returnToToday(app);

    await expect(getSlotHeadings(app)).toHaveText([
      'Lunch',
      'Dinner',
      'Breakfast',
      'Other',
    ]);
  });

  test('an even split leaves nothing unassigned', async ({ app }) => {
    await app.clickButton('Split my daily goal evenly');

    await expect(app.getText(/^0 g unassigned/)).toHaveCount(3);
    await expect(app.getRow('Dinner')).toContainText('P 50 C 66 F 20');
  });

  test('"Take what is unassigned" gives one slot the rest of the day', async ({
    app,
  }) => {
    await app.getRow('Dinner').click();
    await app.clickButton('Take what is unassigned');
    await app.clickButton('Save');

    await expect(app.getRow('Dinner')).toContainText('P 65 C 75 F 25');
  });

  test('slot goals above the daily goal are saved and shown as over', async ({
    app,
  }) => {
    await app.getRow('Dinner').click();
    await app.fillFields({ Protein: '100' });
    await app.clickButton('Save');

    await expect(app.getRegion('Your day, shared out')).toContainText(
      'over by 35 g',
    );
  });

  test('a new daily goal offers to scale the slots', async ({ app }) => {
    await app.clickButton('Back');
    await app.getRow('Daily goals').click();
    await app.fillFields({ Protein: '180' });
    await app.clickButton('Save goal');
    await app.clickButton('Scale the meals');
    await app.getRow('Daily meals').click();

    await expect(app.getRow('Breakfast')).toContainText('P 42 C 55 F 15');
  });

  test('a slot goal changed today leaves yesterday’s target', async ({
    app,
  }) => {
    await app.getRow('Lunch').click();
    await app.fillFields({ Protein: '60' });
    await app.clickButton('Save');
    await returnToToday(app);

    await app.expectMacroLabel(
      app.getRegion('Lunch'),
      'Protein: target 60 g, actual 33.7 g, remaining 26.3 g',
    );
    await app.clickButton('Previous day');
    await app.expectMacroLabel(
      app.getRegion('Lunch'),
      'Protein: target 50 g, actual 31 g, remaining 19 g',
    );
  });

  for (const [label, value, message] of [
    ['Name', ' ', 'Give the meal a name'],
    ['Name', 'x'.repeat(41), 'Use at most 40 characters'],
    ['Name', 'dinner', 'You already have a meal with this name'],
    ['Fat', '-1', 'This can’t be negative'],
  ]) {
    test(`the slot editor says "${message}"`, async ({ app }) => {
      await app.getRow('Lunch').click();
      await app.fillFields({ [label]: value });
      await app.clickButton('Save');

      await expect(app.page.getByRole('alert')).toHaveText(message);
      await expect(app.getField(label)).toHaveValue(value);
    });
  }

  test.describe('after deleting Lunch', () => {
    test.beforeEach(async ({ app }) => {
      await app.getRow('Lunch').click();
      await app.clickButton('Delete daily meal');
    });

    test('today’s entries are under Other and the totals are unchanged', async ({
      app,
    }) => {
      await returnToToday(app);

      await app.expectMacroLabel(
        app.getRegion('Other'),
        'Protein: actual 33.7 g',
      );
      await app.expectMacroLabel(
        app.dayTotals,
        'Protein: target 150 g, actual 33.7 g, remaining 116.3 g',
      );
    });

    test('yesterday keeps the slot, its goal and its entry', async ({
      app,
    }) => {
      await returnToToday(app);
      await app.clickButton('Previous day');

      await app.expectMacroLabel(
        app.getRegion('Lunch'),
        'Protein: target 50 g, actual 31 g, remaining 19 g',
      );
    });

    test('Undo restores the slot with its goal', async ({ app }) => {
      await app.clickButton('Undo');

      await expect(app.getRow('Lunch')).toContainText('P 50 C 70 F 20');
    });
  });
});
