import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { FIXED_COLORS, RADIUS, SPACING, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../hooks/useColors';

/** @param {{ chips: { key: string, label: string, isSelected: boolean, onPress: () => void }[] }} props */
export function FilterChips({ chips }) {
  const colors = useColors();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {chips.map(({ key, label, icon: Icon, isSelected, onPress }) => {
          const color = isSelected ? colors.error : colors.text;
          const surface = isSelected
            ? { backgroundColor: colors.errorTint, borderColor: FIXED_COLORS.brand }
            : { backgroundColor: colors.card, borderColor: colors.border };
          return (
            <Chip
              key={key}
              mode="outlined"
              selected={isSelected}
              showSelectedCheck={false}
              icon={Icon && (() => <Icon size={16} color={color} />)}
              onPress={onPress}
              style={[styles.chip, surface]}
              textStyle={[styles.label, { color }]}
            >
              {label}
            </Chip>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  chip: { borderRadius: RADIUS.pill },
  // The margins bring the chip to the height of a touch target.
  label: { ...TEXT_STYLES.label, marginVertical: 14 },
});
