import NetInfo from '@react-native-community/netinfo';

import { subscribeToForeground } from '../utils/appState';

// A new probe cancels the running one, which needs 15 s to time out.
const MIN_PROBE_INTERVAL_MS = 20_000;

export function createNetwork(apiUrl) {
  let lastProbeTime = -Infinity;

  /**
   * Calls `listener` with the current state, asynchronously, and then on each change. Call it once.
   *
   * @param {(state: { isOnline: boolean, type: string }) => void} listener
   */
  function subscribe(listener) {
    let lastState = { isOnline: true, type: undefined };

    function updateState(changes) {
      const state = { ...lastState, ...changes };
      if (state.isOnline !== lastState.isOnline || state.type !== lastState.type) {
        lastState = state;
        listener(state);
      }
    }

    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/healthz`,
      reachabilityMethod: 'GET',
      // Android's own result describes the public internet, not the API.
      useNativeReachability: false,
      // Events still carry Android's result, and none follows if the probe's result is unchanged.
      // So only a response to the probe, of any status, ends the offline state.
      async reachabilityTest() {
        updateState({ isOnline: true });
        return true;
      },
    });
    NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) => {
      const isUnreachable = isConnected === false || isInternetReachable === false;
      updateState({ isOnline: lastState.isOnline && !isUnreachable, type });
    });
    // iOS sends no event for a change that happened while the app was in the background.
    subscribeToForeground(() => NetInfo.refresh());
  }

  /** Probes the API now, instead of at the library's next interval, up to a minute later. */
  function probeReachability() {
    if (performance.now() - lastProbeTime >= MIN_PROBE_INTERVAL_MS) {
      lastProbeTime = performance.now();
      NetInfo.refresh();
    }
  }

  return { subscribe, probeReachability };
}
