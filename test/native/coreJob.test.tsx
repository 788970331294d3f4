import { screen } from '@testing-library/react-native';
import { generateEmail } from '../support/apiClient';
import { CHICKEN } from '../support/foods';
import {
  fillField,
  findHeading,
  pressButton,
  pressElement,
  renderSignedOutApp,
} from './support/renderApp';

test('a new user signs in, sets a goal and logs a serving by its protein', async () => {
  const server = renderSignedOutApp([
    { ...CHICKEN, source: 'database', externalId: 'usda-sr:05064' },
  ]);
  const email = generateEmail();

  await fillField('E-mail', email);
  await pressButton('Send me a code');
  await findHeading('Check your e-mail');
  await fillField('Code', await server.getSignInCode(email));
  await pressButton('Sign in');

  await fillField('Protein', '150');
  await fillField('Carbs', '200');
  await fillField('Fat', '60');
  await pressButton('Save goal');

  await pressButton('Add food');
  await fillField('Search foods', 'chicken');
  await pressButton(/Chicken breast, roasted/);
  await pressElement('radio', 'Protein');
  await fillField('Protein target', '40');
  await pressButton('Log 128.9 g');

  expect(
    await screen.findByLabelText(
      'Protein: target 150 g, actual 40 g, remaining 110 g',
    ),
  ).toBeOnTheScreen();
});
