import { formatVehicleName, joinDetails } from '../utils/text';
import { Cpu, VEHICLE_TYPE_ICONS } from './icons';
import { Inline } from './Inline';
import { Plate } from './Plate';
import { Row } from './Row';
import { Serial } from './Serial';
import { DeviceStatusBadge } from './statusBadges';

const SERIAL_CHARACTER_WIDTH = 10;

/** A row whose title is a plate. `badge` shares the plate's line, so the subtitle has the full width. */
export function PlateRow({ registration, badge, ...rowProps }) {
  return (
    <Row
      title={
        <Inline spread>
          <Plate registration={registration} />
          {badge}
        </Inline>
      }
      trailing={badge ? null : undefined}
      {...rowProps}
    />
  );
}

/** `vehicle` is a Vehicle or a MappedVehicle. `detail` follows its make and model. */
export function VehicleRow({ vehicle, detail = vehicle.customerName, ...rowProps }) {
  return (
    <PlateRow
      icon={VEHICLE_TYPE_ICONS[vehicle.type]}
      registration={vehicle.registration}
      subtitle={joinDetails(formatVehicleName(vehicle), detail)}
      {...rowProps}
    />
  );
}

/** `device` has only a serial while it is unverified. */
export function DeviceRow({ device, ...rowProps }) {
  return (
    <Row
      icon={Cpu}
      title={<Serial serial={device.serial} />}
      subtitle={device.model ?? 'Checked when you are back online'}
      minTextWidth={device.serial.length * SERIAL_CHARACTER_WIDTH}
      badge={device.status && <DeviceStatusBadge status={device.status} />}
      {...rowProps}
    />
  );
}
