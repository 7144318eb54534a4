import { createOversizedFixture } from '../support/bookingScenarios.js';
import { test } from '../support/fixtures.js';

const PENALTY_PERIOD_TIME = '2027-01-17T09:00:00+03:00';

async function openCancelScreen(app, user, booking) {
  await app.signIn(user, `/bookings/${booking.id}`);
  await app.pressButton('Cancel');
  await app.waitForText('Cancellation policy');
}

test('a free cancellation that becomes late', async ({ app, testServer, captureScreen }) => {
  const fixture = await testServer.createBookingFixture();
  await openCancelScreen(app, fixture.user, await testServer.createConfirmedBooking(fixture));
  await captureScreen('cancel-free');

  testServer.clock.setTime(PENALTY_PERIOD_TIME);
  await app.typeText('Reason (optional)', 'Visa was not issued in time');
  await app.pressButton('Confirm cancel');
  await app.waitForText('The refund has changed');
  await captureScreen('cancel-refund-changed');

  await app.pressButton('Review again');
  await captureScreen('cancel-late');

  await app.pressButton('Confirm cancel');
  await app.waitForText('Booking cancelled');
  await captureScreen('cancel-done');
});

for (const role of ['agencyAgent', 'reservations']) {
  test(`no policy, as ${role}`, async ({ app, testServer, captureScreen }) => {
    const fixture = await testServer.createBookingFixture({ role, cancellationPolicy: null });
    await openCancelScreen(app, fixture.user, await testServer.createConfirmedBooking(fixture));
    await captureScreen(`cancel-no-policy-${role}`);
  });
}

test('a pending booking whose check-in date then passes', async ({
  app,
  testServer,
  captureScreen,
}) => {
  const fixture = await testServer.createBookingFixture();
  await openCancelScreen(app, fixture.user, await testServer.createPendingBooking(fixture));
  await captureScreen('cancel-pending');

  testServer.clock.setTime('2027-01-21T00:01:00+03:00');
  await app.pressButton('Confirm cancel');
  await app.waitForText('This booking cannot be cancelled');
  await captureScreen('cancel-refused');
});

test('long names and an eight-digit total', async ({ app, testServer, captureScreen }) => {
  const fixture = await createOversizedFixture(testServer);
  testServer.clock.setTime(PENALTY_PERIOD_TIME);
  const booking = await testServer.createConfirmedBooking(fixture);
  await openCancelScreen(app, fixture.user, booking);
  await captureScreen('cancel-long');

  await app.failRequests(`/bookings/${booking.id}/cancel`);
  await app.pressButton('Confirm cancel');
  await app.waitForText('Retry');
  await captureScreen('cancel-failed');

  await app.stallRequests(`/bookings/${booking.id}/cancel`);
  await app.pressButton('Retry');
  await captureScreen('cancel-submitting');
});
