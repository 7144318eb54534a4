import { addYearsToDate, countDaysBetween } from './dates.js';
import { MAX_YEARS_AHEAD } from './limits.js';
import { formatCount } from './text.js';

export const GUEST_TYPES = ['adult', 'child'];

export function countNights({ checkIn, checkOut }) {
  return countDaysBetween(checkIn, checkOut);
}

export function getLatestCheckIn(businessDate) {
  return addYearsToDate(businessDate, MAX_YEARS_AHEAD);
}

export function findLeadGuest(guests) {
  return guests.find((guest) => guest.type === 'adult');
}

/** A stop-sale closes the nights from startDate through endDate. A stay needs no night on checkOut. */
export function findBlockingStopSale(stopSales, { checkIn, checkOut }) {
  return stopSales.find(({ startDate, endDate }) => startDate < checkOut && endDate >= checkIn);
}

/**
 * Applies the stay rules that a schema cannot, because they depend on stored data or the clock.
 * Returns user-facing messages by field path, which is empty for a valid stay.
 */
export function findStayErrors({ checkIn, rooms, guests }, { businessDate, maxOccupancy }) {
  const fieldErrors = {};
  if (checkIn < businessDate) {
    fieldErrors.checkIn = 'Check-in cannot be in the past';
  }
  if (checkIn > getLatestCheckIn(businessDate)) {
    fieldErrors.checkIn = `Check-in can be at most ${MAX_YEARS_AHEAD} years ahead`;
  }
  if (guests.length > rooms * maxOccupancy) {
    const capacity = formatCount(rooms * maxOccupancy, 'guest');
    fieldErrors.guests = `At most ${capacity} can stay in ${formatCount(rooms, 'room')}`;
  }
  return fieldErrors;
}
