import { FakeSocket } from '../../test/support/FakeSocket';
import { openTelemetrySocket } from './telemetrySocket';

let onSessionEnded;
let stream;

beforeEach(() => {
  jest.useFakeTimers();
  FakeSocket.install();
  onSessionEnded = jest.fn();
  stream = openTelemetrySocket({
    apiUrl: 'https://api.example',
    serial: '356307042417529',
    getToken: () => 'secret',
    onSnapshot() {},
    onDisconnect() {},
    onSessionEnded,
  });
});

test('the token travels as a subprotocol, not in the URL', () => {
  expect(FakeSocket.getLatest()).toMatchObject({
    url: 'wss://api.example/telemetry/356307042417529',
    protocols: ['bearer', 'secret'],
  });
});

test('the reconnection delay doubles, up to 15 seconds', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);

  const delays = Array.from({ length: 6 }, () => {
    const closedAt = Date.now();
    FakeSocket.getLatest().receiveClose(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });
  random.mockRestore();

  expect(delays).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('close code 4401 reports that the session ended', () => {
  FakeSocket.getLatest().receiveClose(4401);

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
});

test('a closed stream does not reconnect', () => {
  stream.close();

  jest.advanceTimersByTime(600_000);

  expect(FakeSocket.instances).toMatchObject([{ isClosed: true }]);
});

test('a socket that opens after the stream was closed is closed again', () => {
  stream.close();

  FakeSocket.getLatest().completeHandshake();

  expect(FakeSocket.getLatest().isClosed).toBe(true);
});
