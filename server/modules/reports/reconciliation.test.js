import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractPdfText, parseCsv } from '@wakala/dev/testing/exportFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { addAmounts } from '@wakala/domain/money';

const {
  clock,
  cancelBooking,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createPendingBooking,
} = await setUpTestServer();

/** The dashboard's 7 days on 8 January 2027. */
const FILTER = { dateField: 'createdAt', startDate: '2027-01-02', endDate: '2027-01-08' };
const EXPECTED_REFERENCES = [
  'BK-270108-0001',
  'BK-270105-0003',
  'BK-270105-0002',
  'BK-270105-0001',
  'BK-270102-0001',
];

/**
 * Makes a booking one second either side of each end of FILTER, in Riyadh. Between them, one is
 * changed, one is cancelled late and one stays pending. The period's net amount is
 * 1,620.00 + 1,320.00 + 810.00 + 0.00 + 3,240.00 = 6,990.00.
 */
async function createBookingsAroundMidnight() {
  const fixture = await createBookingFixture({ role: 'agencyAdmin', walletBalance: '50000.00' });
  const staffClient = await createClientForRole('reservations');

  clock.setTime('2027-01-01T23:59:59+03:00');
  await createConfirmedBooking(fixture, { rooms: 3 });
  clock.setTime('2027-01-02T00:00:00+03:00');
  await createConfirmedBooking(fixture);

  clock.setTime('2027-01-05T12:00:00+03:00');
  const { id, version } = await createConfirmedBooking(fixture);
  await staffClient.patch(`/bookings/${id}`, {
    ...fixture.bookingInput,
    addOns: [],
    expectedGrandTotal: '1320.00',
    version,
  });
  const lateStay = { checkIn: '2027-01-10', checkOut: '2027-01-13' };
  await cancelBooking(fixture, await createConfirmedBooking(fixture, lateStay));
  await createPendingBooking(fixture);
  const otherAgencyFixture = await createBookingFixture();
  await createConfirmedBooking(otherAgencyFixture);

  clock.setTime('2027-01-08T23:59:59+03:00');
  await createConfirmedBooking(fixture, { rooms: 2 });
  clock.setTime('2027-01-09T00:00:00+03:00');
  await createConfirmedBooking(fixture, { rooms: 4 });

  clock.resetTime();
  return fixture;
}

describe('one filter gives 5 bookings and 6,990.00', async () => {
  const { agency, client } = await createBookingsAroundMidnight();

  test('on the dashboard', async () => {
    const { body } = await client.get('/dashboard', { days: 7 });

    assert.deepEqual(body.countsByStatus, { pending: 1, confirmed: 3, cancelled: 1, completed: 0 });
    assert.equal(body.revenue, '6990.00');
  });

  test('in the bookings list', async () => {
    const { items } = (await client.get('/bookings', FILTER)).body;

    assert.deepEqual(
      items.map((item) => item.reference),
      EXPECTED_REFERENCES,
    );
    assert.equal(addAmounts(...items.map((item) => item.chargedAmount)), '6990.00');
  });

  test('in the report summary', async () => {
    const { body } = await client.get('/reports/bookings/summary', FILTER);

    assert.deepEqual(body, {
      bookingCount: 5,
      chargedAmount: '6990.00',
      agencyName: 'Rihlat Al Salam Travel',
    });
  });

  test('in the CSV', async () => {
    const { body } = await client.get('/reports/bookings', { ...FILTER, format: 'csv' });

    const rows = parseCsv(body);
    assert.deepEqual(
      rows.map((row) => row.Reference),
      EXPECTED_REFERENCES,
    );
    assert.equal(addAmounts(...rows.map((row) => row['Net charged (SAR)'])), '6990.00');
  });

  test('in the PDF', async () => {
    const { body } = await client.get('/reports/bookings', { ...FILTER, format: 'pdf' });

    const text = await extractPdfText(body);
    assert.deepEqual(text.match(/BK-\d{6}-\d{4}/g), EXPECTED_REFERENCES);
    assert.match(text, /Total of 5 bookings 7,920\.00 1,500\.00 9,420\.00 810\.00 6,990\.00/);
  });

  test('in the wallet transactions of those bookings', async () => {
    const { items } = (await client.get(`/agencies/${agency.id}/wallet-transactions`)).body;

    const transactions = items.filter((item) =>
      EXPECTED_REFERENCES.includes(item.bookingReference),
    );
    assert.equal(addAmounts(...transactions.map((transaction) => transaction.amount)), '-6990.00');
  });
});
