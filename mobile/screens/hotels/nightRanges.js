import { countDaysBetween } from '@wakala/domain/dates';
import { formatCount } from '@wakala/domain/text';

// A range is the nights from `startDate` through `endDate`, both inclusive. A stop-sale is a range.

export function containsDate(range, date) {
  return range.startDate <= date && date <= range.endDate;
}

export function findCoveringStopSale(stopSales, { startDate, endDate }) {
  return stopSales.find(
    (stopSale) => containsDate(stopSale, startDate) && containsDate(stopSale, endDate),
  );
}

export function omitPastNights({ startDate, endDate }, businessDate) {
  return { startDate: startDate < businessDate ? businessDate : startDate, endDate };
}

/** Returns the selected range, or null, after a tap on `date`. Only a single night is extended. */
export function selectNight(range, date) {
  const isSingleNight = range !== null && range.startDate === range.endDate;
  if (!isSingleNight || date < range.startDate) return { startDate: date, endDate: date };
  return date === range.startDate ? null : { ...range, endDate: date };
}

export function formatNightCount({ startDate, endDate }) {
  return formatCount(countDaysBetween(startDate, endDate) + 1, 'night');
}
