import { Dimensions } from 'react-native';
import { links } from '@/navigation/links';
import { CHICKEN, serveByAmount } from '../support/foods';
import {
  buildDriverMealRecord,
  buildEntryRecord,
  buildFoodRecord,
  buildThreeSlots,
  getRelativeDay,
} from '../support/records';
import { findHeading, renderSignedInApp } from './support/renderApp';
import { PHONE_WINDOW, TABLET_WINDOW } from './support/windows';

const today = getRelativeDay(0);
const slots = buildThreeSlots();
const meal = buildDriverMealRecord('Prep A');
const entry = buildEntryRecord(serveByAmount(CHICKEN, 150), {
  slotId: slots.lunchId,
});
const records = [...slots.records, buildFoodRecord(CHICKEN), meal, entry];
const lunchQuery = `day=${today}&slotId=${slots.lunchId}`;

/** The route name, the link that opens it, and a heading that it shows. */
const SCREENS = [
  ['Today', '', 'Lunch'],
  ['MyMeals', 'meals', 'My Meals'],
  ['Profile', 'profile', 'Profile'],
  ['FoodSearch', `add?${lunchQuery}`, 'Add to Lunch'],
  ['BarcodeScan', 'scan', 'Scan a barcode'],
  ['FoodDetail', `food/${CHICKEN.id}`, CHICKEN.name],
  ['FoodEditor', 'food-editor', 'New food'],
  ['EntryEditor', `entry/${today}/${entry.id}`, CHICKEN.name],
  ['CopyEntries', `copy?${lunchQuery}`, 'Copy Lunch'],
  ['SaveMeal', `save-meal?${lunchQuery}`, 'Save to My Meals'],
  ['AddSavedMeal', `add-meal?${lunchQuery}`, 'Add to Lunch'],
  ['LogMeal', `meal/${meal.id}/log`, 'Log Prep A'],
  ['Cook', `meal/${meal.id}/cook`, 'Cook Prep A'],
  ['MealBuilder', `meal/${meal.id}`, 'Meal builder'],
  ['DailyGoals', 'profile/goals', 'Daily goals'],
  ['DailyMeals', 'profile/daily-meals', 'Daily meals'],
  ['SlotEditor', 'profile/daily-meal', 'New daily meal'],
  ['SyncStatus', 'profile/sync', 'Sync'],
  ['FoodSources', 'profile/food-data', 'Food data'],
  ['Paywall', 'premium', 'Gramsmith Premium'],
];

test('SCREENS lists every route', () => {
  const { Tabs, ...stackRoutes } = links.config.screens;
  const routeNames = Object.keys({ ...Tabs.screens, ...stackRoutes });

  expect(SCREENS.map(([routeName]) => routeName).sort()).toEqual(
    routeNames.sort(),
  );
});

describe.each([
  ['phone', PHONE_WINDOW],
  ['tablet', TABLET_WINDOW],
])('on a %s', (_deviceType, window) => {
  // support/setup.ts fails any test that calls console.error.
  test.each(SCREENS)(
    '%s renders from its link',
    async (_routeName, path, heading) => {
      Dimensions.set({ window });

      await renderSignedInApp({ path, records });

      expect(await findHeading(heading)).toBeOnTheScreen();
    },
  );
});
