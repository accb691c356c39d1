import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'renewals';
// iOS truncates a trigger to whole seconds, and rejects one that is then in the past.
const MIN_DELAY_MS = 2000;

/** @typedef {{ id: string, date: Date, title: string, body: string, data: object }} Reminder */

export function createReminders() {
  let lastReplacement = Promise.resolve();
  let lastTapKey = null;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /**
   * Replaces all scheduled reminders, skipping past dates. Overlapping calls run in order.
   *
   * @param {Reminder[]} reminders
   */
  function replaceAll(reminders) {
    const runReplacement = () => replaceScheduled(reminders);
    lastReplacement = lastReplacement.then(runReplacement, runReplacement);
    return lastReplacement;
  }

  /** Cancels the scheduled reminders, and removes those that the phone already shows. */
  async function clearAll() {
    await replaceAll([]);
    await Notifications.dismissAllNotificationsAsync();
  }

  /**
   * Calls `listener` once with the `data` of each tapped reminder. A tap that happened before the
   * subscription, such as the one that started the app, is delivered synchronously.
   *
   * @returns {() => void} Unsubscribes.
   */
  function subscribeToTaps(listener) {
    function deliverTap({ notification }) {
      Notifications.clearLastNotificationResponse();
      // On a cold start one tap can arrive both as the last response and as an event.
      const tapKey = `${notification.request.identifier}:${notification.date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      listener(notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) deliverTap(lastResponse);
    return () => subscription.remove();
  }

  return { getPermission, requestPermission, replaceAll, clearAll, subscribeToTaps };
}

/** Resolves to `{ granted, canAskAgain }` without a prompt. */
async function getPermission() {
  return parsePermission(await Notifications.getPermissionsAsync());
}

/** Prompts if the system allows it, and resolves to `{ granted, canAskAgain }`. */
async function requestPermission() {
  await createChannel();
  const response = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return parsePermission(response);
}

// On Android 13 and later only `status`, not `granted`, reflects that notifications are disabled.
function parsePermission({ status, canAskAgain }) {
  return { granted: status === 'granted', canAskAgain };
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Renewal reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceScheduled(reminders) {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, date, title, body, data } of reminders) {
    if (date.getTime() < Date.now() + MIN_DELAY_MS) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { type: 'date', date, channelId: CHANNEL_ID },
    });
  }
}
