import type { ComponentType, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { PushBanner } from '@/components/push/PushBanner';
import { ScreenBoundary } from '@/components/ScreenBoundary';
import { ToastLayer } from '@/components/ToastLayer';
import { AppNavigator } from '@/navigation/AppNavigator';
import { provideServices, type AppServices } from '@/platform/appServices';
import { startStores } from '@/store/startStores';
import { ColorsContext, darkColors, lightColors } from '@/theme';

function App(): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return (
    <ColorsContext value={colors}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ScreenBoundary>
            <AppNavigator />
            <PushBanner />
            <ToastLayer />
            <ConfirmDialog />
          </ScreenBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ColorsContext>
  );
}

/** Starts the app on the services that its entry point hands in. */
export function createApp(services: AppServices): ComponentType {
  provideServices(services);
  startStores();
  return App;
}
