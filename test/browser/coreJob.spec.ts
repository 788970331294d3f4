import { generateEmail } from '../support/apiClient';
import { buildFood, buildMacros } from '../support/foods';
import { buildFoodRecord } from '../support/records';
import { expect, test } from './support/fixtures';

const ROASTED_BREAST =
  'Chicken, broilers or fryers, breast, meat only, cooked, roasted';

test('acceptance 1: a new account sets its goal and sees it on Today', async ({
  app,
}) => {
  await app.signIn(generateEmail());
  await app.fillFields({ Protein: '150', Carbs: '200', Fat: '60' });
  await expect(app.getText('1940 kcal')).toBeVisible();
  await app.clickButton('Save goal');

  await app.expectMacroLabel(
    app.dayTotals,
    'Protein: target 150 g, actual 0 g, remaining 150 g',
  );
  await app.expectMacroLabel(
    app.dayTotals,
    'Carbs: target 200 g, actual 0 g, remaining 200 g',
  );
  await app.expectMacroLabel(
    app.dayTotals,
    'Fat: target 60 g, actual 0 g, remaining 60 g',
  );
  await app.expectMacroLabel(app.dayTotals, 'Calories: 0 of 1940 kcal');
  await expect(app.getHeading('Nothing logged yet')).toBeVisible();
});

test('acceptance 2: 40 g of protein from a custom food is 160 g of it', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.searchFoods('Lean mince');
  await app.clickButton('Create food');
  await expect(app.getField('Name')).toHaveValue('Lean mince');
  await app.fillFields({ Protein: '25', Carbs: '10', Fat: '5' });
  await app.clickButton('Save food');
  await app.setDriverTarget('Protein', '40');

  await expect(app.servingCard).toContainText('160 g');
  await app.expectMacroLabel(app.page, 'Carbs in this serving: 16 g');
  await app.expectMacroLabel(app.page, 'Fat in this serving: 8 g');
});

test('acceptance 3: a macro that is not counted can’t be the driver', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    buildFoodRecord(buildFood('Turkey slices', buildMacros(24, 1, null))),
  ]);
  await app.openFoodDetail('Turkey slices');

  await expect(app.getRadio('Fat')).toBeDisabled();
  await expect(app.getText('This food has no fat to target')).toBeVisible();
});

test('acceptance 4: editing a database food makes a copy and leaves the original', async ({
  app,
  signInWithRecords,
}) => {
  const name = 'Yogurt, Greek, plain, whole milk';
  const account = await signInWithRecords();
  await app.openFoodDetail(name, 'greek yogurt plain whole');
  await app.clickButton('Edit macros');
  await expect(app.getField('Fat')).toHaveValue('5');
  await app.getSwitch('Fat not counted').click();
  await app.clickButton('Save food');
  await app.expectMacroLabel(app.page, 'Fat in this serving: not counted');
  await app.clickButton('Back');

  await expect(app.getRow(name)).toHaveText([
    /F\s– · Edited by you/,
    /F\s5 · USDA/,
  ]);
  await expect
    .poll(() => account.listRecords('food'))
    .toMatchObject([{ source: 'edited', fat: null, ownerId: account.user.id }]);
});

test('acceptance 5: exceeding a target shows the excess in red', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    buildFoodRecord(buildFood('Plain pasta', buildMacros(10, 50, 1))),
  ]);
  await app.openFoodDetail('Plain pasta');
  await app.setDriverTarget('Carbs', '230');
  await app.clickButton('Log 460 g');

  await app.expectMacroLabel(
    app.dayTotals,
    'Carbs: target 200 g, actual 230 g, over by 30 g',
  );
  await expect(app.dayTotals.getByText('over by 30 g')).toHaveCSS(
    'color',
    'rgb(185, 28, 28)',
  );
});

test('40 g of protein from database chicken is 128.9 g, and the entry survives a reload', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.openFoodDetail(ROASTED_BREAST, 'chicken breast');
  await app.setDriverTarget('Protein', '40');
  await app.clickButton('Log 128.9 g');
  await app.waitForToday();
  await app.page.reload();

  await app.expectMacroLabel(
    app.dayTotals,
    'Protein: target 150 g, actual 40 g, remaining 110 g',
  );
  await expect(app.getRow(ROASTED_BREAST)).toContainText('128.9 g');
});
