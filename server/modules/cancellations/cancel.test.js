import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const {
  cancelBooking,
  clock,
  createBookingFixture,
  createPendingBooking,
  getWalletBalance,
  updateRecord,
} = testServer;

const LAST_FREE_MINUTE = '2027-03-13T23:59:00+03:00';
const FIRST_PENALTY_MINUTE = '2027-03-14T00:00:00+03:00';

/** Confirms 1,620.00 for a check-in on 20 March, with 7 free days and a 50% penalty. */
async function createMarchFixture(options) {
  const fixture = await createBookingFixture(options);
  const stay = { checkIn: '2027-03-20', checkOut: '2027-03-23' };
  return { ...fixture, booking: await testServer.createConfirmedBooking(fixture, stay) };
}

async function getEstimate({ client, booking }) {
  return (await client.get(`/bookings/${booking.id}/cancel-estimate`)).body;
}

function sendCancel({ client, booking }, fields, headers) {
  const body = { version: 1, expectedRefundAmount: '1620.00', ...fields };
  return client.post(`/bookings/${booking.id}/cancel`, body, headers);
}

test('cancelling is free at 23:59 on the deadline in Riyadh', async () => {
  const fixture = await createMarchFixture();
  clock.setTime(LAST_FREE_MINUTE);

  const { body } = await sendCancel(fixture);

  assert.deepEqual([body.status, body.cancellation.penalty], ['cancelled', '0.00']);
  assert.equal(await getWalletBalance(fixture.agency.id), '5000.00');
});

test('from 00:00 in Riyadh, the penalty applies to the room and the add-ons', async () => {
  const fixture = await createMarchFixture();
  clock.setTime(FIRST_PENALTY_MINUTE);

  const { cancellation } = await cancelBooking(fixture, fixture.booking);

  assert.deepEqual([cancellation.penalty, cancellation.refundAmount], ['810.00', '810.00']);
  assert.equal(await getWalletBalance(fixture.agency.id), '4190.00');
});

test('a total of 333.33 with a 50% penalty refunds 166.66', async () => {
  const fixture = await createBookingFixture();
  await updateRecord('room_types', fixture.roomType.id, { netRatePerNight: '101.01' });
  const booking = await testServer.createConfirmedBooking(fixture, { addOns: [] });
  clock.setTime('2027-01-17T09:00:00+03:00');

  const { grandTotal, cancellation } = await cancelBooking(fixture, booking);

  assert.deepEqual(
    [grandTotal, cancellation.penalty, cancellation.refundAmount],
    ['333.33', '166.67', '166.66'],
  );
});

test('a 100% penalty writes no refund transaction', async () => {
  const fixture = await createMarchFixture({
    cancellationPolicy: { freeUntilDaysBefore: 7, penaltyPercent: '100.00' },
  });
  clock.setTime(FIRST_PENALTY_MINUTE);

  const { walletTransactions } = await cancelBooking(fixture, fixture.booking);

  assert.deepEqual(
    walletTransactions.map(({ type }) => type),
    ['bookingDebit'],
  );
});

test('a cancellation records who cancelled, when and why', async () => {
  const fixture = await createMarchFixture();

  const { body } = await sendCancel(fixture, { reason: ' Visa was not issued ' });

  const { byUserId, at, reason } = body.cancellation;
  assert.deepEqual(
    [byUserId, at, reason],
    [fixture.user.id, '2027-01-08T06:00:00.000Z', 'Visa was not issued'],
  );
});

test('an estimate from before the deadline returns REFUND_CHANGED after it, and cancels nothing', async () => {
  const fixture = await createMarchFixture();
  clock.setTime(LAST_FREE_MINUTE);
  const { refundEstimate } = await getEstimate(fixture);
  clock.setTime('2027-03-14T00:01:00+03:00');

  const { body } = await sendCancel(fixture, { expectedRefundAmount: refundEstimate });

  assert.deepEqual([body.code, body.estimate.refundEstimate], ['REFUND_CHANGED', '810.00']);
  assert.equal((await getEstimate(fixture)).status, 'confirmed');
});

test('a pending booking that a colleague has since confirmed returns the new estimate', async () => {
  const fixture = await createBookingFixture();
  const booking = await createPendingBooking(fixture);
  await fixture.client.post(`/bookings/${booking.id}/confirm`, fixture.confirmInput);

  const { body } = await sendCancel({ ...fixture, booking }, { expectedRefundAmount: '0.00' });

  assert.deepEqual([body.code, body.estimate.refundEstimate], ['REFUND_CHANGED', '1620.00']);
});

test('a stale version returns REFUND_CHANGED although the refund is still 0', async () => {
  const fixture = await createBookingFixture({
    cancellationPolicy: { freeUntilDaysBefore: 30, penaltyPercent: '100.00' },
  });
  const booking = await createPendingBooking(fixture);
  await fixture.client.post(`/bookings/${booking.id}/confirm`, fixture.confirmInput);

  const { body } = await sendCancel({ ...fixture, booking }, { expectedRefundAmount: '0.00' });

  assert.deepEqual([body.code, body.estimate.penalty], ['REFUND_CHANGED', '1620.00']);
});

test('the booking’s own policy applies after the hotel’s is edited', async () => {
  const fixture = await createMarchFixture();
  await updateRecord('hotels', fixture.hotel.id, {
    cancellationPolicy: { freeUntilDaysBefore: 365, penaltyPercent: '100.00' },
  });

  assert.equal((await getEstimate(fixture)).refundEstimate, '1620.00');
});

test('cancelling a pending booking leaves the wallet unchanged', async () => {
  const fixture = await createBookingFixture();

  const { cancellation } = await cancelBooking(fixture, await createPendingBooking(fixture));

  assert.deepEqual([cancellation.penalty, cancellation.refundAmount], ['0.00', '0.00']);
  assert.equal(await getWalletBalance(fixture.agency.id), '5000.00');
});

test('two concurrent cancels refund once', async () => {
  const fixture = await createMarchFixture();

  const responses = await Promise.all([sendCancel(fixture), sendCancel(fixture)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  assert.equal(await getWalletBalance(fixture.agency.id), '5000.00');
});

test('a cancel repeated with its idempotency key returns the first response', async () => {
  const fixture = await createMarchFixture();
  const original = await sendCancel(fixture, {}, { 'idempotency-key': 'same-key' });

  const { status, body } = await sendCancel(fixture, {}, { 'idempotency-key': 'same-key' });

  assert.deepEqual([status, body], [200, original.body]);
});

test('a booking can be cancelled on its check-in date', async () => {
  const fixture = await createMarchFixture();
  clock.setTime('2027-03-20T23:59:00+03:00');

  assert.equal((await sendCancel(fixture, { expectedRefundAmount: '810.00' })).status, 200);
});

test('a booking cannot be cancelled after its check-in date', async () => {
  const fixture = await createMarchFixture();
  clock.setTime('2027-03-21T00:00:00+03:00');

  const { body } = await sendCancel(fixture, { expectedRefundAmount: '810.00' });

  assert.equal(body.code, 'INVALID_STATUS_TRANSITION');
});

test('another agency’s user can neither estimate nor cancel', async () => {
  const { booking } = await createMarchFixture();
  const client = await testServer.createClientForRole('agencyAdmin');

  assert.equal((await getEstimate({ client, booking })).code, 'NOT_PERMITTED');
  assert.equal((await sendCancel({ client, booking })).body.code, 'NOT_PERMITTED');
});

for (const [description, fields, fieldPath] of [
  ['a reason of 501 characters', { reason: 'a'.repeat(501) }, 'reason'],
  ['no version', { version: undefined }, 'version'],
  ['a refundAmount that overrides the policy', { refundAmount: '100.00' }, 'refundAmount'],
]) {
  test(`a cancel with ${description} names ${fieldPath} and cancels nothing`, async () => {
    const fixture = await createMarchFixture({ role: 'reservations' });

    const { body } = await sendCancel(fixture, fields);

    assert.deepEqual(Object.keys(body.fieldErrors), [fieldPath]);
    assert.equal((await getEstimate(fixture)).status, 'confirmed');
  });
}
