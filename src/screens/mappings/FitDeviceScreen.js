import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScanBarcode, ScanLine } from '../../components/icons';
import { Inline } from '../../components/Inline';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { Plate } from '../../components/Plate';
import { Screen } from '../../components/Screen';
import { FIXED_COLORS } from '../../constants/theme';
import { useRecord } from '../../hooks/useRecords';
import { DEVICES, VEHICLES } from '../../queries/resources';
import { DeviceScanner } from '../scan/DeviceScanner';
import { refuseUnlessUnassigned } from '../scan/refuseUnlessUnassigned';
import { FitDeviceForm } from './FitDeviceForm';

/**
 * Fits a device to a vehicle, or replaces the one that it has. Without a `serial` it scans first.
 * Add Vehicle passes `confirmedDevice`, the state that the installer saw, to fit it at once.
 */
export function FitDeviceScreen({ navigation, route }) {
  const { vehicleId, serial, confirmedDevice } = route.params;
  const query = useRecord(VEHICLES, vehicleId);
  const vehicle = query.data;
  const title = vehicle?.fittedDevice ? 'Replace device' : 'Fit device';
  const setSerial = (scanned) =>
    navigation.setParams({ serial: scanned, confirmedDevice: undefined });

  if (!vehicle) {
    return <PlaceholderScreen title={title} query={query} />;
  }
  if (serial) {
    return (
      <ScannedDevice
        key={serial}
        title={title}
        vehicle={vehicle}
        serial={serial}
        confirmedDevice={confirmedDevice}
        onRescan={() => setSerial(undefined)}
      />
    );
  }
  return (
    <Screen
      title={title}
      isLive
      headerContent={
        <Inline>
          <Plate registration={vehicle.registration} />
          <AppText variant="caption" color={FIXED_COLORS.mutedOnDark}>
            Scan the new device
          </AppText>
        </Inline>
      }
    >
      <DeviceScanner
        getRefusal={refuseUnlessUnassigned}
        onDevice={(device) => setSerial(device.serial)}
      />
    </Screen>
  );
}

// A serial that was scanned offline is verified only here.
function ScannedDevice({ serial, ...formProps }) {
  const query = useRecord(DEVICES, serial);
  const { title, vehicle, onRescan } = formProps;

  if (query.error?.code === 'not_found') {
    return (
      <Screen
        title={title}
        footer={<Button label="Scan another device" icon={ScanLine} onPress={onRescan} />}
      >
        <EmptyState
          icon={ScanBarcode}
          title="Device not registered to your dealer"
          message={`${serial} can't be fitted. ${vehicle.registration} is saved without a device.`}
        />
      </Screen>
    );
  }
  return query.data ? (
    <FitDeviceForm {...formProps} device={query.data} />
  ) : (
    <PlaceholderScreen title={title} query={query} />
  );
}
