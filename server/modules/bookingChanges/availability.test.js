import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChangeFixture } from '@wakala/dev/testing/changeFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const { createRoomType, createStopSale, updateRecord } = testServer;

const GUEST = { fullName: 'Elif Şahin', nationality: 'TR', type: 'adult' };

/** The booking holds the nights of 20, 21 and 22 January. */
async function createFixtureWithStopSale(startDate, endDate) {
  const fixture = await createChangeFixture(testServer);
  await createStopSale({ roomTypeId: fixture.roomType.id, startDate, endDate });
  return fixture;
}

async function createFixtureWithRoomTypeEdit(fields) {
  const fixture = await createChangeFixture(testServer);
  await updateRecord('room_types', fixture.roomType.id, fields);
  return fixture;
}

async function createFixtureWithWithdrawnAddOn() {
  const fixture = await createChangeFixture(testServer);
  await updateRecord('add_ons', fixture.addOn.id, { active: false });
  return fixture;
}

test('a stop-sale on the held nights does not block an extra open night', async () => {
  const { changeBooking } = await createFixtureWithStopSale('2027-01-15', '2027-01-22');

  assert.equal((await changeBooking({ checkOut: '2027-01-24' })).nights, 4);
});

for (const [description, fields] of [
  ['a later closed night', { checkOut: '2027-01-24', expectedGrandTotal: '2160.00' }],
  ['an earlier closed night', { checkIn: '2027-01-19', expectedGrandTotal: '2160.00' }],
  ['a room on closed nights', { rooms: 2, expectedGrandTotal: '3240.00' }],
]) {
  test(`a change cannot add ${description}`, async () => {
    const { sendChange } = await createFixtureWithStopSale('2027-01-19', '2027-01-23');

    assert.equal((await sendChange(fields)).body.code, 'ROOM_TYPE_UNAVAILABLE');
  });
}

test('a closed night that a change released cannot be taken back', async () => {
  const fixture = await createFixtureWithStopSale('2027-01-22', '2027-01-22');
  await fixture.changeBooking({ checkOut: '2027-01-22' });

  const { body } = await fixture.quoteChange({ checkOut: '2027-01-23' });

  assert.equal(body.code, 'ROOM_TYPE_UNAVAILABLE');
});

test('the held nights do not apply to another room type', async () => {
  const { hotel, sendChange } = await createChangeFixture(testServer);
  const { id: roomTypeId } = await createRoomType({ hotelId: hotel.id });
  await createStopSale({ roomTypeId, startDate: '2027-01-21', endDate: '2027-01-21' });

  assert.equal((await sendChange({ roomTypeId })).body.code, 'ROOM_TYPE_UNAVAILABLE');
});

test('a stay in a deactivated room type can be shortened', async () => {
  const { changeBooking } = await createFixtureWithRoomTypeEdit({ active: false });

  assert.equal((await changeBooking({ checkOut: '2027-01-22' })).nights, 2);
});

for (const [description, fields] of [
  ['a night', { checkOut: '2027-01-24' }],
  ['a room', { rooms: 2 }],
]) {
  test(`a change cannot add ${description} in a deactivated room type`, async () => {
    const { quoteChange } = await createFixtureWithRoomTypeEdit({ active: false });

    assert.equal((await quoteChange(fields)).body.code, 'ROOM_TYPE_UNAVAILABLE');
  });
}

test('the guests of a deactivated hotel’s booking can be changed', async () => {
  const { hotel, changeBooking } = await createChangeFixture(testServer);
  await updateRecord('hotels', hotel.id, { active: false });

  assert.deepEqual((await changeBooking({ guests: [GUEST] })).guests, [GUEST]);
});

test('another room type of a deactivated hotel cannot be chosen', async () => {
  const { hotel, sendChange } = await createChangeFixture(testServer);
  const { id: roomTypeId } = await createRoomType({ hotelId: hotel.id });
  await updateRecord('hotels', hotel.id, { active: false });

  assert.equal((await sendChange({ roomTypeId })).body.code, 'ROOM_TYPE_UNAVAILABLE');
});

test('a lowered maxOccupancy does not affect the held guest count', async () => {
  const { changeBooking } = await createFixtureWithRoomTypeEdit({ maxOccupancy: 1 });

  assert.deepEqual((await changeBooking({ guests: [GUEST, GUEST] })).guests, [GUEST, GUEST]);
});

test('a lowered maxOccupancy applies once a guest is added', async () => {
  const { quoteChange } = await createFixtureWithRoomTypeEdit({ maxOccupancy: 1 });

  const { body } = await quoteChange({ rooms: 2, guests: [GUEST, GUEST, GUEST] });

  assert.deepEqual(body.fieldErrors, { guests: 'At most 2 guests can stay in 2 rooms' });
});

test('a withdrawn add-on stays on the booking', async () => {
  const { booking, changeBooking } = await createFixtureWithWithdrawnAddOn();

  assert.deepEqual((await changeBooking({ guests: [GUEST] })).addOns, booking.addOns);
});

test('a withdrawn add-on can be reduced', async () => {
  const { addOn, changeBooking } = await createFixtureWithWithdrawnAddOn();

  const booking = await changeBooking({ addOns: [{ addOnId: addOn.id, quantity: 1 }] });

  assert.equal(booking.addOnTotal, '150.00');
});

test('a higher quantity of a withdrawn add-on is re-quoted at the held quantity', async () => {
  const { addOn, sendChange } = await createFixtureWithWithdrawnAddOn();

  const { body } = await sendChange({
    addOns: [{ addOnId: addOn.id, quantity: 3 }],
    expectedGrandTotal: '1770.00',
  });

  assert.deepEqual([body.code, body.quote.addOns[0].quantity], ['PRICE_CHANGED', 2]);
});

test('more nights of a withdrawn add-on are re-quoted without it', async () => {
  const { sendChange } = await createFixtureWithWithdrawnAddOn();

  const { body } = await sendChange({ checkOut: '2027-01-24', expectedGrandTotal: '2160.00' });

  assert.deepEqual([body.code, body.quote.addOnTotal], ['PRICE_CHANGED', '0.00']);
});
