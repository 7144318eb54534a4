import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

// Timestamps are ISO strings or milliseconds, and are shown in the phone's time zone.

/** Formats as "Today", "Yesterday", "Thu 7 Jan" or "7 Jan 2026". */
export function formatDay(timestamp) {
  if (isToday(timestamp)) return 'Today';
  if (isYesterday(timestamp)) return 'Yesterday';
  return format(timestamp, isThisYear(timestamp) ? 'EEE d MMM' : 'd MMM yyyy');
}

export function formatTime(timestamp) {
  return format(timestamp, 'HH:mm');
}

/** Formats as "Today, 09:12". */
export function formatTimestamp(timestamp) {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}
