import {
  BatteryMedium,
  Check,
  CircleAlert,
  Clock,
  KeyRound,
  Minus,
  Radio,
  Satellite,
  Signal,
  Siren,
  ToggleRight,
  X,
  Zap,
} from '../../components/icons';

const NO_BREAK_SPACE = '\u00A0';

const ICONS = {
  connection: Radio,
  gps: Satellite,
  main_power: Zap,
  gsm: Signal,
  ignition: KeyRound,
  input: ToggleRight,
  battery: BatteryMedium,
};

export const SIGNAL_STATUS_STYLES = {
  pass: { tone: 'success', icon: Check, label: 'Pass' },
  fail: { tone: 'error', icon: X, label: 'Fail' },
  pending: { tone: 'warning', icon: Clock, label: 'Waiting' },
};

export const AVAILABILITY_TEXTS = {
  not_sent: "The tracker isn't sending this",
  unsupported: 'Not reported by this model',
};

export function getSignalIcon(signal) {
  return signal.key === 'input:sos' ? Siren : ICONS[signal.kind];
}

/** Returns a Badge's props. Only what can block the check is drawn as waiting or failed. */
export function getSignalBadge({ status, required, availability }) {
  if (status === 'pass' && availability === 'unsupported') {
    return { tone: 'neutral', icon: Minus, label: 'Exempt' };
  }
  if (required || status === 'pass') {
    return SIGNAL_STATUS_STYLES[status];
  }
  return status === 'fail'
    ? { tone: 'warning', icon: CircleAlert, label: 'Low' }
    : { tone: 'neutral', icon: Minus, label: 'Optional' };
}

export function formatSignalValue({ value, unit }) {
  return unit ? `${value}${NO_BREAK_SPACE}${unit}` : value;
}
