import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useToneColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { CloudOff } from './icons';

export function ConnectivityBanner({ message = "You're offline" }) {
  const { foreground, background } = useToneColors('warning');
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <CloudOff size={18} color={foreground} />
      <AppText variant="label" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  message: { flex: 1 },
});
