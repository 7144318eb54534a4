import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import sql from 'sql-template-tag';

const testServer = await setUpTestServer();
const { cancelBooking, clock, createBookingFixture, createClientForRole } = testServer;
const { createConfirmedBooking, createPendingBooking, db } = testServer;
const financeClient = await createClientForRole('finance');

// The list spans all agencies, so each test starts without the previous one's rows.
beforeEach(() => db.queryRows(sql`DELETE FROM cancellations`));

async function createCancelledBooking(fixtureOptions, cancelInput) {
  const fixture = await createBookingFixture(fixtureOptions);
  return cancelBooking(fixture, await createConfirmedBooking(fixture), cancelInput);
}

function createAwaitingRefund(cancelInput) {
  return createCancelledBooking({ cancellationPolicy: null }, cancelInput);
}

async function listBookingIds(query) {
  const { body } = await financeClient.get('/refunds', query);
  return body.items.map((item) => item.bookingId);
}

test('an awaiting refund describes its booking and has no amounts', async () => {
  const booking = await createAwaitingRefund({ reason: 'Visa refused' });

  const { body } = await financeClient.get('/refunds', { status: 'awaiting' });

  assert.deepEqual(body.items, [
    {
      id: booking.id,
      bookingId: booking.id,
      reference: booking.reference,
      agencyId: booking.agencyId,
      agencyName: 'Rihlat Al Salam Travel',
      hotelName: 'Al Noor Towers',
      checkIn: '2027-01-20',
      checkOut: '2027-01-23',
      leadGuestName: 'Yusuf Rahman',
      guestCount: 2,
      grandTotal: '1620.00',
      reason: 'Visa refused',
      isDebited: true,
      penalty: null,
      refundEstimate: null,
      refundAmount: null,
      byUserId: booking.createdBy,
      at: '2027-01-08T06:00:00.000Z',
    },
  ]);
});

test('status selects the awaiting or the settled refunds, and both when omitted', async () => {
  const awaitingBooking = await createAwaitingRefund();
  const settledBooking = await createCancelledBooking();

  assert.deepEqual(await listBookingIds({ status: 'awaiting' }), [awaitingBooking.id]);
  assert.deepEqual(await listBookingIds({ status: 'settled' }), [settledBooking.id]);
  assert.deepEqual(await listBookingIds(), [settledBooking.id, awaitingBooking.id]);
});

test('a refund of 0 is settled', async () => {
  const booking = await createAwaitingRefund();

  await financeClient.post(`/bookings/${booking.id}/refund`, { refundAmount: '0.00' });

  assert.deepEqual(await listBookingIds({ status: 'settled' }), [booking.id]);
});

test('a booking cancelled while pending is not listed', async () => {
  const fixture = await createBookingFixture();

  await cancelBooking(fixture, await createPendingBooking(fixture));

  assert.deepEqual(await listBookingIds(), []);
});

test('awaitingCount ignores status and limit', async () => {
  await createAwaitingRefund();
  await createAwaitingRefund();
  await createCancelledBooking();

  const { body } = await financeClient.get('/refunds', { status: 'settled', limit: 1 });

  assert.equal(body.awaitingCount, 2);
});

test('the latest cancellation comes first, whichever booking is newer', async () => {
  const fixture = await createBookingFixture();
  const olderBooking = await createConfirmedBooking(fixture);
  const newerBooking = await createCancelledBooking();
  clock.setTime('2027-01-09T09:00:00+03:00');

  await cancelBooking(fixture, olderBooking);

  assert.deepEqual(await listBookingIds(), [olderBooking.id, newerBooking.id]);
});

test('the next page continues after the cursor although a refund was added meanwhile', async () => {
  const oldestBooking = await createCancelledBooking();
  await createCancelledBooking();
  await createCancelledBooking();
  const { body: firstPage } = await financeClient.get('/refunds', { limit: 2 });
  await createCancelledBooking();

  const bookingIds = await listBookingIds({ limit: 2, cursor: firstPage.nextCursor });

  assert.deepEqual(bookingIds, [oldestBooking.id]);
});

test('an unknown status is refused, naming the field', async () => {
  const { status, body } = await financeClient.get('/refunds', { status: 'paid' });

  assert.equal(status, 400);
  assert.deepEqual(body.fieldErrors, { status: 'Choose awaiting or settled' });
});

test('an agency admin cannot list refunds', async () => {
  const client = await createClientForRole('agencyAdmin');

  const { status } = await client.get('/refunds');

  assert.equal(status, 403);
});
