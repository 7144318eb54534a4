import assert from 'node:assert/strict';
import { test } from 'node:test';
import { copyBooking } from '@wakala/dev/testing/exportFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { db, clock, createBookingFixture, createPendingBooking } = await setUpTestServer();

const OLD_BOOKING_FIELDS = {
  checkIn: '2027-03-10',
  checkOut: '2027-03-12',
  guests: [{ fullName: 'Elif Şahin', nationality: 'TR', type: 'adult' }],
};

// The list tests only the newest 5,000 bookings in order. Two matches precede them, and one follows.
const fixture = await createBookingFixture();
clock.setTime('2026-12-30T09:00:00+03:00');
await createPendingBooking(fixture, OLD_BOOKING_FIELDS);
clock.setTime('2026-12-31T09:00:00+03:00');
await createPendingBooking(fixture, OLD_BOOKING_FIELDS);
clock.resetTime();
await copyBooking(db, (await createPendingBooking(fixture)).id, 5000);
await createPendingBooking(fixture, OLD_BOOKING_FIELDS);

async function listReferences(query) {
  const { body } = await fixture.client.get('/bookings', query);
  return body.items.map((booking) => booking.reference);
}

test('a search lists old and new matches, newest first', async () => {
  const references = await listReferences({ search: 'sahin' });

  assert.deepEqual(references, ['BK-270108-5002', 'BK-261231-0001', 'BK-261230-0001']);
});

test('a check-in filter lists old and new matches, newest first', async () => {
  const references = await listReferences({ startDate: '2027-03-10', endDate: '2027-03-10' });

  assert.deepEqual(references, ['BK-270108-5002', 'BK-261231-0001', 'BK-261230-0001']);
});

test('the start of a reference lists the bookings of each date that it matches', async () => {
  const references = await listReferences({ search: 'BK-2612' });

  assert.deepEqual(references, ['BK-261231-0001', 'BK-261230-0001']);
});

test('the next page continues after an old match', async () => {
  const { body: page } = await fixture.client.get('/bookings', { search: 'sahin', limit: 2 });

  const references = await listReferences({ search: 'sahin', cursor: page.nextCursor });

  assert.deepEqual(references, ['BK-261230-0001']);
});
