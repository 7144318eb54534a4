import { screen, waitFor } from '@testing-library/react-native';
import {
  NEW_PASSWORD,
  PASSWORD,
  createAgencyUsers,
  createInvite,
  createPasswordReset,
  getLinkToken,
} from '@wakala/dev/testing/accountFixtures';
import { openTab, pressButton, selectOption, signIn, typeText } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';

const { createUser, updateRecord } = testServer;

async function createInviteFixture() {
  const users = await createAgencyUsers(testServer);
  const invite = await createInvite(users.adminClient);
  return { ...users, invite, url: `wakala://invites/${invite.token}` };
}

async function acceptInvite() {
  await typeText('Your name', 'Reem Al Qahtani');
  await typeText('Choose a password', PASSWORD);
  await pressButton('Accept invite');
}

test('acceptance 10: an accepted invite gives the agent role in the admin’s agency', async () => {
  const { admin } = await createAgencyUsers(testServer, { name: 'Bosphorus Tours' });
  const shareText = jest.fn().mockResolvedValue();
  await launchApp({ user: admin, adapters: { shareText } });
  await openTab('More');
  await pressButton('Users');
  await pressButton('Invite a user');
  await typeText('Email', 'reem@bosphorus.example');
  await selectOption('Role', 'Agent');
  await pressButton('Invite');
  await pressButton('Share link');

  await launchApp({ url: `wakala://invites/${getLinkToken(shareText.mock.lastCall[0])}` });
  await acceptInvite();

  await openTab('More');
  expect(await screen.findByText('Agent · Bosphorus Tours')).toBeOnTheScreen();
});

test.each([
  ['a disabled account', { status: 'disabled' }],
  ['an account without a role', { role: null }],
])('%s sees "Access not approved"', async (description, fields) => {
  const user = await createUser({ password: PASSWORD, ...fields });
  await launchApp();

  await signIn(user.email, PASSWORD);

  expect(await screen.findByText('Access not approved')).toBeOnTheScreen();
});

test('single sign-on is hidden when the server does not offer it', async () => {
  await launchApp();

  await signIn('unknown@agency.example', PASSWORD);

  await screen.findByText('Email or password is incorrect');
  expect(screen.queryByText('Use single sign-on')).toBeNull();
});

test('"Forgot password?" says to ask an administrator for a reset link', async () => {
  await launchApp();

  await pressButton('Forgot password?');

  expect(screen.getByText(/Ask your administrator for a reset link/)).toBeOnTheScreen();
});

test('an invite opened by someone else warns, then replaces their session', async () => {
  const { admin, url } = await createInviteFixture();
  const app = await launchApp({ user: admin });

  await app.openLink(url);
  await screen.findByText(/You are signed in as .Huda Saleh/);
  await acceptInvite();

  await openTab('More');
  expect(await screen.findByText('Reem Al Qahtani')).toBeOnTheScreen();
});

test('going back from an invite keeps the current session', async () => {
  const { admin, url } = await createInviteFixture();
  await launchApp({ user: admin, url });

  await pressButton('Back');

  await openTab('More');
  expect(await screen.findByText('Agency admin · Rihlat Al Salam Travel')).toBeOnTheScreen();
});

test('an invite stays open when the server ends the stored session', async () => {
  const { agent, url } = await createInviteFixture();
  const app = await launchApp({ user: agent, url });
  await screen.findByText(/You are signed in as/);
  await updateRecord('users', agent.id, { status: 'disabled' });

  await app.setAppState('active');

  await waitFor(async () => expect(await app.tokenStorage.readTokens()).toBeNull());
  expect(await screen.findByText('Accept your invite')).toBeOnTheScreen();
});

test('an expired invite says so, and whom to ask', async () => {
  const { url } = await createInviteFixture();
  testServer.clock.setTime('2027-01-16T09:00:00+03:00');

  await launchApp({ url });

  expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
  expect(screen.getByText('Ask the administrator who sent it for a new one.')).toBeOnTheScreen();
});

test('an invite that is revoked while its form is open says so on submit', async () => {
  const { adminClient, invite, url } = await createInviteFixture();
  await launchApp({ url });
  await screen.findByText('Accept your invite');
  await adminClient.post(`/invites/${invite.id}/revoke`);

  await acceptInvite();

  expect(await screen.findByText('This link was revoked')).toBeOnTheScreen();
});

test('a reset link opened on Sign-in signs its user in', async () => {
  const { adminClient, agent } = await createAgencyUsers(testServer);
  const { token } = await createPasswordReset(adminClient, agent);
  const app = await launchApp();

  await app.openLink(`wakala://password-resets/${token}`);
  await typeText('New password', NEW_PASSWORD);
  await pressButton('Save and sign in');

  expect(await screen.findByLabelText('Bookings tab')).toBeOnTheScreen();
});
