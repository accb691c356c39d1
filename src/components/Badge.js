import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useToneColors } from '../hooks/useColors';
import { AppText } from './AppText';

export function Badge({ label, tone = 'neutral', icon: Icon }) {
  const { foreground, background } = useToneColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Icon && <Icon size={14} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
