import { range } from 'es-toolkit';
import { CHICKEN, OIL, RICE, serveByAmount } from '../support/foods';
import {
  buildDriverMealRecord,
  buildFoodRecord,
  buildMealRecord,
  buildThreeSlots,
} from '../support/records';
import { expect, test } from './support/fixtures';

async function openSavedMeal(app, name) {
  await app.openTab('My Meals');
  await app.getRow(name).click();
}

async function getActualGrams(app, macroLabel) {
  const label = await app
    .getRegion('Meal totals')
    .getByRole('img', { name: macroLabel })
    .getAttribute('aria-label');
  return Number(/actual ([\d.]+) g/.exec(label)[1]);
}

test('acceptance 6: a meal of three foods is built, saved and logged with matching totals', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([CHICKEN, RICE, OIL].map(buildFoodRecord));
  await app.openTab('My Meals');
  await app.clickButton('Build a meal');
  await app.fillFields({ 'Meal name': 'Prep A' });
  for (const [food, macro, grams] of [
    [CHICKEN, 'Protein', '50'],
    [RICE, 'Carbs', '70'],
    [OIL, 'Fat', '20'],
  ]) {
    await app.openFoodDetail(food.name);
    await app.setDriverTarget(macro, grams);
    await app.clickButton(/^Add [\d.]+ g$/);
  }
  await app.clickButton('Save');
  await expect(app.getGroup('Prep A')).toContainText('P 56.7 C 70 F 26.5');
  await app.clickButton('Log Prep A');
  await app.clickButton('Log to Today');

  await expect(app.getRow(CHICKEN.name)).toContainText('161.2 g');
  await expect(app.getRow(RICE.name)).toContainText('248.5 g');
  await expect(app.getRow(OIL.name)).toContainText('20 g');
  await expect(app.dayTotals).toHaveText(
    /Protein 56\.7 .*Carbs 70 .*Fat 26\.5 /,
  );
});

test('a meal without a name or foods gets inline messages', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.page.goto('/meal/new');
  await app.clickButton('Save');

  await expect(app.page.getByRole('alert')).toHaveText([
    'Give the meal a name',
    'A meal needs at least one food',
  ]);
});

test('Fit to goal without a goal says why and changes nothing', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    buildMealRecord('Plain rice', [serveByAmount(RICE, 200)]),
  ]);
  await openSavedMeal(app, 'Plain rice');
  await app.clickButton('Fit to goal');

  await expect(app.page.getByRole('alert')).toContainText('Set a goal first');
  await expect(app.getField('Amount')).toHaveValue('200');
});

test.describe('with a driver meal open', () => {
  test.beforeEach(async ({ app, signInWithRecords }) => {
    await signInWithRecords([
      ...buildThreeSlots().records,
      buildDriverMealRecord(),
    ]);
    await openSavedMeal(app, 'Prep A');
  });

  test('a new target updates the serving and the totals', async ({ app }) => {
    await app.fillFields({ 'Protein target': '40' });

    await expect(app.getGroup(CHICKEN.name)).toContainText('128.9 g');
    await app.expectMacroLabel(
      app.getRegion('Meal totals'),
      'Protein: target 50 g, actual 46.7 g, remaining 3.3 g',
    );
  });

  test('each food has its own unit', async ({ app }) => {
    await app.selectOption('Measure in', 'cups', app.getGroup(RICE.name));

    await expect(app.getGroup(RICE.name)).toContainText('1.6 cups');
  });

  test('the goal can be taken from a slot', async ({ app }) => {
    await app.clickButton('Same as Lunch');
    await app.clickButton('Same as Breakfast');
    await app.clickButton('Set goal');

    await app.expectMacroLabel(
      app.getRegion('Meal totals'),
      'Carbs: target 55 g, actual 70 g, over by 15 g',
    );
  });

  test('reordered foods are saved in the new order', async ({ app }) => {
    await app.clickButton(`Reorder ${RICE.name}`);
    await app.clickButton('Move up');
    await app.clickButton('Save');

    await expect(app.getGroup('Prep A')).toContainText(
      'Rice, Chicken breast, Olive oil',
    );
  });

  test('a draft survives a reload', async ({ app }) => {
    await app.fillFields({ 'Meal name': 'Prep B', 'Protein target': '41' });
    await app.waitForDeviceWrites();
    await app.page.reload();

    await expect(app.getField('Meal name')).toHaveValue('Prep B');
    await expect(app.getField('Protein target')).toHaveValue('41');
  });

  test('leaving with changes can keep them as a draft', async ({ app }) => {
    await app.fillFields({ 'Protein target': '41' });
    await app.clickButton('Back');
    await app.clickButton('Keep draft');
    await app.clickButton('Continue');

    await expect(app.getField('Protein target')).toHaveValue('41');
  });

  test('a name over 60 characters gets an inline message', async ({ app }) => {
    await app.fillFields({ 'Meal name': 'x'.repeat(61) });
    await app.clickButton('Save');

    await expect(app.page.getByRole('alert')).toHaveText(
      'Use at most 60 characters',
    );
  });

  test('a driver that the food lacks blocks saving with an inline message', async ({
    app,
  }) => {
    await app.selectOption('Serve by', 'Carbs', app.getGroup(CHICKEN.name));
    await app.clickButton('Save');

    await expect(app.page.getByRole('alert')).toHaveText([
      'This food has no carb to target',
      `Check ${CHICKEN.name} first`,
    ]);
  });

  test('Fit to goal ends within 1 g of 50/70/20', async ({ app }) => {
    await app.clickButton('Fit to goal');
    await app.getButton('Undo fit').waitFor();

    for (const [macroLabel, goalGrams] of [
      ['Protein', 50],
      ['Carbs', 70],
      ['Fat', 20],
    ]) {
      expect(
        Math.abs((await getActualGrams(app, macroLabel)) - goalGrams),
      ).toBeLessThanOrEqual(1);
    }
  });

  test('Fit to goal can be undone', async ({ app }) => {
    await app.clickButton('Fit to goal');
    await app.clickButton('Undo fit');

    await expect(app.getField('Protein target')).toHaveValue('50');
  });

  test('Fit to goal leaves a locked food unchanged', async ({ app }) => {
    await app
      .getSwitch('Lock this serving', app.getGroup(CHICKEN.name))
      .click();
    await app.clickButton('Fit to goal');

    await expect(app.getGroup(OIL.name)).toContainText('was 1.5 tbsp');
    await expect(app.getField('Protein target')).toHaveValue('50');
  });

  test('Fit to goal with every food locked says why', async ({ app }) => {
    for (const food of [CHICKEN, RICE, OIL])
      await app.getSwitch('Lock this serving', app.getGroup(food.name)).click();
    await app.clickButton('Fit to goal');

    await expect(app.page.getByRole('alert')).toContainText(
      'Every food is locked',
    );
  });

  test('Cook multiplies the servings by the portions', async ({ app }) => {
    await app.clickButton('Cook');
    await app.getRadio('4').click();

    await expect(app.page.getByRole('checkbox')).toHaveText([
      `644.8 g${CHICKEN.name}`,
      `994 g${RICE.name}`,
      `6 tbsp${OIL.name}`,
    ]);
  });

  test('Cook counts the ticked servings', async ({ app }) => {
    await app.clickButton('Cook');
    await app.getCheckbox(/Rice/).click();

    await expect(app.getText('1 of 3 measured')).toBeVisible();
  });

  test('Cook holds a wake lock until it closes', async ({ app }) => {
    const events = await app.page.evaluateHandle(() => {
      const log = [];
      navigator.wakeLock.request = async () => {
        log.push('request');
        return { release: () => log.push('release') };
      };
      return log;
    });
    await app.clickButton('Cook');
    await app.clickButton('Done');

    await expect.poll(() => events.jsonValue()).toEqual(['request', 'release']);
  });
});

test('the last food of a 30-food meal can be scrolled to and edited', async ({
  app,
  signInWithRecords,
}) => {
  const portions = [
    ...range(29).map(() => serveByAmount(OIL, 1)),
    serveByAmount(CHICKEN, 100),
  ];
  await signInWithRecords([buildMealRecord('Long meal', portions)]);
  await openSavedMeal(app, 'Long meal');
  await expect(async () => {
    await app.getButton('Add food').scrollIntoViewIfNeeded();
    await app
      .getField('Amount', app.getGroup(CHICKEN.name))
      .fill('200', { timeout: 300 });
  }).toPass({ intervals: [0] });
  await app.clickButton('Save');

  await expect(app.getGroup('Long meal')).toContainText('P 62 ');
});
