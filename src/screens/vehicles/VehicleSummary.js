import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '../../components/Card';
import { Cpu, VEHICLE_TYPE_ICONS } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Inline } from '../../components/Inline';
import { Plate } from '../../components/Plate';
import { DeviceRow } from '../../components/recordRows';
import { Row } from '../../components/Row';
import { CONNECTION_STYLES, SyncBadge } from '../../components/statusBadges';
import { CONNECTION_LABELS } from '../../constants/labels';
import { useServerNow } from '../../hooks/useServerNow';
import { getConnectionState } from '../../utils/connection';
import { formatVehicleName, joinDetails } from '../../utils/text';

export function VehicleSummary({ vehicle, scannedSerial }) {
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={VEHICLE_TYPE_ICONS[vehicle.type]} size={56} />}
        title={
          <Inline>
            <Plate registration={vehicle.registration} large />
          </Inline>
        }
        subtitle={joinDetails(formatVehicleName(vehicle), vehicle.year, vehicle.customerName)}
        badge={vehicle.syncState && <SyncBadge state={vehicle.syncState} />}
      />
      {vehicle.fittedDevice && <FittedDeviceRow device={vehicle.fittedDevice} />}
      {!vehicle.fittedDevice && scannedSerial && (
        <DeviceRow
          device={{ serial: scannedSerial }}
          tone="warning"
          subtitle="Scanned, but not fitted yet"
        />
      )}
      {!vehicle.fittedDevice && !scannedSerial && (
        <Row icon={Cpu} title="No device" subtitle="This vehicle is not being tracked" />
      )}
    </RowGroup>
  );
}

function FittedDeviceRow({ device }) {
  const navigation = useNavigation();
  const state = getConnectionState(device.lastSeenAt, useServerNow(30_000));
  return (
    <DeviceRow
      {...CONNECTION_STYLES[state]}
      device={device}
      subtitle={joinDetails(
        CONNECTION_LABELS[state],
        device.installCheckPassed ? 'check passed' : 'not checked',
      )}
      onPress={() => navigation.navigate('DeviceLive', { serial: device.serial })}
    />
  );
}
