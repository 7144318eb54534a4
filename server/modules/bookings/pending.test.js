import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const { clock, createAgency, createHotel, createRoomType, getWalletBalance, updateRecord } =
  testServer;

async function createPendingFixture(options) {
  const fixture = await testServer.createBookingFixture(options);
  return { ...fixture, booking: await testServer.createPendingBooking(fixture) };
}

function sendConfirm({ client, booking, confirmInput }, fields) {
  return client.post(`/bookings/${booking.id}/confirm`, { ...confirmInput, ...fields });
}

test('a pending booking is saved without funds and without a debit', async () => {
  const { agency, booking } = await createPendingFixture({ walletBalance: '100.00' });

  assert.deepEqual([booking.status, booking.grandTotal], ['pending', '1620.00']);
  assert.equal(await getWalletBalance(agency.id), '100.00');
});

test('confirming a pending booking debits its total', async () => {
  const fixture = await createPendingFixture();

  const { status, body } = await sendConfirm(fixture);

  assert.deepEqual([status, body.status, body.version], [200, 'confirmed', 2]);
  assert.equal(await getWalletBalance(fixture.agency.id), '3380.00');
});

test('a pending booking that is confirmed on a later date keeps its reference', async () => {
  const fixture = await createPendingFixture();
  clock.setTime('2027-01-20T23:59:00+03:00');

  assert.equal((await sendConfirm(fixture)).body.reference, fixture.booking.reference);
});

test('a pending booking holds no price', async () => {
  const fixture = await createPendingFixture();
  await updateRecord('room_types', fixture.roomType.id, { netRatePerNight: '420.00' });

  const { body } = await sendConfirm(fixture);

  assert.deepEqual([body.code, body.quote.grandTotal], ['PRICE_CHANGED', '1686.00']);
});

test('a pending booking takes the policy in force when it is confirmed', async () => {
  const fixture = await createPendingFixture();
  await updateRecord('hotels', fixture.hotel.id, { cancellationPolicy: null });

  const { body } = await sendConfirm(fixture, { expectedCancellationPolicy: null });

  assert.deepEqual([body.cancellationPolicy, body.freeCancellationDeadline], [null, null]);
});

test('confirming replaces the pending booking’s guests and add-ons', async () => {
  const guests = [{ fullName: 'Elif Şahin', nationality: 'TR', type: 'adult' }];

  const { body } = await sendConfirm(await createPendingFixture(), {
    guests,
    addOns: [],
    expectedGrandTotal: '1320.00',
  });

  assert.deepEqual([body.guests, body.addOns], [guests, []]);
});

test('a booking stays pending after an insufficient balance', async () => {
  const fixture = await createPendingFixture({ walletBalance: '100.00' });

  const { status } = await sendConfirm(fixture);

  assert.equal(status, 402);
  assert.deepEqual(
    (await fixture.client.get(`/bookings/${fixture.booking.id}`)).body,
    fixture.booking,
  );
});

test('two concurrent confirms of one pending booking debit it once', async () => {
  const fixture = await createPendingFixture();

  const responses = await Promise.all([sendConfirm(fixture), sendConfirm(fixture)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  assert.equal(await getWalletBalance(fixture.agency.id), '3380.00');
});

test('a cancelled pending booking cannot be confirmed', async () => {
  const fixture = await createPendingFixture();
  await testServer.cancelBooking(fixture, fixture.booking);

  assert.equal((await sendConfirm(fixture)).body.code, 'INVALID_STATUS_TRANSITION');
});

test('a pending booking cannot be confirmed with new dates once its check-in has passed', async () => {
  const fixture = await createPendingFixture();
  clock.setTime('2027-01-21T00:00:00+03:00');

  const { body } = await sendConfirm(fixture, { checkIn: '2027-02-01', checkOut: '2027-02-04' });

  assert.equal(body.code, 'INVALID_STATUS_TRANSITION');
});

test('a pending booking cannot be confirmed for another agency', async () => {
  const fixture = await createPendingFixture({ role: 'reservations' });

  const { body } = await sendConfirm(fixture, { agencyId: (await createAgency()).id });

  assert.deepEqual(Object.keys(body.fieldErrors), ['agencyId']);
});

test('a pending booking cannot be confirmed in another hotel', async () => {
  const otherRoomType = await createRoomType({ hotelId: (await createHotel()).id });

  const { body } = await sendConfirm(await createPendingFixture(), {
    roomTypeId: otherRoomType.id,
    addOns: [],
  });

  assert.deepEqual(Object.keys(body.fieldErrors), ['roomTypeId']);
});

test('another agency’s user cannot confirm a pending booking', async () => {
  const fixture = await createPendingFixture();
  const client = await testServer.createClientForRole('agencyAdmin');

  assert.equal((await sendConfirm({ ...fixture, client }, { agencyId: undefined })).status, 403);
});
