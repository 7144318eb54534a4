import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSuccessBody } from '@wakala/dev/testing/apiClient';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { createBookingFixture, createConfirmedBooking } = await setUpTestServer();

const STRICTER_POLICY = { freeUntilDaysBefore: 30, penaltyPercent: '100.00' };
const PATHS_BY_RECORD_NAME = {
  hotel: '/hotels',
  roomType: '/room-types',
  addOn: '/add-ons',
  pricingRule: '/pricing-rules',
};

/** Returns the booking's detail, its list row, its cancellation estimate and its change quote. */
async function getBookingResponses({ client, agency, bookingInput }, { id }) {
  const responses = await Promise.all([
    client.get(`/bookings/${id}`),
    client.get('/bookings', { agencyId: agency.id }),
    client.get(`/bookings/${id}/cancel-estimate`),
    client.post(`/bookings/${id}/change-quote`, bookingInput),
  ]);
  return responses.map(getSuccessBody);
}

for (const [description, method, recordName, body] of [
  ['renaming the hotel', 'PATCH', 'hotel', { name: 'Noor Grand' }],
  ['editing the policy', 'PATCH', 'hotel', { cancellationPolicy: STRICTER_POLICY }],
  ['removing the policy', 'PATCH', 'hotel', { cancellationPolicy: null }],
  ['deactivating the hotel', 'PATCH', 'hotel', { active: false }],
  ['renaming the room type', 'PATCH', 'roomType', { name: 'Grand Twin' }],
  ['editing the net rate', 'PATCH', 'roomType', { netRatePerNight: '900.00' }],
  ['lowering the occupancy', 'PATCH', 'roomType', { maxOccupancy: 1 }],
  ['renaming the add-on', 'PATCH', 'addOn', { name: 'Cot' }],
  ['editing the add-on’s price', 'PATCH', 'addOn', { unitPrice: '80.00' }],
  ['editing the add-on’s unit basis', 'PATCH', 'addOn', { unitBasis: 'perStay' }],
  ['editing the pricing rule', 'PATCH', 'pricingRule', { value: '25.00' }],
  ['deleting the pricing rule', 'DELETE', 'pricingRule'],
]) {
  test(`${description} changes no existing booking`, async () => {
    const fixture = await createBookingFixture({ role: 'staffAdmin' });
    const booking = await createConfirmedBooking(fixture);
    const originalResponses = await getBookingResponses(fixture, booking);
    const path = `${PATHS_BY_RECORD_NAME[recordName]}/${fixture[recordName].id}`;

    getSuccessBody(await fixture.client.sendRequest(method, path, body));

    assert.deepEqual(await getBookingResponses(fixture, booking), originalResponses);
  });
}
