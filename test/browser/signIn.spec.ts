import { generateEmail } from '../support/apiClient';
import { expect, test } from './support/fixtures';

test('an invalid e-mail address gets an inline message and is kept', async ({
  app,
}) => {
  await app.page.goto('/');
  await app.fillFields({ 'E-mail': 'nobody' });
  await app.clickButton('Send me a code');

  await expect(
    app.getText('Enter an e-mail address, like you@example.com'),
  ).toBeVisible();
  await expect(app.getField('E-mail')).toHaveValue('nobody');
});

test('an unreachable server says to try again and keeps the e-mail address', async ({
  app,
  context,
}) => {
  const email = generateEmail();
  await app.page.goto('/');
  await app.fillFields({ 'E-mail': email });
  await context.setOffline(true);
  await app.clickButton('Send me a code');

  await expect(
    app.getText('Couldn’t reach Gramsmith, try again.'),
  ).toBeVisible();
  await expect(app.getField('E-mail')).toHaveValue(email);
});

test('a wrong code gets an inline message and is kept', async ({ app }) => {
  await app.page.goto('/');
  await app.fillFields({ 'E-mail': generateEmail() });
  await app.clickButton('Send me a code');
  await app.fillFields({ Code: '0000 0000' });
  await app.clickButton('Sign in');

  await expect(app.getText('That code is wrong or has expired.')).toBeVisible();
  await expect(app.getField('Code')).toHaveValue('0000 0000');
});

test('Goal setup shows an error beside each invalid number and keeps it', async ({
  app,
}) => {
  await app.signIn(generateEmail());
  await app.fillFields({ Protein: '-5', Carbs: '1,000', Fat: '2001' });
  await app.clickButton('Save goal');

  await expect(app.page.getByRole('alert')).toHaveText([
    'This can’t be negative',
    '1,000 is ambiguous: type 1000 or 1',
    'The most is 2,000',
  ]);
  await expect(app.getField('Carbs')).toHaveValue('1,000');
});

test('the refresh token is an HttpOnly, SameSite=Strict cookie', async ({
  context,
  signInWithRecords,
}) => {
  await signInWithRecords();

  expect(await context.cookies()).toMatchObject([
    { httpOnly: true, sameSite: 'Strict' },
  ]);
});
