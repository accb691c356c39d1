import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    // Any response, including a 5xx, proves that the network works.
    reachabilityTest: async () => true,
    // Android's own result describes the public internet, not the API.
    useNativeReachability: false,
  });
  return { subscribe };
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
