import { useEffect, useSyncExternalStore, type EffectCallback } from 'react';
import { AppState } from 'react-native';
import { useIsShown } from './useIsShown';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Runs a stable effect only while its screen can be seen and the app is in the foreground. */
export function useWhileVisible(effect: EffectCallback): void {
  const shown = useIsShown();
  const visible = useSyncExternalStore(onAppStateChange, isInForeground) && shown;
  useEffect(() => (visible ? effect() : undefined), [visible, effect]);
}
