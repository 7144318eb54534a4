import {
  createExtraAddOns,
  fillStay,
  openConfirm,
  openNewBooking,
} from '../support/bookingFlow.js';
import { test } from '../support/fixtures.js';

async function signInWithFixture({ app, testServer }, options) {
  const fixture = await testServer.createBookingFixture(options);
  await createExtraAddOns(testServer, fixture);
  await app.signIn(fixture.user);
  return fixture;
}

test('new booking', async ({ app, testServer, captureScreen }) => {
  const { hotel, roomType } = await signInWithFixture(
    { app, testServer },
    { role: 'reservations' },
  );
  await testServer.createStopSale({
    roomTypeId: roomType.id,
    startDate: '2027-01-28',
    endDate: '2027-01-29',
  });
  await openNewBooking(app, hotel.name);
  await captureScreen('new-booking-empty');
  await app.pressButton('Nationality');
  await captureScreen('new-booking-nationality');
  await app.pressButton('Close');
  await app.selectOption('Agency', 'Rihlat Al Salam Travel');
  await fillStay(app);
  await captureScreen('new-booking-filled');
  await app.pressButton('Stay dates');
  await captureScreen('new-booking-dates');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await captureScreen('new-booking-discard');
  await app.pressButton('Discard');
  await app.pressButton('Book');
  await app.pressButton('Continue');
  await captureScreen('new-booking-errors');
});

test('confirm, re-quote and success', async ({ app, testServer, captureScreen }) => {
  const { hotel, roomType } = await signInWithFixture({ app, testServer });
  await openConfirm(app, hotel.name);
  await captureScreen('confirm');
  await app.pressButton(/Price breakdown/);
  await captureScreen('confirm-breakdown');
  await app.pressButton(/Price breakdown/);
  await testServer.updateRecord('room_types', roomType.id, { netRatePerNight: '420.00' });
  await testServer.updateRecord('hotels', hotel.id, {
    cancellationPolicy: { freeUntilDaysBefore: 10, penaltyPercent: '50.00' },
  });
  await app.pressButton('Confirm');
  await app.waitForText('New total');
  await captureScreen('confirm-requote');
  await app.pressButton('Accept and confirm');
  await app.waitForText('Booking confirmed');
  await captureScreen('confirm-success');
});

test('confirm with a low wallet, and offline', async ({ app, testServer, captureScreen }) => {
  const { hotel } = await signInWithFixture(
    { app, testServer },
    { walletBalance: '100.00', cancellationPolicy: null },
  );
  await openConfirm(app, hotel.name);
  await captureScreen('confirm-wallet-too-low');
  await app.setOnline(false);
  await app.waitForText('Offline');
  await captureScreen('confirm-offline');
});

test('confirm on credit, without an answer', async ({ app, testServer, captureScreen }) => {
  const { hotel } = await signInWithFixture(
    { app, testServer },
    {
      walletBalance: '100.00',
      creditLimit: '10000.00',
      cancellationPolicy: { freeUntilDaysBefore: 14, penaltyPercent: '50.00' },
    },
  );
  await openConfirm(app, hotel.name);
  await captureScreen('confirm-credit');
  await app.failRequests('/bookings/confirm');
  await app.pressButton('Confirm');
  await app.waitForText('This may already have gone through');
  await captureScreen('confirm-unanswered');
  await app.stallRequests('/bookings/confirm');
  await app.pressButton('Retry');
  await captureScreen('confirm-submitting');
});

test('confirm of a closed room', async ({ app, testServer, captureScreen }) => {
  const { hotel, roomType } = await signInWithFixture({ app, testServer });
  await openNewBooking(app, hotel.name);
  await fillStay(app);
  await testServer.updateRecord('room_types', roomType.id, { active: false });
  await app.pressButton('Continue');
  await app.waitForText('This room is not available');
  await captureScreen('confirm-unavailable');
});

test('confirm with long names and large amounts', async ({ app, testServer, captureScreen }) => {
  const { hotel, roomType, addOn, agency } = await signInWithFixture(
    { app, testServer },
    {
      name: 'The Grand Royal Al Safwah Towers Hotel and Residences Makkah',
      walletBalance: '98765432.10',
    },
  );
  await testServer.updateRecord('agencies', agency.id, {
    name: 'Al Madinah Al Munawwarah International Hajj and Umrah Travel',
  });
  await testServer.updateRecord('room_types', roomType.id, {
    name: 'Royal Two-Bedroom Suite with Full Kaaba View',
    netRatePerNight: '1000000.00',
  });
  await testServer.updateRecord('add_ons', addOn.id, {
    unitPrice: '1000000.00',
    unitBasis: 'perPersonNight',
  });
  await openConfirm(app, hotel.name);
  await captureScreen('confirm-long');
  await app.pressButton('Edit stay');
  await captureScreen('new-booking-long');
});

test('recovery after a render error', async ({ app, page, testServer, captureScreen }) => {
  await signInWithFixture({ app, testServer });
  await page.route(`${testServer.baseUrl}/bookings`, (route) =>
    route.fulfill({ json: { items: [{ id: '1' }], nextCursor: null } }),
  );
  await app.openTab('Bookings');
  await app.waitForText('Reload');
  await captureScreen('recovery');
});
