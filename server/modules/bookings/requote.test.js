import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { createAddOn, createBookingFixture, getWalletBalance, updateRecord } =
  await setUpTestServer();

const STRICTER_POLICY = { freeUntilDaysBefore: 14, penaltyPercent: '50.00' };

function sendConfirm({ client, confirmInput }, fields) {
  return client.post('/bookings/confirm', { ...confirmInput, ...fields });
}

for (const [description, tableName, recordName, fields, expectedTotal] of [
  ['a lower net rate', 'room_types', 'roomType', { netRatePerNight: '300.00' }, '1290.00'],
  ['a higher markup', 'pricing_rules', 'pricingRule', { value: '20.00' }, '1740.00'],
  ['a higher add-on price', 'add_ons', 'addOn', { unitPrice: '50.01' }, '1620.06'],
  ['another unit basis', 'add_ons', 'addOn', { unitBasis: 'perStay' }, '1420.00'],
  ['a withdrawn add-on', 'add_ons', 'addOn', { active: false }, '1320.00'],
  ['a stricter policy', 'hotels', 'hotel', { cancellationPolicy: STRICTER_POLICY }, '1620.00'],
  ['a removed policy', 'hotels', 'hotel', { cancellationPolicy: null }, '1620.00'],
]) {
  test(`${description} returns PRICE_CHANGED with a quote of ${expectedTotal}`, async () => {
    const fixture = await createBookingFixture();
    await updateRecord(tableName, fixture[recordName].id, fields);

    const { status, body } = await sendConfirm(fixture);

    assert.deepEqual(
      [status, body.code, body.quote.grandTotal],
      [409, 'PRICE_CHANGED', expectedTotal],
    );
  });
}

test('a re-quote writes nothing', async () => {
  const fixture = await createBookingFixture();

  await sendConfirm(fixture, { expectedGrandTotal: '1.00' });

  assert.deepEqual((await fixture.client.get('/bookings')).body.items, []);
  assert.equal(await getWalletBalance(fixture.agency.id), '5000.00');
});

test('the quote of a re-quote equals the one from the quote call', async () => {
  const fixture = await createBookingFixture();
  const { body: expectedQuote } = await fixture.client.post(
    '/bookings/quote',
    fixture.bookingInput,
  );

  const { body } = await sendConfirm(fixture, { expectedGrandTotal: '1.00' });

  assert.deepEqual(body.quote, expectedQuote);
});

test('accepting the re-quote debits the new total', async () => {
  const fixture = await createBookingFixture();
  await updateRecord('room_types', fixture.roomType.id, { netRatePerNight: '420.00' });
  const { quote } = (await sendConfirm(fixture)).body;

  await sendConfirm(fixture, { expectedGrandTotal: quote.grandTotal });

  assert.equal(await getWalletBalance(fixture.agency.id), '3314.00');
});

test('a withdrawn free add-on is re-quoted although the total is the same', async () => {
  const fixture = await createBookingFixture();
  await updateRecord('add_ons', fixture.addOn.id, { unitPrice: '0.00', active: false });

  const { body } = await sendConfirm(fixture, { expectedGrandTotal: '1320.00' });

  assert.equal(body.code, 'PRICE_CHANGED');
});

test('a withdrawn add-on at quantity 0 causes no re-quote', async () => {
  const fixture = await createBookingFixture();
  const withdrawnAddOn = await createAddOn({ hotelId: fixture.hotel.id, active: false });
  const addOns = [...fixture.bookingInput.addOns, { addOnId: withdrawnAddOn.id, quantity: 0 }];

  assert.equal((await sendConfirm(fixture, { addOns })).status, 201);
});

test('expected amounts without decimals cause no re-quote', async () => {
  const { status } = await sendConfirm(await createBookingFixture(), {
    expectedGrandTotal: '1620',
    expectedCancellationPolicy: { penaltyPercent: '50', freeUntilDaysBefore: 7 },
  });

  assert.equal(status, 201);
});
