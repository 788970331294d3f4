import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { buildThreeSlots } from '../support/records';
import {
  fillField,
  findHeading,
  pressButton,
  pressElement,
  renderSignedInApp,
  renderSignedOutApp,
} from './support/renderApp';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

const pressBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('Back closes a stacked screen', async () => {
  await renderSignedInApp();
  await pressButton('Add food');
  await screen.findByLabelText('Search foods');

  await pressBack();

  await waitFor(() =>
    expect(screen.queryByLabelText('Search foods')).not.toBeOnTheScreen(),
  );
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back returns to the previous tab', async () => {
  await renderSignedInApp();
  await pressElement('tab', 'Profile');
  await findHeading('Profile');

  await pressBack();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('Back asks for confirmation before it discards unsaved input', async () => {
  await renderSignedInApp({ path: 'food-editor' });
  await fillField('Name', 'Lean mince');

  await pressBack();

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});

test('Back closes a menu', async () => {
  await renderSignedInApp({ records: buildThreeSlots().records });
  await pressButton('More for Lunch');

  // Android sends Back to an open Modal, not to BackHandler.
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(screen.queryByText('Edit name and goal')).not.toBeOnTheScreen();
});

test('Back on the code step returns to the e-mail step', async () => {
  renderSignedOutApp();
  await fillField('E-mail', 'someone@example.com');
  await pressButton('Send me a code');
  await findHeading('Check your e-mail');

  await pressBack();

  expect(await findHeading('Sign in')).toBeOnTheScreen();
});

test('Back on Today exits the app', async () => {
  await renderSignedInApp();
  await findHeading('Nothing logged yet');

  await pressBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
