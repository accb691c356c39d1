import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ArrowDown, ArrowRight } from '../../components/icons';
import { Plate } from '../../components/Plate';
import { SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useIsCompact } from '../../hooks/useIsCompact';
import { formatVehicleName } from '../../utils/text';

export function MoveCard({ from, to }) {
  const colors = useColors();
  const isCompact = useIsCompact();
  const Arrow = isCompact ? ArrowDown : ArrowRight;
  const endStyle = !isCompact && styles.half;
  return (
    <Card style={[styles.card, !isCompact && styles.row]}>
      <MoveEnd label="From" vehicle={from} style={endStyle} />
      <Arrow size={24} color={colors.error} />
      <MoveEnd label="To" vehicle={to} style={endStyle} />
    </Card>
  );
}

function MoveEnd({ label, vehicle, style }) {
  return (
    <View accessible style={[styles.end, style]}>
      <AppText variant="caption">{label}</AppText>
      {vehicle ? (
        <Plate registration={vehicle.registration} />
      ) : (
        <AppText variant="strong">Stock</AppText>
      )}
      <AppText variant="caption" centered numberOfLines={2}>
        {vehicle ? formatVehicleName(vehicle) : 'Unassigned'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.sm,
  },
  row: { flexDirection: 'row' },
  end: { alignItems: 'center', gap: SPACING.xs },
  half: { flex: 1 },
});
