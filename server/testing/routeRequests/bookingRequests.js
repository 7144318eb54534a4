import { getSuccessBody } from '@wakala/dev/testing/apiClient';

/** Past the free-cancellation deadline, so a cancellation leaves a refund that can be raised. */
const IMMINENT_STAY = { checkIn: '2027-01-09', checkOut: '2027-01-12' };

function buildFilter({ agency }) {
  return {
    agencyId: agency.id,
    search: 'rahman',
    status: 'confirmed',
    dateField: 'checkIn',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
  };
}

async function buildConfirmInput({ client, bookingInput }) {
  const quote = getSuccessBody(await client.post('/bookings/quote', bookingInput));
  return {
    ...bookingInput,
    expectedGrandTotal: quote.grandTotal,
    expectedCancellationPolicy: quote.cancellationPolicy,
  };
}

function buildBookingRequest({ booking }) {
  return { params: { id: booking.id } };
}

export const BOOKING_REQUESTS = {
  'GET /bookings': (fixture) => ({ query: { ...buildFilter(fixture), limit: 100 } }),
  'GET /bookings/:id': buildBookingRequest,
  'POST /bookings/quote': ({ bookingInput }) => ({ body: bookingInput }),
  'POST /bookings': ({ bookingInput }) => ({ body: bookingInput }),
  'POST /bookings/confirm': async (fixture) => ({ body: await buildConfirmInput(fixture) }),
  'POST /bookings/:id/confirm': async (fixture) => ({
    params: { id: (await fixture.createPendingBooking(fixture)).id },
    body: await buildConfirmInput(fixture),
  }),
  'POST /bookings/:id/change-quote': (fixture) => ({
    ...buildBookingRequest(fixture),
    body: fixture.bookingInput,
  }),
  'PATCH /bookings/:id': async (fixture) => {
    const { id, version } = await fixture.createConfirmedBooking(fixture);
    const input = { ...fixture.bookingInput, rooms: 2 };
    const quote = getSuccessBody(await fixture.staff.post(`/bookings/${id}/change-quote`, input));
    return { params: { id }, body: { ...input, version, expectedGrandTotal: quote.grandTotal } };
  },
  'GET /bookings/:id/cancel-estimate': buildBookingRequest,
  'POST /bookings/:id/cancel': async (fixture) => {
    const { id, version, grandTotal } = await fixture.createConfirmedBooking(fixture);
    return {
      params: { id },
      body: { version, expectedRefundAmount: grandTotal, reason: 'Visa refused' },
    };
  },
  'POST /bookings/:id/refund': async (fixture) => {
    const booking = await fixture.createConfirmedBooking(fixture, IMMINENT_STAY);
    const { id, grandTotal } = await fixture.cancelBooking(fixture, booking);
    return { params: { id }, body: { refundAmount: grandTotal, note: 'The hotel overbooked' } };
  },
  'GET /refunds': () => ({ query: { status: 'settled', limit: 100 } }),
  'GET /bookings/:id/pdf': buildBookingRequest,
  'GET /reports/bookings': (fixture) => ({ query: { ...buildFilter(fixture), format: 'csv' } }),
  'GET /reports/bookings/summary': (fixture) => ({ query: buildFilter(fixture) }),
};
