import { configure } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';
import { PHONE_WINDOW } from './windows';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's TextInput mock lacks this method of the real component.
TextInput.prototype.setSelection = jest.fn();

configure({ asyncUtilTimeout: 20_000 });

let consoleError;

beforeEach(() => {
  jest.clearAllMocks();
  Dimensions.set({ window: PHONE_WINDOW });
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
});
