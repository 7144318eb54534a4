import { getSuccessBody } from '@wakala/dev/testing/apiClient';
import { test } from '../support/fixtures.js';

const LONG_AGENCY_NAME = 'Al Haramain International Pilgrimage and Tourism Services Co';
const LONG_HOTEL_NAME = 'Grand Ajyad Residence and Conference Centre at the Holy Haram';

async function postTransaction(testServer, agency, input) {
  const user = await testServer.createUser({ role: 'finance', displayName: 'Faisal Qureshi' });
  const client = await testServer.createClient(user);
  getSuccessBody(await client.post(`/agencies/${agency.id}/wallet-transactions`, input));
}

/** Creates an agency with every type of transaction, over two days. */
async function createAgencyWithTransactions(testServer) {
  testServer.clock.setTime('2027-01-07T11:20:00+03:00');
  const fixture = await testServer.createBookingFixture({
    walletBalance: '2025.00',
    creditLimit: '10000.00',
  });
  const { agency } = fixture;
  const booking = await testServer.createConfirmedBooking(fixture);
  await postTransaction(testServer, agency, {
    type: 'adjustment',
    amount: '-25',
    note: 'Bank fee correction',
  });
  await testServer.cancelBooking(fixture, booking);
  testServer.clock.resetTime();
  await postTransaction(testServer, agency, {
    type: 'topup',
    amount: '3000',
    note: 'Bank transfer 88213',
  });
  await testServer.createConfirmedBooking(fixture);
  return fixture;
}

async function openAgencies(app, testServer, role) {
  await app.signIn(await testServer.createUser({ role }));
  await app.openTab('Agencies');
}

test('Agencies and New agency', async ({ app, testServer, captureScreen }) => {
  await openAgencies(app, testServer, 'staffAdmin');
  await app.waitForText('No agencies yet');
  await captureScreen('agencies-empty');

  await app.pressButton('Add agency');
  await app.pressButton('Save agency');
  await captureScreen('agencies-add-errors');

  await app.typeText('Agency name', 'Nusantara Umrah');
  await app.typeText('Contact email', 'office@nusantara.example');
  await app.typeText('Credit limit', '10,000');
  await app.typeText('Markup on all hotels', '12.5');
  await captureScreen('agencies-add');

  await app.pressButton('Save agency');
  await app.waitForText('No transactions yet');
  await captureScreen('agencies-detail-new');

  await app.pressOption('Pricing rules');
  await app.pressButton(/^Delete All hotels/);
  await app.pressButton('Delete rule');
  await app.waitForText('No pricing rules');
  await app.findText('Rule deleted').waitFor({ state: 'hidden' });
  await captureScreen('agencies-rules-empty');

  await app.pressOption('Users');
  await app.waitForText(/^No users/);
  await captureScreen('agencies-users-empty');

  await testServer.createAgency({ name: LONG_AGENCY_NAME, walletBalance: '98765432.10' });
  await testServer.createAgency({
    name: 'Bosphorus Tours',
    walletBalance: '840.00',
    status: 'suspended',
  });
  await testServer.createAgency({ walletBalance: '3380.00' });
  await app.pressButton('Back');
  await app.waitForText('Bosphorus Tours');
  await captureScreen('agencies-list');

  await app.typeText('Search agencies', 'zzz');
  await app.waitForText('No matches');
  await captureScreen('agencies-no-matches');
});

test('the wallet, as finance', async ({ app, testServer, captureScreen }) => {
  const { agency } = await createAgencyWithTransactions(testServer);
  await openAgencies(app, testServer, 'finance');
  await app.pressButton(/Rihlat/);
  await app.waitForText('Bank transfer 88213');
  await captureScreen('agencies-detail-wallet');

  await app.setOnline(false);
  await captureScreen('agencies-detail-offline');
  await app.setOnline(true);

  await app.pressButton('Adjust');
  await app.pressOption('Deduct');
  await app.typeText('Amount', '14000');
  await app.pressButton('Deduct SAR 14,000.00');
  await captureScreen('agencies-adjustment');
  await app.pressButton('Close');
  await app.pressButton('Discard');

  await app.pressButton('Top up');
  await app.typeText('Amount', '5,000');
  await app.typeText('Note (optional)', 'Bank transfer 88240');
  await app.waitForText('Balance after');
  await captureScreen('agencies-top-up');

  await app.failRequests(`/agencies/${agency.id}/wallet`);
  await app.pressButton('Top up SAR 5,000.00');
  await app.waitForText('Retry');
  await captureScreen('agencies-top-up-failed');

  await app.findText('Retry').waitFor({ state: 'hidden' });
  await app.pressButton('Close');
  await app.pressButton('Discard');
  await app.pressButton('Top up');
  await app.waitForText('Could not load the balance');
  await captureScreen('agencies-top-up-no-balance');
});

test('editing and pricing rules, as a staff admin', async ({ app, testServer, captureScreen }) => {
  const { agency, hotel } = await createAgencyWithTransactions(testServer);
  const resort = await testServer.createHotel({ name: 'Corniche Pearl Resort', city: 'Jeddah' });
  for (const rule of [
    { value: '8.00', validFrom: '2026-06-01', validTo: '2026-08-31' },
    { hotelId: resort.id, type: 'fixedPerNight', value: '35.00', validFrom: '2026-11-01' },
    { hotelId: hotel.id, value: '18.00', validFrom: '2027-02-08', validTo: '2027-03-09' },
    { hotelId: resort.id, value: '12.00', validFrom: '2026-01-01' },
  ]) {
    await testServer.createPricingRule({ agencyId: agency.id, ...rule });
  }
  await openAgencies(app, testServer, 'staffAdmin');
  await app.pressButton(/Rihlat/);

  await app.pressButton('Edit');
  await captureScreen('agencies-edit');
  await app.pressButton('Close');

  await app.pressButton('Suspend');
  await captureScreen('agencies-suspend');
  await app.pressButton('Go back');

  await app.pressOption('Pricing rules');
  await app.waitForText('Scheduled');
  await captureScreen('agencies-rules');

  await app.pressButton(/^Edit Al Noor/);
  await app.waitForText('The agency pays 472.00 a night');
  await captureScreen('agencies-rule-edit');
  await app.pressButton('Close');

  await app.pressButton(/^Delete Al Noor/);
  await captureScreen('agencies-rule-delete');
  await app.pressButton('Go back');

  await app.pressButton('Add rule');
  await captureScreen('agencies-rule-add');
  await app.pressButton('Hotel');
  await app.waitForText('Jeddah');
  await captureScreen('agencies-rule-hotels');
});

test('a suspended agency with long names and amounts', async ({
  app,
  testServer,
  captureScreen,
}) => {
  const agency = await testServer.createAgency({
    name: LONG_AGENCY_NAME,
    status: 'suspended',
    walletBalance: '98765432.10',
    creditLimit: '25000000.00',
  });
  const hotel = await testServer.createHotel({ name: LONG_HOTEL_NAME });
  await testServer.createPricingRule({
    agencyId: agency.id,
    hotelId: hotel.id,
    type: 'fixedPerNight',
    value: '1000000.00',
  });
  await openAgencies(app, testServer, 'staffAdmin');
  await app.pressButton(/Al Haramain/);
  await app.waitForText('Reactivate');
  await captureScreen('agencies-detail-long');

  await app.scrollToText('Pricing rules');
  await app.waitForText('Bank transfer');
  await captureScreen('agencies-wallet-long');

  await app.pressOption('Pricing rules');
  await app.scrollToText('Add rule');
  await app.scrollToText(LONG_HOTEL_NAME);
  await captureScreen('agencies-rules-long');
});

test('Agency detail while loading and after a failure', async ({
  app,
  testServer,
  captureScreen,
}) => {
  const agency = await testServer.createAgency();
  const otherAgency = await testServer.createAgency({ name: 'Bosphorus Tours' });
  await openAgencies(app, testServer, 'finance');
  await app.stallRequests(`/agencies/${agency.id}`);
  await app.pressButton(/Rihlat/);
  await captureScreen('agencies-detail-loading');

  await app.pressButton('Back');
  await app.failRequests(`/agencies/${otherAgency.id}`);
  await app.pressButton(/Bosphorus/);
  await app.waitForText('Try again');
  await captureScreen('agencies-detail-failed');
});

test('My Agency, as an agency admin', async ({ app, testServer, captureScreen }) => {
  const { agency } = await createAgencyWithTransactions(testServer);
  await app.signIn(
    await testServer.createUser({
      role: 'agencyAdmin',
      agencyId: agency.id,
      displayName: 'Huda Saleh',
    }),
  );
  await app.openTab('My Agency');
  await app.waitForText('Bank transfer 88213');
  await captureScreen('agencies-mine-admin');

  await app.pressOption('Users');
  await app.waitForText('Invite a user');
  await captureScreen('agencies-mine-users');
});

test('My Agency, as an agent', async ({ app, testServer, captureScreen }) => {
  const { agency, user } = await createAgencyWithTransactions(testServer);
  await app.signIn(user);
  await app.openTab('My Agency');
  await app.waitForText('Book a hotel');
  await captureScreen('agencies-mine-agent');

  await testServer.updateRecord('agencies', agency.id, { status: 'suspended' });
  await app.openTab('Bookings');
  await app.openTab('My Agency');
  await app.waitForText('Your agency is suspended');
  await captureScreen('agencies-mine-suspended');
});
