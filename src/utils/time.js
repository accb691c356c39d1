import dayjs from 'dayjs';

const DATE_FORMAT = 'D MMM YYYY';

/** Returns the phone's calendar date as YYYY-MM-DD. dayjs reads that form back as local time. */
export function getLocalDate(time = Date.now()) {
  return dayjs(time).format('YYYY-MM-DD');
}

export function getTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function formatCalendarDate(time) {
  return dayjs(time).format(DATE_FORMAT);
}

export function formatClock(time) {
  return dayjs(time).format('HH:mm');
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(time, now = Date.now()) {
  if (dayjs(time).isSame(now, 'day')) {
    return 'Today';
  }
  return dayjs(time).add(1, 'day').isSame(now, 'day') ? 'Yesterday' : formatCalendarDate(time);
}

export function formatDayAndClock(time, now = Date.now()) {
  return `${formatDay(time, now)}, ${formatClock(time)}`;
}

/** Returns HH:MM, with the date too when it is not today. */
export function formatRecentTime(time, now = Date.now()) {
  return dayjs(time).isSame(now, 'day')
    ? formatClock(time)
    : `${formatClock(time)}, ${formatCalendarDate(time)}`;
}

export function formatDateRange(start, end) {
  if (dayjs(start).isSame(end, 'day')) {
    return formatCalendarDate(end);
  }
  const startFormat = dayjs(start).isSame(end, 'year') ? 'D MMM' : DATE_FORMAT;
  return `${dayjs(start).format(startFormat)} – ${formatCalendarDate(end)}`;
}

export function formatAge(time, now) {
  const getAge = (unit) => dayjs(now).diff(time, unit);
  if (getAge('day') >= 1) {
    return getAge('day') === 1 ? '1 day ago' : `${getAge('day')} days ago`;
  }
  if (getAge('hour') >= 1) {
    return `${getAge('hour')} h ago`;
  }
  if (getAge('minute') >= 1) {
    return `${getAge('minute')} min ago`;
  }
  return getAge('second') >= 2 ? `${getAge('second')} s ago` : 'Just now';
}
