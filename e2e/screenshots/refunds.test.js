import { createMixedBookings, createOversizedFixture } from '../support/bookingScenarios.js';
import { test } from '../support/fixtures.js';

async function openRefunds(app, testServer) {
  await app.signIn(await testServer.createUser({ role: 'finance' }));
  await app.openTab('More');
  await app.pressButton(/Refunds/);
}

test('awaiting and settled refunds', async ({ app, testServer, captureScreen }) => {
  const fixture = await createOversizedFixture(testServer, { cancellationPolicy: null });
  await testServer.cancelBooking(fixture, await testServer.createConfirmedBooking(fixture));
  await createMixedBookings(testServer);
  await openRefunds(app, testServer);
  await app.waitForText('Awaiting (2)');
  await captureScreen('refunds-awaiting');

  await app.pressOption('Settled');
  await app.waitForText('Fully refunded');
  await captureScreen('refunds-settled');
});

test('no refunds', async ({ app, testServer, captureScreen }) => {
  await openRefunds(app, testServer);
  await app.waitForText('No refunds are waiting');
  await captureScreen('refunds-empty');
});

test('a refund is entered and then raised', async ({ app, testServer, captureScreen }) => {
  const fixture = await testServer.createBookingFixture({ cancellationPolicy: null });
  const booking = await testServer.createConfirmedBooking(fixture);
  await testServer.cancelBooking(fixture, booking, { reason: 'The flight was cancelled' });
  await app.signIn(await testServer.createUser({ role: 'finance' }), `/bookings/${booking.id}`);
  await app.waitForText('Enter refund');
  await captureScreen('refunds-booking-awaited');

  await app.pressButton('Enter refund');
  await app.typeText('Refund amount', '1,200');
  await captureScreen('refunds-enter');

  await app.pressButton('Credit SAR 1,200.00');
  await app.waitForText('Refund saved');
  await captureScreen('refunds-saved');

  await app.pressButton('Raise refund');
  await app.typeText('New total refund', '900');
  await app.pressButton('Save refund');
  await captureScreen('refunds-raise-errors');
});
