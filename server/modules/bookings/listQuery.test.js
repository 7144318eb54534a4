import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { cancelBooking, clock, createBookingFixture, createConfirmedBooking, createPendingBooking } =
  await setUpTestServer();

async function getPage({ client }, query) {
  return (await client.get('/bookings', query)).body;
}

async function listIds(fixture, query) {
  return (await getPage(fixture, query)).items.map(({ id }) => id);
}

/** Creates a booking for each of `checkIns`, in that order, and returns their ids. */
async function createBookings(fixture, checkIns) {
  const ids = [];
  for (const checkIn of checkIns) {
    ids.push((await createPendingBooking(fixture, { checkIn })).id);
  }
  return ids;
}

async function createBookingAt(fixture, time) {
  clock.setTime(time);
  return (await createPendingBooking(fixture)).id;
}

test('bookings are listed newest first, whatever their check-in', async () => {
  const fixture = await createBookingFixture();
  const ids = await createBookings(fixture, ['2027-01-21', '2027-01-22', '2027-01-20']);

  assert.deepEqual(await listIds(fixture), ids.toReversed());
});

test('a row names the hotel, the agency, the guests and the refund', async () => {
  const fixture = await createBookingFixture();
  await cancelBooking(fixture, await createConfirmedBooking(fixture));

  const [row] = (await getPage(fixture)).items;

  assert.deepEqual(
    [row.hotelName, row.agencyName, row.leadGuestName, row.guestCount, row.refundAmount],
    ['Al Noor Towers', 'Rihlat Al Salam Travel', 'Yusuf Rahman', 2, '1620.00'],
  );
});

test('an agency role lists no other agency’s bookings', async () => {
  await createConfirmedBooking(await createBookingFixture());

  assert.deepEqual(await getPage(await createBookingFixture()), { items: [], nextCursor: null });
});

test('an agency role cannot filter by another agency', async () => {
  const { agency: otherAgency } = await createBookingFixture();

  const { code } = await getPage(await createBookingFixture(), { agencyId: otherAgency.id });

  assert.equal(code, 'NOT_PERMITTED');
});

test('staff list the bookings of every agency', async () => {
  const fixture = await createBookingFixture({ role: 'reservations' });
  const booking = await createConfirmedBooking(fixture);
  const otherBooking = await createConfirmedBooking(await createBookingFixture());

  assert.deepEqual(await listIds(fixture, { status: 'confirmed', limit: 2 }), [
    otherBooking.id,
    booking.id,
  ]);
});

test('staff can filter by agency', async () => {
  const fixture = await createBookingFixture({ role: 'reservations' });
  const booking = await createConfirmedBooking(fixture);
  await createConfirmedBooking(await createBookingFixture());

  assert.deepEqual(await listIds(fixture, { agencyId: fixture.agency.id }), [booking.id]);
});

test('the status filter excludes other statuses', async () => {
  const fixture = await createBookingFixture();
  const pendingBooking = await createPendingBooking(fixture);
  await createConfirmedBooking(fixture);

  assert.deepEqual(await listIds(fixture, { status: 'pending' }), [pendingBooking.id]);
});

test('a date range filters by check-in, with both dates inclusive', async () => {
  const fixture = await createBookingFixture();
  const ids = await createBookings(fixture, [
    '2027-01-19',
    '2027-01-20',
    '2027-01-21',
    '2027-01-22',
  ]);

  const listedIds = await listIds(fixture, { startDate: '2027-01-20', endDate: '2027-01-21' });

  assert.deepEqual(listedIds, [ids[2], ids[1]]);
});

test('a createdAt range covers whole business dates', async () => {
  const fixture = await createBookingFixture();
  await createBookingAt(fixture, '2027-01-04T23:59:59+03:00');
  const firstId = await createBookingAt(fixture, '2027-01-05T00:00:00+03:00');
  const lastId = await createBookingAt(fixture, '2027-01-05T23:59:59+03:00');
  await createBookingAt(fixture, '2027-01-06T00:00:00+03:00');

  const listedIds = await listIds(fixture, {
    dateField: 'createdAt',
    startDate: '2027-01-05',
    endDate: '2027-01-05',
  });

  assert.deepEqual(listedIds, [lastId, firstId]);
});

test('a booking must match every filter', async () => {
  const fixture = await createBookingFixture();
  const ids = await createBookings(fixture, ['2027-01-19', '2027-01-20']);
  await createConfirmedBooking(fixture);

  const listedIds = await listIds(fixture, {
    status: 'pending',
    startDate: '2027-01-20',
    search: 'yusuf',
  });

  assert.deepEqual(listedIds, [ids[1]]);
});

test('a booking created between two pages neither repeats nor hides a row', async () => {
  const fixture = await createBookingFixture();
  const ids = await createBookings(fixture, Array(4).fill('2027-01-20'));
  const { nextCursor } = await getPage(fixture, { limit: 2 });
  await createPendingBooking(fixture);

  assert.deepEqual(await listIds(fixture, { limit: 2, cursor: nextCursor }), [ids[1], ids[0]]);
});

test('paging continues after the last row of a page has left the filter', async () => {
  const fixture = await createBookingFixture();
  const ids = await createBookings(fixture, Array(2).fill('2027-01-20'));
  const { items, nextCursor } = await getPage(fixture, { status: 'pending', limit: 1 });
  await cancelBooking(fixture, items[0]);

  assert.deepEqual(await listIds(fixture, { status: 'pending', cursor: nextCursor }), [ids[0]]);
});

test('a last page that is exactly full has no nextCursor', async () => {
  const fixture = await createBookingFixture();
  await createBookings(fixture, Array(2).fill('2027-01-20'));

  assert.equal((await getPage(fixture, { limit: 2 })).nextCursor, null);
});
