/** Returns a Booking's BookingInput, without `addOns`. */
export function convertBookingToStay({ agencyId, roomTypeId, checkIn, checkOut, rooms, guests }) {
  return { agencyId, roomTypeId, checkIn, checkOut, rooms, guests };
}

/** Returns a Booking's snapshot prices in the shape of a Quote, without the wallet. */
export function convertBookingToQuote(booking) {
  const addOns = booking.addOns.map(({ nameSnapshot, unitPriceSnapshot, ...line }) => ({
    ...line,
    name: nameSnapshot,
    unitPrice: unitPriceSnapshot,
  }));
  return { ...booking, addOns };
}
