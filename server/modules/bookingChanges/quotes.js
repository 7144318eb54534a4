import {
  applyLimitedQuantities,
  getDeadlineAfterChange,
  getHeldRoomTerms,
} from '@wakala/domain/bookingChange';
import { MAX_ADD_ON_QUANTITY } from '@wakala/domain/limits';
import { indexQuantities } from '@wakala/domain/pricing';
import {
  assertInputFitsOffer,
  assertRoomTypeAvailable,
  buildQuote,
  loadOffer,
} from '../bookings/quotes.js';
import { assertSameAgencyAndHotel } from '../bookings/service.js';

function findAddOn({ addOns }, addOnId) {
  return addOns.find((addOn) => addOn.addOnId === addOnId);
}

function applyAddOnSnapshot(addOn, booking) {
  const heldLine = findAddOn(booking, addOn.addOnId);
  if (!heldLine) return addOn;
  const { addOnId, nameSnapshot, unitPriceSnapshot, unitBasis } = heldLine;
  return { addOnId, name: nameSnapshot, unitPrice: unitPriceSnapshot, unitBasis, active: true };
}

/** Overrides `currentOffer` with the policy, names, prices and availability that `booking` holds. */
function applySnapshot(currentOffer, booking, input) {
  const offer = {
    ...currentOffer,
    hotelName: booking.hotelName,
    cancellationPolicy: booking.cancellationPolicy,
    addOns: currentOffer.addOns.map((addOn) => applyAddOnSnapshot(addOn, booking)),
  };
  if (input.roomTypeId !== booking.roomTypeId) return offer;
  return {
    ...offer,
    ...getHeldRoomTerms(booking, input, currentOffer),
    roomTypeName: booking.roomTypeName,
  };
}

/** A withdrawn add-on cannot exceed the quantity or the stay units that `booking` holds. */
function addQuantityLimit(line, { booking, currentOffer }) {
  if (findAddOn(currentOffer, line.addOnId).active) {
    return { ...line, isWithdrawn: false, maxQuantity: MAX_ADD_ON_QUANTITY };
  }
  const heldLine = findAddOn(booking, line.addOnId);
  const maxQuantity = line.stayUnits <= heldLine.stayUnits ? heldLine.quantity : 0;
  return { ...line, isWithdrawn: true, maxQuantity };
}

/** Validates a BookingInput as a change to the API's `booking`, and quotes it. */
export async function quoteAtSnapshotPrices({ db, businessDate }, { agency, booking }, input) {
  const currentOffer = await loadOffer(db, agency.id, input);
  assertSameAgencyAndHotel(booking, { agencyId: input.agencyId, hotelId: currentOffer.hotelId });
  const offer = applySnapshot(currentOffer, booking, input);
  assertInputFitsOffer(input, offer, businessDate);
  assertRoomTypeAvailable(offer, input);

  const quote = buildQuote(input, offer, agency);
  const changeQuote = {
    ...quote,
    addOns: quote.addOns.map((line) => addQuantityLimit(line, { booking, currentOffer })),
    freeCancellationDeadline: getDeadlineAfterChange(booking, input.checkIn, businessDate),
  };
  return applyLimitedQuantities(changeQuote, indexQuantities(input.addOns));
}
