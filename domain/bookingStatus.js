import { compareAmounts } from './money.js';

export const BOOKING_STATUSES = ['pending', 'confirmed', 'cancelled', 'completed'];

export function canConfirmBooking(booking, businessDate) {
  return booking.status === 'pending' && booking.checkIn >= businessDate;
}

export function canChangeBooking(booking, businessDate) {
  return booking.status === 'confirmed' && booking.checkIn >= businessDate;
}

export function canCancelBooking(booking, businessDate) {
  return ['pending', 'confirmed'].includes(booking.status) && booking.checkIn >= businessDate;
}

export function isRefundAwaited({ cancellation }) {
  return cancellation !== null && cancellation.refundAmount === null;
}

/** A refund can be entered or raised until it equals the amount that was debited. */
export function canSetRefund(booking) {
  if (!booking.cancellation?.isDebited) return false;
  return (
    isRefundAwaited(booking) ||
    compareAmounts(booking.cancellation.refundAmount, booking.grandTotal) < 0
  );
}
