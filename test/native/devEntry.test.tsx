import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, DevSettings, Linking, NativeModules } from 'react-native';
import { App } from '../../App';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

const httpAdapter = jest.fn(async () => ({ status: 204, data: '' }));
const menuActionsByTitle = new Map();
const componentsByName = new Map();
let services;

beforeAll(() => {
  axios.defaults.adapter = httpAdapter;
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
    scriptURL: 'http://metro.test:8081/dev/app/phone.bundle?dev=true',
  });
  jest
    .spyOn(DevSettings, 'addMenuItem')
    .mockImplementation((title, action) =>
      menuActionsByTitle.set(title, action),
    );
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) =>
      componentsByName.set(name, getComponent()),
    );
  require('../../dev/app/phone');
});

beforeEach(async () => {
  const Root = componentsByName.get('Gramsmith');
  render(<Root />);
  await screen.findByRole('heading', { name: 'Sign in' });
  services = screen.UNSAFE_getByType(App).props.services;
});

test('requests go to port 8787 of the Metro host', async () => {
  await services.backend.requestCode('someone@example.com');

  expect(axios.getUri(httpAdapter.mock.lastCall[0])).toBe(
    'http://metro.test:8787/auth/request-code',
  );
});

test('the dev menu sets the outcome of a purchase', async () => {
  menuActionsByTitle.get('Purchases: cancel')();

  expect(await services.billing.purchase('monthly')).toBe('cancelled');
});

test('keepAwake is active until its cleanup function runs', () => {
  const releaseKeepAwake = services.keepAwake();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseKeepAwake();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('scanner.openSettings opens the system settings', () => {
  services.scanner.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
