import { CHICKEN, OATS, serveByAmount, YOGURT } from '../support/foods';
import {
  buildDriverMealRecord,
  buildEntryRecord,
  getRelativeDay,
} from '../support/records';
import { test } from './support/cameraFixtures';
import { CAMERA_PRODUCT_NAME } from './support/fakeCamera';
import { expect } from './support/fixtures';

/** Counts one action for each tap and each typed string. Typing needs the field to be focused already. */
function createActionCounter(app) {
  const counter = {
    count: 0,
    async tapButton(name) {
      counter.count += 1;
      await app.getButton(name).first().click();
    },
    async typeText(fieldLabel, text) {
      counter.count += 1;
      await expect(app.getField(fieldLabel)).toBeFocused();
      await app.page.keyboard.type(text);
    },
  };
  return counter;
}

test('actions: search and log two foods, each with a unit and a quantity, in 6', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  const actions = createActionCounter(app);
  await actions.tapButton('Add food');
  await actions.typeText('Search foods', '170g yogurt');
  await actions.tapButton(/^Add 170 g of Yogurt/);
  await actions.typeText('Search foods', '2 tbsp honey');
  await actions.tapButton('Add 2 tbsp of Honey');
  await actions.tapButton('Done');

  await expect(app.getRegion('Other')).toHaveText(
    /Yogurt.*170 g.*Honey.*2 tbsp/,
  );
  expect(actions.count).toBe(6);
});

test('actions: log two foods eaten before in 4', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords(
    [serveByAmount(OATS, 60), serveByAmount(YOGURT, 170)].map(portion =>
      buildEntryRecord(portion, { date: getRelativeDay(-2) }),
    ),
  );
  const actions = createActionCounter(app);
  await actions.tapButton('Add food');
  await actions.tapButton(`Add 60 g of ${OATS.name}`);
  await actions.tapButton(`Add 170 g of ${YOGURT.name}`);
  await actions.tapButton('Done');

  await expect(app.getRegion('Other')).toHaveText(/Oats.*60 g.*yogurt.*170 g/);
  expect(actions.count).toBe(4);
});

test('actions: scan a product and log it with a unit and a quantity in 4', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  const actions = createActionCounter(app);
  await actions.tapButton('Add food');
  await actions.tapButton('Scan a barcode');
  await actions.typeText('Amount', '2 servings');
  await actions.tapButton('Log 2 servings');

  await expect(
    app.getRow(CAMERA_PRODUCT_NAME, app.getRegion('Other')),
  ).toContainText('P 40 C 44 F 16');
  expect(actions.count).toBe(4);
});

test('actions: log 40 g of protein from a food found by search in 4', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  const actions = createActionCounter(app);
  await actions.tapButton('Add food');
  await actions.typeText('Search foods', 'chicken breast 40p');
  await actions.tapButton(/^Add [\d.]+ g of Chicken.*breast/);
  await actions.tapButton('Done');

  await app.expectMacroLabel(
    app.dayTotals,
    'Protein: target 150 g, actual 40 g, remaining 110 g',
  );
  expect(actions.count).toBe(4);
});

test('actions: log a saved meal in 2', async ({ app, signInWithRecords }) => {
  await signInWithRecords([buildDriverMealRecord()]);
  const actions = createActionCounter(app);
  await actions.tapButton('Add saved meal');
  await actions.tapButton('Log Prep A');

  await app.expectMacroLabel(app.dayTotals, 'Calories: 748 of 1940 kcal');
  expect(actions.count).toBe(2);
});

test('actions: save an eaten meal in 2', async ({ app, signInWithRecords }) => {
  await signInWithRecords([buildEntryRecord(serveByAmount(CHICKEN, 100))]);
  const actions = createActionCounter(app);
  await actions.tapButton('Save this meal to My Meals');
  await actions.tapButton('Save meal');

  await expect(app.page.getByRole('main')).toContainText('Saved Other');
  expect(actions.count).toBe(2);
});
