import { canCancelBooking } from '@wakala/domain/bookingStatus';
import { estimateCancellation, findRefundErrors } from '@wakala/domain/cancellation';
import { ZERO_AMOUNT, formatMoney, isPositiveAmount, subtractAmounts } from '@wakala/domain/money';
import { hasPermission } from '@wakala/domain/permissions';
import { assertPermission } from '../../authorization.js';
import { insertRow } from '../../database/statements.js';
import { ApiError, ValidationError } from '../../errors.js';
import { createTransitionError, getBooking, lockBooking } from '../bookings/access.js';
import { recordBookingActivity } from '../bookings/service.js';
import { updateBooking } from '../bookings/writeQueries.js';
import { postWalletTransaction } from '../wallets/ledger.js';
import { findCancellation, updateCancellationRefund } from './queries.js';

// The functions that write expect `context.db` to be a transaction.

function buildEstimate(booking, businessDate) {
  if (!canCancelBooking(booking, businessDate)) throw createTransitionError('cancel', booking);
  const { version, status, grandTotal, cancellationPolicy, freeCancellationDeadline } = booking;
  return {
    version,
    status,
    grandTotal,
    cancellationPolicy,
    freeCancellationDeadline,
    businessDate,
    ...estimateCancellation(booking, businessDate),
  };
}

function assertValidRefund(refund, { grandTotal, currentRefundAmount }) {
  const fieldErrors = findRefundErrors(refund, { grandTotal, currentRefundAmount });
  if (fieldErrors.refundAmount) {
    throw new ValidationError(
      `refundAmount (${refund.refundAmount}) must exceed the current refund (${currentRefundAmount}) and be at most grandTotal (${grandTotal})`,
      fieldErrors,
    );
  }
  if (fieldErrors.note)
    throw new ValidationError('note is required to raise a refund', fieldErrors);
}

/** Returns the refund of a cancellation, or null when staff have to enter it later. */
function resolveRefundAmount(user, { refundEstimate, grandTotal }, { refundAmount }) {
  if (refundAmount === undefined) {
    if (refundEstimate === null && hasPermission(user, 'manageRefunds')) {
      throw new ValidationError('refundAmount is required when refundEstimate is null', {
        refundAmount: 'Enter the refund',
      });
    }
    return refundEstimate;
  }

  assertPermission(user, 'manageRefunds');
  if (refundEstimate !== null) {
    throw new ValidationError(
      `refundAmount must be omitted when refundEstimate is ${refundEstimate}`,
      { refundAmount: 'The cancellation policy sets this refund' },
    );
  }
  assertValidRefund({ refundAmount }, { grandTotal, currentRefundAmount: null });
  return refundAmount;
}

/** Credits `amount`, which may be 0, and stores the booking as cancelled. Returns its row. */
async function applyRefund(context, lockedBooking, { amount, note }) {
  const { id: bookingId, agencyId, chargedAmount } = lockedBooking;
  if (isPositiveAmount(amount)) {
    await postWalletTransaction(context, { agencyId, type: 'refund', amount, bookingId, note });
  }
  return updateBooking(context, lockedBooking, {
    status: 'cancelled',
    chargedAmount: subtractAmounts(chargedAmount, amount),
  });
}

function summarizeCancellation({ reference, status }, refundAmount) {
  if (status === 'pending') return `Cancelled pending booking ${reference}`;
  if (refundAmount === null) return `Cancelled ${reference}, refund awaited`;
  return `Cancelled ${reference} with a refund of ${formatMoney(refundAmount)}`;
}

export async function getCancelEstimate(context, bookingId) {
  return buildEstimate(await getBooking(context, bookingId), context.businessDate);
}

export async function cancelBooking(context, bookingId, input) {
  const { db, user, now, businessDate } = context;
  const { booking } = await lockBooking(context, bookingId);
  const estimate = buildEstimate(booking, businessDate);
  if (
    input.version !== estimate.version ||
    input.expectedRefundAmount !== estimate.refundEstimate
  ) {
    throw new ApiError(
      'REFUND_CHANGED',
      `version (${input.version}) and expectedRefundAmount (${input.expectedRefundAmount}) must be ${estimate.version} and ${estimate.refundEstimate}`,
      { estimate },
    );
  }

  const refundAmount = resolveRefundAmount(user, estimate, input);
  const { chargedAmount } = await applyRefund(context, booking, {
    amount: refundAmount ?? ZERO_AMOUNT,
  });
  await insertRow(db, 'cancellations', {
    bookingId,
    reason: input.reason,
    isDebited: booking.status === 'confirmed',
    penalty: refundAmount === null ? null : chargedAmount,
    refundEstimate: estimate.refundEstimate,
    refundAmount,
    byUserId: user.id,
    at: now,
  });
  await recordBookingActivity(context, booking, {
    type: 'booking.cancelled',
    summary: summarizeCancellation(booking, refundAmount),
  });
  return getBooking(context, bookingId);
}

/** Enters or raises a refund. `refundAmount` is the new total, and the difference is credited. */
export async function setRefund(context, bookingId, { refundAmount, note }) {
  const { booking } = await lockBooking(context, bookingId);
  const cancellation = await findCancellation(context.db, bookingId);
  if (!cancellation?.isDebited) throw createTransitionError('refund', booking);
  const currentRefundAmount = cancellation.refundAmount;
  assertValidRefund(
    { refundAmount, note },
    { grandTotal: booking.grandTotal, currentRefundAmount },
  );

  const amount = subtractAmounts(refundAmount, currentRefundAmount ?? ZERO_AMOUNT);
  const { chargedAmount } = await applyRefund(context, booking, { amount, note });
  await updateCancellationRefund(context.db, bookingId, { penalty: chargedAmount, refundAmount });
  const verb = currentRefundAmount === null ? 'Set' : 'Raised';
  await recordBookingActivity(context, booking, {
    type: 'booking.refunded',
    summary: `${verb} the refund of ${booking.reference} to ${formatMoney(refundAmount)}`,
  });
  return getBooking(context, bookingId);
}
