import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const API_URL = 'https://api.example';

function collectStates(netInfoStates) {
  const states = [];
  createNetwork(API_URL).subscribe((state) => states.push(state));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  netInfoStates.forEach((state) => emitState(state));
  return states;
}

test("probes the API's health route instead of the library's default", () => {
  createNetwork(API_URL);

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example/healthz',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

test('counts a server error as reachable', async () => {
  createNetwork(API_URL);
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status: 503 })).toBe(true);
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, undefined, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected %s and isInternetReachable %s to isOnline %s',
  (isConnected, isInternetReachable, isOnline) => {
    expect(collectStates([{ type: 'wifi', isConnected, isInternetReachable }])).toEqual([
      { type: 'wifi', isOnline },
    ]);
  },
);

test('calls the listener only when the state changes', () => {
  const states = collectStates([
    { type: 'wifi', isConnected: true, isInternetReachable: null },
    { type: 'wifi', isConnected: true, isInternetReachable: true },
    { type: 'cellular', isConnected: true, isInternetReachable: true },
  ]);

  expect(states.map(({ type }) => type)).toEqual(['wifi', 'cellular']);
});

test('does not restart a probe that may still be running', () => {
  const network = createNetwork(API_URL);

  network.probeReachability();
  network.probeReachability();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
