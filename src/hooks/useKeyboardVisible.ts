import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Whether the on-screen keyboard is open. Always false in a browser. */
export const useKeyboardVisible = () =>
  useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
