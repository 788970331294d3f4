import { screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { CHICKEN } from '../support/foods';
import { buildDriverMealRecord, buildFoodRecord } from '../support/records';
import { findHeading, renderSignedInApp } from './support/renderApp';

const KEYBOARD_EVENT = {
  endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 },
};

const showKeyboard = () =>
  DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT);

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD_EVENT));

test('Food detail repeats the serving above an open keyboard', async () => {
  await renderSignedInApp({
    path: `food/${CHICKEN.id}`,
    records: [buildFoodRecord(CHICKEN)],
  });
  await findHeading(CHICKEN.name);
  expect(screen.getAllByText('100 g')).toHaveLength(1);

  showKeyboard();

  await waitFor(() => expect(screen.getAllByText('100 g')).toHaveLength(2));
});

test('the Meal builder shows what is left above an open keyboard', async () => {
  const meal = buildDriverMealRecord();
  await renderSignedInApp({ path: `meal/${meal.id}`, records: [meal] });
  await findHeading('Meal builder');

  showKeyboard();

  expect(await screen.findByText('Left in the meal')).toBeOnTheScreen();
});
