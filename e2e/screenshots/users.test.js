import { createInvite } from '@wakala/dev/testing/accountFixtures';
import { test } from '../support/fixtures.js';

const LONG_NAME = 'Abdulrahman bin Mohammed bin Abdulaziz Al Qahtani Al Shammari';
const LONG_AGENCY_NAME = 'Al Haramain International Hajj and Umrah Travel Services Ltd';

test.use({ serverEnvironment: { PUBLIC_URL: 'https://wakala.company.example' } });

/** Creates an agency with a user or an invite in every status, and returns its admin. */
async function createAgencyAdmin({ clock, createClient, createUser }) {
  const admin = await createUser({
    role: 'agencyAdmin',
    displayName: 'Huda Saleh',
    email: 'huda@rihlat.example',
  });
  const { agencyId } = admin;
  await createUser({ agencyId, displayName: 'Omar Farouk', email: 'omar@rihlat.example' });
  await createUser({ agencyId, displayName: 'محمد عبد الله' });
  await createUser({
    agencyId,
    displayName: 'Khalid Nasser',
    email: 'khalid@rihlat.example',
    status: 'disabled',
  });
  const adminClient = await createClient(admin);
  clock.setTime('2026-12-20T09:00:00+03:00');
  await createInvite(adminClient, { email: 'tala@rihlat.example' });
  clock.setTime('2027-01-06T09:00:00+03:00');
  await createInvite(adminClient, { email: 'reem@rihlat.example' });
  clock.resetTime();
  return admin;
}

async function createLongNamedUser({ createAgency, createUser }) {
  const agency = await createAgency({ name: LONG_AGENCY_NAME, status: 'suspended' });
  return createUser({
    role: 'agencyAdmin',
    agencyId: agency.id,
    displayName: LONG_NAME,
    email: 'abdulrahman.al-qahtani@alharamain-international.example',
  });
}

function createStaffAdmin({ createUser }) {
  return createUser({
    role: 'staffAdmin',
    displayName: 'Layla Hassan',
    email: 'layla@company.example',
  });
}

async function openUsers(app, user) {
  await app.signIn(user);
  await app.openTab('More');
  await app.pressButton('Users');
}

test('Users and invites', async ({ app, testServer, captureScreen }) => {
  await openUsers(app, await createAgencyAdmin(testServer));
  await app.waitForText('Omar Farouk');
  await captureScreen('users');

  await app.pressButton('Invite a user');
  await app.typeText('Email', 'omar@rihlat.example');
  await app.pressButton('Invite');
  await app.waitForText('This email is already in use');
  await captureScreen('users-invite-field-error');

  await app.typeText('Email', 'sami@rihlat.example');
  await captureScreen('users-invite');

  await app.pressButton('Invite');
  await app.waitForText('Invite link ready');
  await captureScreen('users-invite-link');
  await app.pressButton('Close');

  await app.pressButton(/reem@rihlat/);
  await captureScreen('users-invitee');

  await app.pressButton('Revoke invite');
  await captureScreen('users-revoke');
  await app.pressButton('Close');

  await app.setOnline(false);
  await captureScreen('users-offline');
});

test('actions on a user', async ({ app, testServer, captureScreen }) => {
  await openUsers(app, await createAgencyAdmin(testServer));
  await app.pressButton(/Huda Saleh.*you/);
  await captureScreen('users-own-account');
  await app.pressButton('Close');

  await app.pressButton(/Omar Farouk/);
  await captureScreen('users-actions');

  await app.pressButton('Reset password');
  await captureScreen('users-reset-password');
  await app.pressButton('Close');

  await app.pressButton(/Omar Farouk/);
  await app.pressButton('Deactivate');
  await captureScreen('users-deactivate');

  await app.pressButton('Deactivate');
  await app.waitForText('User deactivated');
  await captureScreen('users-deactivated');
});

test('Users for staff', async ({ app, testServer, captureScreen }) => {
  await createAgencyAdmin(testServer);
  await createLongNamedUser(testServer);
  await testServer.createUser({ role: null, displayName: 'Basim Barakat' });
  await openUsers(app, await createStaffAdmin(testServer));
  await app.waitForText(LONG_NAME);
  await captureScreen('users-staff');

  await app.pressButton(/Abdulrahman/);
  await captureScreen('users-long-names');

  await app.pressButton('Change role');
  await captureScreen('users-change-role');
  await app.pressButton('Close');

  await app.typeText('Name, email or agency', 'Zubair');
  await app.waitForText('No matches');
  await captureScreen('users-no-matches');

  await app.pressButton('Invite a user');
  await app.selectOption('Role', 'Agency admin');
  await app.pressButton('Invite');
  await captureScreen('users-invite-staff');
});

test('an invite for a suspended agency', async ({ app, testServer, captureScreen }) => {
  await openUsers(app, await createLongNamedUser(testServer));
  await app.pressButton('Invite a user');
  await app.waitForText('This agency is suspended');
  await captureScreen('users-invite-suspended');
});

test('Users without data', async ({ app, page, testServer, captureScreen }) => {
  await app.failRequests('/users');
  await openUsers(app, await testServer.createUser({ role: 'finance' }));
  await app.waitForText('Try again');
  await captureScreen('users-failed');

  await page.unrouteAll();
  await app.pressButton('Try again');
  await app.waitForText('No users yet');
  await captureScreen('users-empty');

  await app.stallRequests('/users');
  await app.pressOption('Invited');
  await captureScreen('users-loading');
});

test('More', async ({ app, testServer, captureScreen }) => {
  const fixture = await testServer.createBookingFixture({ cancellationPolicy: null });
  const { id, version } = await testServer.createConfirmedBooking(fixture);
  await fixture.client.post(`/bookings/${id}/cancel`, { version, expectedRefundAmount: null });
  await app.signIn(await createStaffAdmin(testServer));
  await app.openTab('More');
  await app.waitForText('1 awaiting an amount');
  await captureScreen('more');

  for (const [buttonName, screenshotName] of [
    [/Layla Hassan/, 'more-profile'],
    ['Password', 'more-password'],
    ['Help', 'more-help'],
    ['Sign out', 'more-sign-out'],
  ]) {
    await app.pressButton(buttonName);
    await captureScreen(screenshotName);
    await app.pressButton('Close');
  }
});

test('More offline, with long names', async ({ app, testServer, captureScreen }) => {
  await app.signIn(await createLongNamedUser(testServer));
  await app.openTab('More');
  await app.setOnline(false);
  await captureScreen('more-offline-long-names');
});
