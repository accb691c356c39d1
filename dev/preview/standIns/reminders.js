import { subscribeToEvent } from './subscribeToEvent';

const REMINDERS_KEY = 'preview.reminders';
// "granted" (the default), "denied", or "undetermined", which a request turns into "granted".
const PERMISSION_KEY = 'preview.reminderPermission';

async function getPermission() {
  const status = localStorage.getItem(PERMISSION_KEY) ?? 'granted';
  return { granted: status === 'granted', canAskAgain: status !== 'denied' };
}

async function requestPermission() {
  if (localStorage.getItem(PERMISSION_KEY) === 'undetermined') {
    localStorage.setItem(PERMISSION_KEY, 'granted');
  }
  return getPermission();
}

async function replaceAll(newReminders) {
  const futureReminders = newReminders.filter(({ date }) => date.getTime() > Date.now());
  localStorage.setItem(REMINDERS_KEY, JSON.stringify(futureReminders));
}

const clearAll = () => replaceAll([]);
const subscribeToTaps = (listener) => subscribeToEvent('preview:reminder-tap', listener);

export const reminders = {
  getPermission,
  requestPermission,
  replaceAll,
  clearAll,
  subscribeToTaps,
};
