// These tests run NetInfo's own JavaScript, on a fake native module and a fake `fetch`.
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { installFakeAppState, setAppState } from '../../test/support/appState';
import { createNetwork } from './network';

const DISCONNECTED = { type: 'none', isConnected: false };
const CELLULAR = { type: 'cellular', isConnected: true };
const WIFI = { type: 'wifi', isConnected: true };

let states;

function setNativeState(nativeState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
}

async function startNetwork(nativeState) {
  setNativeState(nativeState);
  const network = createNetwork('https://api.example');
  network.subscribe((state) => states.push(state));
  await jest.advanceTimersByTimeAsync(0);
  return network;
}

async function emitNativeState(nativeState) {
  setNativeState(nativeState);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  installFakeAppState();
  globalThis.fetch = jest.fn().mockResolvedValue({ status: 200 });
  states = [];
});

test("probes the API's health route instead of the library's default", async () => {
  await startNetwork(WIFI);

  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://api.example/healthz']),
  );
});

test('starts offline without a connection', async () => {
  await startNetwork(DISCONNECTED);

  expect(states).toEqual([{ isOnline: false, type: 'none' }]);
});

test('counts a server error as reachable', async () => {
  fetch.mockResolvedValue({ status: 503 });

  await startNetwork(WIFI);

  expect(states).toEqual([{ isOnline: true, type: 'wifi' }]);
});

test('calls the listener only when the state changes', async () => {
  await startNetwork(WIFI);

  await emitNativeState(WIFI);
  await emitNativeState(CELLULAR);

  expect(states.map(({ type }) => type)).toEqual(['wifi', 'cellular']);
});

test('is online on a network that reaches the API although Android has not validated it', async () => {
  await startNetwork({ ...CELLULAR, isInternetReachable: true });

  await emitNativeState({ ...WIFI, isInternetReachable: false });

  expect(states.at(-1)).toEqual({ isOnline: true, type: 'wifi' });
});

test('detects a connection that returned while the app was in the background', async () => {
  await startNetwork(DISCONNECTED);
  setNativeState(WIFI);

  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(states.at(-1)).toEqual({ isOnline: true, type: 'wifi' });
});

describe('on a connection that does not reach the API', () => {
  beforeEach(async () => {
    fetch.mockReturnValue(new Promise(() => {}));
    await startNetwork(CELLULAR);
    await jest.advanceTimersByTimeAsync(15_000);
  });

  test('a change of network alone does not end the offline state', async () => {
    await emitNativeState(WIFI);

    expect(states.at(-1)).toEqual({ isOnline: false, type: 'wifi' });
  });

  test('a response to a later probe ends the offline state', async () => {
    fetch.mockResolvedValue({ status: 200 });

    await jest.advanceTimersByTimeAsync(5000);

    expect(states.map(({ isOnline }) => isOnline)).toEqual([true, false, true]);
  });
});

test('does not restart a probe that may still be running', async () => {
  const network = await startNetwork(WIFI);
  fetch.mockClear();

  network.probeReachability();
  await jest.advanceTimersByTimeAsync(1000);
  network.probeReachability();
  await jest.advanceTimersByTimeAsync(1000);

  expect(fetch).toHaveBeenCalledTimes(1);
});
