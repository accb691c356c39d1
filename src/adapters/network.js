import NetInfo from '@react-native-community/netinfo';

// A new probe cancels the running one, which needs 15 s to time out.
const MIN_PROBE_INTERVAL_MS = 20_000;

export function createNetwork(apiUrl) {
  let lastProbeTime = -Infinity;

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    // Any response, including a 5xx, proves that the network works.
    reachabilityTest: async () => true,
    // Android's own result describes the public internet, not the API.
    useNativeReachability: false,
  });

  /** Probes the API now, instead of at the library's next interval, up to a minute later. */
  function probeReachability() {
    if (performance.now() - lastProbeTime >= MIN_PROBE_INTERVAL_MS) {
      lastProbeTime = performance.now();
      NetInfo.refresh();
    }
  }

  return { subscribe, probeReachability };
}

/**
 * Calls `listener` with the current state, possibly asynchronously, and then on each change.
 *
 * @param {(state: { isOnline: boolean, type: string }) => void} listener
 * @returns {() => void} Unsubscribes.
 */
function subscribe(listener) {
  let lastState = null;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) => {
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== lastState?.isOnline || type !== lastState?.type) {
      lastState = { isOnline, type };
      listener(lastState);
    }
  });
}
