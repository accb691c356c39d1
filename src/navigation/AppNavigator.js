import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { CrashScreen } from '../components/CrashScreen';
import { ConfirmationProvider } from '../context/confirmation';
import { useServices } from '../context/services';
import { WorkspaceContext } from '../context/workspace';
import { useColors } from '../hooks/useColors';
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

export function AppNavigator() {
  const { workspaceStore, reopenWorkspace } = useServices();
  const { workspace, openError } = useStore(workspaceStore);

  if (openError) {
    return <CrashScreen onRetry={reopenWorkspace} />;
  }
  if (!workspace) {
    return <ScreenStack screens={SIGNED_OUT_SCREENS} />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        {/* Sheets render at their host, so this one gives them the workspace. */}
        <Portal.Host>
          <ConfirmationProvider>
            <ScreenStack screens={SIGNED_IN_SCREENS} />
          </ConfirmationProvider>
        </Portal.Host>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

function ScreenStack({ screens }) {
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} initialParams={{}} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
