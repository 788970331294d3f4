import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { OTHER_UNIT } from '@domain/forms/foodForm';
import { RICE } from '../support/foods';
import { buildFoodRecord } from '../support/records';
import {
  fillField,
  findHeading,
  pressButton,
  pressElement,
  renderSignedInApp,
} from './support/renderApp';

async function selectUnitOnWheel(unit: string) {
  await pressElement('combobox', 'Measure in');
  await findHeading('Measure in');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', unit);
}

beforeEach(async () => {
  await renderSignedInApp({
    path: `food/${RICE.id}`,
    records: [buildFoodRecord(RICE)],
  });
  await pressElement('radio', 'Carbs');
  await fillField('Carbs target', '70');
});

test('Choose applies the unit selected on the wheel', async () => {
  await selectUnitOnWheel('cup');

  await pressButton('Choose');

  expect(
    await screen.findByRole('button', { name: 'Log 1.6 cups' }),
  ).toBeOnTheScreen();
});

test('Close discards the unit selected on the wheel', async () => {
  await selectUnitOnWheel('cup');

  await pressButton('Close');

  expect(
    await screen.findByRole('button', { name: 'Log 248.5 g' }),
  ).toBeOnTheScreen();
});

test('choosing "Another unit…" opens the sheet that defines it', async () => {
  await selectUnitOnWheel(OTHER_UNIT);

  await pressButton('Choose');

  expect(await findHeading('Your own unit')).toBeOnTheScreen();
});
