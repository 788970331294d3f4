import { CHICKEN, serveByAmount } from '../support/foods';
import {
  buildEntryRecord,
  buildFoodRecord,
  buildMealRecord,
  buildThreeSlots,
} from '../support/records';
import { expect, test } from './support/fixtures';

const SWIPE_LEFT = { x: -140, y: 0 };

test.beforeEach(async ({ signInWithRecords }) => {
  const portion = serveByAmount(CHICKEN, 100);
  const slots = buildThreeSlots();
  await signInWithRecords([
    ...slots.records,
    buildFoodRecord(CHICKEN),
    buildEntryRecord(portion, { slotId: slots.breakfastId }),
    buildMealRecord('Chicken only', [portion]),
  ]);
});

test('a swipe offers Delete, and Undo restores the entry', async ({ app }) => {
  await app.dragElement(app.getRow(CHICKEN.name), SWIPE_LEFT);
  await app.clickButton('Delete');
  await expect(app.getHeading('Nothing logged yet')).toBeVisible();
  await app.clickButton('Undo');

  await expect(app.getRow(CHICKEN.name)).toContainText('100 g');
});

test('a swipe offers Edit, which changes the amount', async ({ app }) => {
  await app.dragElement(app.getRow(CHICKEN.name), SWIPE_LEFT);
  await app.clickButton('Edit');
  await app.fillFields({ Amount: '200' });
  await app.clickButton('Save 200 g');

  await app.expectMacroLabel(
    app.dayTotals,
    'Protein: target 150 g, actual 62 g, remaining 88 g',
  );
});

test('a 100 g entry changed to pieces of 50 g is 2 pieces with the same macros', async ({
  app,
}) => {
  await app.getRow(CHICKEN.name).click();
  await app.selectOption('Measure in', 'pieces');
  await app.fillFields({ 'Weight of 1 piece': '50' });
  await app.clickButton('Use this unit');
  await app.clickButton('Save 2 pieces');

  await expect(app.getRow(CHICKEN.name)).toContainText('P 31 C 0 F 3.6');
  await expect(app.getRow(CHICKEN.name)).toContainText('2 pieces');
});

test('an entry moves to another day and slot', async ({ app }) => {
  await app.getRow(CHICKEN.name).click();
  await app.clickButton('Breakfast · Today');
  await app.clickButton('Next week');
  await app.getDayOption(7).click();
  await app.getRadio('Dinner').click();
  await app.clickButton('Done');
  await app.clickButton('Save 100 g');

  await expect(app.getRow(CHICKEN.name, app.getRegion('Dinner'))).toBeVisible();
  await app.openTab('Today');
  await expect(app.getHeading('Nothing logged yet')).toBeVisible();
});

test('editing a food leaves its entry’s values, also when the amount changes', async ({
  app,
}) => {
  await app.openFoodDetail(CHICKEN.name);
  await app.clickButton('Edit macros');
  await app.fillFields({ Protein: '50' });
  await app.clickButton('Save food');
  await app.expectMacroLabel(app.page, 'Protein in this serving: 50 g');
  await app.clickButton('Back');
  await app.clickButton('Done');
  await app.getRow(CHICKEN.name).click();
  await app.fillFields({ Amount: '200' });

  await app.expectMacroLabel(app.page, 'Protein in this serving: 62 g');
});

test('deleting a food leaves its entry and its saved meal intact', async ({
  app,
}) => {
  await app.openFoodDetail(CHICKEN.name);
  await app.clickButton('Edit macros');
  await app.clickButton('Delete food');
  await app.clickButton('Done');

  await expect(app.getRow(CHICKEN.name)).toContainText('P 31 C 0 F 3.6');
  await app.openTab('My Meals');
  await expect(app.getGroup('Chicken only')).toContainText('P 31 C 0 F 3.6');
});

test('deleting by swipe leaves the next entry’s row closed', async ({
  app,
}) => {
  await app.clickButton('Add food to Breakfast');
  await app.clickButton(`Add 100 g of ${CHICKEN.name}`);
  await app.clickButton('Done');
  await expect(app.getRow(CHICKEN.name)).toHaveCount(2);
  await app.dragElement(app.getRow(CHICKEN.name).first(), SWIPE_LEFT);
  await app.clickButton('Delete');

  await expect(app.getButton('Delete')).toBeHidden();
  await expect(app.getRow(CHICKEN.name)).toBeInViewport({ ratio: 1 });
});
