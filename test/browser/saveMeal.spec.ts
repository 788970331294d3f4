import { formatDay } from '@domain/days';
import { CHICKEN, RICE, serveByAmount, serveByDriver } from '../support/foods';
import {
  buildDriverMealRecord,
  buildEntryRecord,
  buildFoodRecord,
  buildMealRecord,
  buildThreeSlots,
  getRelativeDay,
} from '../support/records';
import { expect, test } from './support/fixtures';

const SAVE_LINK = 'Save this meal to My Meals';
const slots = buildThreeSlots();
const portions = [
  serveByDriver(CHICKEN, 'protein', 40),
  serveByAmount(RICE, 213),
];
const buildLunchRecords = () => [
  ...slots.records,
  ...portions.map(portion =>
    buildEntryRecord(portion, { slotId: slots.lunchId }),
  ),
];
const getDefaultName = (slotName, offsetDays) =>
  `${slotName} ${formatDay(getRelativeDay(offsetDays), 'd MMM yyyy')}`;

test('acceptance 7: Lunch with two entries is saved as a meal of two items', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords(buildLunchRecords());
  await app.clickButton(SAVE_LINK, app.getRegion('Lunch'));
  await app.clickButton('Save meal');
  await app.clickButton('Open');

  await expect(app.getField('Meal name')).toHaveValue(
    getDefaultName('Lunch', 0),
  );
  await expect(app.getField('Amount')).toHaveCount(2);
  await expect(app.getField('Amount', app.getGroup(CHICKEN.name))).toHaveValue(
    '128.9',
  );
  await expect(app.getField('Amount', app.getGroup(RICE.name))).toHaveValue(
    '213',
  );
  await expect(app.getButton('Same as Lunch')).toBeVisible();
});

test('the default name is selected, so typing replaces it', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords(buildLunchRecords());
  await app.clickButton(SAVE_LINK);
  await expect(app.getField('Name')).toBeFocused();
  await app.page.keyboard.type('Gym lunch');

  await expect(app.getField('Name')).toHaveValue('Gym lunch');
});

test('an unticked food is omitted from the meal and stays in the day', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords(buildLunchRecords());
  await app.clickButton(SAVE_LINK);
  await app.getCheckbox(/^Rice/).click();
  await app.clickButton('Save meal');

  await expect(app.getRow(RICE.name)).toBeVisible();
  await app.openTab('My Meals');
  await expect(app.getGroup(getDefaultName('Lunch', 0))).toContainText(
    'P 40 C 0 F 4.6',
  );
});

test('a past day’s Other slot is saved while offline', async ({
  app,
  context,
  signInWithRecords,
}) => {
  await signInWithRecords([
    buildEntryRecord(portions[0], { date: getRelativeDay(-1) }),
  ]);
  await context.setOffline(true);
  await app.clickButton('Previous day');
  await app.clickButton(SAVE_LINK);
  await app.clickButton('Save meal');
  await app.openTab('My Meals');

  await expect(app.getGroup(getDefaultName('Other', -1))).toBeVisible();
});

test('a food edited since it was logged shows its current values and says so', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    ...buildLunchRecords(),
    buildFoodRecord({ ...CHICKEN, protein: 10 }),
  ]);
  await app.clickButton(SAVE_LINK);

  await expect(app.getCheckbox(/^Chicken/)).toHaveText(
    /P\s12\.9.*This food has changed since/,
  );
});

test('the sheet says when the same foods and amounts are already saved', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    ...buildLunchRecords(),
    buildMealRecord('Usual lunch', portions),
  ]);
  await app.clickButton(SAVE_LINK);

  await expect(
    app.getText('These foods and amounts are saved already, as “Usual lunch”.'),
  ).toBeVisible();
});

test('entries logged from a saved meal can update it, keeping its driver mode', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([buildDriverMealRecord()]);
  await app.clickButton('Add saved meal');
  await app.clickButton('Log Prep A');
  await app.getRow(CHICKEN.name).click();
  await app.fillFields({ 'Protein target': '40' });
  await app.clickButton('Save 128.9 g');
  await app.clickButton(SAVE_LINK);
  await app.clickButton('Update Prep A');
  await app.openTab('My Meals');
  await app.getRow('Prep A').click();

  await expect(app.getField('Protein target')).toHaveValue('40');
});
