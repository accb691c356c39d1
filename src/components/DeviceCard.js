import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACING } from '../constants/theme';
import { useServerNow } from '../hooks/useServerNow';
import { getConnectionState } from '../utils/connection';
import { formatAge } from '../utils/time';
import { AppText } from './AppText';
import { Card } from './Card';
import { Inline } from './Inline';
import { Plate } from './Plate';
import { Serial } from './Serial';
import { DeviceStatusBadge } from './statusBadges';
import { Touchable } from './Touchable';

const DOT_COLORS = {
  connected: FIXED_COLORS.connectedDot,
  stale: FIXED_COLORS.staleDot,
  offline: FIXED_COLORS.offlineDot,
};

export function DeviceCard({ device, onPress }) {
  const now = useServerNow(30_000);
  return (
    <Card>
      <Touchable onPress={onPress} style={styles.content}>
        <Inline spread>
          <Serial serial={device.serial} />
          <DeviceStatusBadge status={device.status} />
        </Inline>
        <Inline spread>
          <Inline style={styles.shrink}>
            {device.mapping && <Plate registration={device.mapping.vehicle.registration} />}
            <AppText variant="caption">{device.model}</AppText>
          </Inline>
          <Inline>
            <View
              style={[
                styles.dot,
                { backgroundColor: DOT_COLORS[getConnectionState(device.lastSeenAt, now)] },
              ]}
            />
            <AppText variant="caption">
              {device.lastSeenAt ? formatAge(device.lastSeenAt, now) : 'Never seen'}
            </AppText>
          </Inline>
        </Inline>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingVertical: 14,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  shrink: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
