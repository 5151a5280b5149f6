import Ionicons from '@expo/vector-icons/Ionicons';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AfterFirstRender } from '@/components/AfterFirstRender';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MarkLoader } from '@/components/MarkLoader';
import { PushBanner } from '@/components/push/PushBanner';
import { ScreenBoundary } from '@/components/ScreenBoundary';
import { ToastLayer } from '@/components/ToastLayer';
import { AppNavigator } from '@/navigation/AppNavigator';
import { provideServices, type AppServices } from '@/platform/appServices';
import { startStores, useStoresReady } from '@/store/startStores';
import { ColorsContext, darkColors, lightColors } from '@/theme';

function App(): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const ready = useStoresReady();

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  // The native root view is visible during rotation and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);

  return (
    <ColorsContext value={colors}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ScreenBoundary>
            {ready ? <AppNavigator /> : <MarkLoader />}
            <AfterFirstRender>
              <PushBanner />
              <ToastLayer />
              <ConfirmDialog />
            </AfterFirstRender>
          </ScreenBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ColorsContext>
  );
}

/** Starts the app on the services that its entry point hands in. */
export function createApp(services: AppServices): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  // Without this, each icon requests the font on mount and renders twice.
  Ionicons.loadFont().catch(() => undefined);
  provideServices(services);
  void startStores();
  return App;
}
