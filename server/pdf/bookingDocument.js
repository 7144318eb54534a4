import { describePolicy } from '@wakala/domain/bookingText';
import { getCountryName } from '@wakala/domain/countries';
import { formatDate, formatTimeZone } from '@wakala/domain/dates';
import { BOOKING_STATUS_LABELS, GUEST_TYPE_LABELS, UNIT_BASIS_LABELS } from '@wakala/domain/labels';
import { formatAmount, isPositiveAmount } from '@wakala/domain/money';
import { findLeadGuest } from '@wakala/domain/stay';
import { formatCount } from '@wakala/domain/text';
import { formatBusinessTime, formatUserText } from './documentText.js';

const STAY_DATE_PATTERN = 'EEE d MMM yyyy';

function describeGuests(guests) {
  const leadGuest = findLeadGuest(guests);
  return guests.map((guest) => ({
    name: formatUserText(guest.fullName),
    detail: [
      guest === leadGuest && 'Lead guest',
      GUEST_TYPE_LABELS[guest.type],
      getCountryName(guest.nationality),
    ]
      .filter(Boolean)
      .join(' · '),
  }));
}

function describeRoomLine(booking) {
  return {
    name: formatUserText(booking.roomTypeName),
    detail: `${formatCount(booking.nights, 'night')} × ${formatCount(booking.rooms, 'room')}`,
    unitPrice: formatAmount(booking.nightlyRate),
    units: booking.nights,
    quantity: booking.rooms,
    lineTotal: formatAmount(booking.roomTotal),
  };
}

function describeAddOnLine(addOn) {
  return {
    name: formatUserText(addOn.nameSnapshot),
    detail: UNIT_BASIS_LABELS[addOn.unitBasis],
    unitPrice: formatAmount(addOn.unitPriceSnapshot),
    units: addOn.stayUnits,
    quantity: addOn.quantity,
    lineTotal: formatAmount(addOn.lineTotal),
  };
}

/** Returns null when cancelling has no deadline: there is no policy, or it has no penalty. */
function describeDeadline({ cancellationPolicy, freeCancellationDeadline }, timeZone) {
  if (!cancellationPolicy || !isPositiveAmount(cancellationPolicy.penaltyPercent)) return null;
  const date = formatDate(freeCancellationDeadline, STAY_DATE_PATTERN);
  return `Last day of free cancellation: ${date} (${formatTimeZone(timeZone)})`;
}

function describeCancellation({ cancellation, chargedAmount }, timeZone) {
  const { at, reason, isDebited, penalty, refundAmount } = cancellation;
  return {
    time: formatBusinessTime(new Date(at), timeZone),
    reason: reason && formatUserText(reason),
    isDebited,
    penalty: penalty && formatAmount(penalty),
    refundAmount: refundAmount && formatAmount(refundAmount),
    chargedAmount: formatAmount(chargedAmount),
  };
}

/** Converts the API's Booking to the data of templates/booking.typ. */
export function buildBookingDocument(booking, timeZone) {
  return {
    reference: booking.reference,
    status: booking.status,
    statusLabel: BOOKING_STATUS_LABELS[booking.status],
    agencyName: formatUserText(booking.agencyName),
    bookingDate: formatDate(booking.createdOn),
    hotelName: formatUserText(booking.hotelName),
    hotelStars: booking.hotelStars,
    hotelAddress: formatUserText(
      [booking.hotelAddress, booking.hotelCity].filter(Boolean).join(', '),
    ),
    checkIn: formatDate(booking.checkIn, STAY_DATE_PATTERN),
    checkOut: formatDate(booking.checkOut, STAY_DATE_PATTERN),
    stay: `${formatCount(booking.nights, 'night')} · ${formatCount(booking.rooms, 'room')}`,
    guestCount: formatCount(booking.guestCount, 'guest'),
    guests: describeGuests(booking.guests),
    priceLines: [describeRoomLine(booking), ...booking.addOns.map(describeAddOnLine)],
    roomTotal: formatAmount(booking.roomTotal),
    addOnTotal: formatAmount(booking.addOnTotal),
    grandTotal: formatAmount(booking.grandTotal),
    policy: describePolicy(booking.cancellationPolicy),
    deadline: describeDeadline(booking, timeZone),
    cancellation: booking.cancellation && describeCancellation(booking, timeZone),
  };
}
