import { seedDatabaseIfEmpty } from '@wakala/dev/seed/seedDatabase';
import { createContext } from '@wakala/server/context';
import { findUserByEmail } from '@wakala/server/modules/auth/queries';
import { test } from '../support/fixtures.js';

const LONG_AGENCY_NAME = 'Al Muqarraboon International Hajj and Umrah Services Company';

async function seedAndSignIn({ app, testServer }, email) {
  await seedDatabaseIfEmpty(createContext(testServer));
  await app.signIn(await findUserByEmail(testServer.db, email));
  await app.waitForText('Daily bookings');
}

async function openActivityFromMore(app) {
  await app.pressButton('Your account');
  await app.pressButton(/^Activity/);
}

test('staff', async ({ app, page, testServer, captureScreen }) => {
  await seedAndSignIn({ app, testServer }, 'admin@wakala.example');
  await captureScreen('dashboard-staff');
  await app.pressOption('7 days');
  await app.waitForText(/previous 7 days/);
  await captureScreen('dashboard-7-days');
  await app.pressOption('90 days');
  await app.waitForText(/previous 90 days/);
  await page.getByTestId('chart-plot').click();
  await captureScreen('dashboard-90-days');
  await app.scrollToText('Recent activity');
  await captureScreen('dashboard-staff-scrolled');

  await app.pressButton('See all activity');
  await app.findByRole('heading', 'Today').waitFor();
  await captureScreen('activity-staff');
  await app.scrollToText('Yesterday');
  await captureScreen('activity-scrolled');
  await app.pressButton('Filter by agency');
  await app.findByRole('radio', 'Zaytoun Journeys').waitFor();
  await captureScreen('activity-filter');
  await app.pressOption('Zaytoun Journeys');
  await app.waitForText('Added Zaytoun Journeys');
  await captureScreen('activity-filtered');
  await app.setOnline(false);
  await captureScreen('activity-offline');
});

test('agency', async ({ app, testServer, captureScreen }) => {
  await seedAndSignIn({ app, testServer }, 'admin@rihlat.example');
  await captureScreen('dashboard-agency');
  await app.scrollToText('Recent activity');
  await captureScreen('dashboard-agency-scrolled');
  await app.setOnline(false);
  await app.scrollToText('Offline');
  await captureScreen('dashboard-offline');
  await app.pressOption('90 days');
  await app.waitForText(/not saved on your phone/);
  await captureScreen('dashboard-offline-uncached');
});

test('first steps', async ({ app, page, testServer, captureScreen }) => {
  await app.signIn(
    await testServer.createUser({ role: 'staffAdmin', displayName: 'Layla Hassan' }),
  );
  await app.waitForText('0 of 3 done');
  await captureScreen('dashboard-first-steps');
  await testServer.createHotel();
  await page.reload();
  await app.waitForText('1 of 3 done');
  await captureScreen('dashboard-first-steps-started');
});

test('empty and suspended', async ({ app, testServer, captureScreen }) => {
  const agency = await testServer.createAgency({ status: 'suspended' });
  await app.signIn(await testServer.createUser({ agencyId: agency.id }));
  await app.waitForText('Find a hotel');
  await captureScreen('dashboard-empty');
  await app.scrollToText('Recent activity');
  await captureScreen('dashboard-suspended');
  await openActivityFromMore(app);
  await app.waitForText('No activity yet');
  await captureScreen('activity-empty');
});

test('loading and failed', async ({ app, page, testServer, captureScreen }) => {
  await app.failRequests('/activity');
  await app.stallRequests('/agencies/');
  await app.signIn(await testServer.createUser());
  await app.scrollToText('This could not be loaded.');
  await captureScreen('dashboard-card-failed');
  await app.scrollToText('Spend');
  await app.stallRequests('/dashboard');
  await app.pressOption('7 days');
  await captureScreen('dashboard-period-loading');
  await app.failRequests('/dashboard');
  await app.pressOption('90 days');
  await page.getByText('Spend').waitFor({ state: 'detached' });
  await captureScreen('dashboard-failed');
  await openActivityFromMore(app);
  await captureScreen('activity-failed');
});

test('first load', async ({ app, testServer, captureScreen }) => {
  await app.stallRequests('/dashboard');
  await app.stallRequests('/activity');
  await app.signIn(await testServer.createUser());
  await captureScreen('dashboard-loading');
  await openActivityFromMore(app);
  await captureScreen('activity-loading');
});

test('long names and eight-digit amounts', async ({ app, testServer, captureScreen }) => {
  const fixture = await testServer.createBookingFixture({ walletBalance: '99000000.00' });
  await testServer.updateRecord('agencies', fixture.agency.id, { name: LONG_AGENCY_NAME });
  await testServer.updateRecord('users', fixture.user.id, { displayName: 'محمد عبد الله' });
  await testServer.updateRecord('room_types', fixture.roomType.id, {
    netRatePerNight: '987654.32',
  });
  testServer.clock.setTime('2026-12-01T09:00:00+03:00');
  await testServer.createConfirmedBooking(fixture, { rooms: 9 });
  testServer.clock.resetTime();
  await testServer.createConfirmedBooking(fixture, { rooms: 7 });
  await testServer.createConfirmedBooking(await testServer.createBookingFixture());
  await testServer.createAgency({ name: 'Zaytoun Journeys' });
  const adminClient = await testServer.createClientForRole('staffAdmin');
  await adminClient.patch(`/agencies/${fixture.agency.id}`, { creditLimit: '25000000.00' });

  await app.signIn(await testServer.createUser({ role: 'finance' }));
  await app.waitForText('Daily bookings');
  await captureScreen('dashboard-long');
  await app.scrollToText('Recent activity');
  await captureScreen('dashboard-long-scrolled');
  await app.pressButton('See all activity');
  await app.pressButton('Filter by agency');
  await app.pressOption(LONG_AGENCY_NAME);
  await captureScreen('activity-long');
  await app.pressButton('Filter by agency');
  await app.pressOption('Zaytoun Journeys');
  await app.waitForText('No matches');
  await captureScreen('activity-no-matches');
});
