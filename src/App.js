import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/toasts';
import { DARK_THEME, LIGHT_THEME } from './constants/paperTheme';
import { ServicesContext } from './context/services';
import { AppNavigator } from './navigation/AppNavigator';
import { createAppServices } from './services/appServices';

const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_400Regular,
  JetBrainsMono_700Bold,
};

/** The whole app. Its entry point hands in the server's address and the platform's adapters. */
export function App({ apiUrl, adapters }) {
  const [services] = useState(() => createAppServices({ apiUrl, adapters }));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = useStore(services.workspaceStore, (state) => state.isStarting);
  const isReady = !isStarting && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    services.start();
  }, [services]);

  useEffect(() => {
    if (isReady) {
      adapters.splashScreen.hide();
    }
  }, [isReady, adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PaperProvider theme={theme}>
              <StatusBar style="light" />
              <ErrorBoundary onError={services.reportError}>
                {isReady && <AppNavigator />}
              </ErrorBoundary>
              <ToastHost />
            </PaperProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
