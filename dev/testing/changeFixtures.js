import { getSuccessBody } from './apiClient.js';

/**
 * Creates a booking fixture for reservations staff, with its 1,620.00 `booking` confirmed. The
 * functions in the result take the fields of the BookingInput that differ from that booking.
 */
export async function createChangeFixture(testServer, options) {
  const fixture = await testServer.createBookingFixture({ role: 'reservations', ...options });
  const { client, bookingInput } = fixture;
  const booking = await testServer.createConfirmedBooking(fixture);
  const bookingPath = `/bookings/${booking.id}`;

  async function getCurrentBooking() {
    return getSuccessBody(await client.get(bookingPath));
  }

  function quoteChange(fields) {
    return client.post(`${bookingPath}/change-quote`, { ...bookingInput, ...fields });
  }

  /** `version` and `expectedGrandTotal` default to those of the original booking. */
  function sendChange(fields, headers) {
    const { version, grandTotal: expectedGrandTotal } = booking;
    const body = { ...bookingInput, version, expectedGrandTotal, ...fields };
    return client.patch(bookingPath, body, headers);
  }

  /** Changes the current version at its quoted total, and returns the API's Booking. */
  async function changeBooking(fields) {
    const { version } = await getCurrentBooking();
    const { grandTotal } = getSuccessBody(await quoteChange(fields));
    return getSuccessBody(await sendChange({ ...fields, version, expectedGrandTotal: grandTotal }));
  }

  return { ...fixture, booking, getCurrentBooking, quoteChange, sendChange, changeBooking };
}
