import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

let reminders;

beforeEach(() => {
  jest.clearAllMocks();
  reminders = createReminders();
});

test('shows a reminder while the app is in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe('permission', () => {
  test.each([true, false])('reports a denial with canAskAgain %s', async (canAskAgain) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

    expect(await reminders.requestPermission()).toEqual({ granted: false, canAskAgain });
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ])(
    'maps status %s to granted %s while the runtime permission is held',
    async (status, granted) => {
      Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: true });

      expect(await reminders.getPermission()).toMatchObject({ granted });
    },
  );
});

describe('replaceAll', () => {
  let scheduledIds;

  const createReminder = (id, delayMs = 60_000) => ({
    id,
    date: new Date(Date.now() + delayMs),
    title: 'Insurance expires tomorrow',
    body: 'KA01AB1234',
    data: {},
  });

  beforeEach(() => {
    scheduledIds = ['outdated'];
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
      scheduledIds = [];
    });
    Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => {
      scheduledIds.push(identifier);
    });
  });

  test('replaces the scheduled reminders', async () => {
    await reminders.replaceAll([createReminder('a'), createReminder('b')]);

    expect(scheduledIds).toEqual(['a', 'b']);
  });

  test.each([-60_000, 500])('skips a reminder due in %i ms', async (delayMs) => {
    await reminders.replaceAll([createReminder('a', delayMs), createReminder('b')]);

    expect(scheduledIds).toEqual(['b']);
  });

  test('schedules a date trigger on the Android channel that it creates', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const reminder = createReminder('a');
    await reminders.replaceAll([reminder]);

    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ type: 'date', date: reminder.date, channelId });
  });

  test('keeps only the reminders of the last overlapping call', async () => {
    await Promise.all([
      reminders.replaceAll([createReminder('a'), createReminder('b')]),
      reminders.replaceAll([createReminder('c')]),
    ]);

    expect(scheduledIds).toEqual(['c']);
  });

  test('runs after an earlier call failed', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('not scheduled'));
    await expect(reminders.replaceAll([createReminder('a')])).rejects.toThrow('not scheduled');
    await reminders.replaceAll([createReminder('b')]);

    expect(scheduledIds).toEqual(['b']);
  });
});

test('clearAll removes scheduled and delivered reminders', async () => {
  await reminders.clearAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  const createTap = (id) => ({
    notification: { date: 1, request: { identifier: id, content: { data: { vehicleId: id } } } },
  });
  const emitTap = (tap) =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap);
  const setLastTap = (tap) => Notifications.getLastNotificationResponse.mockReturnValue(tap);

  test('delivers each tap while the app runs', () => {
    setLastTap(null);
    reminders.subscribeToTaps(listener);
    emitTap(createTap('a'));
    emitTap(createTap('b'));

    expect(listener.mock.calls).toEqual([[{ vehicleId: 'a' }], [{ vehicleId: 'b' }]]);
  });

  test('delivers the tap that cold-started the app', () => {
    setLastTap(createTap('a'));
    reminders.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ vehicleId: 'a' }]]);
  });

  test('delivers a cold-start tap once when it also arrives as an event', () => {
    setLastTap(createTap('a'));
    reminders.subscribeToTaps(listener);
    emitTap(createTap('a'));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a delivered tap to a later subscriber', () => {
    setLastTap(createTap('a'));
    const unsubscribe = reminders.subscribeToTaps(jest.fn());
    unsubscribe();
    reminders.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
