import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { RefreshCw, TriangleAlert } from './icons';
import { ScrollContent } from './ScrollContent';

export function CrashScreen({ onRetry, onSignOut }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <StatusBar style="auto" />
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Work that is waiting to sync is still on this phone."
          action={{ label: 'Try again', icon: RefreshCw, onPress: onRetry }}
        />
        {onSignOut && <Button label="Sign out" variant="link" onPress={onSignOut} />}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
