import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import sql from 'sql-template-tag';

const { clock, db, createBookingFixture, createConfirmedBooking, createPendingBooking } =
  await setUpTestServer();

// Each test books on a business date of its own, since all agencies share a date's numbers.

test('references count from 0001 across agencies', async () => {
  clock.setTime('2027-01-02T09:00:00+03:00');

  const firstBooking = await createConfirmedBooking(await createBookingFixture());
  const secondBooking = await createPendingBooking(await createBookingFixture());

  assert.equal(firstBooking.reference, 'BK-270102-0001');
  assert.equal(secondBooking.reference, 'BK-270102-0002');
});

test('references restart at midnight in the business time zone', async () => {
  const fixture = await createBookingFixture();
  clock.setTime('2027-01-03T23:59:59+03:00');
  const earlierBooking = await createConfirmedBooking(fixture);
  clock.setTime('2027-01-04T00:00:00+03:00');

  const laterBooking = await createConfirmedBooking(fixture);

  assert.equal(earlierBooking.reference, 'BK-270103-0001');
  assert.equal(laterBooking.reference, 'BK-270104-0001');
});

test('a reference grows to five digits after 9999', async () => {
  const fixture = await createBookingFixture();
  clock.setTime('2027-01-05T09:00:00+03:00');
  await createConfirmedBooking(fixture);
  await db.queryRows(
    sql`SELECT nextval('booking_reference_sequence') FROM generate_series(2, 9998)`,
  );

  assert.equal((await createConfirmedBooking(fixture)).reference, 'BK-270105-9999');
  assert.equal((await createConfirmedBooking(fixture)).reference, 'BK-270105-10000');
});

test('the concurrent first bookings of a date get distinct references', async () => {
  const fixtures = await Promise.all(Array.from({ length: 8 }, () => createBookingFixture()));
  clock.setTime('2027-01-06T00:00:00+03:00');

  const bookings = await Promise.all(fixtures.map((fixture) => createPendingBooking(fixture)));

  const references = new Set(bookings.map((booking) => booking.reference));
  assert.match([...references].join(''), /^(BK-270106-\d{4}){8}$/);
});
