import { useStore } from 'zustand';

import { RowGroup } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { FallbackScreen } from '../../components/FallbackScreen';
import { IconButton } from '../../components/IconButton';
import { Link, Pencil, Unlink } from '../../components/icons';
import { OutdatedNotice } from '../../components/OutdatedNotice';
import { Placeholder } from '../../components/Placeholder';
import { DeviceRow } from '../../components/recordRows';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { VEHICLE_TYPE_LABELS } from '../../constants/labels';
import { useWorkspace } from '../../context/workspace';
import { useRecord } from '../../hooks/useRecords';
import { VEHICLES } from '../../queries/resources';
import { describeMappingPeriod } from '../../utils/mappings';
import { formatCalendarDate } from '../../utils/time';
import { DocumentList } from '../documents/DocumentList';
import { FitDeviceButton } from './FitDeviceButton';
import { VehicleMenu } from './VehicleMenu';
import { VehicleSummary } from './VehicleSummary';

const TITLE = 'Vehicle';

export function VehicleDetailScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const query = useRecord(VEHICLES, vehicleId);
  const vehicle = query.data;
  const scannedSerials = useStore(
    useWorkspace().draftsStore,
    (state) => state.scannedSerials[vehicle?.registration],
  );

  if (!vehicle) {
    return <FallbackScreen title={TITLE} query={query} />;
  }
  return (
    <Screen
      title={TITLE}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Edit vehicle"
            onPress={() => navigation.navigate('EditVehicle', { vehicleId })}
          />
          <VehicleMenu vehicle={vehicle} />
        </>
      }
      footer={
        !vehicle.fittedDevice && (
          <FitDeviceButton vehicle={vehicle} scannedSerials={scannedSerials} />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {vehicle.documents && !vehicle.isLocal && (
          <OutdatedNotice query={query} subject="vehicle" />
        )}
        <VehicleSummary vehicle={vehicle} scannedSerial={scannedSerials?.[0]} />
        {/* A vehicle that is known only from a list has no documents or mappings yet. */}
        {vehicle.documents ? (
          <DocumentList vehicle={vehicle} />
        ) : (
          <>
            <SectionHeader title="Documents and history" />
            <Placeholder query={query} rowCount={2} isSection />
          </>
        )}
        {vehicle.mappings?.length > 0 && (
          <MappingHistory
            mappings={vehicle.mappings}
            onOpen={(mappingId) => navigation.navigate('Installation', { mappingId })}
          />
        )}
        <SectionHeader title="Details" />
        <DetailList
          entries={[
            { label: 'Type', value: VEHICLE_TYPE_LABELS[vehicle.type] },
            { label: 'Chassis no.', value: vehicle.chassisNo },
            { label: 'Engine no.', value: vehicle.engineNo },
            { label: 'Added', value: vehicle.createdAt && formatCalendarDate(vehicle.createdAt) },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}

function MappingHistory({ mappings, onOpen }) {
  return (
    <>
      <SectionHeader title="Device history" />
      <RowGroup>
        {mappings.map((mapping) => (
          <DeviceRow
            key={mapping.id}
            device={{ serial: mapping.deviceSerial }}
            icon={mapping.endedAt ? Unlink : Link}
            tone={mapping.endedAt ? 'neutral' : 'success'}
            subtitle={describeMappingPeriod(mapping)}
            onPress={() => onOpen(mapping.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
