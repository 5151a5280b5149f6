import { useIsFocused, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { ShownListContext } from './paneContexts';

/** Whether this screen can be seen. A tablet's list can, while the article beside it has the focus. */
export function useIsShown(): boolean {
  const { key } = useRoute();
  const shownListKey = useContext(ShownListContext);
  return useIsFocused() || shownListKey === key;
}
