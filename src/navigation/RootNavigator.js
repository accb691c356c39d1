import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { CrashScreen } from '../components/CrashScreen';
import { OverlayHost } from '../components/Overlay';
import { ConfirmationProvider } from '../context/confirmation';
import { useServices } from '../context/services';
import { WorkspaceContext } from '../context/workspace';
import { useColors } from '../hooks/useColors';
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import { Stack } from './Stack';

export function RootNavigator() {
  const { workspaceStore, reopenWorkspace, signOut } = useServices();
  const { workspace, openError } = useStore(workspaceStore);

  if (openError) {
    return <CrashScreen onRetry={reopenWorkspace} onSignOut={signOut} />;
  }
  if (!workspace) {
    return <ScreenStack screens={SIGNED_OUT_SCREENS} />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        {/* Overlays read their context from the host, so it is inside the providers. */}
        <OverlayHost>
          <ConfirmationProvider>
            <ScreenStack screens={SIGNED_IN_SCREENS} />
          </ConfirmationProvider>
        </OverlayHost>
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
