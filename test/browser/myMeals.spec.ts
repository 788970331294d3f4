import { CHICKEN, OATS, serveByAmount } from '../support/foods';
import {
  buildDriverMealRecord,
  buildMealRecord,
  buildThreeSlots,
} from '../support/records';
import { expect, test } from './support/fixtures';

const getMealCards = app => app.page.getByRole('group');

test('My Meals has an empty state', async ({ app, signInWithRecords }) => {
  await signInWithRecords();
  await app.openTab('My Meals');

  await expect(app.getHeading('Build your first meal')).toBeVisible();
});

test.describe('with two saved meals', () => {
  test.beforeEach(async ({ app, signInWithRecords }) => {
    await signInWithRecords([
      ...buildThreeSlots().records,
      buildDriverMealRecord(),
      buildMealRecord('Porridge', [serveByAmount(OATS, 100)]),
    ]);
    await app.openTab('My Meals');
  });

  test('the most recently used meal is first', async ({ app }) => {
    await expect(getMealCards(app)).toHaveText([/^Porridge/, /^Prep A/]);
    await app.clickButton('Log Prep A');
    await app.clickButton('Log to Today');
    await app.openTab('My Meals');

    await expect(getMealCards(app)).toHaveText([/^Prep A/, /^Porridge/]);
  });

  test('search matches a meal by one of its foods', async ({ app }) => {
    await app.fillFields({ 'Search meals': 'rice' });

    await expect(getMealCards(app)).toHaveText([/^Prep A/]);
  });

  test('a meal is renamed', async ({ app }) => {
    await app.selectMenuItem('Prep A', 'Rename');
    await app.fillFields({ Name: 'Prep B' });
    await app.clickButton('Rename');

    await expect(app.getGroup('Prep B')).toContainText('748 kcal');
  });

  test('a meal is duplicated', async ({ app }) => {
    await app.selectMenuItem('Prep A', 'Duplicate');

    await expect(app.getGroup('Prep A copy')).toContainText('748 kcal');
  });

  test('deleting a meal can be undone', async ({ app }) => {
    await app.selectMenuItem('Prep A', 'Delete');
    await expect(app.getGroup('Prep A')).toBeHidden();
    await app.clickButton('Undo');

    await expect(app.getGroup('Prep A')).toContainText('748 kcal');
  });

  test('a meal is logged at 1½ portions to one slot on several days', async ({
    app,
  }) => {
    await app.clickButton('Log Porridge');
    await app.clickButton('Next week');
    await app.getDayOption(7).click();
    await app.selectOption('Meal', 'Breakfast');
    await app.getRadio('1½').click();
    await app.clickButton('Log to 2 days');

    for (const offsetDays of [0, 7]) {
      await app.openDay(offsetDays);
      await expect(
        app.getRow(OATS.name, app.getRegion('Breakfast')),
      ).toContainText('150 g');
    }
  });

  test('a meal is logged at a typed multiple', async ({ app }) => {
    await app.clickButton('Log Porridge');
    await app.fillFields({ Portions: '0,75' });
    await app.clickButton('Log to Today');

    await expect(app.getRow(OATS.name)).toContainText('75 g');
  });

  test('"Add saved meal" shows each meal against what the slot has left', async ({
    app,
  }) => {
    await app.openTab('Today');
    await app.clickButton('Add saved meal to Dinner');

    await expect(app.getGroup('Prep A')).toContainText('C 70 / 60over by 10 g');
  });

  test('fitting a meal to a slot while logging leaves the saved meal unchanged', async ({
    app,
  }) => {
    await app.clickButton('Log Prep A');
    await app.selectOption('Meal', 'Breakfast');
    await app.getSwitch('Fit to what Breakfast has left').click();
    await app.clickButton('Log to Today');

    await expect(app.getRow(CHICKEN.name)).toBeVisible();
    await app.expectMacroLabel(
      app.getRegion('Breakfast'),
      'Carbs: target 55 g, actual 55 g, remaining 0 g',
    );
    await app.openTab('My Meals');
    await expect(app.getGroup('Prep A')).toContainText('P 56.7 C 70 F 26.8');
  });
});
