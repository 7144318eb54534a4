import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCatalogEvents } from '@wakala/dev/testing/catalogEvents';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { db, createBookingFixture, createClientForRole, createHotel, createRoomType } =
  await setUpTestServer();

const client = await createClientForRole('reservations');
const agentClient = await createClientForRole('agencyAgent');

async function postRoomType(fields) {
  const hotel = await createHotel();
  const input = {
    hotelId: hotel.id,
    name: 'Family Suite',
    maxOccupancy: 5,
    netRatePerNight: '1,250.5',
  };
  return client.post('/room-types', { ...input, ...fields });
}

test('a created room type is active and has its rate parsed', async () => {
  const { status, body } = await postRoomType({ netRatePerNight: '1,250.5' });

  assert.deepEqual([status, body.active, body.netRatePerNight], [201, true, '1250.50']);
});

test('creating a room type records an event for its hotel', async () => {
  const { body } = await postRoomType();

  const [event] = await findCatalogEvents(db, body.hotelId);
  assert.equal(event.summary, 'Added Family Suite to Al Noor Towers at SAR 1,250.50 net');
});

for (const [fieldName, value] of [
  ['name', ''],
  ['maxOccupancy', 0],
  ['maxOccupancy', 21],
  ['netRatePerNight', '0'],
  ['netRatePerNight', '1000000.01'],
]) {
  test(`${fieldName} "${value}" is refused by name`, async () => {
    const { body } = await postRoomType({ [fieldName]: value });

    assert.deepEqual(Object.keys(body.fieldErrors), [fieldName]);
  });
}

test('a room type cannot be added to an unknown hotel', async () => {
  const { body } = await postRoomType({ hotelId: '999999' });

  assert.deepEqual(body, { code: 'NOT_FOUND', message: 'hotelId (999999) does not exist' });
});

test('an update keeps the fields that it omits', async () => {
  const { body: roomType } = await postRoomType({ active: false });

  const { body } = await client.patch(`/room-types/${roomType.id}`, { maxOccupancy: 2 });

  assert.deepEqual(body, { ...roomType, maxOccupancy: 2 });
});

test('a rate change records the old and new rate', async () => {
  const { hotel, roomType } = await createBookingFixture();

  await client.patch(`/room-types/${roomType.id}`, { netRatePerNight: '420' });

  assert.deepEqual(await findCatalogEvents(db, hotel.id), [
    {
      type: 'catalog.roomTypeUpdated',
      summary: 'Edited Deluxe Twin at Al Noor Towers',
      changes: [{ label: 'Net rate', oldValue: 'SAR 400.00', newValue: 'SAR 420.00' }],
    },
  ]);
});

test('a room type cannot move to another hotel', async () => {
  const { roomType } = await createBookingFixture();
  const otherHotel = await createHotel();

  const { body } = await client.patch(`/room-types/${roomType.id}`, { hotelId: otherHotel.id });

  assert.deepEqual(body.fieldErrors, { hotelId: 'It cannot move to another hotel' });
});

test('an unknown room type cannot be updated', async () => {
  const { status } = await client.patch('/room-types/999999', { active: false });

  assert.equal(status, 404);
});

test('an agency role cannot update a room type', async () => {
  const { roomType } = await createBookingFixture();

  const { status } = await agentClient.patch(`/room-types/${roomType.id}`, {});

  assert.equal(status, 403);
});

test('staff list a hotel’s inactive room types with their net rates', async () => {
  const { body: roomType } = await postRoomType({ active: false });

  const { body } = await client.get('/room-types', { hotelId: roomType.hotelId });

  assert.deepEqual(body, { items: [roomType], nextCursor: null });
});

test('an agency role lists only active room types, without net rates', async () => {
  const { hotel, roomType } = await createBookingFixture();
  await createRoomType({ hotelId: hotel.id, active: false });

  const { body } = await agentClient.get('/room-types', { hotelId: hotel.id });

  assert.deepEqual(body.items, [
    { id: roomType.id, hotelId: hotel.id, name: 'Deluxe Twin', maxOccupancy: 3, active: true },
  ]);
});

test('an agency role lists no room type of an inactive hotel', async () => {
  const { hotel } = await createBookingFixture({ active: false });

  const { body } = await agentClient.get('/room-types', { hotelId: hotel.id });

  assert.deepEqual(body.items, []);
});

test('the next page starts after the cursor', async () => {
  const { hotel } = await createBookingFixture();
  const secondRoomType = await createRoomType({ hotelId: hotel.id });
  const { nextCursor } = (await client.get('/room-types', { hotelId: hotel.id, limit: 1 })).body;

  const { body } = await client.get('/room-types', { hotelId: hotel.id, cursor: nextCursor });

  assert.deepEqual(body.items, [secondRoomType]);
});
