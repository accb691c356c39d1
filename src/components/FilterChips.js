import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { FIXED_COLORS, RADIUS, SPACING, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../hooks/useColors';

export function ChipRow({ children }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function FilterChip({ label, icon: Icon, isSelected, onPress }) {
  const colors = useColors();
  const color = isSelected ? colors.error : colors.text;
  const surface = isSelected
    ? { backgroundColor: colors.errorTint, borderColor: FIXED_COLORS.brand }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Chip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      icon={
        Icon &&
        (() => (
          <View style={styles.icon}>
            <Icon size={16} color={color} />
          </View>
        ))
      }
      onPress={onPress}
      style={[styles.chip, surface]}
      textStyle={[styles.label, { color }]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  icon: { marginLeft: 6 },
  chip: { borderRadius: RADIUS.pill },
  // The margins bring the chip to the height of a touch target.
  label: { ...TEXT_STYLES.label, marginVertical: 14 },
});
