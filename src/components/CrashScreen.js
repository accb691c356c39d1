import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { EmptyState } from './EmptyState';
import { RefreshCw, TriangleAlert } from './icons';

export function CrashScreen({ onRetry }) {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Work that is waiting to sync is still on this phone."
        action={{ label: 'Try again', icon: RefreshCw, onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
