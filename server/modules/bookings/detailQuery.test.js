import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const {
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createPendingBooking,
  updateRecord,
} = testServer;

const CHILD = { fullName: 'Zaid Rahman', nationality: 'ID', type: 'child' };
const ADULT = { fullName: 'محمد عبد الله', nationality: 'EG', type: 'adult' };

test('a booking stores each add-on line with its snapshots', async () => {
  const fixture = await createBookingFixture();

  const { addOns } = await createConfirmedBooking(fixture);

  assert.deepEqual(addOns, [
    {
      addOnId: fixture.addOn.id,
      nameSnapshot: 'Extra bed',
      unitPriceSnapshot: '50.00',
      unitBasis: 'perNight',
      stayUnits: 3,
      quantity: 2,
      lineTotal: '300.00',
    },
  ]);
});

test('an add-on at quantity 0 is not stored', async () => {
  const fixture = await createBookingFixture();

  const { addOns } = await createConfirmedBooking(fixture, {
    addOns: [{ addOnId: fixture.addOn.id, quantity: 0 }],
  });

  assert.deepEqual(addOns, []);
});

test('guests keep their order', async () => {
  const booking = await createConfirmedBooking(await createBookingFixture(), {
    guests: [CHILD, ADULT, CHILD],
  });

  assert.deepEqual(booking.guests, [CHILD, ADULT, CHILD]);
});

test('the first adult is the lead guest', async () => {
  const booking = await createConfirmedBooking(await createBookingFixture(), {
    guests: [CHILD, ADULT],
  });

  assert.equal(booking.leadGuestName, 'محمد عبد الله');
});

test('a booking lists only its own wallet transactions', async () => {
  const fixture = await createBookingFixture();
  await createConfirmedBooking(fixture);

  const { walletTransactions } = await createConfirmedBooking(fixture);

  assert.deepEqual(
    walletTransactions.map(({ type, amount, balanceAfter }) => [type, amount, balanceAfter]),
    [['bookingDebit', '-1620.00', '1760.00']],
  );
});

test('the history lists each step of the lifecycle, oldest first', async () => {
  const fixture = await createBookingFixture();
  const booking = await createPendingBooking(fixture);
  await fixture.client.post(`/bookings/${booking.id}/confirm`, fixture.confirmInput);

  const { history } = await testServer.cancelBooking(fixture, booking);

  assert.deepEqual(
    history.map(({ type }) => type),
    ['booking.created', 'booking.confirmed', 'booking.cancelled'],
  );
});

test('a booking at every limit is stored exactly', async () => {
  const fixture = await createBookingFixture();
  await updateRecord('room_types', fixture.roomType.id, {
    netRatePerNight: '999999.99',
    maxOccupancy: 20,
  });
  await updateRecord('pricing_rules', fixture.pricingRule.id, { value: '1000.00' });
  const addOnFields = {
    hotelId: fixture.hotel.id,
    unitPrice: '999999.99',
    unitBasis: 'perPersonNight',
  };
  const addOns = await Promise.all(
    Array.from({ length: 99 }, () => testServer.createAddOn(addOnFields)),
  );

  const booking = await createPendingBooking(fixture, {
    checkOut: '2027-02-19',
    rooms: 9,
    guests: Array(180).fill({ ...ADULT, fullName: 'م'.repeat(120) }),
    addOns: addOns.map(({ id }) => ({ addOnId: id, quantity: 20 })),
  });

  assert.equal(booking.grandTotal, '10694969893050.30');
});

test('another agency’s booking is not permitted', async () => {
  const booking = await createConfirmedBooking(await createBookingFixture());
  const client = await createClientForRole('agencyAdmin');

  assert.equal((await client.get(`/bookings/${booking.id}`)).body.code, 'NOT_PERMITTED');
});

test('an unknown booking is not found', async () => {
  const client = await createClientForRole('staffAdmin');

  assert.equal((await client.get('/bookings/999999')).body.code, 'NOT_FOUND');
});
