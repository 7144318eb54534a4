import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A date is a "YYYY-MM-DD" string, so dates compare with < and > and no time zone shifts them.

/** Returns the calendar date of a Date object, in that object's own time zone. */
export function formatIsoDate(dateObject) {
  return formatISO(dateObject, { representation: 'date' });
}

export function addDaysToDate(date, dayCount) {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function addYearsToDate(date, yearCount) {
  return formatIsoDate(addYears(parseISO(date), yearCount));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Formats in English and the Gregorian calendar. An ISO timestamp is shown in the local zone. */
export function formatDate(date, pattern = 'd MMM yyyy') {
  return format(parseISO(date), pattern);
}

/** Formats "2027-01-20" as "Wed 20 Jan". */
export function formatWeekdayDate(date) {
  return formatDate(date, 'EEE d MMM');
}

/** Formats as "20 – 23 Jan 2027". The year is omitted when both dates lie in `businessDate`'s. */
export function formatDateRange(startDate, endDate, businessDate) {
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  if (!isSameYear) return `${formatDate(startDate)} – ${formatDate(endDate)}`;

  const isCurrentYear = businessDate?.slice(0, 4) === endDate.slice(0, 4);
  const endText = formatDate(endDate, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
  if (startDate === endDate) return endText;

  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${formatDate(startDate, isSameMonth ? 'd' : 'd MMM')} – ${endText}`;
}

/** Formats "Asia/Riyadh" as "Riyadh time". */
export function formatTimeZone(timeZone) {
  return `${timeZone.split('/').pop().replace(/_/g, ' ')} time`;
}
