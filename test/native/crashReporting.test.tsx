import { inspect } from 'node:util';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { reportError } from '@/services/errors';

// These tests run Firebase's own JavaScript, including its global error handler,
// over mocks of its native modules.

const USER_DATA = {
  foodName: 'Chicken breast, roasted',
  email: 'someone@example.com',
  searchQuery: 'gluten free brownie',
  accessToken: 'eyJhbGciOiJIUzI1NiJ9.payload.signature',
};

const nativeCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  logPromise: jest.fn(async () => {}),
  setAttribute: jest.fn(async () => {}),
  recordErrorPromise: jest.fn(async () => {}),
};
/** React Native's handler, whose message becomes the native crash report. */
const defaultErrorHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

function startWithFirebase({ hasConfigFile }) {
  jest.resetModules();
  const defaultApp = { appConfig: { name: '[DEFAULT]' }, options: {} };
  Object.assign(require('react-native').NativeModules, {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: hasConfigFile ? [defaultApp] : [],
      FIREBASE_RAW_JSON: '{}',
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboCrashlytics: hasConfigFile ? nativeCrashlytics : undefined,
  });
  Object.assign(globalThis, {
    HermesInternal: { enablePromiseRejectionTracker },
  });
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
  return require('@/native/crashReporting').startCrashReporting();
}

function buildErrorWithUserData() {
  return new AxiosError(
    `Request failed:\n${Object.values(USER_DATA).join('\n')}`,
    'ERR_BAD_RESPONSE',
    {
      params: { q: USER_DATA.searchQuery },
      data: USER_DATA,
      headers: { Authorization: `Bearer ${USER_DATA.accessToken}` },
    },
  );
}

async function waitForReport() {
  await waitFor(() =>
    expect(nativeCrashlytics.recordErrorPromise).toHaveBeenCalledTimes(1),
  );
  return nativeCrashlytics.recordErrorPromise.mock.lastCall[0];
}

function findUserData(value) {
  const text = inspect(value, { depth: null });
  return Object.values(USER_DATA).filter(secret => text.includes(secret));
}

describe('with a Firebase config file', () => {
  let crashReporter;
  beforeEach(() => {
    crashReporter = startWithFirebase({ hasConfigFile: true });
  });

  describe.each([
    ['sync', error => reportError(crashReporter, error, 'sync')],
    ['unhandled error', error => ErrorUtils.getGlobalHandler()(error, true)],
    [
      'unhandled rejection',
      error =>
        enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error),
    ],
  ])('a report of type "%s"', (expectedMessage, raiseError) => {
    test('has the type as its message, and the original stack frames', async () => {
      raiseError(new TypeError(USER_DATA.foodName));

      const report = await waitForReport();

      expect(report.message).toBe(expectedMessage);
      expect(report.frames).toContainEqual(
        expect.objectContaining({
          file: expect.stringContaining('crashReporting.test.tsx'),
        }),
      );
    });

    test('contains no food data, e-mail, search words or token', async () => {
      raiseError(buildErrorWithUserData());

      expect(findUserData(await waitForReport())).toEqual([]);
    });

    test('omits a thrown string', async () => {
      raiseError(USER_DATA.email);

      expect(findUserData(await waitForReport())).toEqual([]);
      expect(nativeCrashlytics.logPromise).not.toHaveBeenCalled();
    });
  });

  test('a fatal error reaches the default handler without user data', async () => {
    await ErrorUtils.getGlobalHandler()(buildErrorWithUserData(), true);

    expect(defaultErrorHandler).toHaveBeenCalledWith(expect.any(Error), true);
    expect(findUserData(defaultErrorHandler.mock.calls)).toEqual([]);
  });
});

describe('without a Firebase config file', () => {
  test('recording an error does not throw', () => {
    const crashReporter = startWithFirebase({ hasConfigFile: false });

    expect(() => crashReporter.record(new Error('sync'))).not.toThrow();
  });

  test('the default error handler stays installed', () => {
    startWithFirebase({ hasConfigFile: false });

    expect(ErrorUtils.getGlobalHandler()).toBe(defaultErrorHandler);
  });
});
