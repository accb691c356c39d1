import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Inline } from '../../components/Inline';
import { Plate } from '../../components/Plate';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { Serial } from '../../components/Serial';
import { ConnectionBadge, DeviceStatusBadge } from '../../components/statusBadges';
import { FIXED_COLORS } from '../../constants/theme';
import { formatVehicleName, joinDetails } from '../../utils/text';

const SEGMENT_COLORS = {
  pass: FIXED_COLORS.passOnDark,
  fail: FIXED_COLORS.failOnDark,
  pending: FIXED_COLORS.trackOnDark,
};

export function LiveHeader({ device, snapshot, isLive }) {
  const vehicle = device.mapping?.vehicle;
  return (
    <>
      <Inline spread>
        <Serial serial={device.serial} large color={FIXED_COLORS.white} />
        <ConnectionBadge receivedAt={snapshot?.receivedAt ?? device.lastSeenAt} isLive={isLive} />
      </Inline>
      <Inline>
        {vehicle ? (
          <Plate registration={vehicle.registration} />
        ) : (
          <DeviceStatusBadge status={device.status} />
        )}
        <AppText
          variant="caption"
          color={FIXED_COLORS.mutedOnDark}
          numberOfLines={1}
          style={styles.details}
        >
          {joinDetails(vehicle && formatVehicleName(vehicle), device.model)}
        </AppText>
      </Inline>
      {snapshot && (
        <CheckProgress
          label={vehicle ? 'Install check' : 'Bench test'}
          signals={snapshot.signals}
          isLive={isLive}
        />
      )}
    </>
  );
}

function CheckProgress({ label, signals, isLive }) {
  const criteria = signals.filter((signal) => signal.required);
  const filterByStatus = (status) => criteria.filter((signal) => signal.status === status);
  const ordered = Object.keys(SEGMENT_COLORS).flatMap(filterByStatus);
  return (
    <SegmentedProgress
      label={label}
      value={isLive ? `${filterByStatus('pass').length} of ${criteria.length} OK` : 'Paused'}
      segmentColors={ordered.map(({ status }) => SEGMENT_COLORS[isLive ? status : 'pending'])}
    />
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
