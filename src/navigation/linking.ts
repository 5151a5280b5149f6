import type { LinkingOptions, ParamListBase, PathConfigMap } from '@react-navigation/native';
import { SCREENS } from './screens';
import { TABS } from './tabs';

const tabPaths = TABS.map(({ name, path, screens }) => [
  name,
  {
    path,
    // A link opens above its tab's first screen, so Back has somewhere to go.
    initialRouteName: screens[0],
    screens: Object.fromEntries(screens.map((screen) => [screen, SCREENS[screen].path])),
  },
]);

export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['hashmark://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(tabPaths) as PathConfigMap<ParamListBase> },
      SignIn: 'sign-in',
    },
  },
};
