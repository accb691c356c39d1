import dayjs from 'dayjs';

import { formatCount } from './text';

export const NOTICE_DAYS = 30;

// The result is rounded, because in some zones the first day of summer time starts at 01:00.
function countDaysUntil(date, now) {
  return Math.round(dayjs(date).diff(dayjs(now).startOf('day'), 'day', true));
}

/**
 * Returns the warning for a document, or null while it has over 30 days left. A document is valid
 * through its expiry date.
 *
 * @param {string | null} expiresOn A calendar date, YYYY-MM-DD.
 */
export function getExpiryWarning(expiresOn, now = Date.now()) {
  const daysLeft = expiresOn ? countDaysUntil(expiresOn, now) : Infinity;
  if (daysLeft < 0) {
    return { tone: 'error', label: 'Expired' };
  }
  if (daysLeft > NOTICE_DAYS) {
    return null;
  }
  return {
    tone: 'warning',
    label: daysLeft === 0 ? 'Expires today' : `${formatCount(daysLeft, 'day')} left`,
  };
}
