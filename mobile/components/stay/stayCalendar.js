import { addDaysToDate } from '@wakala/domain/dates';
import { MAX_NIGHTS } from '@wakala/domain/limits';
import { countNights, findBlockingStopSale, getLatestCheckIn } from '@wakala/domain/stay';

// A range is `{ checkIn, checkOut }`, with "" for an unset date. `rules` is `{ businessDate, stopSales }`.

function isNightClosed(date, { stopSales }) {
  return Boolean(
    findBlockingStopSale(stopSales, { checkIn: date, checkOut: addDaysToDate(date, 1) }),
  );
}

function canCheckIn(date, rules) {
  const { businessDate } = rules;
  return (
    date >= businessDate && date <= getLatestCheckIn(businessDate) && !isNightClosed(date, rules)
  );
}

function canCheckOut(date, { checkIn, checkOut }, { stopSales }) {
  if (!checkIn || checkOut || date <= checkIn) return false;
  const stay = { checkIn, checkOut: date };
  return countNights(stay) <= MAX_NIGHTS && !findBlockingStopSale(stopSales, stay);
}

/** Returns the range after a tap on `date`, which completes the range or else starts a new one. */
export function selectStayDate(range, date, rules) {
  return canCheckOut(date, range, rules)
    ? { checkIn: range.checkIn, checkOut: date }
    : { checkIn: date, checkOut: '' };
}

export function describeCalendarDay(date, range, rules) {
  return {
    isToday: date === rules.businessDate,
    isRangeStart: date === range.checkIn,
    isRangeEnd: date === range.checkOut,
    isInRange: date >= range.checkIn && date <= range.checkOut,
    isClosed: date >= rules.businessDate && isNightClosed(date, rules),
    isSelectable: canCheckIn(date, rules) || canCheckOut(date, range, rules),
  };
}
