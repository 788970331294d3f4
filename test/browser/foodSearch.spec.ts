import {
  buildFood,
  buildMacros,
  CHICKEN,
  serveByDriver,
} from '../support/foods';
import {
  buildEntryRecord,
  buildFoodRecord,
  buildThreeSlots,
} from '../support/records';
import { expect, test } from './support/fixtures';

const BANANA_BREAD = buildFood(
  'Banana bread, home made',
  buildMacros(4, 55, 10),
);

test('the user’s foods are listed before the database’s', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([buildFoodRecord(BANANA_BREAD)]);
  await app.searchFoods('banana');

  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText([
    'My foods',
    'Food database',
  ]);
});

test('offline search lists custom and cached foods under a banner', async ({
  app,
  context,
  signInWithRecords,
}) => {
  await signInWithRecords([buildFoodRecord(BANANA_BREAD)]);
  await app.openFoodDetail('Bananas, raw', 'banana');
  await context.setOffline(true);
  await app.clickButton('Back');

  await expect(
    app.getText('Offline – database search unavailable'),
  ).toBeVisible();
  await expect(app.getButton(/banana/i)).toHaveText([
    /^Banana bread/,
    /^Bananas, raw/,
  ]);
  await expect(app.getButton('Create food')).toBeVisible();
});

test('a search without a response times out with the database message', async ({
  app,
  signInWithRecords,
}) => {
  await app.page.clock.install();
  await signInWithRecords();
  await app.page.route('**/foods/search*', () => {});
  const searchRequest = app.page.waitForRequest('**/foods/search*');
  await app.searchFoods('banana');
  await searchRequest;
  await app.page.clock.fastForward(8_000);

  await expect(
    app.getText("Couldn't reach food database, try again"),
  ).toBeVisible({ timeout: 3_000 });
});

test('a late response does not replace the results of a newer query', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  const delayedRoute = new Promise(resolve =>
    app.page.route('**/foods/search?q=banana', resolve),
  );
  await app.searchFoods('banana');
  const route = await delayedRoute;
  const response = await route.fetch();
  await app.fillFields({ 'Search foods': 'honey' });
  await app.getRow('Honey').waitFor();
  await route.fulfill({ response });

  await expect(app.getRow('Honey')).toBeVisible();
  await expect(app.getRow('Bananas, raw')).toBeHidden();
});

for (const [query, message] of [
  ['roasted chicken 60c', 'This food has no carb to target'],
  [
    '2 tbsp roasted chicken',
    'This food needs a weight to be measured in tablespoons',
  ],
]) {
  test(`a result that can’t serve "${query}" says why and has no +`, async ({
    app,
    signInWithRecords,
  }) => {
    await signInWithRecords([buildFoodRecord(CHICKEN)]);
    await app.searchFoods(query);

    await expect(app.getRow(CHICKEN.name)).toContainText(message);
    await expect(app.getButton(/^Add /, app.getGroup('My foods'))).toHaveCount(
      0,
    );
  });
}

test('+ keeps the sheet open and updates what the slot has left', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    ...buildThreeSlots().records,
    buildEntryRecord(serveByDriver(CHICKEN, 'protein', 40)),
  ]);
  await app.clickButton('Add food to Dinner');
  await app.getButton(`Add 128.9 g of ${CHICKEN.name}`).dblclick();

  await expect(app.getGroup('Left in Dinner')).toContainText('P 10C 60F 15.4');
});

test('dragging a sheet’s header down closes it', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.page.goto('/add?mealId=new');
  await app.dragElement(app.getHeading('Add to the meal'), { x: 0, y: 200 });

  await expect(app.dayTotals).toBeVisible();
});
