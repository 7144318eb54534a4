import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  PASSWORD,
  createAgencyUsers,
  createInvite,
  createPasswordReset,
  generateEmail,
} from '@wakala/dev/testing/accountFixtures';
import { findAgencyEvents } from '@wakala/dev/testing/activityEvents';
import { queueBehindRowLock } from '@wakala/dev/testing/lockQueue';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const { anonymousClient, createClientForRole, createUser, db } = testServer;
const staffAdminClient = await createClientForRole('staffAdmin');

function updateUser(user, changes, client = staffAdminClient) {
  return client.patch(`/users/${user.id}`, changes);
}

test('a role change applies to the user’s next request', async () => {
  const { admin, adminClient } = await createAgencyUsers(testServer);

  await updateUser(admin, { role: 'agencyAgent' });

  const { status, headers } = await adminClient.get('/users');
  assert.equal(status, 403);
  assert.equal(headers.get('x-user-role'), 'agencyAgent');
});

test('a deactivation applies to the user’s next request', async () => {
  const { admin, adminClient } = await createAgencyUsers(testServer);

  await updateUser(admin, { status: 'disabled' });

  assert.equal((await adminClient.get('/me')).body.code, 'ACCESS_NOT_APPROVED');
});

test('a role change keeps a disabled user disabled', async () => {
  const user = await createUser({ status: 'disabled' });

  const { body } = await updateUser(user, { role: 'agencyAdmin' });

  assert.deepEqual([body.role, body.status], ['agencyAdmin', 'disabled']);
});

test('an account without a role can sign in once it is given one', async () => {
  const { id, email } = await createUser({ role: null, password: PASSWORD });

  await updateUser({ id }, { role: 'finance' });

  const { body } = await anonymousClient.post('/auth/login', { email, password: PASSWORD });
  assert.equal(body.user.role, 'finance');
});

for (const [role, newRole, expectedMessage] of [
  ['agencyAgent', 'finance', 'Choose an agency role'],
  ['finance', 'agencyAgent', 'Choose a staff role'],
]) {
  test(`${role} cannot be changed to ${newRole}`, async () => {
    const { body } = await updateUser(await createUser({ role }), { role: newRole });

    assert.deepEqual(body.fieldErrors, { role: expectedMessage });
  });
}

test('an agency admin cannot change a staff user', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  const staffUser = await createUser({ role: 'finance' });

  const { body } = await updateUser(staffUser, { status: 'disabled' }, adminClient);

  assert.equal(body.code, 'NOT_PERMITTED');
});

test('an unknown user gets 404', async () => {
  const { status } = await updateUser({ id: '999999' }, { status: 'disabled' });

  assert.equal(status, 404);
});

for (const [fieldName, changes] of [
  ['role', { role: 'agencyAgent' }],
  ['status', { status: 'disabled' }],
]) {
  test(`an admin cannot change their own ${fieldName}`, async () => {
    const { admin, adminClient } = await createAgencyUsers(testServer);

    const { body } = await updateUser(admin, changes, adminClient);

    assert.equal(body.code, 'NOT_PERMITTED');
  });

  test(`a ${fieldName} change revokes the links that the user issued`, async () => {
    const { admin, adminClient, agent } = await createAgencyUsers(testServer);
    const invite = await createInvite(adminClient);
    const passwordReset = await createPasswordReset(adminClient, agent);

    await updateUser(admin, changes);

    assert.equal((await anonymousClient.get(`/invites/${invite.token}`)).status, 410);
    assert.equal(
      (await anonymousClient.get(`/password-resets/${passwordReset.token}`)).status,
      410,
    );
  });

  test(`an admin cannot issue an invite during their own ${fieldName} change`, async () => {
    const { admin, adminClient } = await createAgencyUsers(testServer);

    const [, inviteResponse] = await queueBehindRowLock(db, 'users', admin.id, [
      () => updateUser(admin, changes),
      () => adminClient.post('/invites', { email: generateEmail(), role: 'agencyAdmin' }),
    ]);

    assert.equal(inviteResponse.status, 403);
  });
}

test('an update that changes nothing keeps the links that the user issued', async () => {
  const { admin, adminClient } = await createAgencyUsers(testServer);
  const invite = await createInvite(adminClient);

  await updateUser(admin, { role: 'agencyAdmin', status: 'active' });

  assert.equal((await anonymousClient.get(`/invites/${invite.token}`)).status, 200);
});

test('a reactivated user can sign in with their password', async () => {
  const { id, email } = await createUser({ status: 'disabled', password: PASSWORD });

  await updateUser({ id }, { status: 'active' });

  const { status } = await anonymousClient.post('/auth/login', { email, password: PASSWORD });
  assert.equal(status, 200);
});

test('a reactivation does not restore earlier sessions', async () => {
  const { admin, adminClient } = await createAgencyUsers(testServer);
  await updateUser(admin, { status: 'disabled' });

  await updateUser(admin, { status: 'active' });

  assert.equal((await adminClient.get('/me')).status, 401);
});

test('a user cannot be reactivated while another account uses the email', async () => {
  const user = await createUser({ status: 'disabled' });
  await createUser({ email: user.email });

  const { body } = await updateUser(user, { status: 'active' });

  assert.equal(body.code, 'EMAIL_IN_USE');
});

test('each change writes an activity event', async () => {
  const { agency, agent, adminClient } = await createAgencyUsers(testServer);

  await updateUser(agent, { role: 'agencyAdmin', status: 'disabled' }, adminClient);
  await updateUser(agent, { status: 'active' }, adminClient);

  assert.deepEqual(await findAgencyEvents(db, agency.id), [
    {
      type: 'user.roleChanged',
      summary: 'Changed the role of \u2068Omar Farouk\u2069 to Agency admin',
      changes: [{ label: 'Role', oldValue: 'Agent', newValue: 'Agency admin' }],
    },
    { type: 'user.deactivated', summary: 'Deactivated \u2068Omar Farouk\u2069', changes: [] },
    { type: 'user.reactivated', summary: 'Reactivated \u2068Omar Farouk\u2069', changes: [] },
  ]);
});
