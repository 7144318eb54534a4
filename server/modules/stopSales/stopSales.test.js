import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCatalogEvents } from '@wakala/dev/testing/catalogEvents';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { db, createBookingFixture } = await setUpTestServer();

function createStaffFixture() {
  return createBookingFixture({ role: 'reservations' });
}

function closeNights({ client, roomType }, startDate, endDate) {
  return client.post('/stop-sales', { roomTypeId: roomType.id, startDate, endDate });
}

/** The nights from 20 through 25 January 2027 are closed by the stop-sale at `stopSalePath`. */
async function createStopSaleFixture() {
  const fixture = await createStaffFixture();
  const { body } = await closeNights(fixture, '2027-01-20', '2027-01-25');
  return { ...fixture, stopSalePath: `/stop-sales/${body.id}` };
}

async function listClosedRanges({ client, hotel }) {
  const { body } = await client.get(`/hotels/${hotel.id}`);
  return body.roomTypes[0].stopSales.map(({ startDate, endDate }) => [startDate, endDate]);
}

test('a stay that needs a closed night is refused', async () => {
  const { client, bookingInput } = await createStopSaleFixture();

  const { body } = await client.post('/bookings/quote', bookingInput);

  assert.equal(body.code, 'ROOM_TYPE_UNAVAILABLE');
});

test('deleting a stop-sale makes its nights bookable', async () => {
  const { client, bookingInput, stopSalePath } = await createStopSaleFixture();

  const { status } = await client.delete(stopSalePath);

  assert.equal(status, 204);
  assert.equal((await client.post('/bookings/quote', bookingInput)).status, 200);
});

test('closing and reopening each record their nights', async () => {
  const { client, hotel, stopSalePath } = await createStopSaleFixture();

  await client.delete(`${stopSalePath}?startDate=2027-01-24`);

  const events = await findCatalogEvents(db, hotel.id);
  assert.deepEqual(
    events.map((event) => event.summary),
    [
      'Closed Deluxe Twin at Al Noor Towers for 20 – 25 Jan 2027',
      'Reopened Deluxe Twin at Al Noor Towers for 24 – 25 Jan 2027',
    ],
  );
});

test('closing nights that are already closed returns the existing stop-sale', async () => {
  const fixture = await createStopSaleFixture();

  const { body } = await closeNights(fixture, '2027-01-20', '2027-01-25');

  assert.equal(`/stop-sales/${body.id}`, fixture.stopSalePath);
});

test('a stop-sale merges with those that overlap or adjoin it', async () => {
  const fixture = await createStopSaleFixture();
  await closeNights(fixture, '2027-01-28', '2027-01-29');

  await closeNights(fixture, '2027-01-24', '2027-01-27');

  assert.deepEqual(await listClosedRanges(fixture), [['2027-01-20', '2027-01-29']]);
});

test('stop-sales with an open night between them stay separate', async () => {
  const fixture = await createStopSaleFixture();

  await closeNights(fixture, '2027-01-27', '2027-01-27');

  assert.deepEqual(await listClosedRanges(fixture), [
    ['2027-01-20', '2027-01-25'],
    ['2027-01-27', '2027-01-27'],
  ]);
});

test('concurrent overlapping creates result in one stop-sale', async () => {
  const fixture = await createStaffFixture();

  await Promise.all([
    closeNights(fixture, '2027-01-20', '2027-01-22'),
    closeNights(fixture, '2027-01-21', '2027-01-23'),
    closeNights(fixture, '2027-01-22', '2027-01-24'),
  ]);

  assert.deepEqual(await listClosedRanges(fixture), [['2027-01-20', '2027-01-24']]);
});

test('reopening some nights keeps the others closed', async () => {
  const fixture = await createStopSaleFixture();

  await fixture.client.delete(`${fixture.stopSalePath}?startDate=2027-01-21&endDate=2027-01-22`);

  assert.deepEqual(await listClosedRanges(fixture), [
    ['2027-01-20', '2027-01-20'],
    ['2027-01-23', '2027-01-25'],
  ]);
});

test('reopening a night outside the stop-sale is refused and changes nothing', async () => {
  const fixture = await createStopSaleFixture();

  const { body } = await fixture.client.delete(`${fixture.stopSalePath}?endDate=2027-01-26`);

  assert.deepEqual(body.fieldErrors, { endDate: 'Choose a closed night' });
  assert.deepEqual(await listClosedRanges(fixture), [['2027-01-20', '2027-01-25']]);
});

test('of two concurrent deletes, one gets 404', async () => {
  const { client, stopSalePath } = await createStopSaleFixture();

  const responses = await Promise.all([client.delete(stopSalePath), client.delete(stopSalePath)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 404]);
});

test('the night of the business date can be closed', async () => {
  const { status } = await closeNights(await createStaffFixture(), '2027-01-08', '2027-01-08');

  assert.equal(status, 201);
});

test('a stop-sale cannot end in the past', async () => {
  const { body } = await closeNights(await createStaffFixture(), '2027-01-07', '2027-01-07');

  assert.deepEqual(body.fieldErrors, { endDate: 'The last night cannot be in the past' });
});

test('a stop-sale cannot end before it starts', async () => {
  const { body } = await closeNights(await createStaffFixture(), '2027-01-21', '2027-01-20');

  assert.deepEqual(body.fieldErrors, {
    endDate: 'The last night cannot be before the first night',
  });
});

test('an unknown room type cannot be closed', async () => {
  const fixture = { ...(await createStaffFixture()), roomType: { id: '999999' } };

  const { status } = await closeNights(fixture, '2027-01-20', '2027-01-20');

  assert.equal(status, 404);
});

test('finance staff cannot close nights', async () => {
  const fixture = await createBookingFixture({ role: 'finance' });

  const { status } = await closeNights(fixture, '2027-01-20', '2027-01-20');

  assert.equal(status, 403);
});
