import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const {
  cancelBooking,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createPendingBooking,
  getWalletBalance,
} = await setUpTestServer();

const financeClient = await createClientForRole('finance');

/** Its deadline has already passed for the fixture's stay, so a cancellation refunds 810.00. */
const HALF_REFUND_POLICY = { freeUntilDaysBefore: 30, penaltyPercent: '50.00' };

async function cancelWithoutPolicy(role, refundAmount) {
  const fixture = await createBookingFixture({ role, cancellationPolicy: null });
  const { id } = await createConfirmedBooking(fixture);
  const input = { version: 1, expectedRefundAmount: null, refundAmount };
  return (await fixture.client.post(`/bookings/${id}/cancel`, input)).body;
}

async function createCancelledBooking(cancellationPolicy) {
  const fixture = await createBookingFixture({ cancellationPolicy });
  return cancelBooking(fixture, await createConfirmedBooking(fixture));
}

async function setRefund(booking, refundAmount, note = 'The hotel was overbooked') {
  return (await financeClient.post(`/bookings/${booking.id}/refund`, { refundAmount, note })).body;
}

function listAmounts(booking) {
  return booking.walletTransactions.map(({ amount }) => amount);
}

test('without a policy, an agent’s cancellation awaits its refund', async () => {
  const booking = await cancelWithoutPolicy('agencyAgent');

  assert.deepEqual([booking.status, booking.cancellation.refundAmount], ['cancelled', null]);
  assert.deepEqual(listAmounts(booking), ['-1620.00']);
});

test('without a policy, an agent cannot enter the refund', async () => {
  assert.equal((await cancelWithoutPolicy('agencyAgent', '1620.00')).code, 'NOT_PERMITTED');
});

test('without a policy, staff enter the refund as they cancel', async () => {
  const booking = await cancelWithoutPolicy('reservations', '1,000');

  assert.equal(booking.cancellation.penalty, '620.00');
  assert.deepEqual(listAmounts(booking), ['-1620.00', '1000.00']);
});

for (const refundAmount of [undefined, '-0.01', '1620.01']) {
  test(`without a policy, staff cannot cancel with refundAmount ${refundAmount}`, async () => {
    const { fieldErrors } = await cancelWithoutPolicy('reservations', refundAmount);

    assert.deepEqual(Object.keys(fieldErrors), ['refundAmount']);
  });
}

for (const [text, expectedAmount] of [
  ['12,50', '12.50'],
  ['1,620', '1620.00'],
  [' 1,620.00 ', '1620.00'],
  ['١٢٥٠٫٥٠', '1250.50'],
]) {
  test(`an awaited refund typed as "${text}" credits ${expectedAmount}`, async () => {
    const booking = await setRefund(await createCancelledBooking(null), text, '');

    assert.deepEqual(listAmounts(booking), ['-1620.00', expectedAmount]);
  });
}

test('a refund of 0 settles the cancellation without a wallet transaction', async () => {
  const booking = await setRefund(await createCancelledBooking(null), '0');

  assert.equal(booking.cancellation.refundAmount, '0.00');
  assert.deepEqual(listAmounts(booking), ['-1620.00']);
});

test('raising a refund credits the difference', async () => {
  const booking = await setRefund(await createCancelledBooking(HALF_REFUND_POLICY), '1000.00');

  assert.deepEqual(listAmounts(booking), ['-1620.00', '810.00', '190.00']);
  assert.equal(await getWalletBalance(booking.agencyId), '4380.00');
});

test('raising a refund lowers the penalty by as much', async () => {
  const { cancellation } = await setRefund(
    await createCancelledBooking(HALF_REFUND_POLICY),
    '1000.00',
  );

  assert.deepEqual([cancellation.refundAmount, cancellation.penalty], ['1000.00', '620.00']);
});

test('raising a refund is recorded with its note', async () => {
  const booking = await setRefund(await createCancelledBooking(HALF_REFUND_POLICY), '1000.00');

  assert.equal(booking.version, 3);
  assert.equal(booking.history.at(-1).type, 'booking.refunded');
  assert.equal(booking.walletTransactions.at(-1).note, 'The hotel was overbooked');
});

test('two concurrent raises to the total credit it once', async () => {
  const booking = await createCancelledBooking(HALF_REFUND_POLICY);

  await Promise.all([setRefund(booking, '1620.00'), setRefund(booking, '1620.00')]);

  assert.equal(await getWalletBalance(booking.agencyId), '5000.00');
});

for (const [description, refundAmount, note, fieldPath] of [
  ['below the current refund', '809.99', 'Correction', 'refundAmount'],
  ['above the amount debited', '1620.01', 'Goodwill', 'refundAmount'],
  ['typed as 1.620', '1.620', 'Goodwill', 'refundAmount'],
  ['typed as 1e3', '1e3', 'Goodwill', 'refundAmount'],
  ['raised with a blank note', '1000.00', '  ', 'note'],
]) {
  test(`a refund ${description} names ${fieldPath} and credits nothing`, async () => {
    const booking = await createCancelledBooking(HALF_REFUND_POLICY);

    const { fieldErrors } = await setRefund(booking, refundAmount, note);

    assert.deepEqual(Object.keys(fieldErrors), [fieldPath]);
    assert.equal(await getWalletBalance(booking.agencyId), '4190.00');
  });
}

test('a confirmed booking cannot be refunded', async () => {
  const booking = await createConfirmedBooking(await createBookingFixture());

  assert.equal((await setRefund(booking, '100.00')).code, 'INVALID_STATUS_TRANSITION');
});

test('a booking that was never debited cannot be refunded', async () => {
  const fixture = await createBookingFixture({ cancellationPolicy: null });
  const booking = await cancelBooking(fixture, await createPendingBooking(fixture));

  assert.equal((await setRefund(booking, '100.00')).code, 'INVALID_STATUS_TRANSITION');
});
