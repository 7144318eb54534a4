import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChangeFixture } from '@wakala/dev/testing/changeFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const { clock, createAddOn, createAgency, createHotel, createRoomType, updateRecord } = testServer;

const FEBRUARY_STAY = { checkIn: '2027-02-20', checkOut: '2027-02-23' };

test('the held room type keeps its snapshot rate and name, also for new nights', async () => {
  const { roomType, pricingRule, changeBooking } = await createChangeFixture(testServer);
  await updateRecord('room_types', roomType.id, { name: 'Grand Twin', netRatePerNight: '900.00' });
  await updateRecord('pricing_rules', pricingRule.id, { value: '25.00' });

  const booking = await changeBooking({ checkOut: '2027-01-24', rooms: 2 });

  assert.deepEqual(
    [booking.roomTypeName, booking.nightlyRate, booking.roomTotal],
    ['Deluxe Twin', '440.00', '3520.00'],
  );
});

test('a newly chosen room type takes the current rate for the new check-in', async () => {
  const { agency, hotel, changeBooking } = await createChangeFixture(testServer);
  const suite = await createRoomType({
    hotelId: hotel.id,
    name: 'Suite',
    netRatePerNight: '500.00',
  });
  await testServer.createPricingRule({
    agencyId: agency.id,
    value: '20.00',
    validFrom: '2027-02-01',
  });

  const booking = await changeBooking({ ...FEBRUARY_STAY, roomTypeId: suite.id });

  assert.deepEqual([booking.roomTypeName, booking.nightlyRate], ['Suite', '600.00']);
});

test('a room type with the same name and rate is still a change', async () => {
  const { hotel, changeBooking } = await createChangeFixture(testServer);
  const otherRoomType = await createRoomType({ hotelId: hotel.id });

  const booking = await changeBooking({ roomTypeId: otherRoomType.id });

  assert.equal(booking.roomTypeId, otherRoomType.id);
});

test('a held add-on keeps its snapshot name, price and unit basis at a higher quantity', async () => {
  const { addOn, changeBooking } = await createChangeFixture(testServer);
  await updateRecord('add_ons', addOn.id, {
    name: 'Cot',
    unitPrice: '80.00',
    unitBasis: 'perStay',
  });

  const booking = await changeBooking({ addOns: [{ addOnId: addOn.id, quantity: 3 }] });

  const [{ nameSnapshot, unitPriceSnapshot, stayUnits, lineTotal }] = booking.addOns;
  assert.deepEqual(
    [nameSnapshot, unitPriceSnapshot, stayUnits, lineTotal],
    ['Extra bed', '50.00', 3, '450.00'],
  );
});

test('a newly chosen add-on takes the current price', async () => {
  const { addOn, changeBooking } = await createChangeFixture(testServer);
  await changeBooking({ addOns: [] });
  await updateRecord('add_ons', addOn.id, { unitPrice: '80.00' });

  const booking = await changeBooking({ addOns: [{ addOnId: addOn.id, quantity: 1 }] });

  assert.equal(booking.addOnTotal, '240.00');
});

test('an add-on reduced to 0 is no longer stored', async () => {
  const { addOn, changeBooking } = await createChangeFixture(testServer);

  const booking = await changeBooking({ addOns: [{ addOnId: addOn.id, quantity: 0 }] });

  assert.deepEqual(booking.addOns, []);
});

test('a change keeps the snapshot policy and hotel name', async () => {
  const { hotel, changeBooking } = await createChangeFixture(testServer);
  await updateRecord('hotels', hotel.id, { name: 'Noor Grand', cancellationPolicy: null });

  const booking = await changeBooking({ rooms: 2 });

  assert.equal(booking.hotelName, 'Al Noor Towers');
  assert.deepEqual(booking.cancellationPolicy, { freeUntilDaysBefore: 7, penaltyPercent: '50.00' });
});

test('a deadline that has not passed follows the new check-in', async () => {
  const { changeBooking } = await createChangeFixture(testServer);
  clock.setTime('2027-01-13T23:59:00+03:00');

  const booking = await changeBooking(FEBRUARY_STAY);

  assert.equal(booking.freeCancellationDeadline, '2027-02-13');
});

test('moving the stay after the deadline does not make cancelling free again', async () => {
  const { client, booking, changeBooking } = await createChangeFixture(testServer);
  clock.setTime('2027-01-14T00:00:00+03:00');

  await changeBooking(FEBRUARY_STAY);

  const { body } = await client.get(`/bookings/${booking.id}/cancel-estimate`);
  assert.deepEqual([body.freeCancellationDeadline, body.penalty], ['2027-01-13', '810.00']);
});

test('a change quote lists the held add-ons and those on sale', async () => {
  const { hotel, addOn, quoteChange } = await createChangeFixture(testServer);
  await updateRecord('add_ons', addOn.id, { active: false });
  await createAddOn({ hotelId: hotel.id, name: 'Breakfast' });
  await createAddOn({ hotelId: hotel.id, name: 'Spa', active: false });

  const { body } = await quoteChange({});

  assert.deepEqual(
    body.addOns.map((line) => [line.name, line.quantity, line.maxQuantity, line.isWithdrawn]),
    [
      ['Extra bed', 2, 2, true],
      ['Breakfast', 0, 20, false],
    ],
  );
});

test('an unexpected total returns PRICE_CHANGED with the quote and writes nothing', async () => {
  const { booking, sendChange, getCurrentBooking } = await createChangeFixture(testServer);

  const { body } = await sendChange({ rooms: 2, expectedGrandTotal: '3239.99' });

  assert.deepEqual([body.code, body.quote.grandTotal], ['PRICE_CHANGED', '3240.00']);
  assert.deepEqual(await getCurrentBooking(), booking);
});

test('a room type of another hotel is refused', async () => {
  const { sendChange } = await createChangeFixture(testServer);
  const otherRoomType = await createRoomType({ hotelId: (await createHotel()).id });

  const { body } = await sendChange({ roomTypeId: otherRoomType.id });

  assert.deepEqual(Object.keys(body.fieldErrors), ['roomTypeId']);
});

test('another agency is refused', async () => {
  const { sendChange } = await createChangeFixture(testServer);

  const { body } = await sendChange({ agencyId: (await createAgency()).id });

  assert.deepEqual(Object.keys(body.fieldErrors), ['agencyId']);
});

for (const [fieldPath, fields] of [
  ['checkIn', { checkIn: '2027-01-07' }],
  ['checkOut', { checkOut: '2027-01-20' }],
  ['addOns.0.addOnId', { addOns: [{ addOnId: '999999', quantity: 1 }] }],
  ['addOns', { addOns: Array(2).fill({ addOnId: '1', quantity: 1 }) }],
  ['version', { version: undefined }],
  ['expectedGrandTotal', { expectedGrandTotal: undefined }],
]) {
  test(`a change with an invalid ${fieldPath} returns 400 that names it`, async () => {
    const { sendChange } = await createChangeFixture(testServer);

    const { status, body } = await sendChange(fields);

    assert.deepEqual([status, Object.keys(body.fieldErrors)], [400, [fieldPath]]);
  });
}
