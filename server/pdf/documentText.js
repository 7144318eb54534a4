import { getBusinessDate } from '@wakala/domain/businessDate';
import { formatDate, formatTimeZone } from '@wakala/domain/dates';
import { isolateText } from '@wakala/domain/text';

const LONG_WORD_PATTERN = /\S{17,}/gu;
/** 8 characters, each with its combining marks, that more characters follow. */
const WORD_SEGMENT_PATTERN = /(?:\P{M}\p{M}*){8}(?=\P{M})/gu;
const ZERO_WIDTH_SPACE = '\u200b';

/** Isolates text that a user typed, and lets a long word wrap instead of overflowing its column. */
export function formatUserText(text) {
  return isolateText(
    text.replace(LONG_WORD_PATTERN, (word) =>
      word.replace(WORD_SEGMENT_PATTERN, `$&${ZERO_WIDTH_SPACE}`),
    ),
  );
}

/** Formats the Date `time` as "8 Jan 2027, 09:00 Riyadh time". */
export function formatBusinessTime(time, timeZone) {
  const timeOfDay = time.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  return `${formatDate(getBusinessDate(time, timeZone))}, ${timeOfDay} ${formatTimeZone(timeZone)}`;
}
