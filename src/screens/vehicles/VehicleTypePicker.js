import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { VEHICLE_TYPE_ICONS } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import { VEHICLE_TYPE_LABELS } from '../../constants/labels';
import { FIXED_COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

const SHORT_LABELS = { ...VEHICLE_TYPE_LABELS, two_wheeler: '2-wheel' };

export function VehicleTypePicker({ control }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { field } = useController({ control, name: 'type' });

  return (
    <View role="radiogroup" aria-label="Vehicle type" style={styles.options}>
      {Object.entries(VEHICLE_TYPE_ICONS).map(([type, Icon]) => {
        const isSelected = type === field.value;
        const color = isSelected ? colors.error : colors.text;
        const surface = isSelected
          ? { borderColor: FIXED_COLORS.brand, backgroundColor: colors.errorTint }
          : { borderColor: colors.border };
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={VEHICLE_TYPE_LABELS[type]}
            aria-checked={isSelected}
            onPress={() => {
              field.onChange(type);
            }}
            style={[styles.option, surface, { flexBasis: TOUCH_TARGET * fontScale }]}
          >
            <Icon size={22} color={color} />
            <AppText variant="badge" color={color} numberOfLines={1} style={styles.label}>
              {SHORT_LABELS[type]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // Five touch targets must fit on one line at 320 dp.
    gap: 3,
    marginTop: SPACING.xs,
  },
  label: { fontSize: 11.5, letterSpacing: -0.4 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
