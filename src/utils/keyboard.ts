import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

/** For a list beside a text input: taps reach its rows, and a drag dismisses the keyboard. */
export const KEYBOARD_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // react-native-web blurs the input on every scroll event, including programmatic ones.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** The height of the on-screen keyboard in points, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}
