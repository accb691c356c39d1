import { act, screen } from '@testing-library/react-native';

import * as signalStyles from '../src/screens/devices/signalStyles';
import { setAppState } from './support/appState';
import { FakeSocket } from './support/FakeSocket';
import { advanceSeconds, DEVICE, pressText, renderApp, suspendApp } from './support/renderApp';

const MINUTE_MS = 60_000;
const FINAL_STEP = {
  status: 'pass',
  title: 'Every signal is good',
  detail: 'Run the check to finish.',
};
const WAKE_STEP = { status: 'fail', title: 'The tracker is probably asleep' };

let phone;
let server;

function sendSnapshot({ volts = '12.4', serverNow = Date.now(), isSilent = false } = {}) {
  const time = new Date(serverNow).toISOString();
  const buildSignal = (kind, value) => ({
    key: kind,
    kind,
    label: kind,
    value,
    required: true,
    status: 'pass',
    availability: 'reported',
    updatedAt: '2027-01-09T10:00:00Z',
  });
  act(() =>
    FakeSocket.getLatest().receiveMessage({
      deviceSerial: DEVICE.serial,
      serverTime: time,
      receivedAt: time,
      signals: [
        { ...buildSignal('connection'), status: isSilent ? 'fail' : 'pass' },
        buildSignal('main_power', volts),
        buildSignal('gsm', '18'),
        buildSignal('ignition', 'Off'),
      ],
      findings: [],
      nextStep: isSilent ? WAKE_STEP : FINAL_STEP,
    }),
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 10, 36) });
  ({ phone, server } = await renderApp());
  await pressText('Devices', DEVICE.model);
});

describe('the connection badge', () => {
  test.each([
    [115, 'Connected'],
    [180, 'Stale'],
    [905, 'Offline'],
  ])('after %i s without a report reads %s', async (seconds, expectedLabel) => {
    sendSnapshot();

    await advanceSeconds(seconds);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([10, -10])("is right when the phone's clock is %i minutes wrong", (minutes) => {
    sendSnapshot({ serverNow: Date.now() - minutes * MINUTE_MS });

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test("goes stale on time when the phone's clock is ten minutes slow", async () => {
    sendSnapshot({ serverNow: Date.now() + 10 * MINUTE_MS });

    await advanceSeconds(125);

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });
});

describe('live values resume unaided on a new socket', () => {
  test.each([
    ['the socket goes silent without closing', () => advanceSeconds(42)],
    ['the network changes', () => act(async () => phone.setNetwork({ type: 'wifi' }))],
    ['the app returns to the foreground', () => suspendApp(1)],
  ])('after %s', async (_, interruptStream) => {
    sendSnapshot();
    const firstSocket = FakeSocket.getLatest();

    await interruptStream();
    sendSnapshot({ volts: '14.1' });

    expect(firstSocket.isClosed).toBe(true);
    expect(screen.getByText('14.1')).toBeOnTheScreen();
  });
});

test('no socket is open in the background, even after a network change', async () => {
  act(() => setAppState('background'));
  await advanceSeconds(60);

  await act(async () => phone.setNetwork({ type: 'wifi' }));

  expect(FakeSocket.instances).toMatchObject([{ isClosed: true }]);
});

describe('offline', () => {
  test.each([
    [0, 'Offline — values as of 10:36'],
    [24 * 60, 'Offline — values as of 10:36, 9 Jan 2027'],
  ])('%i minutes later, the banner reads "%s"', (minutes, expectedText) => {
    sendSnapshot();

    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    act(() => phone.setNetwork({ isOnline: false }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test.each([
  ['unassigned', true, WAKE_STEP.title],
  ['in_service', true, 'Not reporting'],
  ['retired', true, 'Not reporting'],
  ['in_service', false, FINAL_STEP.title],
])(
  'with status %s and isSilent %s, the banner reads "%s"',
  async (status, isSilent, expectedTitle) => {
    server.reads[`/devices/${DEVICE.serial}`] = { ...DEVICE, status };
    await suspendApp(1);

    sendSnapshot({ isSilent });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('a snapshot renders only the tiles that changed', () => {
  sendSnapshot();
  // A tile asks for its badge once in each render.
  const getSignalBadge = jest.spyOn(signalStyles, 'getSignalBadge');

  sendSnapshot({ volts: '14.1', serverNow: Date.now() + 500 });

  expect(getSignalBadge.mock.calls.map(([signal]) => signal.key)).toEqual(['main_power']);
});
