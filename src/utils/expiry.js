import dayjs from 'dayjs';

import { formatCount } from './text';

export const NOTICE_DAYS = 30;

/**
 * Returns the warning for a document, or null while it has over 30 days left. A document is valid
 * through its expiry date.
 *
 * @param {string | null} expiresOn A calendar date, YYYY-MM-DD.
 */
export function getExpiryWarning(expiresOn, now = Date.now()) {
  const daysLeft = expiresOn ? dayjs(expiresOn).diff(dayjs(now).startOf('day'), 'day') : Infinity;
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
