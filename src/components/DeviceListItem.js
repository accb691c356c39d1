import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

const MIN_MODEL_WIDTH = 52;
const DOT_COLORS = {
  connected: FIXED_COLORS.connectedDot,
  stale: FIXED_COLORS.staleDot,
  offline: FIXED_COLORS.offlineDot,
};

export function DeviceListItem({ device }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const now = useServerNow(30_000);
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('DeviceLive', { serial: device.serial })}
        style={styles.content}
      >
        <Inline spread>
          <Serial serial={device.serial} />
          <DeviceStatusBadge status={device.status} />
        </Inline>
        <Inline>
          {device.mapping && <Plate registration={device.mapping.vehicle.registration} />}
          <AppText
            variant="caption"
            numberOfLines={1}
            style={[styles.model, { flexBasis: MIN_MODEL_WIDTH * fontScale }]}
          >
            {device.model}
          </AppText>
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
  model: { flexGrow: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
