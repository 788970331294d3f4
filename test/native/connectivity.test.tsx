import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '@/native/connectivity';
import { createMemoryServer } from '../support/memoryServer';
import { setAppState } from './support/appState';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const listener = jest.fn();
const watchConnectivity = () =>
  createConnectivity('https://api.example.com').watch(listener);
const getConfiguration = () => jest.mocked(NetInfo.configure).mock.lastCall[0];

test('reachability is checked against /health of the API', () => {
  watchConnectivity();

  expect(getConfiguration()).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test('the response to HEAD /health passes the reachability test', async () => {
  watchConnectivity();

  const response = await createMemoryServer().fetch('/health', {
    method: 'HEAD',
  });

  expect(await getConfiguration().reachabilityTest(response)).toBe(true);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('state %j reports online = %s', (state, expectedOnline) => {
  watchConnectivity();

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

  expect(listener).toHaveBeenLastCalledWith(expectedOnline);
});

test('a return to the foreground refreshes the state', () => {
  watchConnectivity();

  setAppState('background');
  setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('the function returned by watch unsubscribes from NetInfo', () => {
  const unsubscribe = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValueOnce(unsubscribe);
  const stopWatching = watchConnectivity();

  stopWatching();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
