import dayjs from 'dayjs';

const CONNECTED_TIMEOUT_MS = 120 * 1000;
const STALE_TIMEOUT_MS = 15 * 60 * 1000;

/**
 * @param {string | null} receivedAt When the device's last report arrived.
 * @param {number} serverNow The server's time, since a phone's clock can be minutes out.
 * @returns {'connected' | 'stale' | 'offline'}
 */
export function getConnectionState(receivedAt, serverNow) {
  const silenceMs = receivedAt ? dayjs(serverNow).diff(receivedAt) : Infinity;
  if (silenceMs <= CONNECTED_TIMEOUT_MS) {
    return 'connected';
  }
  return silenceMs <= STALE_TIMEOUT_MS ? 'stale' : 'offline';
}
