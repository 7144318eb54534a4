import { createMixedBookings, createOversizedFixture } from '../support/bookingScenarios.js';
import { test } from '../support/fixtures.js';

async function openBookingsTab(app, user) {
  await app.signIn(user);
  await app.openTab('Bookings');
}

test('an agent’s bookings', async ({ app, testServer, captureScreen }) => {
  const { user } = await createMixedBookings(testServer);
  await openBookingsTab(app, user);
  await app.waitForText('Room and price are not held');
  await captureScreen('bookings-list');

  await app.typeText('Reference or guest name', 'Zubair');
  await app.waitForText('No matches');
  await captureScreen('bookings-no-matches');

  await app.pressButton('Clear filters');
  await app.waitForText('Room and price are not held');
  await app.setOnline(false);
  await app.waitForText('Offline');
  await captureScreen('bookings-offline');

  await app.pressOption('Pending');
  await captureScreen('bookings-offline-uncached');
});

test('staff filter the bookings', async ({ app, testServer, captureScreen }) => {
  await createMixedBookings(testServer);
  const fixture = await createOversizedFixture(testServer, { role: 'reservations' });
  await testServer.createPendingBooking(fixture);
  await openBookingsTab(app, fixture.user);
  await app.waitForText('Room and price are not held');
  await captureScreen('bookings-staff');

  await app.pressButton('Filters');
  await app.pressOption('Next 7 days');
  await app.selectOption('Agency', 'Rihlat Al Salam Travel');
  await captureScreen('bookings-filter-sheet');

  await app.pressButton('Show bookings');
  await app.waitForText('Al Noor Towers');
  await captureScreen('bookings-filtered');
});

test('no bookings', async ({ app, testServer, captureScreen }) => {
  await openBookingsTab(app, await testServer.createUser());
  await app.waitForText('No bookings yet – create one');
  await captureScreen('bookings-empty');
});

test('bookings are loading', async ({ app, testServer, captureScreen }) => {
  await app.stallRequests('/bookings');
  await openBookingsTab(app, await testServer.createUser());
  await captureScreen('bookings-loading');
});

test('bookings fail to load', async ({ app, testServer, captureScreen }) => {
  await app.failRequests('/bookings');
  await openBookingsTab(app, await testServer.createUser());
  await app.waitForText('Try again');
  await captureScreen('bookings-failed');
});
