import { createChangeFixture } from '@wakala/dev/testing/changeFixtures';
import { createExtraAddOns } from '../support/bookingFlow.js';
import { test } from '../support/fixtures.js';

async function openChangeBooking(app, { user, booking }) {
  await app.signIn(user, `/bookings/${booking.id}`);
  await app.pressButton('More actions');
  await app.pressButton(/Change booking/);
  await app.findByLabel('Full name').waitFor();
}

async function selectCheckOut(app, dayLabel) {
  await app.pressButton('Stay dates');
  await app.pressButton('Wednesday 20 January 2027');
  await app.pressButton(dayLabel);
  await app.pressButton('Done');
}

async function continueToReview(app) {
  await app.pressButton('Continue');
  await app.waitForText('New total');
}

test('an increase, a re-quote and success', async ({ app, testServer, captureScreen }) => {
  const fixture = await createChangeFixture(testServer);
  const laundry = await testServer.createAddOn({
    hotelId: fixture.hotel.id,
    name: 'Laundry',
    unitBasis: 'perStay',
  });
  await createExtraAddOns(testServer, fixture);
  await openChangeBooking(app, fixture);
  await captureScreen('change-stay');
  await continueToReview(app);
  await captureScreen('change-unchanged');
  await app.pressButton('Edit stay');
  await selectCheckOut(app, 'Sunday 24 January 2027');
  await app.typeText('Full name', 'Aminah Rahman');
  await app.pressButton('Back');
  await captureScreen('change-discard');
  await app.pressButton('Keep editing');
  await continueToReview(app);
  await captureScreen('change-increase');
  await app.pressButton('Increase Extra bed');
  await app.pressButton('Increase Laundry');
  await captureScreen('change-add-ons');
  await testServer.updateRecord('add_ons', laundry.id, { unitPrice: '65.00' });
  await app.pressButton('Confirm change');
  await app.waitForText('The price has changed');
  await captureScreen('change-requote');
  await app.pressButton('Accept and change');
  await app.waitForText('SAR 805.00 debited');
  await captureScreen('change-success');
  await app.scrollToText('Dates');
  await captureScreen('change-history');
});

test('a late decrease, a conflict and no response', async ({ app, testServer, captureScreen }) => {
  const fixture = await createChangeFixture(testServer, {
    cancellationPolicy: { freeUntilDaysBefore: 14, penaltyPercent: '50.00' },
  });
  await openChangeBooking(app, fixture);
  await selectCheckOut(app, 'Friday 22 January 2027');
  await continueToReview(app);
  await captureScreen('change-waived-penalty');
  await app.pressButton(/Price breakdown/);
  await captureScreen('change-breakdown');
  await app.pressButton(/Price breakdown/);
  await fixture.changeBooking({ rooms: 2 });
  await app.pressButton('Confirm change');
  await app.waitForText('This booking has changed');
  await captureScreen('change-conflict');
  await app.pressButton('Review my change again');
  await app.waitForText('Waives a penalty of 540.00');
  await app.failRequests(`/bookings/${fixture.booking.id}`);
  await app.pressButton('Confirm change');
  await app.waitForText('This may already have gone through');
  await captureScreen('change-unanswered');
  await app.stallRequests(`/bookings/${fixture.booking.id}`);
  await app.pressButton('Retry');
  await app.pressButton('Back');
  await captureScreen('change-submitting');
});

test('a low wallet, a suspended agency and offline', async ({ app, testServer, captureScreen }) => {
  const fixture = await createChangeFixture(testServer, { walletBalance: '1720.00' });
  await testServer.updateRecord('add_ons', fixture.addOn.id, { active: false });
  await openChangeBooking(app, fixture);
  await app.pressButton('Increase Rooms');
  await continueToReview(app);
  await captureScreen('change-wallet-too-low');
  await testServer.updateRecord('agencies', fixture.agency.id, { status: 'suspended' });
  await app.waitForText('This agency is suspended');
  await app.scrollToText('No longer sold');
  await captureScreen('change-suspended');
  await app.pressButton('Back');
  await app.setOnline(false);
  await app.waitForText('Reconnect to continue');
  await captureScreen('change-offline');
});

test('a change that cannot be quoted', async ({ app, testServer, captureScreen }) => {
  const fixture = await createChangeFixture(testServer);
  await testServer.createStopSale({
    roomTypeId: fixture.roomType.id,
    startDate: '2027-01-18',
    endDate: '2027-01-22',
  });
  await openChangeBooking(app, fixture);
  await app.pressButton('Stay dates');
  await captureScreen('change-dates');
  await app.pressButton('Done');
  await app.pressButton('Increase Rooms');
  await app.pressButton('Continue');
  await captureScreen('change-errors');
  await app.pressButton('Decrease Rooms');
  await selectCheckOut(app, 'Sunday 24 January 2027');
  await testServer.updateRecord('room_types', fixture.roomType.id, { active: false });
  await app.pressButton('Continue');
  await app.waitForText('This room is not available');
  await captureScreen('change-unavailable');
});

test('unchangeable, failed and loading', async ({ app, testServer, captureScreen }) => {
  const fixture = await createChangeFixture(testServer);
  const quotePath = `/bookings/${fixture.booking.id}/change-quote`;
  await openChangeBooking(app, fixture);
  await testServer.cancelBooking(fixture, fixture.booking);
  await app.pressButton('Continue');
  await app.waitForText('This booking cannot be changed');
  await captureScreen('change-unchangeable');
  await app.pressButton('Back');
  await app.failRequests(quotePath);
  await app.pressButton('Continue');
  await app.waitForText('Try again');
  await captureScreen('change-failed');
  await app.stallRequests(quotePath);
  await app.pressButton('Try again');
  await captureScreen('change-loading');
});

test('long names and large amounts', async ({ app, testServer, captureScreen }) => {
  const fixture = await createChangeFixture(testServer, {
    name: 'The Grand Royal Al Safwah Towers Hotel and Residences Makkah',
    walletBalance: '98765432.10',
  });
  await testServer.updateRecord('agencies', fixture.agency.id, {
    name: 'Al Madinah Al Munawwarah International Hajj and Umrah Travel',
  });
  const { name } = await testServer.createRoomType({
    hotelId: fixture.hotel.id,
    name: 'Royal Two-Bedroom Suite with Full Kaaba View',
    netRatePerNight: '1000000.00',
  });
  await openChangeBooking(app, fixture);
  await app.selectOption('Room type', `${name} · SAR 1,100,000.00`);
  await selectCheckOut(app, 'Sunday 31 January 2027');
  await app.typeText('Full name', 'محمد عبد الله');
  await captureScreen('change-stay-long-names');
  await continueToReview(app);
  await captureScreen('change-long-names');
});
