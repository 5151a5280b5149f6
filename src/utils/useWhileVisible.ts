import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore, type EffectCallback } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Runs a stable effect only while its screen is in front and the app is in the foreground. */
export function useWhileVisible(effect: EffectCallback): void {
  const focused = useIsFocused();
  const visible = useSyncExternalStore(onAppStateChange, isInForeground) && focused;
  useEffect(() => (visible ? effect() : undefined), [visible, effect]);
}
