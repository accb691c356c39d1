import { CONNECTION_LABELS, DEVICE_STATUS_LABELS, SYNC_STATE_LABELS } from '../constants/labels';
import { useServerNow } from '../hooks/useServerNow';
import { getConnectionState } from '../utils/connection';
import { getExpiryWarning } from '../utils/expiry';
import { Badge } from './Badge';
import {
  Archive,
  Check,
  CircleAlert,
  CircleCheck,
  Clock,
  CloudUpload,
  Cpu,
  Mail,
  Package,
  Radio,
  Unlink,
  UserX,
  WifiOff,
  Wrench,
} from './icons';

const DEVICE_STATUS_STYLES = {
  unassigned: { tone: 'info', icon: Package },
  installed: { tone: 'success', icon: Check },
  in_service: { tone: 'warning', icon: Wrench },
  retired: { tone: 'neutral', icon: Archive },
};

export const CONNECTION_STYLES = {
  connected: { tone: 'success', icon: Radio },
  stale: { tone: 'warning', icon: Clock },
  offline: { tone: 'neutral', icon: WifiOff },
};

export const INVITE_STYLES = {
  pending: { tone: 'neutral', icon: Clock, label: 'Invite pending' },
  sent: { tone: 'info', icon: Mail, label: 'Invite sent' },
  accepted: { tone: 'success', icon: CircleCheck, label: 'Invite accepted' },
  failed: { tone: 'error', icon: CircleAlert, label: 'Invite failed' },
};

const SYNC_STYLES = {
  waiting: { tone: 'neutral', icon: CloudUpload },
  failed: { tone: 'error', icon: CircleAlert },
};

export function DeviceStatusBadge({ status }) {
  return <Badge {...DEVICE_STATUS_STYLES[status]} label={DEVICE_STATUS_LABELS[status]} />;
}

/** It is grey unless `isLive`, since the phone can't tell what has arrived after `receivedAt`. */
export function ConnectionBadge({ receivedAt, isLive }) {
  const state = getConnectionState(receivedAt, useServerNow(1000));
  const { tone, icon } = CONNECTION_STYLES[state];
  return <Badge tone={isLive ? tone : 'neutral'} icon={icon} label={CONNECTION_LABELS[state]} />;
}

export function SyncBadge({ state }) {
  return <Badge {...SYNC_STYLES[state]} label={SYNC_STATE_LABELS[state]} />;
}

export function ExpiryBadge({ expiresOn }) {
  const warning = getExpiryWarning(expiresOn);
  return warning && <Badge {...warning} icon={warning.tone === 'error' ? CircleAlert : Clock} />;
}

export function CustomerBadge({ customer }) {
  if (customer.syncState) {
    return <SyncBadge state={customer.syncState} />;
  }
  return customer.active ? (
    <Badge {...INVITE_STYLES[customer.inviteState]} />
  ) : (
    <Badge icon={UserX} label="Deactivated" />
  );
}

export function VehicleBadge({ vehicle }) {
  if (vehicle.syncState) {
    return <SyncBadge state={vehicle.syncState} />;
  }
  return vehicle.fittedDevice ? (
    <Badge tone="success" icon={Cpu} label="Fitted" />
  ) : (
    <Badge icon={Unlink} label="No device" />
  );
}

export function DocumentBadge({ document }) {
  return document.syncState ? (
    <SyncBadge state={document.syncState} />
  ) : (
    <ExpiryBadge expiresOn={document.expiresOn} />
  );
}
