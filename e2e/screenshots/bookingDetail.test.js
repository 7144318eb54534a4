import { getSuccessBody } from '@wakala/dev/testing/apiClient';
import { createOversizedFixture } from '../support/bookingScenarios.js';
import { test } from '../support/fixtures.js';

async function openDetail(app, user, booking) {
  await app.signIn(user, `/bookings/${booking.id}`);
  await app.waitForText('Grand total');
}

test('a confirmed booking', async ({ app, testServer, captureScreen }) => {
  const fixture = await testServer.createBookingFixture({ role: 'reservations' });
  await openDetail(app, fixture.user, await testServer.createConfirmedBooking(fixture));
  await captureScreen('booking-detail-confirmed');

  await app.pressButton('More actions');
  await captureScreen('booking-detail-more');

  await app.pressButton('Close');
  await app.setOnline(false);
  await app.waitForText('Offline');
  await captureScreen('booking-detail-offline');
});

test('a pending booking', async ({ app, testServer, captureScreen }) => {
  const fixture = await testServer.createBookingFixture();
  await openDetail(app, fixture.user, await testServer.createPendingBooking(fixture));
  await captureScreen('booking-detail-pending');

  await app.pressButton('More actions');
  await captureScreen('booking-detail-pending-more');
});

test('a booking that was changed, cancelled and refunded', async ({
  app,
  testServer,
  captureScreen,
}) => {
  const fixture = await testServer.createBookingFixture();
  const staffUser = await testServer.createUser({
    role: 'reservations',
    displayName: 'Layla Hassan',
  });
  const staffClient = await testServer.createClient(staffUser);
  const booking = await testServer.createConfirmedBooking(fixture);
  const change = { checkOut: '2027-01-24', expectedGrandTotal: '2160.00', version: 1 };
  testServer.clock.setTime('2027-01-11T14:20:00+03:00');
  getSuccessBody(
    await staffClient.patch(`/bookings/${booking.id}`, { ...fixture.bookingInput, ...change }),
  );
  testServer.clock.setTime('2027-01-17T10:05:00+03:00');
  await testServer.cancelBooking(fixture, booking, { reason: 'Visa was not issued in time' });
  const refund = { refundAmount: '1500.00', note: 'The hotel waived one night' };
  getSuccessBody(await staffClient.post(`/bookings/${booking.id}/refund`, refund));

  await openDetail(app, staffUser, booking);
  await captureScreen('booking-detail-cancelled');
  await app.scrollToText('Paid in total');
  await captureScreen('booking-detail-wallet');
  await app.scrollToText(/^Raised the refund/);
  await captureScreen('booking-detail-history');
});

test('long names, 30 guests and an eight-digit total', async ({
  app,
  testServer,
  captureScreen,
}) => {
  const fixture = await createOversizedFixture(testServer);
  await openDetail(app, fixture.user, await testServer.createConfirmedBooking(fixture));
  await captureScreen('booking-detail-long');

  await app.scrollToText('Guests');
  await captureScreen('booking-detail-guests');
});

test('another agency’s booking', async ({ app, testServer, captureScreen }) => {
  const booking = await testServer.createConfirmedBooking(await testServer.createBookingFixture());
  await app.signIn(await testServer.createUser(), `/bookings/${booking.id}`);
  await app.waitForText('Not permitted');
  await captureScreen('booking-detail-not-permitted');
});
