import { useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { iconFontAssets } from './components/Icon';
import { ToastHost } from './components/Toast';
import { AuthProvider } from './features/auth/AuthProvider';
import { BackgroundSync } from './features/sync/BackgroundSync';
import { useDeviceLanguage } from './i18n';
import { Navigation } from './navigation/Navigation';
import { loadDeviceSettings } from './services/deviceSettings';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { fontAssets } from './theme';

void SplashScreen.preventAutoHideAsync();

/** Resolves from the phone's own storage; start-up waits for no request. */
function useAreResourcesLoaded(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  useEffect(() => void loadDeviceSettings().then(() => setAreSettingsLoaded(true)), []);
  return areSettingsLoaded && (areFontsLoaded || fontError !== null);
}

function AccountScreens(): ReactNode {
  const queryClient = useQueryClient();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ErrorBoundary onReset={() => queryClient.clear()}>
      <BackgroundSync />
      <Navigation />
      <ToastHost />
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const areResourcesLoaded = useAreResourcesLoaded();
  const language = useDeviceLanguage();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            <AuthProvider>{areResourcesLoaded && <AccountScreens key={language} />}</AuthProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
