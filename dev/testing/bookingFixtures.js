import { getSuccessBody } from './apiClient.js';

/** Functions that arrange bookings through the API. */
export function createBookingFixtures(records) {
  /**
   * Creates an agency with a 10% markup, a signed-in user, and a hotel with a room at 400.00 net and
   * an add-on at 50.00 per night. `bookingInput` is 20 to 23 January 2027 with 2 of the add-on:
   * 1,320.00 + 300.00 = 1,620.00. `confirmInput` adds the expected total and policy.
   */
  async function createBookingFixture({
    role = 'agencyAgent',
    walletBalance = '5000.00',
    creditLimit = '0.00',
    ...hotelFields
  } = {}) {
    const agency = await records.createAgency({ walletBalance, creditLimit });
    const pricingRule = await records.createPricingRule({ agencyId: agency.id });
    const hotel = await records.createHotel(hotelFields);
    const roomType = await records.createRoomType({ hotelId: hotel.id });
    const addOn = await records.createAddOn({ hotelId: hotel.id });
    const user = await records.createUser({ role, agencyId: agency.id });
    const client = await records.createClient(user);
    const bookingInput = {
      agencyId: agency.id,
      roomTypeId: roomType.id,
      checkIn: '2027-01-20',
      checkOut: '2027-01-23',
      rooms: 1,
      guests: [
        { fullName: 'Yusuf Rahman', nationality: 'ID', type: 'adult' },
        { fullName: 'Amina Rahman', nationality: 'ID', type: 'adult' },
      ],
      addOns: [{ addOnId: addOn.id, quantity: 2 }],
    };
    const confirmInput = {
      ...bookingInput,
      expectedGrandTotal: '1620.00',
      expectedCancellationPolicy: hotel.cancellationPolicy,
    };
    return {
      agency,
      pricingRule,
      hotel,
      roomType,
      addOn,
      user,
      client,
      bookingInput,
      confirmInput,
    };
  }

  /** Confirms the fixture's booking at its quoted price, and returns the API's Booking. */
  async function createConfirmedBooking({ client, bookingInput }, overrides) {
    const input = { ...bookingInput, ...overrides };
    const quote = getSuccessBody(await client.post('/bookings/quote', input));
    return getSuccessBody(
      await client.post('/bookings/confirm', {
        ...input,
        expectedGrandTotal: quote.grandTotal,
        expectedCancellationPolicy: quote.cancellationPolicy,
      }),
    );
  }

  async function createPendingBooking({ client, bookingInput }, overrides) {
    return getSuccessBody(await client.post('/bookings', { ...bookingInput, ...overrides }));
  }

  /** Cancels `booking` at its current estimate, and returns the API's Booking. */
  async function cancelBooking({ client }, booking, overrides) {
    const estimate = getSuccessBody(await client.get(`/bookings/${booking.id}/cancel-estimate`));
    return getSuccessBody(
      await client.post(`/bookings/${booking.id}/cancel`, {
        version: estimate.version,
        expectedRefundAmount: estimate.refundEstimate,
        ...overrides,
      }),
    );
  }

  return { createBookingFixture, createConfirmedBooking, createPendingBooking, cancelBooking };
}
