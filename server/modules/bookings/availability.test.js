import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const {
  createBookingFixture,
  createConfirmedBooking,
  createPendingBooking,
  createStopSale,
  updateRecord,
} = testServer;

/** The stay needs the nights of 20, 21 and 22 January. */
function closeNight(roomType, date) {
  return createStopSale({ roomTypeId: roomType.id, startDate: date, endDate: date });
}

function suspendAgency({ agency }) {
  return updateRecord('agencies', agency.id, { status: 'suspended' });
}

for (const route of [
  '/bookings/quote',
  '/bookings',
  '/bookings/confirm',
  '/bookings/:id/confirm',
]) {
  test(`POST ${route} refuses a closed night`, async () => {
    const fixture = await createBookingFixture();
    const { id } = await createPendingBooking(fixture);
    await closeNight(fixture.roomType, '2027-01-21');

    const { status, body } = await fixture.client.post(
      route.replace(':id', id),
      fixture.confirmInput,
    );

    assert.deepEqual([status, body.code], [409, 'ROOM_TYPE_UNAVAILABLE']);
  });

  for (const role of ['agencyAgent', 'reservations']) {
    test(`POST ${route} by ${role} refuses a suspended agency`, async () => {
      const fixture = await createBookingFixture({ role });
      const { id } = await createPendingBooking(fixture);
      await suspendAgency(fixture);

      const { status, body } = await fixture.client.post(
        route.replace(':id', id),
        fixture.confirmInput,
      );

      assert.deepEqual([status, body.code], [409, 'AGENCY_SUSPENDED']);
    });
  }
}

for (const [description, date, expectedStatus] of [
  ['the night before check-in', '2027-01-19', 201],
  ['the first night', '2027-01-20', 409],
  ['the last night', '2027-01-22', 409],
  ['the check-out date', '2027-01-23', 201],
]) {
  test(`confirm returns ${expectedStatus} when ${description} is closed`, async () => {
    const { client, roomType, confirmInput } = await createBookingFixture();
    await closeNight(roomType, date);

    assert.equal((await client.post('/bookings/confirm', confirmInput)).status, expectedStatus);
  });
}

test('a stop-sale closes no other room type', async () => {
  const { client, hotel, confirmInput } = await createBookingFixture();
  await closeNight(await testServer.createRoomType({ hotelId: hotel.id }), '2027-01-21');

  assert.equal((await client.post('/bookings/confirm', confirmInput)).status, 201);
});

for (const [tableName, recordName] of [
  ['hotels', 'hotel'],
  ['room_types', 'roomType'],
]) {
  test(`staff cannot book an inactive ${recordName}`, async () => {
    const fixture = await createBookingFixture({ role: 'staffAdmin' });
    await updateRecord(tableName, fixture[recordName].id, { active: false });

    const { body } = await fixture.client.post('/bookings/confirm', fixture.confirmInput);

    assert.equal(body.code, 'ROOM_TYPE_UNAVAILABLE');
  });
}

test('a suspended agency can view its bookings', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  await suspendAgency(fixture);

  assert.deepEqual((await fixture.client.get(`/bookings/${booking.id}`)).body, booking);
});

test('a suspended agency can cancel and receives the refund', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  await suspendAgency(fixture);

  await testServer.cancelBooking(fixture, booking);

  assert.equal(await testServer.getWalletBalance(fixture.agency.id), '5000.00');
});
