import { canConfirmBooking } from '@wakala/domain/bookingStatus';
import { isSamePolicy } from '@wakala/domain/cancellation';
import { formatMoney } from '@wakala/domain/money';
import { indexQuantities } from '@wakala/domain/pricing';
import { resolveAgencyId } from '../../authorization.js';
import { findRow, lockRow } from '../../database/statements.js';
import { ApiError, ValidationError } from '../../errors.js';
import { recordActivity } from '../activity/recordActivity.js';
import { assertAgencyActive } from '../agencies/access.js';
import { debitWallet } from '../wallets/ledger.js';
import { createTransitionError, getBooking, lockBooking } from './access.js';
import { findBookingPage } from './listQuery.js';
import { quoteAtCurrentPrices } from './quotes.js';
import { insertBooking, replaceBookingSnapshot } from './writeQueries.js';

// The functions that write expect `context.db` to be a transaction.

/** Returns the active agency that pays for a new booking. `readRow` is `findRow` or `lockRow`. */
async function getPayingAgency({ db, user }, input, readRow) {
  const agencyId = resolveAgencyId(user, input.agencyId);
  const agency = agencyId && (await readRow(db, 'agencies', agencyId));
  if (!agency) {
    throw new ValidationError(`agencyId (${agencyId}) must be the id of an agency`, {
      agencyId: 'Choose an agency',
    });
  }
  assertAgencyActive(agency);
  return agency;
}

function assertAddOnsOnSale(quote, addOns) {
  const quotedQuantities = indexQuantities(quote.addOns);
  if (addOns.some(({ addOnId, quantity }) => quantity !== (quotedQuantities[addOnId] ?? 0))) {
    throw new ApiError('PRICE_CHANGED', 'addOns includes an add-on that is no longer sold', {
      quote,
    });
  }
}

/** Throws PRICE_CHANGED unless `quote` has the total, policy and add-ons that the user accepted. */
export function assertQuoteAccepted(
  quote,
  { addOns, expectedGrandTotal, expectedCancellationPolicy },
) {
  assertAddOnsOnSale(quote, addOns);
  if (expectedGrandTotal !== quote.grandTotal) {
    throw new ApiError(
      'PRICE_CHANGED',
      `expectedGrandTotal (${expectedGrandTotal}) differs from grandTotal (${quote.grandTotal})`,
      { quote },
    );
  }
  if (!isSamePolicy(expectedCancellationPolicy, quote.cancellationPolicy)) {
    throw new ApiError(
      'PRICE_CHANGED',
      'expectedCancellationPolicy differs from cancellationPolicy',
      { quote },
    );
  }
}

/** An existing booking keeps its agency and its hotel. */
export function assertSameAgencyAndHotel(booking, { agencyId = booking.agencyId, hotelId }) {
  if (agencyId !== booking.agencyId) {
    throw new ValidationError(
      `agencyId (${agencyId}) differs from the booking's (${booking.agencyId})`,
      { agencyId: 'A booking cannot move to another agency' },
    );
  }
  if (hotelId !== booking.hotelId) {
    throw new ValidationError(
      `roomTypeId belongs to hotel ${hotelId}, not to the booking's (${booking.hotelId})`,
      { roomTypeId: 'Choose a room type of the same hotel' },
    );
  }
}

/** Writes an event of the booking's history. `event` is `{ type, summary, changes }`. */
export function recordBookingActivity(context, booking, event) {
  return recordActivity(context, { ...event, refId: booking.id, agencyId: booking.agencyId });
}

async function chargeBooking(context, lockedAgency, booking) {
  await debitWallet(context, lockedAgency, { bookingId: booking.id, amount: booking.grandTotal });
  await recordBookingActivity(context, booking, {
    type: 'booking.confirmed',
    summary: `Confirmed ${booking.reference} for ${formatMoney(booking.grandTotal)}`,
  });
}

export function listBookings({ db, user }, query) {
  return findBookingPage(db, { ...query, agencyId: resolveAgencyId(user, query.agencyId) });
}

export async function quoteBooking(context, input) {
  const agency = await getPayingAgency(context, input, findRow);
  return quoteAtCurrentPrices(context, agency, input);
}

export async function createPendingBooking(context, input) {
  const quote = await quoteBooking(context, input);
  assertAddOnsOnSale(quote, input.addOns);

  const booking = await insertBooking(context, { status: 'pending', input, quote });
  await recordBookingActivity(context, booking, {
    type: 'booking.created',
    summary: `Saved ${booking.reference} as pending`,
  });
  return getBooking(context, booking.id);
}

export async function createConfirmedBooking(context, input) {
  const agency = await getPayingAgency(context, input, lockRow);
  const quote = await quoteAtCurrentPrices(context, agency, input);
  assertQuoteAccepted(quote, input);

  const booking = await insertBooking(context, { status: 'confirmed', input, quote });
  await chargeBooking(context, agency, booking);
  return getBooking(context, booking.id);
}

export async function confirmPendingBooking(context, bookingId, input) {
  const { agency, booking } = await lockBooking(context, bookingId);
  if (!canConfirmBooking(booking, context.businessDate))
    throw createTransitionError('confirm', booking);
  assertAgencyActive(agency);
  const quote = await quoteAtCurrentPrices(context, agency, input);
  assertSameAgencyAndHotel(booking, { agencyId: input.agencyId, hotelId: quote.hotelId });
  assertQuoteAccepted(quote, input);

  const confirmedBooking = await replaceBookingSnapshot(context, booking, {
    status: 'confirmed',
    input,
    quote,
  });
  await chargeBooking(context, agency, confirmedBooking);
  return getBooking(context, bookingId);
}
