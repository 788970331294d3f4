import { AppState, type AppStateStatus } from 'react-native';

/** Updates the preset's AppState mock, and notifies the listeners added in this test. */
export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    listener(status);
}
