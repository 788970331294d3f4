import { NativeModules } from 'react-native';

const TOKENS = {
  userId: 'user-1',
  accessToken: 'access',
  refreshToken: 'refresh',
};

const credentialsByService = new Map();
const nativeKeychain = {
  setGenericPasswordForOptions: jest.fn(
    async ({ service }, username, password) => {
      credentialsByService.set(service, { username, password });
    },
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({ service }) => credentialsByService.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({ service }) =>
    credentialsByService.delete(service),
};
NativeModules.RNKeychainManager = nativeKeychain;

// Required after the mock is registered: the library resolves its native module on load.
const { createKeychainTokenStore } = require('@/native/keychainTokenStore');

const crashReporter = { record: jest.fn() };
const createStore = () => createKeychainTokenStore(crashReporter);

beforeEach(() => credentialsByService.clear());

test('an empty keychain reads as null', async () => {
  expect(await createStore().read()).toBeNull();
});

test('tokens persist across app launches', async () => {
  await createStore().write(TOKENS);

  expect(await createStore().read()).toEqual(TOKENS);
});

test('writing null deletes the keychain item', async () => {
  const store = createStore();
  await store.write(TOKENS);

  await store.write(null);

  expect(credentialsByService.size).toBe(0);
  expect(await store.read()).toBeNull();
});

test('the keychain item cannot be restored to another device', async () => {
  await createStore().write(TOKENS);

  const [options] = nativeKeychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('repeated reads query the keychain once', async () => {
  const store = createStore();

  await Promise.all([store.read(), store.read()]);

  expect(nativeKeychain.getGenericPasswordForOptions).toHaveBeenCalledTimes(1);
});

test('an item that cannot be decrypted is reported and reads as null', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Decryption failed'),
  );

  expect(await createStore().read()).toBeNull();
  expect(crashReporter.record).toHaveBeenCalledTimes(1);
});

test('rotated tokens stay in memory when the keychain write fails', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Keystore busy'),
  );
  const store = createStore();

  await expect(store.write(TOKENS)).rejects.toThrow('Keystore busy');

  expect(await store.read()).toEqual(TOKENS);
});
