import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { createContext } from '../../context.js';
import { completePastStays } from '../../jobs/bookingLifecycle.js';

const testServer = await setUpTestServer();
const {
  cancelBooking,
  clock,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createPendingBooking,
  getWalletBalance,
  updateRecord,
} = testServer;

const NO_ADD_ONS = { addOns: [] };

async function getDashboard(client, days = 7) {
  return (await client.get('/dashboard', { days })).body;
}

async function confirmBookingAt(time, fixture, overrides) {
  clock.setTime(time);
  await createConfirmedBooking(fixture, overrides);
  clock.resetTime();
}

/** Creates an agency named `name`, with one booking of `rooms` rooms at 1,320.00 each. */
async function createAgencyWithRevenue(name, rooms) {
  const fixture = await createBookingFixture({ walletBalance: '20000.00' });
  await updateRecord('agencies', fixture.agency.id, { name });
  await createConfirmedBooking(fixture, { rooms, ...NO_ADD_ONS });
  return fixture.agency;
}

test('an agency without bookings gets zeros, and no staff fields', async () => {
  const client = await createClientForRole('agencyAdmin');

  const { dailyBookings, ...dashboard } = await getDashboard(client);

  assert.deepEqual(dashboard, {
    days: 7,
    startDate: '2027-01-02',
    endDate: '2027-01-08',
    countsByStatus: { pending: 0, confirmed: 0, cancelled: 0, completed: 0 },
    revenue: '0.00',
    previousRevenue: '0.00',
  });
});

test('the period is 30 days by default', async () => {
  const client = await createClientForRole('agencyAgent');

  const { body } = await client.get('/dashboard');

  assert.deepEqual([body.startDate, body.dailyBookings.length], ['2026-12-10', 30]);
});

for (const days of ['14', '0', '', 'week']) {
  test(`days (${days}) is refused by name`, async () => {
    const client = await createClientForRole('agencyAgent');

    const { status, body } = await client.get('/dashboard', { days });

    assert.deepEqual([status, body.fieldErrors], [400, { days: 'Choose 7, 30 or 90 days' }]);
  });
}

test('each booking is counted under its current status', async () => {
  const fixture = await createBookingFixture({ walletBalance: '20000.00' });
  const pastStay = { checkIn: '2027-01-03', checkOut: '2027-01-05' };
  await confirmBookingAt('2027-01-02T09:00:00+03:00', fixture, pastStay);
  await completePastStays(createContext(testServer));
  await createConfirmedBooking(fixture);
  await createConfirmedBooking(fixture);
  await createPendingBooking(fixture);
  await cancelBooking(fixture, await createConfirmedBooking(fixture));

  const { countsByStatus } = await getDashboard(fixture.client);

  assert.deepEqual(countsByStatus, { pending: 1, confirmed: 2, cancelled: 1, completed: 1 });
});

test('revenue equals the debits less the refunds of the wallet', async () => {
  const fixture = await createBookingFixture({ walletBalance: '5000.00' });
  const stayPastDeadline = { checkIn: '2027-01-11', checkOut: '2027-01-14' };
  await createConfirmedBooking(fixture);
  await createPendingBooking(fixture);
  await cancelBooking(fixture, await createConfirmedBooking(fixture));
  await cancelBooking(fixture, await createConfirmedBooking(fixture, stayPastDeadline));

  const { revenue } = await getDashboard(fixture.client);

  assert.equal(revenue, '2430.00');
  assert.equal(await getWalletBalance(fixture.agency.id), '2570.00');
});

test('a cancelled booking stays in revenue while its refund is awaited', async () => {
  const fixture = await createBookingFixture({ cancellationPolicy: null });
  await cancelBooking(fixture, await createConfirmedBooking(fixture));

  const { revenue } = await getDashboard(fixture.client);

  assert.equal(revenue, '1620.00');
});

test('bookings either side of midnight in Riyadh fall on different dates', async () => {
  const fixture = await createBookingFixture();
  await confirmBookingAt('2027-01-07T23:59:59+03:00', fixture);
  await confirmBookingAt('2027-01-08T00:00:00+03:00', fixture);
  await confirmBookingAt('2027-01-08T02:59:59+03:00', fixture);

  const { dailyBookings } = await getDashboard(fixture.client);

  assert.deepEqual(dailyBookings.slice(-3), [
    { date: '2027-01-06', bookingCount: 0 },
    { date: '2027-01-07', bookingCount: 1 },
    { date: '2027-01-08', bookingCount: 2 },
  ]);
});

test('the previous period is the same number of dates, ending at midnight in Riyadh', async () => {
  const fixture = await createBookingFixture({ walletBalance: '20000.00' });
  await confirmBookingAt('2026-12-25T23:59:59+03:00', fixture);
  await confirmBookingAt('2026-12-26T00:00:00+03:00', fixture, NO_ADD_ONS);
  await confirmBookingAt('2027-01-01T23:59:59+03:00', fixture, NO_ADD_ONS);
  await confirmBookingAt('2027-01-02T00:00:00+03:00', fixture);

  const { revenue, previousRevenue } = await getDashboard(fixture.client);

  assert.deepEqual([revenue, previousRevenue], ['1620.00', '2640.00']);
});

test('the period advances at midnight in Riyadh', async () => {
  const client = await createClientForRole('agencyAgent');
  clock.setTime('2027-01-08T21:00:00Z');

  const { startDate, endDate } = await getDashboard(client, 90);

  assert.deepEqual([startDate, endDate], ['2026-10-12', '2027-01-09']);
});

test('a status count equals the rows that the list returns for the same dates', async () => {
  const fixture = await createBookingFixture();
  await confirmBookingAt('2027-01-01T23:59:59+03:00', fixture);
  await confirmBookingAt('2027-01-02T00:00:00+03:00', fixture);
  await createConfirmedBooking(fixture);
  const { startDate, endDate, countsByStatus } = await getDashboard(fixture.client);

  const filter = { status: 'confirmed', dateField: 'createdAt', startDate, endDate };
  const { body } = await fixture.client.get('/bookings', filter);

  assert.deepEqual([countsByStatus.confirmed, body.items.length], [2, 2]);
});

test('an agency role gets no figure of another agency', async () => {
  const otherFixture = await createBookingFixture();
  await confirmBookingAt('2027-01-01T09:00:00+03:00', otherFixture);
  await createConfirmedBooking(otherFixture);

  const dashboard = await getDashboard(await createClientForRole('agencyAdmin'));

  assert.deepEqual(
    [dashboard.revenue, dashboard.previousRevenue, dashboard.countsByStatus.confirmed],
    ['0.00', '0.00', 0],
  );
});

// Staff figures cover the whole database, so each of these tests uses a month of its own.

test('staff revenue is the sum over all agencies', async () => {
  clock.setTime('2026-03-10T09:00:00+03:00');
  await createAgencyWithRevenue('Bosphorus Tours', 1);
  await createAgencyWithRevenue('Nusantara Umrah', 2);

  const { revenue } = await getDashboard(await createClientForRole('finance'));

  assert.equal(revenue, '3960.00');
});

test('topAgencies holds the five highest revenues, highest first', async () => {
  clock.setTime('2026-04-10T09:00:00+03:00');
  await Promise.all([2, 6, 1, 4, 3, 5].map((rooms) => createAgencyWithRevenue(`A${rooms}`, rooms)));

  const { topAgencies } = await getDashboard(await createClientForRole('reservations'));

  assert.deepEqual(
    topAgencies.map(({ name, revenue }) => `${name} ${revenue}`),
    ['A6 7920.00', 'A5 6600.00', 'A4 5280.00', 'A3 3960.00', 'A2 2640.00'],
  );
});

test('topAgencies omits an agency without revenue', async () => {
  clock.setTime('2026-05-10T09:00:00+03:00');
  await createPendingBooking(await createBookingFixture());
  const agency = await createAgencyWithRevenue('Bosphorus Tours', 1);

  const { topAgencies } = await getDashboard(await createClientForRole('staffAdmin'));

  assert.deepEqual(topAgencies, [
    { agencyId: agency.id, name: 'Bosphorus Tours', revenue: '1320.00', bookingCount: 1 },
  ]);
});
