import { CloudOff } from '../../components/icons';
import { useIsOnline } from '../../context/services';
import { useProfile, useWorkspace } from '../../context/workspace';
import { cacheDevice, findCachedRecord } from '../../queries/cachedRecords';
import { DEVICES } from '../../queries/resources';
import { ignoreNotFound } from '../../utils/errors';
import { SerialScanner } from './SerialScanner';

// The installer is holding the phone at a label, and a cached device can serve instead.
const LOOKUP_TIMEOUT_MS = 6000;
const NOT_CACHED_NOTICE = {
  tone: 'warning',
  icon: CloudOff,
  title: 'Needs connection',
  message: "This device isn't saved on this phone.",
};

/** Resolves to the first candidate that the dealer owns, or null. */
async function fetchFirstOwnedDevice(api, candidates) {
  for (const serial of candidates) {
    const device = await api
      .getDevice(serial, { timeout: LOOKUP_TIMEOUT_MS })
      .catch(ignoreNotFound);
    if (device) {
      return device;
    }
  }
  return null;
}

/**
 * Scans until it finds one of the dealer's devices.
 *
 * @param {object} props
 * @param {(device: object) => object | undefined} [props.getRefusal] Returns a Notice's props for a
 *   device that the flow can't use.
 * @param {boolean} [props.acceptsUnverified] Offline, gives `{ serial, candidates }` for a device that
 *   is not cached.
 */
export function DeviceScanner({ onDevice, getRefusal, acceptsUnverified, initialNotice }) {
  const { api, queryClient } = useWorkspace();
  const { dealer } = useProfile();
  const isOnline = useIsOnline();

  function acceptDevice(device) {
    const refusal = device.status && getRefusal?.(device);
    if (!refusal) {
      onDevice(device);
    }
    return refusal;
  }

  function identifyOffline(candidates) {
    const cached = candidates
      .map((serial) => findCachedRecord(queryClient, DEVICES, serial))
      .find(Boolean);
    return cached || acceptsUnverified
      ? acceptDevice(cached ?? { serial: candidates[0], candidates })
      : NOT_CACHED_NOTICE;
  }

  async function identifyOnline(candidates) {
    const device = await fetchFirstOwnedDevice(api, candidates);
    if (!device) {
      const message = dealer.canAddStock
        ? 'A dealer admin can add it with Add stock.'
        : 'Your Trackwright operator can add it to your stock.';
      return { tone: 'error', title: 'Device not registered to your dealer', message };
    }
    cacheDevice(queryClient, device);
    return acceptDevice(device);
  }

  async function identifyDevice(candidates) {
    try {
      return isOnline ? await identifyOnline(candidates) : identifyOffline(candidates);
    } catch (error) {
      if (!error.isRetryable) {
        throw error;
      }
      return identifyOffline(candidates);
    }
  }

  return <SerialScanner onSerials={identifyDevice} initialNotice={initialNotice} />;
}
