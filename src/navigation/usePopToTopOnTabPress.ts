import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  StackActions,
  useNavigation,
  type NavigationHelpers,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Pops `stackNavigation` to its first route when its tab is pressed while focused. The stack does
 * this itself because, after a deep link, the tab navigator's state lacks the stack's key.
 */
export function usePopToTopOnTabPress(
  stackNavigation: Pick<NavigationHelpers<ParamListBase>, 'dispatch' | 'getState'>,
): void {
  const tabNavigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();

  useEffect(() => {
    const popToTop = (): void => {
      const { index, key } = stackNavigation.getState();
      if (index > 0) stackNavigation.dispatch({ ...StackActions.popToTop(), target: key });
    };
    return tabNavigation.addListener('tabPress', () => {
      // Deferred, so that `useScrollToTop` still sees the list as covered and keeps its offset.
      if (tabNavigation.isFocused()) requestAnimationFrame(popToTop);
    });
  }, [tabNavigation, stackNavigation]);
}
