import {
  PASSWORD,
  createAgencyUsers,
  createInvite,
  createPasswordReset,
} from '@wakala/dev/testing/accountFixtures';
import { test } from '../support/ssoFixtures.js';

const LONG_AGENCY_NAME = 'Al Haramain International Hajj and Umrah Travel Services Ltd';
const LONG_EMAIL = 'abdulrahman.al-qahtani@alharamain-international.example';

test.use({ serverEnvironment: { APP_DOWNLOAD_URL: 'https://apps.example/wakala' } });

test('Sign-in', async ({ app, page, testServer, captureScreen }) => {
  await testServer.createUser({
    email: 'khalid@rihlat.example',
    password: PASSWORD,
    status: 'disabled',
  });
  await page.goto('/');
  await app.waitForText('Use single sign-on');
  await captureScreen('sign-in');

  await app.pressButton('Sign in');
  await captureScreen('sign-in-field-errors');

  await app.typeText('Work email', 'khalid@rihlat.example');
  await app.typeText('Password', PASSWORD);
  await app.pressButton('Forgot password?');
  await captureScreen('sign-in-forgot-password');
  await app.pressButton('Got it');

  await app.setOnline(false);
  await captureScreen('sign-in-offline');
  await app.setOnline(true);

  await app.pressButton('Sign in');
  await app.waitForText('Access not approved');
  await captureScreen('sign-in-not-approved');

  await app.stallRequests('/auth/login');
  await app.pressButton('Sign in');
  await captureScreen('sign-in-submitting');
});

test('single sign-on', async ({ app, page, captureScreen }) => {
  await page.goto('/');
  const popupPromise = page.waitForEvent('popup');
  await app.pressButton('Use single sign-on');
  const popup = await popupPromise;
  await popup.getByRole('button', { name: 'Cancel' }).click();
  await app.waitForText('Single sign-on was cancelled');
  await captureScreen('sign-in-sso-cancelled');
});

test('Accept invite', async ({ app, page, testServer, captureScreen }) => {
  const { adminClient } = await createAgencyUsers(testServer);
  const { token, url } = await createInvite(adminClient, { email: 'reem@rihlat.example' });
  await page.goto(url);
  await captureScreen('link-page-invite');

  await page.goto(`/invites/${token}`);
  await app.waitForText('Accept your invite');
  await captureScreen('accept-invite');

  await app.typeText('Choose a password', 'too short');
  await app.pressButton('Accept invite');
  await captureScreen('accept-invite-field-errors');

  testServer.clock.setTime('2027-02-01T09:00:00+03:00');
  await page.goto(url);
  await captureScreen('link-page-expired');

  await page.goto(`/invites/${token}`);
  await app.waitForText('This link has expired');
  await captureScreen('accept-invite-expired');

  await app.failRequests('/invites/');
  await page.reload();
  await app.waitForText('Try again');
  await captureScreen('accept-invite-failed');

  await app.stallRequests('/invites/');
  await page.reload();
  await app.findByLabel('Loading').waitFor();
  await captureScreen('accept-invite-loading');
});

test('Accept invite while signed in', async ({ app, page, testServer, captureScreen }) => {
  const { admin, adminClient } = await createAgencyUsers(testServer, { name: LONG_AGENCY_NAME });
  const { token } = await createInvite(adminClient, { email: LONG_EMAIL, role: 'agencyAdmin' });
  await app.signIn(admin);
  await app.openTab('More');
  await page.goto(`/invites/${token}`);
  await app.waitForText(/You are signed in as/);
  await captureScreen('accept-invite-signed-in');

  await app.scrollToText('Use single sign-on');
  await captureScreen('accept-invite-scrolled');
});

test('Reset password', async ({ app, page, testServer, captureScreen }) => {
  const { agency, adminClient } = await createAgencyUsers(testServer);
  const user = await testServer.createUser({ agencyId: agency.id, email: 'omar@rihlat.example' });
  const { token, url } = await createPasswordReset(adminClient, user);
  await page.goto(url);
  await captureScreen('link-page-password-reset');

  await page.goto(`/password-resets/${token}`);
  await app.waitForText('Reset your password');
  await captureScreen('reset-password');
});
