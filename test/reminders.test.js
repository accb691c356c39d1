import { screen } from '@testing-library/react-native';

import { renderApp, restartApp, setOnline, suspendApp, VEHICLE } from './support/renderApp';

const RENEWAL_DAY = {
  expiresOn: '2027-02-09',
  documentCount: 1,
  vehicleCount: 1,
  firstRenewal: { kind: 'insurance', vehicleId: VEHICLE.id, registration: VEHICLE.registration },
};

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
  ({ phone } = await renderApp({
    '/renewals/calendar': { days: [RENEWAL_DAY] },
    '/vehicles/vehicle': { ...VEHICLE, documents: [] },
  }));
});

test('reminders are scheduled at start-up', () => {
  expect(phone.scheduledReminders).toMatchObject([
    { title: 'Insurance expires in 30 days' },
    { title: 'Insurance expires tomorrow' },
  ]);
});

test('reminders are rescheduled in the foreground, although no document has changed', async () => {
  jest.setSystemTime(new Date(2027, 0, 11));

  await suspendApp(1);

  expect(phone.scheduledReminders).toMatchObject([{ title: 'Insurance expires tomorrow' }]);
});

test('a reminder that launches the app opens its vehicle', async () => {
  phone.launchReminder = { vehicleId: VEHICLE.id };

  await restartApp(phone);

  expect(await screen.findByText(VEHICLE.registration)).toBeOnTheScreen();
});

describe('after the permission was denied', () => {
  beforeEach(async () => {
    phone.reminderPermission = { granted: false, canAskAgain: true };
    phone.scheduledReminders = [];
    await restartApp(phone);
  });

  test('a return to the foreground does not prompt again', async () => {
    await suspendApp(1);

    expect(phone.reminderPromptCount).toBe(1);
  });

  test('a grant in Settings schedules the reminders, even offline', async () => {
    await setOnline(phone, false);
    phone.reminderPermission = { granted: true };

    await suspendApp(1);

    expect(phone.scheduledReminders).toHaveLength(2);
  });
});
