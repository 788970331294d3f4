import { newEmail } from '../support/apiClient';
import {
  amountOf,
  CHICKEN,
  entryRecord,
  food,
  foodRecord,
  macros,
} from '../support/records';
import { expect, test } from './support/fixtures';

const ROASTED_BREAST =
  'Chicken, broilers or fryers, breast, meat only, cooked, roasted';

test('acceptance 1: a new account sets its goal and sees it on Today', async ({
  app,
}) => {
  await app.signIn(newEmail());
  await app.fill({ Protein: '150', Carbs: '200', Fat: '60' });
  await expect(app.text('1940 kcal')).toBeVisible();
  await app.press('Save goal');

  await app.expectBar(
    app.day,
    'Protein: target 150 g, actual 0 g, remaining 150 g',
  );
  await app.expectBar(
    app.day,
    'Carbs: target 200 g, actual 0 g, remaining 200 g',
  );
  await app.expectBar(app.day, 'Fat: target 60 g, actual 0 g, remaining 60 g');
  await app.expectBar(app.day, 'Calories: 0 of 1940 kcal');
  await expect(app.heading('Nothing logged yet')).toBeVisible();
});

test('acceptance 2: 40 g of protein from a custom food is 160 g of it', async ({
  app,
  start,
}) => {
  await start();
  await app.search('Lean mince');
  await app.press('Create food');
  await expect(app.field('Name')).toHaveValue('Lean mince');
  await app.fill({ Protein: '25', Carbs: '10', Fat: '5' });
  await app.press('Save food');
  await app.target('Protein', '40');

  await expect(app.serving).toContainText('160 g');
  await app.expectBar(app.page, 'Carbs in this serving: 16 g');
  await app.expectBar(app.page, 'Fat in this serving: 8 g');
  await app.expectBar(
    app.group('Day after this'),
    'Protein: target 150 g, actual 40 g, remaining 110 g',
  );
});

test('acceptance 3: a macro that is not counted can’t be the driver', async ({
  app,
  start,
}) => {
  await start([foodRecord(food('Turkey slices', macros(24, 1, null)))]);
  await app.openFood('Turkey slices');

  await expect(app.radio('Fat')).toBeDisabled();
  await expect(app.text('This food has no fat to target')).toBeVisible();
  await app.expectBar(app.page, 'Fat in this serving: not counted');
});

test('acceptance 4: editing a database food makes a copy and leaves the original', async ({
  app,
  start,
}) => {
  const name = 'Yogurt, Greek, plain, whole milk';
  const account = await start();
  await app.openFood(name, 'greek yogurt plain whole');
  await app.press('Edit macros');
  await expect(app.field('Fat')).toHaveValue('5');
  await app.toggle('Fat not counted').click();
  await app.press('Save food');
  await app.expectBar(app.page, 'Fat in this serving: not counted');
  await app.press('Back');

  await expect(app.row(name)).toHaveText([
    /F\s– · Edited by you/,
    /F\s5 · USDA/,
  ]);
  await expect
    .poll(async () =>
      (await account.readAll()).changes.filter(
        change => change.type === 'food',
      ),
    )
    .toMatchObject([
      { data: { source: 'edited', fat: null, ownerId: account.user.id } },
    ]);
});

test('acceptance 5: going over a target says by how much, in red', async ({
  app,
  start,
}) => {
  await start([foodRecord(food('Plain pasta', macros(10, 50, 1)))]);
  await app.openFood('Plain pasta');
  await app.target('Carbs', '230');
  await app.press('Log 460 g');

  await app.expectBar(
    app.day,
    'Carbs: target 200 g, actual 230 g, over by 30 g',
  );
  await expect(app.day.getByText('over by 30 g')).toHaveCSS(
    'color',
    'rgb(185, 28, 28)',
  );
});

test('40 g of protein from real chicken is logged, and survives a reload', async ({
  app,
  start,
}) => {
  await start();
  await app.openFood(ROASTED_BREAST, 'chicken breast');
  await app.target('Protein', '40');
  await expect(app.serving).toContainText('128.9 g');
  await app.button('Log 128.9 g').dblclick();
  await app.expectBar(
    app.day,
    'Protein: target 150 g, actual 40 g, remaining 110 g',
  );

  await app.page.reload();
  await app.expectBar(
    app.day,
    'Protein: target 150 g, actual 40 g, remaining 110 g',
  );
  await expect(app.row(ROASTED_BREAST)).toContainText('128.9 g');

  await app.openFood(ROASTED_BREAST, 'chicken breast');
  await expect(app.field('Protein target')).toHaveValue('40');
  await app.press('Rest of day · 110 g');
  await expect(app.serving).toContainText('354.6 g');
});

test('a swipe deletes an entry, Undo brings it back, and a swipe edits it', async ({
  app,
  start,
}) => {
  await start([entryRecord(amountOf(CHICKEN, 100))]);
  const swipe = async () => {
    const { x, y, width } = await app.row(CHICKEN.name).boundingBox();
    await app.page.mouse.move(x + width - 20, y + 20);
    await app.page.mouse.down();
    await app.page.mouse.move(x + 100, y + 20, { steps: 12 });
    await app.page.mouse.up();
  };

  await swipe();
  await app.press('Delete');
  await expect(app.heading('Nothing logged yet')).toBeVisible();
  await app.press('Undo');
  await swipe();
  await app.press('Edit');
  await app.fill({ Amount: '200' });
  await app.press('Save 200 g');
  await app.expectBar(
    app.day,
    'Protein: target 150 g, actual 62 g, remaining 88 g',
  );
});

test('wrong input gets a message beside it and is kept', async ({ app }) => {
  const email = newEmail();
  await app.page.goto('/');
  await app.fill({ 'E-mail': 'nobody' });
  await app.press('Send me a code');
  await expect(
    app.text('Enter an e-mail address, like you@example.com'),
  ).toBeVisible();
  await expect(app.field('E-mail')).toHaveValue('nobody');

  await app.page.context().setOffline(true);
  await app.fill({ 'E-mail': email });
  await app.press('Send me a code');
  await expect(app.text('Couldn’t reach Gramsmith, try again.')).toBeVisible();
  await app.page.context().setOffline(false);
  await app.press('Send me a code');
  await app.fill({ Code: '0000 0000' });
  await app.press('Sign in');
  await expect(app.text('That code is wrong or has expired.')).toBeVisible();
  await expect(app.field('Code')).toHaveValue('0000 0000');

  await app.press('Change e-mail');
  await app.enterCode(email);
  await app.fill({ Protein: '-5', Carbs: '1,000', Fat: '2001' });
  await app.press('Save goal');
  await expect(app.page.getByRole('alert')).toHaveText([
    'This can’t be negative',
    '1,000 is ambiguous: type 1000 or 1',
    'The most is 2,000',
  ]);
  await expect(app.field('Carbs')).toHaveValue('1,000');
});
