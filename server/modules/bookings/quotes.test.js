import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const {
  createAddOn,
  createAgency,
  createBookingFixture,
  createHotel,
  createPricingRule,
  updateRecord,
} = await setUpTestServer();

async function getQuote({ client, bookingInput }, fields) {
  return (await client.post('/bookings/quote', { ...bookingInput, ...fields })).body;
}

test('a quote totals the room and the add-ons', async () => {
  const quote = await getQuote(await createBookingFixture());

  assert.deepEqual(
    [quote.nights, quote.nightlyRate, quote.roomTotal, quote.addOnTotal, quote.grandTotal],
    [3, '440.00', '1320.00', '300.00', '1620.00'],
  );
});

test('a quote holds the wallet of the paying agency', async () => {
  const fixture = await createBookingFixture({ role: 'reservations', creditLimit: '250.00' });

  const quote = await getQuote(fixture);

  assert.deepEqual([quote.walletBalance, quote.creditLimit], ['5000.00', '250.00']);
});

test('the nightly rate is rounded before it is multiplied', async () => {
  const fixture = await createBookingFixture();
  await updateRecord('room_types', fixture.roomType.id, { netRatePerNight: '100.10' });
  await updateRecord('pricing_rules', fixture.pricingRule.id, { value: '15.00' });

  const quote = await getQuote(fixture, { rooms: 2 });

  assert.deepEqual([quote.nightlyRate, quote.roomTotal], ['115.12', '690.72']);
});

test('a quote lists every active add-on with its stay units and without a markup', async () => {
  const fixture = await createBookingFixture();
  const hotelId = fixture.hotel.id;
  await createAddOn({
    hotelId,
    name: 'Breakfast',
    unitPrice: '45.00',
    unitBasis: 'perPersonNight',
  });
  await createAddOn({ hotelId, name: 'Transfer', unitPrice: '180.00', unitBasis: 'perStay' });
  await createAddOn({ hotelId, name: 'Spa', active: false });

  const { addOns } = await getQuote(fixture, { rooms: 3 });

  assert.deepEqual(
    addOns.map((line) => [line.name, line.unitPrice, line.stayUnits, line.lineTotal]),
    [
      ['Extra bed', '50.00', 9, '900.00'],
      ['Breakfast', '45.00', 6, '0.00'],
      ['Transfer', '180.00', 1, '0.00'],
    ],
  );
});

test('a quote reveals neither the net rate nor the markup', async () => {
  const quote = await getQuote(await createBookingFixture());

  assert.doesNotMatch(JSON.stringify(quote), /"400\.00"|"10\.00"|netRate|markup/i);
});

test('an agency role that names no agency is quoted its own rate', async () => {
  const quote = await getQuote(await createBookingFixture(), { agencyId: undefined });

  assert.equal(quote.nightlyRate, '440.00');
});

test('an agency role cannot quote for another agency', async () => {
  const otherAgency = await createAgency();

  const { code } = await getQuote(await createBookingFixture(), { agencyId: otherAgency.id });

  assert.equal(code, 'NOT_PERMITTED');
});

test('an agency without a pricing rule is quoted the net rate', async () => {
  const fixture = await createBookingFixture({ role: 'reservations' });

  const quote = await getQuote(fixture, { agencyId: (await createAgency()).id });

  assert.equal(quote.nightlyRate, '400.00');
});

test('a hotel’s rule replaces a newer global rule', async () => {
  const fixture = await createBookingFixture();
  const agencyId = fixture.agency.id;
  await createPricingRule({
    agencyId,
    hotelId: fixture.hotel.id,
    type: 'fixedPerNight',
    value: '25.00',
  });
  await createPricingRule({ agencyId, value: '20.00', validFrom: '2027-01-01' });

  assert.equal((await getQuote(fixture)).nightlyRate, '425.00');
});

test('another hotel’s rule does not apply', async () => {
  const fixture = await createBookingFixture();
  const otherHotel = await createHotel();
  await createPricingRule({ agencyId: fixture.agency.id, hotelId: otherHotel.id, value: '20.00' });

  assert.equal((await getQuote(fixture)).nightlyRate, '440.00');
});

// The fixture's own rule is 10% from 2020-01-01, and its stay is 20 to 23 January 2027.
for (const [description, dates, expectedRate] of [
  ['starts on the check-in date', { validFrom: '2027-01-20' }, '480.00'],
  ['starts during the stay', { validFrom: '2027-01-21' }, '440.00'],
  ['ends on the check-in date', { validFrom: '2027-01-01', validTo: '2027-01-20' }, '480.00'],
  ['ends before the check-in date', { validFrom: '2027-01-01', validTo: '2027-01-19' }, '440.00'],
  ['starts before the 10% rule', { validFrom: '2019-12-31' }, '440.00'],
  ['starts with the 10% rule', { validFrom: '2020-01-01' }, '480.00'],
]) {
  test(`with a newer 20% rule that ${description}, the rate is ${expectedRate}`, async () => {
    const fixture = await createBookingFixture();
    await createPricingRule({ agencyId: fixture.agency.id, value: '20.00', ...dates });

    assert.equal((await getQuote(fixture)).nightlyRate, expectedRate);
  });
}
