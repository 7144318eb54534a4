import { calculatePenalty, getFreeCancellationDeadline } from './cancellation.js';
import { addDaysToDate } from './dates.js';
import { ZERO_AMOUNT, getMaxAmount, subtractAmounts } from './money.js';
import { applyQuantities } from './pricing.js';

// A confirmed booking "holds" its rooms, nights and add-ons: later catalog edits do not affect them.

/** Returns the parts of `stopSales` that lie outside the booking's nights. */
function excludeHeldNights(stopSales, { checkIn, checkOut }) {
  const previousNight = addDaysToDate(checkIn, -1);
  return stopSales
    .flatMap(({ startDate, endDate }) => [
      { startDate, endDate: endDate < checkIn ? endDate : previousNight },
      { startDate: startDate > checkOut ? startDate : checkOut, endDate },
    ])
    .filter(({ startDate, endDate }) => startDate <= endDate);
}

/**
 * Returns the terms on which `booking` can use its own room type for `stay`. The room type's current
 * `isActive`, `stopSales` and `maxOccupancy` restrict only what `stay` adds to the booking.
 */
export function getHeldRoomTerms(booking, stay, { isActive, stopSales, maxOccupancy }) {
  const hasNewRooms = stay.rooms > booking.rooms;
  const hasNewNights = stay.checkIn < booking.checkIn || stay.checkOut > booking.checkOut;
  const hasNewGuests = stay.guests.length > booking.guests.length;
  const heldOccupancy = Math.ceil(booking.guests.length / booking.rooms);
  return {
    nightlyRate: booking.nightlyRate,
    isActive: isActive || !(hasNewRooms || hasNewNights),
    stopSales: hasNewRooms ? stopSales : excludeHeldNights(stopSales, booking),
    maxOccupancy: hasNewGuests ? maxOccupancy : Math.max(maxOccupancy, heldOccupancy),
  };
}

/** Like `applyQuantities`, with each quantity limited to its line's `maxQuantity`. */
export function applyLimitedQuantities(changeQuote, quantities) {
  const limitedEntries = changeQuote.addOns.map(({ addOnId, maxQuantity }) => [
    addOnId,
    Math.min(quantities[addOnId] ?? 0, maxQuantity),
  ]);
  return applyQuantities(changeQuote, Object.fromEntries(limitedEntries));
}

/** The deadline follows the new `checkIn`, unless it passed before `businessDate`. */
export function getDeadlineAfterChange(booking, checkIn, businessDate) {
  const { cancellationPolicy, freeCancellationDeadline } = booking;
  const hasPassed = cancellationPolicy !== null && businessDate > freeCancellationDeadline;
  return hasPassed
    ? freeCancellationDeadline
    : getFreeCancellationDeadline(cancellationPolicy, checkIn);
}

/** The result is debited when it is positive, and refunded when it is negative. */
export function calculateTotalDifference(booking, { grandTotal }) {
  return subtractAmounts(grandTotal, booking.grandTotal);
}

/** Returns the penalty that the booking's policy would charge on the amount that `quote` refunds. */
export function calculateWaivedPenalty(booking, quote, businessDate) {
  const refund = getMaxAmount(subtractAmounts(booking.grandTotal, quote.grandTotal), ZERO_AMOUNT);
  return calculatePenalty({ ...booking, grandTotal: refund }, businessDate) ?? ZERO_AMOUNT;
}
