import { joinDetails, formatCount, formatMobile, formatVehicleName } from '../utils/text';
import { Badge } from './Badge';
import {
  Building2,
  CircleAlert,
  CircleCheck,
  Clock,
  Cpu,
  Mail,
  User,
  UserX,
  VEHICLE_TYPE_ICONS,
} from './icons';
import { Inline } from './Inline';
import { Plate } from './Plate';
import { Row } from './Row';
import { Serial } from './Serial';
import { DeviceStatusBadge, SyncBadge } from './statusBadges';

export const INVITE_STYLES = {
  pending: { tone: 'neutral', icon: Clock, label: 'Invite pending' },
  sent: { tone: 'info', icon: Mail, label: 'Invite sent' },
  accepted: { tone: 'success', icon: CircleCheck, label: 'Invite accepted' },
  failed: { tone: 'error', icon: CircleAlert, label: 'Invite failed' },
};

export function getCustomerIcon(customer) {
  return customer.company ? Building2 : User;
}

export function CustomerRow({ customer, ...rowProps }) {
  const stateBadge = customer.active ? (
    <Badge {...INVITE_STYLES[customer.inviteState]} />
  ) : (
    <Badge icon={UserX} label="Deactivated" />
  );
  return (
    <Row
      icon={getCustomerIcon(customer)}
      title={customer.name}
      subtitle={`${formatMobile(customer.mobile)}\n${formatCount(customer.vehicleCount, 'vehicle')}`}
      badge={customer.syncState ? <SyncBadge state={customer.syncState} /> : stateBadge}
      {...rowProps}
    />
  );
}

/** `vehicle` is a Vehicle or a MappedVehicle. `detail` follows its make and model. */
export function VehicleRow({ vehicle, detail = vehicle.customerName, ...rowProps }) {
  return (
    <Row
      icon={VEHICLE_TYPE_ICONS[vehicle.type]}
      title={
        <Inline>
          <Plate registration={vehicle.registration} />
        </Inline>
      }
      subtitle={joinDetails(formatVehicleName(vehicle), detail)}
      {...rowProps}
    />
  );
}

export function VehicleBadge({ vehicle }) {
  if (vehicle.syncState) {
    return <SyncBadge state={vehicle.syncState} />;
  }
  return vehicle.fittedDevice ? (
    <Badge tone="success" icon={Cpu} label="Fitted" />
  ) : (
    <Badge label="No device" />
  );
}

/** `device` has only a serial while it is unverified. */
export function DeviceRow({ device, ...rowProps }) {
  return (
    <Row
      icon={Cpu}
      title={<Serial serial={device.serial} />}
      subtitle={device.model ?? 'Checked when you are back online'}
      badge={device.status && <DeviceStatusBadge status={device.status} />}
      {...rowProps}
    />
  );
}
