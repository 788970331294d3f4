import { CHICKEN, serveByAmount } from '../support/foods';
import { buildEntryRecord, buildFoodRecord } from '../support/records';
import { expect, test } from './support/fixtures';

const MAX_TAB_PRESSES = 40;

test.use({ viewport: { width: 1280, height: 800 } });

async function pressTabUntilFocused(page, element) {
  await element.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    await page.keyboard.press('Tab');
    if (await element.evaluate(node => node === document.activeElement)) return;
  }
  throw new Error(
    `${element} was not focused after ${MAX_TAB_PRESSES} Tab presses`,
  );
}

test('the core job works by keyboard alone', async ({
  app,
  page,
  signInWithRecords,
}) => {
  await signInWithRecords([buildFoodRecord(CHICKEN)]);
  await pressTabUntilFocused(page, app.getButton('Add food'));
  await page.keyboard.press('Enter');
  await expect(app.getField('Search foods')).toBeFocused();
  await page.keyboard.type('chicken\n');
  await pressTabUntilFocused(page, app.getRadio('Protein'));
  await page.keyboard.press('Space');
  await expect(app.getField('Protein target')).toBeFocused();
  await page.keyboard.type('40\n');

  await app.expectMacroLabel(
    app.dayTotals,
    'Protein: target 150 g, actual 40 g, remaining 110 g',
  );
});

test('keyboard focus is visible', async ({ app, page, signInWithRecords }) => {
  await signInWithRecords();
  await pressTabUntilFocused(page, app.getButton('Add food'));

  await expect(app.getButton('Add food')).toHaveCSS(
    'outline',
    'rgb(0, 0, 0) solid 2px',
  );
});

for (const [buttonName, dialogName] of [
  ['Add food', 'Add food'],
  ['More for Other', 'Other'],
]) {
  test.describe(`the "${buttonName}" sheet`, () => {
    test.beforeEach(async ({ app, signInWithRecords }) => {
      await signInWithRecords([buildEntryRecord(serveByAmount(CHICKEN, 100))]);
      await app.getButton(buttonName).press('Enter');
      await app.getDialog(dialogName).waitFor();
    });

    test('traps focus', async ({ app, page }) => {
      for (let pressCount = 0; pressCount < 12; pressCount++) {
        await page.keyboard.press('Tab');
        await expect(app.getDialog(dialogName).locator(':focus')).toHaveCount(
          1,
        );
      }
    });

    test('closes on Escape and restores focus', async ({ app, page }) => {
      await page.keyboard.press('Escape');

      await expect(app.getButton(buttonName)).toBeFocused();
    });
  });
}

test('a reload keeps the screen, and the browser’s Back returns to the previous one', async ({
  app,
  page,
  signInWithRecords,
}) => {
  await signInWithRecords();
  await app.openFoodDetail('Bananas, raw');
  await expect(page).toHaveURL(/\/food\//);
  await page.reload();
  await expect(app.getHeading('Bananas, raw')).toBeVisible();
  await page.goBack();

  await expect(app.getField('Search foods')).toBeVisible();
});
