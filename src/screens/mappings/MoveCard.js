import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ArrowRight } from '../../components/icons';
import { Plate } from '../../components/Plate';
import { SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { formatVehicleName } from '../../utils/text';

export function MoveCard({ from, to }) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <MoveEnd label="From" vehicle={from} />
      <ArrowRight size={24} color={colors.error} />
      <MoveEnd label="To" vehicle={to} />
    </Card>
  );
}

function MoveEnd({ label, vehicle }) {
  return (
    <View accessible style={styles.end}>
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
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  end: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
