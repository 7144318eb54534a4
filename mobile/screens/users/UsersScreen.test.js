import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createAgencyUsers, createInvite } from '@wakala/dev/testing/accountFixtures';
import {
  openTab,
  pressButton,
  pressOption,
  selectOption,
  typeText,
} from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';

const { createAgency, createClientForRole, createUser } = testServer;

const shareText = jest.fn(async () => {});

async function openUsers(user) {
  const app = await launchApp({ user, adapters: { shareText } });
  await app.openScreen('Users');
  return app;
}

/** Returns the Redux state and everything in AsyncStorage, as JSON. */
async function serializeCache({ store }) {
  await store.persistor.flush();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([store.getState(), storedEntries]);
}

/** Opens Users as an agency admin, has staff apply `changes` to them, then sends a request. */
async function changeSignedInAdmin(changes) {
  const { admin } = await createAgencyUsers(testServer);
  const app = await openUsers(admin);
  await screen.findByText('Omar Farouk');
  const staffAdminClient = await createClientForRole('staffAdmin');
  await staffAdminClient.patch(`/users/${admin.id}`, changes);
  await pressOption('Invited');
  return app;
}

test('a staff admin invites an admin for the agency that they choose', async () => {
  await createAgency({ name: 'Zaytoun Journeys' });
  await openUsers(await createUser({ role: 'staffAdmin' }));

  await pressButton('Invite a user');
  await typeText('Email', 'rania@zaytoun.example');
  await selectOption('Role', 'Agency admin');
  await selectOption('Agency', 'Zaytoun Journeys');
  await pressButton('Invite');

  const row = await screen.findByRole('button', { name: /^rania@zaytoun/ });
  expect(row).toHaveTextContent(/Agency admin.*Zaytoun Journeys.*Invited/);
});

test('inviting an active user’s email shows the error under the field', async () => {
  const { admin, agent } = await createAgencyUsers(testServer);
  await openUsers(admin);

  await pressButton('Invite a user');
  await typeText('Email', agent.email);
  await pressButton('Invite');

  expect(await screen.findByHintText('This email is already in use')).toHaveDisplayValue(
    agent.email,
  );
});

test('inviting again shares a new link', async () => {
  const { admin, adminClient } = await createAgencyUsers(testServer);
  const invite = await createInvite(adminClient);
  await openUsers(admin);

  await pressButton(invite.email);
  await pressButton('Invite again');
  await pressButton('Create link');
  await pressButton('Share link');

  expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/\/links\/invites\/[\w-]{43}$/));
  expect(shareText).not.toHaveBeenCalledWith(expect.stringContaining(invite.token));
});

test('a revoked invite leaves the list', async () => {
  const { admin, adminClient } = await createAgencyUsers(testServer);
  const invite = await createInvite(adminClient);
  await openUsers(admin);

  await pressButton(invite.email);
  await pressButton('Revoke invite');
  await pressButton('Revoke');

  await waitFor(() => expect(screen.queryAllByText(invite.email).length).toBe(0));
});

test('a changed role shows in the list', async () => {
  const { admin } = await createAgencyUsers(testServer);
  await openUsers(admin);

  await pressButton('Omar Farouk');
  await pressButton('Change role');
  await pressOption('Agency admin');
  await pressButton('Save role');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Omar Farouk' })).toHaveTextContent(/Agency admin/),
  );
});

test.each([
  ['Deactivate', 'active', /Disabled/],
  ['Reactivate', 'disabled', /Active/],
])('"%s" changes the status in the list', async (action, status, expectedBadge) => {
  const { agency, admin } = await createAgencyUsers(testServer);
  await createUser({ agencyId: agency.id, displayName: 'Khalid Nasser', status });
  await openUsers(admin);

  await pressButton('Khalid Nasser');
  await pressButton(action);
  await screen.findByText('Go back');
  await pressButton(action);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Khalid Nasser' })).toHaveTextContent(expectedBadge),
  );
});

test('a password reset link goes to the share sheet', async () => {
  const { admin } = await createAgencyUsers(testServer);
  await openUsers(admin);

  await pressButton('Omar Farouk');
  await pressButton('Reset password');
  await pressButton('Create link');
  await pressButton('Share link');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringMatching(/\/links\/password-resets\/[\w-]{43}$/),
  );
});

test('finance staff find an agency user but get no actions', async () => {
  const user = await createUser({ displayName: 'Zeynep Şahin' });
  await openUsers(await createUser({ role: 'finance' }));

  await typeText('Name, email or agency', 'sahin');
  await pressButton('Zeynep Şahin');

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Invite a user|Change role|Deactivate/)).toBeNull();
});

test('a deactivated user’s next request signs them out and erases the cache', async () => {
  const app = await changeSignedInAdmin({ status: 'disabled' });

  expect(await screen.findByText('Access not approved')).toBeOnTheScreen();
  expect(await serializeCache(app)).not.toMatch(/Omar Farouk|Huda Saleh|Rihlat/);
});

test('a demoted user’s next request applies the new role and erases the cache', async () => {
  const app = await changeSignedInAdmin({ role: 'agencyAgent' });

  await openTab('More');

  expect(await screen.findByText('Agent · Rihlat Al Salam Travel')).toBeOnTheScreen();
  expect(await serializeCache(app)).not.toMatch(/Omar Farouk/);
});
