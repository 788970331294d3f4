import {
  buildFood,
  buildMacros,
  CHICKEN,
  OIL,
  serveByAmount,
  serveByDriver,
} from '../support/foods';
import { buildEntryRecord, buildFoodRecord } from '../support/records';
import { expect, test } from './support/fixtures';

test('the serving and the day preview follow each key press', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([buildFoodRecord(CHICKEN)]);
  await app.openFoodDetail(CHICKEN.name);
  await app.getRadio('Protein').click();
  await app.page.keyboard.type('4');
  await expect(app.servingCard).toContainText('12.9 g');
  await app.page.keyboard.type('0');

  await expect(app.servingCard).toContainText('128.9 g');
  await app.expectMacroLabel(
    app.getGroup('Day after this'),
    'Protein: target 150 g, actual 40 g, remaining 110 g',
  );
});

test('"Rest of day" targets what the day has left', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    buildEntryRecord(serveByDriver(CHICKEN, 'protein', 40)),
  ]);
  await app.openFoodDetail(CHICKEN.name);
  await app.clickButton('Rest of day · 110 g');

  await expect(app.servingCard).toContainText('354.6 g');
});

test('a food opens in its last unit and mode', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    buildEntryRecord(serveByDriver(OIL, 'fat', 20, 'tbsp')),
  ]);
  await app.openFoodDetail(OIL.name);

  await expect(app.getField('Fat target')).toHaveValue('20');
  await expect(app.servingCard).toContainText('1.5 tbsp');
});

test('the amount field accepts a unit', async ({ app, signInWithRecords }) => {
  await signInWithRecords([buildFoodRecord(CHICKEN)]);
  await app.openFoodDetail(CHICKEN.name);
  await app.fillFields({ Amount: '6 oz' });

  await expect(app.getSelect('Measure in')).toHaveValue('oz');
  await app.expectMacroLabel(app.page, 'Protein in this serving: 52.8 g');
});

test('a unit weight entered for a database food is stored in the user’s copy', async ({
  app,
  signInWithRecords,
}) => {
  const name = 'Yogurt, Greek, plain, whole milk';
  await signInWithRecords();
  await app.openFoodDetail(name);
  await app.selectOption('Measure in', 'Another unit…');
  await app.fillFields({ 'Unit name': 'Ladles' });
  await app.fillFields({ 'Weight of 1 ladle': '50' });
  await app.clickButton('Use this unit');
  await app.clickButton('Log 2 ladles');
  await app.clickButton('Add food');

  await expect(app.getRow(name, app.getGroup('Recent'))).toHaveText(
    /2 ladles.*Edited by you/,
  );
});

test('a new reference amount makes a count food measurable in cups', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([
    buildFoodRecord(
      buildFood('Soup', buildMacros(10, 20, 4), { refAmount: 1, unit: 'bowl' }),
    ),
  ]);
  await app.openFoodDetail('Soup');
  await app.selectOption('Measure in', 'cups');
  await app.clickButton('Set a new reference amount instead');
  await app.fillFields({ '1 bowl in cups': '2' });
  await app.clickButton('Use this unit');

  await expect(app.servingCard).toContainText('2 cups');
  await app.expectMacroLabel(app.page, 'Protein in this serving: 10 g');
});

test('a known volume converts to another without a question', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([buildEntryRecord(serveByAmount(OIL, 1, 'tbsp'))]);
  await app.openFoodDetail(OIL.name);
  await app.selectOption('Measure in', 'teaspoons');

  await expect(app.servingCard).toContainText('3 tsp');
});

test('a database food opens in the default unit set in Profile', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.openTab('Profile');
  await app.getRadio('ounces').click();
  await app.openTab('Today');
  await app.openFoodDetail('Bananas, raw');

  await expect(app.servingCard).toContainText('3.5 oz');
});

test('an invalid amount gets an inline message and is not logged', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([buildFoodRecord(CHICKEN)]);
  await app.openFoodDetail(CHICKEN.name);
  await app.fillFields({ Amount: '1,000' });
  await app.clickButton('Log');

  await expect(app.getText('1,000 is ambiguous: type 1000 or 1')).toBeVisible();
  await expect(app.getField('Amount')).toHaveValue('1,000');
});

test('a double click on Log adds one entry', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([buildFoodRecord(CHICKEN)]);
  await app.openFoodDetail(CHICKEN.name);
  await app.getButton('Log 100 g').dblclick();

  await expect(app.getRow(CHICKEN.name, app.getRegion('Other'))).toHaveCount(1);
});

test('the second click of a double click does not press the next screen', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords([buildFoodRecord(CHICKEN)]);
  await app.logFood(CHICKEN.name);
  await app.page.mouse.down({ clickCount: 2 });
  await app.page.mouse.up({ clickCount: 2 });

  await expect(app.page.getByRole('tab', { selected: true })).toContainText(
    'Today',
  );
});

test('leaving the Food editor with unsaved text asks first', async ({
  app,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.clickButton('Add food');
  await app.clickButton('Create food');
  await app.fillFields({ Name: 'Lentil bake' });
  await app.clickButton('Back');
  await app.clickButton('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Lentil bake');
});
