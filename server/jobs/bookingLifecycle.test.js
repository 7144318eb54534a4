import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import sql from 'sql-template-tag';
import { createContext, runInTransaction } from '../context.js';
import { lockRow } from '../database/statements.js';
import { completePastStays, expirePendingBookings } from './bookingLifecycle.js';

const testServer = await setUpTestServer();
const { clock, createBookingFixture, createConfirmedBooking, createPendingBooking } = testServer;

const staffClient = await testServer.createClientForRole('reservations');

// The fixture's stay is 20 to 23 January.
const AFTER_CHECK_IN = '2027-01-21T00:00:00+03:00';
const AFTER_CHECK_OUT = '2027-01-24T00:00:00+03:00';

async function runJobsAt(time) {
  clock.setTime(time);
  await completePastStays(createContext(testServer));
  await expirePendingBookings(createContext(testServer));
}

async function reloadBooking({ id }) {
  return (await staffClient.get(`/bookings/${id}`)).body;
}

async function listEventTypes(booking) {
  return (await reloadBooking(booking)).history.map(({ type }) => type);
}

function insertBookingCopies({ id }, copyCount) {
  return testServer.db.queryRows(sql`
    INSERT INTO bookings OVERRIDING USER VALUE
    SELECT booking_copy.*
    FROM bookings, generate_series(1, ${copyCount}::integer) AS copy_number,
      jsonb_populate_record(bookings, jsonb_build_object('reference', copy_number)) AS booking_copy
    WHERE bookings.id = ${id}`);
}

test('a booking stays confirmed through its check-out date', async () => {
  const booking = await createConfirmedBooking(await createBookingFixture());

  await runJobsAt('2027-01-23T23:59:59+03:00');

  assert.deepEqual(await reloadBooking(booking), booking);
});

test('a booking is completed once its check-out date has passed', async () => {
  const booking = await createConfirmedBooking(await createBookingFixture());

  await runJobsAt(AFTER_CHECK_OUT);

  const { status, version } = await reloadBooking(booking);
  assert.deepEqual([status, version], ['completed', 2]);
});

test('a booking stays pending through its check-in date', async () => {
  const booking = await createPendingBooking(await createBookingFixture());

  await runJobsAt('2027-01-20T23:59:59+03:00');

  assert.deepEqual(await reloadBooking(booking), booking);
});

test('a pending booking is cancelled without penalty or refund once its check-in has passed', async () => {
  const booking = await createPendingBooking(await createBookingFixture());

  await runJobsAt(AFTER_CHECK_IN);

  const { status, cancellation } = await reloadBooking(booking);
  assert.deepEqual(
    [status, cancellation.penalty, cancellation.refundAmount],
    ['cancelled', '0.00', '0.00'],
  );
});

test('the jobs move no money', async () => {
  const fixture = await createBookingFixture();
  await createConfirmedBooking(fixture);
  await createPendingBooking(fixture);

  await runJobsAt(AFTER_CHECK_OUT);

  assert.equal(await testServer.getWalletBalance(fixture.agency.id), '3380.00');
});

test('the jobs do not modify a cancelled booking', async () => {
  const fixture = await createBookingFixture();
  const booking = await testServer.cancelBooking(fixture, await createConfirmedBooking(fixture));

  await runJobsAt(AFTER_CHECK_OUT);

  assert.deepEqual(await reloadBooking(booking), booking);
});

test('two concurrent runs write one event for each booking', async () => {
  const fixture = await createBookingFixture();
  const confirmedBooking = await createConfirmedBooking(fixture);
  const pendingBooking = await createPendingBooking(fixture);

  await Promise.all([runJobsAt(AFTER_CHECK_OUT), runJobsAt(AFTER_CHECK_OUT)]);

  assert.deepEqual(await listEventTypes(confirmedBooking), [
    'booking.confirmed',
    'booking.completed',
  ]);
  assert.deepEqual(await listEventTypes(pendingBooking), ['booking.created', 'booking.expired']);
});

test('a run skips the bookings of another run that has not committed', async () => {
  const booking = await createConfirmedBooking(await createBookingFixture());
  clock.setTime(AFTER_CHECK_OUT);

  await runInTransaction(createContext(testServer), async (context) => {
    await completePastStays(context);
    await runJobsAt(AFTER_CHECK_OUT);
  });

  assert.deepEqual(await listEventTypes(booking), ['booking.confirmed', 'booking.completed']);
});

test('a booking that is locked during one run is completed by the next', async () => {
  const booking = await createConfirmedBooking(await createBookingFixture());
  await testServer.db.runTransaction(async (db) => {
    await lockRow(db, 'bookings', booking.id);
    await runJobsAt(AFTER_CHECK_OUT);
  });

  await runJobsAt(AFTER_CHECK_OUT);

  assert.equal((await reloadBooking(booking)).status, 'completed');
});

test('one run completes more bookings than fit in one batch', async () => {
  await insertBookingCopies(await createConfirmedBooking(await createBookingFixture()), 1500);

  await runJobsAt(AFTER_CHECK_OUT);

  assert.deepEqual((await staffClient.get('/bookings', { status: 'confirmed' })).body.items, []);
});
