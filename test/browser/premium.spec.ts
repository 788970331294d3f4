import { range } from 'es-toolkit';
import { CHICKEN, RICE, serveByAmount } from '../support/foods';
import {
  buildEntryRecord,
  buildFoodRecord,
  buildMealRecord,
  buildThreeSlots,
  getRelativeDay,
} from '../support/records';
import { expect, test } from './support/fixtures';

const MEAL_CAP_HEADING = 'The free plan has 5 saved meals';

const buildMealRecords = mealCount =>
  range(1, mealCount + 1).map(number =>
    buildMealRecord(`Meal ${number}`, [serveByAmount(RICE, 100)]),
  );
const setBillingOutcome = (app, outcome) =>
  app.page.evaluate(value => localStorage.setItem('billing', value), outcome);

test.describe('saving a sixth meal on the free plan', () => {
  test.beforeEach(async ({ app, signInWithRecords }) => {
    await signInWithRecords([...buildMealRecords(5), buildFoodRecord(CHICKEN)]);
    await app.openTab('My Meals');
    await app.clickButton('New meal');
    await app.fillFields({ 'Meal name': 'Sixth' });
    await app.openFoodDetail(CHICKEN.name);
    await app.clickButton('Add 100 g');
    await app.clickButton('Save');
  });

  test('acceptance 12: opens the Paywall, and the save completes once after purchase', async ({
    app,
  }) => {
    await expect(app.getHeading(MEAL_CAP_HEADING)).toBeVisible();
    await expect(app.page.getByRole('radio')).toHaveText([/Monthly/, /Yearly/]);
    await app.clickButton('Subscribe');

    await expect(app.getGroup('Sixth')).toBeVisible();
    await expect(app.page.getByRole('group')).toHaveCount(6);
  });

  test('a cancelled purchase stays on the Paywall without an error', async ({
    app,
  }) => {
    await setBillingOutcome(app, 'cancel');
    await app.clickButton('Subscribe');
    await expect(app.getButton('Subscribe')).toHaveAttribute(
      'aria-busy',
      'false',
    );

    await expect(app.getHeading(MEAL_CAP_HEADING)).toBeVisible();
    await expect(app.page.getByRole('alert')).toHaveCount(0);
  });

  test('a failed purchase shows a message and keeps the cap', async ({
    app,
  }) => {
    await setBillingOutcome(app, 'fail');
    await app.clickButton('Subscribe');
    await expect(app.page.getByRole('alert')).toContainText(
      'The store couldn’t complete that',
    );
    await app.clickButton('Back');
    await app.clickButton('Save');

    await expect(app.getHeading(MEAL_CAP_HEADING)).toBeVisible();
  });

  test('leaving the Paywall keeps the draft', async ({ app }) => {
    await app.getHeading(MEAL_CAP_HEADING).waitFor();
    await app.clickButton('Back');

    await expect(app.getField('Meal name')).toHaveValue('Sixth');
    await expect(app.getGroup(CHICKEN.name)).toBeVisible();
  });

  test('a purchase that the server missed is sent again, and the save completes', async ({
    app,
  }) => {
    await app.page.route('**/subscription', route => route.abort());
    await app.clickButton('Subscribe');
    await expect(app.getText('Your purchase went through')).toBeVisible();
    await app.page.unrouteAll();

    await expect(app.getGroup('Sixth')).toBeVisible();
  });
});

test('a fourth slot opens the Paywall, and is added after purchase', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords(buildThreeSlots().records);
  await app.page.goto('/profile/daily-meals');
  await app.clickButton('Add Snack');
  await expect(app.getHeading('The free plan has 3 daily meals')).toBeVisible();
  await app.clickButton('Subscribe');

  await expect(app.getRow('Snack')).toContainText('No goal yet');
});

test('Profile restores a purchase that the store holds', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.page.route('**/subscription', route =>
    route.fulfill({
      status: 403,
      json: { error: { code: 'not_verified', message: 'Not verified' } },
    }),
  );
  await app.openTab('Profile');
  await app.getRow('Upgrade to Premium').click();
  await app.getRadio(/Monthly/).click();
  await app.clickButton('Subscribe');
  await app.getText('Not verified').waitFor();
  await app.page.unrouteAll();
  await app.clickButton('Back');
  await app.clickButton('Restore purchase');

  await expect(app.getText('Premium, monthly')).toBeVisible();
});

test('entries older than 30 days reach a free account’s other device after an upgrade', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    buildEntryRecord(serveByAmount(CHICKEN, 100), {
      date: getRelativeDay(-40),
    }),
  ]);
  await app.openDay(-40);
  await expect(app.getText('over 30 days old need Premium')).toBeVisible();
  await expect(app.getRow(CHICKEN.name)).toBeHidden();
  await app.clickButton('Upgrade');
  await app.clickButton('Subscribe');

  await expect(app.getRow(CHICKEN.name)).toBeVisible();
});

test.describe('after premium lapses with six meals', () => {
  test.beforeEach(async ({ app, signInWithRecords }) => {
    const account = await signInWithRecords(buildMealRecords(6));
    await app.openTab('Profile');
    await account.setSubscriptionStatus('active');
    await app.getText('Premium, yearly').waitFor();
    await account.setSubscriptionStatus('expired');
    await app.getRow('Upgrade to Premium').waitFor();
    await app.openTab('My Meals');
  });

  test('only the newest meal is read-only', async ({ app }) => {
    await expect(
      app.page.getByRole('group').filter({ hasText: 'Read-only' }),
    ).toHaveText([/^Meal 6/]);
  });

  test('the read-only meal can be logged', async ({ app }) => {
    await app.clickButton('Log Meal 6');
    await app.clickButton('Log to Today');

    await expect(app.getRow(RICE.name)).toBeVisible();
  });

  test('editing the read-only meal opens the Paywall', async ({ app }) => {
    await app.selectMenuItem('Meal 6', 'Rename');

    await expect(app.getHeading(MEAL_CAP_HEADING)).toBeVisible();
  });
});
