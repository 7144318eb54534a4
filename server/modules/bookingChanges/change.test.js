import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChangeFixture } from '@wakala/dev/testing/changeFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const { clock, getWalletBalance, updateRecord } = testServer;

const EXTRA_NIGHT = { checkOut: '2027-01-24', expectedGrandTotal: '2160.00' };
const ONE_NIGHT_FEWER = { checkOut: '2027-01-22', expectedGrandTotal: '1080.00' };
const OTHER_GUEST = { guests: [{ fullName: 'Elif Şahin', nationality: 'TR', type: 'adult' }] };

function listTransactions(booking) {
  return booking.walletTransactions.map(({ type, amount }) => [type, amount]);
}

test('an increase debits the difference', async () => {
  const { agency, sendChange } = await createChangeFixture(testServer);

  const { body } = await sendChange(EXTRA_NIGHT);

  assert.deepEqual(listTransactions(body), [
    ['bookingDebit', '-1620.00'],
    ['bookingDebit', '-540.00'],
  ]);
  assert.equal(await getWalletBalance(agency.id), '2840.00');
});

test('a decrease is refunded in full, also past the free-cancellation deadline', async () => {
  const { agency, sendChange } = await createChangeFixture(testServer);
  clock.setTime('2027-01-17T09:00:00+03:00');

  const { body } = await sendChange(ONE_NIGHT_FEWER);

  assert.deepEqual(listTransactions(body).at(-1), ['refund', '540.00']);
  assert.equal(await getWalletBalance(agency.id), '3920.00');
});

test('a change with the same total writes no wallet transaction', async () => {
  const { changeBooking } = await createChangeFixture(testServer);

  const booking = await changeBooking(OTHER_GUEST);

  assert.deepEqual(listTransactions(booking), [['bookingDebit', '-1620.00']]);
});

test('an increase needs funds for the difference only', async () => {
  const { agency, sendChange } = await createChangeFixture(testServer, {
    walletBalance: '1620.00',
    creditLimit: '540.00',
  });

  await sendChange(EXTRA_NIGHT);

  assert.equal(await getWalletBalance(agency.id), '-540.00');
});

test('an increase beyond the funds returns 402 and writes nothing', async () => {
  const { booking, sendChange, getCurrentBooking } = await createChangeFixture(testServer, {
    walletBalance: '2159.99',
  });

  const { status } = await sendChange(EXTRA_NIGHT);

  assert.equal(status, 402);
  assert.deepEqual(await getCurrentBooking(), booking);
});

test('a decrease is refunded to a wallet that is beyond its credit limit', async () => {
  const { agency, sendChange } = await createChangeFixture(testServer, {
    walletBalance: '0.00',
    creditLimit: '2000.00',
  });
  await updateRecord('agencies', agency.id, { creditLimit: '0.00' });

  await sendChange(ONE_NIGHT_FEWER);

  assert.equal(await getWalletBalance(agency.id), '-1080.00');
});

test('an increase is refused for a suspended agency', async () => {
  const { agency, sendChange } = await createChangeFixture(testServer);
  await updateRecord('agencies', agency.id, { status: 'suspended' });

  const { body } = await sendChange(EXTRA_NIGHT);

  assert.equal(body.code, 'AGENCY_SUSPENDED');
});

test('a decrease is refunded to a suspended agency', async () => {
  const { agency, sendChange } = await createChangeFixture(testServer);
  await updateRecord('agencies', agency.id, { status: 'suspended' });

  await sendChange(ONE_NIGHT_FEWER);

  assert.equal(await getWalletBalance(agency.id), '3920.00');
});

test('a change keeps the reference and increments the version', async () => {
  const { booking, sendChange } = await createChangeFixture(testServer);

  const { body } = await sendChange(EXTRA_NIGHT);

  assert.deepEqual(
    [body.reference, body.status, body.version],
    [booking.reference, 'confirmed', 2],
  );
});

test('the history names who changed the booking, with old and new values', async () => {
  const { sendChange } = await createChangeFixture(testServer);

  const { body } = await sendChange(EXTRA_NIGHT);

  const { type, summary, byUserName, changes } = body.history.at(-1);
  assert.equal(type, 'booking.changed');
  assert.equal(summary, `Changed ${body.reference} · SAR 540.00 debited`);
  assert.equal(byUserName, 'Omar Farouk');
  assert.deepEqual(changes, [
    { label: 'Dates', oldValue: '20 – 23 Jan 2027', newValue: '20 – 24 Jan 2027' },
    { label: 'Total', oldValue: '1,620.00', newValue: '2,160.00' },
  ]);
});

test('search follows the changed guests', async () => {
  const { client, agency, changeBooking } = await createChangeFixture(testServer);
  const countMatches = async (search) =>
    (await client.get('/bookings', { agencyId: agency.id, search })).body.items.length;

  await changeBooking(OTHER_GUEST);

  assert.equal(await countMatches('sahin'), 1);
  assert.equal(await countMatches('rahman'), 0);
});

test('a change that changes nothing writes nothing', async () => {
  const { booking, sendChange, getCurrentBooking } = await createChangeFixture(testServer);
  clock.setTime('2027-01-09T09:00:00+03:00');

  const { status } = await sendChange({});

  assert.equal(status, 200);
  assert.deepEqual(await getCurrentBooking(), booking);
});

test('a change that omits addOns keeps the add-ons', async () => {
  const { booking, changeBooking } = await createChangeFixture(testServer);

  const changedBooking = await changeBooking({ ...OTHER_GUEST, addOns: undefined });

  assert.deepEqual(changedBooking.addOns, booking.addOns);
});

test('a stale version returns VERSION_CONFLICT with the current booking', async () => {
  const { changeBooking, sendChange } = await createChangeFixture(testServer);
  const currentBooking = await changeBooking(OTHER_GUEST);

  const { body } = await sendChange({ ...EXTRA_NIGHT, version: 1 });

  assert.equal(body.code, 'VERSION_CONFLICT');
  assert.deepEqual(body.booking, currentBooking);
});

test('of two concurrent changes to one version, one is applied', async () => {
  const { agency, sendChange } = await createChangeFixture(testServer);

  const responses = await Promise.all([sendChange(ONE_NIGHT_FEWER), sendChange(ONE_NIGHT_FEWER)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  assert.equal(await getWalletBalance(agency.id), '3920.00');
});

test('of a concurrent change and cancel, one is applied', async () => {
  const { client, booking, sendChange } = await createChangeFixture(testServer);

  const responses = await Promise.all([
    sendChange(ONE_NIGHT_FEWER),
    client.post(`/bookings/${booking.id}/cancel`, { version: 1, expectedRefundAmount: '1620.00' }),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a change repeated with its idempotency key is debited once', async () => {
  const { agency, sendChange } = await createChangeFixture(testServer);
  const original = await sendChange(EXTRA_NIGHT, { 'idempotency-key': 'same-key' });

  const { body } = await sendChange(EXTRA_NIGHT, { 'idempotency-key': 'same-key' });

  assert.deepEqual(body, original.body);
  assert.equal(await getWalletBalance(agency.id), '2840.00');
});

test('a free cancellation after a change restores the original balance', async () => {
  const fixture = await createChangeFixture(testServer);
  await fixture.changeBooking({ rooms: 2 });

  await testServer.cancelBooking(fixture, fixture.booking);

  assert.equal(await getWalletBalance(fixture.agency.id), '5000.00');
});

test('a booking can be changed on its check-in date', async () => {
  const { sendChange } = await createChangeFixture(testServer);
  clock.setTime('2027-01-20T23:59:00+03:00');

  assert.equal((await sendChange(EXTRA_NIGHT)).status, 200);
});

test('a booking cannot be moved once its check-in date has passed', async () => {
  const { sendChange } = await createChangeFixture(testServer);
  clock.setTime('2027-01-21T00:00:00+03:00');

  const { body } = await sendChange({ checkIn: '2027-02-01', checkOut: '2027-02-04' });

  assert.equal(body.code, 'INVALID_STATUS_TRANSITION');
});

test('a cancelled booking cannot be changed', async () => {
  const fixture = await createChangeFixture(testServer);
  await testServer.cancelBooking(fixture, fixture.booking);

  const { body } = await fixture.sendChange({ ...ONE_NIGHT_FEWER, version: 2 });

  assert.equal(body.code, 'INVALID_STATUS_TRANSITION');
});

test('a pending booking cannot be changed', async () => {
  const fixture = await testServer.createBookingFixture({ role: 'reservations' });
  const { id } = await testServer.createPendingBooking(fixture);
  const change = { ...fixture.bookingInput, ...ONE_NIGHT_FEWER, version: 1 };

  const { body } = await fixture.client.patch(`/bookings/${id}`, change);

  assert.equal(body.code, 'INVALID_STATUS_TRANSITION');
});

test('an agency admin cannot change the agency’s own booking', async () => {
  const { sendChange } = await createChangeFixture(testServer, { role: 'agencyAdmin' });

  assert.equal((await sendChange(ONE_NIGHT_FEWER)).status, 403);
});
