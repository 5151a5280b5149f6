import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from './metrics';

export type Layout = 'phone' | 'tabletNarrow' | 'tabletWide';

const TABLET_MIN_WIDTH = 740;
// A phone on its side is wide enough for two panes, but not tall enough.
const TABLET_MIN_HEIGHT = 500;
const WIDE_MIN_WIDTH = 1060;
const ROOMY_MIN_WIDTH = 350;

function currentLayout(): Layout {
  const { width, height } = Dimensions.get('window');
  if (width < TABLET_MIN_WIDTH || height < TABLET_MIN_HEIGHT) return 'phone';
  return width < WIDE_MIN_WIDTH ? 'tabletNarrow' : 'tabletWide';
}

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useLayout(): Layout {
  return useSyncExternalStore(onResize, currentLayout);
}

function isCramped(): boolean {
  const { width, fontScale } = Dimensions.get('window');
  const listWidth = {
    phone: width,
    tabletNarrow: sizes.narrowListPane,
    tabletWide: sizes.listPane,
  };
  return listWidth[currentLayout()] / fontScale < ROOMY_MIN_WIDTH;
}

/** Whether a list is narrow for the size of its text, so that cards should favour their words. */
export function useIsCramped(): boolean {
  return useSyncExternalStore(onResize, isCramped);
}

export function useIsTablet(): boolean {
  return useLayout() !== 'phone';
}
