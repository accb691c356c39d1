import { CONNECTION_LABELS, DEVICE_STATUS_LABELS, SYNC_STATE_LABELS } from '../constants/labels';
import { useServerNow } from '../hooks/useServerNow';
import { getConnectionState } from '../utils/connection';
import { getExpiryWarning } from '../utils/expiry';
import { Badge } from './Badge';
import {
  Archive,
  Check,
  CircleAlert,
  Clock,
  CloudUpload,
  Package,
  Radio,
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

const SYNC_STYLES = {
  waiting: { tone: 'neutral', icon: CloudUpload },
  failed: { tone: 'error', icon: CircleAlert },
};

export function DeviceStatusBadge({ status }) {
  return <Badge {...DEVICE_STATUS_STYLES[status]} label={DEVICE_STATUS_LABELS[status]} />;
}

export function ConnectionBadge({ receivedAt }) {
  const state = getConnectionState(receivedAt, useServerNow(1000));
  return <Badge {...CONNECTION_STYLES[state]} label={CONNECTION_LABELS[state]} />;
}

export function SyncBadge({ state }) {
  return <Badge {...SYNC_STYLES[state]} label={SYNC_STATE_LABELS[state]} />;
}

export function ExpiryBadge({ expiresOn }) {
  const warning = getExpiryWarning(expiresOn);
  return warning && <Badge {...warning} icon={warning.tone === 'error' ? CircleAlert : Clock} />;
}
