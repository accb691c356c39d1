import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FallbackScreen } from '../../components/FallbackScreen';
import { ScanBarcode, ScanLine } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { VehicleCaption } from '../../components/VehicleCaption';
import { useRecord } from '../../hooks/useRecords';
import { DEVICES, VEHICLES } from '../../queries/resources';
import { DeviceScanner } from '../scan/DeviceScanner';
import { refuseUnlessUnassigned } from '../scan/refuseUnlessUnassigned';
import { FitDeviceForm } from './FitDeviceForm';

/**
 * Fits a device to a vehicle, or replaces the one that it has. Without `serials` it scans first.
 * Add Vehicle passes `confirmedDevice`, the state that the installer saw, to fit it at once.
 */
export function FitDeviceScreen({ navigation, route }) {
  const { vehicleId, serials, confirmedDevice } = route.params;
  const query = useRecord(VEHICLES, vehicleId);
  const vehicle = query.data;
  const title = vehicle?.fittedDevice ? 'Replace device' : 'Fit device';
  const setSerials = (scanned) =>
    navigation.setParams({ serials: scanned, confirmedDevice: undefined });

  if (!vehicle) {
    return <FallbackScreen title={title} query={query} />;
  }
  if (serials) {
    return (
      <ScannedDevice
        key={serials[0]}
        title={title}
        vehicle={vehicle}
        serials={serials}
        confirmedDevice={confirmedDevice}
        onRescan={() => setSerials(undefined)}
      />
    );
  }
  return (
    <Screen
      title={title}
      hasDarkHeader
      headerContent={
        <VehicleCaption registration={vehicle.registration} text="Scan the new device" />
      }
    >
      <DeviceScanner
        getRefusal={refuseUnlessUnassigned}
        onDevice={(device) => setSerials([device.serial])}
      />
    </Screen>
  );
}

/** Verifies a label that may have been scanned offline, taking the first serial that the dealer owns. */
function ScannedDevice({ serials: [serial, ...otherSerials], ...formProps }) {
  const query = useRecord(DEVICES, serial);
  const { title, vehicle, onRescan } = formProps;
  const isUnregistered = query.error?.code === 'not_found';

  if (isUnregistered && otherSerials.length > 0) {
    return <ScannedDevice {...formProps} serials={otherSerials} />;
  }
  if (isUnregistered) {
    return (
      <Screen
        title={title}
        footer={<Button label="Scan another device" icon={ScanLine} onPress={onRescan} />}
      >
        <ScrollContent>
          <EmptyState
            icon={ScanBarcode}
            title="Device not registered to your dealer"
            message={`${serial} can't be fitted. ${vehicle.registration} is saved without a device.`}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return query.data ? (
    <FitDeviceForm {...formProps} device={query.data} />
  ) : (
    <FallbackScreen title={title} query={query} />
  );
}
