import { addDaysToDate } from './dates.js';
import {
  ZERO_AMOUNT,
  calculatePercentage,
  compareAmounts,
  formatAmount,
  subtractAmounts,
} from './money.js';

/** Returns the last business date of free cancellation, or null without a policy. */
export function getFreeCancellationDeadline(cancellationPolicy, checkIn) {
  return cancellationPolicy && addDaysToDate(checkIn, -cancellationPolicy.freeUntilDaysBefore);
}

export function isSamePolicy(left, right) {
  return (
    left?.freeUntilDaysBefore === right?.freeUntilDaysBefore &&
    left?.penaltyPercent === right?.penaltyPercent
  );
}

/** Returns the penalty for cancelling a debited booking on `businessDate`, or null without a policy. */
export function calculatePenalty(
  { grandTotal, cancellationPolicy, freeCancellationDeadline },
  businessDate,
) {
  if (!cancellationPolicy) return null;
  if (businessDate <= freeCancellationDeadline) return ZERO_AMOUNT;
  return calculatePercentage(grandTotal, cancellationPolicy.penaltyPercent);
}

/** A pending booking was never debited, so both amounts are 0. Without a policy, both are null. */
export function estimateCancellation(booking, businessDate) {
  if (booking.status === 'pending') return { penalty: ZERO_AMOUNT, refundEstimate: ZERO_AMOUNT };
  const penalty = calculatePenalty(booking, businessDate);
  if (penalty === null) return { penalty, refundEstimate: null };
  return { penalty, refundEstimate: subtractAmounts(booking.grandTotal, penalty) };
}

/**
 * Validates a refund that staff enter. `currentRefundAmount` is null until one is set.
 * Returns user-facing messages by field path, which is empty for a valid refund.
 */
export function findRefundErrors({ refundAmount, note }, { grandTotal, currentRefundAmount }) {
  const fieldErrors = {};
  if (compareAmounts(refundAmount, grandTotal) > 0) {
    fieldErrors.refundAmount = `Enter at most the booking total, ${formatAmount(grandTotal)}`;
  }
  if (currentRefundAmount === null) return fieldErrors;

  if (compareAmounts(refundAmount, currentRefundAmount) <= 0) {
    fieldErrors.refundAmount = `Enter more than the ${formatAmount(currentRefundAmount)} already refunded`;
  }
  if (!note) fieldErrors.note = 'Say why the refund is raised';
  return fieldErrors;
}
