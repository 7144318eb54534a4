import { formatDate, formatWeekdayDate } from '@wakala/domain/dates';
import { formatCount } from '@wakala/domain/text';

// `dailyBookings` is `[{ date, bookingCount }]`, one item for each date, and ends with today.

const DAYS_PER_WEEK = 7;

function findBusiestDay(dailyBookings) {
  return dailyBookings.reduce((busiestDay, day) =>
    day.bookingCount >= busiestDay.bookingCount ? day : busiestDay,
  );
}

/** Returns the top, middle and bottom values of the count axis, which are round whole numbers. */
export function calculateCountTicks(dailyBookings) {
  const halfCount = Math.max(findBusiestDay(dailyBookings).bookingCount / 2, 1);
  const roundingUnit = Math.ceil(10 ** Math.floor(Math.log10(halfCount)) / 2);
  const step = Math.ceil(halfCount / roundingUnit) * roundingUnit;
  return [2 * step, step, 0];
}

/** Returns a weekday for each bar of a week, and otherwise the first, middle and last date. */
export function listDateLabels(dailyBookings) {
  const pastDays = dailyBookings.slice(0, -1);
  if (dailyBookings.length <= DAYS_PER_WEEK) {
    return [...pastDays.map(({ date }) => formatDate(date, 'EEE')), 'Today'];
  }
  const labelledDays = [pastDays[0], pastDays[Math.floor(dailyBookings.length / 2)]];
  return [...labelledDays.map(({ date }) => formatDate(date, 'd MMM')), 'Today'];
}

/** Formats as "Sun 3 Jan · 18 bookings". */
export function describeDay(dailyBookings, index) {
  const { date, bookingCount } = dailyBookings[index];
  const dateText = index === dailyBookings.length - 1 ? 'Today' : formatWeekdayDate(date);
  return `${dateText} · ${formatCount(bookingCount, 'booking')}`;
}

/** Returns the text that a screen reader speaks instead of the bars. */
export function summarizeChart(dailyBookings) {
  const totalCount = dailyBookings.reduce((sum, day) => sum + day.bookingCount, 0);
  const summary = `Daily bookings: ${formatCount(totalCount, 'booking')} in the last ${dailyBookings.length} days.`;
  const { date, bookingCount } = findBusiestDay(dailyBookings);
  return `${summary} The busiest day was ${formatDate(date, 'EEEE d MMMM')}, with ${bookingCount}.`;
}
