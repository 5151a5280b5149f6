import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { commonStrings } from '@/i18n/en/common';
import { screenTitles } from '@/i18n/en/navigation';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { darkColors, useColors, type Colors } from '@/theme';
import { linking } from './linking';
import { Panes } from './PaneNavigator';
import { rootNavigation } from './rootNavigation';
import type { TabParams } from './routes';
import { TabFrame, type TabFrameProps } from './TabFrame';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParams>();

/** Android's back button returns to Feed and then exits. A browser's follows its history. */
const TAB_BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

function navigationTheme(colors: Colors): Theme {
  return {
    dark: colors === darkColors,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.brand,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.hairline,
      notification: colors.danger,
    },
  };
}

function AppTabs(): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior={TAB_BACK_BEHAVIOR}
      layout={(frame) => <TabFrame {...(frame as TabFrameProps)} />}
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function AppNavigator(): ReactNode {
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, commonStrings.appName].filter(Boolean).join(' · '),
      }}
    >
      <DoubleTapGuard style={styles.root}>
        <Panes.Navigator>
          <Panes.Screen name="Tabs" component={AppTabs} />
          <Panes.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ title: screenTitles.SignIn, animation: 'slide_from_bottom' }}
          />
        </Panes.Navigator>
      </DoubleTapGuard>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
