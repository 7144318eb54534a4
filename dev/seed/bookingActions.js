import { addDaysToDate } from '@wakala/domain/dates';
import {
  ZERO_AMOUNT,
  addAmounts,
  compareAmounts,
  isPositiveAmount,
  subtractAmounts,
} from '@wakala/domain/money';
import { changeBooking, getChangeQuote } from '@wakala/server/modules/bookingChanges/service';
import {
  confirmPendingBooking,
  createConfirmedBooking,
  quoteBooking,
} from '@wakala/server/modules/bookings/service';
import { cancelBooking, getCancelEstimate } from '@wakala/server/modules/cancellations/service';
import { generateGuests } from './guests.js';
import { postTopUp } from './records.js';

// A draft is `{ agency, user, input }`: a BookingInput, and the agency user who submits it.

const ADD_ON_PERCENT = 30;
const CANCELLATION_REASONS = [
  'Visa was not issued in time',
  'Flight was rescheduled',
  'The guests chose another hotel',
  '',
];

export function generateDraft({ random }, { agency, hotel, checkIn }) {
  const { id: roomTypeId, maxOccupancy } = random.pickone(hotel.roomTypes);
  const rooms = random.weighted([1, 2, 3], [70, 22, 8]);
  const nationality = random.pickone(agency.nationalities);
  const input = {
    roomTypeId,
    checkIn,
    checkOut: addDaysToDate(checkIn, random.integer({ min: 1, max: 6 })),
    rooms,
    guests: generateGuests(random, { nationality, rooms, maxOccupancy }),
    addOns: hotel.addOns
      .filter(() => random.bool({ likelihood: ADD_ON_PERCENT }))
      .map((addOn) => ({ addOnId: addOn.id, quantity: 1 })),
  };
  return { agency, user: random.pickone(agency.users), input };
}

/** Tops up the wallet if debiting the quote's total would leave less than `minimumBalance`. */
async function fundQuote(simulation, agency, { walletBalance, grandTotal }) {
  const shortfall = subtractAmounts(addAmounts(grandTotal, agency.minimumBalance), walletBalance);
  let amount = ZERO_AMOUNT;
  while (compareAmounts(amount, shortfall) < 0) amount = addAmounts(amount, agency.topUpUnit);
  if (isPositiveAmount(amount)) await postTopUp(simulation, agency, amount);
}

/** Confirms a new booking, or the one that was saved from the draft as `pendingBookingId`. */
export async function confirmDraft(simulation, { agency, user, input }, pendingBookingId) {
  const context = simulation.getContext(user);
  const quote = await quoteBooking(context, input);
  await fundQuote(simulation, agency, quote);
  const confirmInput = {
    ...input,
    expectedGrandTotal: quote.grandTotal,
    expectedCancellationPolicy: quote.cancellationPolicy,
  };
  return pendingBookingId
    ? confirmPendingBooking(context, pendingBookingId, confirmInput)
    : createConfirmedBooking(context, confirmInput);
}

/** Has reservations staff add one night to `booking`, which was confirmed from the draft. */
export async function extendStay(simulation, { agency, input }, booking) {
  const context = simulation.getContext(simulation.staff.reservations);
  const changedInput = { ...input, checkOut: addDaysToDate(input.checkOut, 1) };
  const quote = await getChangeQuote(context, booking.id, changedInput);
  await fundQuote(simulation, agency, quote);
  await changeBooking(context, booking.id, {
    ...changedInput,
    expectedGrandTotal: quote.grandTotal,
    version: booking.version,
  });
}

/** Has the draft's user cancel `booking`. Without a policy, its refund is then awaited. */
export async function cancelAtEstimate({ getContext, random }, { user }, booking) {
  const context = getContext(user);
  const { version, refundEstimate } = await getCancelEstimate(context, booking.id);
  await cancelBooking(context, booking.id, {
    version,
    expectedRefundAmount: refundEstimate,
    reason: random.pickone(CANCELLATION_REASONS),
  });
}
