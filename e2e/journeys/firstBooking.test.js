import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { openConfirm } from '../support/bookingFlow.js';
import { expect, test } from '../support/fixtures.js';

const INVITE_ADMIN_PATH = fileURLToPath(
  new URL('../../server/cli/inviteAdmin.js', import.meta.url),
);
const AGENCY_NAME = 'Rihlat Al Salam Travel';
const HOTEL_NAME = 'Al Noor Towers';

function inviteFirstAdmin({ config }) {
  const output = execFileSync(process.execPath, [INVITE_ADMIN_PATH, 'layla@company.example'], {
    env: { DATABASE_URL: config.databaseUrl, PUBLIC_URL: config.publicUrl },
    encoding: 'utf8',
  });
  return output.trim().split('\n').at(-1);
}

async function acceptInvite({ app, page }, inviteUrl, displayName) {
  await page.goto(`/invites/${inviteUrl.split('/').at(-1)}`);
  await app.typeText('Your name', displayName);
  await app.typeText('Choose a password', 'a long enough password');
  await app.pressButton('Accept invite');
  await page.getByLabel('Your name').waitFor({ state: 'detached' });
}

async function addHotel(app) {
  await app.pressButton(/Add a hotel/);
  await app.typeText('Name', HOTEL_NAME);
  await app.typeText('City', 'Makkah');
  await app.pressOption('5 stars');
  await app.typeText(/^Free until/, '7');
  await app.typeText(/^Penalty/, '50');
  await app.pressButton('Save hotel');

  await app.pressButton('Add room type');
  await app.typeText('Name', 'Deluxe Twin');
  await app.typeText('Guests per room', '3');
  await app.typeText('Net rate per night', '400');
  await app.pressButton('Save room type');

  await app.pressButton('New add-on');
  await app.typeText('Name', 'Extra bed');
  await app.typeText('Price', '50');
  await app.pressOption(/Per room per night/);
  await app.pressButton('Save add-on');
  await app.pressButton('Back');
}

async function addAgency(app) {
  await app.pressButton(/Add an agency/);
  await app.typeText('Agency name', AGENCY_NAME);
  await app.typeText('Contact email', 'office@rihlat.example');
  await app.typeText('Markup on all hotels', '10');
  await app.pressButton('Save agency');
  await app.waitForText('Wallet balance');
  await app.pressButton('Back');
}

/** Returns the invite link. */
async function inviteUser(app, { email, role, agencyName }) {
  await app.pressButton('Invite a user');
  await app.typeText('Email', email);
  await app.selectOption('Role', role);
  if (agencyName) await app.selectOption('Agency', agencyName);
  await app.pressButton('Invite');
  const inviteUrl = await app.findText(/\/links\/invites\//).textContent();
  await app.pressButton('Close');
  return inviteUrl;
}

async function topUpWallet(app) {
  await app.openTab('Agencies');
  await app.pressButton(/office@rihlat.example/);
  await app.pressButton('Top up');
  await app.typeText('Amount', '5,000');
  await app.pressButton('Top up SAR 5,000.00');
  await app.waitForText('Top-up posted');
}

test('a company goes from an empty database to a booking and its refund', async ({
  app,
  page,
  testServer,
}) => {
  await acceptInvite({ app, page }, inviteFirstAdmin(testServer), 'Layla Hassan');
  await addHotel(app);
  await addAgency(app);
  await app.pressButton(/Invite a finance user/);
  const financeUrl = await inviteUser(app, { email: 'faisal@company.example', role: 'Finance' });
  const agentUrl = await inviteUser(app, {
    email: 'omar@rihlat.example',
    role: 'Agent',
    agencyName: AGENCY_NAME,
  });

  await acceptInvite({ app, page }, financeUrl, 'Faisal Qureshi');
  await topUpWallet(app);

  await acceptInvite({ app, page }, agentUrl, 'Omar Farouk');
  await openConfirm(app, HOTEL_NAME);
  await expect(page.getByTestId('grand-total')).toHaveText('SAR 1,620.00');
  await app.pressButton('Confirm');
  await expect(app.findText('SAR 3,380.00')).toBeVisible();

  await app.pressButton('Done');
  await app.pressButton('Cancel');
  await app.pressButton('Confirm cancel');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.openTab('My Agency');
  await expect(page.getByTestId('wallet-balance').last()).toHaveText('SAR 5,000.00');
});
