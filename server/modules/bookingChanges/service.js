import { calculateTotalDifference } from '@wakala/domain/bookingChange';
import { describeSettlement, listBookingChanges } from '@wakala/domain/bookingChangeText';
import { canChangeBooking } from '@wakala/domain/bookingStatus';
import { isNegativeAmount, isPositiveAmount, negateAmount } from '@wakala/domain/money';
import { ApiError } from '../../errors.js';
import { assertAgencyActive, getAgency } from '../agencies/access.js';
import { createTransitionError, getBooking, lockBooking } from '../bookings/access.js';
import { bookingResponse } from '../bookings/responses.js';
import { assertQuoteAccepted, recordBookingActivity } from '../bookings/service.js';
import { replaceBookingSnapshot } from '../bookings/writeQueries.js';
import { debitWallet, postWalletTransaction } from '../wallets/ledger.js';
import { quoteAtSnapshotPrices } from './quotes.js';

const TRANSACTION_NOTE = 'Booking changed';

async function getChangeableBooking(context, bookingId) {
  const booking = await getBooking(context, bookingId);
  if (!canChangeBooking(booking, context.businessDate)) {
    throw createTransitionError('change', booking);
  }
  return booking;
}

function assertCurrentVersion(booking, version) {
  if (version !== booking.version) {
    throw new ApiError(
      'VERSION_CONFLICT',
      `version (${version}) differs from the booking's (${booking.version})`,
      { booking: bookingResponse.parse(booking) },
    );
  }
}

/** Debits a positive `difference`, and refunds a negative one. A suspended agency is never debited. */
async function settleDifference(context, lockedAgency, { bookingId, difference }) {
  const transaction = { bookingId, note: TRANSACTION_NOTE };
  if (isPositiveAmount(difference)) {
    assertAgencyActive(lockedAgency);
    await debitWallet(context, lockedAgency, { ...transaction, amount: difference });
  } else if (isNegativeAmount(difference)) {
    await postWalletTransaction(context, {
      ...transaction,
      agencyId: lockedAgency.id,
      type: 'refund',
      amount: negateAmount(difference),
    });
  }
}

export async function getChangeQuote(context, bookingId, body) {
  const booking = await getChangeableBooking(context, bookingId);
  const agency = await getAgency(context, booking.agencyId);
  return quoteAtSnapshotPrices(context, { agency, booking }, { addOns: booking.addOns, ...body });
}

/** Expects `context.db` to be a transaction. */
export async function changeBooking(context, bookingId, body) {
  const { agency } = await lockBooking(context, bookingId);
  const booking = await getChangeableBooking(context, bookingId);
  assertCurrentVersion(booking, body.version);
  const input = { addOns: booking.addOns, ...body };
  const quote = await quoteAtSnapshotPrices(context, { agency, booking }, input);
  assertQuoteAccepted(quote, { ...input, expectedCancellationPolicy: booking.cancellationPolicy });

  const changes = listBookingChanges(booking, input, quote);
  if (changes.length === 0) return booking;

  const difference = calculateTotalDifference(booking, quote);
  await settleDifference(context, agency, { bookingId, difference });
  await replaceBookingSnapshot(context, booking, { status: 'confirmed', input, quote });
  await recordBookingActivity(context, booking, {
    type: 'booking.changed',
    summary: `Changed ${booking.reference} · ${describeSettlement(difference)}`,
    changes,
  });
  return getBooking(context, bookingId);
}
