import { expect, test } from '../support/fixtures.js';

async function createBookings(testServer, bookingCount) {
  const booking = await testServer.createConfirmedBooking(await testServer.createBookingFixture());
  await testServer.copyBooking(testServer.db, booking.id, bookingCount - 1);
}

async function openReports(app, user) {
  await app.signIn(user);
  await app.openTab('More');
  await app.pressButton(/^Reports/);
}

test('filters', async ({ app, testServer, captureScreen }) => {
  await createBookings(testServer, 322);
  await openReports(app, await testServer.createUser({ role: 'finance' }));
  await app.waitForText('Net charged');
  await captureScreen('reports-staff');

  await app.pressOption('Check-in date');
  await app.pressOption('Next 30 days');
  await app.selectOption('Agency', 'Rihlat Al Salam Travel');
  await app.selectOption('Status', 'Completed');
  await app.waitForText('No bookings match');
  await app.scrollToText('Status');
  await captureScreen('reports-no-matches');

  await app.pickDate('From', '2027-05-30');
  await app.waitForText('Correct the dates to export');
  await captureScreen('reports-invalid-dates');
});

test('exporting', async ({ app, page, testServer, captureScreen }) => {
  const fixture = await testServer.createBookingFixture({
    role: 'agencyAdmin',
    walletBalance: '99000000.00',
  });
  await testServer.updateRecord('agencies', fixture.agency.id, {
    name: 'Nusantara International Umrah and Hajj Travel Services Ltd',
  });
  await testServer.updateRecord('room_types', fixture.roomType.id, {
    netRatePerNight: '987654.32',
  });
  await testServer.createConfirmedBooking(fixture, { rooms: 9 });
  await openReports(app, fixture.user);
  await app.waitForText('Net charged');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Export PDF'),
  ]);
  expect(await download.failure()).toBeNull();
  await captureScreen('reports-agency-long-values');

  await app.stallRequests('/reports/bookings');
  await app.pressButton('Export PDF');
  await captureScreen('reports-exporting');

  await app.pressButton('Cancel');
  await app.failRequests('/reports/bookings');
  await app.pressButton('Export CSV');
  await app.waitForText('Can’t reach Wakala');
  await captureScreen('reports-export-failed');
});

test('summary', async ({ app, testServer, captureScreen }) => {
  await createBookings(testServer, 7242);
  await openReports(app, await testServer.createUser({ role: 'finance' }));
  await app.waitForText('Too many bookings for a PDF');
  await captureScreen('reports-too-large');

  await app.stallRequests('/reports/bookings/summary');
  await app.pressOption('Last 7 days');
  await captureScreen('reports-loading');

  await app.failRequests('/reports/bookings/summary');
  await app.pressOption('This month');
  await app.waitForText('Could not count the bookings');
  await captureScreen('reports-count-failed');

  await app.setOnline(false);
  await app.waitForText('Exporting needs a connection.');
  await captureScreen('reports-offline');
});
