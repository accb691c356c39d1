/** @jest-environment <rootDir>/test/support/TimeZoneEnvironment.js */
import dayjs from 'dayjs';

import { getExpiryWarning } from './expiry';
import { buildReminders } from './reminders';
import { formatCalendarDate, formatDay, getLocalDate } from './time';

function buildRenewalDay(expiresOn, { documentCount = 1, vehicleId = 'tanker' } = {}) {
  return {
    expiresOn,
    documentCount,
    vehicleCount: documentCount,
    firstRenewal: {
      kind: 'insurance',
      vehicleId,
      registration: 'KA01AB1234',
      customerName: 'Hilltop Dairy',
    },
  };
}

// In both, the local date is 9 January and the UTC date is not.
describe.each([
  { timeZone: 'Asia/Kolkata', clock: '02:00', offset: '+05:30', firstReminderDate: '2027-01-09' },
  {
    timeZone: 'America/Los_Angeles',
    clock: '23:00',
    offset: '-08:00',
    firstReminderDate: '2027-01-10',
  },
])('at $clock in $timeZone', ({ timeZone, clock, offset, firstReminderDate }) => {
  const now = Date.parse(`2027-01-09T${clock}${offset}`);

  beforeEach(() => globalThis.setTimeZone(timeZone));

  test('today is the local date', () => {
    expect(getLocalDate(now)).toBe('2027-01-09');
  });

  test('an expiry date is shown as it was stored', () => {
    expect(formatCalendarDate('2027-01-09')).toBe('9 Jan 2027');
  });

  test('a minute before local midnight is yesterday', () => {
    expect(formatDay(`2027-01-08T23:59:00${offset}`, now)).toBe('Yesterday');
  });

  test.each([
    ['2027-01-08', { tone: 'error', label: 'Expired' }],
    ['2027-01-09', { tone: 'warning', label: 'Expires today' }],
    ['2027-01-10', { tone: 'warning', label: '1 day left' }],
    ['2027-02-08', { tone: 'warning', label: '30 days left' }],
    ['2027-02-09', null],
  ])('the warning for %s is %j', (expiresOn, expectedWarning) => {
    expect(getExpiryWarning(expiresOn, now)).toEqual(expectedWarning);
  });

  test('reminders fire at 09:00, 30 days and 1 day before expiry', () => {
    const dates = buildReminders([buildRenewalDay('2027-02-09')], now).map(({ date }) => date);

    expect(dates).toEqual([
      new Date(`2027-01-10T09:00${offset}`),
      new Date(`2027-02-08T09:00${offset}`),
    ]);
  });

  test('reminders stay at 09:00 across a change to summer time', () => {
    const reminders = buildReminders([buildRenewalDay('2027-03-15')], now);

    expect(reminders.map(({ date }) => dayjs(date).format('MM-DD HH:mm'))).toEqual([
      '02-13 09:00',
      '03-14 09:00',
    ]);
  });

  test('a reminder whose time has passed is left out', () => {
    const titles = buildReminders([buildRenewalDay('2027-01-20')], now).map(({ title }) => title);

    expect(titles).toEqual(['Insurance expires tomorrow']);
  });

  test('500 documents give the soonest 60 days of reminders', () => {
    const getDate = (dayCount) =>
      dayjs(firstReminderDate).add(dayCount, 'day').format('YYYY-MM-DD');
    const days = Array.from({ length: 100 }, (_, index) =>
      buildRenewalDay(getDate(index + 1), { documentCount: 5 }),
    );

    const dates = buildReminders(days, now).map(({ date }) => getLocalDate(date));

    expect(dates).toEqual(Array.from({ length: 60 }, (_, index) => getDate(index)));
  });
});

test('a document that expired on a day without a midnight is expired the next day', () => {
  globalThis.setTimeZone('America/Santiago');

  expect(getExpiryWarning('2024-09-08', Date.parse('2024-09-09T12:00-03:00'))).toMatchObject({
    label: 'Expired',
  });
});

describe("a reminder's content", () => {
  const now = Date.parse('2027-01-01T00:00Z');

  test('names the vehicle of a single document', () => {
    expect(buildReminders([buildRenewalDay('2027-03-01')], now)[0]).toMatchObject({
      title: 'Insurance expires in 30 days',
      body: 'KA01AB1234 · Hilltop Dairy',
      data: { vehicleId: 'tanker' },
    });
  });

  test("counts a day's documents when several vehicles have them", () => {
    const days = [
      buildRenewalDay('2027-01-11'),
      buildRenewalDay('2027-02-09', { vehicleId: 'bus' }),
    ];

    const { title, body, data } = buildReminders(days, now)[0];

    expect({ title, body, data }).toEqual({
      title: '2 renewals due',
      body: '1 tomorrow and 1 in 30 days',
      data: {},
    });
  });
});
