import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCatalogEvents } from '@wakala/dev/testing/catalogEvents';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const {
  db,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createHotel,
  server,
} = await setUpTestServer();

const client = await createClientForRole('reservations');
const HOTEL_INPUT = { name: 'Corniche Pearl Resort', city: 'Jeddah', stars: 4 };

test('a created hotel has its input normalized', async () => {
  const { status, body } = await client.post('/hotels', {
    name: ' Corniche  Pearl Resort ',
    city: 'Jeddah',
    stars: 4,
    address: 'Corniche Road',
    cancellationPolicy: { freeUntilDaysBefore: 3, penaltyPercent: '12.5' },
  });

  assert.equal(status, 201);
  assert.deepEqual(body, {
    id: body.id,
    name: 'Corniche Pearl Resort',
    city: 'Jeddah',
    stars: 4,
    address: 'Corniche Road',
    active: true,
    cancellationPolicy: { freeUntilDaysBefore: 3, penaltyPercent: '12.50' },
  });
});

test('creating a hotel records an event', async () => {
  const { body } = await client.post('/hotels', HOTEL_INPUT);

  assert.deepEqual(await findCatalogEvents(db, body.id), [
    { type: 'catalog.hotelCreated', summary: 'Added Corniche Pearl Resort in Jeddah', changes: [] },
  ]);
});

test('a repeated Idempotency-Key returns the first hotel', async () => {
  const headers = { 'idempotency-key': 'same-key' };
  const firstResponse = await client.post('/hotels', HOTEL_INPUT, headers);

  const { body } = await client.post('/hotels', HOTEL_INPUT, headers);

  assert.equal(body.id, firstResponse.body.id);
});

test('a hotel can be created without an Idempotency-Key', async () => {
  const { statusCode } = await server.inject({
    method: 'POST',
    url: '/hotels',
    headers: { authorization: `Bearer ${client.accessToken}` },
    body: HOTEL_INPUT,
  });

  assert.equal(statusCode, 201);
});

for (const [fieldPath, fields] of [
  ['name', { name: '  ' }],
  ['city', { city: 'Jed\u0000dah' }],
  ['stars', { stars: 6 }],
  ['address', { address: 'x'.repeat(501) }],
  ['active', { active: 'yes' }],
  ['cancellationPolicy.freeUntilDaysBefore', { cancellationPolicy: { penaltyPercent: '50' } }],
  [
    'cancellationPolicy.penaltyPercent',
    { cancellationPolicy: { freeUntilDaysBefore: 7, penaltyPercent: '100.01' } },
  ],
]) {
  test(`an invalid ${fieldPath} is refused by name`, async () => {
    const { status, body } = await client.post('/hotels', { ...HOTEL_INPUT, ...fields });

    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.fieldErrors), [fieldPath]);
  });
}

test('the longest search text of a name and a city fits the indexes', async () => {
  // U+FDFA decomposes into 18 characters, the most of any code point.
  const text = '\ufdfa'.repeat(120);

  const { status } = await client.post('/hotels', { ...HOTEL_INPUT, name: text, city: text });

  assert.equal(status, 201);
});

for (const role of ['finance', 'agencyAdmin']) {
  test(`${role} cannot create a hotel`, async () => {
    const otherClient = await createClientForRole(role);

    const { status } = await otherClient.post('/hotels', HOTEL_INPUT);

    assert.equal(status, 403);
  });
}

test('an update keeps the fields that it omits', async () => {
  const { searchText, citySearchText, ...hotel } = await createHotel({ active: false });

  const { body } = await client.patch(`/hotels/${hotel.id}`, { stars: 3 });

  assert.deepEqual(body, { ...hotel, stars: 3 });
});

test('a null cancellationPolicy removes the policy', async () => {
  const hotel = await createHotel();

  const { body } = await client.patch(`/hotels/${hotel.id}`, { cancellationPolicy: null });

  assert.equal(body.cancellationPolicy, null);
});

test('a hotel is found by its updated name and city', async () => {
  const hotel = await createHotel();

  await client.patch(`/hotels/${hotel.id}`, { name: 'Qaşr Al Madinah' });
  await client.patch(`/hotels/${hotel.id}`, { city: 'Madinah' });

  const { body } = await client.get('/hotels', { search: 'qasr', city: 'madinah' });
  assert.equal(body.items[0].id, hotel.id);
});

test('an update records the old and new values', async () => {
  const hotel = await createHotel();

  await client.patch(`/hotels/${hotel.id}`, {
    stars: 4,
    cancellationPolicy: { freeUntilDaysBefore: 1, penaltyPercent: '100' },
  });

  assert.deepEqual(await findCatalogEvents(db, hotel.id), [
    {
      type: 'catalog.hotelUpdated',
      summary: 'Edited Al Noor Towers',
      changes: [
        { label: 'Stars', oldValue: '5', newValue: '4' },
        {
          label: 'Cancellation policy',
          oldValue: 'Free until 7 days before, then 50%',
          newValue: 'Free until 1 day before, then 100%',
        },
      ],
    },
  ]);
});

test('a deactivation is named in the summary', async () => {
  const hotel = await createHotel();

  await client.patch(`/hotels/${hotel.id}`, { active: false });

  const [event] = await findCatalogEvents(db, hotel.id);
  assert.equal(event.summary, 'Deactivated Al Noor Towers');
});

test('an update that changes nothing records no event', async () => {
  const hotel = await createHotel({ stars: 5 });

  await client.patch(`/hotels/${hotel.id}`, { stars: 5 });

  assert.deepEqual(await findCatalogEvents(db, hotel.id), []);
});

test('an unknown hotel cannot be updated', async () => {
  const { status } = await client.patch('/hotels/999999', { stars: 3 });

  assert.equal(status, 404);
});

test('editing names, prices and the policy changes no existing booking', async () => {
  const fixture = await createBookingFixture({ role: 'reservations' });
  const booking = await createConfirmedBooking(fixture);

  await client.patch(`/hotels/${fixture.hotel.id}`, { name: 'Noor', cancellationPolicy: null });
  await client.patch(`/room-types/${fixture.roomType.id}`, { name: 'Twin', netRatePerNight: '9' });
  await client.patch(`/add-ons/${fixture.addOn.id}`, {
    name: 'Cot',
    unitPrice: '9',
    unitBasis: 'perStay',
  });

  assert.deepEqual((await client.get(`/bookings/${booking.id}`)).body, booking);
});
