import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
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
import { RootNavigator } from './navigation/RootNavigator';

const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_400Regular,
  JetBrainsMono_700Bold,
};

/**
 * The root component. The entry point creates and starts `services` once, because Android remounts
 * this component whenever it recreates the activity, and two queues would overwrite each other.
 */
export function App({ services }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = useStore(services.workspaceStore, (state) => state.isStarting);
  const isReady = !isStarting && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) {
      services.adapters.splashScreen.hide();
    }
  }, [isReady, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PaperProvider theme={theme}>
              <StatusBar style="light" />
              <ErrorBoundary onError={services.reportError}>
                {isReady && <RootNavigator />}
              </ErrorBoundary>
              <ToastHost />
            </PaperProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
