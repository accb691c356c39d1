import { joinDetails } from './text';
import { formatCalendarDate, formatDateRange } from './time';

const END_REASON_PHRASES = {
  moved: 'moved',
  removed: 'removed',
  replaced: 'replaced',
  service: 'sent for service',
};

export function describeMappingPeriod({ startedAt, endedAt, endReason }) {
  return endedAt
    ? joinDetails(formatDateRange(startedAt, endedAt), END_REASON_PHRASES[endReason])
    : `Fitted since ${formatCalendarDate(startedAt)}`;
}
