import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import sql from 'sql-template-tag';

const { db, createBookingFixture } = await setUpTestServer();

const { client, confirmInput } = await createBookingFixture({ role: 'reservations' });
const { addOn: otherHotelAddOn } = await createBookingFixture();
const [GUEST] = confirmInput.guests;
const [ADD_ON] = confirmInput.addOns;

function countWrittenRows() {
  return db.queryRow(sql`
    SELECT (SELECT count(*) FROM bookings) AS booking_count,
      (SELECT count(*) FROM wallet_transactions) AS transaction_count,
      (SELECT count(*) FROM activity_events) AS event_count,
      (SELECT count(*) FROM idempotency_keys) AS key_count`);
}

function assertInvalidField({ status, body }, fieldPath) {
  assert.deepEqual([status, body.code], [400, 'VALIDATION_FAILED']);
  assert.deepEqual(Object.keys(body.fieldErrors), [fieldPath]);
}

for (const [description, fields, fieldPath] of [
  ['no agency', { agencyId: undefined }, 'agencyId'],
  ['an unknown agency', { agencyId: '999999' }, 'agencyId'],
  ['an unknown room type', { roomTypeId: '999999' }, 'roomTypeId'],
  ['an id beyond bigint', { roomTypeId: '9'.repeat(20) }, 'roomTypeId'],
  ['a past check-in', { checkIn: '2027-01-07' }, 'checkIn'],
  ['a check-in over 2 years ahead', { checkIn: '2029-01-09', checkOut: '2029-01-12' }, 'checkIn'],
  ['a check-out before check-in', { checkOut: '2027-01-19' }, 'checkOut'],
  ['31 nights', { checkOut: '2027-02-20' }, 'checkOut'],
  ['10 rooms', { rooms: 10 }, 'rooms'],
  ['no adult', { guests: [{ ...GUEST, type: 'child' }] }, 'guests'],
  ['4 guests in a room for 3', { guests: Array(4).fill(GUEST) }, 'guests'],
  ['a NUL byte in a name', { guests: [{ ...GUEST, fullName: 'A\0B' }] }, 'guests.0.fullName'],
  [
    'a lone surrogate in a name',
    { guests: [{ ...GUEST, fullName: 'A\ud83d' }] },
    'guests.0.fullName',
  ],
  ['a quantity of 21', { addOns: [{ ...ADD_ON, quantity: 21 }] }, 'addOns.0.quantity'],
  ['a repeated add-on', { addOns: [ADD_ON, ADD_ON] }, 'addOns'],
  [
    'another hotel’s add-on',
    { addOns: [{ addOnId: otherHotelAddOn.id, quantity: 2 }] },
    'addOns.0.addOnId',
  ],
  ['a total as a JSON number', { expectedGrandTotal: 1620 }, 'expectedGrandTotal'],
]) {
  test(`confirm with ${description} names ${fieldPath} and writes nothing`, async () => {
    const rowCounts = await countWrittenRows();

    const response = await client.post('/bookings/confirm', { ...confirmInput, ...fields });

    assertInvalidField(response, fieldPath);
    assert.deepEqual(await countWrittenRows(), rowCounts);
  });
}

for (const path of ['/bookings/quote', '/bookings']) {
  test(`POST ${path} refuses a past check-in`, async () => {
    assertInvalidField(
      await client.post(path, { ...confirmInput, checkIn: '2027-01-07' }),
      'checkIn',
    );
  });
}

test('confirm with an empty Idempotency-Key names the header', async () => {
  const response = await client.post('/bookings/confirm', confirmInput, { 'idempotency-key': '' });

  assertInvalidField(response, 'idempotency-key');
});

test('prices and a status in the request body are ignored', async () => {
  const input = { ...confirmInput, nightlyRate: '1.00', grandTotal: '1.00', status: 'confirmed' };

  const { body } = await client.post('/bookings', input);

  assert.deepEqual([body.status, body.grandTotal], ['pending', '1620.00']);
});

for (const [name, value] of [
  ['status', 'booked'],
  ['dateField', 'checkOut'],
  ['startDate', '2027-02-30'],
  ['agencyId', 'abc'],
  ['cursor', '-1'],
  ['limit', '101'],
  ['search', 'a\0b'],
]) {
  test(`a list query with an invalid ${name} names it`, async () => {
    assertInvalidField(await client.get('/bookings', { [name]: value }), name);
  });
}
