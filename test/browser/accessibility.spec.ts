import AxeBuilder from '@axe-core/playwright';
import { generateEmail } from '../support/apiClient';
import { CHICKEN, serveByAmount } from '../support/foods';
import {
  buildDriverMealRecord,
  buildEntryRecord,
  buildFoodRecord,
  buildThreeSlots,
} from '../support/records';
import { expect, test } from './support/fixtures';

const DISPLAYS = [
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 1280, height: 800, colorScheme: 'dark' },
];

const slots = buildThreeSlots();
const meal = buildDriverMealRecord();
const records = [
  ...slots.records,
  meal,
  buildFoodRecord(CHICKEN),
  buildEntryRecord(serveByAmount(CHICKEN, 200), { slotId: slots.lunchId }),
];

/** Reloads the current screen on each display and lists axe's serious and critical violations. */
async function findViolations(app, heading) {
  const found = [];
  for (const { colorScheme, ...viewport } of DISPLAYS) {
    await app.page.setViewportSize(viewport);
    await app.page.emulateMedia({ colorScheme });
    await app.page.reload();
    await app.getHeading(heading).waitFor();
    const { violations } = await new AxeBuilder({ page: app.page }).analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical')
        found.push(`${colorScheme}, ${id}: ${nodes[0].html}`);
    }
  }
  return found;
}

test('a11y: Sign in', async ({ app }) => {
  await app.page.goto('/');

  expect(await findViolations(app, 'Sign in')).toEqual([]);
});

test('a11y: Goal setup', async ({ app }) => {
  await app.signIn(generateEmail());
  await app.getHeading('Set your daily goal').waitFor();

  expect(await findViolations(app, 'Set your daily goal')).toEqual([]);
});

for (const [screenName, path, heading] of [
  ['Today', '/', 'Lunch'],
  ['Food search', '/add', 'Recent'],
  ['Barcode scan', '/scan', /camera/i],
  ['Food detail', `/food/${CHICKEN.id}`, 'Day after this'],
  ['Food editor', '/food-editor', 'New food'],
  ['Meal builder', `/meal/${meal.id}`, 'Meal goal'],
  ['My Meals', '/meals', 'My Meals'],
  ['Profile', '/profile', 'Profile'],
  ['Paywall', '/premium', 'Gramsmith Premium'],
  ['Daily meals', '/profile/daily-meals', 'Daily meals'],
  [
    'Save to My Meals',
    `/save-meal?slotId=${slots.lunchId}`,
    'Save to My Meals',
  ],
  ['Log a meal', `/meal/${meal.id}/log`, 'Log Prep A'],
  ['Cook', `/meal/${meal.id}/cook`, 'Cook Prep A'],
]) {
  test(`a11y: ${screenName}`, async ({ app, signInWithRecords }) => {
    await signInWithRecords(records);
    await app.page.goto(path);

    expect(await findViolations(app, heading)).toEqual([]);
  });
}
