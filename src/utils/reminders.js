import dayjs from 'dayjs';

import { DOCUMENT_KIND_LABELS } from '../constants/labels';
import { NOTICE_DAYS } from './expiry';
import { formatCount, joinDetails, joinWords } from './text';

// iOS keeps only 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;
const REMINDER_HOUR = 9;
const LEAD_TIMES = [
  { days: 1, phrase: 'tomorrow' },
  { days: NOTICE_DAYS, phrase: `in ${NOTICE_DAYS} days` },
];

/**
 * Returns the soonest reminders, one for each day that has any, at 09:00 local time.
 *
 * @param {import('../api/schema').components['schemas']['RenewalDay'][]} renewalDays
 */
export function buildReminders(renewalDays, now = Date.now()) {
  const noticesByTime = new Map();
  for (const { days, phrase } of LEAD_TIMES) {
    for (const renewalDay of renewalDays) {
      const time = dayjs(renewalDay.expiresOn).subtract(days, 'day').hour(REMINDER_HOUR).valueOf();
      noticesByTime.set(time, [...(noticesByTime.get(time) ?? []), { ...renewalDay, phrase }]);
    }
  }
  return [...noticesByTime.keys()]
    .filter((time) => time > now)
    .sort((a, b) => a - b)
    .slice(0, MAX_REMINDER_COUNT)
    .map((time) => ({
      id: `renewals-${time}`,
      date: new Date(time),
      ...describeNotices(noticesByTime.get(time)),
    }));
}

function describeNotices(notices) {
  const { firstRenewal, phrase } = notices[0];
  const documentCount = notices.reduce((sum, notice) => sum + notice.documentCount, 0);
  const isOneVehicle = notices.every(
    (notice) =>
      notice.vehicleCount === 1 && notice.firstRenewal.vehicleId === firstRenewal.vehicleId,
  );
  const data = isOneVehicle ? { vehicleId: firstRenewal.vehicleId } : {};

  if (documentCount === 1) {
    return {
      title: `${DOCUMENT_KIND_LABELS[firstRenewal.kind]} expires ${phrase}`,
      body: joinDetails(firstRenewal.registration, firstRenewal.customerName),
      data,
    };
  }
  return {
    title: joinDetails(
      `${formatCount(documentCount, 'renewal')} due`,
      isOneVehicle && firstRenewal.registration,
    ),
    body: joinWords(notices.map((notice) => `${notice.documentCount} ${notice.phrase}`)),
    data,
  };
}
